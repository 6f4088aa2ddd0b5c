// Adds or edits money received.
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import TextField from '../../../components/forms/TextField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { FUND_SOURCES } from '../constants';
import { fundReceiptRecord } from '../services/fundReceiptService';

export default function FundReceiptFormScreen({ route }) {
  return (
    <HouseRecordForm
      record={fundReceiptRecord}
      noun="money received"
      deletionMessage="Money in hand goes down by this amount."
      isConstructionRecord
    >
      <MoneyField name="amountPaise" label="Amount" isProminent autoFocus={!route.params.recordId} />
      <ChoiceField name="source" label="From" options={FUND_SOURCES} />
      <DateField name="date" label="Date" />
      <TextField name="note" label="Note" placeholder="Second release, after the roof slab" isGrowing />
    </HouseRecordForm>
  );
}
