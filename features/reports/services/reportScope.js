// What one report covers. A scope is `{ house, houseId, contactId, today, hasRange, startDate, endDate }`.
import sql from 'sql-template-tag';
import { MAX_DATE, MIN_DATE } from '../../../constants/limits';
import { formatDate, getToday } from '../../../utils/dates';
import { getHouse } from '../../houses/services/houseService';

/** Resolves to the scope, in which an open bound of dateRange is MIN_DATE or MAX_DATE. */
export async function getReportScope(deps, { houseId, contactId, dateRange }) {
  return {
    house: await getHouse(deps, houseId),
    houseId,
    contactId,
    today: getToday(deps),
    hasRange: Boolean(dateRange.startDate),
    startDate: dateRange.startDate ?? MIN_DATE,
    endDate: dateRange.endDate ?? MAX_DATE,
  };
}

/** Returns false for a null date. */
export function isDateInScope({ startDate, endDate }, date) {
  return Boolean(date) && date >= startDate && date <= endDate;
}

/** Returns the condition for the rows of the expenses table in scope. */
export function buildExpenseCondition({ houseId, startDate, endDate }) {
  return sql`houseId = ${houseId} AND date BETWEEN ${startDate} AND ${endDate}`;
}

/** Returns the label of a figure that ignores the date range of scope. */
export function formatAsOfLabel({ hasRange, today }, label) {
  return hasRange ? `${label} as of ${formatDate(today)}` : label;
}
