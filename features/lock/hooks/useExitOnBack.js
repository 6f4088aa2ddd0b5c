// While isEnabled, Android's Back button leaves the app and reaches no descendant of the calling component.
import { useEffect } from 'react';
import { useDeps } from '../../../contexts/DepsContext';

export default function useExitOnBack(isEnabled) {
  const { backButton } = useDeps();
  // The newest handler runs first, and a parent's effect runs after its children's. With no dependency array, this
  // handler also precedes that of a navigator that a later render mounts.
  useEffect(() => {
    if (!isEnabled) return undefined;
    return backButton.subscribe(() => {
      backButton.exitApp();
      return true;
    });
  });
}
