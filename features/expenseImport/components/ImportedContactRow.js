// A contact that received expenses from an import.
import ListRow from '../../../components/common/ListRow';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { CONTACT_KINDS } from '../../contacts/constants';

/**
 * Other props, such as `actions`, go to ListRow.
 * @param props.contact A member of the `contacts` of getExpenseImport.
 */
export default function ImportedContactRow({ contact, ...rowProps }) {
  return (
    <ListRow
      icon={findOption(CONTACT_KINDS, contact.kind).icon}
      title={contact.name}
      subtitle={joinDetails(
        formatRupees(contact.totalPaise),
        formatCount(contact.expenseCount, 'expense'),
        contact.isCreated && 'New contact',
      )}
      hasChevron={!rowProps.actions}
      {...rowProps}
    />
  );
}
