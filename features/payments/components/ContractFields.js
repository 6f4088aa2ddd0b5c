// The fields of the Contract form.
import { useFormContext, useWatch } from 'react-hook-form';
import Footnote from '../../../components/common/Footnote';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import MoreSection from '../../../components/forms/MoreSection';
import NumberField from '../../../components/forms/NumberField';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { sumBy } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import ContactField from '../../contacts/components/ContactField';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../expenses/constants';
import { multiplyRate } from '../services/contractSchema';
import { listUnlinkedExpenses } from '../services/paymentService';
import InstallmentsField from './InstallmentsField';

function AdvanceFields({ houseId }) {
  const [contactId, advancePaise] = useWatch({ name: ['contactId', 'advancePaise'] });
  const loggedPaise = sumBy(useLiveQuery(listUnlinkedExpenses, { houseId, contactId }).data ?? [], 'amountPaise');
  return (
    <>
      {loggedPaise > 0 && (
        <Notice
          tone="accent"
          message={`You have already entered ${formatRupees(loggedPaise)} for this vendor. Do not enter it again: after saving, choose what counts towards this contract.`}
        />
      )}
      <MoneyField name="advancePaise" label="Advance paid" hint="Saved as an expense on the date above" />
      {advancePaise > 0 && <ChoiceField name="mode" label="Advance paid by" options={PAYMENT_MODES} />}
    </>
  );
}

export default function ContractFields({ houseId, isNew }) {
  const form = useFormContext();
  const [quantity, ratePaise, advancePaise] = useWatch({ name: ['quantity', 'ratePaise', 'advancePaise'] });

  function updateTotal() {
    const totalPaise = multiplyRate(form.getValues());
    if (totalPaise !== null) form.setValue('totalPaise', totalPaise, { shouldValidate: true });
  }

  return (
    <>
      <ContactField name="contactId" label="Vendor" houseId={houseId} newContactKind="Contractor" isRequired />
      <TextField name="title" label="Work" detail="Optional" placeholder="Labour contract" />
      <Row isEqualWidth>
        <SelectField name="category" label="Category" options={EXPENSE_CATEGORIES} />
        <DateField name="date" label="Agreed on" />
      </Row>
      <MoneyField name="totalPaise" label="Agreed total" />
      <MoreSection summary="Work out the total as quantity × rate" isInUse={quantity !== null || ratePaise !== null}>
        <Row isEqualWidth>
          <NumberField name="quantity" label="Quantity" onChange={updateTotal} />
          <TextField name="unit" label="Unit" autoCapitalize="none" />
        </Row>
        <MoneyField name="ratePaise" label="Rate per unit" onChange={updateTotal} />
      </MoreSection>
      {isNew && <AdvanceFields houseId={houseId} />}
      {!isNew && advancePaise > 0 && (
        <Footnote text={`To change the ${formatRupees(advancePaise)} advance, open it under Payments made.`} />
      )}
      <InstallmentsField />
    </>
  );
}
