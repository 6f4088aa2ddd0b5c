// The notification permission. A denial is remembered until the permission is granted, so the owner is asked once.
import { getDeviceState, setDeviceState } from '../../../services/settings';

const DENIAL_KEY = 'isNotificationPermissionDenied';

/** Resolves to `Granted`, `Denied` or, if a request is still to be made, `Undetermined`. */
export async function getReminderPermission(deps) {
  const isGranted = await deps.notifications.isPermissionGranted();
  const hasDenial = await getDeviceState(deps, DENIAL_KEY);
  if (!isGranted) return hasDenial ? 'Denied' : 'Undetermined';
  if (hasDenial) await setDeviceState(deps, DENIAL_KEY, false);
  return 'Granted';
}

/** Shows the system prompt, where the system still allows it, and resolves to true if the permission is granted. */
export async function requestReminderPermission(deps) {
  const isGranted = await deps.notifications.requestPermission();
  if (!isGranted) await setDeviceState(deps, DENIAL_KEY, true);
  return isGranted;
}
