import { createDraftImage, listStoredFiles } from '../../../tests/support/testDeps';
import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestHome } from '../../../tests/support/testHome';
import { formatDate } from '../../../utils/dates';
import { listExpenses } from '../../expenses/services/expenseQueries';
import { createExpense } from '../../expenses/services/expenseService';
import { createHouse } from '../../houses/services/houseService';
import { createAmc, listAmcs, listUpcomingAmcs } from '../../maintenance/services/amcService';
import { getApplianceSummary } from '../../maintenance/services/applianceSummary';
import { getCoverage } from '../../maintenance/services/coverage';
import { listMaintenanceEntries, listUpcomingServices } from '../../maintenance/services/maintenanceQueries';
import { createMaintenanceEntry } from '../../maintenance/services/maintenanceService';
import { listWarranties } from '../../warranties/services/warrantyQueries';
import { createWarranty } from '../../warranties/services/warrantyService';
import { applianceRecord, createAppliance, listAppliancePage, listAppliances } from './applianceService';

let deps, houseId, setToday;

beforeEach(async () => {
  ({ deps, houseId, setToday } = await createTestHome());
});

it('keeps one main warranty that follows the appliance', async () => {
  const { id, ...appliance } = await createAppliance(deps, { houseId, name: 'Geyser', warrantyEnd: '2027-01-06' });
  expect(appliance).toMatchObject({ purchaseDate: null, pricePaise: 0, warrantyEnd: '2027-01-06' });
  await applianceRecord.update(deps, id, { name: 'Water heater' });
  expect(await listWarranties(deps)).toMatchObject([{ item: 'Water heater', end: '2027-01-06' }]);
  await applianceRecord.update(deps, id, { warrantyEnd: '2029-01-06' });
  expect(await listWarranties(deps)).toMatchObject([{ end: '2029-01-06' }]);
  await applianceRecord.update(deps, id, { warrantyEnd: null });
  expect(await listWarranties(deps)).toEqual([]);
});

it('keeps the services and AMCs of a deleted appliance, with their costs and its name', async () => {
  const [invoice, plate, document, bill] = await Promise.all([1, 2, 3, 4].map(() => createDraftImage(deps)));
  const fields = { houseId, name: 'RO', pricePaise: 1_600_000, invoices: [invoice], serialPlatePhotos: [plate] };
  const { id: applianceId } = await createAppliance(deps, fields);
  const subject = { houseId, applianceId, category: 'WaterPurifier' };
  await createWarranty(deps, { ...subject, item: 'Membrane', end: '2028-01-01', documents: [document] });
  await createMaintenanceEntry(deps, { ...subject, costPaise: 45_050, nextServiceDate: '2027-04-07', bills: [bill] });
  await createAmc(deps, { ...subject, provider: 'Provider', amountPaise: 380_000 });
  expect(await getApplianceSummary(deps, applianceId)).toMatchObject({
    appliance: { invoices: [{ id: invoice.id }], serialPlatePhotos: [{ id: plate.id }] },
    cost: { totalPaise: 2_025_050 },
  });

  await applianceRecord.remove(deps, applianceId);
  expect((await listMaintenanceEntries(deps, { houseId })).rows).toMatchObject([
    { applianceName: 'RO', costPaise: 45_050 },
  ]);
  expect(await listAmcs(deps, { houseId })).toMatchObject([{ applianceName: 'RO', amountPaise: 380_000 }]);
  expect(listStoredFiles(deps)).toEqual([bill.path, bill.thumbnailPath].map((path) => `media/${path}`).sort());
  for (const listRows of [listWarranties, listUpcomingServices, listUpcomingAmcs]) {
    expect(await listRows(deps)).toEqual([]);
  }
  expect((await getCoverage(deps, { ...subject, applianceId: null, date: '2027-02-01' })).amcs).toEqual([]);
});

it('searches name, brand, model and serial', async () => {
  await createAppliance(deps, { houseId, name: 'மின்விசிறி', brand: 'Alai', model: 'FL_700', serial: 'SN-50%' });
  await createAppliance(deps, { houseId, name: 'Fridge', model: 'FL-700', serial: 'SN-500' });
  for (const query of ['மின்', 'ALAI', 'fl_', '50%']) {
    expect(await listAppliances(deps, { query })).toMatchObject([{ brand: 'Alai' }]);
  }
});

it('shows 1 April in both time zones for records saved at 00:30 in India', async () => {
  setTimeZone('Asia/Kolkata');
  setToday('2026-04-01', '00:30');
  const site = await createHouse(deps, { name: 'Site' });
  await createExpense(deps, { houseId: site.id, category: 'Sand', amountPaise: 100 });
  const { id } = await createAppliance(deps, { houseId, name: 'Fan' });
  for (const timeZone of ['Asia/Kolkata', 'America/Los_Angeles']) {
    setTimeZone(timeZone);
    const dates = [
      (await listExpenses(deps, { houseId: site.id })).rows[0].date,
      (await listAppliances(deps, { houseId }))[0].purchaseDate,
      (await applianceRecord.getFormValues(deps, id)).purchaseDate,
    ];
    expect(dates.map(formatDate)).toEqual(Array(3).fill('1 Apr 2026'));
  }
});

it('pages by name in any letter case, and lists equal names once each', async () => {
  for (const name of ['fan', 'Geyser', 'Fan', 'chimney', 'fan']) await createAppliance(deps, { houseId, name });
  for (const limit of [1, 2, 5]) {
    const rows = await readAllPages(deps, listAppliancePage, { houseId, limit });
    expect(rows.map((row) => row.name)).toEqual(['chimney', 'fan', 'Fan', 'fan', 'Geyser']);
  }
});
