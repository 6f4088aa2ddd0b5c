// Demo Contracts and Credit accounts. A house whose build has ended owes nothing.
import { buildPartColumns } from '../../features/expenses/services/expenseService';
import { createAdjustment } from '../../features/payments/services/adjustmentService';
import {
  createAdvance,
  createPurchase,
  ensureCreditAccount,
  toPurchaseColumns,
} from '../../features/payments/services/creditService';
import { recordPayment } from '../../features/payments/services/paymentService';
import { listSchedules } from '../../features/payments/services/scheduleQueries';
import { createSchedule } from '../../features/payments/services/scheduleService';
import { createId, insertRecords } from '../../services/database/records';
import { addCalendarDays } from '../../utils/dates';
import { addDemoImages, drawBill } from './images';

const USUAL_INSTALLMENT_COUNT = 150;
const CREDIT_DAY_COUNT = 15;
const UNPAID_DAY_COUNT = 20;

// Amounts are rupees, and days count from the last day of the build.
// An installment is a label, an amount, the day on which it is due, and the amount paid.
const CONTRACTS = [
  {
    vendorKind: 'Contractor',
    fields: { title: 'Labour contract', category: 'Labour', quantity: 1800, ratePaise: 50_000 },
    totalRupees: 900_000,
    advanceRupees: 150_000,
    agreedDay: -180,
    installments: [
      ['Foundation', 180_000, -140, 180_000],
      ['Roof slab', 200_000, -44, 200_000],
      ['Brickwork', 60_000, -3, 0],
      ['Plastering', 160_000, 18, 40_000],
      ['Handover', 150_000, 113, 0],
    ],
  },
  {
    vendorKind: 'Electrician',
    fields: { title: 'Wiring and fittings', category: 'Electrical' },
    totalRupees: 95_000,
    advanceRupees: 20_000,
    agreedDay: -50,
    installments: [
      ['Conduits', 35_000, 4, 0],
      ['After switchboards', 40_000, null, 0],
    ],
  },
  {
    vendorKind: 'Carpenter',
    fields: { title: 'Doors and windows', category: 'Woodwork' },
    totalRupees: 110_000,
    advanceRupees: 30_000,
    agreedDay: -30,
    installments: [['After frames', 50_000, 30, 0]],
  },
];

// Vendor kind, category, rupees, GST rate, day of purchase, days of credit, note.
const PURCHASES = [
  ['CementAndSteelDealer', 'Cement', 82_000, 18, -24, 30, '200 bags'],
  ['CementAndSteelDealer', 'Steel', 118_000, 18, -17, 30, '12 mm TMT rods'],
  ['BrickSupplier', 'BricksAndBlocks', 47_500, 12, -21, null, '5,000 red bricks'],
];

// Category, GST rate and notes of the everyday purchases, by vendor kind.
const SHOP_PROFILES = {
  HardwareShop: ['Plumbing', 18, ['Pipes and bends', 'Solvent and tape', 'Ball valves']],
  SandSupplier: ['Sand', 5, ['M-sand', 'P-sand for plastering']],
};

const getDate = (site, dayOffset) => (dayOffset === null ? null : addCalendarDays(site.dates.at(-1), dayOffset));

function getVendorFields({ house, vendors }, vendorKind) {
  return { houseId: house.id, contactId: vendors.find((vendor) => vendor.kind === vendorKind).id };
}

async function generateContract(
  deps,
  site,
  { vendorKind, fields, totalRupees, advanceRupees, agreedDay, installments },
) {
  const schedule = await createSchedule(deps, {
    ...getVendorFields(site, vendorKind),
    ...fields,
    date: getDate(site, agreedDay),
    totalPaise: totalRupees * 100,
    advancePaise: advanceRupees * 100,
    mode: 'BankTransfer',
    installments: installments.map(([label, rupees, dueDay]) => ({
      label,
      amountPaise: rupees * 100,
      dueDate: getDate(site, dueDay),
    })),
  });
  for (const [index, [, , dueDay, paidRupees]] of installments.entries()) {
    if (paidRupees === 0) continue;
    const payment = { amountPaise: paidRupees * 100, date: getDate(site, Math.min(dueDay, -6)) };
    await recordPayment(deps, { scheduleId: schedule.id, installmentId: schedule.installments[index].id, ...payment });
  }
}

