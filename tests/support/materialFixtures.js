// A house with a supplier and one material, for the Jest tests of stock and deliveries.
import { createContact } from '../../features/contacts/services/contactService';
import { createHouse } from '../../features/houses/services/houseService';
import { createMaterial } from '../../features/materials/services/materialService';
import { createStockMove } from '../../features/materials/services/stockMoveService';
import { createTestDeps } from './testDeps';

/** Resolves to `{ deps, houseId, contactId, materialId, addMove }`. addMove takes a signed qty and a date. */
export async function createMaterialFixture(materialFields) {
  const deps = await createTestDeps();
  const { id: houseId } = await createHouse(deps, { name: 'Plot 27', startDate: '2026-06-01' });
  const { id: contactId } = await createContact(deps, { houseId, name: 'Marutham Cements', phone: '90000 00001' });
  const { id: materialId } = await createMaterial(deps, { houseId, name: 'Cement', unit: 'bags', ...materialFields });
  const addMove = (qty, date) => createStockMove(deps, { materialId, qty, date });
  return { deps, houseId, contactId, materialId, addMove };
}
