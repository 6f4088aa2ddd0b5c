// The questions that are asked before a Contract is saved. Each resolves to the values to save, or to null to go back.
import { confirmAction, showDialog } from '../../../components/overlays/dialogs';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { describeOverflow, getOverflowPaise } from '../services/contractSchema';
import { reduceInstallments } from '../services/installmentPlans';
import { listUnlinkedExpenses } from '../services/paymentService';

const OVERFLOW_TITLE = 'The installments are too much';

async function offerAdvanceDeduction(contract) {
  const reductionPaise = Math.min(getOverflowPaise(contract), contract.advancePaise ?? 0);
  if (reductionPaise <= 0) return contract;
  const isAccepted = await showDialog({
    title: OVERFLOW_TITLE,
    message: `${describeOverflow(contract)} Taking the advance off them lowers them by ${formatRupees(reductionPaise)} in all.`,
    actions: [
      { label: 'Go back' },
      { key: false, label: 'Keep them as they are' },
      { key: true, label: 'Take the advance off them', variant: 'primary' },
    ],
  });
  if (isAccepted === undefined) return null;
  return isAccepted
    ? { ...contract, installments: reduceInstallments(contract.installments, reductionPaise) }
    : contract;
}

export async function offerHigherTotal(contract) {
  const totalPaise = contract.totalPaise + getOverflowPaise(contract);
  if (totalPaise === contract.totalPaise) return contract;
  const isAccepted = await confirmAction({
    title: OVERFLOW_TITLE,
    message: `${describeOverflow(contract)} Lower them, or raise the total.`,
    confirmLabel: `Raise the total to ${formatRupees(totalPaise)}`,
    cancelLabel: 'Go back',
  });
  return isAccepted ? { ...contract, totalPaise, quantity: null, ratePaise: null } : null;
}

/** If the installments exceed what is left, offers to take the advance off them, and then to raise the total. */
export async function resolveOverflow(contract) {
  const reducedContract = await offerAdvanceDeduction(contract);
  return reducedContract && offerHigherTotal(reducedContract);
}

/** If the vendor has an unlinked expense that equals the advance, asks whether it is that advance. */
export async function resolveLoggedAdvance(deps, contract) {
  const bill = (await listUnlinkedExpenses(deps, contract)).findLast(
    (row) => row.amountPaise === contract.advancePaise,
  );
  if (!bill) return contract;
  const isLogged = await showDialog({
    title: 'Is the advance already entered?',
    message: `You entered ${formatRupees(bill.amountPaise)} for this vendor on ${formatDate(bill.date)}.`,
    actions: [
      { label: 'Go back' },
      { key: false, label: 'No, add a new expense' },
      { key: true, label: 'Yes, that is the advance', variant: 'primary' },
    ],
  });
  return isLogged === undefined ? null : { ...contract, advanceExpenseId: isLogged ? bill.id : null };
}
