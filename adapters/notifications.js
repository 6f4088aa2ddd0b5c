// Local notifications through expo-notifications. A notification is `{ identifier, title, body, fireTimeMs, data }`.
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const CHANNEL_ID = 'reminders';
// Android drops a date trigger that is past when it is registered, and iOS rejects it.
const MIN_TRIGGER_DELAY_MS = 5000;

// Without a handler, no notification shows while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android also lists notifications that the system or another library posted for the app; they have no payload. */
function toNotifications(requests) {
  return requests
    .filter(({ content }) => content.data?.payload)
    .map(({ identifier, content: { title, body, data } }) => ({
      identifier,
      title,
      body,
      ...JSON.parse(data.payload),
    }));
}

export default function createNotificationsAdapter() {
  let hasChannel = false;
  let lastResponseKey = null;

  async function createChannel() {
    if (hasChannel) return;
    await setNotificationChannelAsync(CHANNEL_ID, { name: 'Reminders', importance: AndroidImportance.HIGH });
    hasChannel = true;
  }

  return {
    // Android 13 reports the status `denied` before the first request too, so only `granted` is meaningful.
    isPermissionGranted: async () => (await getPermissionsAsync()).granted,

    /** Resolves to true if the permission is granted. Android 13 shows its prompt only once a channel exists. */
    async requestPermission() {
      await createChannel();
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },

    /** Replaces the scheduled notification with the same identifier. A past or imminent one is shown at once. */
    async schedule({ identifier, title, body, fireTimeMs, data }) {
      await createChannel();
      const isImmediate = fireTimeMs - Date.now() < MIN_TRIGGER_DELAY_MS;
      if (isImmediate) await cancelScheduledNotificationAsync(identifier);
      await scheduleNotificationAsync({
        identifier,
        // iOS reports a date trigger as an interval without its start, so the payload carries fireTimeMs.
        content: { title, body, sound: true, data: { payload: JSON.stringify({ fireTimeMs, data }) } },
        trigger: {
          channelId: CHANNEL_ID,
          ...(!isImmediate && { type: SchedulableTriggerInputTypes.DATE, date: fireTimeMs }),
        },
      });
    },

    cancel: (identifier) => cancelScheduledNotificationAsync(identifier),
    dismiss: (identifier) => dismissNotificationAsync(identifier),
    listScheduled: async () => toNotifications(await getAllScheduledNotificationsAsync()),
    listPresented: async () => toNotifications((await getPresentedNotificationsAsync()).map(({ request }) => request)),

    /** Calls listener(notification) once per tap, also for an earlier tap. Returns the function that unsubscribes. */
    subscribeToTaps(listener) {
      function handleResponse({ notification: { date, request } }) {
        clearLastNotificationResponse();
        const responseKey = `${request.identifier}:${date}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        toNotifications([request]).forEach((notification) => listener(notification));
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
