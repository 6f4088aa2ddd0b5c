// The interface and the argument checks of adapters/secureStore.js, without encryption.

const KEY_PATTERN = /^[\w.-]+$/;

function validateKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received "${key}"`);
  return key;
}

/** @param storage Synchronous `readValue(key)`, `writeValue(key, value)` and `deleteValue(key)`. */
export default function createSecureStoreStandIn(storage) {
  return {
    getItem: async (key) => storage.readValue(validateKey(key)),
    async setItem(key, value) {
      if (typeof value !== 'string') throw new Error(`value must be a string, received ${typeof value}`);
      storage.writeValue(validateKey(key), value);
    },
    deleteItem: async (key) => storage.deleteValue(validateKey(key)),
  };
}
