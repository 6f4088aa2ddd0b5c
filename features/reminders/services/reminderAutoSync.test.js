import { PASSCODE } from '../../../tests/support/lockDevice';
import { createTestDeps } from '../../../tests/support/testDeps';
import { createEmitter } from '../../../utils/async';
import { createHouse } from '../../houses/services/houseService';
import { enableLock } from '../../lock/services/lockSettings';
import { SYNC_DELAY_MS, startReminderAutoSync } from './reminderAutoSync';
import { syncReminders } from './reminderSync';

jest.mock('./reminderSync', () => ({ syncReminders: jest.fn() }));

let deps;
let handlers;
let stopSync;

async function syncAfterChange() {
  deps.database.notifySubscribers({ isCommit: false });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
}

beforeEach(async () => {
  deps = { ...(await createTestDeps()), appState: { ...createEmitter(), getCurrentState: () => 'active' } };
  handlers = { onRequestDenied: jest.fn(), onError: jest.fn() };
  syncReminders.mockReset().mockResolvedValue({ isRequestDenied: false });
  jest.useFakeTimers();
  stopSync = startReminderAutoSync(deps, handlers);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

it('delays the sync after the launch, and runs one for a burst of commits', async () => {
  expect(syncReminders).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  for (const name of ['First', 'Second', 'Third']) await createHouse(deps, { name });
  expect(syncReminders).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10 * SYNC_DELAY_MS);
  expect(syncReminders).toHaveBeenCalledTimes(2);
});

it('runs a pending sync at once, without a permission request, when the app leaves the foreground', () => {
  deps.appState.emit('inactive');
  deps.appState.emit('background');
  expect(syncReminders.mock.calls.map(([, options]) => options)).toEqual([{ canRequestPermission: false }]);
});

it('syncs at once when the lock is enabled', async () => {
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  jest.useRealTimers();
  await enableLock(deps, { newPasscode: PASSCODE });
  expect(syncReminders).toHaveBeenCalledTimes(2);
});

it('reports the first error of each series of failures', async () => {
  syncReminders.mockRejectedValue(new Error('Sync failure'));
  await syncAfterChange();
  await syncAfterChange();
  expect(handlers.onError).toHaveBeenCalledTimes(1);
  syncReminders.mockResolvedValueOnce({ isRequestDenied: false });
  await syncAfterChange();
  await syncAfterChange();
  expect(handlers.onError).toHaveBeenCalledTimes(2);
});
