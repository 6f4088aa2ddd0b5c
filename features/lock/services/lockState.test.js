import { PASSCODE, createDevice, createDeviceWithLock, getLockStatus } from '../../../tests/support/lockDevice';
import { createTestDeps } from '../../../tests/support/testDeps';
import { yieldToEventLoop } from '../../../utils/async';
import { changePasscode, disableLock, enableLock } from './lockSettings';
import { isLockEnabled, subscribeToLockEnabled, waitUntilUnlocked } from './lockState';
import { unlockWithPasscode } from './unlockService';

const RECORD_KEY = 'plinthbook.lock';

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  it('has no lock after a reinstall that keeps the Keychain', async () => {
    const { device, deps } = await createDeviceWithLock();
    await deps.files.remove(deps.files.documentDirectoryUri);
    expect(await deps.secureStore.getItem(RECORD_KEY)).not.toBeNull();
    expect(getLockStatus(await device.launchApp())).toBe('Unlocked');
    expect(await deps.secureStore.getItem(RECORD_KEY)).toBeNull();
  });

  it('has no lock after a reinstall even if the secure store fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { device } = await createDeviceWithLock();
    const deps = device.createAdapters();
    await deps.files.remove(deps.files.documentDirectoryUri);
    jest.spyOn(deps.secureStore, 'deleteItem').mockRejectedValue(new Error('Keychain failure'));
    expect(getLockStatus(await device.launchApp(deps))).toBe('Unlocked');
    expect(getLockStatus(await device.launchApp())).toBe('Unlocked');
  });

  it('has no lock if the files exist without the hash', async () => {
    const { device, deps } = await createDeviceWithLock();
    await deps.secureStore.deleteItem(RECORD_KEY);
    expect(getLockStatus(await device.launchApp())).toBe('Unlocked');
  });

  it('does not unlock after a read error, and reads again when the app becomes active', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { device } = await createDeviceWithLock();
    const deps = device.createAdapters();
    jest.spyOn(deps.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain failure'));
    expect(getLockStatus(await device.launchApp(deps))).toBe('Unreadable');
    deps.appState.emit('active');
    await yieldToEventLoop();
    expect(getLockStatus(deps)).toBe('Locked');
  });

  it.each(['', '{"passcodeHash"', '{}', 'null'])('counts the malformed record %j as a lock', async (recordJson) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { device, deps } = await createDeviceWithLock();
    await deps.secureStore.setItem(RECORD_KEY, recordJson);
    const restartedDeps = await device.launchApp();
    expect(getLockStatus(restartedDeps)).toBe('Unreadable');
    expect(await isLockEnabled(restartedDeps)).toBe(true);
  });
});

it('subscribeToLockEnabled reports only enabling and disabling, until it is unsubscribed', async () => {
  const deps = createDevice().createAdapters();
  const listener = jest.fn();
  const unsubscribe = subscribeToLockEnabled({ ...deps }, listener);
  expect(await isLockEnabled(deps)).toBe(false);
  await enableLock(deps, { newPasscode: '1234' });
  await changePasscode(deps, { currentPasscode: '1234', newPasscode: PASSCODE });
  expect(await isLockEnabled(deps)).toBe(true);
  await disableLock(deps, { currentPasscode: PASSCODE });
  unsubscribe();
  await enableLock(deps, { newPasscode: PASSCODE });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

describe('waitUntilUnlocked', () => {
  it('resolves without a lock', async () => {
    await expect(waitUntilUnlocked(await createTestDeps())).resolves.toBeUndefined();
  });

  it('waits for the passcode, also when it is called before the record is read', async () => {
    const deps = (await createDeviceWithLock()).device.createAdapters();
    const onUnlocked = jest.fn();
    const pendingWait = waitUntilUnlocked(deps).then(onUnlocked);
    await yieldToEventLoop();
    expect(onUnlocked).not.toHaveBeenCalled();
    await unlockWithPasscode(deps, PASSCODE);
    await pendingWait;
    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });
});
