// Reruns live queries when the date changes and when the app returns to the foreground.
import { useEffect } from 'react';
import { useDeps } from '../contexts/DepsContext';
import { getToday } from '../utils/dates';

const DATE_CHECK_INTERVAL_MS = 30_000;

export default function useQueryRefresh() {
  const deps = useDeps();
  useEffect(() => {
    let lastDate = getToday(deps);
    const refreshQueries = () => {
      lastDate = getToday(deps);
      deps.database.notifySubscribers({ isCommit: false });
    };
    const intervalId = setInterval(() => getToday(deps) !== lastDate && refreshQueries(), DATE_CHECK_INTERVAL_MS);
    const unsubscribe = deps.appState.subscribe((appState) => appState === 'active' && refreshQueries());
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [deps]);
}
