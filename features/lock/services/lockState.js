// The in-memory state of the lock. No function here needs the database, so deps may hold only the adapters.
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../../utils/async';
import { RETRY_DELAY_MS } from '../constants';
import { readLockRecord } from './lockRecord';

const INITIAL_STATE = {
  // Loading, Unreadable, Locked or Unlocked. An app with no lock is Unlocked and has a null record.
  status: 'Loading',
  record: null,
  // The monotonic time at which the retry delay ends.
  retryDeadlineMs: 0,
  // How often the background timeout has expired.
  timeoutCount: 0,
  isAppActive: true,
};

const storesBySecureStore = new WeakMap();

/** Returns the zustand store of deps. Its enqueue(task) serializes the reads and writes of the record. */
export function getLockStore({ secureStore }) {
  if (!storesBySecureStore.has(secureStore)) {
    storesBySecureStore.set(secureStore, { ...createStore(() => INITIAL_STATE), enqueue: createTaskQueue() });
  }
  return storesBySecureStore.get(secureStore);
}

/** Returns the state fields that follow from record. The delay is capped, because a reboot resets the clock. */
export function buildRecordState({ clock }, record) {
  return { record, retryDeadlineMs: Math.min(record?.retryTimeMs ?? 0, clock.getMonotonicTimeMs() + RETRY_DELAY_MS) };
}

/** Reads the record unless it has been read. A failure sets the status Unreadable, and the next call tries again. */
export function loadLock(deps) {
  const store = getLockStore(deps);
  return store.enqueue(async () => {
    if (isRecordLoaded(store.getState())) return;
    try {
      const record = await readLockRecord(deps);
      store.setState({ status: record ? 'Locked' : 'Unlocked', ...buildRecordState(deps, record) });
    } catch (error) {
      console.warn('readLockRecord failed', error);
      store.setState({ status: 'Unreadable' });
    }
  });
}

function isRecordLoaded({ status }) {
  return status === 'Locked' || status === 'Unlocked';
}

/** A lock counts as enabled until the record proves otherwise. */
export function selectIsLockEnabled(state) {
  return state.record !== null || !isRecordLoaded(state);
}

/** Resolves to true if a passcode is set, or if the record is unreadable. */
export async function isLockEnabled(deps) {
  await loadLock(deps);
  return selectIsLockEnabled(getLockStore(deps).getState());
}

/** Calls listener(isEnabled) when the result of isLockEnabled changes. Returns the function that unsubscribes. */
export function subscribeToLockEnabled(deps, listener) {
  return getLockStore(deps).subscribe((state, previousState) => {
    const isEnabled = selectIsLockEnabled(state);
    if (previousState.status !== 'Loading' && isEnabled !== selectIsLockEnabled(previousState)) listener(isEnabled);
  });
}

/** Resolves when the app is unlocked, which is at once if it already is or has no lock. */
export async function waitUntilUnlocked(deps) {
  await loadLock(deps);
  const store = getLockStore(deps);
  if (store.getState().status === 'Unlocked') return;
  await new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ status }) => {
      if (status !== 'Unlocked') return;
      unsubscribe();
      resolve();
    });
  });
}
