// State of the simulated phone. The dev panel and the browser tests change it; the stand-ins obey it.
import { create } from 'zustand';
import { PermissionDeniedError } from '../../utils/errors';
import { INITIAL_NOTIFICATION_STATE } from '../notificationsStandIn';

const STORAGE_KEY = 'simulatedDevice';
const MAX_EVENT_COUNT = 50;

export const useDeviceStore = create(() => ({
  clockOffsetMs: 0,
  monotonicOffsetMs: 0,
  biometricsOutcome: 'Match',
  biometricsPromptCount: 0,
  isSecureStoreFailing: false,
  deniedPermissions: [],
  isDiskFull: false,
  isWhatsAppMissing: false,
  events: [],
  ...INITIAL_NOTIFICATION_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  appState: 'active',
  isScreenPrivacyEnabled: false,
}));

useDeviceStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

/** Records something that left the app, such as an opened link or a shared file. */
export function logDeviceEvent(type, detail) {
  useDeviceStore.setState(({ events }) => ({ events: [...events, { type, detail }].slice(-MAX_EVENT_COUNT) }));
}

/** A negative durationMs sets the wall clock back and leaves the monotonic clock unchanged. */
function advanceClock(durationMs) {
  useDeviceStore.setState(({ clockOffsetMs, monotonicOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + durationMs,
    monotonicOffsetMs: monotonicOffsetMs + Math.max(durationMs, 0),
  }));
}

/** Sends the app to the background, advances the clock by durationMs and brings the app back. */
export function backgroundApp(durationMs) {
  useDeviceStore.setState({ appState: 'background' });
  advanceClock(durationMs);
  useDeviceStore.setState({ appState: 'active' });
}

export function assertPermissionGranted(permission) {
  if (useDeviceStore.getState().deniedPermissions.includes(permission)) throw new PermissionDeniedError(permission);
}

export function assertDiskNotFull() {
  if (useDeviceStore.getState().isDiskFull) throw new Error('database or disk is full');
}
