// A Contract or Credit account in a list, with its balance and its next due date.
import ListRow from '../../../components/common/ListRow';
import useToday from '../../../hooks/useToday';
import { formatRupees } from '../../../utils/money';
import { describeDueDate } from '../services/paymentText';

function describeState({ nextDueDate: dueDate, pendingPaise, excessPaise }, today) {
  if (excessPaise > 0) return { detail: 'Advance with vendor', detailTone: 'accent' };
  if (pendingPaise === 0) return { detail: 'Settled', detailTone: 'success' };
  if (!dueDate) return { detail: 'Pending' };
  return { detail: describeDueDate(dueDate, today), detailTone: dueDate < today ? 'danger' : 'muted' };
}

/** @param props.schedule A row of listSchedules. */
export default function ScheduleRow({ schedule, isVendorHidden, onPress }) {
  const today = useToday();
  const { vendorName, title, totalPaise, pendingPaise, excessPaise } = schedule;
  return (
    <ListRow
      title={isVendorHidden ? title : vendorName}
      subtitle={isVendorHidden ? `Total ${formatRupees(totalPaise)}` : title}
      value={formatRupees(pendingPaise || excessPaise || totalPaise)}
      valueTone={pendingPaise > 0 ? 'default' : 'secondary'}
      {...describeState(schedule, today)}
      onPress={onPress}
    />
  );
}
