// The budget position of a house.
import { readSnapshot } from '../../../services/database/transactions';
import { getSpentPaise } from '../../expenses/services/expenseQueries';
import { getHouse } from '../../houses/services/houseService';
import { getOwedPaise } from '../../payments/services/dueQueries';
import { getCostPerSqftPaise, getPercentUsed } from './budgetUsage';

/**
 * Resolves to `{ spentPaise, owedPaise, costPerSqftPaise, percentUsed }`. The last two are null without an area or a
 * budget.
 */
export function getBudgetSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const house = await getHouse(deps, houseId);
    const spentPaise = await getSpentPaise(deps, houseId);
    return {
      spentPaise,
      owedPaise: await getOwedPaise(deps, houseId),
      costPerSqftPaise: getCostPerSqftPaise(spentPaise, house.builtUpSqft),
      percentUsed: getPercentUsed(spentPaise, house.budgetPaise),
    };
  });
}
