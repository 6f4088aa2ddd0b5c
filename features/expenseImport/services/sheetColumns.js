// Decides which field each column holds, from its title and, where the title is ambiguous, from its first values.
import { findOption, groupBy } from '../../../utils/collections';
import { GST_RATES } from '../../expenses/constants';
import { SHEET_FIELDS } from '../constants';
import { findTitleRule, listMissingFields, normalizeTitle } from './columnTitles';
import { detectAmountFormat, parseAmountCell } from './sheetAmounts';
import { SheetError, quoteCell } from './sheetError';
import { findDirection, findModeTerm, findPaymentStatus } from './sheetWords';

export const SAMPLE_ROW_COUNT = 50;

const MULTIPURPOSE_TITLE_PATTERN = /^(?:paid|paid by|by|payments?|(?:payment |transaction )?type|account)$/;
const DIRECTION_TITLE_PATTERN = /^(?:transaction )?type$/;
const AMOUNT_OR_NOTE_TITLE_PATTERN = /^(?:expenses?|expenditure|payments?|செலவு|खर्च)$/;
const RATE_OR_AMOUNT_TITLE_PATTERN = /^(?:[csi]?gst|tax)$/;
const RATE_SUFFIX_PATTERN = /^([csi]?gst)(?: \d+)+ percent$/;
const TOTAL_LABEL_PATTERN = /^(?:(?:sub|grand)[- ]?)?totals?:?$/i;
const ROUNDING_TOLERANCE_PAISE = 100;

function parseAmounts(cells) {
  const format = detectAmountFormat(cells, ';');
  return cells.map((cell) => parseAmountCell(cell, format));
}

/** Returns an unambiguous title for a column, or an empty string if it is not to be used. */
function resolveTitle(title, cells, hasQuantity) {
  const phrase = normalizeTitle(title).replace(RATE_SUFFIX_PATTERN, '$1 amount');
  const values = cells.filter(Boolean);
  // Beside a quantity, a price may be that of one unit.
  if (phrase === 'price' && hasQuantity) return '';
  if (values.length === 0) return phrase === 'payment' ? '' : phrase;
  const isMajority = (predicate) => values.filter(predicate).length * 2 >= values.length;

  if (MULTIPURPOSE_TITLE_PATTERN.test(phrase)) {
    if (DIRECTION_TITLE_PATTERN.test(phrase) && isMajority(findDirection)) return 'debit credit';
    if (isMajority((value) => findModeTerm(value) || /credit/i.test(value))) return 'paid via';
    if (isMajority(findPaymentStatus)) return 'status';
  }
  if (AMOUNT_OR_NOTE_TITLE_PATTERN.test(phrase) && !parseAmounts(values).some(Boolean)) return 'particulars';
  if (RATE_OR_AMOUNT_TITLE_PATTERN.test(phrase)) {
    if (!values.some((value) => /\d/.test(value))) return '';
    if (/₹|rs|inr/i.test(title)) return phrase;
    // A rate is a percentage or a fraction. CGST and SGST are each half of it.
    const hundredthsPerPercent = /^[cs]/.test(phrase) ? 50 : 100;
    const isRate = (hundredths) =>
      GST_RATES.some(({ key }) => [key, key * hundredthsPerPercent].includes(hundredths ?? 0));
    if (values.some((value) => value.includes('%')) || parseAmounts(values).every(isRate)) return `${phrase} rate`;
  }
  return phrase;
}

