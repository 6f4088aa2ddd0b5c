// Notifications in the state of the simulated phone. A permission request shows no prompt.
import createNotificationsStandIn from '../notificationsStandIn';
import { useDeviceStore } from './deviceStore';
import { clock } from './system';

const DELIVERY_INTERVAL_MS = 1000;

export const notifications = createNotificationsStandIn({
  store: useDeviceStore,
  clock,
  isPermissionDenied: () => useDeviceStore.getState().deniedPermissions.includes('notifications'),
});

setInterval(notifications.simulator.deliverDueNotifications, DELIVERY_INTERVAL_MS);
