import { createMaterialFixture } from '../../../tests/support/materialFixtures';
import { createDraftImage, dumpTables, listStoredFiles } from '../../../tests/support/testDeps';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { createContact } from '../../contacts/services/contactService';
import { deleteExpense, findExpense, updateExpense } from '../../expenses/services/expenseService';
import { createHouse } from '../../houses/services/houseService';
import { mergeContacts } from '../../payments/services/contactMerge';
import { createAdvance, updatePurchase } from '../../payments/services/creditService';
import { findDelivery, getDeliveryDefaults, getDeliveryFormValues } from './deliveryQueries';
import { createDelivery, deleteDelivery, updateDelivery } from './deliveryService';
import { getMaterial } from './materialQueries';
import { materialRecord } from './materialService';
import { getMaterialOverview } from './stockQueries';

let deps, houseId, materialId, contactId, addMove;

beforeEach(async () => {
  ({ deps, houseId, materialId, contactId, addMove } = await createMaterialFixture());
});

const addDelivery = (fields) =>
  createDelivery(deps, { houseId, materialId, contactId, qty: 50, ratePaise: 40_000, ...fields });
const getTotals = async () => ({
  ...(await getBudgetSummary(deps, houseId)),
  ...(await getMaterialOverview(deps, materialId)),
});
const buildPart = (category, amountPaise) => ({ category, amountPaise, gstRate: 0, gstPaise: null });
const updateBill = ({ expenseId, purchaseId }, fields) =>
  expenseId ? updateExpense(deps, expenseId, fields) : updatePurchase(deps, purchaseId, fields);

it.each([
  ['Now', 2_000_000, 0, 40_000],
  ['Later', 0, 2_000_000, 40_000],
  ['None', 0, 0, null],
])('writes stock and money for payment %s', async (payment, spentPaise, owedPaise, lastRatePaise) => {
  await addDelivery({ payment });
  expect(await getTotals()).toMatchObject({
    stock: 50,
    spentPaise,
    owedPaise,
    lastRatePaise,
    supplier: { id: contactId },
  });
});

it('writes an unlinkable expense with the category of the material and GST', async () => {
  const { expenseId } = await addDelivery({ gstRate: 18, isGstExtra: true, note: 'Lorry 12' });
  expect(await findExpense(deps, expenseId)).toMatchObject({
    amountPaise: 2_360_000,
    gstPaise: 360_000,
    category: 'Cement',
    isLinkable: false,
    note: 'Cement, 50 bags · Lorry 12',
  });
  expect((await getTotals()).lastRatePaise).toBe(47_200);
});

