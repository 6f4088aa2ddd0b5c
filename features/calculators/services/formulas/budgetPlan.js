// A budget split over the expense categories by the largest remainder method.
import { sumBy } from '../../../../utils/collections';
import { EXPENSE_CATEGORIES } from '../../../expenses/constants';
import { CRORE, DEFAULT_CATEGORY_PERCENTS, LAKH, RUPEE } from '../../constants';
import { MIN_USUAL_PAISE_PER_SQFT } from './constructionCost';
import { defineNumber, runFormula } from './formula';
import { roundHalfUp, toBasisPoints } from './rounding';

const TOTAL_BASIS_POINTS = 10_000;

/** Returns the name of the input that holds the share of category: `siteWorkPercent` for `SiteWork`. */
export function getPercentField(category) {
  return `${category[0].toLowerCase()}${category.slice(1)}Percent`;
}

export function sumCategoryPercents(inputs) {
  return EXPENSE_CATEGORIES.reduce((sum, { key }) => sum + toBasisPoints(inputs[getPercentField(key)]), 0) / 100;
}

export const BUDGET_PLAN_RULES = {
  totalBudgetPaise: defineNumber(25 * LAKH, 1000 * RUPEE, 100 * CRORE),
  builtUpSqft: defineNumber(0, 0, 50_000),
  ...Object.fromEntries(
    EXPENSE_CATEGORIES.map(({ key }) => [getPercentField(key), defineNumber(DEFAULT_CATEGORY_PERCENTS[key], 0, 100)]),
  ),
};

// The largest product is 10^15, so plain numbers are exact here.
function splitBudget(inputs) {
  const rows = EXPENSE_CATEGORIES.map(({ key: category }, index) => {
    const sharePercent = inputs[getPercentField(category)];
    const product = inputs.totalBudgetPaise * toBasisPoints(sharePercent);
    const remainder = product % TOTAL_BASIS_POINTS;
    return { category, sharePercent, amountPaise: (product - remainder) / TOTAL_BASIS_POINTS, remainder, index };
  });
  const unallocatedPaise = inputs.totalBudgetPaise - sumBy(rows, 'amountPaise');
  const rankedRows = [...rows].sort((left, right) => right.remainder - left.remainder || left.index - right.index);
  for (const row of rankedRows.slice(0, unallocatedPaise)) row.amountPaise += 1;
  return rows.map(({ category, sharePercent, amountPaise }) => ({ category, sharePercent, amountPaise }));
}

function computeBudgetPlan(inputs) {
  const paisePerSqft = roundHalfUp(inputs.totalBudgetPaise / inputs.builtUpSqft);
  const budgetPaisePerSqft = Number.isSafeInteger(paisePerSqft) ? paisePerSqft : null;
  return {
    categoryRows: splitBudget(inputs),
    budgetPaisePerSqft,
    errors: [sumCategoryPercents(inputs) !== 100 && { field: 'otherPercent', code: 'PercentSumNot100' }],
    checks: { BudgetUnusuallyLow: budgetPaisePerSqft !== null && budgetPaisePerSqft < MIN_USUAL_PAISE_PER_SQFT },
  };
}

export function calculateBudgetPlan(inputs) {
  return runFormula(BUDGET_PLAN_RULES, inputs, computeBudgetPlan);
}
