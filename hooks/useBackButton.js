// Handles Android's Back button while the component is mounted, before the navigator does.
import { useEffect, useEffectEvent } from 'react';
import { useDeps } from '../contexts/DepsContext';

export default function useBackButton(onBack) {
  const { backButton } = useDeps();
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton]);
}
