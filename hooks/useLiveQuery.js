// Reads from the database and keeps the result current.
import { NavigationContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { useContext, useEffect, useReducer, useState } from 'react';
import { useDeps } from '../contexts/DepsContext';
import { createBarrier } from '../utils/async';

// The queries of a screen publish their results together, so that it renders once, with totals and rows that agree.
const settleTogether = createBarrier();

/**
 * Runs query(deps, ...parameters), again after each commit while the screen is visible, and on return to a screen
 * that missed one. While it runs again, the previous data stays, and an equal result causes no render.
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
    let publishedResult;

    async function readResult() {
      try {
        return {
          data: await query(deps, ...JSON.parse(parametersJson)),
          parametersJson,
          isLoading: false,
          error: null,
        };
      } catch (error) {
        return { data: undefined, isLoading: false, error };
      }
    }

    async function refreshResult() {
      if (isRunning) return;
      isRunning = true;
      while (isStale && isActive) {
        isStale = false;
        const nextResult = await settleTogether(readResult());
        if (isActive && !isDeepEqual(nextResult, publishedResult)) {
          publishedResult = nextResult;
          setResult(nextResult);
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
