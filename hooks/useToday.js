// Today's date, which changes at midnight.
import { useSyncExternalStore } from 'react';
import { useDeps } from '../contexts/DepsContext';
import { getToday } from '../utils/dates';

export default function useToday() {
  const deps = useDeps();
  return useSyncExternalStore(deps.database.subscribe, () => getToday(deps));
}
