// Opens the dialer, the messaging app and the system settings.
import { openSettings, openURL } from 'expo-linking';

export default function createLinksAdapter() {
  return {
    /** Rejects if no app handles url. */
    openUrl: (url) => openURL(url),
    openSettings: () => openSettings(),
  };
}
