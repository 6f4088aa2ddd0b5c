// Handles Android's Back button while the component is mounted, before the navigator does.
// While the app is locked, the press passes on to the handler of LockGate.
import { useEffect, useEffectEvent } from 'react';
import { useIsAppLocked } from '../contexts/AppLockedContext';
import { useDeps } from '../contexts/DepsContext';

export default function useBackButton(onBack) {
  const { backButton } = useDeps();
  const isAppLocked = useIsAppLocked();
  const handleBack = useEffectEvent(() => {
    if (isAppLocked) return false;
    onBack?.();
    return true;
  });
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton]);
}
