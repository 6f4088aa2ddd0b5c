// The filter state of a photo grid.
import { useState } from 'react';

/** Returns `{ filter, updateFilter, searchAction }`. A null filter.query hides the search box; searchAction toggles it. */
export default function usePhotoFilter({ houseId, stage = null, isConcealed = false }) {
  const [filter, setFilter] = useState({ houseId, stage, isConcealed, room: null, query: null });
  const updateFilter = (changes) => setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  const searchAction = {
    icon: 'search-outline',
    label: 'Search photos',
    onPress: () => updateFilter({ query: filter.query === null ? '' : null }),
  };
  return { filter, updateFilter, searchAction };
}
