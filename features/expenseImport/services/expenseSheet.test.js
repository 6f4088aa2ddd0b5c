import fc from 'fast-check';
import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '../../../constants/limits';
import { SHEET_VARIANTS, listRowValues, parseSheet } from '../../../tests/support/expenseSheets';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { formatCsv } from '../../../utils/csv';
import { CancelledError } from '../../../utils/errors';
import { expenseSchema } from '../../expenses/services/expenseSchema';
import { parseExpenseSheetAsync } from './expenseSheet';

const TABLE = [
  ['Date', 'Particulars', 'Paid to', 'Amount', 'Mode'],
  ['13/06/2026', 'Rods, 8" bends', 'Irumbu Steels', '1,24,000.50', 'NEFT'],
  ['', 'மணல்', '', 'Rs. 9,000/-', 'PhonePe'],
  ['', 'Total', '', '1,33,000.50', ''],
];
const COMMON_VALUES = { date: '2026-06-13', gstRate: 0, gstPaise: 0 };
const EXPECTED_ROWS = [
  {
    ...COMMON_VALUES,
    amountPaise: 12400050,
    category: 'Steel',
    mode: 'BankTransfer',
    vendorName: 'Irumbu Steels',
    note: 'Rods, 8" bends',
  },
  { ...COMMON_VALUES, amountPaise: 900000, category: 'Sand', mode: 'UPI', vendorName: '', note: 'மணல்' },
];

it.each(Object.keys(SHEET_VARIANTS))('reads a sheet with %s', (variantName) => {
  const sheet = parseSheet(SHEET_VARIANTS[variantName](TABLE, 0));
  expect(listRowValues(sheet)).toEqual(EXPECTED_ROWS);
  expect(sheet.errors).toEqual([]);
});

it('chooses the semicolon although the rows have more commas', () => {
  expect(parseSheet('Date;Note;Amount\n18/07/2026;Taps, bends, tape;1,24,000').rows).toMatchObject([
    { note: 'Taps, bends, tape', amountPaise: 12400000 },
  ]);
});

it.each([
  ['Date,Note,Amount', '3/4/26,Steel,1,18,000', 'more cells'],
  ['Date,Amount,Note', '3/4/26,41,500,', 'more cells'],
  ['Date,Amount,Note', '3/4/26,41,000', 'more cells'],
  ['Date,Note,Amount', '3/4/26,"Steel,500', 'quotation mark'],
])('under %j reports the row %j and reads the next', (header, line, expectedText) => {
  expect(parseSheet([header, line, '4/4/26,7,7'])).toMatchObject({
    rows: [{ rowNumber: 3, amountPaise: 700 }],
    errors: [{ rowNumber: 2, message: expect.stringContaining(expectedText) }],
  });
});

describe('limits', () => {
  const expectError = (sheet, expectedText) =>
    expect(sheet).toMatchObject({ rows: [], errors: [{ message: expect.stringContaining(expectedText) }] });

  it.each(['', '\uFEFF\r\n,,\r\n'])('refuses the empty file %j', (text) => {
    expectError(parseSheet(text), 'empty');
  });

  it('reads 100,000 rows and refuses one more', () => {
    const text = `Accounts\nDate,Amount\n${'3/4/26,5\n'.repeat(MAX_CSV_ROW_COUNT)},\n`;
    expect(parseSheet(text).rows.length).toBe(MAX_CSV_ROW_COUNT);
    expectError(parseSheet(`${text}3/4/26,5`), '1,00,000 rows');
  });

  it('reads 20 MB of UTF-8 and refuses one more byte', () => {
    const start = 'Date,Amount,Reference\n3/4/26,₹5,';
    const text = start + 'x'.repeat(MAX_CSV_BYTES - Buffer.byteLength(start));
    expect(parseSheet(text).rows.map((row) => row.amountPaise)).toEqual([500]);
    expectError(parseSheet(`${text}x`), '20 MB');
  });

  it.each([
    ['3/4/26,1000000000,,', '3/4/26,1000000000.01,,', '₹100 crore'],
    ['1/1/1900,5,,', '31/12/1899,5,,', '1900 to 2100'],
    ['31/12/2100,5,,', '1/1/2101,5,,', '1900 to 2100'],
    [`3/4/26,5,${'v'.repeat(200)},`, `3/4/26,5,${'v'.repeat(201)},`, '200 characters'],
    [`3/4/26,5,,${'n'.repeat(10_000)}`, `3/4/26,5,,${'n'.repeat(10_001)}`, '10,000 characters'],
  ])('reads a value at limit %# and reports one past it', (validLine, invalidLine, expectedText) => {
    expect(parseSheet(['Date,Amount,Vendor,Note', validLine]).rows).toHaveLength(1);
    expectError(parseSheet(['Date,Amount,Vendor,Note', invalidLine]), expectedText);
  });
});

