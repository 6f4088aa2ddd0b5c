// An open installment with its Pay button. The row opens its schedule.
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import useToday from '../../../hooks/useToday';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { describeDueDate } from '../services/paymentText';

// The screen width per character of the amount below which a column for the amount leaves no room for the name.
const MIN_WIDTH_PER_AMOUNT_CHARACTER = 36;

/** @param props.due A row of listOpenInstallments. */
export default function DueRow({ due }) {
  const navigation = useNavigation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { id, houseId, scheduleId, vendorName } = due;
  const isOverdue = due.status === 'Overdue';
  const amountText = formatRupees(due.outstandingPaise);
  const hasAmountColumn = width / fontScale >= amountText.length * MIN_WIDTH_PER_AMOUNT_CHARACTER;
  return (
    <ListRow
      title={vendorName}
      subtitle={joinDetails(!hasAmountColumn && amountText, describeDueDate(due.dueDate, today), due.title)}
      subtitleTone={isOverdue ? 'danger' : 'muted'}
      value={hasAmountColumn && amountText}
      onPress={() => navigation.navigate(ROUTES.scheduleDetail, { houseId, scheduleId })}
      actions={
        <Button
          variant={isOverdue ? 'primary' : 'secondary'}
          isCompact
          label="Pay"
          aria-label={`Pay ${amountText} to ${vendorName}`}
          onPress={() => navigation.navigate(ROUTES.paymentForm, { houseId, scheduleId, installmentId: id })}
        />
      }
    />
  );
}
