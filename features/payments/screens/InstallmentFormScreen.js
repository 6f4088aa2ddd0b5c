// Adds, edits or shows one installment of a Contract.
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import RecordForm from '../../../components/forms/RecordForm';
import TextField from '../../../components/forms/TextField';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import useHouse from '../../houses/hooks/useHouse';
import { offerHigherTotal } from '../components/contractDialogs';
import { installmentSchema } from '../services/contractSchema';
import { deleteInstallment, getInstallmentFormValues } from '../services/installmentService';
import { getContractFormValues, updateSchedule } from '../services/scheduleService';

export default function InstallmentFormScreen({ route }) {
  const { houseId, scheduleId, installmentId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);

  /** Resolves to the whole Contract with installment in its list. No other installment is changed from here. */
  async function confirmSave(deps, installment) {
    const contract = await getContractFormValues(deps, scheduleId);
    const installments = installmentId
      ? contract.installments.map((row) => (row.id === installmentId ? installment : row))
      : [...contract.installments, installment];
    return offerHigherTotal({ ...contract, installments });
  }

  const editProps = installmentId && {
    title: isCompleted ? 'Installment' : 'Edit installment',
    deletion: {
      label: 'Delete installment',
      confirm: () =>
        confirmDeletion({
          title: 'Delete this installment?',
          message: 'The total stays the same, and its payments stay on the contract.',
        }),
      run: (deps) => deleteInstallment(deps, installmentId),
    },
  };

  return (
    <RecordForm
      title="Add installment"
      subtitle={houseName}
      schema={installmentSchema}
      loadValues={(deps) => getInstallmentFormValues(deps, { scheduleId, installmentId })}
      confirmSave={confirmSave}
      onSave={(deps, contract) => updateSchedule(deps, scheduleId, contract)}
      isReadOnly={isCompleted}
      {...editProps}
    >
      <MoneyField name="amountPaise" label="Amount" isProminent />
      <TextField name="label" label="Stage or name" detail="Optional" placeholder="After roof slab" />
      <DateField
        name="dueDate"
        label="Due date"
        isOptional
        hint="A stage can wait for its date until the work is near"
      />
    </RecordForm>
  );
}
