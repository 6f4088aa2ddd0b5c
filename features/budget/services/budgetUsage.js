// Compares spending with a budget.
import { formatRupees, roundToRupee, scalePaise } from '../../../utils/money';

/** Returns `Warning` from 90% of budgetPaise and `Over` above 100%; otherwise, and without a budget, `Ok`. */
export function getBudgetLevel(spentPaise, budgetPaise) {
  if (budgetPaise === 0 || spentPaise * 10 < budgetPaise * 9) return 'Ok';
  return spentPaise > budgetPaise ? 'Over' : 'Warning';
}

/** Returns the percentage to one decimal, or null without a budget. */
export function getPercentUsed(spentPaise, budgetPaise) {
  return budgetPaise === 0 ? null : scalePaise(spentPaise, 1000, budgetPaise) / 10;
}

/** Returns the cost per square foot in integer paise, or null without an area. */
export function getCostPerSqftPaise(spentPaise, builtUpSqft) {
  return builtUpSqft === 0 ? null : scalePaise(spentPaise, 1000, Math.round(builtUpSqft * 1000));
}

/** Formats costPerSqftPaise in whole rupees, or as a dash if it is null. */
export function formatCostPerSqft(costPerSqftPaise) {
  return costPerSqftPaise === null ? '—' : formatRupees(roundToRupee(costPerSqftPaise));
}

/** Returns the warning for the budget level, or null for `Ok`. */
export function describeBudgetLevel(spentPaise, budgetPaise) {
  const level = getBudgetLevel(spentPaise, budgetPaise);
  if (level === 'Over') return `Over the budget by ${formatRupees(spentPaise - budgetPaise)}`;
  return level === 'Warning' ? '90% or more of the budget is used' : null;
}

/** Returns `₹500 left`, or `₹500 over` for a negative remainderPaise. */
export function describeRemainder(remainderPaise, formatPaise = formatRupees) {
  return `${formatPaise(Math.abs(remainderPaise))} ${remainderPaise < 0 ? 'over' : 'left'}`;
}
