import { applianceRecord } from '../../features/appliances/services/applianceService';
import { createContact } from '../../features/contacts/services/contactService';
import { HouseStatusError } from '../../features/houses/services/houseGuards';
import { completeHouse, createHouse, updateHouse } from '../../features/houses/services/houseService';
import { amcRecord } from '../../features/maintenance/services/amcService';
import { maintenanceRecord } from '../../features/maintenance/services/maintenanceService';
import { parkingSlotRecord } from '../../features/parking/services/parkingService';
import { connectionRecord } from '../../features/utilityBills/services/connectionService';
import { setBillSkipped } from '../../features/utilityBills/services/expectedBills';
import { utilityBillRecord } from '../../features/utilityBills/services/utilityBillService';
import { listWarranties } from '../../features/warranties/services/warrantyQueries';
import { warrantyRecord } from '../../features/warranties/services/warrantyService';
import { dumpTables } from '../../tests/support/testDeps';
import { createTestHome } from '../../tests/support/testHome';
import { getHomeSummary, getRunningCost, listComingUp } from './homeQueries';

const RECORDS = {
  entry: [maintenanceRecord, { category: 'Plumbing', date: '2026-07-01', nextServiceDate: '2027-01-01' }],
  amc: [amcRecord, { provider: 'Lifts', start: '2026-01-21', end: '2027-01-20' }],
  appliance: [applianceRecord, { name: 'Fan', pricePaise: 300_000, warrantyEnd: '2027-02-06' }],
  warranty: [warrantyRecord, { item: 'Roof', start: '2020-01-01', end: '2027-02-07' }],
  connection: [connectionRecord, { type: 'Water', repeatMonthCount: 12, firstDueDate: '2027-01-10' }],
  bill: [utilityBillRecord, { amountPaise: 324_000, dueDate: '2026-12-20' }],
  slot: [parkingSlotRecord, { label: 'Portico' }],
};

let deps, houseId;

function createRecord(kind, overrides) {
  const [record, fields] = RECORDS[kind];
  return record.create(deps, { houseId, ...fields, ...overrides });
}

async function createAllRecords(overrides) {
  const ids = {};
  for (const kind of Object.keys(RECORDS)) ids[kind] = (await createRecord(kind, overrides)).id;
  return ids;
}

beforeEach(async () => {
  ({ deps, houseId } = await createTestHome());
});

it('lists what is overdue or due in 30 days, by date, for one house or for all', async () => {
  await createAllRecords();
  await createAllRecords({ houseId: (await createHouse(deps, { name: 'Flat', status: 'Completed' })).id });
  const summary = await getHomeSummary(deps, houseId);
  expect(summary.comingUp.map(({ kind, date, title }) => [kind, date, title])).toEqual([
    ['Bill', '2026-12-20', 'Electricity bill'],
    ['Service', '2027-01-01', 'Plumbing service'],
    ['ExpectedBill', '2027-01-10', 'Water bill'],
    ['Amc', '2027-01-20', 'Lifts AMC'],
    ['Warranty', '2027-02-06', 'Fan warranty'],
  ]);
  for (const item of summary.comingUp) {
    expect(item).toMatchObject({ houseId, houseName: 'Home', route: { params: { houseId } } });
  }
  expect(await listComingUp(deps, {})).toHaveLength(12);
  expect((await listComingUp(deps, { limit: 3 })).map((item) => item.kind)).toEqual(['Bill', 'Bill', 'Service']);
});

it('adds up services, AMCs and paid bills of the last 12 months, and none of them to construction', async () => {
  await createAllRecords();
  for (const [date, paise] of Object.entries({
    '2026-01-07': 1,
    '2026-01-08': 120_000,
    '2027-01-07': 240_000,
    '2027-01-08': 2,
  })) {
    await createRecord('entry', { date, nextServiceDate: null, costPaise: paise });
    await createRecord('amc', { start: date, amountPaise: paise });
    await createRecord('bill', { paidDate: date, amountPaise: paise });
  }
  expect(await getHomeSummary(deps, houseId)).toMatchObject({
    runningCost: { totalPaise: 1_080_000, maintenancePaise: 720_000, billPaise: 360_000, monthlyPaise: 90_000 },
    budget: { spentPaise: 0 },
  });
});

