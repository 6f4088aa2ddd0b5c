import { Platform } from 'react-native';
import createScreenPrivacyAdapter from './screenPrivacy';

const mockWindow = { isSecure: false };

// Like the package, the mock ignores a key that is active, and clears the flag only with the last key.
jest.mock('expo-screen-capture', () => {
  const activeKeys = new Set();
  return {
    async preventScreenCaptureAsync(key) {
      if (!activeKeys.has(key)) mockWindow.isSecure = true;
      activeKeys.add(key);
    },
    async allowScreenCaptureAsync(key) {
      activeKeys.delete(key);
      if (activeKeys.size === 0) mockWindow.isSecure = false;
    },
  };
});

afterEach(() => jest.restoreAllMocks());

it('sets FLAG_SECURE on Android, again on a recreated activity, and clears it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const screenPrivacy = createScreenPrivacyAdapter();
  await screenPrivacy.setEnabled(true);
  expect(mockWindow.isSecure).toBe(true);

  mockWindow.isSecure = false;
  await screenPrivacy.setEnabled(true);
  expect(mockWindow.isSecure).toBe(true);

  await screenPrivacy.setEnabled(false);
  expect(mockWindow.isSecure).toBe(false);
});

it('does not block screenshots on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createScreenPrivacyAdapter().setEnabled(true);
  expect(mockWindow.isSecure).toBe(false);
});
