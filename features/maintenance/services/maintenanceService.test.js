import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestHome } from '../../../tests/support/testHome';
import { createAppliance } from '../../appliances/services/applianceService';
import { createContact } from '../../contacts/services/contactService';
import { createWarranty } from '../../warranties/services/warrantyService';
import {
  amcRecord,
  createAmc,
  dismissAmcRenewal,
  getAmcRenewalFields,
  isAmcRenewable,
  listAmcPage,
  listUpcomingAmcs,
} from './amcService';
import { getCoverage } from './coverage';
import { findOpenService, listMaintenanceEntries, listUpcomingServices } from './maintenanceQueries';
import {
  createMaintenanceEntry,
  dismissNextService,
  getNextServiceFields,
  maintenanceRecord,
} from './maintenanceService';
import { listRecentServiceVendors, suggestCategory } from './subjects';

let deps, houseId;

const createService = (fields) =>
  createMaintenanceEntry(deps, {
    houseId,
    category: 'TankCleaning',
    date: '2026-06-30',
    nextServiceDate: '2026-12-30',
    ...fields,
  });
const listDates = async (listItems) => (await listItems(deps)).map((item) => item.date);

beforeEach(async () => {
  ({ deps, houseId } = await createTestHome());
});

describe('next service', () => {
  it('closes with the filled-in entry, and opens again when that entry is deleted', async () => {
    const { id } = await createService({ costPaise: 150_000 });
    const fields = await getNextServiceFields(deps, id);
    expect(fields).toMatchObject({ category: 'TankCleaning', costPaise: 150_000, nextServiceDate: '2027-07-07' });
    const successor = await createMaintenanceEntry(deps, fields);
    await maintenanceRecord.update(deps, id, { note: 'Edited' });
    expect(await listDates(listUpcomingServices)).toEqual(['2027-07-07']);
    await maintenanceRecord.remove(deps, successor.id);
    expect(await listDates(listUpcomingServices)).toEqual(['2026-12-30']);
  });

  it('stays open after a later entry, and is found for the same category and appliance only', async () => {
    const { id: applianceId } = await createAppliance(deps, { houseId, name: 'Pump' });
    const { id } = await createService();
    const entry = await createMaintenanceEntry(deps, { houseId, category: 'TankCleaning' });
    expect(await findOpenService(deps, entry)).toMatchObject({ id });
    for (const difference of [{ category: 'Plumbing' }, { applianceId }, { date: '2026-06-30' }]) {
      expect(await findOpenService(deps, { ...entry, ...difference })).toBeNull();
    }
  });

  it.each([
    ['2026-12-20', '2027-01-04', '2027-01-22'],
    ['2026-10-10', '2027-01-05', '2027-04-07'],
    ['2026-09-25', '2027-01-05', '2027-04-07'],
    ['2026-01-31', '2026-02-28', '2027-02-07'],
    ['2027-01-05', '2027-01-05', null],
  ])('repeats the interval from %s to %s as %s', async (date, nextServiceDate, expectedDate) => {
    const { id } = await createService({ date, nextServiceDate });
    expect(await getNextServiceFields(deps, id)).toMatchObject({ nextServiceDate: expectedDate });
  });

  it('stays done or dismissed when it follows a correction of the service date', async () => {
    const dates = { date: '2026-11-01', nextServiceDate: '2027-02-01' };
    const doneEntry = await createService(dates);
    const dismissedEntry = await createService({ ...dates, isDismissed: true });
    await createService({ date: '2027-01-07', nextServiceDate: null, predecessorId: doneEntry.id });
    for (const { id } of [doneEntry, dismissedEntry]) {
      await maintenanceRecord.update(deps, id, { date: '2026-11-03', nextServiceDate: '2027-02-03' });
    }
    expect(await listDates(listUpcomingServices)).toEqual([]);
  });

  it('stays dismissed until it gets a new date', async () => {
    const { id } = await createService();
    await dismissNextService(deps, id);
    await maintenanceRecord.update(deps, id, { costPaise: 100 });
    expect(await listDates(listUpcomingServices)).toEqual([]);
    await maintenanceRecord.update(deps, id, { nextServiceDate: '2027-02-01' });
    expect(await listDates(listUpcomingServices)).toEqual(['2027-02-01']);
  });
});

