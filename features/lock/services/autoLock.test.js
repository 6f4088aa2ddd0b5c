import { createDevice, createDeviceWithLock, getLockStatus } from '../../../tests/support/lockDevice';

function leaveApp({ device, deps }, appState, wallDurationMs, monotonicDurationMs) {
  deps.appState.emit(appState);
  device.advanceClocks(wallDurationMs, monotonicDurationMs);
}

function resumeApp({ deps }) {
  deps.appState.emit('active');
  return getLockStatus(deps);
}

it.each([
  ['Unlocked', 'just under 60 s', 59_999, 59_999],
  ['Locked', '60 s', 60_000, 60_000],
  ['Locked', '60 s during which the monotonic clock stopped', 60_000, 0],
  ['Locked', '60 s with the wall clock set back to hide them', 5000, 60_000],
  ['Locked', 'a wall clock set to before the app left', -1, 0],
])('is %s after %s in the background', async (expectedStatus, _, wallDurationMs, monotonicDurationMs) => {
  const context = await createDeviceWithLock();
  leaveApp(context, 'background', wallDurationMs, monotonicDurationMs);
  expect(resumeApp(context)).toBe(expectedStatus);
});

it('does not count inactive time', async () => {
  const context = await createDeviceWithLock();
  leaveApp(context, 'inactive', 120_000);
  expect(resumeApp(context)).toBe('Unlocked');
});

it('restarts the timeout when the app becomes active, and only then', async () => {
  const context = await createDeviceWithLock();
  leaveApp(context, 'background', 40_000);
  resumeApp(context);
  leaveApp(context, 'background', 40_000);
  expect(resumeApp(context)).toBe('Unlocked');

  leaveApp(context, 'background', 40_000);
  leaveApp(context, 'inactive', 0);
  leaveApp(context, 'background', 40_000);
  expect(resumeApp(context)).toBe('Locked');
});

it('does not lock without a passcode', async () => {
  const device = createDevice();
  const context = { device, deps: await device.launchApp() };
  leaveApp(context, 'background', 120_000);
  expect(resumeApp(context)).toBe('Unlocked');
});
