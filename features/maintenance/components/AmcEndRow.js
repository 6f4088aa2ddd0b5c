// An item of listUpcomingAmcs. Renew opens the filled-in next contract.
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import useToday from '../../../hooks/useToday';
import UpcomingRow from '../../houses/components/UpcomingRow';
import { dismissAmcRenewal } from '../services/amcService';

export default function AmcEndRow({ item }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const today = useToday();
  const renewAmc = () => navigation.navigate(ROUTES.amcForm, { houseId: item.houseId, predecessorId: item.id });

  async function dismissRenewal() {
    await dismissAmcRenewal(deps, item.id);
    showToast('You will not be reminded of this AMC');
  }

  return (
    <UpcomingRow
      item={item}
      dateLabel={item.date < today ? 'Ended' : 'Ends'}
      action={{ label: 'Renew', onPress: renewAmc }}
      menu={[
        { label: 'Renew it', icon: 'refresh-outline', onPress: renewAmc },
        { label: 'Open the AMC', detail: item.provider, icon: 'document-text-outline' },
        { label: 'Not renewing', icon: 'notifications-off-outline', onPress: dismissRenewal },
      ]}
    />
  );
}
