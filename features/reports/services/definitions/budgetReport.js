// Planned, spent, owed and left by category. The totals are the figures of the dashboard.
import sql from 'sql-template-tag';
import { sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { formatNumber } from '../../../../utils/numbers';
import { summarizeBudget } from '../../../budget/services/budgetService';
import { formatCostPerSqft, getCostPerSqftPaise } from '../../../budget/services/budgetUsage';
import { getCategoryBreakdown } from '../../../budget/services/categoryBudgetService';
import { EXPENSE_CATEGORIES } from '../../../expenses/constants';
import { listOwedByCategory } from '../../../payments/services/dueQueries';
import { buildLabelColumn, buildMoneyColumn } from '../columns';
import { buildExpenseCondition } from '../reportScope';

async function listCategoryRows(deps, scope) {
  const { categories } = await getCategoryBreakdown(deps, scope.houseId);
  const owedRows = await listOwedByCategory(deps, scope.houseId);
  const periodPaiseByCategory = await deps.database.getJson(sql`
    SELECT json_group_object(category, periodPaise) FROM (
      SELECT category, sum(amountPaise) AS periodPaise FROM expenses
      WHERE ${buildExpenseCondition(scope)} GROUP BY category)`);

  return EXPENSE_CATEGORIES.map(({ key, label }) => {
    const { plannedPaise = 0, spentPaise = 0 } = categories.find((row) => row.category === key) ?? {};
    const owedPaise = owedRows.find((row) => row.category === key)?.owedPaise ?? 0;
    return {
      label,
      plannedPaise: plannedPaise || null,
      hasPeriodExpenses: key in periodPaiseByCategory,
      periodPaise: periodPaiseByCategory[key] ?? 0,
      spentPaise,
      owedPaise,
      leftPaise: plannedPaise ? plannedPaise - spentPaise - owedPaise : null,
      costPerSqftPaise: getCostPerSqftPaise(spentPaise, scope.house.builtUpSqft),
    };
  })
    .filter((row) => row.plannedPaise || row.spentPaise || row.owedPaise || row.hasPeriodExpenses)
    .sort((left, right) => right.spentPaise - left.spentPaise);
}

/** Returns the row that makes the Planned and Left columns add up to totals, or null if they do without one. */
function buildRemainderRow(categoryRows, totals) {
  if (totals.plannedPaise === null) return null;
  const plannedPaise = totals.plannedPaise - sumBy(categoryRows, 'plannedPaise');
  const leftPaise = totals.leftPaise - sumBy(categoryRows, 'leftPaise');
  if (plannedPaise === 0 && leftPaise === 0) return null;
  return { label: plannedPaise < 0 ? 'Planned beyond the budget' : 'Rest of the budget', plannedPaise, leftPaise };
}

export async function buildBudgetReport(deps, scope) {
  const { house, hasRange, asOfText } = scope;
  const categoryRows = await listCategoryRows(deps, scope);
  const summary = summarizeBudget(house, sumBy(categoryRows, 'spentPaise'), sumBy(categoryRows, 'owedPaise'));
  const { spentPaise, owedPaise, costPerSqftPaise, percentUsed } = summary;
  const plannedPaise = house.budgetPaise || sumBy(categoryRows, 'plannedPaise') || null;
  const totals = { plannedPaise, leftPaise: plannedPaise && plannedPaise - spentPaise - owedPaise, costPerSqftPaise };
  const remainderRow = buildRemainderRow(categoryRows, totals);
  const hasArea = costPerSqftPaise !== null;

  return {
    columns: [
      buildLabelColumn('label', 'Category'),
      buildMoneyColumn('plannedPaise', 'Planned'),
      hasRange && buildMoneyColumn('periodPaise', 'Spent in period'),
      buildMoneyColumn('spentPaise', 'Spent', { asOfText }),
      buildMoneyColumn('owedPaise', 'Still owed', { asOfText }),
      buildMoneyColumn('leftPaise', 'Left after dues', { asOfText }),
      hasArea && buildMoneyColumn('costPerSqftPaise', 'Cost per sq ft', { asOfText, isSummed: false }),
    ],
    rows: remainderRow ? [...categoryRows, remainderRow] : categoryRows,
    totals,
    chart: categoryRows.length > 0 && { title: 'Spending by category', asOfText, bars: categoryRows },
    figures: [
      hasRange && { label: 'Spent in period', value: formatRupees(sumBy(categoryRows, 'periodPaise')) },
      { label: 'Spent', asOfText, value: formatRupees(spentPaise) },
      plannedPaise && { label: house.budgetPaise ? 'Budget' : 'Planned', value: formatRupees(plannedPaise) },
      { label: 'Still owed', asOfText, value: formatRupees(owedPaise) },
      plannedPaise && { label: 'Left after dues', asOfText, value: formatRupees(totals.leftPaise) },
      hasArea && { label: 'Cost per sq ft', asOfText, value: formatCostPerSqft(costPerSqftPaise) },
    ],
    notes: [
      percentUsed !== null && `${percentUsed}% of the budget is spent so far.`,
      hasArea && `Cost per sq ft is the amount spent over ${formatNumber(house.builtUpSqft)} sq ft of built-up area.`,
      remainderRow &&
        categoryRows.some((row) => row.plannedPaise === null) &&
        `What is spent or owed in a category with no plan is taken off “${remainderRow.label}”.`,
    ],
    isEmpty: hasRange && !categoryRows.some((row) => row.hasPeriodExpenses),
    emptyText: 'No expenses',
  };
}
