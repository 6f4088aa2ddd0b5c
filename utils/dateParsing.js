// Reads dates as people write them.
import { MONTH_NAMES, buildCalendarDate } from './dates';
import { normalizeNumberText } from './numbers';

const MAX_DATE_TEXT_LENGTH = 64;
const MAX_YEARS_AHEAD = 20;

const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[ t]\d{1,2}:\d\d.*$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of)?/;

function parseMonthName(token) {
  if (token.length < 3) return 0;
  return MONTH_NAMES.findIndex((monthName) => monthName.toLowerCase().startsWith(token)) + 1;
}

/** A two-digit year is the latest one that is at most MAX_YEARS_AHEAD after today. */
function parseYear(token, today) {
  if (token.length === 4) return Number(token);
  if (token.length !== 2) return NaN;
  const latestYear = Number(today.slice(0, 4)) + MAX_YEARS_AHEAD;
  return latestYear - ((latestYear - Number(token)) % 100);
}

/**
 * Returns the `YYYY-MM-DD` date that text denotes, or null.
 * Accepts ISO, day-first numbers (`3/4/26`, `3.4.2026`) and month names (`03-Apr-2026`, `April 3rd, 2026`).
 * @param options.isMonthFirst Reads an all-numeric date with the month before the day.
 */
export function parseDateText(text, { today, isMonthFirst = false }) {
  const normalizedText = normalizeNumberText(text).toLowerCase();
  if (normalizedText.length > MAX_DATE_TEXT_LENGTH) return null;
  const tokens = normalizedText
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .match(/\d+|\p{L}+/gu);
  if (tokens?.length !== 3) return null;

  let [dayToken, monthToken, yearToken] = tokens;
  if (/^\d{4}$/.test(dayToken)) [yearToken, monthToken, dayToken] = tokens;
  else if (parseMonthName(dayToken) || (isMonthFirst && !parseMonthName(monthToken))) [monthToken, dayToken] = tokens;

  const year = parseYear(yearToken, today);
  if (Number.isNaN(year)) return null;
  return buildCalendarDate(year, parseMonthName(monthToken) || Number(monthToken), Number(dayToken));
}
