// The questions that the expense form asks before it saves. Each resolves to the entry to save, or to null to go back.
import { confirmAction, pickOption, showDialog } from '../../components/overlays/dialogs';
import { hasDuplicateExpense } from '../../features/expenses/services/expenseSuggestions';
import { getBillTotalPaise } from '../../features/expenses/services/gst';
import { NO_SCHEDULE_LINK, listScheduleBalances } from '../../features/expenses/services/scheduleLinks';
import { isBalanceChosen, listBalanceChoices } from '../../features/payments/services/balanceChoices';
import { hasDuplicatePurchase } from '../../features/payments/services/creditService';
import { proposePaymentSplit } from '../../features/payments/services/paymentSplit';
import { describeCategories } from '../../features/payments/services/paymentText';
import { getSchedule } from '../../features/payments/services/scheduleQueries';
import { findOption } from '../../utils/collections';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';

/** Resolves to the form values that the chosen one of choices sets, or to undefined if the sheet is dismissed. */
export async function pickBalanceChanges(choices, selectedKey) {
  const key = await pickOption({ title: 'This vendor has a balance', options: choices, selectedKey });
  return findOption(choices, key)?.changes;
}

/** A choice whose schedule has since been deleted or merged is dropped and, if a balance remains, asked again. */
export async function resolveBalanceChoice(deps, values, expenseId) {
  const balances = await listScheduleBalances(deps, { ...values, excludedBillId: expenseId });
  const isLinkStale = Boolean(values.scheduleId) && !balances.some(({ id }) => id === values.scheduleId);
  if (isBalanceChosen(values) && !isLinkStale) return values;
  const entry = isLinkStale ? { ...values, ...NO_SCHEDULE_LINK } : values;
  const choices = listBalanceChoices(balances, entry, { isNew: !expenseId });
  const changes = choices.length === 0 ? {} : await pickBalanceChanges(choices);
  return changes ? { ...entry, ...changes } : null;
}

function describePart({ category, amountPaise, gstRate }) {
  return `${describeCategories([category])} ${formatRupees(amountPaise)}${gstRate > 0 ? `, with ${gstRate}% GST` : ''}`;
}

/** Proposes the categories and GST of the purchases that a new payment to a Credit account covers. */
export async function resolveCreditSplit(deps, entry, expenseId) {
  const amountPaise = getBillTotalPaise(entry);
  if (expenseId || !entry.scheduleId || entry.isAdvance || entry.parts.length > 0 || amountPaise < 0) return entry;
  const schedule = await getSchedule(deps, entry.scheduleId);
  if (schedule.kind !== 'Credit') return entry;
  const { parts } = proposePaymentSplit(schedule, { ...entry, amountPaise });
  if (parts.every((part) => part.category === entry.category && part.gstRate === entry.gstRate)) return entry;

  const isAccepted = await showDialog({
    title: 'Count it like the bills it pays?',
    message: parts.map(describePart).join('\n'),
    actions: [
      { key: false, label: 'Keep it as I entered it' },
      { key: true, label: 'Count it like the bills', variant: 'primary' },
    ],
  });
  if (isAccepted === undefined) return null;
  return isAccepted ? { ...entry, amountPaise, parts, isGstExtra: false } : entry;
}

/** A payment on a schedule may equal a purchase of the same day, so it is compared with expenses only. */
export async function resolveDuplicate(deps, entry, excludedId) {
  const hasExpense = await hasDuplicateExpense(deps, entry, excludedId);
  if (!hasExpense && (entry.scheduleId || !(await hasDuplicatePurchase(deps, entry, excludedId)))) return entry;
  const isConfirmed = await confirmAction({
    title: 'Already entered?',
    message: `${formatDate(entry.date)} already has ${hasExpense ? 'an expense' : 'a purchase on credit'} with the same amount and ${entry.contactId ? 'vendor' : 'no vendor'}.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Go back',
  });
  return isConfirmed ? entry : null;
}
