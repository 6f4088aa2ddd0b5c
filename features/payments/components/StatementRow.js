// An entry of a vendor's statement, with the balance after it.
import ListRow from '../../../components/common/ListRow';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeEntry, formatEntryAmount, formatRunningBalance } from '../services/statementText';

/** @param props.entry An entry of getVendorStatement. */
export default function StatementRow({ entry, onPress }) {
  return (
    <ListRow
      title={entry.title}
      subtitle={joinDetails(formatDate(entry.date), describeEntry(entry), entry.type === 'Purchase' && entry.note)}
      value={formatEntryAmount(entry)}
      valueTone={entry.type === 'Expense' ? 'secondary' : 'default'}
      detail={formatRunningBalance(entry.balancePaise)}
      onPress={onPress}
    />
  );
}
