// A row of listUtilityBills, which opens its bill.
import { useNavigation } from '@react-navigation/native';
import AttachmentIcon from '../../../components/common/AttachmentIcon';
import ListRow from '../../../components/common/ListRow';
import { formatDate, formatPeriod } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { toUpcomingBill } from '../services/utilityBillQueries';
import UnpaidBillRow from './UnpaidBillRow';

export default function UtilityBillRow({ bill }) {
  const navigation = useNavigation();
  const item = toUpcomingBill(bill);
  if (bill.isUnpaid) return <UnpaidBillRow item={item} />;
  return (
    <ListRow
      icon={item.icon}
      title={item.title}
      titleAccessory={bill.hasReceipt && <AttachmentIcon />}
      subtitle={joinDetails(
        formatPeriod(bill.periodStart, bill.periodEnd),
        bill.units !== null && formatCount(bill.units, 'unit'),
      )}
      value={formatRupees(bill.amountPaise)}
      detail={bill.paidDate ? formatDate(bill.paidDate) : 'Nothing to pay'}
      onPress={() => navigation.navigate(item.route.name, item.route.params)}
    />
  );
}
