// Demo services, repairs and AMCs.
import { createAmc, getAmcRenewalFields } from '../../features/maintenance/services/amcService';
import { createMaintenanceEntry } from '../../features/maintenance/services/maintenanceService';
import { buildSubjectSearchText } from '../../features/maintenance/services/subjects';
import { createId, insertRecords } from '../../services/database/records';
import { addCalendarDays, addCalendarMonths, getPeriodEnd } from '../../utils/dates';
import { addDemoImages, drawBill } from './images';

const USUAL_ENTRY_COUNT = 50;
const VISIT_COUNT = 3;

// Category, appliance, vendor kind, rupees, note, months between visits, days until the next one.
const REGULAR_SERVICES = [
  ['WaterPurifier', 'Water purifier', null, 450, 'Sediment filter changed', 3, 7],
  ['AirConditioner', 'Bedroom AC', 'Electrician', 900, 'Wet service', 6, 64],
  ['TankCleaning', null, 'Plumber', 1500, 'Sump and overhead tank', 6, 122],
];

// Category, vendor kind, rupees, note.
const REPAIRS = [
  ['Plumbing', 'Plumber', 850, 'Kitchen tap replaced'],
  ['Electrical', 'Electrician', 1200, 'Hall fan regulator and MCB'],
  ['Carpentry', 'Carpenter', 1800, 'கதவு பூட்டு மாற்றம்'],
  ['Painting', 'Painter', 12_500, 'Gate and grills'],
  ['MotorAndBorewell', 'Borewell', 2600, 'Starter capacitor'],
  ['PestControl', null, 2200, 'Kitchen and store room'],
  ['SepticAndDrainage', 'Plumber', 3000, 'Drain line cleared'],
  ['CivilRepair', 'Mason', 4200, 'Crack in the compound wall'],
];

async function generateAmcs(deps, { house, today, monthCount, appliances }) {
  const amcCount = Math.floor(monthCount / 12);
  const start = addCalendarMonths(addCalendarDays(today, 96), -12 * amcCount);
  let amc = await createAmc(deps, {
    houseId: house.id,
    provider: 'Thelineer Care',
    category: 'WaterPurifier',
    applianceId: appliances[0].id,
    start,
    end: getPeriodEnd(start, 12),
    amountPaise: 380_000,
    note: 'Four visits a year',
  });
  for (let index = 1; index < amcCount; index += 1) {
    amc = await createAmc(deps, await getAmcRenewalFields(deps, amc.id));
  }
}

export async function generateMaintenance(deps, site) {
  const { house, today, scale, monthCount, appliances, vendors } = site;
  const findContactId = (kind) => vendors.find((vendor) => vendor.kind === kind)?.id ?? null;

  for (const [category, applianceName, vendorKind, rupees, note, intervalMonthCount, dayCount] of REGULAR_SERVICES) {
    const getVisitDate = (index) =>
      addCalendarMonths(addCalendarDays(today, dayCount), (index - VISIT_COUNT) * intervalMonthCount);
    let entry = null;
    for (let index = 0; index < VISIT_COUNT; index += 1) {
      entry = await createMaintenanceEntry(deps, {
        houseId: house.id,
        category,
        applianceId: appliances.find(({ name }) => name === applianceName)?.id,
        contactId: findContactId(vendorKind),
        costPaise: rupees * 100,
        note,
        date: getVisitDate(index),
        nextServiceDate: getVisitDate(index + 1),
        predecessorId: entry?.id,
      });
    }
  }

  const repairCount = Math.max(REPAIRS.length, USUAL_ENTRY_COUNT * scale - REGULAR_SERVICES.length * VISIT_COUNT);
  const repairs = Array.from({ length: repairCount }, (_, index) => {
    const [category, vendorKind, rupees, note] = REPAIRS[index % REPAIRS.length];
    return {
      id: createId(),
      houseId: house.id,
      category,
      date: addCalendarDays(today, -4 - Math.floor((index * monthCount * 30) / repairCount)),
      costPaise: rupees * 100,
      contactId: findContactId(vendorKind),
      searchText: buildSubjectSearchText({ category, note }),
      note,
    };
  });
  await insertRecords(deps, 'maintenanceEntries', repairs);
  await addDemoImages(deps, site, [{ maintenanceEntryId: repairs[0].id, svg: drawBill(1) }]);
  await generateAmcs(deps, site);
}
