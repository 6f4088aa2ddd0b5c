// Decides, as a pure function, which notifications the phone should hold.
import dayjs from 'dayjs';
import { toCalendarDate } from '../../../utils/dates';
import { MAX_SCHEDULED_COUNT, REMINDER_HOUR, REMINDER_KINDS } from '../constants';
import { buildNotification } from './reminderNotifications';

// A fire time this near counts as reached, because it could pass before the phone has scheduled it.
const IMMINENT_DURATION_MS = 10_000;

const getIdentifier = ({ identifier }) => identifier;
const collectIdentifiers = (entries) => new Set(entries.map(getIdentifier));

function getFireTimeMs({ kind, dueDate }, settings) {
  const { leadDayCount = settings.leadDayCount } = REMINDER_KINDS[kind];
  return dayjs(dueDate).subtract(leadDayCount, 'day').hour(REMINDER_HOUR).valueOf();
}

// The identifier breaks ties, so that the order of the input cannot change which reminders are scheduled.
function compareFireTimes(left, right) {
  return left.fireTimeMs - right.fireTimeMs || (left.identifier < right.identifier ? -1 : 1);
}

/** Lists the presented notifications whose reminders are all closed, or whose text the lock must hide. */
function listStaleNotifications(presentedNotifications, openReminders, isRedacted) {
  const openIdentifiers = collectIdentifiers(openReminders);
  return presentedNotifications.filter(
    ({ data }) =>
      (isRedacted && !data.isRedacted) || !data.identifiers.some((identifier) => openIdentifiers.has(identifier)),
  );
}

/**
 * @param state.reminders The result of listReminders.
 * @param state.deliveries The rows of deliveredReminders.
 * @param state.settings `{ isEnabled, leadDayCount }`.
 * @param state.scheduledNotifications With state.presentedNotifications, what the phone holds now.
 * @returns `{ scheduledNotifications, immediateNotification, dismissedIdentifiers, deliveries, immediateDeliveries }`.
 *   immediateNotification may be null. deliveredReminders is to hold deliveries and, with it, immediateDeliveries.
 */
export function planReminders(state) {
  const { currentTime, settings, isLockEnabled: isRedacted } = state;
  const today = toCalendarDate(currentTime);
  const currentTimeMs = currentTime.getTime();
  const isReached = ({ fireTimeMs }) => fireTimeMs <= currentTimeMs + IMMINENT_DURATION_MS;

  // A notification that is still scheduled after its time was not shown: the phone was off, or its alarm is late.
  const missedIdentifiers = collectIdentifiers(state.scheduledNotifications.filter(isReached));
  const pastDeliveries = state.deliveries.filter(
    (delivery) => delivery.dueDate >= today && isReached(delivery) && !missedIdentifiers.has(delivery.identifier),
  );
  const deliveredIdentifiers = collectIdentifiers(pastDeliveries);
  const isUndelivered = ({ identifier }) => !deliveredIdentifiers.has(identifier);

  const openReminders = state.reminders
    .filter((reminder) => settings.isEnabled && reminder.dueDate >= today)
    .map((reminder) => ({ ...reminder, fireTimeMs: getFireTimeMs(reminder, settings) }));
  const futureReminders = openReminders
    .filter((reminder) => !isReached(reminder))
    .sort(compareFireTimes)
    .slice(0, MAX_SCHEDULED_COUNT);
  const immediateReminders = openReminders.filter((reminder) => isReached(reminder) && isUndelivered(reminder));

  const toNotification = (reminders, fireTimeMs) => buildNotification(reminders, { fireTimeMs, isRedacted });
  const toDelivery = ({ identifier, dueDate, fireTimeMs }) => ({ identifier, dueDate, fireTimeMs });
  const staleNotifications = listStaleNotifications(state.presentedNotifications, openReminders, isRedacted);
  return {
    scheduledNotifications: futureReminders.map((reminder) => toNotification([reminder], reminder.fireTimeMs)),
    immediateNotification: immediateReminders.length > 0 ? toNotification(immediateReminders, currentTimeMs) : null,
    dismissedIdentifiers: staleNotifications.map(getIdentifier),
    deliveries: [...pastDeliveries, ...futureReminders.filter(isUndelivered).map(toDelivery)],
    immediateDeliveries: immediateReminders.map(toDelivery),
  };
}
