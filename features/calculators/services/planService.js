// Writes calculator results into the budget of a house.
import { runTransaction } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { saveCategoryBudgets } from '../../budget/services/categoryBudgetService';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getHouse, updateHouse } from '../../houses/services/houseService';

/** @throws {HouseStatusError} If the status of the house is Completed. */
export function applyHouseBudget(deps, houseId, budgetPaise) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, houseId);
    return updateHouse(deps, houseId, { budgetPaise });
  });
}

/**
 * Replaces the category budgets with the categoryRows of calculateBudgetPlan. A house with no budget gets their sum.
 * @throws {HouseStatusError} If the status of the house is Completed.
 */
export function applyBudgetPlan(deps, houseId, categoryRows) {
  return runTransaction(deps, async (deps) => {
    await saveCategoryBudgets(
      deps,
      houseId,
      Object.fromEntries(categoryRows.map((row) => [row.category, row.amountPaise])),
    );
    const { budgetPaise } = await getHouse(deps, houseId);
    if (budgetPaise === 0) await applyHouseBudget(deps, houseId, sumBy(categoryRows, 'amountPaise'));
  });
}
