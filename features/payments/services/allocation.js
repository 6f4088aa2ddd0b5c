// Derives the amounts of a schedule and the state of each installment from its payments.
import { sortByKey, sumBy } from '../../../utils/collections';

// The members are named because spreading thousands of rows is several times slower.
function toUnpaidInstallment({ id, label, amountPaise, dueDate, purchaseDate, parts }) {
  return {
    id,
    label,
    amountPaise,
    dueDate,
    purchaseDate,
    parts,
    status: 'Due',
    outstandingPaise: amountPaise,
    paidPaise: 0,
    paidDate: null,
    expenseId: null,
    expenseIds: [],
  };
}

/** Moves as much of credit to installment as it takes. Both are working copies. */
function applyCredit(credit, installment) {
  const appliedPaise = Math.min(credit.remainingPaise, installment.outstandingPaise);
  if (appliedPaise <= 0) return;
  credit.remainingPaise -= appliedPaise;
  installment.outstandingPaise -= appliedPaise;
  if (credit.expenseId) {
    installment.paidPaise += appliedPaise;
    installment.expenseIds.push(credit.expenseId);
  }
  if (credit.date >= (installment.paidDate ?? '')) {
    installment.paidDate = credit.date;
    installment.expenseId = credit.expenseId ?? installment.expenseId;
  }
}

function fillInOrder(credits, installments) {
  let index = 0;
  for (const credit of credits) {
    while (credit.remainingPaise > 0 && index < installments.length) {
      applyCredit(credit, installments[index]);
      if (installments[index].outstandingPaise === 0) index += 1;
    }
  }
}

/** Subtracts totalPaise from propertyName of items, the last first. Returns the items that changed. */
function trimFromEnd(items, propertyName, totalPaise) {
  const trimmedItems = [];
  let remainingPaise = totalPaise;
  for (let index = items.length - 1; index >= 0 && remainingPaise > 0; index -= 1) {
    const trimmedPaise = Math.min(remainingPaise, items[index][propertyName]);
    items[index][propertyName] -= trimmedPaise;
    remainingPaise -= trimmedPaise;
    if (trimmedPaise > 0) trimmedItems.push(items[index]);
  }
  return trimmedItems;
}

/** Returns what fills installments, by date. A Contract's advance does not; a Credit account's deductions do. */
function listCredits({ kind, payments, adjustments }) {
  const isCredit = kind === 'Credit';
  const paymentCredits = payments
    .filter((payment) => payment.amountPaise > 0 && (isCredit || !payment.isAdvance))
    .map(({ id, date, installmentId, amountPaise }) => ({
      expenseId: id,
      date,
      installmentId,
      remainingPaise: amountPaise,
    }));
  const deductionCredits = adjustments
    .filter((adjustment) => isCredit && adjustment.amountPaise < 0)
    .map(({ date, amountPaise }) => ({ expenseId: null, date, installmentId: null, remainingPaise: -amountPaise }));
  return sortByKey([...paymentCredits, ...deductionCredits], (credit) => credit.date);
}

function getStatus({ outstandingPaise, dueDate }, today) {
  if (outstandingPaise === 0) return 'Paid';
  return dueDate && dueDate < today ? 'Overdue' : 'Due';
}

/**
 * Returns `{ totalPaise, advancePaise, paidPaise, pendingPaise, excessPaise, unscheduledPaise, nextDueDate,
 * installments }`.
 *
 * totalPaise includes the adjustments, paidPaise excludes the advance, and excessPaise is what the vendor holds.
 * The installments are in fill order, each with status, outstandingPaise, paidPaise, paidDate, expenseIds (the
 * bills that pay it) and expenseId (the latest of them).
 * @param schedule `{ kind, agreedPaise, installments, adjustments, payments }`, with installments in listed order.
 *   A negative payment returns an advance and has isAdvance set.
 */
export function allocatePayments(schedule, today) {
  const { kind, agreedPaise, adjustments, payments } = schedule;
  const isCredit = kind === 'Credit';
  const orderedInstallments = isCredit
    ? sortByKey(schedule.installments, (row) => row.purchaseDate)
    : schedule.installments;
  const installments = orderedInstallments.map(toUnpaidInstallment);
  const sumPayments = (isIncluded) => sumBy(payments.filter(isIncluded), 'amountPaise');
  const totalPaise = (isCredit ? sumBy(installments, 'amountPaise') : agreedPaise) + sumBy(adjustments, 'amountPaise');
  const spentPaise = sumBy(payments, 'amountPaise');
  const netAdvancePaise = sumPayments((payment) => payment.isAdvance);
  const advancePaise = Math.max(0, netAdvancePaise);
  const pendingPaise = Math.max(0, totalPaise - spentPaise);

  const credits = listCredits(schedule);
  const installmentsById = new Map(installments.map((installment) => [installment.id, installment]));
  for (const credit of credits) {
    if (installmentsById.has(credit.installmentId)) applyCredit(credit, installmentsById.get(credit.installmentId));
  }
  // A Contract's refunds come out of its advance first, which filled nothing.
  const refundedPaise = isCredit ? -sumPayments((payment) => payment.amountPaise < 0) : advancePaise - netAdvancePaise;
  trimFromEnd(credits, 'remainingPaise', refundedPaise);
  fillInOrder(credits, installments);

  const lastDate = [...payments, ...adjustments].reduce((maxDate, { date }) => (date > maxDate ? date : maxDate), '');
  const surplusPaise = sumBy(installments, 'outstandingPaise') - pendingPaise;
  for (const installment of trimFromEnd(installments, 'outstandingPaise', surplusPaise)) {
    installment.paidDate = lastDate || null;
  }
  for (const installment of installments) {
    installment.status = getStatus(installment, today);
    if (installment.status !== 'Paid') installment.paidDate = null;
  }
  const openDueDates = installments.filter((row) => row.status !== 'Paid' && row.dueDate).map((row) => row.dueDate);

  return {
    totalPaise,
    advancePaise,
    paidPaise: spentPaise - advancePaise,
    pendingPaise,
    excessPaise: Math.max(0, spentPaise - totalPaise),
    unscheduledPaise: Math.max(0, -surplusPaise),
    nextDueDate: openDueDates.sort()[0] ?? null,
    installments,
  };
}
