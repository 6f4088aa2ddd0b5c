// Finds the table in the text of a sheet: its delimiter, its header and the records below it.
import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '../../../constants/limits';
import { sumBy } from '../../../utils/collections';
import { parseCsv } from '../../../utils/csv';
import { formatByteCount, formatNumber } from '../../../utils/numbers';
import { findTitledFields, listMissingFields } from './columnTitles';
import { SheetError } from './sheetError';

// Commas also occur in amounts and notes, so the comma loses a tie.
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_QUOTE_ERROR_COUNT = 50;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const COMPLETE_HEADER_SCORE = 100;

/** @throws {SheetError} If byteCount exceeds MAX_CSV_BYTES. */
export function assertSheetSize(byteCount) {
  if (byteCount <= MAX_CSV_BYTES) return;
  throw new SheetError(
    `byteCount must be at most ${MAX_CSV_BYTES}, received ${byteCount}`,
    `This file is too large. A sheet can be at most ${formatByteCount(MAX_CSV_BYTES)}.`,
  );
}

function assertTextSize(text) {
  assertSheetSize(text.length);
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_CSV_BYTES)
    assertSheetSize(new TextEncoder().encode(text).length);
}

/** Returns true if cells divide a title of the row above, as Debit and Credit divide Amount. */
function isSubheader(cells) {
  const fields = findTitledFields(cells);
  return fields.has('amount') && fields.has('credit') && !cells.some((cell) => /\d/.test(cell));
}

function mergeHeaderRows(upperRecord, lowerRecord) {
  const length = Math.max(upperRecord.cells.length, lowerRecord.cells.length);
  const cells = Array.from({ length }, (_, index) => lowerRecord.cells[index] || upperRecord.cells[index] || '');
  return { ...lowerRecord, cells };
}

/** Returns `{ delimiter, headerIndex, hasTwoRows, score, columnCount }`. Without a known title, headerIndex is -1. */
function findHeader(text, delimiter) {
  const records = parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), {
    delimiter,
    maxRecordCount: HEADER_SEARCH_ROW_COUNT,
    maxQuoteErrorCount: MAX_QUOTE_ERROR_COUNT,
  });
  const cellCounts = records.map((record) => record.cells.length);
  const splitFraction = cellCounts.filter((cellCount) => cellCount > 1).length / (records.length + 1);
  let header = { delimiter, headerIndex: -1, score: splitFraction, columnCount: Math.max(0, ...cellCounts) };
  let hasDataAbove = false;

  for (const [headerIndex, { cells }] of records.entries()) {
    if (cells.filter(Boolean).length < 2) continue;
    const fields = findTitledFields(cells);
    if (listMissingFields(fields).length === 0) {
      const hasTwoRows = isSubheader(records[headerIndex + 1]?.cells ?? []);
      return {
        ...header,
        headerIndex: headerIndex + Number(hasTwoRows),
        hasTwoRows,
        score: COMPLETE_HEADER_SCORE + fields.size,
      };
    }
    if (!hasDataAbove && fields.size > header.score) header = { ...header, headerIndex, score: fields.size };
    hasDataAbove ||= cells.filter((cell) => /\d/.test(cell)).length > 1;
  }
  return header;
}

/**
 * Returns `{ delimiter, titleRecords, header, records }`, with records as parseCsv returns them.
 * A sheet without a header gets one with empty cells.
 * @throws {SheetError} If text is empty, exceeds a limit or has too many quote errors.
 */
export function readSheetTable(text) {
  assertTextSize(text);
  const { delimiter, headerIndex, hasTwoRows, columnCount } = DELIMITERS.map((candidate) =>
    findHeader(text, candidate),
  ).reduce((bestHeader, header) => (header.score > bestHeader.score ? header : bestHeader));
  const maxRecordCount = headerIndex + 1 + MAX_CSV_ROW_COUNT;
  const records = parseCsv(text, { delimiter, maxRecordCount, maxQuoteErrorCount: MAX_QUOTE_ERROR_COUNT });

  if (records.length === 0 || !/[^\s,;]/.test(text)) throw new SheetError('text has no records', 'This file is empty.');
  if (records.length > maxRecordCount) {
    throw new SheetError(
      `rowCount must be at most ${MAX_CSV_ROW_COUNT}`,
      `A sheet can have at most ${formatNumber(MAX_CSV_ROW_COUNT)} rows. Split this one into smaller files.`,
      records.at(-1).rowNumber,
    );
  }
  if (sumBy(records, 'quoteErrorCount') > MAX_QUOTE_ERROR_COUNT) {
    const { rowNumber } = records.find((record) => record.quoteErrorCount > 0);
    throw new SheetError(
      `quoteErrorCount must be at most ${MAX_QUOTE_ERROR_COUNT}`,
      `From row ${rowNumber} on, there are many stray quotation marks ("). Open the file in a spreadsheet and save it as “CSV UTF-8”.`,
      rowNumber,
    );
  }
  const header = records[headerIndex] ?? { rowNumber: 1, cells: Array(columnCount).fill('') };
  return {
    delimiter,
    titleRecords: records.slice(0, Math.max(0, headerIndex)),
    header: hasTwoRows ? mergeHeaderRows(records[headerIndex - 1], header) : header,
    records: records.slice(headerIndex + 1),
  };
}
