// Pays a schedule, and links expenses that are already logged to one.
import sql from 'sql-template-tag';
import { ATTACHMENT_COLUMNS } from '../../../services/attachments/attachments';
import { buildValueList } from '../../../services/database/queries';
import { getRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { AppError, RecordNotFoundError } from '../../../utils/errors';
import { buildMoneySchema, parseFields } from '../../../utils/validation';
import { getContact } from '../../contacts/services/contactService';
import { EXPENSE_SHAPE, buildBillSchema } from '../../expenses/services/expenseSchema';
import { createExpense, getExpenseDefaults } from '../../expenses/services/expenseService';
import { listScheduleBalances } from '../../expenses/services/scheduleLinks';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { proposePaymentSplit } from './paymentSplit';
import { describeInstallment } from './paymentText';
import { getSchedule } from './scheduleQueries';

export const paymentSchema = buildBillSchema({ ...EXPENSE_SHAPE, amountPaise: buildMoneySchema() });

async function buildPaymentDefaults(deps, schedule, installmentId) {
  const index = schedule.installments.findIndex(({ id }) => id === installmentId);
  if (installmentId && index < 0) throw new RecordNotFoundError('paymentInstallments', installmentId);
  const installment = schedule.installments[index];
  const contractNote = installment ? `${schedule.title}: ${describeInstallment(installment, index)}` : schedule.title;
  return {
    ...(await getExpenseDefaults(deps, schedule.houseId)),
    contactId: schedule.contactId,
    scheduleId: schedule.id,
    installmentId: installment?.id ?? null,
    category: schedule.category,
    amountPaise: (installment?.outstandingPaise ?? schedule.pendingPaise) || null,
    initialPaidPaise: schedule.paidPaise,
    note: schedule.kind === 'Contract' ? contractNote : 'Paid on account',
  };
}

/**
 * Resolves to values of paymentSchema that pay what is outstanding, today and by the last mode. initialPaidPaise lets
 * the form detect a payment that was recorded after it opened.
 */
export function getPaymentDefaults(deps, { scheduleId, installmentId }) {
  return readSnapshot(deps, async (deps) =>
    buildPaymentDefaults(deps, await getSchedule(deps, scheduleId), installmentId),
  );
}

/**
 * Creates the expense of a payment and resolves to it. Without fields.parts, a payment to a Credit account is split
 * as proposePaymentSplit proposes.
 * @param fields scheduleId, and any other values of paymentSchema.
 */
export function recordPayment(deps, fields) {
  return runTransaction(deps, async (deps) => {
    const schedule = await getSchedule(deps, fields.scheduleId);
    const payment = parseFields(
      paymentSchema,
      fields,
      await buildPaymentDefaults(deps, schedule, fields.installmentId),
    );
    if (schedule.kind === 'Contract' || payment.parts.length > 0) return createExpense(deps, payment);
    return createExpense(deps, { ...payment, isGstExtra: false, parts: proposePaymentSplit(schedule, payment).parts });
  });
}

/** Lists the bill photos of the purchases. */
export function listPurchaseAttachments(deps, purchaseIds) {
  return deps.database.getAll(sql`
    SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE installmentId IN ${buildValueList(purchaseIds)}
    ORDER BY installmentId, position`);
}

/** Lists the ids of the purchases that the stored bill expenseId covers on the schedule. */
export async function listCoveredPurchaseIds(deps, { scheduleId, expenseId }) {
  const schedule = await getSchedule(deps, scheduleId);
  return schedule.installments
    .filter(({ parts, expenseIds }) => parts && expenseIds.includes(expenseId))
    .map(({ id }) => id);
}

/** Lists the vendor's bills that could count towards a schedule and do not, newest first, without refunds. */
export function listUnlinkedExpenses(deps, { houseId, contactId }) {
  return deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', groupId, 'date', date, 'amountPaise', billPaise, 'note', note, 'categories', json(categories)))
    FROM (
      SELECT groupId, date, sum(amountPaise) AS billPaise, note, json_group_array(category) AS categories
      FROM expenses INDEXED BY expenses_contactId
      WHERE contactId = ${contactId} AND houseId = ${houseId} AND scheduleId IS NULL AND isLinkable AND amountPaise > 0
      GROUP BY date, groupId ORDER BY date DESC, groupId DESC)`);
}

/** Resolves to `{ contact, balances, bills }`: the vendor, their schedules and their unlinked expenses. */
export function getLinkCandidates(deps, { houseId, contactId }) {
  return readSnapshot(deps, async (deps) => ({
    contact: await getContact(deps, contactId),
    balances: await listScheduleBalances(deps, { houseId, contactId }),
    bills: await listUnlinkedExpenses(deps, { houseId, contactId }),
  }));
}

/**
 * Makes bills payments on the schedule.
 * @throws {AppError} If one of expenseIds is not in listUnlinkedExpenses for the schedule's vendor.
 */
export function linkExpenses(deps, { scheduleId, expenseIds }) {
  return runTransaction(deps, async (deps) => {
    const { houseId, contactId } = await getRecord(deps, 'paymentSchedules', scheduleId);
    await assertConstructionEditable(deps, houseId);
    const unlinkedIds = new Set((await listUnlinkedExpenses(deps, { houseId, contactId })).map((bill) => bill.id));
    const invalidId = expenseIds.find((id) => !unlinkedIds.has(id));
    if (invalidId) {
      throw new AppError(`Expense ${invalidId} is not an unlinked bill of contact ${contactId}`, {
        userMessage: 'One of these expenses has changed. Choose them again.',
      });
    }
    await deps.database.run(sql`
      UPDATE expenses SET scheduleId = ${scheduleId}
      WHERE contactId = ${contactId} AND houseId = ${houseId} AND groupId IN ${buildValueList(expenseIds)}`);
  });
}
