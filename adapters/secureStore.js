// Strings in the iOS Keychain or under an Android Keystore key. On iOS they outlive the installation.
import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const ITEM_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export default function createSecureStoreAdapter() {
  return {
    /** Resolves to null if key has no value. Every method rejects a key that does not match `[\w.-]+`. */
    getItem: (key) => getItemAsync(key, ITEM_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, ITEM_OPTIONS),
    deleteItem: (key) => deleteItemAsync(key, ITEM_OPTIONS),
  };
}
