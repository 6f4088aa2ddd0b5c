// Shown when the database is damaged or newer than the app. The file is never reset.
import Button from '../components/common/Button';
import FailurePage from '../components/common/FailurePage';
import { useDeps } from '../contexts/DepsContext';
import { AppError, getUserMessage, isDiskFullError } from '../utils/errors';

const DAMAGED_FILE_MESSAGE = 'The file that holds them may be damaged.';

export default function DatabaseErrorScreen({ error, onRetry }) {
  const deps = useDeps();
  const reason = error instanceof AppError || isDiskFullError(error) ? getUserMessage(error) : DAMAGED_FILE_MESSAGE;

  async function shareDatabaseFiles() {
    for (const uri of await deps.sqlite.listDatabaseFiles()) {
      await deps.sharing.shareFile(uri, { mimeType: 'application/octet-stream' });
    }
  }

  async function restoreFromBackup() {
    // App.js imports this screen, and a top-level import would evaluate zip.js on every launch.
    const { showRecoveryDialogs } = require('../features/backup/components/restoreDialogs');
    if (await showRecoveryDialogs(deps)) onRetry();
  }

  return (
    <FailurePage title="Your records could not be opened" message={`${reason} Nothing has been deleted.`}>
      <Button label="Try again" onPress={onRetry} />
      <Button variant="secondary" icon="archive-outline" label="Restore from a backup" onPress={restoreFromBackup} />
      <Button variant="secondary" icon="share-outline" label="Share the records file" onPress={shareDatabaseFiles} />
    </FailurePage>
  );
}
