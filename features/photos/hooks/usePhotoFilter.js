// The filter state of a photo grid.
import useListFilter from '../../../hooks/useListFilter';

/** Returns `{ filter, updateFilter, searchAction }`. A null filter.query hides the search box; searchAction toggles it. */
export default function usePhotoFilter({ houseId, stage = null, isConcealed = false }) {
  const { filter, updateFilter, toggleSearch } = useListFilter({ houseId, stage, isConcealed, room: null });
  const searchAction = {
    icon: 'search-outline',
    label: 'Search photos',
    onPress: toggleSearch,
  };
  return { filter, updateFilter, searchAction };
}