it('averages over the months since the first cost', async () => {
  expect(await getRunningCost(deps, houseId)).toMatchObject({ totalPaise: 0, monthlyPaise: 0 });
  await createRecord('bill', { paidDate: '2026-10-20', amountPaise: 300_000 });
  expect(await getRunningCost(deps, houseId)).toMatchObject({ monthlyPaise: 100_000 });
});

it('hides the home records of a reopened house, refuses every write and deletes nothing', async () => {
  const ids = await createAllRecords();
  const expectedTables = { ...(await dumpTables(deps)), houses: null };
  await updateHouse(deps, houseId, { status: 'UnderConstruction' });

  expect([await listComingUp(deps, {}), await listComingUp(deps, { houseId }), await listWarranties(deps)]).toEqual([
    [],
    [],
    [],
  ]);
  for (const [kind, [record]] of Object.entries(RECORDS)) {
    await expect(createRecord(kind)).rejects.toThrow(HouseStatusError);
    await expect(record.update(deps, ids[kind], {})).rejects.toThrow(HouseStatusError);
    await expect(record.remove(deps, ids[kind])).rejects.toThrow(HouseStatusError);
  }
  const skip = { connectionId: ids.connection, expectedDate: '2027-01-10', isSkipped: true };
  await expect(setBillSkipped(deps, skip)).rejects.toThrow(HouseStatusError);

  await completeHouse(deps, { houseId });
  expect({ ...(await dumpTables(deps)), houses: null }).toEqual(expectedTables);
  expect(await listComingUp(deps, {})).toHaveLength(6);
});

it('changes nothing when each record is saved with its form values', async () => {
  const ids = await createAllRecords();
  const expectedTables = await dumpTables(deps);
  for (const [kind, [record]] of Object.entries(RECORDS)) {
    await record.update(deps, ids[kind], await record.getFormValues(deps, ids[kind]));
  }
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it.each([
  ['entry', 'nextServiceDate', 'The next service cannot be before this one, 1 Jul 2026'],
  ['amc', 'end', 'The AMC cannot end before it starts, 21 Jan 2026'],
  ['appliance', 'warrantyEnd', 'The warranty cannot end before the purchase, 7 Jan 2027'],
  ['warranty', 'end', 'The warranty cannot end before it starts, 1 Jan 2020'],
  ['bill', 'periodEnd', 'The period cannot end before it starts, 1 Dec 2026'],
])('rejects the %s whose %s is before its start', async (kind, field, userMessage) => {
  await expect(createRecord(kind, { [field]: '2019-12-31' })).rejects.toMatchObject({ field, userMessage });
});

it('rejects references to the records of another house', async () => {
  const otherHouse = await createHouse(deps, { name: 'Flat', status: 'Completed' });
  const ids = await createAllRecords({ houseId: otherHouse.id });
  const contact = await createContact(deps, { houseId: otherHouse.id, name: 'Plumber' });
  for (const [kind, field, id] of [
    ['entry', 'contactId', contact.id],
    ['entry', 'applianceId', ids.appliance],
    ['entry', 'predecessorId', ids.entry],
    ['amc', 'applianceId', ids.appliance],
    ['amc', 'predecessorId', ids.amc],
    ['warranty', 'applianceId', ids.appliance],
    ['bill', 'connectionId', ids.connection],
  ]) {
    await expect(createRecord(kind, { [field]: id })).rejects.toMatchObject({ field });
  }
  expect(await listComingUp(deps, { houseId })).toEqual([]);
});
