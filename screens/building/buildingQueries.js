// The data of the Building tab.
import { getBudgetSummary } from '../../features/budget/services/budgetService';
import { listHouses } from '../../features/houses/services/houseService';
import { listStockWarnings } from '../../features/materials/services/materialQueries';
import { countOverdueInstallments } from '../../features/payments/services/dueQueries';
import { getCoverPath } from '../../features/photos/services/photoSummaries';
import { readSnapshot } from '../../services/database/transactions';

export function listBuildingSummaries(deps) {
  return readSnapshot(deps, async (deps) => {
    const summaries = [];
    for (const house of await listHouses(deps, { isCompleted: false })) {
      summaries.push({
        house,
        coverPath: await getCoverPath(deps, house.id),
        budget: await getBudgetSummary(deps, house.id),
        overdueCount: await countOverdueInstallments(deps, house.id),
        stockWarnings: await listStockWarnings(deps, house.id),
      });
    }
    return summaries;
  });
}
