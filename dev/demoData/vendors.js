// Demo vendors: invented businesses with sequential phone numbers.
import { createContact } from '../../features/contacts/services/contactService';

const VENDORS = [
  ['Vaigai Civil Works', 'Contractor'],
  ['Marutham Cements', 'CementAndSteelDealer'],
  ['Sirumalai Sand Depot', 'SandSupplier'],
  ['Semman Brick Works', 'BrickSupplier'],
  ['Thamarai Electricals', 'Electrician'],
  ['Aruvi Plumbing', 'Plumber'],
  ['Kurinji Wood Works', 'Carpenter'],
  ['Mullai Hardware', 'HardwareShop'],
  ['Vanavil Painters', 'Painter'],
  ['Neithal Tiles', 'TileLayer'],
  ['Ootru Borewells', 'Borewell'],
  ['Thinnai Design Studio', 'Architect'],
  ['Melur mason team', 'Mason'],
  ['Irumbu Grill Works', 'Fabricator'],
  ['Palai Centering', 'BarBender'],
];
const BRANCH_SUFFIXES = ['', ', Melur', ', Usilampatti', ', Vadipatti'];

/** Resolves to the created contacts: 15, or 60 at large size. */
export async function generateVendors(deps, { house, scale }) {
  const vendors = [];
  for (const suffix of BRANCH_SUFFIXES.slice(0, scale > 1 ? undefined : 1)) {
    for (const [name, kind] of VENDORS) {
      const phone = `90000 ${String(vendors.length).padStart(5, '0')}`;
      vendors.push(await createContact(deps, { houseId: house.id, name: name + suffix, kind, phone }));
    }
  }
  return vendors;
}
