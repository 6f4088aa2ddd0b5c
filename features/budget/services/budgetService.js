// The budget position of a house.
import { readSnapshot } from '../../../services/database/transactions';
import { getSpentPaise } from '../../expenses/services/expenseQueries';
import { getHouse } from '../../houses/services/houseService';
import { getCostPerSqftPaise, getPercentUsed } from './budgetUsage';

/** Resolves to `{ spentPaise, costPerSqftPaise, percentUsed }`; the last two are null without an area or a budget. */
export function getBudgetSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const house = await getHouse(deps, houseId);
    const spentPaise = await getSpentPaise(deps, houseId);
    return {
      spentPaise,
      costPerSqftPaise: getCostPerSqftPaise(spentPaise, house.builtUpSqft),
      percentUsed: getPercentUsed(spentPaise, house.budgetPaise),
    };
  });
}
