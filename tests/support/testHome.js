// A completed house on a clock that a test can move.
import { createHouse } from '../../features/houses/services/houseService';
import { createTestDeps } from './testDeps';

/** Resolves to `{ deps, houseId, setToday }`. Today starts as 7 January 2027. */
export async function createTestHome() {
  let localTime = '2027-01-07T11:00';
  const deps = await createTestDeps({ getCurrentTime: () => new Date(localTime) });
  const house = await createHouse(deps, { name: 'Home', status: 'Completed' });
  const setToday = (date, time = '11:00') => {
    localTime = `${date}T${time}`;
  };
  return { deps, houseId: house.id, setToday };
}
