import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { checkPaymentSequences } from '../../../tests/support/paymentModel';
import { readReportCsv } from '../../../tests/support/reportOutputs';
import { sumBy } from '../../../utils/collections';
import { saveCategoryBudgets } from '../../budget/services/categoryBudgetService';
import { completeHouse, updateHouse } from '../../houses/services/houseService';
import { createAmc } from '../../maintenance/services/amcService';
import { createMaintenanceEntry, dismissNextService } from '../../maintenance/services/maintenanceService';
import { getOwedPaise } from '../../payments/services/dueQueries';
import { recordPayment } from '../../payments/services/paymentService';
import { listSchedules } from '../../payments/services/scheduleQueries';
import { REPORTS } from '../constants';
import { buildPaymentReport } from './definitions/paymentReport';
import { buildReport } from './reportService';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
let deps, houseId, vendor, addContract, addPurchase, addExpense;

beforeEach(async () => {
  ({ deps, houseId, vendor, addContract, addPurchase, addExpense } = await createPaymentFixture());
});

async function listCsvLines(report, request) {
  return (await readReportCsv(deps, { houseId, report, ...request })).text.split('\r\n').slice(1, -1);
}

it.each(REPORTS)('rejects $key for an empty house and for an empty range', async ({ key: report }) => {
  await expect(buildReport(deps, { houseId, report })).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^No .* yet\./),
  });
  await addContract();
  await expect(buildReport(deps, { houseId, report, dateRange: DECEMBER })).rejects.toMatchObject({
    name: 'EmptyReportError',
    userMessage: expect.stringContaining('from 1 Dec 2026 to 31 Dec 2026'),
  });
});

describe('budget summary', () => {
  it.each([
    [100_000, ['Rest of the budget,600,,,500', 'Total,1000,100,100,800']],
    [30_000, ['Planned beyond the budget,-100,,,-200', 'Total,300,100,100,100']],
  ])('reconciles category plans with a budgetPaise of %i', async (budgetPaise, expectedLines) => {
    await updateHouse(deps, houseId, { budgetPaise });
    await saveCategoryBudgets(deps, houseId, { Labour: 40_000 });
    await addExpense();
    await addPurchase();
    expect(await listCsvLines('BudgetSummary')).toEqual(['Labour,400,100,0,300', 'Cement,,0,100,', ...expectedLines]);
  });

  it('leaves Planned and Left empty without a budget or a plan', async () => {
    await addExpense();
    expect(await listCsvLines('BudgetSummary')).toEqual(['Labour,,100,0,', 'Total,,100,0,']);
  });
});

it('brings the balance of a statement forward, includes both bounds and omits private notes', async () => {
  for (const date of ['2026-11-30', '2026-12-01', '2027-01-01']) await addPurchase({ date, note: 'Private' });
  await addExpense({ date: '2026-12-31', amountPaise: 5_050, mode: 'UPI', note: 'Private' });
  expect(await listCsvLines('Vendors', { ...vendor, dateRange: DECEMBER })).toEqual([
    '2026-12-01,Balance brought forward,,,,100',
    '2026-12-01,Cement,On credit,100,,200',
    '2026-12-31,Labour,"Billed and paid, UPI",50.5,50.5,200',
    'Total,,,150.5,50.5,200',
  ]);
});

describe('payments', () => {
  it('lists the advance, each installment and the unscheduled remainder', async () => {
    const { id: scheduleId, installments } = await addContract({ totalPaise: 60_000_000 });
    await recordPayment(deps, { scheduleId, installmentId: installments[1].id, amountPaise: 16_000_000 });
    expect(await listCsvLines('Payments')).toEqual([
      'Vendor,Labour contract,Advance,,Paid,2027-01-07,50000,50000,',
      'Vendor,Labour contract,Installment 1,2027-01-06,Overdue,,150000,10000,140000',
      'Vendor,Labour contract,Installment 2,2027-01-14,Paid,2027-01-07,150000,150000,0',
      'Vendor,Labour contract,Installment 3,2027-01-15,Due,,150000,0,150000',
      'Vendor,Labour contract,Not scheduled yet,,,,100000,,100000',
      'Total,,,,,,,210000,390000',
    ]);

    const dateRange = { startDate: '2027-01-07', endDate: '2027-01-07' };
    const { rows } = await readReportCsv(deps, { houseId, report: 'Payments', dateRange });
    expect(rows.map((row) => row.Item)).toEqual(['Advance', 'Installment 1', 'Installment 2']);
  });

  it('counts each paid and owed amount once after any sequence of operations', async () => {
    async function assertTotals({ houseId }) {
      const { rows } = await buildPaymentReport(deps, { houseId });
      const payments = (await listSchedules(deps, { houseId })).flatMap((schedule) => schedule.payments);
      expect(sumBy(rows, 'paidPaise')).toBe(sumBy(payments, 'amountPaise'));
      expect(sumBy(rows, 'owedPaise')).toBe(await getOwedPaise(deps, houseId));
    }
    await checkPaymentSequences(deps, assertTotals, { numRuns: 15 });
  }, 60_000);
});

it('lists services and AMCs in date order with the state of their next date', async () => {
  await completeHouse(deps, { houseId });
  const service = { houseId, costPaise: 50_000, nextServiceDate: '2027-01-06' };
  await createMaintenanceEntry(deps, { ...service, category: 'Plumbing', date: '2026-12-03' });
  const { id } = await createMaintenanceEntry(deps, { ...service, category: 'Painting', date: '2026-12-01' });
  await dismissNextService(deps, id);
  await createAmc(deps, { houseId, provider: 'Care', start: '2026-12-02', end: '2027-01-07', amountPaise: 100 });
  expect(await listCsvLines('Maintenance')).toEqual([
    '2026-12-01,Service,Painting,,,,2027-01-06,Closed,500',
    '2026-12-02,AMC,Other,,Care,,2027-01-07,Active,1',
    '2026-12-03,Service,Plumbing,,,,2027-01-06,Overdue,500',
    'Total,,,,,,,,1001',
  ]);
});
