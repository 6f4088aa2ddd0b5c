// Storage of the UI preferences, as one JSON object. It also works in a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'preferences';

export default function createPreferencesAdapter() {
  return {
    readPreferences: async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? {},
    writePreferences: (preferences) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences)),
  };
}
