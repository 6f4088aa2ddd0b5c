import fc from 'fast-check';
import Papa from 'papaparse';
import { PROPERTY_OPTIONS } from '../tests/support/properties';
import { formatCsv, parseCsv, unescapeFormula } from './csv';

describe('formatCsv', () => {
  it('starts with one byte-order mark and keeps Tamil, Hindi and the rupee sign', () => {
    const bytes = Buffer.from(formatCsv([['Note'], ['மணல் रेत ₹']]));
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.subarray(3).toString()).toBe('Note\r\nமணல் रेत ₹\r\n');
  });

  it.each([
    ['=40*410', "'=40*410"],
    ['+2 helpers', "'+2 helpers"],
    ['@site', "'@site"],
    ['-5 bags', "'-5 bags"],
    ['\tindented', '"\'\tindented"'],
    ['a;=1', '"a;=1"'],
    ['\r=1', '"\'\r=1"'],
    ["'=1", "''=1"],
    ["'quoted'", "'quoted'"],
    ['Rods, 8" bends\nsecond trip', '"Rods, 8"" bends\nsecond trip"'],
    [-2050.5, '-2050.5'],
    [1_000_000_000, '1000000000'],
    [null, ''],
  ])('writes the cell %j as %j', (cell, expectedText) => {
    expect(formatCsv([[cell, 'end']])).toBe(`\uFEFF${expectedText},end\r\n`);
  });

  it('writes any text so that it reads back unchanged and no cell is a formula', () => {
    const cellArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n\'",; aம₹') });
    const rowsArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 1 });
    const assertRoundTrip = (rows) => {
      const actualRows = Papa.parse(formatCsv(rows), { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);
      expect(actualRows.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      expect(actualRows.map((row) => row.map(unescapeFormula))).toEqual(rows);
    };
    fc.assert(fc.property(rowsArbitrary, assertRoundTrip), PROPERTY_OPTIONS);
  });
});

describe('parseCsv', () => {
  const options = { delimiter: ',', maxRecordCount: 10, maxQuoteErrorCount: 5 };

  it('numbers records as a spreadsheet does, with mixed line ends and spaces before quotes', () => {
    expect(parseCsv('\uFEFFa, "b, ""c"", d"\r\n,\r"e\nf",g\nh', options)).toEqual([
      { rowNumber: 1, cells: ['a', 'b, "c", d'], quoteErrorCount: 0 },
      { rowNumber: 3, cells: ['e\nf', 'g'], quoteErrorCount: 0 },
      { rowNumber: 4, cells: ['h'], quoteErrorCount: 0 },
    ]);
  });

  it.each([
    ['a,"b', 1],
    ['a,"b" grade', 2],
  ])('keeps the records after the malformed line %j', (line, quoteErrorCount) => {
    expect(parseCsv(`${line}\nc,"d, e"\nf,g`, options)).toMatchObject([
      { rowNumber: 1, quoteErrorCount },
      { rowNumber: 2, cells: ['c', 'd, e'], quoteErrorCount: 0 },
      { rowNumber: 3, cells: ['f', 'g'], quoteErrorCount: 0 },
    ]);
  });

  it('stops after the record that exceeds either limit', () => {
    expect(parseCsv('a\n'.repeat(50), options)).toHaveLength(11);
    expect(parseCsv('"a" b\n'.repeat(50), options)).toHaveLength(1);
  });
});
