// The owner's words for installments, payments and balances.
import { findOption } from '../../../utils/collections';
import { countDaysBetween, formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';

export function describeCategories(categoryKeys) {
  return [...new Set(categoryKeys)].map((key) => findOption(EXPENSE_CATEGORIES, key).label).join(', ');
}

/** Returns the categories of a purchase, or the label of a Contract's installment at index. */
export function describeInstallment({ label, parts }, index) {
  return parts ? describeCategories(parts.map((part) => part.category)) : label || `Installment ${index + 1}`;
}

export function describePayment({ amountPaise, isAdvance }) {
  if (amountPaise < 0) return 'Advance returned';
  return isAdvance ? 'Advance' : 'Payment';
}

export function describeAdjustment({ amountPaise }) {
  return amountPaise < 0 ? 'Deduction' : 'Extra';
}

export function describeDueDate(dueDate, today) {
  if (dueDate < today) return `Overdue by ${formatCount(countDaysBetween(dueDate, today), 'day')}`;
  return dueDate === today ? 'Due today' : `Due ${formatDate(dueDate)}`;
}

/** @param balancePaise Negative while the vendor holds an advance. */
export function describeBalance(balancePaise) {
  if (balancePaise === 0) return 'Nothing owed';
  return `${formatRupees(Math.abs(balancePaise))} ${balancePaise > 0 ? 'owed' : 'advance with vendor'}`;
}

export function describeResultingBalance(balancePaise) {
  return `After this: ${describeBalance(balancePaise).toLowerCase()}`;
}
