// Decides which field each column holds, from its title and, where the title is ambiguous, from its first values.
import { findOption, groupBy } from '../../../utils/collections';
import { GST_RATES } from '../../expenses/constants';
import { SHEET_FIELDS } from '../constants';
import { findPaidColumn, parseAmounts, selectAmountColumns } from './amountColumns';
import { findTitleRule, listMissingFields, normalizeTitle } from './columnTitles';
import { SheetError, quoteCell } from './sheetError';
import { findDirection, findModeTerm, findPaymentStatus } from './sheetWords';

export const SAMPLE_ROW_COUNT = 50;

const MULTIPURPOSE_TITLE_PATTERN = /^(?:paid|given|भुगतान|paid by|by|payments?|(?:payment |transaction )?type|account)$/;
const DIRECTION_TITLE_PATTERN = /^(?:transaction )?type$/;
const AMOUNT_OR_NOTE_TITLE_PATTERN = /^(?:expenses?|expenditure|payments?|given|செலவு|खर्च|भुगतान|दिया)$/;
const RATE_OR_AMOUNT_TITLE_PATTERN = /^(?:[csi]?gst|tax)$/;
const RATE_SUFFIX_PATTERN = /^([csi]?gst)(?: \d+)+ percent$/;
const TOTAL_LABEL_PATTERN = /^(?:(?:sub|grand)[- ]?)?totals?:?$/i;
const LEDGER_SIDE_PATTERN = /^(?:to|by|dr|cr)$/i;

/** Returns an unambiguous title for a column, or an empty string if it is not to be used. */
function resolveTitle(title, cells, hasQuantity) {
  const phrase = normalizeTitle(title).replace(RATE_SUFFIX_PATTERN, '$1 amount');
  const values = cells.filter(Boolean);
  // Beside a quantity, a price may be that of one unit.
  if (phrase === 'price' && hasQuantity) return '';
  if (values.length === 0) return /^(?:payment|भुगतान)$/.test(phrase) ? '' : phrase;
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

/** Returns those of candidates, the columns titled as field in order of rank, that are to be used. */
function selectColumns(field, candidates) {
  if (field === 'note') return candidates;
  const bestColumns = candidates.filter((column) => column.rank === candidates[0].rank);
  if (field === 'amount') return selectAmountColumns(candidates, bestColumns);
  return bestColumns[0].role === 'part' ? bestColumns : [bestColumns[0]];
}

function describeColumns(titles, sampleRecords) {
  const dataRecords = sampleRecords.filter((record) => !record.cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell)));
  const hasQuantity = titles.some((title) => /^(?:qty|quantity|nos)\b/i.test(title));
  const listCells = (index) => dataRecords.map((record) => record.cells[index] ?? '');
  // In a ledger, the title Particulars spans a column of To and By and the untitled column after it.
  function isLedgerSide(index) {
    const values = titles[index + 1] === '' ? listCells(index).filter(Boolean) : [];
    return (
      /^particulars$/i.test(titles[index]) &&
      values.length > 0 &&
      values.every((value) => LEDGER_SIDE_PATTERN.test(value))
    );
  }
  return titles.map((title, index) => {
    const cells = listCells(index);
    const phrase = isLedgerSide(index)
      ? ''
      : resolveTitle(isLedgerSide(index - 1) ? titles[index - 1] : title, cells, hasQuantity);
    return { index, cells, phrase, ...findTitleRule(phrase) };
  });
}

/**
 * Returns columnFields with the date, if its title repeats, in the last such column before the amount. If the amount's
 * title repeats too, tables stand side by side, and the columns of the other tables become unused.
 */
export function selectAmountTable(columnFields, titles) {
  const amountIndex = columnFields.indexOf('amount');
  function listRepeats(field) {
    const fieldTitle = titles[columnFields.indexOf(field)]?.toLowerCase();
    return [...titles.keys()].filter((index) => fieldTitle && titles[index].toLowerCase() === fieldTitle);
  }
  const dateIndexes = listRepeats('date');
  const tableIndex = dateIndexes.findLastIndex((index) => index < amountIndex);
  if (dateIndexes.length < 2 || tableIndex < 0 || columnFields.lastIndexOf('amount') > amountIndex) return columnFields;

  const fields = assignColumnField(columnFields, dateIndexes[tableIndex], 'date');
  if (listRepeats('amount').length < 2) return fields;
  const [startIndex, endIndex = Infinity] = dateIndexes.slice(tableIndex).map((index) => index - dateIndexes[0]);
  return fields.map((field, index) =>
    index === amountIndex || (index >= startIndex && index < endIndex) ? field : null,
  );
}

/** Returns the key of SHEET_FIELDS for each of titles. */
export function detectColumnFields(titles, sampleRecords) {
  const columns = describeColumns(titles, sampleRecords);
  const paidColumn = findPaidColumn(columns);
  const candidates = columns
    .map((column) => (column === paidColumn ? { ...column, ...findTitleRule('paid') } : column))
    .filter((column) => column.field)
    .sort((left, right) => left.rank - right.rank || left.index - right.index);

  const columnFields = titles.map(() => null);
  for (const [field, fieldCandidates] of groupBy(candidates, (column) => column.field)) {
    for (const { index } of selectColumns(field, fieldCandidates)) columnFields[index] = field;
  }
  return selectAmountTable(columnFields, titles);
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
