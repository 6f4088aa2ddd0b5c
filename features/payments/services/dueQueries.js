// What is owed, and by when.
import sql from 'sql-template-tag';
import { MAX_DATE } from '../../../constants/limits';
import { groupBy, sortByKey, sumBy } from '../../../utils/collections';
import { addCalendarDays, getToday } from '../../../utils/dates';
import { SCHEDULE_BALANCE } from '../../expenses/services/scheduleLinks';
import { DUE_WINDOW_DAY_COUNT } from '../constants';
import { listOwedParts } from './paymentSplit';
import { describeInstallment } from './paymentText';
import { listSchedules } from './scheduleQueries';

/** Resolves to the sum of pendingPaise over the schedules of the house. */
export function getOwedPaise(deps, houseId) {
  return deps.database.getValue(sql`
    SELECT coalesce(sum(max(0, ${SCHEDULE_BALANCE})), 0) FROM paymentSchedules WHERE houseId = ${houseId}`);
}

/** Lists `{ category, owedPaise }`, largest first. The amounts add up to getOwedPaise. */
export async function listOwedByCategory(deps, houseId) {
  const parts = (await listSchedules(deps, { houseId, isPending: true, isHistoryOmitted: true })).flatMap(
    listOwedParts,
  );
  return [...groupBy(parts, (part) => part.category)]
    .map(([category, group]) => ({ category, owedPaise: sumBy(group, 'amountPaise') }))
    .sort((left, right) => right.owedPaise - left.owedPaise);
}

/**
 * Lists the installments and purchases that have a due date and an outstanding amount, earliest first, as
 * `{ id, houseId, scheduleId, contactId, vendorName, scheduleTitle, title, dueDate, outstandingPaise, status }`.
 * Without filter.houseId it covers all houses.
 */
export async function listOpenInstallments(deps, { houseId, maxDueDate = MAX_DATE } = {}) {
  const rows = [];
  for (const schedule of await listSchedules(deps, { houseId, isPending: true, maxDueDate, isHistoryOmitted: true })) {
    schedule.installments.forEach((installment, index) => {
      const { id, dueDate, outstandingPaise, status } = installment;
      if (status === 'Paid' || dueDate === null || dueDate > maxDueDate) return;
      rows.push({
        id,
        houseId: schedule.houseId,
        scheduleId: schedule.id,
        contactId: schedule.contactId,
        vendorName: schedule.vendorName,
        scheduleTitle: schedule.title,
        title: describeInstallment(installment, index),
        dueDate,
        outstandingPaise,
        status,
      });
    });
  }
  return sortByKey(rows, (row) => row.dueDate);
}

/** Lists the rows of listOpenInstallments that are overdue or due within DUE_WINDOW_DAY_COUNT days. */
export function listDueInstallments(deps, houseId) {
  return listOpenInstallments(deps, { houseId, maxDueDate: addCalendarDays(getToday(deps), DUE_WINDOW_DAY_COUNT) });
}

export async function countOverdueInstallments(deps, houseId) {
  return (await listOpenInstallments(deps, { houseId, maxDueDate: addCalendarDays(getToday(deps), -1) })).length;
}
