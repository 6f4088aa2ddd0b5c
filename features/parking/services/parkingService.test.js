import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestHome } from '../../../tests/support/testHome';
import { createParkingSlot, listParkingSlotPage } from './parkingService';

it('pages the slots, oldest first', async () => {
  const { deps, houseId } = await createTestHome();
  const labels = ['Portico', 'B-12', 'Stairs'];
  for (const label of labels) await createParkingSlot(deps, { houseId, label });
  const rows = await readAllPages(deps, listParkingSlotPage, { houseId, limit: 2 });
  expect(rows.map((row) => row.label)).toEqual(labels);
});
