// Sorts the rows of a preview into the groups that the owner reviews, and lists what needs their attention.
import { sumBy } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { isRowSelected } from './duplicateRows';

/** Returns the rows of preview by the keys of ROW_GROUPS. Uncertain duplicates come first in their group. */
export function groupPreviewRows({ rows, duplicates, skippedRows, errors, isRefused }) {
  const isSimilar = (row) => duplicates.get(row.rowNumber).kind === 'Similar';
  return {
    New: rows.filter((row) => !duplicates.has(row.rowNumber)),
    Duplicate: rows
      .filter((row) => duplicates.has(row.rowNumber))
      .sort((left, right) => isSimilar(right) - isSimilar(left) || left.rowNumber - right.rowNumber),
    Skipped: skippedRows,
    Invalid: isRefused ? [] : errors,
  };
}

/** Returns `{ selectedRows, rowCount, totalPaise, startDate, endDate }` of the rows that are to be imported. */
export function summarizeSelection({ rows, duplicates }, selection) {
  const selectedRows = rows.filter((row) => isRowSelected(row, duplicates, selection));
  const dates = [...new Set(selectedRows.map((row) => row.date))].sort();
  return {
    selectedRows,
    rowCount: selectedRows.length,
    totalPaise: sumBy(selectedRows, 'amountPaise'),
    startDate: dates[0],
    endDate: dates.at(-1),
  };
}

function describeStatedTotal({ statedTotal, rows }) {
  if (!statedTotal) return null;
  const rowsPaise = sumBy(rows, 'amountPaise');
  if (rowsPaise === statedTotal.amountPaise) {
    return { tone: 'success', message: `The rows add up to the sheet’s own total, ${formatRupees(rowsPaise)}.` };
  }
  // A subtotal of the last rows is not expected to equal the sum of all of them.
  if (statedTotal.isSum) return null;
  return {
    tone: 'warning',
    message: `The total in row ${statedTotal.rowNumber} is ${formatRupees(statedTotal.amountPaise)}, but the rows that were read add up to ${formatRupees(rowsPaise)}.`,
  };
}

/** Returns a list of `{ tone, message, view }`. view is the `{ tab, group }` that shows the cause. */
export function listPreviewNotices(preview, selectedRows, today) {
  const { errors, duplicates } = preview;
  const countRows = (predicate) => selectedRows.filter(predicate).length;
  const futureRows = selectedRows.filter((row) => row.date > today);
  const similarCount = [...duplicates.values()].filter((duplicate) => duplicate.kind === 'Similar').length;
  const unknownCategoryCount = countRows((row) => row.isCategoryUnknown);
  const unknownModeCount = countRows((row) => row.isModeUnknown);
  return [
    errors.length > 0 && {
      tone: 'danger',
      message: `${formatCount(errors.length, 'row')} cannot be read and will be left out.`,
      view: { tab: 'Rows', group: 'Invalid' },
    },
    describeStatedTotal(preview),
    similarCount > 0 && {
      tone: 'warning',
      message: `${formatCount(similarCount, 'row looks', 'rows look')} like what the house already has. Tick any that is new.`,
      view: { tab: 'Rows', group: 'Duplicate' },
    },
    futureRows.length > 0 && {
      tone: 'warning',
      message: `${formatCount(futureRows.length, 'row is', 'rows are')} dated after today. Check row ${futureRows[0].rowNumber}.`,
    },
    countRows((row) => row.amountPaise < 0) * 2 > selectedRows.length && {
      tone: 'warning',
      message: 'Most amounts have a minus sign, so they count as refunds. Change this if they are payments.',
      view: { tab: 'Columns' },
    },
    unknownCategoryCount > 0 && {
      tone: 'accent',
      message: `${formatCount(unknownCategoryCount, 'row')} will go under Other. Choose a category.`,
      view: { tab: 'Categories' },
    },
    unknownModeCount > 0 && {
      tone: 'accent',
      message: `${formatCount(unknownModeCount, 'row has', 'rows have')} an unknown payment mode and will count as Cash.`,
      view: { tab: 'Categories' },
    },
  ].filter(Boolean);
}
