// Demo expenses, category budgets and money received.
import { saveCategoryBudgets } from '../../features/budget/services/categoryBudgetService';
import { createFundReceipt } from '../../features/budget/services/fundReceiptService';
import { buildPartColumns } from '../../features/expenses/services/expenseService';
import { createId, insertRecords } from '../../services/database/records';
import { addDemoImages, drawBill } from './images';

const USUAL_EXPENSE_COUNT = 2000;
const SPENT_FRACTION = 0.43;
const BILL_PHOTO_INTERVAL = 5;

// Category, percent of the budget, vendor kind, GST rate, notes.
const CATEGORY_PROFILES = [
  ['ApprovalsAndFees', 2, null, 0, ['Plan approval fee', 'Temporary power connection']],
  ['DesignFees', 2, 'Architect', 18, ['Working drawings', 'Site visit']],
  ['SiteWork', 2, 'Contractor', 0, ['Excavation for footings', 'Basement filling']],
  ['Cement', 12, 'CementAndSteelDealer', 18, ['Bags for inside plastering', 'Bags for the roof slab', '']],
  ['Steel', 12, 'CementAndSteelDealer', 18, ['12 mm TMT rods', '8 mm rods and binding wire', '']],
  ['Sand', 7, 'SandSupplier', 5, ['M-sand', 'P-sand for plastering', 'மணல் இரண்டு யூனிட்']],
  ['Aggregate', 4, 'SandSupplier', 5, ['20 mm jelly', '40 mm jelly']],
  ['BricksAndBlocks', 8, 'BrickSupplier', 12, ['Red bricks', 'Solid blocks for the compound wall']],
  ['Labour', 22, 'Mason', 0, ['Weekly wages', 'Curing helpers', 'Unloading', '']],
  ['CenteringAndEquipment', 3, 'BarBender', 0, ['Centering sheets', 'Mixer hire']],
  ['Plumbing', 5, 'Plumber', 18, ['Pipes and valves', 'Bathroom fittings']],
  ['Electrical', 5, 'Electrician', 18, ['Conduits and boxes', 'Wire coils']],
  ['Flooring', 4, 'TileLayer', 18, ['Hall tiles', 'Kitchen granite']],
  ['Woodwork', 5, 'Carpenter', 18, ['Door frames', 'Window shutters']],
  ['Painting', 2, 'Painter', 18, ['Primer and putty']],
  ['Fabrication', 2, 'Fabricator', 18, ['Window grills', 'Main gate']],
  ['Waterproofing', 1, 'HardwareShop', 18, ['Terrace coating']],
  ['BorewellAndWater', 1, 'Borewell', 0, ['Water tanker', 'Casing pipe']],
  ['Other', 1, null, 0, ['Tea and snacks', 'Pooja items']],
];
const WEIGHTED_PROFILES = CATEGORY_PROFILES.flatMap((profile) => Array(profile[1]).fill(profile));
const WEIGHTED_MODES = ['Cash', 'Cash', 'UPI', 'UPI', 'UPI', 'Cheque', 'Card', 'BankTransfer'];

// Source, percent of the budget, fraction of the build at which it arrives, note.
const RECEIPTS = [
  ['Savings', 30, 0, ''],
  ['Loan', 25, 0.2, 'First release'],
  ['Family', 5, 0.5, ''],
  ['Loan', 20, 0.7, 'Second release, after the roof slab'],
];

export async function generateExpenses(deps, site) {
  const { house, vendors, dates, scale, random } = site;
  const expenseCount = Math.round(USUAL_EXPENSE_COUNT * scale);
  const meanPaise = (house.budgetPaise * SPENT_FRACTION) / expenseCount;

  const rows = Array.from({ length: expenseCount }, (_, index) => {
    const [category, , vendorKind, gstRate, notes] = random.pickItem(WEIGHTED_PROFILES);
    const id = createId();
    const [columns] = buildPartColumns({
      houseId: house.id,
      date: dates[Math.ceil(((index + 1) * dates.length) / expenseCount) - 1],
      category,
      amountPaise: Math.ceil((meanPaise * (0.1 + 1.8 * random.getFraction())) / 1000) * 1000,
      gstRate,
      isGstExtra: false,
      mode: random.pickItem(WEIGHTED_MODES),
      contactId: random.pickItem(vendors.filter((vendor) => vendor.kind === vendorKind))?.id ?? null,
      note: random.pickItem(notes),
      parts: [],
    });
    return { ...columns, id, groupId: id };
  });
  await insertRecords(deps, 'expenses', rows);

  const billedRows = rows.filter((_, index) => (expenseCount - 1 - index) % BILL_PHOTO_INTERVAL === 0);
  await addDemoImages(
    deps,
    site,
    billedRows.map((row, index) => ({ expenseId: row.id, svg: drawBill(index) })),
  );

  const toPaise = (percent) => (house.budgetPaise * percent) / 100;
  await saveCategoryBudgets(
    deps,
    house.id,
    Object.fromEntries(CATEGORY_PROFILES.map(([category, percent]) => [category, toPaise(percent)])),
  );
  for (const [source, percent, buildFraction, note] of RECEIPTS) {
    const date = dates[Math.floor(buildFraction * dates.length)];
    await createFundReceipt(deps, { houseId: house.id, source, amountPaise: toPaise(percent), date, note });
  }
}
