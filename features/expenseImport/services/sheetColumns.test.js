import { parseSheet } from '../../../tests/support/expenseSheets';
import { assignColumnField, selectAmountTable } from './sheetColumns';

const listRupees = (lines, options) => parseSheet(lines, options).rows.map((row) => row.amountPaise / 100);

it.each([
  ['Txn Date,Narration,Withdrawal Amt.,Deposit Amt.,Closing Balance', ['date', 'note', 'amount', 'credit', null]],
  ['S.No,Bill No,Due Date,Dt.,Paid To,Paid By,Rs.', [null, null, null, 'date', 'vendor', null, 'amount']],
  ['expense_date,paymentMode,Head,Amount (₹),GSTIN', ['date', 'mode', 'category', 'amount', null]],
  ['Date (dd/mm/yy),Budget amount,Cost in INR,Balance amount', ['date', null, 'amount', null]],
  ['Bill date,Paid on,Bill,Amount,Paid', [null, 'date', null, null, 'amount']],
  ['தேதி,விவரம்,வரவு,செலவு', ['date', 'note', 'credit', 'amount']],
  ['दिनांक,विवरण,राशि', ['date', 'note', 'amount']],
])('maps the header %j', (header, expectedFields) => {
  expect(parseSheet(header).columns.map((column) => column.field)).toEqual(expectedFields);
});

it.each([
  ['a Paid column', ['Date,Amount,Paid', '3/4/26,900,500', '4/4/26,700,'], [500]],
  ['a Given column', ['Date,Amount,Given,Status', '3/4/26,900,500,Pending', '4/4/26,700,,Pending'], [500]],
  ['a Hindi paid column', ['तारीख,राशि,भुगतान', '3/4/26,900,500'], [500]],
  ['a Hindi payment column of modes', ['तारीख,राशि,भुगतान', '3/4/26,900,नकद'], [900]],
  ['an unknown column that the balance proves paid', ['Date,Amount,Diya,Baki', '3/4/26,900,500,400'], [500]],
  ['a discount before the balance', ['Date,Amount,Discount,Balance', '3/4/26,900,100,800'], [900]],
  ['a Net payable column', ['Date,Amount,Lorry,Net payable', '3/4/26,900,80,980'], [980]],
  ['a Wages column', ['Date,Name,Days,Wages', '3/4/26,Mason,2,1800'], [1800]],
  [
    'To and By before the particulars',
    ['Date,Particulars,,Debit', '1/4/26,To,Opening Balance,5000', '3/4/26,To,Sand,900', ',,,5900'],
    [900],
  ],
  ['a Paid column of yes and no', ['Date,Amount,Paid?', '3/4/26,900,Yes', '4/4/26,700,No'], [900]],
  ['an Expense column of text', ['Date,Expense,Cost', '3/4/26,Sand,900'], [900]],
  ['a Payment column of modes', ['Date,Payment,Amount', '3/4/26,GPay,900'], [900]],
  [
    'a Total that includes GST',
    ['Date,Amount,GST,Total', '3/4/26,1000,180,1180', '4/4/26,10000,1800,11800'],
    [1180, 11800],
  ],
  ['a Total of quantity and cost', ['Date,Qty,Cost,Total', '3/4/26,10,410,4100'], [4100]],
  ['a Total on rows with GST only', ['Date,Amount,GST,Total', '3/4/26,1000,180,1180', '4/4/26,70,,'], [1180]],
  ['a closing sum of one column', ['Date,Amount,Lorry,Total', '3/4/26,900,80,980', 'Total,900,,'], [980]],
  ['a summary beside the table', ['Date,Amount,,Total,950', '3/4/26,900,,Balance,50', '4/4/26,50,,,'], [900, 50]],
  ['a running Total', ['Date,Amount,Total', '3/4/26,100,100', '4/4/26,250,350'], [100, 250]],
  ['a running Total, newest first', ['Date,Amount,Total', '4/4/26,250,350', '3/4/26,100,100'], [250, 100]],
  ['a Total per day', ['Date,Amount,Total', '3/4/26,100,', '3/4/26,250,350', '4/4/26,70,70'], [100, 250, 70]],
  ['amounts in lakhs', ['Date,Amount (Rs. in lakhs)', '3/4/26,1.255', '4/4/26,12k'], [125500, 12000]],
  ['a header of two rows', ['Date,Amount,', ',Credit,Debit', '3/4/26,,900', '4/4/26,5000,'], [900]],
  ['an empty Payment column', ['Date,Amount,Payment', '3/4/26,900,'], [900]],
  ['a row of units', ['Date,Amount', 'dd/mm/yy,in lakhs', '3/4/26,1.5'], [150000]],
  ['a second table', ['Date,Qty,Amount', '3/4/26,2,900', 'Date,Amount,Qty', '4/4/26,700,3'], [900, 700]],
])('reads the amounts of a sheet with %s', (_, lines, expectedRupees) => {
  expect(listRupees(lines)).toEqual(expectedRupees);
  expect(parseSheet(lines).errors).toEqual([]);
});

it.each([
  [['Item,Amount', 'Sand,500'], 'No date column'],
  [['Date;Item;Rate', '3/4/26;Sand;500'], 'No amount column'],
  [['Date,Qty,Price', '3/4/26,10,410'], 'No amount column'],
  [['Date,Bill amount,Advance paid', '3/4/26,900,200'], '“Bill amount” and “Advance paid”'],
  [['Date,Bill,Advance,Paid', '3/4/26,900,200,700'], '“Advance” and “Paid”'],
  [['3/4/26,Sand,500'], 'No date or amount column'],
  [['Date,Material cost,Labour cost', '3/4/26,500,200'], '“Material cost” and “Labour cost”'],
])('refuses %j and names the cause', (lines, expectedText) => {
  expect(parseSheet(lines)).toMatchObject({
    isRefused: true,
    rows: [],
    errors: [{ message: expect.stringContaining(expectedText) }],
  });
});

it('reads every row of a sheet without a header once the owner has chosen its columns', () => {
  const lines = ['3 Apr 2026;Material;5', '4 Apr 2026;Sand, jelly;700'];
  expect(parseSheet(lines).columns.map((column) => column.example)).toEqual(['3 Apr 2026', 'Material', '5']);
  expect(listRupees(lines, { columnFields: ['date', 'note', 'amount'] })).toEqual([5, 700]);
});

it('takes the date of the table that holds the amount, where two stand side by side', () => {
  const lines = ['Date,Received,Date,Spent', '1/4/26,5000,3/4/26,900', ',,14/4/26,700'];
  expect(parseSheet(lines).rows.map((row) => row.date)).toEqual(['2026-04-03', '2026-04-14']);
  const titles = ['Date', 'Item', 'Amount', 'Date', 'Name', 'Amount'];
  const chosenFields = ['date', 'note', null, null, 'vendor', 'amount'];
  expect(selectAmountTable(chosenFields, titles)).toEqual([null, null, null, 'date', 'vendor', 'amount']);
});

it('puts particulars before remarks in the note, in any column order', () => {
  expect(parseSheet(['Remarks,Amount,Item,Date', 'For the sump,5,Cement,3/4/26']).rows).toMatchObject([
    { category: 'Cement', note: 'Cement · For the sump' },
  ]);
});

it('moves a single field to the chosen column, and adds a repeatable one', () => {
  expect(assignColumnField(['amount', 'note', null], 2, 'amount')).toEqual([null, 'note', 'amount']);
  expect(assignColumnField(['amount', 'note', null], 2, 'note')).toEqual(['amount', 'note', 'note']);
});
