import fs from 'node:fs';
import path from 'node:path';
import dayjs from 'dayjs';
import Papa from 'papaparse';
import { DATE_FORMATS, SHEET_VARIANTS, listRowValues, parseSheet } from '../support/expenseSheets';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../shared/fixtures/expense_sheets');

const readFixture = (fileName) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const { today, sheets } = JSON.parse(readFixture('expected.json'));

describe.each(Object.entries(sheets))('%s', (fileName, expected) => {
  const text = readFixture(fileName);
  const sheet = parseSheet(text, { today });
  const table = Papa.parse(text.trimEnd()).data;
  const isDateTitle = (cell) => cell.toLowerCase() === 'date';
  const headerIndex = table.findIndex((cells) => cells.some(isDateTitle));

  function expectSameResult(variantText) {
    const actualSheet = parseSheet(variantText, { today });
    expect(listRowValues(actualSheet)).toEqual(listRowValues(sheet));
    expect(actualSheet.errors).toHaveLength(expected.errorRowNumbers.length);
  }

  it('gives the expected rows and errors', () => {
    expect(sheet.rows).toMatchObject(expected.rows);
    expect(sheet.errors.map((error) => error.rowNumber)).toEqual(expected.errorRowNumbers);
  });

  it.each(Object.keys(SHEET_VARIANTS))('gives the same with %s', (variantName) => {
    expectSameResult(SHEET_VARIANTS[variantName](table, headerIndex));
  });

  it.each(DATE_FORMATS)('gives the same with dates as %s', (dateFormat) => {
    const dateIndex = table[headerIndex].findIndex(isDateTitle);
    const variantTable = table.map((cells) => [...cells]);
    for (const row of sheet.rows) variantTable[row.rowNumber - 1][dateIndex] = dayjs(row.date).format(dateFormat);
    expectSameResult(Papa.unparse(variantTable));
  });

  it.each(['toUpperCase', 'toLowerCase'])('gives the same after %s, except in its text', (methodName) => {
    const expectedRows = listRowValues(sheet).map(({ note, vendorName, ...values }) => values);
    expect(parseSheet(text[methodName](), { today }).rows).toMatchObject(expectedRows);
  });
});