it('writes no half, and no new material, if any part is refused', async () => {
  const otherHouse = await createHouse(deps, { name: 'Plot 28' });
  const expectedTables = await dumpTables(deps);
  const newMaterial = { name: 'Steel', unit: 'kg', category: 'Steel', reorderLevel: null };
  await expect(addDelivery({ materialId: null, newMaterial, attachments: [{ id: 'missing' }] })).rejects.toThrow(
    'Attachment missing',
  );
  await expect(addDelivery({ payment: 'Later', contactId: null })).rejects.toMatchObject({ field: 'contactId' });
  await expect(addDelivery({ amountPaise: -100 })).rejects.toMatchObject({ field: 'amountPaise' });
  await expect(addDelivery({ ratePaise: '12,50' })).rejects.toMatchObject({ field: 'ratePaise' });
  await expect(addDelivery({ houseId: otherHouse.id })).rejects.toMatchObject({ field: 'materialId' });
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it('starts without a supplier, and on credit for one who holds an advance', async () => {
  const getDefaults = (fields) => getDeliveryDefaults(deps, { houseId, materialId, ...fields });
  await addDelivery();
  expect(await getDefaults({ contactId })).toMatchObject({ contactId, payment: 'Now' });
  await createAdvance(deps, { houseId, contactId, category: 'Cement', amountPaise: 500_000 });
  expect(await getDefaults({ contactId })).toMatchObject({ contactId, payment: 'Later' });
  expect(await getDefaults()).toMatchObject({ contactId: null, payment: 'Now' });
});

it('keeps the bill photo and counts the amount once through every change of payment', async () => {
  const image = await createDraftImage(deps);
  const { id } = await addDelivery({ attachments: [image] });
  const expectedFiles = listStoredFiles(deps);
  for (const payment of ['Later', 'None', 'Now', 'None', 'Later', 'Now']) {
    await updateDelivery(deps, id, { payment, amountPaise: 2_000_000 });
    expect(await getDeliveryFormValues(deps, id)).toMatchObject({
      payment,
      contactId,
      attachments: [{ id: image.id }],
    });
    expect(await getTotals()).toMatchObject({
      stock: 50,
      spentPaise: payment === 'Now' ? 2_000_000 : 0,
      owedPaise: payment === 'Later' ? 2_000_000 : 0,
    });
  }
  expect(listStoredFiles(deps)).toEqual(expectedFiles);
});

it('updates the date and note of the expense unless they were edited there', async () => {
  const { id, expenseId } = await addDelivery();
  await updateDelivery(deps, id, { qty: 40, date: '2027-01-05' });
  expect(await findExpense(deps, expenseId)).toMatchObject({ date: '2027-01-05', note: 'Cement, 40 bags' });
  await updateExpense(deps, expenseId, { date: '2027-01-06', note: 'Bill 88' });
  await updateDelivery(deps, id, { qty: 45, date: '2027-01-04' });
  expect(await findExpense(deps, expenseId)).toMatchObject({ date: '2027-01-06', note: 'Bill 88' });
});

it('keeps the stock when deleteExpense removes the bill, and the bill when the material is deleted', async () => {
  await deleteExpense(deps, (await addDelivery()).expenseId);
  expect(await getTotals()).toMatchObject({ stock: 50, spentPaise: 0, lastRatePaise: null });
  await addDelivery();
  await materialRecord.remove(deps, materialId);
  expect((await getBudgetSummary(deps, houseId)).spentPaise).toBe(2_000_000);
});

it('follows a merge of its supplier', async () => {
  const { id: targetId } = await createContact(deps, { houseId, name: 'Marutham Traders' });
  await addDelivery({ payment: 'None', contactId: targetId });
  await addDelivery({ payment: 'None' });
  await mergeContacts(deps, { sourceId: contactId, targetId });
  expect((await getMaterial(deps, materialId)).supplier.id).toBe(targetId);
});

it('leaves a bill that became a refund out of the cost and the rates', async () => {
  await addDelivery({ date: '2027-01-01' });
  await updateExpense(deps, (await addDelivery({ ratePaise: 10_000 })).expenseId, { isRefund: true });
  expect(await getTotals()).toMatchObject({ costPaise: 2_000_000, lastRatePaise: 40_000, averageRatePaise: 40_000 });
});

describe.each([
  ['Now', 'spentPaise'],
  ['Later', 'owedPaise'],
])('the bill for payment %s', (payment, totalName) => {
  it('sets the rates and supplier after an edit', async () => {
    const otherContact = await createContact(deps, { houseId, name: 'Mullai Hardware' });
    const move = await addDelivery({ payment });
    await addDelivery({ qty: 150, date: '2027-01-01' });
    await updateBill(move, { amountPaise: 2_200_000, contactId: otherContact.id });
    expect(await getTotals()).toMatchObject({
      lastRatePaise: 44_000,
      averageRatePaise: 41_000,
      supplier: { id: otherContact.id },
    });
  });

  it('keeps a split through an edit of the delivery, and prices only the matching part', async () => {
    const move = await addDelivery({ payment });
    await updateBill(move, { parts: [buildPart('Steel', 500_000), buildPart('Cement', 1_500_000)] });
    await updateDelivery(deps, move.id, { qty: 30 });
    expect(await getTotals()).toMatchObject({
      stock: 30,
      [totalName]: 2_000_000,
      costPaise: 1_500_000,
      lastRatePaise: 50_000,
    });
  });

  it.each([
    ['Both', 0, 0, false],
    ['Stock', 0, 2_000_000, true],
    ['Bill', 50, 0, true],
  ])('is deleted with scope %s', async (scope, stock, expectedPaise, isPhotoKept) => {
    const { id, expenseId, purchaseId } = await addDelivery({ payment, attachments: [await createDraftImage(deps)] });
    expect(await findDelivery(deps, { expenseId, purchaseId })).toMatchObject({ moveId: id, billPaise: 2_000_000 });
    await deleteDelivery(deps, id, scope);
    expect(await getTotals()).toMatchObject({ stock, [totalName]: expectedPaise });
    expect((await dumpTables(deps)).attachments).toHaveLength(isPhotoKept ? 1 : 0);
  });

  it('stays if deleting both halves would make the stock negative', async () => {
    const { id } = await addDelivery({ payment });
    await addMove(-1);
    await expect(deleteDelivery(deps, id, 'Both')).rejects.toThrow('would be -1 on 2027-01-07');
    expect(await getTotals()).toMatchObject({ stock: 49, [totalName]: 2_000_000 });
  });
});
