// Whether the app is `active`, `inactive` or in the `background`.
import { AppState } from 'react-native';

export default function createAppStateAdapter() {
  return {
    getCurrentState: () => AppState.currentState,

    /** Returns the function that unsubscribes listener. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
