// Suspends the screen timeout.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'longTask';

export default function createKeepAwakeAdapter() {
  return {
    setEnabled: (isEnabled) => (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
  };
}
