import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import createNodeSecureStore from '../dev/node/nodeSecureStore';
import { EXPECTED_SECURE_STORE_CONTRACT, runSecureStoreContract } from '../tests/support/secureStoreContract';
import { createTemporaryDirectory } from '../tests/support/testDeps';
import createSecureStoreAdapter from './secureStore';

// The package's own functions check the arguments; a Map replaces the native storage.
jest.mock('expo-secure-store', () => {
  const actualModule = jest.requireActual('expo-secure-store');
  const values = new Map();
  const mockFunction = (functionName, accessValues) =>
    jest.fn((...parameters) => actualModule[functionName](...parameters).then(() => accessValues(...parameters)));
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: Symbol('WHEN_UNLOCKED_THIS_DEVICE_ONLY'),
    getItemAsync: mockFunction('getItemAsync', (key) => values.get(key) ?? null),
    setItemAsync: mockFunction('setItemAsync', (key, value) => values.set(key, value)),
    deleteItemAsync: mockFunction('deleteItemAsync', (key) => values.delete(key)),
  };
});

it.each([
  ['device adapter', createSecureStoreAdapter],
  ['Node stand-in', () => createNodeSecureStore(createTemporaryDirectory())],
])('the %s meets the secure store contract', async (_, createSecureStore) => {
  expect(await runSecureStoreContract(createSecureStore())).toEqual(EXPECTED_SECURE_STORE_CONTRACT);
});

it('binds an item to this phone, without requireAuthentication', async () => {
  await createSecureStoreAdapter().setItem('key', 'value');
  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
});

it('rejects a failed read instead of resolving to null', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(createSecureStoreAdapter().getItem('key')).rejects.toThrow('User interaction is not allowed');
});
