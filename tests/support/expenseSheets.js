// Helpers for the tests of the expense import.
import Papa from 'papaparse';
import { importExpenseRows, previewExpenseSheet } from '../../features/expenseImport/services/expenseImportService';
import { parseExpenseSheet } from '../../features/expenseImport/services/expenseSheet';

/** Parses text, or an array of lines, on 7 January 2027. */
export function parseSheet(lines, options) {
  return parseExpenseSheet([lines].flat().join('\n'), { today: '2027-01-07', ...options });
}

/** Previews and imports text, or an array of lines, as the preview screen does. */
export async function importSheet(deps, houseId, lines, { options, selection, task } = {}) {
  const { rows } = await previewExpenseSheet(deps, { houseId, text: [lines].flat().join('\n'), options });
  return importExpenseRows(deps, { houseId, fileName: 'accounts.csv', rows, selection }, task);
}

/** Returns the rows of sheet without their row numbers. */
export function listRowValues(sheet) {
  return sheet.rows.map(({ rowNumber, ...values }) => values);
}

const formatTable = (table, options) => Papa.unparse(table, { newline: '\n', ...options });
const mapCells = (table, mapCell) => formatTable(table.map((cells) => cells.map(mapCell)));
const mapHeader = (table, headerIndex, mapTitle) =>
  formatTable(table.with(headerIndex, table[headerIndex].map(mapTitle)));

// Each takes the cells of a sheet and the index of its header, and returns CSV text with the same expenses.
export const SHEET_VARIANTS = {
  commas: (table) => formatTable(table),
  semicolons: (table) => formatTable(table, { delimiter: ';' }),
  tabs: (table) => formatTable(table, { delimiter: '\t' }),
  'a space after each comma': (table) => formatTable(table, { delimiter: ', ', quotes: (cell) => cell.includes(',') }),
  'a sep= line': (table) => `sep=;\n${formatTable(table, { delimiter: ';' })}`,
  'a byte-order mark and quoted cells': (table) => `\uFEFF${formatTable(table, { quotes: true })}`,
  'CRLF line ends': (table) => `${formatTable(table, { newline: '\r\n' })}\r\n`,
  'CR line ends': (table) => formatTable(table, { newline: '\r' }),
  'empty rows': (table) => formatTable(table.flatMap((cells) => [[''], cells, cells.map(() => '')])),
  'title rows': (table) => formatTable([['Accounts; ground floor, 2026'], ['Date', '7/1/2027'], [''], ...table]),
  'an upper-case header': (table, headerIndex) => mapHeader(table, headerIndex, (title) => title.toUpperCase()),
  'a lower-case header': (table, headerIndex) => mapHeader(table, headerIndex, (title) => title.toLowerCase()),
  'a repeated header': (table, headerIndex) => formatTable(table.toSpliced(headerIndex + 2, 0, table[headerIndex])),
  'padded cells': (table) => mapCells(table, (cell) => ` ${cell}\u00a0`),
  'reversed columns': (table) => formatTable(table.map((cells) => cells.toReversed())),
  'an empty first and last column': (table) => formatTable(table.map((cells) => ['', ...cells, ''])),
};

// Formats of dayjs.
export const DATE_FORMATS = ['YYYY-MM-DD', 'D/M/YY', 'DD-MM-YYYY', 'D.M.YYYY', 'DD-MMM-YY', 'ddd, MMMM D, YYYY'];
