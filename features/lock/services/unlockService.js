// Checks passcodes and biometrics, counts failed attempts, and unlocks.
import { AppError } from '../../../utils/errors';
import { MAX_FAILED_ATTEMPT_COUNT, RETRY_DELAY_MS } from '../constants';
import { writeLockRecord } from './lockRecord';
import { buildRecordState, getLockStore, loadLock } from './lockState';
import { matchesPasscodeHash } from './passcodeHash';

/** Returns the time until the next passcode attempt is accepted, or 0. */
export function getRetryDelayMs(deps) {
  return Math.max(Math.round(getLockStore(deps).getState().retryDeadlineMs - deps.clock.getMonotonicTimeMs()), 0);
}

// A full disk must not keep the owner out, so a failed write is only logged. The count in memory still applies.
async function setFailedAttemptCount(deps, failedAttemptCount) {
  const store = getLockStore(deps);
  const previousRecord = store.getState().record;
  if (previousRecord.failedAttemptCount === failedAttemptCount) return;
  const isDelayed = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  const retryTimeMs = isDelayed ? deps.clock.getMonotonicTimeMs() + RETRY_DELAY_MS : null;
  const record = { ...previousRecord, failedAttemptCount, retryTimeMs };
  await writeLockRecord(deps, record).catch((error) => console.warn('Storing failedAttemptCount failed', error));
  store.setState(buildRecordState(deps, record));
}

/**
 * Runs task(record) in the lock's queue if passcode is the current one. Every call counts as an attempt.
 * @throws {AppError} If passcode is wrong, or the retry delay has not ended.
 */
export async function runWithPasscode(deps, passcode, task) {
  await loadLock(deps);
  const store = getLockStore(deps);
  return store.enqueue(async () => {
    const { record, status } = store.getState();
    if (record === null) throw new Error(`No lock record is loaded; status is ${status}`);
    const retryDelayMs = getRetryDelayMs(deps);
    if (retryDelayMs > 0) {
      throw new AppError(`retryDelayMs must be 0, received ${retryDelayMs}`, {
        userMessage: 'Too many wrong passcodes. Wait, then try again.',
      });
    }
    const isMatch = await matchesPasscodeHash(passcode, record.passcodeHash);
    await setFailedAttemptCount(deps, isMatch ? 0 : record.failedAttemptCount + 1);
    if (!isMatch)
      throw new AppError('passcode does not match passcodeHash', { userMessage: 'Wrong passcode. Try again.' });
    return task(store.getState().record);
  });
}

export function verifyPasscode(deps, passcode) {
  return runWithPasscode(deps, passcode, () => undefined);
}

// A check that was suspended in the background past the timeout must not unlock for whoever opens the app next.
function unlockUnlessTimedOut(store, initialTimeoutCount) {
  if (store.getState().timeoutCount === initialTimeoutCount) store.setState({ status: 'Unlocked' });
}

export function unlockWithPasscode(deps, passcode) {
  const store = getLockStore(deps);
  const { timeoutCount } = store.getState();
  return runWithPasscode(deps, passcode, () => unlockUnlessTimedOut(store, timeoutCount));
}

/** Shows the system prompt, unless biometrics are disabled or the retry delay has not ended, and unlocks on a match. */
export async function unlockWithBiometrics(deps) {
  const store = getLockStore(deps);
  const { record, timeoutCount } = store.getState();
  if (!record?.isBiometricsEnabled || getRetryDelayMs(deps) > 0) return;
  const isMatch = await deps.biometrics.authenticate({
    promptMessage: 'Unlock Plinthbook',
    cancelLabel: 'Use passcode',
  });
  if (!isMatch) return;
  await store.enqueue(() => setFailedAttemptCount(deps, 0));
  unlockUnlessTimedOut(store, timeoutCount);
}
