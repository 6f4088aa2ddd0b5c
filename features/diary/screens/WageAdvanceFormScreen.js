// Pays route.params.contactId an advance, which the next settlement of wages deducts.
import Footnote from '../../../components/common/Footnote';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import RecordForm from '../../../components/forms/RecordForm';
import TextField from '../../../components/forms/TextField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findContact } from '../../contacts/services/contactService';
import { PAYMENT_MODES } from '../../expenses/constants';
import { createAdvance } from '../../payments/services/creditService';
import { paymentSchema } from '../../payments/services/paymentService';
import { getWageAdvanceDefaults } from '../services/wageService';

export default function WageAdvanceFormScreen({ route }) {
  const { houseId, contactId } = route.params;
  const payeeName = useLiveQuery(findContact, contactId).data?.name ?? ' ';
  return (
    <RecordForm
      title="Advance on wages"
      subtitle={payeeName}
      saveLabel="Mark paid"
      schema={paymentSchema}
      loadValues={(deps) => getWageAdvanceDefaults(deps, { houseId, contactId })}
      onSave={createAdvance}
    >
      <MoneyField name="amountPaise" label="Advance" isProminent autoFocus />
      <ChoiceField name="mode" label="Paid by" options={PAYMENT_MODES} />
      <DateField name="date" label="Date" />
      <TextField name="note" label="Note" isGrowing />
      <Footnote text="This is added to expenses now, and deducted when you settle the wages." />
    </RecordForm>
  );
}
