// expo-notifications as it behaves on Android 13. The package's own parseTrigger interprets each trigger.
const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
const { AndroidImportance } = jest.requireActual('expo-notifications/build/NotificationChannelManager.types');
const { SchedulableTriggerInputTypes } = jest.requireActual('expo-notifications/build/Notifications.types');

const device = {};

function resetDevice() {
  Object.assign(device, {
    channelIds: new Set(),
    scheduledRequests: new Map(),
    presentedNotifications: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
    isGranted: false,
  });
}

function emitResponse(response) {
  device.lastResponse = response;
  device.responseListeners.forEach((listener) => listener(response));
}

function tapNotification(identifier) {
  const notification = device.presentedNotifications.get(identifier);
  device.presentedNotifications.delete(identifier);
  emitResponse({ notification });
}

const getPermissions = () => ({ granted: device.isGranted, status: device.isGranted ? 'granted' : 'denied' });

module.exports = {
  simulator: { device, resetDevice, emitResponse, tapNotification },
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (channelId) => device.channelIds.add(channelId)),
  getPermissionsAsync: async () => getPermissions(),

  requestPermissionsAsync: jest.fn(async () => {
    device.isGranted = device.channelIds.size > 0;
    return getPermissions();
  }),

  scheduleNotificationAsync: jest.fn(async ({ identifier, content, trigger: triggerInput }) => {
    const trigger = parseTrigger(triggerInput);
    const request = { identifier, content, trigger };
    if (trigger?.type !== 'date') device.presentedNotifications.set(identifier, { date: Date.now(), request });
    else if (trigger.timestamp > Date.now()) device.scheduledRequests.set(identifier, request);
    return identifier;
  }),

  cancelScheduledNotificationAsync: async (identifier) => device.scheduledRequests.delete(identifier),
  dismissNotificationAsync: async (identifier) => device.presentedNotifications.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...device.scheduledRequests.values()],
  getPresentedNotificationsAsync: async () => [...device.presentedNotifications.values()],
  getLastNotificationResponse: () => device.lastResponse,

  clearLastNotificationResponse() {
    device.lastResponse = null;
  },

  addNotificationResponseReceivedListener(listener) {
    device.responseListeners.add(listener);
    return { remove: () => device.responseListeners.delete(listener) };
  },
};
