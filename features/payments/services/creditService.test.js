import { runTransaction } from '../../../services/database/transactions';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { createDraftImage, dumpTables, listStoredFiles } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { createContact } from '../../contacts/services/contactService';
import { listCategoryTotals } from '../../expenses/services/expenseQueries';
import { updateExpense } from '../../expenses/services/expenseService';
import { createAdjustment } from './adjustmentService';
import {
  createAdvance,
  deletePurchase,
  getPurchaseFormValues,
  hasDuplicatePurchase,
  updatePurchase,
} from './creditService';
import { listOwedByCategory } from './dueQueries';
import { listCoveredPurchaseIds, listUnlinkedExpenses, recordPayment } from './paymentService';
import { deleteSchedule } from './scheduleService';
import { formatStatementText } from './statementText';
import { getVendorStatement, getVendorTerms, listVendorSummaries } from './vendorQueries';

let deps, houseId, vendor, addContract, addExpense, addPurchase, listOutstanding;

beforeEach(async () => {
  ({ deps, houseId, vendor, addContract, addExpense, addPurchase, listOutstanding } = await createPaymentFixture());
});

it('splits a lump sum over the purchases by purchase date, and fills a return like a payment', async () => {
  const steel = await addPurchase({ category: 'Steel', amountPaise: 11_800_000, date: '2027-01-03' });
  const { id, scheduleId } = await addPurchase({ amountPaise: 8_200_000, date: '2027-01-02' });
  const { id: expenseId } = await recordPayment(deps, { scheduleId, amountPaise: 15_000_000 });
  expect(await listCategoryTotals(deps, houseId)).toEqual([
    { category: 'Cement', spentPaise: 8_200_000 },
    { category: 'Steel', spentPaise: 6_800_000 },
  ]);
  expect(await listCoveredPurchaseIds(deps, { scheduleId, expenseId })).toEqual([id, steel.id]);
  await createAdjustment(deps, { scheduleId, amountPaise: -410_000 });
  expect(await listOwedByCategory(deps, houseId)).toEqual([{ category: 'Steel', owedPaise: 4_590_000 }]);
});

it('uses up an advance with later purchases, and owes them in full after its refund', async () => {
  const { scheduleId } = await createAdvance(deps, { ...vendor, category: 'BricksAndBlocks', amountPaise: 5_000_000 });
  await addPurchase({ amountPaise: 4_750_000 });
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ spentPaise: 5_000_000, owedPaise: 0 });
  expect(await getVendorTerms(deps, vendor)).toEqual({
    hasContract: false,
    creditAccountId: scheduleId,
    creditOwedPaise: 0,
    heldAdvancePaise: 250_000,
  });
  await addExpense({ scheduleId, amountPaise: -250_000 });
  await addPurchase();
  expect(await listOutstanding(scheduleId)).toEqual([0, 10_000]);
});

it('carries the GST of a split purchase into part payments to the paisa', async () => {
  const parts = [
    { category: 'Cement', amountPaise: 6001, gstRate: 28, gstPaise: null },
    { category: 'Sand', amountPaise: 3999, gstRate: 5, gstPaise: 191 },
  ];
  const { id, scheduleId, amountPaise } = await addPurchase({ parts, isGstExtra: true });
  expect(amountPaise).toBe(11_871);
  const expectedTables = await dumpTables(deps);
  await updatePurchase(deps, id, await getPurchaseFormValues(deps, id));
  expect(await dumpTables(deps)).toEqual(expectedTables);

  const payments = [];
  for (const amountPaise of [3333, 3333, 1, 5204])
    payments.push(await recordPayment(deps, { scheduleId, amountPaise }));
  expect(sumBy(payments, 'gstPaise')).toBe(1871);
});

it('leaves a payment with its vendor when the purchase moves to another', async () => {
  const { id, scheduleId } = await addPurchase();
  await recordPayment(deps, { scheduleId, installmentId: id });
  const { id: contactId } = await createContact(deps, { houseId, name: 'Other' });
  await updatePurchase(deps, id, { contactId });
  expect(await listVendorSummaries(deps, houseId)).toMatchObject([
    { name: 'Other', agreedPaise: 10_000, paidPaise: 0, owedPaise: 10_000 },
    { name: 'Vendor', agreedPaise: 0, paidPaise: 10_000, excessPaise: 10_000 },
  ]);
});

it('deletes a Credit account only after its purchases, whose photos go with them', async () => {
  const { id, scheduleId } = await addPurchase({ attachments: [await createDraftImage(deps)] });
  await expect(deleteSchedule(deps, scheduleId)).rejects.toThrow('purchases');
  await deletePurchase(deps, id);
  await deleteSchedule(deps, scheduleId);
  expect(listStoredFiles(deps)).toEqual([]);
});

it('never links a bill that is marked as not linkable', async () => {
  const { scheduleId } = await addPurchase();
  const { id } = await addExpense({ isLinkable: false });
  await updateExpense(deps, id, { note: 'Edited' });
  expect(await listUnlinkedExpenses(deps, vendor)).toEqual([]);
  await expect(updateExpense(deps, id, { scheduleId })).rejects.toThrow('isLinkable');
});

it('detects another purchase with the same vendor, total and date', async () => {
  const { id } = await addPurchase();
  const purchase = await getPurchaseFormValues(deps, id);
  expect(await hasDuplicatePurchase(deps, purchase)).toBe(true);
  expect(await hasDuplicatePurchase(deps, purchase, id)).toBe(false);
  expect(await hasDuplicatePurchase(deps, { ...purchase, date: '2027-01-06' })).toBe(false);
});

it('rolls back with the transaction that it joins', async () => {
  const expectedTables = await dumpTables(deps);
  const transaction = runTransaction(deps, async (deps) => {
    await createAdvance(deps, { ...vendor, category: 'Sand', amountPaise: 100 });
    throw new Error('Later write failed');
  });
  await expect(transaction).rejects.toThrow('Later write failed');
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it('states every entry with a running balance, and keeps private notes out of the message', async () => {
  const { id: scheduleId } = await addContract({ date: '2027-01-01' });
  await addExpense({ date: '2027-01-04', note: 'private' });
  await addPurchase({ date: '2027-01-02', note: 'private' });
  await createAdjustment(deps, { scheduleId, amountPaise: 200_000, date: '2027-01-03', note: 'Sump' });
  const statement = await getVendorStatement(deps, vendor);
  expect(statement.entries.map(({ type, balancePaise }) => [type, balancePaise])).toEqual([
    ['Contract', 50_000_000],
    ['Payment', 45_000_000],
    ['Purchase', 45_010_000],
    ['Adjustment', 45_210_000],
    ['Expense', 45_210_000],
  ]);
  const text = formatStatementText(statement, { houseName: 'House', today: '2027-01-07' });
  expect(text).toContain('3 Jan 2027: Extra (Sump)\n+₹2,000 · Balance ₹4,52,100');
  expect(text).toContain('Agreed: ₹5,02,200\nPaid: ₹50,100\nDue now: ₹1,50,100\nFor work to come: ₹3,02,000');
  expect(text).not.toContain('private');
});
