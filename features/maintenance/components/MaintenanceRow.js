// A row of listMaintenanceEntries, which opens its entry.
import { useNavigation } from '@react-navigation/native';
import AttachmentIcon from '../../../components/common/AttachmentIcon';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { describeSubject, getCategory } from '../services/subjects';

export default function MaintenanceRow({ entry }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={getCategory(entry.category).icon}
      title={describeSubject(entry)}
      titleAccessory={entry.hasBill && <AttachmentIcon />}
      subtitle={joinDetails(entry.note, entry.vendorName)}
      value={formatRupees(entry.costPaise)}
      detail={formatDate(entry.date)}
      onPress={() => navigation.navigate(ROUTES.maintenanceForm, { houseId: entry.houseId, recordId: entry.id })}
    />
  );
}
