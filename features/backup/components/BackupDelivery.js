// The actions that take a finished backup off the phone, and ask whether that worked.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import { confirmAction } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { BACKUP_MIME_TYPE } from '../constants';
import useTemporaryFile from '../hooks/useTemporaryFile';
import { confirmBackup } from '../services/backupStatus';

/** @param props.backup The result of exportBackup. */
export default function BackupDelivery({ backup, onConfirmed }) {
  const deps = useDeps();
  const retainFile = useTemporaryFile(backup.uri);
  const [isAwaitingCopy, setIsAwaitingCopy] = useState(false);

  async function confirmCopy() {
    await confirmBackup(deps, backup);
    onConfirmed();
  }

  async function requestConfirmation(message) {
    const title = 'Is a copy outside this phone?';
    if (await confirmAction({ title, message, confirmLabel: 'Yes, it is', cancelLabel: 'Not yet' }))
      await confirmCopy();
    else setIsAwaitingCopy(true);
  }

  async function shareBackup() {
    // The receiving app may read the file after this screen has closed.
    retainFile();
    await deps.sharing.shareFile(backup.uri, { mimeType: BACKUP_MIME_TYPE });
    await requestConfirmation('Check that the file has finished sending. Only then is it safe if this phone is lost.');
  }

  async function saveBackup() {
    const directory = await deps.directoryPicker.pickDirectory();
    if (!directory) return;
    await runLongTask({ title: 'Saving the backup' }, () => directory.saveFile(backup.uri));
    await requestConfirmation(
      'The file is saved. If that folder is on this phone, copy the file to a computer or a pen drive too.',
    );
  }

  return (
    <>
      <Button icon="share-outline" label="Share backup" onPress={shareBackup} />
      <Button variant="secondary" icon="folder-outline" label="Save to a folder" onPress={saveBackup} />
      {isAwaitingCopy && (
        <Button variant="link" isCompact label="A copy is now outside this phone" onPress={confirmCopy} />
      )}
    </>
  );
}
