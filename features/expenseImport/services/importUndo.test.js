import { generateExpenseImport } from '../../../dev/demoData/expenseImport';
import { generateVendors } from '../../../dev/demoData/vendors';
import { updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { importSheet } from '../../../tests/support/expenseSheets';
import { createDraftImage, createTestDeps, dumpTables, listStoredFiles } from '../../../tests/support/testDeps';
import { listContacts } from '../../contacts/services/contactService';
import { getSpentPaise, listExpenses } from '../../expenses/services/expenseQueries';
import { createExpense, deleteExpense, updateExpense } from '../../expenses/services/expenseService';
import { completeHouse, createHouse } from '../../houses/services/houseService';
import { listExpenseImports } from './expenseImportQueries';
import { describeUndoImpact, getUndoImpact, undoExpenseImport } from './importUndo';

const LINES = ['Date,Note,Vendor,Amount', '5/4/26,Sand,Depot,900', '4/4/26,Steel,Mill,700', '3/4/26,Tea,Stall,50'];

let deps;
let houseId;

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

it('restores every table, keeps an earlier import, and lets the file be imported again', async () => {
  const site = { house: { id: houseId }, scale: 1, dates: Array(4).fill('2026-04-03') };
  await generateExpenseImport(deps, { ...site, vendors: await generateVendors(deps, site) });
  const expectedTables = await dumpTables(deps);

  const { id } = await importSheet(deps, houseId, LINES);
  expect(await listExpenseImports(deps, houseId)).toMatchObject([{ id, date: '2027-01-07' }, { expenseCount: 4 }]);
  await undoExpenseImport(deps, id);
  expect(await dumpTables(deps)).toEqual(expectedTables);
  expect(await importSheet(deps, houseId, LINES)).toMatchObject({ expenseCount: 3 });
});

it('names and deletes the later edits, split parts and bill photos', async () => {
  const { id } = await importSheet(deps, houseId, LINES);
  const [sandBill, , teaBill] = (await listExpenses(deps, { houseId })).rows;
  const parts = ['Sand', 'Aggregate'].map((category) => ({ category, amountPaise: 50000, gstRate: 0, gstPaise: null }));
  await updateExpense(deps, sandBill.id, { amountPaise: 100000, parts, attachments: [await createDraftImage(deps)] });
  await deleteExpense(deps, teaBill.id);

  expect(describeUndoImpact(await getUndoImpact(deps, id)).split('\n')).toEqual([
    'This deletes 2 expenses, ₹1,700 in all. These go too:',
    '• your later changes to 1 expense',
    '• 1 bill photo added since',
    '• 3 contacts that only this import uses',
  ]);
  await undoExpenseImport(deps, id);
  expect(await dumpTables(deps)).toMatchObject({ expenses: [], contacts: [], importedRows: [] });
  expect(listStoredFiles(deps)).toEqual([]);
});

it('keeps a created contact that has another record or a phone number', async () => {
  const { id, contacts } = await importSheet(deps, houseId, LINES);
  await createExpense(deps, { houseId, contactId: contacts[0].id, category: 'Sand', amountPaise: 100 });
  await runTransaction(deps, (deps) => updateRecord(deps, 'contacts', contacts[1].id, { phone: '9000000001' }));
  expect(await getUndoImpact(deps, id)).toMatchObject({ contactCount: 1 });
  await undoExpenseImport(deps, id);
  expect(await listContacts(deps, houseId)).toMatchObject([{ name: 'Depot' }, { name: 'Mill' }]);
  expect(await getSpentPaise(deps, houseId)).toBe(100);
});

it('refuses to undo in a completed house', async () => {
  const { id } = await importSheet(deps, houseId, LINES);
  await completeHouse(deps, { houseId });
  await expect(undoExpenseImport(deps, id)).rejects.toMatchObject({ name: 'HouseStatusError' });
  expect(await getSpentPaise(deps, houseId)).toBe(165000);
});
