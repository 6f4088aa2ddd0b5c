// Makes the notifications of the phone equal the reminder plan. No other module schedules a notification.
import { createTaskQueue } from '../../../utils/async';
import { getToday } from '../../../utils/dates';
import { isLockEnabled } from '../../lock/services/lockState';
import { listDeliveredReminders, replaceDeliveredReminders } from './deliveredReminders';
import { getReminderPermission, requestReminderPermission } from './reminderPermission';
import { planReminders } from './reminderPlan';
import { getReminderSettings } from './reminderSettings';
import { listReminders } from './reminderSources';

const syncStatesByDatabase = new WeakMap();

function getSyncState({ database }) {
  if (!syncStatesByDatabase.has(database)) {
    syncStatesByDatabase.set(database, { enqueue: createTaskQueue(), isFirstSync: true });
  }
  return syncStatesByDatabase.get(database);
}

/** Resolves to the argument of planReminders. */
export async function readReminderState(deps) {
  const settings = await getReminderSettings(deps);
  return {
    settings,
    reminders: settings.isEnabled ? await listReminders(deps, { startDate: getToday(deps) }) : [],
    deliveries: await listDeliveredReminders(deps),
    isLockEnabled: await isLockEnabled(deps),
    presentedNotifications: await deps.notifications.listPresented(),
    scheduledNotifications: await deps.notifications.listScheduled(),
    currentTime: deps.clock.getCurrentTime(),
  };
}

/** Returns the entries for which otherEntries has none with the same identifier and the same values of fieldNames. */
function subtractEntries(entries, otherEntries, fieldNames = []) {
  const getKey = (entry) => JSON.stringify([entry.identifier, ...fieldNames.map((fieldName) => entry[fieldName])]);
  const otherKeys = new Set(otherEntries.map(getKey));
  return entries.filter((entry) => !otherKeys.has(getKey(entry)));
}

async function updateNotifications({ notifications }, state, plan, isFirstSync) {
  for (const identifier of plan.dismissedIdentifiers) await notifications.dismiss(identifier);
  for (const { identifier } of subtractEntries(state.scheduledNotifications, plan.scheduledNotifications)) {
    await notifications.cancel(identifier);
  }
  // Android still lists the alarms that a force stop has cleared, so the first sync does not trust the list.
  const trustedNotifications = isFirstSync ? [] : state.scheduledNotifications;
  const fieldNames = ['fireTimeMs', 'title', 'body'];
  for (const notification of subtractEntries(plan.scheduledNotifications, trustedNotifications, fieldNames)) {
    await notifications.schedule(notification);
  }
}

// The immediate notification is recorded before it is shown, so that a full disk cannot repeat it on every sync.
async function updateDeliveries(deps, state, plan) {
  const deliveries = [...plan.deliveries, ...plan.immediateDeliveries];
  const hasChanges =
    deliveries.length !== state.deliveries.length ||
    subtractEntries(deliveries, state.deliveries, ['fireTimeMs']).length > 0;
  if (hasChanges) await replaceDeliveredReminders(deps, deliveries);
  if (!plan.immediateNotification) return;
  try {
    await deps.notifications.schedule(plan.immediateNotification);
  } catch (error) {
    await replaceDeliveredReminders(deps, plan.deliveries);
    throw error;
  }
}

/**
 * Applies the differences between the plan and the phone, one call at a time. The first call after a launch schedules
 * everything again. Resolves to `{ isRequestDenied }`, which is true only for the call whose request was denied.
 * @param options.canRequestPermission If false, a due permission request is left to a later call.
 */
export function syncReminders(deps, { canRequestPermission = true } = {}) {
  const syncState = getSyncState(deps);
  return syncState.enqueue(async () => {
    let state = await readReminderState(deps);
    const permission = await getReminderPermission(deps);
    const isRequestDue = canRequestPermission && permission === 'Undetermined' && state.reminders.length > 0;
    const isGranted = isRequestDue ? await requestReminderPermission(deps) : permission === 'Granted';
    // The system prompt can stay open for any length of time.
    if (isRequestDue) state = await readReminderState(deps);

    const plan = planReminders(isGranted ? state : { ...state, reminders: [] });
    await updateNotifications(deps, state, plan, syncState.isFirstSync);
    await updateDeliveries(deps, state, plan);
    syncState.isFirstSync = false;
    return { isRequestDenied: isRequestDue && !isGranted };
  });
}
