// The house, vendor and dates that one report covers.
import sql from 'sql-template-tag';
import { MAX_DATE, MIN_DATE } from '../../../constants/limits';
import { formatDate, getToday } from '../../../utils/dates';
import { getHouse } from '../../houses/services/houseService';

/**
 * Resolves to the scope, in which an open bound of dateRange is MIN_DATE or MAX_DATE. With a range, asOfText is the
 * qualifier of the columns and figures that ignore it.
 */
export async function getReportScope(deps, { houseId, contactId, dateRange }) {
  const today = getToday(deps);
  return {
    house: await getHouse(deps, houseId),
    houseId,
    contactId,
    today,
    hasRange: Boolean(dateRange.startDate),
    asOfText: dateRange.startDate && `as of ${formatDate(today)}`,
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
