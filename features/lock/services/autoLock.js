// Locks the app when it returns after LOCK_TIMEOUT_MS in the background.
import { LOCK_TIMEOUT_MS } from '../constants';
import { getLockStore, loadLock } from './lockState';

const subscribedStores = new WeakSet();

function readClocks({ clock }) {
  return { wallTimeMs: clock.getCurrentTime().getTime(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

// The wall clock can be set back, and the monotonic clock can stop while the phone sleeps, so either one suffices.
function hasTimedOut(startTimes, endTimes) {
  const wallDurationMs = endTimes.wallTimeMs - startTimes.wallTimeMs;
  const monotonicDurationMs = endTimes.monotonicTimeMs - startTimes.monotonicTimeMs;
  return wallDurationMs < 0 || Math.max(wallDurationMs, monotonicDurationMs) >= LOCK_TIMEOUT_MS;
}

/**
 * Follows deps.appState for the life of the process; a second call does nothing. It never unsubscribes, because Android
 * can destroy the activity, which unmounts every component, and keep the JavaScript runtime with its unlocked state.
 */
export function startAutoLock(deps) {
  const store = getLockStore(deps);
  if (subscribedStores.has(store)) return;
  subscribedStores.add(store);
  let backgroundTimes = null;

  function handleAppState(appState) {
    // iOS is `inactive` during Face ID and under the notification centre, which does not count as time away.
    if (appState === 'background') backgroundTimes ??= readClocks(deps);
    if (appState === 'background' || appState === 'inactive') {
      store.setState({ isAppActive: false });
      return;
    }

    const { record, status, timeoutCount } = store.getState();
    const isTimedOut = record !== null && backgroundTimes !== null && hasTimedOut(backgroundTimes, readClocks(deps));
    backgroundTimes = null;
    // One update, so that no frame is drawn between the cover and the lock screen.
    store.setState({ isAppActive: true, ...(isTimedOut && { status: 'Locked', timeoutCount: timeoutCount + 1 }) });
    // The Keychain is unreadable if iOS starts the app while the phone itself is locked.
    if (status === 'Unreadable') loadLock(deps);
  }

  handleAppState(deps.appState.getCurrentState());
  deps.appState.subscribe(handleAppState);
}
