// A live query over a keyset-paginated list.
import { useCallback, useRef, useState } from 'react';
import { PAGE_SIZE } from '../constants/limits';
import { useDeps } from '../contexts/DepsContext';
import { reportError } from '../contexts/overlays';
import useLiveQuery from './useLiveQuery';

/**
 * Returns the result of useLiveQuery with the loaded rows as data, and loadMore. A commit reloads as many rows as
 * were loaded, so the list keeps its scroll position.
 * @param listPage Takes deps and `{ ...filter, cursor, limit }`, and resolves to `{ rows, nextCursor }`.
 */
export default function usePagedQuery(listPage, filter) {
  const deps = useDeps();
  const filterJson = JSON.stringify(filter);
  const loadedExtent = useRef(null);
  const extendingPage = useRef(null);
  const [extension, setExtension] = useState(null);

  const listLoadedRows = useCallback(
    async (deps, filterJson) => {
      const limit = loadedExtent.current?.filterJson === filterJson ? loadedExtent.current.rowCount : PAGE_SIZE;
      return { ...(await listPage(deps, { ...JSON.parse(filterJson), limit })), filterJson };
    },
    [listPage],
  );
  const query = useLiveQuery(listLoadedRows, filterJson);
  const page = extension && extension.basePage === query.data ? extension.page : query.data;

  async function loadMore() {
    if (!page?.nextCursor || extendingPage.current === page) return;
    extendingPage.current = page;
    try {
      const nextPage = await listPage(deps, {
        ...JSON.parse(page.filterJson),
        cursor: page.nextCursor,
        limit: PAGE_SIZE,
      });
      const rows = page.rows.concat(nextPage.rows);
      loadedExtent.current = { filterJson: page.filterJson, rowCount: rows.length };
      setExtension({ basePage: query.data, page: { ...page, rows, nextCursor: nextPage.nextCursor } });
    } catch (error) {
      extendingPage.current = null;
      reportError(error);
    }
  }

  return { ...query, data: page?.rows, loadMore };
}
