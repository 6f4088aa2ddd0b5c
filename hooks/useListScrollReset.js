// Scrolls a list to its top when a filter changes, but not when a commit refreshes its rows.
import { useEffect, useRef } from 'react';

/** Returns the ref of the FlashList that shows query, a result of useLiveQuery or usePagedQuery. */
export default function useListScrollReset({ parametersJson }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [parametersJson]);
  return listRef;
}
