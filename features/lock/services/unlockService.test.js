import { PASSCODE, WRONG_PASSCODE, createDeviceWithLock, getLockStatus } from '../../../tests/support/lockDevice';
import { enableBiometrics } from './lockSettings';
import { getRetryDelayMs, unlockWithBiometrics, unlockWithPasscode } from './unlockService';

const DAY_MS = 86_400_000;

let device;
let deps;

async function submitWrongPasscodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(unlockWithPasscode(deps, WRONG_PASSCODE)).rejects.toThrow('does not match');
  }
}

/** Starts a new process without a reboot, so the monotonic clock keeps its value. */
function restartApp() {
  const uptimeMs = deps.clock.getMonotonicTimeMs();
  const adapters = device.createAdapters();
  device.advanceClocks(0, uptimeMs);
  return device.launchApp(adapters);
}

beforeEach(async () => {
  ({ device } = await createDeviceWithLock());
  deps = await device.launchApp();
});

afterEach(() => jest.restoreAllMocks());

describe('retry delay', () => {
  it('starts at the fifth wrong passcode and refuses the right one for 30 s', async () => {
    await submitWrongPasscodes(4);
    expect(getRetryDelayMs(deps)).toBe(0);
    await submitWrongPasscodes(1);
    device.advanceClocks(29_999);
    await expect(unlockWithPasscode(deps, PASSCODE)).rejects.toThrow('retryDelayMs must be 0, received 1');
    expect(getLockStatus(deps)).toBe('Locked');
    device.advanceClocks(1);
    await unlockWithPasscode(deps, PASSCODE);
    expect(getLockStatus(deps)).toBe('Unlocked');
  });

  it('follows each later wrong passcode, until the right one resets the count', async () => {
    await submitWrongPasscodes(5);
    device.advanceClocks(30_000);
    await submitWrongPasscodes(1);
    expect(getRetryDelayMs(deps)).toBe(30_000);
    device.advanceClocks(30_000);
    await unlockWithPasscode(deps, PASSCODE);
    deps = await device.launchApp();
    await submitWrongPasscodes(4);
    expect(getRetryDelayMs(deps)).toBe(0);
  });

  it('keeps the count and the delay across restarts', async () => {
    await submitWrongPasscodes(3);
    deps = await device.launchApp();
    await submitWrongPasscodes(2);
    device.advanceClocks(10_000);
    expect(getRetryDelayMs(await restartApp())).toBe(20_000);
    device.advanceClocks(20_000);
    expect(getRetryDelayMs(await restartApp())).toBe(0);
  });

  it('ignores a wall clock that is set forward, also across a restart and a reboot', async () => {
    await submitWrongPasscodes(5);
    device.advanceClocks(DAY_MS, 1000);
    expect(getRetryDelayMs(deps)).toBe(29_000);
    expect(getRetryDelayMs(await restartApp())).toBe(29_000);
    expect(getRetryDelayMs(await device.launchApp())).toBe(30_000);
  });

  it('lasts at most 30 s after a reboot', async () => {
    device.advanceClocks(DAY_MS);
    await submitWrongPasscodes(5);
    deps = await device.launchApp();
    expect(getRetryDelayMs(deps)).toBe(30_000);
    device.advanceClocks(30_000);
    expect(getRetryDelayMs(deps)).toBe(0);
  });

  it('counts concurrent attempts one at a time', async () => {
    const passcodes = [...Array(5).fill(WRONG_PASSCODE), PASSCODE];
    await Promise.allSettled(passcodes.map((passcode) => unlockWithPasscode(deps, passcode)));
    expect(getLockStatus(deps)).toBe('Locked');
  });

  it('applies on a full disk, and the right passcode still unlocks', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(deps.secureStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await submitWrongPasscodes(5);
    expect(getRetryDelayMs(deps)).toBe(30_000);
    device.advanceClocks(30_000);
    await unlockWithPasscode(deps, PASSCODE);
    expect(getLockStatus(deps)).toBe('Unlocked');
  });
});

describe('unlockWithBiometrics', () => {
  it('does not prompt unless biometrics are enabled', async () => {
    await unlockWithBiometrics(deps);
    expect(deps.biometrics.authenticate).not.toHaveBeenCalled();
    expect(getLockStatus(deps)).toBe('Locked');
  });

  it('stays locked without a match; a match unlocks and resets the count', async () => {
    await enableBiometrics(deps, { currentPasscode: PASSCODE });
    await submitWrongPasscodes(4);
    deps.biometrics.authenticate.mockResolvedValueOnce(false);
    await unlockWithBiometrics(deps);
    expect(getLockStatus(deps)).toBe('Locked');
    await unlockWithBiometrics(deps);
    expect(getLockStatus(deps)).toBe('Unlocked');
    await submitWrongPasscodes(1);
    expect(getRetryDelayMs(deps)).toBe(0);
  });

  it('does not skip the retry delay', async () => {
    await enableBiometrics(deps, { currentPasscode: PASSCODE });
    await submitWrongPasscodes(5);
    await unlockWithBiometrics(deps);
    expect(getLockStatus(deps)).toBe('Locked');
  });
});

it.each([unlockWithPasscode, unlockWithBiometrics])(
  '%p does not unlock if the timeout expires during the check',
  async (unlockApp) => {
    await enableBiometrics(deps, { currentPasscode: PASSCODE });
    const pendingUnlock = unlockApp(deps, PASSCODE);
    deps.appState.emit('background');
    device.advanceClocks(60_000);
    deps.appState.emit('active');
    await pendingUnlock;
    expect(getLockStatus(deps)).toBe('Locked');
  },
);
