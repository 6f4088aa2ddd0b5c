// The operations of paymentModel. Each calls a service and makes the same change to the model, or does nothing if the
// model has no record to act on.
import fc from 'fast-check';
import { createExpense, deleteExpense, updateExpense } from '../../features/expenses/services/expenseService';
import { createAdjustment, deleteAdjustment, settleSchedule } from '../../features/payments/services/adjustmentService';
import { createAdvance, createPurchase, updatePurchase } from '../../features/payments/services/creditService';
import { deleteInstallment, setInstallmentDueDate } from '../../features/payments/services/installmentService';
import { recordPayment } from '../../features/payments/services/paymentService';
import { createSchedule, deleteSchedule } from '../../features/payments/services/scheduleService';
import { sumBy } from '../../utils/collections';
import { addCalendarDays, getToday } from '../../utils/dates';

const pickItem = (items, index) => items[index % items.length];
const removeItem = (items, item) => items.splice(items.indexOf(item), 1);
const toDate = (deps, dayOffset) => (dayOffset === null ? null : addCalendarDays(getToday(deps), dayOffset));
const getTotalPaise = ({ isCredit, agreedPaise, installments, adjustments }) =>
  (isCredit ? sumBy(installments, 'amountPaise') : agreedPaise) + sumBy(adjustments, 'amountPaise');

function buildBill({ houseId, contactIds }, { index, amountPaise, isAlternative }) {
  const contactId = pickItem(contactIds, index);
  return { houseId, contactId, amountPaise, category: isAlternative ? 'Cement' : 'Steel', gstRate: 18 };
}

function ensureModelAccount(model, id, contactId) {
  if (!model.schedules.some((schedule) => schedule.id === id)) {
    model.schedules.push({ id, contactId, isCredit: true, installments: [], adjustments: [] });
  }
  return model.schedules.find((schedule) => schedule.id === id);
}

/** Returns an operation that passes one item of model[listName] to applyOperation. */
const withItem = (listName, applyOperation) => (deps, model, input) =>
  model[listName].length > 0 && applyOperation(deps, model, input, pickItem(model[listName], input.index));

/** Returns an operation that passes one schedule and one item of its list listName to applyOperation. */
const withScheduleItem = (listName, applyOperation) =>
  withItem('schedules', (deps, model, input, schedule) => {
    const item = pickItem(schedule[listName], input.childIndex);
    return item && applyOperation(deps, input, schedule, item);
  });

