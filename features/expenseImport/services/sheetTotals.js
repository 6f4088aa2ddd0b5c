// Tells the total and balance rows of a sheet from expenses that merely mention a total.
import { MONTH_NAMES } from '../../../utils/dates';
import { SheetError, quoteCell } from './sheetError';
import { normalizePhrase } from './sheetWords';

const TOTAL_SOURCE = '(?:sub|grand)?totals?|tot|sum|மொத்தம்|மொத்த|कुल|योग|टोटल|एकूण|ಒಟ್ಟು|మొత్తం|ആകെ';
const MONTH_SOURCE = MONTH_NAMES.map((monthName) => `${monthName}|${monthName.slice(0, 3)}`).join('|');
const FILLER_SOURCE =
  String.raw`${MONTH_SOURCE}|\d+|grand|sub|net|overall|running|page|day|daily|week|weekly|month|monthly|year|` +
  'amount|expenses?|expenditure|cost|spent|paid|rs|for|of|the|so|far|till|to|date|செலவு|खर्च';

const KEYWORD_PATTERN = new RegExp(`${TOTAL_SOURCE}|bal|opening|closing|forward|[bc]/[fd]`, 'i');
// A total station is a surveyor's instrument, and a lump sum is a payment.
const TOTAL_WORD_PATTERN = new RegExp(`(?:^| )(?<!lump )(?:${TOTAL_SOURCE})(?! station)(?: |$)`);
const LABEL_WORD_PATTERN = new RegExp(`^(?:${TOTAL_SOURCE}|${FILLER_SOURCE})$`, 'i');
const GROUP_TOTAL_PATTERN = /totals?$|^(?:sub ?total|total (?:for|of))\b/;
const CARRIED_BALANCE_PATTERN =
  /^(?:(?:opening|closing) (?:bal|balance|cash)|(?:(?:bal|balance|total) )?(?:[bc] [fd]|(?:brought|carried) forward))$/;
const REMAINDER_PATTERN = /^(?:(?:amount|balance|budget|cash|money) (?:in hand|left|remaining)|budget|remaining)$/;

function hasOnlyLabelWords(phrase) {
  return phrase.split(' ').every((word) => LABEL_WORD_PATTERN.test(word));
}

function isTotalLabel(phrase) {
  return TOTAL_WORD_PATTERN.test(phrase) && hasOnlyLabelWords(phrase);
}

/** A row with its own date is an expense unless all of its text says otherwise. */
function classifyDatedRow(texts, summedRowCount) {
  if (texts.length === 0 || !texts.every((text) => KEYWORD_PATTERN.test(text))) return null;
  const phrases = texts.map(normalizePhrase);
  if (phrases.every((phrase) => CARRIED_BALANCE_PATTERN.test(phrase))) return 'Balance';
  const isTotal = (phrase) => isTotalLabel(phrase) || (summedRowCount > 1 && GROUP_TOTAL_PATTERN.test(phrase));
  return phrases.every(isTotal) ? 'Total' : null;
}

function createAmbiguityError(entry, text) {
  return new SheetError(
    `Row ${entry.rowNumber} has no date, and only one of its text and its amount is that of a total`,
    `${quoteCell(text)} could be a total or an expense. If it is an expense, give it a date.`,
  );
}

/** @param isSectionSum The amount is the sum of all rows since the start or since the last total. */
function classifyUndatedRow(entry, texts, summedRowCount, isSectionSum) {
  // An expense may have a summary beside it in unused columns, so those decide only for a row without text.
  const phrases = (texts.length > 0 ? [...texts, entry.date] : entry.cells).filter(Boolean).map(normalizePhrase);
  const isBalance = (phrase) =>
    CARRIED_BALANCE_PATTERN.test(phrase) ||
    (texts.length <= 1 && (phrase === 'balance' || REMAINDER_PATTERN.test(phrase)));
  if (phrases.some(isBalance)) return 'Balance';

  const mentionsTotal = phrases.some((phrase) => TOTAL_WORD_PATTERN.test(phrase));
  if (!mentionsTotal) {
    const hasOnlyPeriod = [...texts, entry.date].filter(Boolean).map(normalizePhrase).every(hasOnlyLabelWords);
    if (hasOnlyPeriod && summedRowCount > 1) return 'Total';
    if (isSectionSum && texts.length === 1) throw createAmbiguityError(entry, texts[0]);
    return null;
  }
  const isDateLabelled = TOTAL_WORD_PATTERN.test(normalizePhrase(entry.date));
  if (texts.length === 0 || summedRowCount > 1 || isDateLabelled || phrases.some(isTotalLabel)) return 'Total';
  if (texts.length > 1) return null;
  if (summedRowCount === 1 || GROUP_TOTAL_PATTERN.test(phrases[0])) return 'Total';
  throw createAmbiguityError(entry, texts[0]);
}

/** Returns `{ addAmount, countSummedRows, classifyEntry }`, to be called for each of entries in order. */
export function createTotalDetector(entries) {
  // Two amounts often add up to a third by chance. But in a sheet that repeats its dates, a blank one marks a subtotal.
  const hasRepeatedDate = entries.some(({ date }, index) => date !== '' && date === entries[index - 1]?.date);
  const minSubtotalRowCount = hasRepeatedDate ? 2 : 3;
  const rowCountsBySum = new Map([[0, 0]]);
  let sumPaise = 0;
  let rowCount = 0;
  let sectionStartIndex = 0;

  /** Returns the number of rows, ending with the last one added, whose sum is amountPaise, or 0. */
  function countSummedRows(amountPaise) {
    return rowCount - (rowCountsBySum.get(sumPaise - amountPaise) ?? rowCount);
  }

  return {
    countSummedRows,

    addAmount(amountPaise) {
      sumPaise += amountPaise;
      rowCount += 1;
      if (!rowCountsBySum.has(sumPaise)) rowCountsBySum.set(sumPaise, rowCount);
    },

    /**
     * Returns `Total`, `Balance`, or null for any other row.
     * @param amountPaise The entry's amount, or null if it cannot be read.
     * @throws {SheetError} If the entry could be either a total or an expense.
     */
    classifyEntry(entry, amountPaise, hasOwnDate) {
      const texts = [entry.category, entry.vendor, entry.mode, ...entry.notes].filter(Boolean);
      const summedRowCount = amountPaise ? countSummedRows(amountPaise) : 0;
      const endsSection = [rowCount, rowCount - sectionStartIndex].includes(summedRowCount);
      const isSectionSum = endsSection && summedRowCount >= minSubtotalRowCount;
      if (isSectionSum && !hasOwnDate) sectionStartIndex = rowCount;
      const kind = hasOwnDate
        ? classifyDatedRow(texts, summedRowCount)
        : classifyUndatedRow(entry, texts, summedRowCount, isSectionSum);
      if (kind === 'Total') sectionStartIndex = rowCount;
      return kind;
    },
  };
}
