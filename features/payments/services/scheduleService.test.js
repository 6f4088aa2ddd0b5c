import fc from 'fast-check';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { dumpTables } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { createContact } from '../../contacts/services/contactService';
import { deleteExpense, findExpense, updateExpense } from '../../expenses/services/expenseService';
import { createAdjustment, settleSchedule, updateAdjustment } from './adjustmentService';
import { countOverdueInstallments, listDueInstallments } from './dueQueries';
import { reduceInstallments, splitByStages, splitEqually } from './installmentPlans';
import { deleteInstallment, setInstallmentDueDate } from './installmentService';
import { linkExpenses, listUnlinkedExpenses, recordPayment } from './paymentService';
import { getSchedule } from './scheduleQueries';
import { deleteSchedule, updateSchedule } from './scheduleService';

let deps, houseId, vendor, addContract, addExpense, listOutstanding;

beforeEach(async () => {
  ({ deps, houseId, vendor, addContract, addExpense, listOutstanding } = await createPaymentFixture());
});

it('fills installments in order, and reopens one when its payment is deleted', async () => {
  const { id: scheduleId, installments } = await addContract();
  await recordPayment(deps, {
    scheduleId,
    installmentId: installments[0].id,
    amountPaise: 10_000_000,
    date: '2027-01-02',
  });
  const payment = await recordPayment(deps, { scheduleId, amountPaise: 8_000_000, date: '2027-01-05', mode: 'UPI' });
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 23_000_000, owedPaise: 27_000_000 });
  expect(await getSchedule(deps, scheduleId)).toMatchObject({
    advancePaise: 5_000_000,
    paidPaise: 18_000_000,
    pendingPaise: 27_000_000,
    installments: [
      { status: 'Paid', paidDate: '2027-01-05', expenseId: payment.id },
      { status: 'Due', outstandingPaise: 12_000_000, paidDate: null },
      { status: 'Due', outstandingPaise: 15_000_000 },
    ],
  });
  await deleteExpense(deps, payment.id);
  expect(await listOutstanding(scheduleId)).toEqual([5_000_000, 15_000_000, 15_000_000]);
  expect(await recordPayment(deps, { scheduleId, installmentId: installments[0].id })).toMatchObject({
    amountPaise: 5_000_000,
    date: '2027-01-07',
    mode: 'UPI',
    category: 'Labour',
  });
});

it('is overdue from the day after the due date, and lists dues up to 7 days ahead', async () => {
  const { installments } = await addContract();
  expect(await listDueInstallments(deps, houseId)).toMatchObject([{ status: 'Overdue' }, { dueDate: '2027-01-14' }]);
  expect(await countOverdueInstallments(deps, houseId)).toBe(1);
  await setInstallmentDueDate(deps, installments[0].id, '2027-01-07');
  expect(await listDueInstallments(deps, houseId)).toMatchObject([{ status: 'Due' }, { status: 'Due' }]);
});

it.each([
  ['advancePaise', { advancePaise: 50_000_001, installments: [] }],
  ['installments', { advancePaise: 5_000_001 }],
  ['installments.0.amountPaise', { installments: [{ amountPaise: 0 }] }],
  ['installments.0.dueDate', { installments: [{ amountPaise: 1, dueDate: '2027-02-30' }] }],
  ['contactId', { contactId: null }],
  ['ratePaise', { quantity: 1000 }],
  ['totalPaise', { quantity: 1000, ratePaise: 1 }],
])('rejects an invalid %s and writes nothing', async (field, fields) => {
  const expectedTables = await dumpTables(deps);
  await expect(addContract(fields)).rejects.toMatchObject({ field, userMessage: expect.any(String) });
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it('trims the last installment first after a deduction, and stays editable', async () => {
  const { id: scheduleId } = await addContract();
  const { id } = await createAdjustment(deps, { scheduleId, amountPaise: -16_000_000 });
  expect(await listOutstanding(scheduleId)).toEqual([15_000_000, 14_000_000, 0]);
  expect(await updateSchedule(deps, scheduleId, { title: 'Renamed' })).toMatchObject({ totalPaise: 34_000_000 });
  await expect(updateAdjustment(deps, id, { amountPaise: 50_000_001 })).rejects.toMatchObject({ field: 'amountPaise' });
  await updateAdjustment(deps, id, { isDeduction: false });
  expect(await getSchedule(deps, scheduleId)).toMatchObject({ unscheduledPaise: 16_000_000 });
  await settleSchedule(deps, scheduleId);
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 5_000_000, owedPaise: 0 });
});

