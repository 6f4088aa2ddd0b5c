// A contact that received expenses from an import.
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { CONTACT_KINDS } from '../../contacts/constants';

/**
 * @param props.contact A member of the `contacts` of getExpenseImport.
 * @param props.onLink If set, adds a Link button.
 */
export default function ImportedContactRow({ contact, onPress, onLink }) {
  return (
    <ListRow
      icon={findOption(CONTACT_KINDS, contact.kind).icon}
      title={contact.name}
      subtitle={joinDetails(
        formatRupees(contact.totalPaise),
        formatCount(contact.expenseCount, 'expense'),
        contact.isCreated && 'New contact',
      )}
      hasChevron={!onLink}
      onPress={onPress}
      actions={
        onLink && (
          <Button
            variant="secondary"
            isCompact
            label="Link"
            aria-label={`Link expenses of ${contact.name}`}
            onPress={onLink}
          />
        )
      }
    />
  );
}
