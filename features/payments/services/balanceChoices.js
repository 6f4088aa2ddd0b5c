// The ways in which a bill can relate to its vendor's balance. An entry is the values of the expense form.
import { sumBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import { getBillTotalPaise } from '../../expenses/services/gst';
import { NO_SCHEDULE_LINK } from '../../expenses/services/scheduleLinks';
import { describeBalance, describeResultingBalance } from './paymentText';

const UNLINKED_KEY = 'Unlinked';

export const getBalanceChoiceKey = (entry) => entry.scheduleId ?? UNLINKED_KEY;

/** entry.answeredContactId is the vendor for whom the owner has made the choice. */
export const isBalanceChosen = (entry) => entry.answeredContactId === entry.contactId;

const isRefundEntry = (entry) => entry.isRefund || entry.amountPaise < 0;
const getCreditBalancePaise = (balances) => balances.find(({ kind }) => kind === 'Credit')?.balancePaise ?? 0;

/**
 * Returns the balance of the schedule that entry changes, after that change, or null if it changes none.
 * @param balances A result of listScheduleBalances, without the bill of entry.
 */
export function getResultingBalancePaise(balances, entry) {
  const totalPaise = getBillTotalPaise(entry);
  const linkedBalance = balances.find(({ id }) => id === entry.scheduleId);
  if (entry.contactId === null) return null;
  if (entry.isPayLater) return getCreditBalancePaise(balances) + totalPaise;
  if (linkedBalance) return linkedBalance.balancePaise - totalPaise;
  return entry.isAdvance ? getCreditBalancePaise(balances) - totalPaise : null;
}

function listCandidates(balances, entry, isNew) {
  const isRefund = isRefundEntry(entry);
  const isAdvance = entry.isAdvance && !isRefund;
  const linkedCandidates = balances
    .filter((row) => row.id === entry.scheduleId || (isRefund ? row.refundablePaise : row.balancePaise) > 0)
    .filter((row) => row.id === entry.scheduleId || !isAdvance || row.kind === 'Contract')
    .map(({ id, title }) => ({
      key: id,
      label: isRefund ? 'Advance returned' : 'Towards the balance',
      note: title,
      changes: id === entry.scheduleId ? {} : { ...NO_SCHEDULE_LINK, scheduleId: id, isAdvance },
    }));
  if (isNew && !isRefund && !isAdvance && getCreditBalancePaise(balances) < 0) {
    const changes = { ...NO_SCHEDULE_LINK, isPayLater: true };
    linkedCandidates.push({ key: 'FromAdvance', label: 'Take it from the advance', note: 'Nothing paid now', changes });
  }
  if (linkedCandidates.length === 0) return [];

  const unlinkedCandidate =
    isAdvance && (isNew || !entry.scheduleId)
      ? { label: 'Advance for later purchases', changes: { ...NO_SCHEDULE_LINK, isAdvance } }
      : { label: isRefund ? 'Refund for goods or work' : 'New purchase or extra work', changes: NO_SCHEDULE_LINK };
  return [...linkedCandidates, { key: UNLINKED_KEY, ...unlinkedCandidate }];
}

/**
 * Returns options of `{ key, label, note, detail, changes }`, or none if there is nothing to ask. detail states the
 * resulting balance, and changes holds the form values that the option sets.
 * @param balances A result of listScheduleBalances, without the bill of entry.
 */
export function listBalanceChoices(balances, entry, { isNew }) {
  if (entry.isPayLater || !entry.isLinkable) return [];
  const unchangedText = `No change: ${describeBalance(sumBy(balances, 'balancePaise')).toLowerCase()}`;
  return listCandidates(balances, entry, isNew).map((candidate) => {
    const balancePaise = getResultingBalancePaise(balances, { ...entry, ...candidate.changes });
    return {
      ...candidate,
      detail: joinDetails(
        balancePaise === null ? unchangedText : describeResultingBalance(balancePaise),
        candidate.note,
      ),
      changes: { ...candidate.changes, answeredContactId: entry.contactId },
    };
  });
}
