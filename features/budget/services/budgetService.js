// The budget position of a house.
import { readSnapshot } from '../../../services/database/transactions';
import { getSpentPaise } from '../../expenses/services/expenseQueries';
import { getHouse } from '../../houses/services/houseService';
import { getOwedPaise } from '../../payments/services/dueQueries';
import { getCostPerSqftPaise, getPercentUsed } from './budgetUsage';

/**
 * Returns `{ spentPaise, owedPaise, costPerSqftPaise, percentUsed }`.
 * The last two are null without an area or a budget.
 */
export function summarizeBudget(house, spentPaise, owedPaise) {
  return {
    spentPaise,
    owedPaise,
    costPerSqftPaise: getCostPerSqftPaise(spentPaise, house.builtUpSqft),
    percentUsed: getPercentUsed(spentPaise, house.budgetPaise),
  };
}

/** Resolves to the result of summarizeBudget for the house. */
export function getBudgetSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) =>
    summarizeBudget(
      await getHouse(deps, houseId),
      await getSpentPaise(deps, houseId),
      await getOwedPaise(deps, houseId),
    ),
  );
}
