// Tells the components under the lock screen that they are covered.
import { createContext, useContext } from 'react';

export const AppLockedContext = createContext(false);

export function useIsAppLocked() {
  return useContext(AppLockedContext);
}
