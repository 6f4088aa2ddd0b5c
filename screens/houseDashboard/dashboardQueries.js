// The data of the construction dashboard.
import { getBudgetSummary } from '../../features/budget/services/budgetService';
import { getFundSummary } from '../../features/budget/services/fundReceiptService';
import { listCategoryTotals } from '../../features/expenses/services/expenseQueries';
import { getHouse } from '../../features/houses/services/houseService';
import { listDueInstallments } from '../../features/payments/services/dueQueries';
import { readSnapshot } from '../../services/database/transactions';

export function getDashboardSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => ({
    house: await getHouse(deps, houseId),
    budget: await getBudgetSummary(deps, houseId),
    dues: await listDueInstallments(deps, houseId),
    categoryTotals: await listCategoryTotals(deps, houseId),
    funds: await getFundSummary(deps, houseId),
  }));
}
