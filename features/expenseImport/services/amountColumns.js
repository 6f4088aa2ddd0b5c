// Decides which of several columns of amounts holds what was paid. A column is `{ phrase, cells, role }`.
import { GST_RATES } from '../../expenses/constants';
import { detectAmountFormat, parseAmountCell } from './sheetAmounts';

const BALANCE_TITLE_PATTERN = /\b(?:bal|balance|pending|due|remaining|outstanding|baa?ki)\b|बाकी|बकाया|பாக்கி|மீதி/;
const DEDUCTION_TITLE_PATTERN = /\b(?:discount|less|tds|retention|returned)\b/;
const ROUNDING_TOLERANCE_PAISE = 100;

export function parseAmounts(cells) {
  const format = detectAmountFormat(cells, ';');
  return cells.map((cell) => parseAmountCell(cell, format));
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
export function selectAmountColumns(candidates, bestColumns) {
  const [bestColumn] = bestColumns;
  // A column such as `Advance paid` may or may not be all that was paid, and a Paid column may or may not include it.
  const partPaidPattern = bestColumn.role === 'paid' ? /advance/ : /paid|advance/;
  const partPaidColumns = candidates.filter(
    ({ role, phrase, cells }) => role === 'other' && partPaidPattern.test(phrase) && parseAmounts(cells).some(Boolean),
  );
  if (partPaidColumns.length > 0) return [...bestColumns, ...partPaidColumns];
  const totalColumn =
    bestColumn.role === 'plain' &&
    candidates.find((column) => column.role === 'total' && isRowTotal(column, bestColumn));
  return totalColumn ? [totalColumn] : bestColumns;
}

/** Returns the column with an unknown title that is, in every row, the bill less the balance. */
export function findPaidColumn(columns) {
  const balanceColumn = columns.find(({ phrase }) => BALANCE_TITLE_PATTERN.test(phrase) && !phrase.includes('date'));
  if (!balanceColumn) return undefined;
  const balances = parseAmounts(balanceColumn.cells);
  const billLists = columns.filter(({ field }) => field === 'amount').map(({ cells }) => parseAmounts(cells));
  return columns.find((column) => {
    if (column.field || column === balanceColumn || DEDUCTION_TITLE_PATTERN.test(column.phrase)) return false;
    const payments = parseAmounts(column.cells);
    const isBalanced = (billPaise, index) => billPaise === payments[index] + balances[index];
    return payments.some(Boolean) && balances.some(Boolean) && billLists.some((bills) => bills.every(isBalanced));
  });
}
