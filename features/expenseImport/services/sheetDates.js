// Reads the date column of a sheet, whose order of day and month is decided once for all rows.
import { MAX_DATE, MIN_DATE } from '../../../constants/limits';
import { parseDateText } from '../../../utils/dateParsing';
import { addCalendarDays } from '../../../utils/dates';
import { SheetError, quoteCell } from './sheetError';
import { memoizeByText } from './sheetWords';

const SERIAL_DATE_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^\d{5}(?:\.\d+)?$/;
const MAX_SERIAL_DATE_AGE_YEARS = 10;
// `April 3-10` is a week, not a day in 2010.
const DAY_RANGE_PATTERN = /^[a-z]{3,9} \d\d? ?[-–&] ?\d\d$/i;
const YEARLESS_PATTERN = /^(?:\d\d?[a-z]{0,2}[-/. ](?:\d\d?|[a-z]{3,9})|[a-z]{3,9} \d\d?)$/i;

/** A date cell that lost its format holds a day count. Only a recent one is accepted, since it may be an amount. */
function parseSerialDate(text, today) {
  const date = addCalendarDays(SERIAL_DATE_EPOCH, Math.floor(Number(text)));
  const ageYears = Number(today.slice(0, 4)) - Number(date.slice(0, 4));
  return ageYears >= 0 && ageYears <= MAX_SERIAL_DATE_AGE_YEARS ? date : null;
}

function parseDateCell(text, options) {
  if (SERIAL_DATE_PATTERN.test(text)) return parseSerialDate(text, options.today);
  return DAY_RANGE_PATTERN.test(text) ? null : parseDateText(text, options);
}

function describeInvalidDate(text, date, swappedDate) {
  if (date) return 'is outside the years 1900 to 2100';
  if (swappedDate) return 'has its day and month the other way round from the rest of the sheet';
  return `${YEARLESS_PATTERN.test(text) ? 'has no year' : 'is not a real date'}. Write it like 25 Dec 2026`;
}

/**
 * Returns `{ dateOrder, isDate, readDate }` for the dates of entries.
 * dateOrder is `{ isMonthFirst, isProven, example }`; example is a `{ text, date }` that the order affects, or null.
 * @param options.isMonthFirst The owner's choice, or undefined to use the order that the column proves.
 * @throws {SheetError} If the owner has not chosen and the column proves both orders.
 */
export function createDateReader(entries, { today, isMonthFirst: isMonthFirstChosen }) {
  const getReadings = memoizeByText((text) => ({
    dayFirst: parseDateCell(text, { today }),
    monthFirst: parseDateCell(text, { today, isMonthFirst: true }),
  }));
  const findEntry = (predicate) => entries.find((entry) => predicate(getReadings(entry.date)));
  const dayFirstEntry = findEntry(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const monthFirstEntry = findEntry(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const ambiguousEntry = findEntry(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst);

  if (dayFirstEntry && monthFirstEntry && isMonthFirstChosen === undefined) {
    throw new SheetError(
      `Row ${dayFirstEntry.rowNumber} is day-first and row ${monthFirstEntry.rowNumber} is month-first`,
      `Row ${dayFirstEntry.rowNumber} has the day first (${quoteCell(dayFirstEntry.date)}), but row ` +
        `${monthFirstEntry.rowNumber} has the month first (${quoteCell(monthFirstEntry.date)}). ` +
        'Write all the dates one way in your sheet.',
      monthFirstEntry.rowNumber,
    );
  }

  const isMonthFirst = isMonthFirstChosen ?? Boolean(monthFirstEntry);
  const [order, swappedOrder] = isMonthFirst ? ['monthFirst', 'dayFirst'] : ['dayFirst', 'monthFirst'];
  return {
    dateOrder: {
      isMonthFirst,
      isProven: Boolean(isMonthFirst ? monthFirstEntry : dayFirstEntry),
      example: ambiguousEntry ? { text: ambiguousEntry.date, date: getReadings(ambiguousEntry.date)[order] } : null,
    },

    isDate: (text) => Boolean(getReadings(text).dayFirst ?? getReadings(text).monthFirst),

    /** @throws {SheetError} If text is not a date from MIN_DATE to MAX_DATE in the column's order. */
    readDate(text) {
      const { [order]: date, [swappedOrder]: swappedDate } = getReadings(text);
      if (date && date >= MIN_DATE && date <= MAX_DATE) return date;
      throw new SheetError(
        `text must be a ${order} date from ${MIN_DATE} to ${MAX_DATE}, received ${quoteCell(text)}`,
        text === ''
          ? 'The date is empty, and the row above has none to carry down.'
          : `The date ${quoteCell(text)} ${describeInvalidDate(text, date, swappedDate)}.`,
      );
    },
  };
}
