import { MAX_AMOUNT_PAISE } from '../../../constants/limits';
import { createDraftImage, createTestDeps, dumpTables, listStoredFiles } from '../../../tests/support/testDeps';
import { createContact } from '../../contacts/services/contactService';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse, createHouse } from '../../houses/services/houseService';
import { getSpentPaise, listCategoryTotals } from './expenseQueries';
import {
  createExpense,
  deleteExpense,
  getExpenseDefaults,
  getExpenseFormValues,
  listBillRows,
  updateExpense,
} from './expenseService';
import { hasDuplicateExpense } from './expenseSuggestions';

const SPLIT_FIELDS = {
  amountPaise: 22300,
  parts: [
    { category: 'Cement', amountPaise: 11800, gstRate: 18, gstPaise: null },
    { category: 'Sand', amountPaise: 10500, gstRate: 5, gstPaise: 499 },
  ],
};

let deps;
let houseId;

const addExpense = (fields) => createExpense(deps, { houseId, category: 'Cement', amountPaise: 11800, ...fields });

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

it('applies the defaults of the form, of which only the mode carries over', async () => {
  await addExpense({ mode: 'UPI', gstRate: 18, date: '2026-01-01' });
  expect(await addExpense()).toMatchObject({
    mode: 'UPI',
    gstRate: 0,
    gstPaise: 0,
    date: '2027-01-07',
    contactId: null,
  });
});

it('sums amounts above 2^31 paise exactly', async () => {
  await addExpense({ amountPaise: 2147483648 });
  await addExpense({ amountPaise: 1000000000 });
  expect(await getSpentPaise(deps, houseId)).toBe(3147483648);
});

it('accepts the largest amount and the longest note', async () => {
  expect(await addExpense({ amountPaise: MAX_AMOUNT_PAISE, note: 'x'.repeat(10_000) })).toMatchObject({
    amountPaise: MAX_AMOUNT_PAISE,
  });
});

it.each([
  ['amountPaise', { amountPaise: 0 }],
  ['amountPaise', { amountPaise: 12.5 }],
  ['amountPaise', { amountPaise: '12,50' }],
  ['amountPaise', { amountPaise: MAX_AMOUNT_PAISE + 1 }],
  ['amountPaise', { amountPaise: MAX_AMOUNT_PAISE, gstRate: 5, isGstExtra: true }],
  ['amountPaise', { ...SPLIT_FIELDS, amountPaise: 22301 }],
  ['gstPaise', { gstPaise: 11801 }],
  ['date', { date: '2027-02-30' }],
  ['category', { category: null }],
  ['note', { note: 'x'.repeat(10_001) }],
])('rejects an invalid %s (case %#) and writes nothing', async (field, fields) => {
  const expectedTables = await dumpTables(deps);
  await expect(addExpense(fields)).rejects.toMatchObject({ field, userMessage: expect.any(String) });
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it.each([{ isRefund: true }, { amountPaise: -11800 }, { amountPaise: -11800, isRefund: true }])(
  'stores %j as a negative amount',
  async (fields) => {
    expect(await addExpense({ gstRate: 18, ...fields })).toMatchObject({ amountPaise: -11800, gstPaise: -1800 });
  },
);

it('keeps an edited GST amount until the amount changes', async () => {
  const { id } = await addExpense({ gstRate: 18, gstPaise: 1799 });
  expect((await updateExpense(deps, id, { note: 'checked' })).gstPaise).toBe(1799);
  expect((await updateExpense(deps, id, { amountPaise: 23600 })).gstPaise).toBe(3600);
});

it.each([
  { gstRate: 18, isGstExtra: true },
  { gstRate: 18, gstPaise: 7, isRefund: true },
  SPLIT_FIELDS,
  { ...SPLIT_FIELDS, isGstExtra: true },
])('changes no row when a bill is reopened and saved (case %#)', async (fields) => {
  const { id } = await addExpense(fields);
  const expectedTables = await dumpTables(deps);
  await updateExpense(deps, id, await getExpenseFormValues(deps, id));
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it('stores one row per part of a split bill, and keeps the photo when the split is undone', async () => {
  const { id } = await addExpense({ ...SPLIT_FIELDS, attachments: [await createDraftImage(deps)] });
  expect(await listBillRows(deps, id)).toMatchObject([
    { category: 'Cement', gstPaise: 1800, groupId: id },
    { category: 'Sand', gstPaise: 499, groupId: id },
  ]);
  await updateExpense(deps, id, { parts: [], category: 'Steel' });
  expect(await listCategoryTotals(deps, houseId)).toEqual([{ category: 'Steel', spentPaise: 22300 }]);
  expect(listStoredFiles(deps)).toHaveLength(2);
});

it('deletes every part and photo of a bill through any of its parts', async () => {
  const { id } = await addExpense({ ...SPLIT_FIELDS, attachments: [await createDraftImage(deps)] });
  await deleteExpense(deps, (await listBillRows(deps, id))[1].id);
  expect(await getSpentPaise(deps, houseId)).toBe(0);
  expect(listStoredFiles(deps)).toEqual([]);
});

it('rejects the contact of another house', async () => {
  const otherHouse = await createHouse(deps, { name: 'Other' });
  const contact = await createContact(deps, { houseId: otherHouse.id, name: 'Vendor' });
  await expect(addExpense({ contactId: contact.id })).rejects.toMatchObject({ field: 'contactId' });
});

it('rejects every write for a completed house', async () => {
  const { id } = await addExpense();
  await completeHouse(deps, { houseId });
  await expect(addExpense()).rejects.toThrow(HouseStatusError);
  await expect(updateExpense(deps, id, { note: 'late' })).rejects.toThrow(HouseStatusError);
  await expect(deleteExpense(deps, id)).rejects.toThrow(HouseStatusError);
});

it('detects another bill with the same vendor, total and date', async () => {
  const contactId = (await createContact(deps, { houseId, name: 'Vendor' })).id;
  const { id } = await addExpense({ ...SPLIT_FIELDS, contactId });
  const bill = { ...(await getExpenseDefaults(deps, houseId)), amountPaise: 22300, contactId };
  expect(await hasDuplicateExpense(deps, bill)).toBe(true);
  expect(await hasDuplicateExpense(deps, bill, id)).toBe(false);
  expect(await hasDuplicateExpense(deps, { ...bill, contactId: null })).toBe(false);
  expect(await hasDuplicateExpense(deps, { ...bill, date: '2027-01-06' })).toBe(false);
});
