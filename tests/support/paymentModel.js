// A simple model of one house's money, and random operations that change it together with the database.
// Amounts are kept per record and allocated with plain sums, independently of allocatePayments.
import fc from 'fast-check';
import { createContact } from '../../features/contacts/services/contactService';
import { createHouse, deleteHouse } from '../../features/houses/services/houseService';
import { sumBy } from '../../utils/collections';
import { PAYMENT_OPERATIONS, operationArbitrary } from './paymentOperations';
import { PROPERTY_OPTIONS } from './properties';

const VENDOR_COUNT = 2;

const listPayments = (model, schedule) => model.expenses.filter((expense) => expense.scheduleId === schedule.id);

export function getExpectedPendingPaise(model, schedule) {
  const basePaise = schedule.isCredit ? sumBy(schedule.installments, 'amountPaise') : schedule.agreedPaise;
  const totalPaise = basePaise + sumBy(schedule.adjustments, 'amountPaise');
  return Math.max(0, totalPaise - sumBy(listPayments(model, schedule), 'amountPaise'));
}

/** Returns `{ id, dueDate, outstandingPaise }` for each installment of schedule, in fill order. */
export function listExpectedInstallments(model, schedule) {
  const payments = listPayments(model, schedule).filter((payment) => schedule.isCredit || !payment.isAdvance);
  const deductions = schedule.adjustments.filter(({ amountPaise }) => schedule.isCredit && amountPaise < 0);
  const rows = [...schedule.installments]
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map((row) => {
      const ownPayments = payments.filter((payment) => payment.installmentId === row.id);
      return { ...row, directPaise: Math.min(row.amountPaise, sumBy(ownPayments, 'amountPaise')) };
    });
  let pooledPaise = sumBy(payments, 'amountPaise') - sumBy(deductions, 'amountPaise') - sumBy(rows, 'directPaise');
  let pendingPaise = getExpectedPendingPaise(model, schedule);
  return rows.map(({ id, dueDate, amountPaise, directPaise }) => {
    const filledPaise = Math.min(pooledPaise, amountPaise - directPaise);
    const outstandingPaise = Math.min(pendingPaise, amountPaise - directPaise - filledPaise);
    pooledPaise -= filledPaise;
    pendingPaise -= outstandingPaise;
    return { id, dueDate, outstandingPaise };
  });
}

/**
 * Runs seeded random sequences of operations, each on a new house that is deleted afterwards, and awaits
 * assertInvariants(model) after every operation. The model is `{ houseId, contactIds, schedules, expenses }`.
 */
export function checkPaymentSequences(deps, assertInvariants, { numRuns = 30 } = {}) {
  const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
    const { id: houseId } = await createHouse(deps, { name: 'House' });
    const model = { houseId, contactIds: [], schedules: [], expenses: [] };
    while (model.contactIds.length < VENDOR_COUNT) {
      model.contactIds.push((await createContact(deps, { houseId, name: `Vendor ${model.contactIds.length}` })).id);
    }
    try {
      for (const operation of operations) {
        await PAYMENT_OPERATIONS[operation.name](deps, model, operation);
        await assertInvariants(model);
      }
    } finally {
      await deleteHouse(deps, houseId);
    }
  });
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns });
}
