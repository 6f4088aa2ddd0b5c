// The seconds until the next passcode attempt is accepted, or 0.
import { useCallback, useSyncExternalStore } from 'react';
import { useDeps } from '../../../contexts/DepsContext';
import { getRetryDelayMs } from '../services/unlockService';
import useLockState from './useLockState';

const POLL_INTERVAL_MS = 250;

export default function useRetryCountdown() {
  const deps = useDeps();
  const hasDeadline = useLockState(deps).retryDeadlineMs > 0;
  const subscribe = useCallback(
    (listener) => {
      const intervalId = hasDeadline ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [hasDeadline],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(getRetryDelayMs(deps) / 1000));
}
