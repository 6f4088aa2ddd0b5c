// Adds or edits a utility bill.
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import Row from '../../../components/common/Row';
import AttachmentField from '../../../components/forms/AttachmentField';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import NumberField from '../../../components/forms/NumberField';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import { confirmAction } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import { formatPeriod } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { UTILITY_TYPES } from '../constants';
import { listUtilityConnections, toConnectionOption } from '../services/connectionService';
import { getExpectedBillFields } from '../services/expectedBills';
import { findDuplicateBill, utilityBillRecord } from '../services/utilityBillService';

const NO_CONNECTION_OPTION = { key: null, label: 'No connection', icon: 'remove-circle-outline' };

async function confirmDuplicate(deps, bill) {
  const duplicate = await findDuplicateBill(deps, bill);
  if (!duplicate) return bill;
  const period = formatPeriod(duplicate.periodStart, duplicate.periodEnd);
  const isConfirmed = await confirmAction({
    title: 'This period already has a bill',
    message: `You entered ${formatRupees(duplicate.amountPaise)} for ${period}. Both will count if you save this one.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Go back',
  });
  return isConfirmed && bill;
}

function BillFields({ houseId, isNew }) {
  const deps = useDeps();
  const form = useFormContext();
  const [connectionId, type] = useWatch({ name: ['connectionId', 'type'] });
  const connections = useLiveQuery(listUtilityConnections, houseId).data ?? [];
  const [hasOwnDates, setHasOwnDates] = useState(!isNew);
  // An invalid value blocks Save, so its field shows whatever the type is.
  const { errors } = useFormState({ name: 'units' });
  const hasUnitsField = Boolean(errors.units) || findOption(UTILITY_TYPES, type).isMetered;

  function keepDates() {
    setHasOwnDates(true);
    if (form.getFieldState('periodEnd').invalid) form.trigger('periodEnd');
  }

  // A connection proposes the dates of its next bill, unless the owner has set one.
  async function applyConnection(selectedId) {
    form.setValue('expectedDate', null);
    if (!selectedId) return;
    const fields = await getExpectedBillFields(deps, { connectionId: selectedId });
    const fieldNames = hasOwnDates ? ['type'] : ['type', 'periodStart', 'periodEnd', 'dueDate'];
    for (const fieldName of fieldNames) form.setValue(fieldName, fields[fieldName]);
  }

  return (
    <>
      <MoneyField name="amountPaise" label="Amount" isProminent autoFocus={isNew} />
      {(connectionId || connections.length > 0) && (
        <SelectField
          name="connectionId"
          label="Connection"
          placeholder="None"
          options={[...connections.map(toConnectionOption), NO_CONNECTION_OPTION]}
          onChange={applyConnection}
        />
      )}
      {!connectionId && <ChoiceField name="type" label="Type" options={UTILITY_TYPES} />}
      <Row isEqualWidth>
        <DateField name="periodStart" label="Period from" onChange={keepDates} />
        <DateField name="periodEnd" label="Period to" onChange={keepDates} />
      </Row>
      <Row isEqualWidth>
        <DateField name="dueDate" label="Due date" onChange={keepDates} />
        <DateField name="paidDate" label="Paid on" placeholder="Not paid" isOptional />
      </Row>
      <Row isEqualWidth>
        {hasUnitsField && <NumberField name="units" label="Units used" />}
        <TextField name="note" label="Note" isGrowing />
      </Row>
      <AttachmentField name="receipts" label="Bill or receipt" itemLabel="Receipt" isPdfAllowed />
    </>
  );
}

export default function UtilityBillFormScreen({ route }) {
  const { houseId, recordId, connectionId, expectedDate } = route.params;
  return (
    <HouseRecordForm
      record={utilityBillRecord}
      noun="bill"
      deletionMessage="Its receipt goes with it, and it no longer counts in the running cost."
      loadInitialValues={(deps) => connectionId && getExpectedBillFields(deps, { connectionId, expectedDate })}
      confirmSave={confirmDuplicate}
    >
      <BillFields houseId={houseId} isNew={!recordId} />
    </HouseRecordForm>
  );
}
