// Asks for a backup once a change has gone PROMPT_DAY_COUNT days without one.
import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/common/Notice';
import { ROUTES } from '../../../constants/routes';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatCount } from '../../../utils/numbers';
import { getBackupPrompt } from '../services/backupStatus';

export default function BackupPrompt() {
  const navigation = useNavigation();
  const { data: prompt } = useLiveQuery(getBackupPrompt);
  if (!prompt) return null;
  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      message={`Your changes of the last ${formatCount(prompt.dayCount, 'day')} are only on this phone. Export a backup.`}
      onPress={() => navigation.navigate(ROUTES.backupExport)}
    />
  );
}
