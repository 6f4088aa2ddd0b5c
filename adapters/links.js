// Opens the dialer, the messaging app and the system settings.
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

export default function createLinksAdapter() {
  return {
    /** Rejects if no app handles url. */
    async openUrl(url) {
      try {
        await openURL(url);
      } catch (error) {
        // Every iPhone has a dialer, so this rejection means that the call prompt was cancelled.
        if (!(Platform.OS === 'ios' && url.startsWith('tel:'))) throw error;
      }
    },
    openSettings: () => openSettings(),
  };
}
