// Shows what a backup holds, makes it, and offers it.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Footnote from '../../../components/common/Footnote';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatByteCount } from '../../../utils/numbers';
import { getFileName } from '../../../utils/paths';
import BackupDelivery from '../components/BackupDelivery';
import CountTable from '../components/CountTable';
import { getRecordCounts } from '../services/backupTables';
import { describeMissingAttachments, formatBackupTime } from '../services/backupText';
import { exportBackup } from '../services/exportBackup';

const EXPORT_TASK = { title: 'Making your backup', isCancellable: true };

export default function BackupExportScreen({ navigation }) {
  const deps = useDeps();
  const countQuery = useLiveQuery(getRecordCounts);
  const [backup, setBackup] = useState(null);
  const counts = backup?.manifest.counts ?? countQuery.data;

  async function createBackup() {
    setBackup(await runLongTask(EXPORT_TASK, (options) => exportBackup(deps, options)));
  }

  function closeScreen() {
    showToast('Backup done');
    navigation.goBack();
  }

  const footer = backup ? (
    <BackupDelivery backup={backup} onConfirmed={closeScreen} />
  ) : (
    <Button icon="archive-outline" label="Make backup" onPress={createBackup} />
  );

  // The key resets the scroll offset, so that the result at the top is seen.
  return (
    <Screen key={backup?.uri} title="Export backup" subtitle="Everything, in one file" footer={footer}>
      {backup && (
        <>
          <Notice tone="success" message="Your backup is made and checked. Now put a copy outside this phone." />
          {backup.missingAttachments.length > 0 && (
            <Notice tone="danger" message={describeMissingAttachments(backup.missingAttachments)} />
          )}
          <Card isList>
            <ListRow
              icon="archive-outline"
              title={formatBackupTime(backup.manifest)}
              subtitle={getFileName(backup.uri)}
            />
          </Card>
        </>
      )}
      <Notice
        tone="warning"
        icon="lock-open-outline"
        message="Anyone who has the file can read it, without your passcode. Keep it somewhere that only you can open."
      />
      {!backup && <QueryStatus query={countQuery} />}
      {counts && (
        <Section title="In the backup" detail={backup && formatByteCount(backup.byteCount)}>
          <Card>
            <CountTable columns={[{ title: 'Number', counts }]} />
          </Card>
        </Section>
      )}
      <Footnote text="Your phone’s own cloud backup and phone-to-phone transfer leave these records out. This file is the only other copy." />
    </Screen>
  );
}
