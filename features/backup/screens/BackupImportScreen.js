// Compares a picked backup with the phone, and restores it.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Footnote from '../../../components/common/Footnote';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import { confirmAction } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { getInitialTabsRoute } from '../../houses/services/initialTabsRoute';
import CountTable from '../components/CountTable';
import MissingFilesNotice from '../components/MissingFilesNotice';
import { RESTORE_TASK, pickBackup } from '../components/restoreDialogs';
import useTemporaryFile from '../hooks/useTemporaryFile';
import { getRecordCounts } from '../services/backupTables';
import { formatBackupTime } from '../services/backupText';
import { sumCounts } from '../services/manifest';
import { restoreBackup } from '../services/restoreBackup';

const TITLE = 'Import backup';

export default function BackupImportScreen({ navigation }) {
  const deps = useDeps();
  const countQuery = useLiveQuery(getRecordCounts);
  const [backup, setBackup] = useState(null);
  useTemporaryFile(backup?.uri);
  // Records that could not be counted are assumed to exist.
  const hasRecords = !countQuery.data || sumCounts(countQuery.data) > 0;

  async function chooseBackup() {
    const pickedBackup = await pickBackup(deps);
    if (pickedBackup) setBackup(pickedBackup);
  }

  function confirmReplacement() {
    return confirmAction({
      title: 'Replace everything in Plinthbook?',
      message: `Whatever is not in the backup of ${formatBackupTime(backup.manifest)} will be lost. This cannot be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function startRestore() {
    if (hasRecords && !(await confirmReplacement())) return;
    const result = await runLongTask(RESTORE_TASK, (options) => restoreBackup(deps, { uri: backup.uri, ...options }));
    const tabsRoute = await getInitialTabsRoute(deps);
    // Any mounted screen may name a record or a media file that is gone, so all of them are replaced.
    navigation.reset({ index: 1, routes: [tabsRoute, { name: ROUTES.backupRestored, params: result }] });
  }

  if (!backup) {
    return (
      <Screen
        title={TITLE}
        footer={<Button icon="folder-open-outline" label="Choose backup file" onPress={chooseBackup} />}
      >
        <EmptyState
          icon="archive-outline"
          title="Bring your records back"
          message="Choose the .zip file whose name starts with “Plinthbook-backup”. You will see what it holds before anything changes."
        />
      </Screen>
    );
  }

  const footer = hasRecords ? (
    <>
      <Button
        variant="secondary"
        label="Export this phone first"
        onPress={() => navigation.navigate(ROUTES.backupExport)}
      />
      <Button variant="danger" label="Replace everything" onPress={startRestore} />
    </>
  ) : (
    <Button label="Restore backup" onPress={startRestore} />
  );
  const columns = [
    { title: 'This phone', counts: countQuery.data },
    { title: 'Backup', counts: backup.manifest.counts },
  ];

  return (
    <Screen title={TITLE} footer={footer}>
      <Card isList>
        <ListRow icon="archive-outline" title={formatBackupTime(backup.manifest)} subtitle={backup.fileName} />
      </Card>
      {hasRecords && (
        <Notice
          tone="warning"
          message="The backup replaces everything in Plinthbook on this phone. The two are not merged."
        />
      )}
      <MissingFilesNotice manifest={backup.manifest} />
      <QueryStatus query={countQuery} />
      <Card>
        <CountTable columns={columns.filter((column) => column.counts)} />
      </Card>
      <Footnote icon="lock-closed-outline" text="The app lock on this phone stays as it is." />
      <Button variant="link" label="Choose another file" onPress={chooseBackup} />
    </Screen>
  );
}
