// Gives components the application dependencies. Until the database is open, the value holds only the adapters.
import { createContext, useContext } from 'react';

export const DepsContext = createContext(null);

export function useDeps() {
  return useContext(DepsContext);
}
