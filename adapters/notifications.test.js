import path from 'node:path';
import createNodeNotifications from '../dev/node/nodeNotifications';
import { EXPECTED_NOTIFICATIONS_CONTRACT, runNotificationsContract } from '../tests/support/notificationsContract';
import { createTemporaryDirectory } from '../tests/support/testDeps';
import createNotificationsAdapter from './notifications';

jest.mock('expo-notifications', () => require('../tests/support/expoNotificationsMock'));

const { simulator, ...expoNotifications } = jest.requireMock('expo-notifications');
const clock = { getCurrentTime: () => new Date() };
const buildNotification = (delayMs) => ({ identifier: 'id', title: 'Title', fireTimeMs: Date.now() + delayMs });

beforeEach(simulator.resetDevice);

it.each([
  ['device adapter', () => ({ ...createNotificationsAdapter(), simulator })],
  ['Node stand-in', () => createNodeNotifications(path.join(createTemporaryDirectory(), 'state.json'), clock)],
])('the %s meets the notifications contract', async (_, createNotifications) => {
  const notifications = createNotifications();
  const { tapNotification } = notifications.simulator;
  expect(await runNotificationsContract({ notifications, clock, tapNotification })).toEqual(
    EXPECTED_NOTIFICATIONS_CONTRACT,
  );
});

it('shows notifications while the app is in the foreground', async () => {
  const [[{ handleNotification }]] = expoNotifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('uses a date trigger only for a time at least 5 s away, and the channel always', async () => {
  const laterNotification = buildNotification(60_000);
  await createNotificationsAdapter().schedule(buildNotification(4000));
  await createNotificationsAdapter().schedule(laterNotification);
  expect(expoNotifications.scheduleNotificationAsync.mock.calls.slice(-2).map(([{ trigger }]) => trigger)).toEqual([
    { channelId: 'reminders' },
    { channelId: 'reminders', type: 'date', date: laterNotification.fireTimeMs },
  ]);
  expect([...simulator.device.channelIds]).toEqual(['reminders']);
});

it('resolves a denied request to false', async () => {
  expoNotifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  expect(await createNotificationsAdapter().requestPermission()).toBe(false);
});

it('rejects if the channel cannot be created, and creates it on the next call', async () => {
  const notifications = createNotificationsAdapter();
  expoNotifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Channel failure'));
  await expect(notifications.schedule(buildNotification(0))).rejects.toThrow('Channel failure');
  expect(await notifications.requestPermission()).toBe(true);
});

it('reports a cold-start tap once when it also reaches the listener', async () => {
  const notifications = createNotificationsAdapter();
  const listener = jest.fn();
  await notifications.schedule(buildNotification(0));
  simulator.tapNotification('id');
  const { lastResponse } = simulator.device;
  notifications.subscribeToTaps(listener);
  simulator.emitResponse(lastResponse);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(simulator.device.lastResponse).toBeNull();
});

it('omits presented notifications that it did not post', async () => {
  simulator.device.presentedNotifications.set('group', { request: { identifier: 'group', content: { data: null } } });
  expect(await createNotificationsAdapter().listPresented()).toEqual([]);
});
