// Reads the CSV text of an owner's expense sheet.
import { yieldToEventLoop } from '../../../utils/async';
import { assertNotCancelled } from '../../../utils/errors';
import { SAMPLE_ROW_COUNT, detectColumnFields } from './sheetColumns';
import { buildEntries } from './sheetEntries';
import { SheetError } from './sheetError';
import { buildExcerpt, readEntries } from './sheetRows';
import { readSheetTable } from './sheetTable';

function* readSheet(text, options) {
  const sheet = {
    rows: [],
    skippedRows: [],
    errors: [],
    isRefused: false,
    rowDetails: [],
    columns: [],
    categoryMatches: [],
    modeMatches: [],
    dateOrder: null,
    statedTotal: null,
  };
  try {
    const table = readSheetTable(text);
    const sampleRecords = table.records.slice(0, SAMPLE_ROW_COUNT);
    const detectedFields = detectColumnFields(table.header.cells, sampleRecords);
    const columnFields = options.columnFields ?? detectedFields;
    sheet.columns = table.header.cells.map((title, index) => ({
      index,
      title,
      field: columnFields[index],
      example: sampleRecords.find((record) => record.cells[index])?.cells[index] ?? '',
    }));

    // Where no column is clearly the amount, the owner may import each in turn, so the column is part of a row's identity.
    const hasOneAmount = detectedFields.filter((field) => field === 'amount').length === 1;
    const sourceKeyPrefix = hasOneAmount ? '' : columnFields.indexOf('amount');
    const entries = yield* buildEntries(table, columnFields);
    const result = yield* readEntries(entries, { delimiter: table.delimiter, sourceKeyPrefix }, options);
    const titleRows = table.titleRecords.map((record) => ({
      rowNumber: record.rowNumber,
      reason: 'Above the column names',
      excerpt: buildExcerpt(record),
    }));
    return { ...sheet, ...result, skippedRows: titleRows.concat(result.skippedRows) };
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    return { ...sheet, isRefused: true, errors: [{ rowNumber: error.rowNumber, message: error.userMessage }] };
  }
}

/**
 * Returns `{ rows, skippedRows, errors }`, which together hold every non-empty row but the header, and what the preview
 * shows: `columns`, `categoryMatches`, `modeMatches`, `dateOrder` and `statedTotal`.
 * `rowDetails` has `{ sourceKey, isCategoryUnknown, isModeUnknown }` at the index of each row.
 * If the sheet cannot be read as a whole, `isRefused` is true and its one error says why.
 * @param options.today Decides the century of two-digit years. The other options are the owner's corrections.
 * @param options.columnFields A key of SHEET_FIELDS for each column.
 * @param options.isMonthFirst The order of day and month in numeric dates.
 * @param options.isSignReversed Reads negative amounts as payments, and positive ones as money received.
 * @param options.chosenCategories A Map from the id of a category match to a category key; chosenModes is the same.
 */
export function parseExpenseSheet(text, options) {
  const steps = readSheet(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Resolves to the result of parseExpenseSheet, and yields to the UI between batches of rows.
 * @throws {CancelledError} If signal is aborted.
 */
export async function parseExpenseSheetAsync(text, options, { reportProgress, signal } = {}) {
  const steps = readSheet(text, options);
  let step = steps.next();
  while (!step.done) {
    reportProgress?.(step.value);
    await yieldToEventLoop();
    assertNotCancelled(signal);
    step = steps.next();
  }
  return step.value;
}
