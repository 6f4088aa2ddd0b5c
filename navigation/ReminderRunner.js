// Keeps the notifications current, and opens the record of a tapped one. It renders nothing.
import { useEffect } from 'react';
import { pickOption, showMessage } from '../components/overlays/dialogs';
import { useDeps } from '../contexts/DepsContext';
import { closeOverlays, reportError, showToast } from '../contexts/overlays';
import { waitUntilUnlocked } from '../features/lock/services/lockState';
import { startReminderAutoSync } from '../features/reminders/services/reminderAutoSync';
import { describeReminder } from '../features/reminders/services/reminderNotifications';
import { listNotificationReminders } from '../features/reminders/services/reminderSources';
import { PermissionDeniedError } from '../utils/errors';
import { openRoute } from './navigationRef';

const CLOSED_REMINDER_DIALOG = {
  title: 'This reminder no longer applies',
  message: 'What it was about has since been paid, changed or deleted.',
};

function pickReminderRoute(reminders) {
  const options = reminders.map((reminder) => {
    const { title, body } = describeReminder(reminder);
    return { key: reminder.route, label: title, detail: body };
  });
  return pickOption({ title: 'Coming up', options });
}

async function openNotification(deps, notification) {
  const reminders = await listNotificationReminders(deps, notification);
  await waitUntilUnlocked(deps);
  closeOverlays();
  if (reminders.length === 0) {
    await showMessage(CLOSED_REMINDER_DIALOG);
    return;
  }
  const route = reminders.length === 1 ? reminders[0].route : await pickReminderRoute(reminders);
  if (route) openRoute(route);
}

function reportDenial(deps) {
  reportError(new PermissionDeniedError('notifications'));
  // The denial is device state, whose write does not refresh the notice in Settings.
  deps.database.notifySubscribers({ isCommit: false });
}

function reportSyncError(error) {
  console.warn('syncReminders failed', error);
  showToast('Reminders could not be updated. Your records are saved.');
}

export default function ReminderRunner() {
  const deps = useDeps();
  useEffect(
    () => startReminderAutoSync(deps, { onRequestDenied: () => reportDenial(deps), onError: reportSyncError }),
    [deps],
  );
  useEffect(
    () => deps.notifications.subscribeToTaps((notification) => openNotification(deps, notification).catch(reportError)),
    [deps],
  );
  return null;
}
