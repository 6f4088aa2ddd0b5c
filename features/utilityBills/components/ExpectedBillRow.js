// An item of listExpectedBills. Enter opens the filled-in bill form.
import { useNavigation, useRoute } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { formatDate } from '../../../utils/dates';
import UpcomingRow from '../../houses/components/UpcomingRow';
import { setBillSkipped } from '../services/expectedBills';

export default function ExpectedBillRow({ item }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const isOnConnectionScreen = useRoute().name === item.route.name;
  const cycle = { connectionId: item.id, expectedDate: item.date };
  const enterBill = () => navigation.navigate(ROUTES.utilityBillForm, { houseId: item.houseId, ...cycle });

  async function skipBill() {
    await setBillSkipped(deps, { ...cycle, isSkipped: true });
    showToast(`Skipped the bill of ${formatDate(item.date)}`);
  }

  if (item.isSkipped) {
    return (
      <ListRow
        icon="notifications-off-outline"
        title="Skipped"
        titleTone="muted"
        subtitle={formatDate(item.date)}
        actions={
          <Button
            variant="secondary"
            isCompact
            label="Undo"
            aria-label={`Undo skipping ${formatDate(item.date)}`}
            onPress={() => setBillSkipped(deps, { ...cycle, isSkipped: false })}
          />
        }
      />
    );
  }
  return (
    <UpcomingRow
      item={item}
      dateLabel="Expected"
      pastLabel="Not entered"
      action={{ label: 'Enter', onPress: enterBill }}
      menu={[
        { label: 'Enter the bill', icon: 'create-outline', onPress: enterBill },
        !isOnConnectionScreen && { label: 'Open the connection', icon: item.icon },
        { label: 'Skip this bill', icon: 'notifications-off-outline', onPress: skipBill },
      ]}
    />
  );
}
