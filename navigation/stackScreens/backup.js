import { ROUTES } from '../../constants/routes';

export const BACKUP_SCREENS = {
  [ROUTES.backupExport]: () => require('../../features/backup/screens/BackupExportScreen').default,
  [ROUTES.backupImport]: () => require('../../features/backup/screens/BackupImportScreen').default,
  [ROUTES.backupRestored]: () => require('../../features/backup/screens/BackupRestoredScreen').default,
};