export const PAYMENT_OPERATIONS = {
  async createContract(deps, model, input) {
    const installments = input.installments.map(([amountPaise, dayOffset]) => ({
      amountPaise,
      dueDate: toDate(deps, dayOffset),
    }));
    const advancePaise = input.isAlternative ? input.amountPaise : 0;
    const totalPaise = sumBy(installments, 'amountPaise') + input.amountPaise;
    const { id, contactId, ...created } = await createSchedule(deps, {
      ...buildBill(model, input),
      totalPaise,
      advancePaise,
      installments,
    });
    const rows = installments.map((row, sortIndex) => ({ ...row, sortIndex, id: created.installments[sortIndex].id }));
    model.schedules.push({ id, contactId, agreedPaise: totalPaise, installments: rows, adjustments: [] });
    if (advancePaise > 0) {
      model.expenses.push({ id: created.payments[0].id, amountPaise: advancePaise, scheduleId: id, isAdvance: true });
    }
  },

  async createPurchase(deps, model, input) {
    const bill = {
      ...buildBill(model, input),
      date: toDate(deps, -input.childIndex),
      dueDate: toDate(deps, input.dayOffset),
    };
    const { id, scheduleId } = await createPurchase(deps, bill);
    ensureModelAccount(model, scheduleId, bill.contactId).installments.push({
      ...bill,
      id,
      sortIndex: -input.childIndex,
    });
  },

  async createAdvance(deps, model, input) {
    const { id, scheduleId, contactId } = await createAdvance(deps, buildBill(model, input));
    ensureModelAccount(model, scheduleId, contactId);
    model.expenses.push({ id, scheduleId, amountPaise: input.amountPaise, isAdvance: true });
  },

  async createExpense(deps, model, input) {
    const amountPaise = input.isAlternative ? -input.amountPaise : input.amountPaise;
    const { id } = await createExpense(deps, { ...buildBill(model, input), amountPaise });
    model.expenses.push({ id, amountPaise });
  },

  recordPayment: withItem('schedules', async (deps, model, input, schedule) => {
    const { childIndex, isAlternative, isFullAmount } = input;
    const installment = isAlternative ? undefined : pickItem(schedule.installments, childIndex);
    const installmentId = installment?.id;
    const amountPaise = installment && isFullAmount ? installment.amountPaise : input.amountPaise;
    const payment = { scheduleId: schedule.id, installmentId, amountPaise, date: toDate(deps, -childIndex) };
    model.expenses.push({ ...payment, id: (await recordPayment(deps, payment)).id });
  }),

  updateExpense: withItem('expenses', async (deps, model, { amountPaise }, expense) => {
    await updateExpense(deps, expense.id, { amountPaise, isRefund: false, parts: [] });
    expense.amountPaise = amountPaise;
  }),

  relinkExpense: withItem('expenses', async (deps, model, { childIndex }, expense) => {
    const { id: scheduleId, contactId } = pickItem(
      [...(expense.amountPaise > 0 ? model.schedules : []), { id: null }],
      childIndex,
    );
    await updateExpense(deps, expense.id, { scheduleId, contactId });
    if (scheduleId !== expense.scheduleId)
      Object.assign(expense, { scheduleId, installmentId: null, isAdvance: false });
  }),

  deleteExpense: withItem('expenses', async (deps, model, input, expense) => {
    await deleteExpense(deps, expense.id);
    removeItem(model.expenses, expense);
  }),

  createAdjustment: withItem('schedules', async (deps, model, input, schedule) => {
    const isDeduction = input.isAlternative && input.amountPaise <= getTotalPaise(schedule);
    const amountPaise = isDeduction ? -input.amountPaise : input.amountPaise;
    const { id } = await createAdjustment(deps, { scheduleId: schedule.id, amountPaise });
    schedule.adjustments.push({ id, amountPaise });
  }),

  settleSchedule: withItem('schedules', async (deps, model, input, schedule) => {
    const payments = model.expenses.filter((expense) => expense.scheduleId === schedule.id);
    const amountPaise = sumBy(payments, 'amountPaise') - getTotalPaise(schedule);
    const adjustment = await settleSchedule(deps, schedule.id);
    if (amountPaise !== 0) schedule.adjustments.push({ id: adjustment.id, amountPaise });
  }),

  deleteAdjustment: withScheduleItem('adjustments', async (deps, input, schedule, adjustment) => {
    await deleteAdjustment(deps, adjustment.id);
    removeItem(schedule.adjustments, adjustment);
  }),

  updateInstallment: withScheduleItem(
    'installments',
    async (deps, { amountPaise, dayOffset }, schedule, installment) => {
      installment.dueDate = toDate(deps, dayOffset);
      await setInstallmentDueDate(deps, installment.id, installment.dueDate);
      if (!schedule.isCredit) return;
      await updatePurchase(deps, installment.id, { amountPaise });
      installment.amountPaise = amountPaise;
    },
  ),

  deleteInstallment: withScheduleItem('installments', async (deps, input, schedule, installment) => {
    await deleteInstallment(deps, installment.id);
    removeItem(schedule.installments, installment);
  }),

  deleteSchedule: withItem('schedules', async (deps, model, input, schedule) => {
    if (schedule.isCredit && schedule.installments.length > 0) return;
    await deleteSchedule(deps, schedule.id);
    removeItem(model.schedules, schedule);
  }),
};

const FREQUENT_OPERATION_NAMES = [
  'createContract',
  'createPurchase',
  'createPurchase',
  ...Array(4).fill('recordPayment'),
];

// Round amounts make exact payments likely; the others exercise rounding.
const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5 }).map((count) => count * 10_000),
  fc.integer({ min: 1, max: 60_000 }),
);
const dayOffsetArbitrary = fc.option(fc.integer({ min: -10, max: 40 }));

export const operationArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(PAYMENT_OPERATIONS), ...FREQUENT_OPERATION_NAMES),
    index: fc.nat(11),
    childIndex: fc.nat(11),
    isAlternative: fc.boolean(),
    isFullAmount: fc.boolean(),
    amountPaise: amountArbitrary,
    dayOffset: dayOffsetArbitrary,
    installments: fc.array(fc.tuple(amountArbitrary, dayOffsetArbitrary), { maxLength: 4 }),
  }),
);
