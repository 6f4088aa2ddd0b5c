// The house that a screen belongs to.
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findHouse } from '../services/houseService';

/** Returns `{ house, houseName, isCompleted }`. While loading, houseName is a space, which keeps a subtitle's height. */
export default function useHouse(houseId) {
  const house = useLiveQuery(findHouse, houseId).data;
  return { house, houseName: house === undefined ? '\u00A0' : house?.name, isCompleted: house?.status === 'Completed' };
}
