// A simulated phone for the lock's tests: real files, two settable clocks, and a new process for each launch.
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { startAutoLock } from '../../features/lock/services/autoLock';
import { enableLock } from '../../features/lock/services/lockSettings';
import { getLockStore, loadLock } from '../../features/lock/services/lockState';
import { createEmitter } from '../../utils/async';
import { createTemporaryDirectory } from './testDeps';

export const PASSCODE = '049172';
export const WRONG_PASSCODE = '111111';

export function getLockStatus(deps) {
  return getLockStore(deps).getState().status;
}

export function createDevice(dataDirectory = createTemporaryDirectory()) {
  const times = { wallMs: new Date(2027, 0, 7, 11).getTime(), monotonicMs: 0 };

  /** Returns the adapters of a new process, whose monotonic clock starts at 0. They have no database. */
  function createAdapters() {
    times.monotonicMs = 0;
    return {
      ...createNodeAdapters({
        dataDirectory,
        getCurrentTime: () => new Date(times.wallMs),
        getMonotonicTimeMs: () => times.monotonicMs,
      }),
      appState: { ...createEmitter(), getCurrentState: () => 'active' },
      biometrics: { authenticate: jest.fn(async () => true) },
    };
  }

  return {
    dataDirectory,
    createAdapters,

    async launchApp(deps = createAdapters()) {
      startAutoLock(deps);
      await loadLock(deps);
      return deps;
    },

    advanceClocks(wallDurationMs, monotonicDurationMs = wallDurationMs) {
      times.wallMs += wallDurationMs;
      times.monotonicMs += monotonicDurationMs;
    },
  };
}

/** Resolves to `{ device, deps }`, where deps is the unlocked process that set PASSCODE. */
export async function createDeviceWithLock() {
  const device = createDevice();
  const deps = await device.launchApp();
  await enableLock(deps, { newPasscode: PASSCODE });
  return { device, deps };
}
