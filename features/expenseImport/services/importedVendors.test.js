import { importSheet } from '../../../tests/support/expenseSheets';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { deleteContact, findContact, updateContact } from '../../contacts/services/contactService';
import { deleteExpense } from '../../expenses/services/expenseService';
import { createHouse } from '../../houses/services/houseService';
import { mergeContacts } from '../../payments/services/contactMerge';
import { getOwedPaise } from '../../payments/services/dueQueries';
import { linkExpenses, listUnlinkedExpenses } from '../../payments/services/paymentService';
import { getExpenseImport } from './expenseImportQueries';
import { describeUndoImpact, getUndoImpact, undoExpenseImport } from './importUndo';

const LINES = [
  'Date,Vendor,Amount',
  '1/4/26,Vendor,900',
  '2/4/26,Vendor,800',
  '3/4/26,Vendor,-50',
  '4/4/26,Depot,700',
  '5/4/26,Mill,60',
];

let deps, houseId, vendor, addContract, importId, depotId, millId;

const listExpenseIds = async (contactId) =>
  (await listUnlinkedExpenses(deps, { houseId, contactId })).map(({ id }) => id);
const listLinkableCounts = async () =>
  (await getExpenseImport(deps, importId)).contacts.map((contact) => contact.linkableCount);

beforeEach(async () => {
  ({ deps, houseId, vendor, addContract } = await createPaymentFixture());
  const { id, contacts } = await importSheet(deps, houseId, LINES);
  [importId, depotId, millId] = [id, contacts[1].id, contacts[2].id];
});

it('offers the unlinked payments of a vendor who has a schedule in the same house', async () => {
  await updateContact(deps, depotId, { houseId: null });
  await addContract({ houseId: (await createHouse(deps, { name: 'Other' })).id, contactId: depotId });
  expect(await listLinkableCounts()).toEqual([0, 0, 0]);
  const { id: scheduleId } = await addContract();
  expect(await listLinkableCounts()).toEqual([2, 0, 0]);
  await linkExpenses(deps, { scheduleId, expenseIds: await listExpenseIds(vendor.contactId) });
  expect(await listLinkableCounts()).toEqual([0, 0, 0]);
});

it('says before an undo how many expenses are payments on a schedule', async () => {
  const { id: scheduleId } = await addContract();
  const expectedOwedPaise = await getOwedPaise(deps, houseId);
  const expenseIds = await listExpenseIds(vendor.contactId);
  for (const expectedText of ['1 is now a payment', '2 are now payments']) {
    await linkExpenses(deps, { scheduleId, expenseIds: [expenseIds.pop()] });
    expect(describeUndoImpact(await getUndoImpact(deps, importId))).toContain(
      `${expectedText} on a contract or credit account`,
    );
  }
  await undoExpenseImport(deps, importId);
  expect(await getOwedPaise(deps, houseId)).toBe(expectedOwedPaise);
});

it('archives an imported contact that has an expense, and deletes one that has none', async () => {
  await deleteContact(deps, depotId);
  expect(await findContact(deps, depotId)).toMatchObject({ isArchived: true });
  await deleteExpense(deps, ...(await listExpenseIds(depotId)));
  await deleteContact(deps, depotId);
  expect(await findContact(deps, depotId)).toBeNull();
});

it('moves an unused imported contact to another house, where an undo keeps it', async () => {
  const otherHouse = await createHouse(deps, { name: 'Other' });
  await deleteExpense(deps, ...(await listExpenseIds(depotId)));
  await updateContact(deps, depotId, { houseId: otherHouse.id });
  await undoExpenseImport(deps, importId);
  expect(await findContact(deps, depotId)).toMatchObject({ houseId: otherHouse.id });
});

it.each(['source', 'target'])(
  'keeps a merged contact after an undo if the %s existed before the import',
  async (role) => {
    const [sourceId, targetId] = role === 'source' ? [vendor.contactId, depotId] : [depotId, vendor.contactId];
    await mergeContacts(deps, { sourceId, targetId });
    await undoExpenseImport(deps, importId);
    expect(await findContact(deps, targetId)).not.toBeNull();
  },
);

it('merges two contacts of one import, and deletes the result on undo', async () => {
  await mergeContacts(deps, { sourceId: millId, targetId: depotId });
  expect((await getExpenseImport(deps, importId)).contacts[1]).toMatchObject({
    id: depotId,
    expenseCount: 2,
    isCreated: true,
  });
  await undoExpenseImport(deps, importId);
  expect(await findContact(deps, depotId)).toBeNull();
});
