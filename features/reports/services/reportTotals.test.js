import { generateDemoData } from '../../../dev/demoData';
import { readReportCsv, readReportPdfs } from '../../../tests/support/reportOutputs';
import { createTestDeps } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { ALL_DATES } from '../../../utils/dateRanges';
import { parseRupeesToPaise } from '../../../utils/money';
import { getBudgetSummary } from '../../budget/services/budgetService';
import { getExpenseTotals } from '../../expenses/services/expenseQueries';
import { getHouse } from '../../houses/services/houseService';
import { listAmcs } from '../../maintenance/services/amcService';
import { listMaintenanceYearTotals } from '../../maintenance/services/maintenanceQueries';
import { listMaterialTotals } from '../../materials/services/stockQueries';
import { listSchedules } from '../../payments/services/scheduleQueries';
import { listVendorSummaries } from '../../payments/services/vendorQueries';
import { countPhotos } from '../../photos/services/photoSummaries';
import { REPORTS } from '../constants';

const toPaise = (cell) => (cell === '' ? 0 : parseRupeesToPaise(cell));
let deps, houseId, homeId;

beforeEach(async () => {
  deps = await createTestDeps();
  ({ houseId, homeId } = await generateDemoData(deps, { hasMedia: false }));
}, 30_000);

/** Checks both formats: the Total row and the sum of the other rows equal expectedPaiseByTitle. */
async function expectTotals(request, expectedPaiseByTitle) {
  for (const { fileName, rows, lastRow } of [
    await readReportCsv(deps, request),
    ...(await readReportPdfs(deps, request)),
  ]) {
    expect(Object.values(lastRow)[0]).toBe('Total');
    for (const [title, expectedPaise] of Object.entries(expectedPaiseByTitle)) {
      const sumPaise = rows.reduce((sum, row) => sum + toPaise(row[title]), 0);
      expect([fileName, title, toPaise(lastRow[title]), sumPaise]).toEqual([
        fileName,
        title,
        expectedPaise,
        expectedPaise,
      ]);
    }
  }
}

async function getMaintenancePaise(filter) {
  return (
    sumBy(await listMaintenanceYearTotals(deps, filter), 'costPaise') +
    sumBy(await listAmcs(deps, filter), 'amountPaise')
  );
}

async function getScreenTotals(houseId) {
  const { budgetPaise } = await getHouse(deps, houseId);
  const { spentPaise, owedPaise } = await getBudgetSummary(deps, houseId);
  const vendors = await listVendorSummaries(deps, houseId);
  const schedules = await listSchedules(deps, { houseId });
  return {
    BudgetSummary: {
      Planned: budgetPaise,
      Spent: spentPaise,
      'Still owed': owedPaise,
      'Left after dues': budgetPaise - spentPaise - owedPaise,
    },
    Expenses: { Amount: spentPaise },
    Vendors: { Agreed: sumBy(vendors, 'agreedPaise'), Paid: sumBy(vendors, 'paidPaise'), Pending: owedPaise },
    Payments: { Paid: sumBy(schedules, 'advancePaise') + sumBy(schedules, 'paidPaise'), 'Still owed': owedPaise },
    Materials: { Cost: sumBy(await listMaterialTotals(deps, { houseId }), 'costPaise') },
    Maintenance: { Cost: await getMaintenancePaise({ houseId }) },
    ConstructionTimeline: { Paid: spentPaise },
  };
}

it('gives all 14 outputs of a completed house the totals of the screens', async () => {
  const expectedTotals = await getScreenTotals(homeId);
  for (const { key } of REPORTS) await expectTotals({ houseId: homeId, report: key }, expectedTotals[key]);
});

it('gives the outputs of a house under construction the totals of the screens', async () => {
  const { Maintenance: _, ...expectedTotals } = await getScreenTotals(houseId);
  for (const [report, totals] of Object.entries(expectedTotals)) await expectTotals({ houseId, report }, totals);
  for (const { id: contactId, agreedPaise, paidPaise } of await listVendorSummaries(deps, houseId)) {
    await expectTotals({ houseId, report: 'Vendors', contactId }, { 'Agreed or billed': agreedPaise, Paid: paidPaise });
  }
  const { lastRow } = await readReportCsv(deps, { houseId, report: 'BudgetSummary' });
  expect(toPaise(lastRow['Cost per sq ft'])).toBe((await getBudgetSummary(deps, houseId)).costPerSqftPaise);
});

it('separates the figures of a date range from those as of today', async () => {
  const dateRange = { startDate: '2026-10-01', endDate: '2026-12-31' };
  const filter = { houseId, ...dateRange };
  const { totalPaise } = await getExpenseTotals(deps, filter);
  const { spentPaise, owedPaise } = await getBudgetSummary(deps, houseId);
  const vendors = await listVendorSummaries(deps, houseId);
  const vendorTotals = await Promise.all(vendors.map(({ id }) => getExpenseTotals(deps, { ...filter, contactId: id })));
  const expectedTotals = {
    BudgetSummary: { 'Spent in period': totalPaise, 'Spent as of 7 Jan 2027': spentPaise },
    Expenses: { Amount: totalPaise },
    Vendors: { 'Paid in period': sumBy(vendorTotals, 'totalPaise'), 'Pending as of 7 Jan 2027': owedPaise },
    Materials: { Cost: sumBy(await listMaterialTotals(deps, filter), 'costPaise') },
    ConstructionTimeline: { Paid: totalPaise },
  };

  expect(totalPaise).toBeLessThan(spentPaise);
  for (const [report, totals] of Object.entries(expectedTotals))
    await expectTotals({ houseId, report, dateRange }, totals);
  await expectTotals(
    { houseId: homeId, report: 'Maintenance', dateRange },
    { Cost: await getMaintenancePaise({ ...filter, houseId: homeId }) },
  );
});

it('balances each material row, and counts every photo on the ordered days of the timeline', async () => {
  for (const dateRange of [ALL_DATES, { startDate: '2026-12-01', endDate: '2026-12-31' }]) {
    for (const row of (await readReportCsv(deps, { houseId, report: 'Materials', dateRange })).rows) {
      const [opening, received, used, adjusted] = [row.Opening, row.Received, row.Used, row.Adjusted].map(Number);
      expect(opening + received - used + adjusted).toBeCloseTo(Number(row.Closing), 6);
    }
    const { rows, lastRow } = await readReportCsv(deps, { houseId, report: 'ConstructionTimeline', dateRange });
    const dates = rows.map((row) => row.Date);
    expect(dates).toEqual([...new Set(dates)].sort());
    expect(Number(lastRow.Photos)).toBe(await countPhotos(deps, { houseId, ...dateRange }));
  }
});