it('reports progress and stops when its signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = jest.fn((progress) => progress && controller.abort());
  const text = `Date,Amount\n${'3/4/26,5\n'.repeat(5000)}`;
  const task = { reportProgress, signal: controller.signal };
  await expect(parseExpenseSheetAsync(text, { today: '2027-01-07' }, task)).rejects.toThrow(CancelledError);
  expect(reportProgress).toHaveBeenLastCalledWith({ completedCount: 2000, totalCount: 5000 });
});

describe('fuzzing', () => {
  const TITLES = 'Date|Amount|Paid|Total|Credit|GST|GST %|CGST|Taxable value|Category|Note|Vendor|Mode|Type|Status|';
  const VALUES =
    '3/4/26|25/6/26|2026-02-30|46115|500|-500|0|18|5%|1,18,000|12,50|1.234,5|1e9|0.005|2 cr|5 Dr|Total|do|Cement|' +
    'cash|pending|constructor|__proto__|மணல்|₹|-|(|"|\'|,|;|\t|\n|\r|\0|\ud800| |';
  const tokenArbitrary = fc.constantFrom(...`${TITLES}${VALUES}`.split('|'));
  const cellArbitrary = fc.oneof(
    fc.constantFrom(...VALUES.split('|')),
    fc.string({ unit: tokenArbitrary, maxLength: 3 }),
  );
  const BILL_DEFAULTS = {
    houseId: 'id',
    contactId: null,
    isGstExtra: false,
    isRefund: false,
    parts: [],
    attachments: [],
  };

  function assertValidSheet(sheet) {
    for (const row of sheet.rows) expenseSchema.parse({ ...BILL_DEFAULTS, ...row });
    const rowNumbers = [...sheet.rows, ...sheet.skippedRows, ...sheet.errors].map((row) => row.rowNumber);
    expect(new Set(rowNumbers.filter(Number.isInteger)).size).toBe(rowNumbers.length);
  }

  it('returns valid rows for arbitrary text', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokenArbitrary, size: 'medium' }));
    const headerArbitrary = fc.constantFrom('', 'Date,Amount,Note\n');
    fc.assert(
      fc.property(headerArbitrary, textArbitrary, (header, text) => assertValidSheet(parseSheet(header + text))),
      PROPERTY_OPTIONS,
    );
  });

  it('accounts for every row of an arbitrary table', () => {
    const titlesArbitrary = fc.array(fc.constantFrom(...TITLES.split('|')), { minLength: 4, maxLength: 4 });
    const rowArbitrary = fc.tuple(
      fc.constantFrom('3/4/26', '25/6/26', 'do', 'Total', 'soon'),
      fc.oneof(fc.integer(), cellArbitrary),
      ...Array(4).fill(fc.oneof(fc.constant(''), cellArbitrary)),
    );
    const assertRowsAccounted = (titles, rows) => {
      const sheet = parseSheet(formatCsv([['Date', 'Amount', ...titles], ...rows]));
      assertValidSheet(sheet);
      expect(sheet.rows.length + sheet.skippedRows.length + sheet.errors.length).toBe(
        sheet.isRefused ? 1 : rows.length,
      );
    };
    fc.assert(fc.property(titlesArbitrary, fc.array(rowArbitrary), assertRowsAccounted), PROPERTY_OPTIONS);
  });

  it.each(['"', ' "', ', ', ' ', '1,', '9', '"a"b\n', "'", '\n', 'total '])(
    'finishes on 50,000 repeats of %j',
    (token) => {
      const repeatedText = token.repeat(50_000);
      for (const text of [repeatedText, `Date,Amount,Note\n3/4/26,${repeatedText}x "`]) {
        const sheet = parseSheet(text);
        expect(sheet.rows).toEqual([]);
        expect(sheet.errors.length + sheet.skippedRows.length).toBeGreaterThan(0);
      }
    },
  );
});
