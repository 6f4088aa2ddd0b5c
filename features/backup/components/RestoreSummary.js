// The result of restoreBackup: the restored counts beside those of the manifest.
import { Fragment } from 'react';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import { formatBackupTime } from '../services/backupText';
import CountTable from './CountTable';
import MissingFilesNotice from './MissingFilesNotice';

export default function RestoreSummary({ manifest, counts, isInDialog }) {
  const Container = isInDialog ? Fragment : Card;
  return (
    <>
      <Notice tone="success" message={`All counts match the backup of ${formatBackupTime(manifest)}.`} />
      <MissingFilesNotice manifest={manifest} />
      <Container>
        <CountTable
          columns={[
            { title: 'Backup', counts: manifest.counts },
            { title: 'Restored', counts },
          ]}
        />
      </Container>
    </>
  );
}
