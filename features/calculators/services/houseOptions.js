// The houses that a calculator or an estimate can belong to.
import { describeHouse } from '../../houses/services/houseText';

export const NO_HOUSE_LABEL = 'No house yet';

/** Returns an option for each house, and one with the key null for none. */
export function buildHouseOptions(houses) {
  return [
    ...houses.map((house) => ({ key: house.id, label: house.name, detail: describeHouse(house) })),
    { key: null, label: NO_HOUSE_LABEL },
  ];
}