/** Returns true if totalColumn holds each row's own total, and not a running total or a total of several rows. */
function isRowTotal(totalColumn, amountColumn) {
  const totals = parseAmounts(totalColumn.cells);
  const rows = parseAmounts(amountColumn.cells)
    .map((amountPaise, index) => ({ amountPaise, totalPaise: totals[index] }))
    .filter((row) => row.amountPaise);
  const findAddedRate = (amountPaise, totalPaise) =>
    GST_RATES.find(({ key }) => Math.abs(totalPaise - amountPaise * (1 + key / 100)) < ROUNDING_TOLERANCE_PAISE);
  const isAccumulated = (earlierRow, row) => findAddedRate(row.amountPaise, row.totalPaise - earlierRow.totalPaise);
  const accumulatedCount = rows
    .slice(1)
    .filter((row, index) => isAccumulated(rows[index], row) || isAccumulated(row, rows[index])).length;
  const filledRows = rows.filter((row) => row.totalPaise !== 0);
  if (filledRows.length === rows.length) return accumulatedCount * 3 < rows.length;
  return filledRows.length > 0 && filledRows.every((row) => findAddedRate(row.amountPaise, row.totalPaise)?.key > 0);
}

/** Returns the amount column among candidates, or several if the owner must choose (see assertColumnsUsable). */
function selectAmountColumns(candidates, bestColumns) {
  const [bestColumn] = bestColumns;
  if (bestColumn.role === 'paid') return bestColumns;
  // A column such as `Advance paid` may or may not be all that was paid.
  const partPaidColumns = candidates.filter(
    ({ role, phrase, cells }) => role === 'other' && /paid|advance/.test(phrase) && parseAmounts(cells).some(Boolean),
  );
  if (partPaidColumns.length > 0) return [...bestColumns, ...partPaidColumns];
  const totalColumn =
    bestColumn.role === 'plain' &&
    candidates.find((column) => column.role === 'total' && isRowTotal(column, bestColumn));
  return totalColumn ? [totalColumn] : bestColumns;
}

/** Returns those of candidates, the columns titled as field in order of rank, that are to be used. */
function selectColumns(field, candidates) {
  if (field === 'note') return candidates;
  const bestColumns = candidates.filter((column) => column.rank === candidates[0].rank);
  if (field === 'amount') return selectAmountColumns(candidates, bestColumns);
  return bestColumns[0].role === 'part' ? bestColumns : [bestColumns[0]];
}

/** Returns the key of SHEET_FIELDS for each of titles. */
export function detectColumnFields(titles, sampleRecords) {
  const dataRecords = sampleRecords.filter((record) => !record.cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell)));
  const hasQuantity = titles.some((title) => /^(?:qty|quantity|nos)\b/i.test(title));
  const candidates = titles
    .map((title, index) => {
      const cells = dataRecords.map((record) => record.cells[index] ?? '');
      const phrase = resolveTitle(title, cells, hasQuantity);
      return { index, cells, phrase, ...findTitleRule(phrase) };
    })
    .filter((column) => column.field)
    .sort((left, right) => left.rank - right.rank || left.index - right.index);

  const columnFields = titles.map(() => null);
  for (const [field, fieldCandidates] of groupBy(candidates, (column) => column.field)) {
    for (const { index } of selectColumns(field, fieldCandidates)) columnFields[index] = field;
  }
  return columnFields;
}

/** Returns columnFields with field at columnIndex, and in no other column unless it is repeatable. */
export function assignColumnField(columnFields, columnIndex, field) {
  const { isRepeatable } = findOption(SHEET_FIELDS, field);
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !isRepeatable ? null : currentField;
  });
}

/** @throws {SheetError} If columnFields lacks a date or an amount, or has several amounts. */
export function assertColumnsUsable(columnFields, { rowNumber, cells: titles }) {
  const missingFields = listMissingFields(new Set(columnFields));
  if (missingFields.length > 0) {
    throw new SheetError(
      `columnFields lacks ${missingFields.join(' and ')}`,
      `No ${missingFields.join(' or ')} column was found. Choose which column holds the ${missingFields.join(' and which the ')}.`,
      rowNumber,
    );
  }
  const amountTitles = titles.filter((_, index) => columnFields[index] === 'amount');
  if (amountTitles.length > 1) {
    throw new SheetError(
      `columnFields must have one amount, received ${amountTitles.length}`,
      `Both ${amountTitles.slice(0, 2).map(quoteCell).join(' and ')} could be the amount column. Choose which one to import.`,
      rowNumber,
    );
  }
}
