import sql from 'sql-template-tag';
import { generateDemoData } from '../dev/demoData';
import { createContact } from '../features/contacts/services/contactService';
import { importExpenseRows, previewExpenseSheet } from '../features/expenseImport/services/expenseImportService';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../features/expenses/constants';
import { createExpense } from '../features/expenses/services/expenseService';
import { createHouse } from '../features/houses/services/houseService';
import { readReportCsv } from './support/reportOutputs';
import { createTestDeps } from './support/testDeps';

const NOTES = [
  '=40*410',
  "'=text",
  '+2 helpers',
  '-',
  '@site',
  'Total',
  'do',
  '"',
  'மணல் रेत ₹',
  'Rods, 8" bends\nsecond; trip',
  'a, "b"',
];

function listExpenseValues(deps, houseId) {
  return deps.database.getAll(sql`
    SELECT date, amountPaise, category, mode, note, gstRate, gstPaise, (SELECT name FROM contacts WHERE id = contactId) AS name
    FROM expenses WHERE houseId = ${houseId} ORDER BY 1, 2, 3, 4, 5, 6, 7, 8`);
}

async function expectRoundTrip(deps, houseId) {
  const { fileName, text } = await readReportCsv(deps, { houseId, report: 'Expenses' });
  const target = await createHouse(deps, { name: 'Target' });
  const { rows, errors, skippedRows } = await previewExpenseSheet(deps, { houseId: target.id, text });
  expect(errors).toEqual([]);
  expect(skippedRows).toHaveLength(1);
  await importExpenseRows(deps, { houseId: target.id, fileName, rows });
  expect(await listExpenseValues(deps, target.id)).toEqual(await listExpenseValues(deps, houseId));
}

it('imports the expenses CSV of the demo data back to the same values', async () => {
  const deps = await createTestDeps();
  await expectRoundTrip(deps, (await generateDemoData(deps, { hasMedia: false })).houseId);
}, 30_000);

it.each([
  ['every category', EXPENSE_CATEGORIES.map(({ key }) => ({ category: key, note: 'Cement and sand' }))],
  ['every mode', PAYMENT_MODES.map(({ key }) => ({ mode: key }))],
  ['special notes', NOTES.map((note) => ({ note }))],
  ['an empty vendor below a named one', [{}, { contactId: null }]],
  [
    'edited GST and extreme amounts',
    [
      { gstRate: 18, gstPaise: 1 },
      { gstRate: 18, gstPaise: 0 },
      { amountPaise: 1 },
      { amountPaise: 99_999_999_999, gstRate: 28 },
    ],
  ],
  ['only refunds', [{ amountPaise: -11_800, gstRate: 18 }, { amountPaise: -50 }]],
])('imports %s back to the same values', async (_, fieldLists) => {
  const deps = await createTestDeps();
  const { id: houseId } = await createHouse(deps, { name: 'Source' });
  const { id: contactId } = await createContact(deps, { houseId, name: '@Home, "Traders"' });
  for (const fields of fieldLists)
    await createExpense(deps, { houseId, contactId, category: 'Other', amountPaise: 10_000, ...fields });
  await expectRoundTrip(deps, houseId);
});
