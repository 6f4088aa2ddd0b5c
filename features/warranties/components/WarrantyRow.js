// A row of listWarranties, with its end date and the time that is left. Other props go to ListRow.
import ListRow from '../../../components/common/ListRow';
import { findOption } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { WARRANTY_STATUSES } from '../constants';
import { describeRemainingDays } from '../services/warrantyQueries';

export default function WarrantyRow({ warranty, title = warranty.item, subtitle, ...props }) {
  const { label, tone } = findOption(WARRANTY_STATUSES, warranty.status);
  const value = formatDate(warranty.end);
  const detail = describeRemainingDays(warranty.remainingDayCount);
  return (
    <ListRow
      aria-label={[title, subtitle, value, detail, label].filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      value={value}
      detail={detail}
      detailTone={warranty.status === 'Ok' ? 'muted' : tone}
      {...props}
    />
  );
}
