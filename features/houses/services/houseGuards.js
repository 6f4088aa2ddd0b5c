// Status checks that services run inside their transaction before they write.
import { AppError } from '../../../utils/errors';
import { getHouse } from './houseService';

export class HouseStatusError extends AppError {
  constructor(house, userMessage) {
    super(`The write is not allowed for house ${house.id} with status ${house.status}`, { userMessage });
    this.name = 'HouseStatusError';
  }
}

/** @throws {HouseStatusError} If the status of the house is Completed. */
export async function assertConstructionEditable(deps, houseId) {
  const house = await getHouse(deps, houseId);
  if (house.status === 'Completed') {
    throw new HouseStatusError(
      house,
      'This house is completed, so its construction record cannot be changed. Reopen it from Edit house first.',
    );
  }
}

/** @throws {HouseStatusError} If the status of the house is not Completed. */
export async function assertHouseCompleted(deps, houseId) {
  const house = await getHouse(deps, houseId);
  if (house.status !== 'Completed') throw new HouseStatusError(house, 'Mark the house Completed first.');
}
