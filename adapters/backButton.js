// Android's Back button. The newest handler runs first and consumes the press by returning true.
import { BackHandler } from 'react-native';

export default function createBackButtonAdapter() {
  return {
    /** Returns the function that unsubscribes handler. */
    subscribe(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },

    /** Leaves the app, as a press that no handler consumes does. */
    exitApp: () => BackHandler.exitApp(),
  };
}
