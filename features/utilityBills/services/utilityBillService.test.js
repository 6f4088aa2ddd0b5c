import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestHome } from '../../../tests/support/testHome';
import { connectionRecord, createUtilityConnection, listConnectionPage } from './connectionService';
import { getExpectedBillFields, listExpectedBills, setBillSkipped } from './expectedBills';
import { getBillChart, listUnpaidBills, listUtilityBills } from './utilityBillQueries';
import { createUtilityBill, findDuplicateBill, markBillPaid, utilityBillRecord } from './utilityBillService';

let deps, houseId, setToday;

const createConnection = async (firstDueDate, repeatMonthCount = 1) =>
  (await createUtilityConnection(deps, { houseId, firstDueDate, repeatMonthCount })).id;
const createBill = (fields) => createUtilityBill(deps, { houseId, amountPaise: 100, ...fields });
const listExpectedDates = async (limit) => (await listExpectedBills(deps, { limit })).map((item) => item.date);

/** Enters each of the next billCount bills on its due date, and resolves to those bills. */
async function enterBills(connectionId, billCount) {
  const bills = [];
  while (bills.length < billCount) {
    const [expectedDate] = await listExpectedDates();
    setToday(expectedDate);
    bills.push(await createBill(await getExpectedBillFields(deps, { connectionId, expectedDate })));
  }
  return bills;
}

beforeEach(async () => {
  ({ deps, houseId, setToday } = await createTestHome());
});

