// The fields that an expense and a purchase share. Children follow the vendor.
import { useFormContext, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import Column from '../../components/common/Column';
import Row from '../../components/common/Row';
import AttachmentField from '../../components/forms/AttachmentField';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import MoneyField from '../../components/forms/MoneyField';
import TextField from '../../components/forms/TextField';
import ContactField from '../../features/contacts/components/ContactField';
import GstField from '../../features/expenses/components/GstField';
import RecentVendorChips from '../../features/expenses/components/RecentVendorChips';
import SplitPartsField from '../../features/expenses/components/SplitPartsField';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../features/expenses/constants';
import { getRecentChoices } from '../../features/expenses/services/expenseSuggestions';
import useLiveQuery from '../../hooks/useLiveQuery';

const MIN_FULL_SIZE_WIDTH = 360;
const PAID_LABELS = { amount: 'Amount', mode: 'Paid by', vendor: 'Paid to' };
const REFUND_LABELS = { amount: 'Amount refunded', mode: 'Received by', vendor: 'Refunded by' };

/** @param props.vendorProps Further props of the vendor's ContactField; dateProps are those of the DateField. */
export default function BillFields({ houseId, isNew, isPayLater, vendorProps, dateProps, children }) {
  const form = useFormContext();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_SIZE_WIDTH;
  const labels = useWatch({ name: 'isRefund' }) ? REFUND_LABELS : PAID_LABELS;
  const isSplit = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  const recentQuery = useLiveQuery(getRecentChoices, houseId);
  const { categoryKeys = [], vendors = [] } = recentQuery.data ?? {};

  // The chips would otherwise move after the form can be tapped.
  if (recentQuery.isLoading) return null;
  return (
    <>
      <MoneyField
        name="amountPaise"
        label={labels.amount}
        isProminent
        autoFocus={isNew}
        onChange={() => form.setValue('gstPaise', null)}
      />
      {isSplit ? (
        <SplitPartsField />
      ) : (
        <ChoiceField
          name="category"
          label="Category"
          detail={isNew && 'Recent first'}
          options={EXPENSE_CATEGORIES}
          chipKeys={categoryKeys}
        />
      )}
      {!isPayLater && <ChoiceField name="mode" label={labels.mode} options={PAYMENT_MODES} />}
      <Column gap="sm">
        <Row isEqualWidth>
          <DateField name="date" label="Date" isCompact={isCompact} {...dateProps} />
          <ContactField
            name="contactId"
            label={isPayLater ? 'Owed to' : labels.vendor}
            houseId={houseId}
            isRequired={isPayLater}
            isCompact={isCompact}
            {...vendorProps}
          />
        </Row>
        {isNew && <RecentVendorChips vendors={vendors} />}
      </Column>
      {children}
      {!isSplit && <GstField />}
      <TextField name="note" label="Note" placeholder="What it was for" isGrowing />
      <AttachmentField name="attachments" label="Bill photos" itemLabel="Bill photo" isPdfAllowed />
    </>
  );
}
