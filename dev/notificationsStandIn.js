// The interface of adapters/notifications.js on a simulated notification centre.
import { createEmitter } from '../utils/async';

// iOS keeps this many scheduled notifications and drops the latest ones.
const MAX_SCHEDULED_COUNT = 64;
const MAX_DELIVERED_COUNT = 100;

export const INITIAL_NOTIFICATION_STATE = {
  scheduledNotifications: [],
  // Every delivery, oldest first. isPresented is false once it has been tapped, dismissed or replaced.
  deliveredNotifications: [],
  // A tapped notification that no subscriber has received yet.
  tappedNotification: null,
  notificationPermissionRequestCount: 0,
};

/** @param options.store Synchronous `getState()` and `setState(changes)` over INITIAL_NOTIFICATION_STATE. */
export default function createNotificationsStandIn({ store, clock, isPermissionDenied = () => false }) {
  const tapEmitter = createEmitter();
  const isPermissionGranted = () => store.getState().notificationPermissionRequestCount > 0 && !isPermissionDenied();

  function dismissNotification(identifier) {
    const deliveredNotifications = store
      .getState()
      .deliveredNotifications.map((entry) =>
        entry.identifier === identifier ? { ...entry, isPresented: false } : entry,
      );
    store.setState({ deliveredNotifications });
  }

  function cancelNotification(identifier) {
    const { scheduledNotifications } = store.getState();
    store.setState({
      scheduledNotifications: scheduledNotifications.filter((entry) => entry.identifier !== identifier),
    });
  }

  /** Delivers the scheduled notifications whose time has come, and returns the resulting state. */
  function deliverDueNotifications() {
    const currentTimeMs = clock.getCurrentTime().getTime();
    for (const notification of store.getState().scheduledNotifications) {
      if (notification.fireTimeMs > currentTimeMs) break;
      cancelNotification(notification.identifier);
      if (!isPermissionGranted()) continue;
      dismissNotification(notification.identifier);
      const deliveries = [...store.getState().deliveredNotifications, { ...notification, isPresented: true }];
      store.setState({ deliveredNotifications: deliveries.slice(-MAX_DELIVERED_COUNT) });
    }
    return store.getState();
  }

  /** Records a tap without telling the subscribers, as when the app is not running. */
  function queueTap(identifier) {
    const delivery = deliverDueNotifications().deliveredNotifications.findLast(
      (entry) => entry.identifier === identifier,
    );
    if (!delivery) throw new Error(`No delivered notification has the identifier ${identifier}`);
    const { isPresented, ...tappedNotification } = delivery;
    dismissNotification(identifier);
    store.setState({ tappedNotification });
  }

  return {
    isPermissionGranted: async () => isPermissionGranted(),

    async requestPermission() {
      store.setState({ notificationPermissionRequestCount: store.getState().notificationPermissionRequestCount + 1 });
      return isPermissionGranted();
    },

    async schedule(notification) {
      const scheduledNotifications = store
        .getState()
        .scheduledNotifications.filter((entry) => entry.identifier !== notification.identifier)
        .concat(notification)
        .sort((left, right) => left.fireTimeMs - right.fireTimeMs)
        .slice(0, MAX_SCHEDULED_COUNT);
      store.setState({ scheduledNotifications });
      deliverDueNotifications();
    },

    cancel: async (identifier) => cancelNotification(identifier),
    dismiss: async (identifier) => dismissNotification(identifier),
    listScheduled: async () => deliverDueNotifications().scheduledNotifications,
    listPresented: async () =>
      deliverDueNotifications().deliveredNotifications.flatMap(({ isPresented, ...notification }) =>
        isPresented ? [notification] : [],
      ),

    subscribeToTaps(listener) {
      function consumeTap() {
        const { tappedNotification } = store.getState();
        if (!tappedNotification) return;
        store.setState({ tappedNotification: null });
        listener(tappedNotification);
      }

      consumeTap();
      return tapEmitter.subscribe(consumeTap);
    },

    // The actions of the phone and its owner, for tests and the dev panel.
    simulator: {
      deliverDueNotifications,
      listDelivered: () => deliverDueNotifications().deliveredNotifications,
      queueTap,
      tapNotification(identifier) {
        queueTap(identifier);
        tapEmitter.emit();
      },
    },
  };
}