describe('AMC', () => {
  it.each([
    ['2026-01-15', '2027-01-14', '2027-01-15', '2028-01-14'],
    ['2026-03-01', '2027-02-28', '2027-03-01', '2028-02-29'],
    ['2028-02-29', '2029-02-28', '2029-03-01', '2030-02-28'],
    ['2026-08-31', '2027-02-28', '2027-03-01', '2027-08-31'],
    ['2027-01-01', '2027-02-14', '2027-02-15', '2027-03-31'],
  ])('renews %s to %s as %s to %s', async (start, end, expectedStart, expectedEnd) => {
    const { id } = await createAmc(deps, { houseId, provider: 'Provider', start, end });
    const renewal = await createAmc(deps, await getAmcRenewalFields(deps, id));
    expect(renewal).toMatchObject({ provider: 'Provider', start: expectedStart, end: expectedEnd });
    expect(await listDates(listUpcomingAmcs)).toEqual([expectedEnd]);
    expect([await isAmcRenewable(deps, id), await isAmcRenewable(deps, renewal.id)]).toEqual([false, true]);
    await amcRecord.remove(deps, renewal.id);
    expect(await listDates(listUpcomingAmcs)).toEqual([end]);
  });

  it('pages by end date, latest first', async () => {
    for (const [provider, end] of Object.entries({ A: '2028-01-01', B: '2029-01-01', C: '2028-01-01' })) {
      await createAmc(deps, { houseId, provider, end });
    }
    const rows = await readAllPages(deps, listAmcPage, { houseId, limit: 2 });
    expect(rows.map((row) => row.provider)).toEqual(['B', 'C', 'A']);
  });

  it('is not upcoming once its appliance has a later AMC, or once it is dismissed', async () => {
    const { id: applianceId } = await createAppliance(deps, { houseId, name: 'RO' });
    await createAmc(deps, { houseId, applianceId, provider: 'First', start: '2026-01-01', end: '2026-12-31' });
    const { id } = await createAmc(deps, { houseId, applianceId, provider: 'Second' });
    expect(await listUpcomingAmcs(deps)).toMatchObject([{ id, title: 'RO AMC', date: '2028-01-06' }]);
    await dismissAmcRenewal(deps, id);
    expect(await listUpcomingAmcs(deps)).toEqual([]);
  });
});

it('finds the warranties and AMCs that cover a date', async () => {
  const appliance = { houseId, name: 'Hall AC', purchaseDate: '2025-01-01', warrantyEnd: '2025-12-31' };
  const { id: applianceId } = await createAppliance(deps, appliance);
  const period = { houseId, start: '2026-01-01', end: '2026-12-31' };
  await createAmc(deps, { ...period, applianceId, category: 'AirConditioner', provider: 'Cooling' });
  await createAmc(deps, { ...period, category: 'PestControl', provider: 'Pests' });
  await createWarranty(deps, { ...period, item: 'Anti-termite treatment' });

  for (const [repair, expectedNames] of [
    [{ applianceId, date: '2024-12-31' }, []],
    [{ applianceId, date: '2025-12-31' }, ['Hall AC']],
    [{ applianceId, date: '2026-01-01' }, ['Cooling']],
    [{ applianceId, date: '2027-01-01' }, []],
    [{ date: '2026-06-01' }, []],
    [{ category: 'PestControl', date: '2026-12-31' }, ['Anti-termite treatment', 'Pests']],
  ]) {
    const { warranties, amcs } = await getCoverage(deps, { houseId, category: 'AirConditioner', ...repair });
    expect([...warranties.map(({ item }) => item), ...amcs.map(({ provider }) => provider)]).toEqual(expectedNames);
  }
});

it('suggests a category from whole words of the appliance name', async () => {
  for (const [name, expectedCategory] of Object.entries({
    'Inverter AC': 'AirConditioner',
    'Kitchen RO': 'WaterPurifier',
    Microwave: 'ApplianceRepair',
    'Double door fridge': 'ApplianceRepair',
  })) {
    expect(await suggestCategory(deps, (await createAppliance(deps, { houseId, name })).id)).toBe(expectedCategory);
  }
});

it('lists each recent vendor once, with the category of their last entry', async () => {
  const { id: contactId } = await createContact(deps, { houseId, name: 'Aruvi Plumbing' });
  await createService({ contactId, category: 'Plumbing', date: '2026-08-01' });
  await createService({ contactId });
  await createService({ date: '2026-09-01' });
  expect(await listRecentServiceVendors(deps, houseId)).toEqual([
    { contactId, name: 'Aruvi Plumbing', category: 'Plumbing' },
  ]);
});

it('filters, searches and pages the entries', async () => {
  const { id: contactId } = await createContact(deps, { houseId, name: 'Aruvi Plumbing' });
  const { id: applianceId } = await createAppliance(deps, { houseId, name: 'Geyser' });
  const entries = [
    await createService({ contactId }),
    await createService({ applianceId, category: 'Electrical' }),
    await createService({ note: '50% advance', date: '2026-07-01' }),
  ];
  const listIndexes = async (filter) =>
    (await listMaintenanceEntries(deps, { houseId, ...filter })).rows.map((row) =>
      entries.findIndex(({ id }) => id === row.id),
    );

  expect(await listIndexes({ query: 'aruvi tank' })).toEqual([0]);
  expect(await listIndexes({ query: 'geyser' })).toEqual([1]);
  expect(await listIndexes({ query: '50%' })).toEqual([2]);
  expect(await listIndexes({ category: 'TankCleaning', endDate: '2026-06-30' })).toEqual([0]);
  expect(await listIndexes({ limit: 2 })).toEqual([2, 1]);
  const { nextCursor } = await listMaintenanceEntries(deps, { houseId, limit: 2 });
  expect(await listIndexes({ cursor: nextCursor })).toEqual([0]);
});
