// The notification of one reminder, or of several as a summary.
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { REMINDER_KINDS } from '../constants';

const SUMMARY_LINE_COUNT = 3;
// Bounds the payload of a summary and the sheet that it opens.
const MAX_SUMMARY_IDENTIFIER_COUNT = 100;
const REDACTED_HINT = 'Unlock Plinthbook to see the details';

function describeDueDate({ kind, dueDate }) {
  return `${REMINDER_KINDS[kind].dateLabel} ${formatDate(dueDate)}`;
}

/** Returns `{ title, body }`. The amount leads the body, where a long name cannot cut it off. */
export function describeReminder(reminder) {
  const { title, amountPaise, detail, houseName } = reminder;
  const amountText = amountPaise && formatRupees(amountPaise);
  return { title, body: joinDetails(amountText, describeDueDate(reminder), detail, houseName) };
}

function describeRedactedReminder(reminder) {
  const { redactedTitle } = REMINDER_KINDS[reminder.kind];
  return { title: redactedTitle, body: joinDetails(describeDueDate(reminder), REDACTED_HINT) };
}

function describeSummary(reminders, isRedacted) {
  const lines = reminders
    .slice(0, SUMMARY_LINE_COUNT)
    .map((reminder) => joinDetails(reminder.title, describeDueDate(reminder)));
  if (reminders.length > SUMMARY_LINE_COUNT) lines.push(`and ${reminders.length - SUMMARY_LINE_COUNT} more`);
  return { title: `${reminders.length} things are coming up`, body: isRedacted ? REDACTED_HINT : lines.join('\n') };
}

/**
 * Returns the argument of `notifications.schedule`.
 * @param reminders At least one reminder, ordered by dueDate.
 * @param options.isRedacted Leaves names and amounts out of the text. data never has any.
 */
export function buildNotification(reminders, { fireTimeMs, isRedacted }) {
  const [firstReminder] = reminders;
  const describeSingleReminder = isRedacted ? describeRedactedReminder : describeReminder;
  const content =
    reminders.length === 1
      ? { identifier: firstReminder.identifier, ...describeSingleReminder(firstReminder) }
      : { identifier: `Summary:${firstReminder.identifier}`, ...describeSummary(reminders, isRedacted) };
  const data = {
    identifiers: reminders.slice(0, MAX_SUMMARY_IDENTIFIER_COUNT).map((reminder) => reminder.identifier),
    startDate: firstReminder.dueDate,
    endDate: reminders.at(-1).dueDate,
    isRedacted,
  };
  return { ...content, fireTimeMs, data };
}