async function generateDealerAccounts(deps, site) {
  const advance = { category: 'BricksAndBlocks', amountPaise: 5_000_000, date: getDate(site, -28), mode: 'UPI' };
  await createAdvance(deps, { ...getVendorFields(site, 'BrickSupplier'), ...advance });
  const purchases = [];
  for (const [vendorKind, category, rupees, gstRate, day, creditDayCount, note] of PURCHASES) {
    const dates = { date: getDate(site, day), dueDate: creditDayCount && getDate(site, day + creditDayCount) };
    const fields = { category, amountPaise: rupees * 100, gstRate, note, ...dates };
    purchases.push(await createPurchase(deps, { ...getVendorFields(site, vendorKind), ...fields }));
  }
  await addDemoImages(
    deps,
    site,
    purchases.map(({ id }, index) => ({ installmentId: id, svg: drawBill(index) })),
  );
  const [{ scheduleId }] = purchases;
  await recordPayment(deps, { scheduleId, amountPaise: 15_000_000, date: getDate(site, -9) });
  await createAdjustment(deps, {
    scheduleId,
    amountPaise: -410_000,
    date: getDate(site, -5),
    note: '10 bags returned',
  });
}

/** Inserts purchaseCount small purchases, each paid on its due date unless it is recent. */
async function generateShopAccounts(deps, { house, vendors, dates, random }, purchaseCount) {
  const accounts = [];
  for (const vendor of vendors.filter(({ kind }) => SHOP_PROFILES[kind])) {
    const [category, gstRate, notes] = SHOP_PROFILES[vendor.kind];
    const bill = {
      houseId: house.id,
      contactId: vendor.id,
      date: dates[0],
      category,
      gstRate,
      isGstExtra: false,
      mode: 'UPI',
      parts: [],
    };
    accounts.push({ bill, notes, scheduleId: await ensureCreditAccount(deps, bill) });
  }

  const purchases = [];
  const payments = [];
  for (let index = 0; index < purchaseCount; index += 1) {
    const { bill, notes, scheduleId } = random.pickItem(accounts);
    const dayIndex = Math.floor((index * dates.length) / purchaseCount);
    const dueDate = addCalendarDays(dates[dayIndex], CREDIT_DAY_COUNT);
    const purchase = {
      ...bill,
      date: dates[dayIndex],
      dueDate,
      amountPaise: random.getInteger(30, 500) * 1000,
      note: random.pickItem(notes),
    };
    const [installmentId, id] = [createId(), createId()];
    purchases.push({ ...toPurchaseColumns(purchase, scheduleId), id: installmentId });
    if (dayIndex >= dates.length - UNPAID_DAY_COUNT) continue;
    payments.push({
      ...buildPartColumns({ ...purchase, date: dueDate })[0],
      id,
      groupId: id,
      scheduleId,
      installmentId,
    });
  }
  await insertRecords(deps, 'paymentInstallments', purchases);
  await insertRecords(deps, 'expenses', payments);
}

export async function generatePayments(deps, site) {
  for (const contract of CONTRACTS) await generateContract(deps, site, contract);
  await generateDealerAccounts(deps, site);

  const listedCount = CONTRACTS.flatMap((contract) => contract.installments).length + PURCHASES.length;
  const purchaseCount = Math.round(USUAL_INSTALLMENT_COUNT * site.scale) - listedCount;
  if (purchaseCount > 0) await generateShopAccounts(deps, site, purchaseCount);

  if (site.dates.at(-1) === site.today) return;
  for (const { id } of await listSchedules(deps, { houseId: site.house.id, isPending: true })) {
    await recordPayment(deps, { scheduleId: id, date: site.dates.at(-1) });
  }
}
