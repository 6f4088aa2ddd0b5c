// An item of listUpcomingServices. Done opens a filled-in new entry.
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import UpcomingRow from '../../houses/components/UpcomingRow';
import { dismissNextService } from '../services/maintenanceService';

export default function NextServiceRow({ item }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const { id, houseId, contactId } = item;
  const logService = () => navigation.navigate(ROUTES.maintenanceForm, { houseId, predecessorId: id });

  async function dismissService() {
    await dismissNextService(deps, id);
    showToast('Service dismissed');
  }

  return (
    <UpcomingRow
      item={item}
      detail={item.isUnderAmc && 'AMC'}
      action={{ label: 'Done', onPress: logService }}
      menu={[
        { label: 'Mark it done', icon: 'checkmark-outline', onPress: logService },
        contactId && {
          label: `Contact ${item.vendorName}`,
          icon: 'call-outline',
          onPress: () => navigation.navigate(ROUTES.contactDetail, { houseId, contactId }),
        },
        { label: 'Change the date', detail: 'Opens the last service', icon: 'calendar-clear-outline' },
        { label: 'Dismiss', icon: 'notifications-off-outline', onPress: dismissService },
      ]}
    />
  );
}
