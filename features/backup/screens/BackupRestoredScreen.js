// Shows route.params, the result of restoreBackup.
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import RestoreSummary from '../components/RestoreSummary';

export default function BackupRestoredScreen({ navigation, route }) {
  return (
    <Screen kind="form" title="Backup restored" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <RestoreSummary {...route.params} />
    </Screen>
  );
}
