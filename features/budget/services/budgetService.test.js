import { createTestDeps } from '../../../tests/support/testDeps';
import { createExpense } from '../../expenses/services/expenseService';
import { createHouse, updateHouse } from '../../houses/services/houseService';
import { getBudgetSummary } from './budgetService';
import { getBudgetLevel } from './budgetUsage';
import { getCategoryBreakdown, saveCategoryBudgets } from './categoryBudgetService';
import { createFundReceipt, fundReceiptRecord, getFundSummary } from './fundReceiptService';

let deps;
let houseId;

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House', builtUpSqft: 1000, budgetPaise: 200000000 })).id;
  await createExpense(deps, { houseId, category: 'Cement', amountPaise: 11800000, gstRate: 18 });
});

it('computes spent, cost per square foot and percent used', async () => {
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({
    spentPaise: 11800000,
    costPerSqftPaise: 11800,
    percentUsed: 5.9,
  });
});

it('returns null figures without an area or a budget', async () => {
  await updateHouse(deps, houseId, { builtUpSqft: 0, budgetPaise: null });
  expect(await getBudgetSummary(deps, houseId)).toMatchObject({ costPerSqftPaise: null, percentUsed: null });
});

it.each([
  [179999999, 'Ok'],
  [180000000, 'Warning'],
  [200000000, 'Warning'],
  [200000001, 'Over'],
])('classifies %i of 200000000 paise as %s', (spentPaise, expectedLevel) => {
  expect(getBudgetLevel(spentPaise, 200000000)).toBe(expectedLevel);
});

it('replaces the category budgets and sorts them by percent used', async () => {
  await saveCategoryBudgets(deps, houseId, { Sand: 1 });
  await saveCategoryBudgets(deps, houseId, { DesignFees: 5000000, Cement: 10000000 });
  expect(await getCategoryBreakdown(deps, houseId)).toMatchObject({
    plannedPaise: 15000000,
    categories: [
      { category: 'Cement', percentUsed: 118 },
      { category: 'DesignFees', percentUsed: 0 },
    ],
  });
});

it('computes money in hand as receipts are added, edited and deleted', async () => {
  const receipt = await createFundReceipt(deps, { houseId, amountPaise: 20000000 });
  expect((await getFundSummary(deps, houseId)).inHandPaise).toBe(8200000);
  await fundReceiptRecord.update(deps, receipt.id, { amountPaise: 10000000 });
  expect((await getFundSummary(deps, houseId)).inHandPaise).toBe(-1800000);
  await fundReceiptRecord.remove(deps, receipt.id);
  expect((await getFundSummary(deps, houseId)).receivedPaise).toBe(0);
});
