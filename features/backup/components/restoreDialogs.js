// The steps of a restore that the import screen and the database error screen share.
import { confirmAction, showDialog } from '../../../components/overlays/dialogs';
import { runLongTask } from '../../../contexts/longTask';
import { formatBackupTime } from '../services/backupText';
import { inspectBackup, recoverFromBackup } from '../services/restoreBackup';
import { removeTemporaryFile } from '../services/temporaryFiles';
import CountTable from './CountTable';
import RestoreSummary from './RestoreSummary';

export const RESTORE_TASK = { title: 'Restoring your backup', isCancellable: true };

/** Resolves to `{ uri, fileName, manifest }`, a temporary copy that the caller removes, or to null on cancel. */
export function pickBackup(deps) {
  // The picker resolves only after it has copied the file, which takes long for a large one.
  return runLongTask({ title: 'Opening the backup' }, async () => {
    const [pickedFile] = await deps.documentPicker.pickDocuments();
    if (!pickedFile) return null;
    try {
      return { ...pickedFile, manifest: await inspectBackup(deps, pickedFile) };
    } catch (error) {
      await removeTemporaryFile(deps, pickedFile.uri);
      throw error;
    }
  });
}

/** Leads through a restore with dialogs alone, while the database cannot be opened. Resolves to true if it restored. */
export async function showRecoveryDialogs(adapters) {
  const backup = await pickBackup(adapters);
  if (!backup) return false;
  const { uri, manifest } = backup;
  try {
    const isConfirmed = await confirmAction({
      title: 'Restore this backup?',
      message: `It was made on ${formatBackupTime(manifest)}, and replaces everything in Plinthbook. The records that could not be opened are set aside on this phone, not deleted.`,
      content: <CountTable columns={[{ title: 'Backup', counts: manifest.counts }]} />,
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return false;
    const result = await runLongTask(RESTORE_TASK, (options) => recoverFromBackup(adapters, { uri, ...options }));
    await showDialog({
      title: 'Backup restored',
      content: <RestoreSummary {...result} isInDialog />,
      actions: [{ label: 'Done', variant: 'primary' }],
    });
    return true;
  } finally {
    await removeTemporaryFile(adapters, uri);
  }
}
