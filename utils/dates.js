// Calendar dates. A date is a local `YYYY-MM-DD` string and never passes through UTC.
import dayjs from 'dayjs';
import { formatCount } from './numbers';

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_MONTH = 365 / 12;
const MAX_SPAN_IN_DAYS = 60;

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

/** @param month 1 to 12. */
function countMonthDays(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns the number of months from January of year 0 to the month of date. */
function getMonthIndex(date) {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the date for year, month (1 to 12) and day, or null if the calendar has no such day. */
export function buildCalendarDate(year, month, day) {
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= countMonthDays(year, month))) return null;
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isCalendarDate(value) {
  const match = typeof value === 'string' && /^(\d{4})-(\d\d)-(\d\d)$/.exec(value);
  return Boolean(match) && buildCalendarDate(Number(match[1]), Number(match[2]), Number(match[3])) !== null;
}

export function addCalendarDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/**
 * Adds monthCount months to date, clamped to the last day of the resulting month. Planning repeated bills calls it
 * thousands of times, so it avoids the parsing and formatting of dayjs.
 */
export function addCalendarMonths(date, monthCount) {
  const monthIndex = getMonthIndex(date) + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return buildCalendarDate(year, month, Math.min(Number(date.slice(8, 10)) || 1, countMonthDays(year, month)));
}

/** Returns the number of days from startDate to endDate; negative if endDate is earlier. */
export function countDaysBetween(startDate, endDate) {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

/** Returns the largest monthCount for which addCalendarMonths(startDate, monthCount) is not after endDate. */
export function countMonthsBetween(startDate, endDate) {
  const monthCount = getMonthIndex(endDate) - getMonthIndex(startDate);
  return addCalendarMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

/** Returns the last day of the period of monthCount months that begins on startDate. */
export function getPeriodEnd(startDate, monthCount) {
  const nextStartDate = addCalendarMonths(startDate, monthCount);
  const isClamped = nextStartDate.slice(8) !== startDate.slice(8);
  return isClamped ? nextStartDate : addCalendarDays(nextStartDate, -1);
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

/** Formats whole months as `Dec 2026` or `Nov to Dec 2026`, and any other period as `5 Nov to 4 Dec 2026`. */
export function formatPeriod(startDate, endDate) {
  const isWholeMonths = startDate.endsWith('-01') && endDate === getMonthRange(endDate).endDate;
  const [startText, endText] = [startDate, endDate].map(isWholeMonths ? formatMonth : formatDate);
  if (startText === endText) return endText;
  return `${startText.replace(` ${endDate.slice(0, 4)}`, '')} to ${endText}`;
}

/** Formats monthCount as `18 months` or, if it is whole years, as `2 years`. */
export function formatMonthCount(monthCount) {
  return monthCount % 12 === 0 ? formatCount(monthCount / 12, 'year') : formatCount(monthCount, 'month');
}

/** Formats a non-negative dayCount, rounded down, as `50 days`, `8 months` or `4 years`. */
export function formatDaySpan(dayCount) {
  if (dayCount <= MAX_SPAN_IN_DAYS) return formatCount(dayCount, 'day');
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  return formatMonthCount(monthCount < 24 ? monthCount : monthCount - (monthCount % 12));
}
