// Divides a report into print jobs of bounded size. Every row is in exactly one part.
import { formatDateBounds } from '../../../../utils/dateRanges';
import { formatNumber } from '../../../../utils/numbers';
import { joinDetails } from '../../../../utils/text';
import { MAX_PDF_CHARACTER_COUNT, MAX_PDF_ROW_COUNT } from '../../constants';
import { sumColumns } from '../columns';

function listStartIndexes({ columns, rows }) {
  const textColumns = columns.filter((column) => column.type === 'text');
  const startIndexes = [0];
  let characterCount = 0;
  rows.forEach((row, index) => {
    const rowCharacterCount = textColumns.reduce((sum, { key }) => sum + (row[key]?.length ?? 0), 0);
    characterCount += rowCharacterCount;
    if (index - startIndexes.at(-1) === MAX_PDF_ROW_COUNT || characterCount > MAX_PDF_CHARACTER_COUNT) {
      startIndexes.push(index);
      characterCount = rowCharacterCount;
    }
  });
  return startIndexes;
}

function describeRows(rows, startIndex, endIndex) {
  const bounds = { startDate: rows[startIndex].date, endDate: rows[endIndex - 1].date };
  return joinDetails(
    `Rows ${formatNumber(startIndex + 1)} to ${formatNumber(endIndex)} of ${formatNumber(rows.length)}`,
    bounds.startDate && formatDateBounds(bounds),
  );
}

/**
 * Lists `{ label, detail, rows, openingTotals, closingTotals }`. label is null if there is one part. The totals are
 * running sums: openingTotals is null in the first part, and closingTotals in the last.
 */
export function listPdfParts(report) {
  const { columns, rows } = report;
  const startIndexes = listStartIndexes(report);
  let runningTotals = null;
  return startIndexes.map((startIndex, partIndex) => {
    const endIndex = startIndexes[partIndex + 1] ?? rows.length;
    const partRows = rows.slice(startIndex, endIndex);
    const openingTotals = runningTotals;
    runningTotals = endIndex === rows.length ? null : sumColumns(columns, [openingTotals ?? {}, ...partRows]);
    return {
      label: startIndexes.length === 1 ? null : `Part ${partIndex + 1} of ${startIndexes.length}`,
      detail: describeRows(rows, startIndex, endIndex),
      rows: partRows,
      openingTotals,
      closingTotals: runningTotals,
    };
  });
}
