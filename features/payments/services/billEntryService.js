// Saves what the expense form holds: an expense, a payment on a schedule, an advance, or a purchase to pay later.
import { z } from 'zod';
import { runTransaction } from '../../../services/database/transactions';
import { dateSchema } from '../../../utils/validation';
import { EXPENSE_SHAPE, buildBillSchema } from '../../expenses/services/expenseSchema';
import {
  createExpense,
  getExpenseDefaults,
  getExpenseFormValues,
  getRepeatedExpenseValues,
  updateExpense,
} from '../../expenses/services/expenseService';
import { createAdvance, createPurchase, ensureCreditAccount } from './creditService';

export const billEntrySchema = buildBillSchema({
  ...EXPENSE_SHAPE,
  isPayLater: z.boolean(),
  dueDate: dateSchema.nullable(),
}).refine((entry) => entry.contactId !== null || !(entry.isPayLater || entry.isAdvance), {
  path: ['contactId'],
  error: 'Choose the vendor',
});

const isUnlinkedAdvance = (entry) => entry.isAdvance && !entry.scheduleId;

function getExpenseValues(deps, { houseId, expenseId, repeatedExpenseId }) {
  if (expenseId) return getExpenseFormValues(deps, expenseId);
  return repeatedExpenseId ? getRepeatedExpenseValues(deps, repeatedExpenseId) : getExpenseDefaults(deps, houseId);
}

/**
 * Resolves to the initial values of the expense form. A linked refund is stored as an advance, but shown as a refund.
 * @param source `{ houseId, expenseId, repeatedExpenseId }`, with at most one of the last two.
 */
export async function getBillEntry(deps, source) {
  const values = await getExpenseValues(deps, source);
  return {
    ...values,
    isAdvance: values.isAdvance && !values.isRefund,
    isPayLater: false,
    dueDate: null,
    answeredContactId: source.expenseId ? values.contactId : null,
  };
}

/** @param entry Valid values of billEntrySchema. An advance without a schedule goes to the Credit account. */
export function createBillEntry(deps, entry) {
  if (entry.isPayLater) return createPurchase(deps, entry);
  return isUnlinkedAdvance(entry) ? createAdvance(deps, entry) : createExpense(deps, entry);
}

/** Like createBillEntry, for the stored bill expenseId. */
export function updateBillEntry(deps, expenseId, entry) {
  return runTransaction(deps, async (deps) => {
    const scheduleId = isUnlinkedAdvance(entry) ? await ensureCreditAccount(deps, entry) : entry.scheduleId;
    return updateExpense(deps, expenseId, { ...entry, scheduleId });
  });
}
