// Sets, changes and removes the lock. Every change to an existing lock takes currentPasscode.
import { AppError } from '../../../utils/errors';
import { createLockRecord, deleteLockRecord, writeLockRecord } from './lockRecord';
import { getLockStore, loadLock, selectIsLockEnabled } from './lockState';
import { createPasscodeHash } from './passcodeHash';
import { runWithPasscode, verifyPasscode } from './unlockService';

function updateLock(deps, currentPasscode, changes) {
  return runWithPasscode(deps, currentPasscode, async (previousRecord) => {
    const record = { ...previousRecord, ...changes };
    await writeLockRecord(deps, record);
    getLockStore(deps).setState({ record });
  });
}

/** The app stays unlocked until the next launch or background timeout. */
export async function enableLock(deps, { newPasscode }) {
  const passcodeHash = await createPasscodeHash(newPasscode);
  await loadLock(deps);
  const store = getLockStore(deps);
  await store.enqueue(async () => {
    if (selectIsLockEnabled(store.getState())) {
      throw new AppError('The lock is already enabled', { userMessage: 'The app lock is already on.' });
    }
    const record = { passcodeHash, isBiometricsEnabled: false, failedAttemptCount: 0, retryTimeMs: null };
    await createLockRecord(deps, record);
    store.setState({ record });
  });
}

export function disableLock(deps, { currentPasscode }) {
  return runWithPasscode(deps, currentPasscode, async () => {
    await deleteLockRecord(deps);
    getLockStore(deps).setState({ record: null, status: 'Unlocked' });
  });
}

export async function changePasscode(deps, { currentPasscode, newPasscode }) {
  await updateLock(deps, currentPasscode, { passcodeHash: await createPasscodeHash(newPasscode) });
}

/** Requires one successful recognition, which is also when iOS asks for the Face ID permission. */
export async function enableBiometrics(deps, { currentPasscode }) {
  await verifyPasscode(deps, currentPasscode);
  if (!(await deps.biometrics.authenticate({ promptMessage: 'Confirm that it is you', cancelLabel: 'Cancel' }))) {
    throw new AppError('biometrics.authenticate resolved to false', {
      userMessage: 'Face or fingerprint was not confirmed. Enter your passcode to try again.',
    });
  }
  await updateLock(deps, currentPasscode, { isBiometricsEnabled: true });
}

export function disableBiometrics(deps, { currentPasscode }) {
  return updateLock(deps, currentPasscode, { isBiometricsEnabled: false });
}
