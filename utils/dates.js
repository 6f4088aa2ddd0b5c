// Calendar dates. A date is a local `YYYY-MM-DD` string and never passes through UTC.
import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** Returns the local calendar date of time, a Date. */
export function toCalendarDate(time) {
  return dayjs(time).format(DATE_FORMAT);
}

/** Returns today's date according to deps.clock. */
export function getToday(deps) {
  return toCalendarDate(deps.clock.getCurrentTime());
}

/** Returns the date for year, month (1 to 12) and day, or null if the calendar has no such day. */
export function buildCalendarDate(year, month, day) {
  const dayCount = new Date(year, month, 0).getDate();
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= dayCount)) return null;
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isCalendarDate(value) {
  const match = typeof value === 'string' && /^(\d{4})-(\d\d)-(\d\d)$/.exec(value);
  return Boolean(match) && buildCalendarDate(Number(match[1]), Number(match[2]), Number(match[3])) !== null;
}

export function addCalendarDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Adds monthCount months to date, clamped to the last day of the resulting month. */
export function addCalendarMonths(date, monthCount) {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns the number of days from startDate to endDate; negative if endDate is earlier. */
export function countDaysBetween(startDate, endDate) {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

/** Returns `{ startDate, endDate }` of the month that contains date. */
export function getMonthRange(date) {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: dayjs(date).endOf('month').format(DATE_FORMAT) };
}

/** Returns `{ startDate, endDate }` of the April-to-March financial year that contains date. */
export function getFinancialYearRange(date) {
  const startYear = Number(addCalendarMonths(date, -3).slice(0, 4));
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
}

/** Formats a date or a `YYYY-MM` month as `Jan`. */
export function formatMonthName(date) {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1].slice(0, 3);
}

/** Formats a date or a `YYYY-MM` month as `Jan 2027`. */
export function formatMonth(date) {
  return `${formatMonthName(date)} ${date.slice(0, 4)}`;
}

/** Formats date as `7 Jan 2027`. */
export function formatDate(date) {
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** Formats date for a list heading: `Today, 7 Jan 2027`. */
export function formatDateHeading(date, today) {
  return date === today ? `Today, ${formatDate(date)}` : formatDate(date);
}
