// The data of the construction dashboard.
import { summarizeBudget } from '../../features/budget/services/budgetService';
import { getFundSummary } from '../../features/budget/services/fundReceiptService';
import { listCategoryTotals } from '../../features/expenses/services/expenseQueries';
import { getHouse } from '../../features/houses/services/houseService';
import { listStockWarnings } from '../../features/materials/services/materialQueries';
import { getOwedPaise, listDueInstallments } from '../../features/payments/services/dueQueries';
import { readSnapshot } from '../../services/database/transactions';
import { sumBy } from '../../utils/collections';

/** Scans the expenses once: spent is the sum of the category totals. */
export function getDashboardSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const house = await getHouse(deps, houseId);
    const categoryTotals = await listCategoryTotals(deps, houseId);
    const spentPaise = sumBy(categoryTotals, 'spentPaise');
    return {
      house,
      budget: summarizeBudget(house, spentPaise, await getOwedPaise(deps, houseId)),
      dues: await listDueInstallments(deps, houseId),
      stockWarnings: await listStockWarnings(deps, houseId),
      categoryTotals,
      funds: await getFundSummary(deps, houseId, spentPaise),
    };
  });
}