it('shows an overpayment as excess, and links a refund only up to the advance', async () => {
  const { id: scheduleId } = await addContract({ advancePaise: 0 });
  await recordPayment(deps, { scheduleId, amountPaise: 50_000_100 });
  expect(await getSchedule(deps, scheduleId)).toMatchObject({ pendingPaise: 0, excessPaise: 100 });
  await expect(addExpense({ scheduleId, amountPaise: -101 })).rejects.toMatchObject({ field: 'amountPaise' });
  await addExpense({ scheduleId, amountPaise: -100 });
  expect(await getSchedule(deps, scheduleId)).toMatchObject({ advancePaise: 0, paidPaise: 50_000_000, excessPaise: 0 });
});

it('links logged expenses, one of them as the advance, without changing spent', async () => {
  const advance = await addExpense({ amountPaise: 5_000_000 });
  const expense = await addExpense({ amountPaise: 15_000_000 });
  const refund = await addExpense({ amountPaise: -100 });
  const { id: scheduleId } = await addContract({ advanceExpenseId: advance.id });
  expect(await listUnlinkedExpenses(deps, vendor)).toMatchObject([{ id: expense.id }]);
  await expect(linkExpenses(deps, { scheduleId, expenseIds: [refund.id] })).rejects.toThrow(refund.id);
  await linkExpenses(deps, { scheduleId, expenseIds: [expense.id] });
  expect(await listOutstanding(scheduleId)).toEqual([0, 15_000_000, 15_000_000]);
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 19_999_900, owedPaise: 30_000_000 });
});

it('keeps a payment and its schedule with one vendor and one installment list', async () => {
  const { id: contactId } = await createContact(deps, { houseId, name: 'Other' });
  const [schedule, otherSchedule] = [await addContract(), await addContract()];
  const advanceId = schedule.payments[0].id;
  await expect(updateExpense(deps, advanceId, { contactId })).rejects.toMatchObject({ field: 'contactId' });
  const link = { scheduleId: schedule.id, installmentId: otherSchedule.installments[0].id };
  await expect(recordPayment(deps, link)).rejects.toThrow(link.installmentId);
  await expect(addExpense(link)).rejects.toThrow(link.installmentId);
  await updateSchedule(deps, schedule.id, { contactId });
  expect(await findExpense(deps, advanceId)).toMatchObject({ contactId });
});

it('keeps payments when installments are reordered or deleted, and when the Contract is deleted', async () => {
  const { id: scheduleId, installments } = await addContract();
  const payment = await recordPayment(deps, { scheduleId, installmentId: installments[0].id });
  await updateSchedule(deps, scheduleId, { installments: [...installments].reverse() });
  expect(await listOutstanding(scheduleId)).toEqual([15_000_000, 15_000_000, 0]);
  await deleteInstallment(deps, installments[0].id);
  expect(await getSchedule(deps, scheduleId)).toMatchObject({ paidPaise: 15_000_000, pendingPaise: 30_000_000 });
  await deleteSchedule(deps, scheduleId);
  expect(await findExpense(deps, payment.id)).toMatchObject({ scheduleId: null });
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 20_000_000, owedPaise: 0 });
});

it('counts monthly dates from the first one', () => {
  expect(splitEqually(10_001, { installmentCount: 3, interval: 'Month', firstDate: '2027-01-31' })).toMatchObject([
    { dueDate: '2027-01-31', amountPaise: 3300 },
    { dueDate: '2027-02-28', amountPaise: 3400 },
    { dueDate: '2027-03-31', amountPaise: 3301 },
  ]);
});

it('builds plans that add up to the paisa', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 1e11 }),
    fc.integer({ min: 1, max: 24 }),
    (totalPaise, installmentCount) => {
      const plans = [
        splitEqually(totalPaise, { installmentCount, interval: 'Week', firstDate: '2027-01-07' }),
        splitByStages(totalPaise),
        reduceInstallments(splitByStages(totalPaise + installmentCount), installmentCount),
      ];
      expect(plans.map((plan) => sumBy(plan, 'amountPaise'))).toEqual([totalPaise, totalPaise, totalPaise]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
