// A vendor's statement as a message. The notes on expenses and purchases are the owner's own and stay out of it.
import { findOption } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { PAYMENT_MODES } from '../../expenses/constants';

const MAX_ENTRY_COUNT = 100;
const MAX_NOTE_CHARACTER_COUNT = 80;

/** Formats the change of the balance that entry causes, or the amount of an entry that causes none. */
export function formatEntryAmount({ chargePaise, paidPaise }) {
  const changePaise = chargePaise - paidPaise;
  return `${changePaise > 0 ? '+' : ''}${formatRupees(changePaise || paidPaise)}`;
}

export function formatRunningBalance(balancePaise) {
  return `${balancePaise < 0 ? 'Advance' : 'Balance'} ${formatRupees(Math.abs(balancePaise))}`;
}

/** Returns what the title of entry leaves unsaid: how it was paid, or why the total changed. */
export function describeEntry({ type, mode, note, paidPaise }) {
  if (type === 'Adjustment') return [...note.replace(/\s+/g, ' ')].slice(0, MAX_NOTE_CHARACTER_COUNT).join('');
  if (mode === null) return type === 'Contract' ? 'Agreed' : 'On credit';
  const modeLabel = findOption(PAYMENT_MODES, mode).label;
  if (type === 'Payment') return modeLabel;
  return `${paidPaise < 0 ? 'Refunded' : 'Billed and paid'}, ${modeLabel}`;
}

function formatEntry(entry) {
  const detail = describeEntry(entry);
  const heading = `${formatDate(entry.date)}: ${entry.title}${detail && ` (${detail})`}`;
  return `${heading}\n${formatEntryAmount(entry)} · ${formatRunningBalance(entry.balancePaise)}`;
}

/**
 * Returns the last MAX_ENTRY_COUNT entries, after the balance brought forward, and the totals.
 * @param statement A result of getVendorStatement.
 */
export function formatStatementText({ contact, summary, entries }, { houseName, today }) {
  const omittedEntry = entries.at(-MAX_ENTRY_COUNT - 1);
  const totalLines = [
    `Agreed: ${formatRupees(summary.agreedPaise)}`,
    `Paid: ${formatRupees(summary.paidPaise)}`,
    `Due now: ${formatRupees(summary.dueNowPaise)}`,
    summary.upcomingPaise > 0 && `For work to come: ${formatRupees(summary.upcomingPaise)}`,
    summary.excessPaise > 0 && `Advance with you: ${formatRupees(summary.excessPaise)}`,
  ];
  return [
    `Statement for ${contact.name}\n${houseName}, as on ${formatDate(today)}`,
    omittedEntry &&
      `Brought forward from ${formatDate(omittedEntry.date)}\n${formatRunningBalance(omittedEntry.balancePaise)}`,
    ...entries.slice(-MAX_ENTRY_COUNT).map(formatEntry),
    totalLines.filter(Boolean).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
