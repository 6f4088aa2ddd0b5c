// Calls syncReminders after the launch and after every change that can affect a reminder.
import { subscribeToLockEnabled } from '../../lock/services/lockState';
import { syncReminders } from './reminderSync';

// Lets the queries and the transition of the visible screen finish first. Changes within the delay share one sync.
export const SYNC_DELAY_MS = 600;

/**
 * Returns the function that stops the syncing.
 * @param handlers.onRequestDenied Called when the owner denies the permission request.
 * @param handlers.onError Called with the first error of a series of failed syncs. The next change retries.
 */
export function startReminderAutoSync(deps, { onRequestDenied, onError }) {
  let timeoutId = null;
  let isFailing = false;

  async function runSync({ canRequestPermission = deps.appState.getCurrentState() !== 'background' } = {}) {
    clearTimeout(timeoutId);
    timeoutId = null;
    try {
      const { isRequestDenied } = await syncReminders(deps, { canRequestPermission });
      isFailing = false;
      if (isRequestDenied) onRequestDenied();
    } catch (error) {
      if (!isFailing) onError(error);
      isFailing = true;
    }
  }

  function scheduleSync() {
    timeoutId ??= setTimeout(() => runSync(), SYNC_DELAY_MS);
  }

  // Timers stop in the background, where the system can also end the process.
  function flushSync() {
    if (timeoutId !== null) runSync({ canRequestPermission: false });
  }

  const unsubscribeFunctions = [
    deps.database.subscribe(scheduleSync),
    deps.appState.subscribe((appState) => appState !== 'active' && flushSync()),
    subscribeToLockEnabled(deps, () => runSync()),
  ];
  scheduleSync();
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    flushSync();
  };
}
