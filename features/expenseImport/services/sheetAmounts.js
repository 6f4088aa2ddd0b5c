// Reads the amounts of a sheet. It rewrites spreadsheet notations into those that parseRupeesToPaise accepts.
import { parseRupeesToPaise } from '../../../utils/money';
import { normalizeNumberText } from '../../../utils/numbers';
import { SheetError, quoteCell } from './sheetError';

const MAX_CELL_LENGTH = 64;

const EMPTY_AMOUNT_PATTERN = /^(?:₹|rs\.?)? *(?:-*|[*=_]{3,}|nil)$/i;
const NUMBER_PATTERN = /\d(?:[\d., ]*\d)?/;
const NO_BREAK_GROUP_PATTERN = /(?<=\d)[\u00a0\u202f](?=\d{3}(?!\d))/g;
// `500 600` is excluded, because it could be two amounts.
const SPACE_GROUPED_PATTERN = /^(?!\d+ [1-9]\d\d$)\d{1,3}(?: \d{2,3})* \d{3}(?:[.,]\d+)?$/;
const DECIMAL_COMMA_PATTERN = /^(?:\d+|\d{1,3}(?:[. ]\d{2,3})*[. ]\d{3})(?:,(?:\d\d?|\d{4,}))?$/;
const EXPONENT_PATTERN = /^(-?)(\d(?:\.\d+)?)e([-+]?0?\d)$/i;
// The result of a formula. `1.234` is excluded, because its point could be a group separator.
const UNROUNDED_PATTERN = /^(?![1-9]\d{0,2}\.\d{3}$)([\d,]+\.\d\d)(\d)\d*$/;
const UNIT_SUFFIX_PATTERN = /\d ?(?:k|l|cr|thousand)/i;
const DEBIT_SUFFIX_PATTERN = / ?\(?dr\.?\)?$/i;
const CREDIT_SUFFIX_PATTERN = /cr\.?\)?$/i;
// `50.00 Cr` and `1,200 Cr`, as a card statement writes a credit.
const STATEMENT_CREDIT_PATTERN = /(?:\d\d\.\d\d|,\d{3}) ?\(?cr\.?\)?$/i;

/**
 * Returns `{ hasDecimalComma, hasLedgerSuffix }` for the amount cells of a sheet.
 * One `12,50` among whole numbers may be a mistyped 12,500, so it proves a decimal comma only with semicolons.
 */
export function detectAmountFormat(texts, delimiter) {
  const cells = texts.filter((text) => text !== '' && text.length <= MAX_CELL_LENGTH);
  const numbers = cells
    .filter((text) => /\d[.,]\d/.test(text))
    .map((text) => NUMBER_PATTERN.exec(text.replace(/\s/g, ' '))[0]);
  const commaNumbers = numbers.filter((number) => number.includes(','));
  const minProofCount = delimiter === ';' ? 1 : Math.max(2, cells.length / 2);
  const isProven = commaNumbers.length >= minProofCount || commaNumbers.some((number) => number.includes('.'));
  return {
    hasDecimalComma: isProven && numbers.every((number) => DECIMAL_COMMA_PATTERN.test(number)),
    hasLedgerSuffix: cells.some((text) => DEBIT_SUFFIX_PATTERN.test(text) || STATEMENT_CREDIT_PATTERN.test(text)),
  };
}

/** In the column of a ledger or a statement, Cr means credit and not crore. */
export function isLedgerCredit(text, format) {
  return format.hasLedgerSuffix && CREDIT_SUFFIX_PATTERN.test(text);
}

function normalizeSeparators(number, { hasDecimalComma }) {
  if (hasDecimalComma && DECIMAL_COMMA_PATTERN.test(number)) return number.replace(/[. ]/g, '').replace(',', '.');
  return SPACE_GROUPED_PATTERN.test(number) ? number.replaceAll(' ', '') : number;
}

/**
 * Returns the paise that the cell denotes, 0 for an empty cell or a dash, or null.
 * @param unit The unit that the column's title names, such as `lakh`.
 */
export function parseAmountCell(cell, format = {}, unit = '') {
  if (cell === '') return 0;
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = normalizeNumberText(cell.replace(NO_BREAK_GROUP_PATTERN, ''))
    .replace(DEBIT_SUFFIX_PATTERN, '')
    .replace(NUMBER_PATTERN, (number) => normalizeSeparators(number, format));
  if (EMPTY_AMOUNT_PATTERN.test(text)) return 0;

  const paise = parseRupeesToPaise(
    unit && !UNIT_SUFFIX_PATTERN.test(text) ? text.replace(NUMBER_PATTERN, `$& ${unit}`) : text,
  );
  return paise !== null || unit || UNIT_SUFFIX_PATTERN.test(text) ? paise : parseComputedAmount(text);
}

/** Rounds a number in exponent notation, or with more than two decimals, to paise. */
function parseComputedAmount(text) {
  const [, sign, mantissa, exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  if (mantissa) return (sign ? -1 : 1) * Math.round(Number(`${mantissa}e${Number(exponent) + 2}`)) || 0;

  const [number, truncatedNumber, nextDigit] = UNROUNDED_PATTERN.exec(NUMBER_PATTERN.exec(text)?.[0] ?? '') ?? [];
  const paise = number ? parseRupeesToPaise(text.replace(number, truncatedNumber)) : null;
  return paise && nextDigit >= '5' ? paise + Math.sign(paise) : paise;
}

function describeInvalidAmount(cell) {
  if (cell.length <= MAX_CELL_LENGTH && /^[\d.,]+-$/.test(cell)) {
    return 'ends with a minus sign. Write a refund like -500 and a payment like 500';
  }
  if (/^(?:rs|inr)[.: ]{0,3}- ?\d/i.test(cell)) {
    return 'has a dash that could be a minus sign. Write a refund like -500 and a payment like 500';
  }
  return /^[-₹ ]{0,3}\d[\d.,]{0,20}[., ]\d{1,20}$/.test(cell)
    ? 'can be read in two ways. Write it like 1,250 or 12.50'
    : 'is not a number of rupees. Write it like 12,500';
}

/**
 * Like parseAmountCell.
 * @param options.label Names the cell in the message.
 * @throws {SheetError} If the cell denotes no amount, or more than one.
 */
export function readAmountCell(cell, { format, unit, label }) {
  const paise = parseAmountCell(cell, format, unit);
  if (paise !== null) return paise;
  throw new SheetError(
    `cell must denote one amount, received ${quoteCell(cell)}`,
    `The ${label} ${quoteCell(cell)} ${describeInvalidAmount(cell)}.`,
  );
}
