import { parseSheet } from '../../../tests/support/expenseSheets';
import { listPreviewNotices } from './previewSummary';

const FIRST_LINES = ['Date,Particulars,Vendor,Amount', '13/6/26,Sand,,9000', '14/6/26,Cement,,8200'];

it('skips and lists title and total rows', () => {
  const text =
    'Ground floor accounts\n\nDate,Particulars,Amount\n13/06/2026,Sand,9000\n14/06/2026,Cement,8200\n,Total,17200';
  expect(parseSheet(text)).toMatchObject({
    rows: [
      { rowNumber: 4, amountPaise: 900000 },
      { rowNumber: 5, amountPaise: 820000 },
    ],
    skippedRows: [
      { rowNumber: 1, reason: 'Above the column names' },
      { rowNumber: 6, reason: 'A total of other rows', excerpt: 'Total · 17200' },
    ],
    errors: [],
  });
});

it.each([
  'Total,,,17200',
  ',Sub-total,,99',
  ',,TOTAL (Rs.),#REF!',
  '30/6/26,June total,,17200',
  '30/6/26,Foundation total,,17200',
  ',Cement total,,8200',
  ',Total up to plinth,,17200',
  ',மொத்தம்,,17200',
  ',,,17200',
  ',June,,17200',
  ',Cement,Subtotal,8200',
  '30/6/26,June total,Total,17200',
  '15/6/26,Loan received from bank,,500000',
  ',Balance,,82800',
  ',टोटल,,17200',
  ',Tot.,,17200',
  ',Cash in hand,,5500',
  ',Budget,,2500000',
  '15/6/26,Opening cash,,5000',
  '15/6/26,Amount received from bank,,500000',
  '****,****,****,****',
  '1/7/26,Balance b/f,,17200',
  'July 2026,,,',
  '15/6/26,Steel,,',
  '15/6/26,Steel,,₹ -',
  '15/6/26,Steel,,0',
])('skips and lists the row %j', (line) => {
  expect(parseSheet([...FIRST_LINES, line])).toMatchObject({
    rows: [{}, {}],
    skippedRows: [{ rowNumber: 4 }],
    errors: [],
  });
});

it.each([
  '15/6/26,Total station survey,,3500',
  ',Total station survey,,3500',
  ',Hinges,Total Hardware,3500',
  '15/6/26,,Total Hardware,3500',
  '15/6/26,Balance,,3500',
  ',Balance,Mason,3500',
  ',Lump sum,,3500',
  ',,,3500',
])('reads the row %j as an expense', (line) => {
  expect(parseSheet([...FIRST_LINES, line]).rows[2]).toMatchObject({ amountPaise: 350000 });
});

it('reports an undated row that could be a total or an expense', () => {
  expect(parseSheet([...FIRST_LINES, ',Total plumbing work,,3500']).errors).toMatchObject([
    { rowNumber: 4, message: expect.stringContaining('total or an expense') },
  ]);
});

it('reports an undated sum of two rows only in a sheet that repeats its dates', () => {
  const lines = [...FIRST_LINES, ',Foundation,,17200', '20/6/26,Bricks,,700'];
  expect(parseSheet([...lines, ',Tea,,50']).errors).toEqual([]);
  expect(parseSheet([...lines, '20/6/26,Tea,,50']).errors).toMatchObject([
    { rowNumber: 4, message: expect.stringContaining('total or an expense') },
  ]);
});

it('carries a date past a subtotal, but not into a summary below the closing total', () => {
  const sheet = parseSheet([
    ...FIRST_LINES,
    'Subtotal,,,17200',
    ',Tea,,50',
    '16/6/26,,,',
    ',Steel,,750',
    ',Total,,18000',
    ',Materials,,17950',
  ]);
  expect(sheet.rows.slice(2).map((row) => row.date)).toEqual(['2026-06-14', '2026-06-16']);
  expect(sheet.errors).toMatchObject([{ rowNumber: 9, message: expect.stringContaining('date is empty') }]);
});

it.each([
  [['Date,Debit,Credit', '3/4/26,,50000', ',900,'], 'Money received, not spent'],
  [['Date,Received,Paid', '3/4/26,50000,-', ',-,900'], 'Money received, not spent'],
  [['Date,Type,Amount', '3/4/26,Income,50000', ',Expense,900'], 'Money received, not spent'],
  [['Date,Category,Amount', '3/4/26,Income,50000', ',Sand,900'], 'Money received, not spent'],
  [['Date,Status,Amount', '3/4/26,Pending,50000', ',Paid,900'], 'Not paid'],
  [['Date,Status,Amount', '3/4/26,Pending,50000', ',Received,900'], 'Not paid'],
  [['Date,Paid/Pending,Amount', '3/4/26,Yet to pay,50000', ',Paid,900'], 'Not paid'],
  [['Date,Remarks,Amount', '3/4/26,Not paid,50000', ',No,900'], 'Not paid'],
  [['Date,Remarks,Amount', '3/4/26,Pending,50000', ',Part paid,900'], 'Not paid'],
  [['Date,Mode,Amount', '3/4/26,Credit,50000', ',Credit card,900'], 'Not paid'],
  [['Date,Bill,Paid,Status', '3/4/26,50000,,Pending', ',2000,900,Pending'], 'No amount paid'],
])('imports only the payment in %j', (lines, reason) => {
  expect(parseSheet(lines)).toMatchObject({
    rows: [{ date: '2026-04-03', amountPaise: 90000 }],
    skippedRows: [{ rowNumber: 2, reason }],
  });
});

it.each([
  [
    'a subtotal named after its stage',
    [...FIRST_LINES, '15/6/26,Steel,,800', ',Foundation,,18000'],
    'total or an expense',
  ],
  ['a summary with no total above it', [...FIRST_LINES, ',Summary,,', ',Sand,,9000'], 'date is empty'],
  [
    'a receipt of money or of goods',
    [...FIRST_LINES, '15/6/26,Received from father,,50000'],
    'money received or a purchase',
  ],
  ['a bill with no payment date', ['Bill date,Amount,Paid on', '3/4/26,900,5/4/26', '14/6/26,700,'], 'no payment date'],
])('reports %s and imports the rows above it', (_, lines, expectedText) => {
  const sheet = parseSheet(lines);
  expect(sheet.errors).toMatchObject([{ rowNumber: lines.length, message: expect.stringContaining(expectedText) }]);
  expect(sheet.rows[0].rowNumber).toBe(2);
});

it('reports a part-paid row that has no paid amount', () => {
  expect(parseSheet(['Date,Amount,Status', '3/4/26,900,Partly paid'])).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, message: expect.stringContaining('part paid') }],
  });
});

it.each([
  [',Total,,17200', 'The rows add up to the sheet’s own total, ₹17,200.'],
  [',Total,,20000', 'The total in row 4 is ₹20,000, but the rows that were read add up to ₹17,200.'],
  ['14/6/27,Sand,,5', '1 row is dated after today. Check row 4.'],
])('gives one notice for the last row %j', (line, message) => {
  const preview = { ...parseSheet([...FIRST_LINES, line]), duplicates: new Map() };
  expect(listPreviewNotices(preview, preview.rows, '2027-01-07')).toMatchObject([{ message }]);
});
