// A Contract or Credit account in a list, with its balance and its next due date.
import ListRow from '../../../components/common/ListRow';
import { sumBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';

function describeState({ installments, nextDueDate, pendingPaise, excessPaise }) {
  if (excessPaise > 0) return { detail: 'Advance with vendor', detailTone: 'accent' };
  if (pendingPaise === 0) return { detail: 'Settled', detailTone: 'success' };
  const overdueInstallments = installments.filter((installment) => installment.status === 'Overdue');
  const overduePaise = sumBy(overdueInstallments, 'outstandingPaise');
  if (overduePaise > 0) return { detail: `${formatRupees(overduePaise)} overdue`, detailTone: 'danger' };
  return { detail: nextDueDate ? `Next due ${formatDate(nextDueDate)}` : 'Pending' };
}

/** @param props.schedule A row of listSchedules. */
export default function ScheduleRow({ schedule, isVendorHidden, onPress }) {
  const { vendorName, title, totalPaise, pendingPaise, excessPaise } = schedule;
  return (
    <ListRow
      title={isVendorHidden ? title : vendorName}
      subtitle={isVendorHidden ? `Total ${formatRupees(totalPaise)}` : title}
      value={formatRupees(pendingPaise || excessPaise || totalPaise)}
      valueTone={pendingPaise > 0 ? 'default' : 'secondary'}
      {...describeState(schedule)}
      onPress={onPress}
    />
  );
}
