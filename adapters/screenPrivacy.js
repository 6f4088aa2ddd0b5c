// Android's FLAG_SECURE, which blanks the app switcher and blocks screenshots. iOS snapshots the cover of LockGate.
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export default function createScreenPrivacyAdapter() {
  const activeKeys = [];

  return {
    async setEnabled(isEnabled) {
      if (Platform.OS !== 'android') return;
      if (isEnabled) {
        // A recreated activity loses the flag, and the library ignores a key that is already active.
        const key = `screenPrivacy.${activeKeys.length}`;
        activeKeys.push(key);
        await preventScreenCaptureAsync(key);
      } else {
        await Promise.all(activeKeys.splice(0).map((key) => allowScreenCaptureAsync(key)));
      }
    },
  };
}
