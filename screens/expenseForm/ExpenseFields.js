// The fields of the expense form.
import { useFormContext, useWatch } from 'react-hook-form';
import Column from '../../components/common/Column';
import Row from '../../components/common/Row';
import AttachmentField from '../../components/forms/AttachmentField';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import MoneyField from '../../components/forms/MoneyField';
import MoreSection from '../../components/forms/MoreSection';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import ContactField from '../../features/contacts/components/ContactField';
import GstField from '../../features/expenses/components/GstField';
import RecentVendorChips from '../../features/expenses/components/RecentVendorChips';
import SplitPartsField from '../../features/expenses/components/SplitPartsField';
import SplitSwitch from '../../features/expenses/components/SplitSwitch';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../features/expenses/constants';
import { getRecentChoices } from '../../features/expenses/services/expenseSuggestions';
import useLiveQuery from '../../hooks/useLiveQuery';

export default function ExpenseFields({ houseId, isNew }) {
  const form = useFormContext();
  const isRefund = useWatch({ name: 'isRefund' });
  const isSplit = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  const { categoryKeys = [], vendors = [] } = useLiveQuery(getRecentChoices, houseId).data ?? {};

  return (
    <>
      <MoneyField
        name="amountPaise"
        label={isRefund ? 'Amount refunded' : 'Amount'}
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
      <ChoiceField name="mode" label={isRefund ? 'Received by' : 'Paid by'} options={PAYMENT_MODES} />
      <Column gap="sm">
        <Row isEqualWidth>
          <DateField name="date" label="Date" />
          <ContactField name="contactId" label={isRefund ? 'Refunded by' : 'Paid to'} houseId={houseId} />
        </Row>
        {isNew && <RecentVendorChips vendors={vendors} />}
      </Column>
      {!isSplit && <GstField />}
      <TextField name="note" label="Note" placeholder="What it was for" isGrowing />
      <AttachmentField name="attachments" label="Bill photos" itemLabel="Bill photo" />
      <MoreSection summary="Split, refund" isInUse={isSplit || isRefund}>
        <SplitSwitch />
        <SwitchField
          name="isRefund"
          label="This is a refund"
          hint="Money that came back. It lowers what you have spent."
        />
      </MoreSection>
    </>
  );
}
