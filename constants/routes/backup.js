// Backup and restore. The comment after a name lists its params.

export const BACKUP_ROUTES = {
  backupExport: 'BackupExport',
  backupImport: 'BackupImport',
  backupRestored: 'BackupRestored', // manifest, counts
};
