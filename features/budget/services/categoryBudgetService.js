// Planned amounts by expense category.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { insertRecords } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { buildMoneySchema, parseFields } from '../../../utils/validation';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { listCategoryTotals } from '../../expenses/services/expenseQueries';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getHouse } from '../../houses/services/houseService';
import { getPercentUsed } from './budgetUsage';

function mapCategories(getValue) {
  return Object.fromEntries(EXPENSE_CATEGORIES.map(({ key }) => [key, getValue(key)]));
}

export const categoryBudgetsSchema = z.object(mapCategories(() => buildMoneySchema({ isZeroAllowed: true }).nullish()));

/** Resolves to the planned paise by category key; null where nothing is planned. */
export async function getCategoryBudgets(deps, houseId) {
  const paiseByCategory = await deps.database.getJson(sql`
    SELECT json_group_object(category, plannedPaise) FROM categoryBudgets WHERE houseId = ${houseId}`);
  return mapCategories((category) => paiseByCategory[category] ?? null);
}

/** Replaces all category budgets of the house. A category that is absent, null or 0 in paiseByCategory gets none. */
export async function saveCategoryBudgets(deps, houseId, paiseByCategory) {
  const rows = Object.entries(parseFields(categoryBudgetsSchema, paiseByCategory))
    .filter(([, plannedPaise]) => plannedPaise > 0)
    .map(([category, plannedPaise]) => ({ houseId, category, plannedPaise }));
  await runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, houseId);
    await deps.database.run(sql`DELETE FROM categoryBudgets WHERE houseId = ${houseId}`);
    await insertRecords(deps, 'categoryBudgets', rows);
  });
}

/** Resolves to the totals and to `categories` with a plan or spending: most used first, then unplanned by amount. */
export function getCategoryBreakdown(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const { budgetPaise } = await getHouse(deps, houseId);
    const plannedByCategory = await getCategoryBudgets(deps, houseId);
    const totals = await listCategoryTotals(deps, houseId);
    const categories = EXPENSE_CATEGORIES.map(({ key, label }) => {
      const plannedPaise = plannedByCategory[key] ?? 0;
      const spentPaise = totals.find((total) => total.category === key)?.spentPaise ?? 0;
      return { category: key, label, plannedPaise, spentPaise, percentUsed: getPercentUsed(spentPaise, plannedPaise) };
    })
      .filter((row) => row.plannedPaise !== 0 || row.spentPaise !== 0)
      .sort(
        (left, right) => (right.percentUsed ?? -1) - (left.percentUsed ?? -1) || right.spentPaise - left.spentPaise,
      );
    return {
      budgetPaise,
      plannedPaise: sumBy(categories, 'plannedPaise'),
      spentPaise: sumBy(categories, 'spentPaise'),
      categories,
    };
  });
}
