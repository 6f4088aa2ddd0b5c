// Operations on one installment or purchase.
import { deleteRecord, getRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { parseFields } from '../../../utils/validation';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getUnscheduledPaise, installmentSchema } from './contractSchema';
import { getSchedule } from './scheduleQueries';
import { getContractFormValues } from './scheduleService';

/** Resolves to the values of installmentSchema. Without installmentId they propose what is not scheduled yet. */
export async function getInstallmentFormValues(deps, { scheduleId, installmentId }) {
  if (!installmentId) {
    return {
      label: '',
      amountPaise: Math.max(0, getUnscheduledPaise(await getContractFormValues(deps, scheduleId))) || null,
      dueDate: null,
    };
  }
  const { id, label, amountPaise, dueDate } = await getRecord(deps, 'paymentInstallments', installmentId);
  return { id, label, amountPaise, dueDate };
}

/** Deletes an installment or a purchase. Its payments stay on the schedule. */
export function deleteInstallment(deps, id) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, (await getRecord(deps, 'paymentInstallments', id)).houseId);
    await deleteRecord(deps, 'paymentInstallments', id);
  });
}

/** Sets or clears the due date of an installment or a purchase. A Completed house allows it until that one is Paid. */
export function setInstallmentDueDate(deps, id, dueDate) {
  return runTransaction(deps, async (deps) => {
    const columns = parseFields(installmentSchema.pick({ dueDate: true }), { dueDate }, { dueDate: null });
    const { houseId, scheduleId } = await getRecord(deps, 'paymentInstallments', id);
    const installment = (await getSchedule(deps, scheduleId)).installments.find((row) => row.id === id);
    if (installment.status === 'Paid') await assertConstructionEditable(deps, houseId);
    return updateRecord(deps, 'paymentInstallments', id, columns);
  });
}
