// Opens the database and reads what the first screen needs.
import { useEffect, useReducer, useState } from 'react';
import { getSharedDeps } from '../services/deps';
import { listDraftRoutes } from '../services/drafts';
import { deleteExportFiles, deletePickedFiles } from '../services/exportFiles';
import { loadPreferences } from './usePreferences';

async function startApp(adapters, loadTabsRoute) {
  // This comes first, because a leftover backup can occupy the space that opening the database needs.
  await Promise.all([deleteExportFiles(adapters), deletePickedFiles(adapters)]).catch((error) =>
    console.warn('Deleting temporary files failed', error),
  );
  try {
    const [deps] = await Promise.all([getSharedDeps(adapters), loadPreferences(adapters)]);
    return { deps, tabsRoute: await loadTabsRoute(deps), draftRoutes: await listDraftRoutes(deps) };
  } catch (error) {
    return { error };
  }
}

/** Returns `{ deps, tabsRoute, draftRoutes, error, retry }`. deps and error are undefined until the first attempt ends. */
export default function useStartup(adapters, loadTabsRoute) {
  const [result, setResult] = useState({});
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    startApp(adapters, loadTabsRoute).then(setResult);
  }, [adapters, loadTabsRoute, attemptCount]);
  return { ...result, retry };
}
