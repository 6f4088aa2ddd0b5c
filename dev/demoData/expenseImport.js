// A demo import: the first expenses of the build, from the owner's own sheet.
import { importExpenseRows, previewExpenseSheet } from '../../features/expenseImport/services/expenseImportService';
import { formatCsv } from '../../utils/csv';

export async function generateExpenseImport(deps, { house, vendors, dates }) {
  const getVendorName = (kind) => vendors.find((vendor) => vendor.kind === kind).name;
  const text = formatCsv([
    ['Date', 'Particulars', 'Paid to', 'Amount', 'Mode'],
    [dates[0], 'Bhoomi pooja items', '', 2151, 'Cash'],
    [dates[1], 'JCB to clear the plot', 'Pasumalai Earth Movers', 6425, 'GPay'],
    [dates[2], 'Water tanker', getVendorName('Borewell'), 925, 'Cash'],
    [dates[3], 'Tarpaulin and rope', getVendorName('HardwareShop'), 1499, 'GPay'],
  ]);
  const { rows } = await previewExpenseSheet(deps, { houseId: house.id, text });
  await importExpenseRows(deps, { houseId: house.id, fileName: 'First week.csv', rows });
}
