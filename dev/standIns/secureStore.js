// The secure store on localStorage. Like the iOS Keychain, it is separate from the app's files and database.
import createSecureStoreStandIn from '../secureStoreStandIn';
import { assertDiskNotFull, useDeviceStore } from './deviceStore';

const KEY_PREFIX = 'secureStore.';

function getStorage() {
  if (useDeviceStore.getState().isSecureStoreFailing) throw new Error('The secure store is unavailable');
  return localStorage;
}

export const secureStore = createSecureStoreStandIn({
  readValue: (key) => getStorage().getItem(KEY_PREFIX + key),
  writeValue(key, value) {
    assertDiskNotFull();
    getStorage().setItem(KEY_PREFIX + key, value);
  },
  deleteValue: (key) => getStorage().removeItem(KEY_PREFIX + key),
});
