// Named date ranges for filters and reports. A range is `{ key, startDate, endDate }`; a null bound is open.
import { findOption } from './collections';
import { addCalendarMonths, formatDate, getFinancialYearRange, getMonthRange } from './dates';

export const ALL_DATES = { key: 'All', startDate: null, endDate: null };

export const DATE_RANGE_PRESETS = [
  { key: 'All', label: 'All dates', getBounds: () => ALL_DATES },
  { key: 'ThisMonth', label: 'This month', getBounds: getMonthRange },
  { key: 'LastMonth', label: 'Last month', getBounds: (today) => getMonthRange(addCalendarMonths(today, -1)) },
  { key: 'ThisFinancialYear', label: 'This financial year', getBounds: getFinancialYearRange },
  {
    key: 'LastFinancialYear',
    label: 'Last financial year',
    getBounds: (today) => getFinancialYearRange(addCalendarMonths(today, -12)),
  },
];

/** Returns the range of the preset with the given key on the date today. */
export function resolveDateRange(key, today) {
  return { ...findOption(DATE_RANGE_PRESETS, key).getBounds(today), key };
}

/** Formats the bounds of range: `1 Apr 2026 to 31 Mar 2027`. */
export function formatDateBounds({ startDate, endDate }) {
  return startDate ? `${formatDate(startDate)} to ${formatDate(endDate)}` : 'All dates';
}

/** Returns the preset's label, or the bounds of a custom range. */
export function formatDateRange(range) {
  return findOption(DATE_RANGE_PRESETS, range.key)?.label ?? formatDateBounds(range);
}