describe('expected bills', () => {
  it('do not drift after a short month', async () => {
    const bills = await enterBills(await createConnection('2027-01-31'), 4);
    expect(bills.map((bill) => bill.dueDate)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('keep the 31st through a leap year', async () => {
    setToday('2027-12-01');
    const bills = await enterBills(await createConnection('2027-12-31'), 15);
    expect(bills.map((bill) => bill.dueDate.slice(5)).join(' ')).toBe(
      '12-31 01-31 02-29 03-31 04-30 05-31 06-30 07-31 08-31 09-30 10-31 11-30 12-31 01-31 02-28',
    );
    expect(bills.slice(3, 5)).toMatchObject([
      { periodStart: '2028-02-01', periodEnd: '2028-02-29' },
      { periodStart: '2028-03-01', periodEnd: '2028-03-31' },
    ]);
  });

  it.each([
    [1, 13, '2026-12-10', '2027-12-10'],
    [2, 7, '2026-11-10', '2027-11-10'],
    [3, 5, '2026-10-10', '2027-10-10'],
    [6, 3, '2026-07-10', '2027-07-10'],
    [12, 2, '2026-01-10', '2027-01-10'],
  ])('are planned 12 months ahead at an interval of %i though none was entered', async (monthCount, ...expected) => {
    await createConnection('2020-01-10', monthCount);
    const dates = await listExpectedDates();
    expect([dates.length, dates[0], dates.at(-1)]).toEqual(expected);
  });

  it('are closed by a bill that is due near them, or that was entered for them', async () => {
    const connectionId = await createConnection('2027-01-31');
    const bill = await createBill({ connectionId, dueDate: '2027-02-04' });
    await createBill({ connectionId, dueDate: '2027-03-25', expectedDate: '2027-02-28' });
    expect(await listExpectedDates(1)).toEqual(['2027-03-31']);
    await utilityBillRecord.remove(deps, bill.id);
    expect(await listExpectedDates(2)).toEqual(['2027-01-31', '2027-03-31']);
  });

  it('are not skipped in place of a date that a longer interval removes', async () => {
    const connectionId = await createConnection('2027-01-15');
    for (const expectedDate of ['2027-02-15', '2027-05-15']) {
      await setBillSkipped(deps, { connectionId, expectedDate, isSkipped: true });
    }
    await connectionRecord.update(deps, connectionId, { repeatMonthCount: 2 });
    expect(await listExpectedDates(3)).toEqual(['2027-01-15', '2027-03-15', '2027-07-15']);
  });

  it('can be skipped and expected again, also after the first due date moves', async () => {
    const connectionId = await createConnection('2027-01-15');
    await setBillSkipped(deps, { connectionId, expectedDate: '2027-02-15', isSkipped: true });
    await connectionRecord.update(deps, connectionId, { firstDueDate: '2027-01-18' });
    expect(await listExpectedDates(2)).toEqual(['2027-01-18', '2027-03-18']);
    await setBillSkipped(deps, { connectionId, expectedDate: '2027-02-18', isSkipped: false });
    expect(await listExpectedDates(2)).toEqual(['2027-01-18', '2027-02-18']);
  });
});

it('proposes the current period again, and so a duplicate, while the next bill is over a month away', async () => {
  const connectionId = await createConnection('2027-01-12', 2);
  const bill = await createBill(await getExpectedBillFields(deps, { connectionId }));
  expect(bill).toMatchObject({ dueDate: '2027-01-12', periodStart: '2026-11-01', periodEnd: '2026-12-31' });
  const fields = await getExpectedBillFields(deps, { connectionId });
  expect(await findDuplicateBill(deps, fields)).toMatchObject({ id: bill.id });
});

it('requires the first due date of a repeating connection only', async () => {
  await expect(createConnection(null)).rejects.toMatchObject({ field: 'firstDueDate' });
  await createConnection(null, null);
  expect(await listExpectedDates()).toEqual([]);
});

it('pages the connections, oldest first', async () => {
  const ids = [await createConnection('2027-02-01'), await createConnection('2027-01-15')];
  const rows = await readAllPages(deps, listConnectionPage, { houseId, limit: 1 });
  expect(rows.map((row) => row.id)).toEqual(ids);
});

it('gives bills the type of their connection, and keeps them when it is deleted', async () => {
  const connectionId = await createConnection('2027-01-15');
  expect(await createBill({ connectionId, type: 'Gas' })).toMatchObject({ type: 'Electricity' });
  await connectionRecord.update(deps, connectionId, { type: 'Water' });
  await connectionRecord.remove(deps, connectionId);
  expect((await listUtilityBills(deps, { houseId })).rows).toMatchObject([{ type: 'Water', amountPaise: 100 }]);
});

it('finds a second bill for the same connection and period', async () => {
  const period = { periodStart: '2026-10-05', periodEnd: '2026-12-05' };
  const bill = await createBill({ connectionId: await createConnection('2027-01-15'), ...period });
  const otherConnectionId = await createConnection('2027-01-15');
  for (const [difference, isDuplicate] of [
    [{}, true],
    [{ periodStart: '2026-11-01', periodEnd: '2026-12-31' }, true],
    [{ connectionId: null }, true],
    [{ id: bill.id }, false],
    [{ periodStart: '2026-12-05', periodEnd: '2027-02-05' }, false],
    [{ connectionId: otherConnectionId }, false],
    [{ connectionId: null, type: 'Water' }, false],
  ]) {
    const duplicate = await findDuplicateBill(deps, { ...bill, id: undefined, ...difference });
    expect([difference, duplicate !== null]).toEqual([difference, isDuplicate]);
  }
});

it('lists unpaid bills first across pages, and has nothing to pay for a bill of zero', async () => {
  const unpaidBill = await createBill({ dueDate: '2026-01-01' });
  const zeroBill = await createBill({ dueDate: '2026-03-01', amountPaise: 0 });
  const paidBill = await createBill({ dueDate: '2026-02-01', paidDate: '2026-02-01' });
  const ids = (await readAllPages(deps, listUtilityBills, { houseId, limit: 1 })).map((row) => row.id);
  expect(ids).toEqual([unpaidBill.id, zeroBill.id, paidBill.id]);

  expect(await listUnpaidBills(deps)).toMatchObject([{ id: unpaidBill.id, date: '2026-01-01', amountPaise: 100 }]);
  expect(await markBillPaid(deps, unpaidBill.id)).toMatchObject({ paidDate: '2027-01-07' });
  expect(await listUnpaidBills(deps)).toEqual([]);
});

it('charts amounts by period, and never adds the units of different types', async () => {
  const { id } = await createBill({ amountPaise: 324_000, units: 540.125 });
  await markBillPaid(deps, id);
  await createBill({ type: 'Water', amountPaise: 90_000, units: 12 });
  await createBill({ type: 'Gas', periodStart: '2026-11-01', periodEnd: '2026-11-30' });
  expect(await getBillChart(deps, { houseId })).toEqual({
    unitsType: 'Electricity',
    periods: [
      { month: '2026-11', amountPaise: 100, units: null },
      { month: '2026-12', amountPaise: 414_000, units: 540.125 },
    ],
  });
  expect(await getBillChart(deps, { houseId, type: 'Water' })).toMatchObject({ periods: [{ units: 12 }] });
});
