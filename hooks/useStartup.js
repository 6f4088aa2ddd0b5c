// Opens the database and reads what the first screen needs.
import { useEffect, useReducer, useState } from 'react';
import { getSharedDeps } from '../services/deps';
import { listDraftRoutes } from '../services/drafts';
import { deleteExportFiles } from '../services/exportFiles';
import { loadPreferences } from './usePreferences';

async function startApp(adapters) {
  try {
    const [deps] = await Promise.all([getSharedDeps(adapters), loadPreferences(adapters)]);
    deleteExportFiles(deps).catch((error) => console.warn('deleteExportFiles failed', error));
    return { deps, draftRoutes: await listDraftRoutes(deps) };
  } catch (error) {
    return { error };
  }
}

/** Returns `{ deps, draftRoutes, error, retry }`. Both deps and error are undefined until the first attempt ends. */
export default function useStartup(adapters) {
  const [result, setResult] = useState({});
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    startApp(adapters).then(setResult);
  }, [adapters, attemptCount]);
  return { ...result, retry };
}
