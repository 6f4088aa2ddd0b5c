// Notifications under Node. Their state is a JSON file, so that it outlives the app as it does on a phone.
import fs from 'node:fs';
import { createStore } from 'zustand/vanilla';
import createNotificationsStandIn, { INITIAL_NOTIFICATION_STATE } from '../notificationsStandIn';

export default function createNodeNotifications(statePath, clock) {
  const store = createStore(() =>
    fs.existsSync(statePath) ? JSON.parse(fs.readFileSync(statePath, 'utf8')) : INITIAL_NOTIFICATION_STATE,
  );
  store.subscribe((state) => fs.writeFileSync(statePath, JSON.stringify(state)));
  return createNotificationsStandIn({ store, clock });
}
