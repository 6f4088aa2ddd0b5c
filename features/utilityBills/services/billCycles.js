// The due dates of a repeating connection. Each is counted from firstDueDate, so a short month shifts no later one.
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthRange,
} from '../../../utils/dates';

// A skip follows a small correction of firstDueDate. It must not move to another bill when repeatMonthCount changes.
const MAX_SKIP_OFFSET_DAY_COUNT = 15;

function getCycleDate({ firstDueDate, repeatMonthCount }, cycleIndex) {
  return addCalendarMonths(firstDueDate, cycleIndex * repeatMonthCount);
}

/** Returns the index of the last cycle that is due on or before date; negative before firstDueDate. */
function getLastCycleIndex({ firstDueDate, repeatMonthCount }, date) {
  return Math.floor(countMonthsBetween(firstDueDate, date) / repeatMonthCount);
}

/** Returns the index of the cycle that is due nearest to date. Real due dates vary by some days. */
export function getNearestCycleIndex(connection, date) {
  const cycleIndex = getLastCycleIndex(connection, date);
  const cycleDate = getCycleDate(connection, cycleIndex);
  if (cycleDate === date) return cycleIndex;
  const elapsedDayCount = countDaysBetween(cycleDate, date);
  const remainingDayCount = countDaysBetween(date, getCycleDate(connection, cycleIndex + 1));
  return elapsedDayCount <= remainingDayCount ? cycleIndex : cycleIndex + 1;
}

function isSkipApplicable(connection, skippedDate) {
  const cycleDate = getCycleDate(connection, getNearestCycleIndex(connection, skippedDate));
  return Math.abs(countDaysBetween(cycleDate, skippedDate)) <= MAX_SKIP_OFFSET_DAY_COUNT;
}

/**
 * Lists `{ date, isSkipped }` of each cycle up to endDate that has no bill. Of the cycles that are due by today only the
 * last counts, so bills that were never entered do not accumulate.
 * @param connection `{ firstDueDate, repeatMonthCount, billDates, skippedDates }`.
 */
export function listOpenCycles(connection, today, endDate) {
  const toIndexes = (dates) => new Set(dates.map((date) => getNearestCycleIndex(connection, date)));
  const billedIndexes = toIndexes(connection.billDates);
  const skippedIndexes = toIndexes(connection.skippedDates.filter((date) => isSkipApplicable(connection, date)));
  const lastIndex = getLastCycleIndex(connection, endDate);
  const cycles = [];
  for (let index = Math.max(0, getLastCycleIndex(connection, today)); index <= lastIndex; index += 1) {
    if (billedIndexes.has(index)) continue;
    cycles.push({ date: getCycleDate(connection, index), isSkipped: skippedIndexes.has(index) });
  }
  return cycles;
}

/** Returns `{ periodStart, periodEnd }`: the monthCount whole months before the month of dueDate. */
export function getPrecedingPeriod(dueDate, monthCount) {
  const { startDate } = getMonthRange(dueDate);
  return { periodStart: addCalendarMonths(startDate, -monthCount), periodEnd: addCalendarDays(startDate, -1) };
}

/** Returns the period of bill, moved by the number of months from its due date to dueDate. */
export function shiftBillPeriod(bill, dueDate) {
  const monthCount = getNearestCycleIndex({ firstDueDate: bill.dueDate, repeatMonthCount: 1 }, dueDate);
  const periodStart = addCalendarMonths(bill.periodStart, monthCount);
  const periodEnd = addCalendarDays(addCalendarMonths(addCalendarDays(bill.periodEnd, 1), monthCount), -1);
  return { periodStart, periodEnd: periodEnd < periodStart ? periodStart : periodEnd };
}
