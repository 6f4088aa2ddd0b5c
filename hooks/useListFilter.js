// The filter state of a list whose search box opens from the header.
import { useState } from 'react';

/** Returns `{ filter, updateFilter, toggleSearch }`. filter.query is null while the search box is hidden. */
export default function useListFilter(initialFilter) {
  const [filter, setFilter] = useState({ query: null, ...initialFilter });
  const updateFilter = (changes) => setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  return { filter, updateFilter, toggleSearch: () => updateFilter({ query: filter.query === null ? '' : null }) };
}
