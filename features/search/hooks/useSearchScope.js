// The houses that a search covers.
import useLiveQuery from '../../../hooks/useLiveQuery';
import { listHouses } from '../../houses/services/houseService';

/** Returns `{ houseId, houses, housesQuery, label }`. houses lists every house, whatever houseId is. */
export default function useSearchScope(houseId) {
  const housesQuery = useLiveQuery(listHouses);
  const houses = housesQuery.data ?? [];
  const label = houseId ? (houses.find((house) => house.id === houseId)?.name ?? 'This house') : 'All houses';
  return { houseId, houses, housesQuery, label };
}
