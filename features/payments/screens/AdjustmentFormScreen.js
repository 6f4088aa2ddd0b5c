// Adds, edits or shows extra work, a deduction or a return.
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import RecordForm from '../../../components/forms/RecordForm';
import TextField from '../../../components/forms/TextField';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import useHouse from '../../houses/hooks/useHouse';
import {
  adjustmentSchema,
  createAdjustment,
  deleteAdjustment,
  getAdjustmentDefaults,
  getAdjustmentFormValues,
  updateAdjustment,
} from '../services/adjustmentService';

const DIRECTIONS = [
  { key: false, label: 'Extra work or charge' },
  { key: true, label: 'Deduction or return' },
];

export default function AdjustmentFormScreen({ route }) {
  const { houseId, scheduleId, adjustmentId, isDeduction = false } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);

  const addProps = {
    loadValues: (deps) => ({ ...getAdjustmentDefaults(deps, scheduleId), isDeduction }),
    onSave: createAdjustment,
  };
  const editProps = {
    loadValues: (deps) => getAdjustmentFormValues(deps, adjustmentId),
    onSave: (deps, adjustment) => updateAdjustment(deps, adjustmentId, adjustment),
    deletion: {
      label: 'Delete this change',
      confirm: () => confirmDeletion({ title: 'Delete this change?', message: 'The total goes back to what it was.' }),
      run: (deps) => deleteAdjustment(deps, adjustmentId),
    },
  };

  return (
    <RecordForm
      {...(adjustmentId ? editProps : addProps)}
      title="Change to the total"
      subtitle={houseName}
      schema={adjustmentSchema}
      isReadOnly={isCompleted}
    >
      <MoneyField name="amountPaise" label="Amount" isProminent autoFocus={!adjustmentId} />
      <ChoiceField
        name="isDeduction"
        label="This is"
        options={DIRECTIONS}
        hint="It changes what you owe. No money moves."
      />
      <DateField name="date" label="Date" />
      <TextField
        name="note"
        label="Note"
        placeholder="What it is for"
        hint="Shown on the statement that you send"
        isGrowing
      />
    </RecordForm>
  );
}
