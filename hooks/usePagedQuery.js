// A live query over a keyset-paginated list.
import { useCallback, useMemo, useRef, useState } from 'react';
import { PAGE_SIZE } from '../constants/limits';
import { useDeps } from '../contexts/DepsContext';
import { reportError } from '../contexts/overlays';
import { createTaskQueue } from '../utils/async';
import { EMPTY_WINDOW, RETAINED_PAGE_COUNT, appendPage, prependPage, reloadWindow } from './pageWindow';
import useLiveQuery from './useLiveQuery';

const createPageReader = (deps, listPage, filterJson) => (cursor) =>
  listPage(deps, { ...JSON.parse(filterJson), cursor, limit: PAGE_SIZE });

/**
 * Returns the result of useLiveQuery with the loaded rows as data, and `loadNext`, `loadPrevious` and `canDropPages` for
 * QueryList. Only the pages around the scroll position stay loaded, and a commit reloads only those.
 * @param listPage Takes deps and `{ ...filter, cursor, limit }`, and resolves to `{ rows, nextCursor }`.
 */
export default function usePagedQuery(listPage, filter) {
  const deps = useDeps();
  // Reloads and extensions take turns, so that each starts from the result of the last.
  const [enqueue] = useState(createTaskQueue);
  const latestWindow = useRef(null);
  const [extendedWindow, setExtendedWindow] = useState(null);

  const reloadPages = useCallback(
    (deps, filterJson) =>
      enqueue(async () => {
        const staleWindow = latestWindow.current?.filterJson === filterJson ? latestWindow.current : EMPTY_WINDOW;
        const pageWindow = await reloadWindow(createPageReader(deps, listPage, filterJson), staleWindow);
        latestWindow.current = { ...pageWindow, filterJson, version: (latestWindow.current?.version ?? 0) + 1 };
        return latestWindow.current;
      }),
    [enqueue, listPage],
  );
  const query = useLiveQuery(reloadPages, JSON.stringify(filter));
  const pageWindow = extendedWindow?.version > query.data?.version ? extendedWindow : query.data;

  function extendWindow(addPage) {
    return enqueue(async () => {
      const { filterJson, version } = latestWindow.current;
      if (filterJson !== pageWindow.filterJson) return;
      const nextWindow = await addPage(createPageReader(deps, listPage, filterJson), latestWindow.current);
      latestWindow.current = { ...nextWindow, filterJson, version: version + 1 };
      setExtendedWindow(latestWindow.current);
    }).catch(reportError);
  }

  const hasPrevious = pageWindow?.cursors.length > 0;
  return {
    ...query,
    data: useMemo(() => pageWindow?.pages.flatMap((page) => page.rows), [pageWindow]),
    loadNext: pageWindow?.pages.at(-1).nextCursor ? () => extendWindow(appendPage) : undefined,
    loadPrevious: hasPrevious ? () => extendWindow(prependPage) : undefined,
    canDropPages: hasPrevious || pageWindow?.pages.length >= RETAINED_PAGE_COUNT,
  };
}
