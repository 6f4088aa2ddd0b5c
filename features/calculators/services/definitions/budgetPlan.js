// The budget planner.
import { findOption } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { EXPENSE_CATEGORIES } from '../../../expenses/constants';
import { BUDGET_PLAN_RULES, calculateBudgetPlan, getPercentField, sumCategoryPercents } from '../formulas/budgetPlan';
import { BUILT_UP_AREA_FIELD, defineMoneyField, defineNumberField } from './fields';
import { formatPercent, formatSqft, formatWholeRupees } from './figures';

const PERCENT_FIELDS = EXPENSE_CATEGORIES.map(({ key, label, shortLabel }) =>
  defineNumberField(getPercentField(key), shortLabel ?? label, '%'),
);

function describePercentSum(inputs) {
  const totalPercent = sumCategoryPercents(inputs);
  const correction = `${totalPercent > 100 ? 'Take off' : 'Add'} ${formatPercent(Math.abs(totalPercent - 100))}`;
  return `The shares add up to ${formatPercent(totalPercent)}. ${correction} to make 100%`;
}

function describeResult(inputs, { categoryRows, budgetPaisePerSqft }) {
  const totalText = formatRupees(inputs.totalBudgetPaise);
  const rateText = budgetPaisePerSqft !== null && formatWholeRupees(budgetPaisePerSqft);
  return {
    headline: { label: 'Budget to split', value: totalText, caption: rateText && `${rateText} per sq ft` },
    figures: [],
    steps: [
      rateText && ['Per sq ft', `${totalText} ÷ ${formatSqft(inputs.builtUpSqft)}`, rateText],
      ...categoryRows.map(({ category, sharePercent, amountPaise }) => [
        findOption(EXPENSE_CATEGORIES, category).label,
        `${formatPercent(sharePercent)} of ${totalText}`,
        formatRupees(amountPaise),
      ]),
    ],
  };
}

export const BUDGET_PLAN_CALCULATOR = {
  key: 'BudgetPlan',
  label: 'Budget planner',
  detail: 'Split by category',
  icon: 'pie-chart-outline',
  rules: BUDGET_PLAN_RULES,
  calculate: calculateBudgetPlan,
  houseColumns: { totalBudgetPaise: 'budgetPaise', builtUpSqft: 'builtUpSqft' },
  fields: [
    defineMoneyField('totalBudgetPaise', 'Total budget'),
    { ...BUILT_UP_AREA_FIELD, hint: 'You can leave this empty.' },
  ],
  advancedSummary: 'Change the share of each category',
  advancedFields: PERCENT_FIELDS.flatMap((_, index) =>
    index % 2 === 0 ? [PERCENT_FIELDS.slice(index, index + 2)] : [],
  ),
  errorSummaries: { PercentSumNot100: (inputs) => `Shares add up to ${formatPercent(sumCategoryPercents(inputs))}` },
  messages: {
    PercentSumNot100: describePercentSum,
    BudgetUnusuallyLow: 'This is below ₹1,200 per sq ft, which is rarely enough to finish a house.',
  },
  note: 'Finishing trades, such as painting and woodwork, include their own labour.',
  describeResult,
};
