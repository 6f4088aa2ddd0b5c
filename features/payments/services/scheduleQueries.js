// Reads schedules with their installments, adjustments and payments.
import sql from 'sql-template-tag';
import { joinConditions } from '../../../services/database/queries';
import { getToday } from '../../../utils/dates';
import { RecordNotFoundError } from '../../../utils/errors';
import { SCHEDULE_BALANCE } from '../../expenses/services/scheduleLinks';
import { allocatePayments } from './allocation';
import { OPEN_ACCOUNT_JSON, allocateOpenPurchases } from './openPurchaseQueries';

// Rows travel as JSON arrays, which are about half the size of objects.
const INSTALLMENT_TUPLES = sql`
  SELECT json_group_array(json_array(id, label, amountPaise, dueDate, purchaseDate, json(parts))) FROM (
    SELECT id, label, amountPaise, dueDate, purchaseDate, parts FROM paymentInstallments
    WHERE scheduleId = paymentSchedules.id ORDER BY purchaseDate, position, id)`;
const ADJUSTMENT_TUPLES = sql`
  SELECT json_group_array(json_array(id, date, amountPaise, note)) FROM paymentAdjustments
  WHERE scheduleId = paymentSchedules.id`;
const PAYMENT_TUPLES = sql`
  SELECT json_group_array(json_array(groupId, paymentDate, billPaise, installmentId, isAdvance, mode)) FROM (
    SELECT groupId, date AS paymentDate, sum(amountPaise) AS billPaise, installmentId, isAdvance, mode FROM expenses
    WHERE scheduleId = paymentSchedules.id GROUP BY groupId)`;

function toInstallment([id, label, amountPaise, dueDate, purchaseDate, parts]) {
  return { id, label, amountPaise, dueDate, purchaseDate, parts };
}

function toAdjustment([id, date, amountPaise, note]) {
  return { id, date, amountPaise, note };
}

function toPayment([id, date, amountPaise, installmentId, isAdvance, mode]) {
  return { id, date, amountPaise, installmentId, isAdvance: isAdvance === 1, mode };
}

/**
 * Lists the schedules that match every given member of filter, oldest first. Each has vendorName, adjustments,
 * payments (one per bill) and the members of allocatePayments.
 * @param filter.isPending Keeps only schedules on which something is owed.
 * @param filter.maxDueDate Keeps only schedules with an installment that is due on or before this date.
 * @param filter.isHistoryOmitted May leave out the paid purchases of a Credit account, and merges its payments. The
 *   amounts of the account, and the status and outstandingPaise of each listed purchase, stay the same.
 */
export async function listSchedules(deps, { id, houseId, contactId, isPending, maxDueDate, isHistoryOmitted }) {
  const condition = joinConditions([
    id !== undefined && sql`id = ${id}`,
    houseId && sql`houseId = ${houseId}`,
    contactId !== undefined && sql`contactId = ${contactId}`,
    isPending && sql`${SCHEDULE_BALANCE} > 0`,
    maxDueDate &&
      sql`EXISTS (SELECT 1 FROM paymentInstallments WHERE scheduleId = paymentSchedules.id AND dueDate <= ${maxDueDate})`,
  ]);
  const recordColumns = isHistoryOmitted
    ? sql`iif(kind = 'Credit', (${OPEN_ACCOUNT_JSON}), NULL) AS openAccount,
        iif(kind = 'Credit', '[]', (${INSTALLMENT_TUPLES})) AS installments,
        iif(kind = 'Credit', '[]', (${PAYMENT_TUPLES})) AS payments`
    : sql`(${INSTALLMENT_TUPLES}) AS installments, (${PAYMENT_TUPLES}) AS payments`;
  const rows = await deps.database.getAll(sql`
    SELECT id, houseId, contactId, kind, title, category, date, totalPaise AS agreedPaise,
      quantityThousandths / 1000.0 AS quantity, unit, ratePaise, vendorName, vendorKind, vendorPhone,
      (${ADJUSTMENT_TUPLES}) AS adjustments, ${recordColumns}
    FROM paymentSchedules
    CROSS JOIN (SELECT id AS contactId, name AS vendorName, kind AS vendorKind, phone AS vendorPhone FROM contacts)
      USING (contactId)
    WHERE ${condition} ORDER BY id`);
  const today = getToday(deps);
  return rows.map(({ openAccount, ...row }) => {
    const schedule = {
      ...row,
      installments: JSON.parse(row.installments).map(toInstallment),
      adjustments: JSON.parse(row.adjustments).map(toAdjustment),
      payments: JSON.parse(row.payments).map(toPayment),
    };
    if (openAccount) return allocateOpenPurchases(schedule, JSON.parse(openAccount), today);
    return { ...schedule, ...allocatePayments(schedule, today) };
  });
}

/**
 * Resolves to one row of listSchedules.
 * @throws {RecordNotFoundError} If there is no schedule with this id.
 */
export async function getSchedule(deps, id) {
  const [schedule] = await listSchedules(deps, { id: id ?? null });
  if (!schedule) throw new RecordNotFoundError('paymentSchedules', id);
  return schedule;
}
