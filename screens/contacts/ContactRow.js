// A contact in the list, with their balance and one-tap Call and WhatsApp.
import AppText from '../../components/common/AppText';
import ListRow from '../../components/common/ListRow';
import ContactActions from '../../features/contacts/components/ContactActions';
import { describeBalance } from '../../features/payments/services/paymentText';
import { formatRupees } from '../../utils/money';

/** @param props.contact A row of listContactBalances. */
export default function ContactRow({ houseId, contact, onPress }) {
  const { owedPaise, overduePaise, excessPaise } = contact;
  return (
    <ListRow
      title={contact.name}
      subtitle={
        <>
          {describeBalance(owedPaise || 0 - excessPaise)}
          {overduePaise > 0 && (
            <AppText variant="caption" tone="danger">
              {` · ${formatRupees(overduePaise)}\u00A0overdue`}
            </AppText>
          )}
        </>
      }
      subtitleTone={owedPaise > 0 ? 'secondary' : 'muted'}
      actions={contact.phone !== '' && <ContactActions houseId={houseId} contact={contact} isCompact />}
      hasChevron={contact.phone === ''}
      onPress={onPress}
    />
  );
}
