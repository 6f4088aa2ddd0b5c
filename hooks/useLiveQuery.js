// Reads from the database and keeps the result current.
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useReducer, useState } from 'react';
import { useDeps } from '../contexts/DepsContext';

/**
 * Runs query(deps, ...parameters), again after each commit while the screen is visible, and on return to a screen
 * that missed one. While it runs again, the previous data stays.
 * @param query A module-level function.
 * @param parameters JSON values; an undefined one arrives as null.
 * @returns `{ data, isLoading, error, reload, parametersJson }`; the last identifies the parameters of data.
 */
export default function useLiveQuery(query, ...parameters) {
  const deps = useDeps();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState({ data: undefined, isLoading: true, error: null });
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);
  const parametersJson = JSON.stringify(parameters);

  useEffect(() => {
    let isActive = true;
    let isRunning = false;
    let isStale = true;

    async function refreshResult() {
      if (isRunning) return;
      isRunning = true;
      while (isStale && isActive) {
        isStale = false;
        try {
          const data = await query(deps, ...JSON.parse(parametersJson));
          if (isActive) setResult({ data, parametersJson, isLoading: false, error: null });
        } catch (error) {
          if (isActive) setResult({ data: undefined, isLoading: false, error });
        }
      }
      isRunning = false;
    }

    refreshResult();
    const unsubscribeFromFocus = navigation?.addListener('focus', refreshResult);
    const unsubscribeFromCommits = deps.database.subscribe(() => {
      isStale = true;
      if (navigation?.isFocused() ?? true) refreshResult();
    });
    return () => {
      isActive = false;
      unsubscribeFromFocus?.();
      unsubscribeFromCommits();
    };
  }, [deps, navigation, query, parametersJson, reloadCount]);

  return { ...result, reload };
}
