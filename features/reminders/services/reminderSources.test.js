import { runTransaction } from '../../../services/database/transactions';
import { createReminderFixture, formatFireTime } from '../../../tests/support/reminderFixtures';
import { createAppliance } from '../../appliances/services/applianceService';
import { completeHouse, updateHouse } from '../../houses/services/houseService';
import { createAmc, dismissAmcRenewal } from '../../maintenance/services/amcService';
import { createMaintenanceEntry, dismissNextService } from '../../maintenance/services/maintenanceService';
import { deleteSchedule } from '../../payments/services/scheduleService';
import { createUtilityConnection } from '../../utilityBills/services/connectionService';
import { setBillSkipped } from '../../utilityBills/services/expectedBills';
import { createUtilityBill, markBillPaid } from '../../utilityBills/services/utilityBillService';
import { listNotificationReminders } from './reminderSources';
import { syncReminders } from './reminderSync';

let fixture;
let deps;
let houseId;

async function addHomeRecords() {
  await completeHouse(deps, { houseId });
  await createAppliance(deps, { houseId, name: 'Geyser', warrantyEnd: '2027-06-10' });
  return {
    bill: await createUtilityBill(deps, { houseId, amountPaise: 184_000, dueDate: '2027-01-20' }),
    connection: await createUtilityConnection(deps, { houseId, firstDueDate: '2027-02-10', repeatMonthCount: 12 }),
    entry: await createMaintenanceEntry(deps, { houseId, category: 'TankCleaning', nextServiceDate: '2027-03-10' }),
    amc: await createAmc(deps, { houseId, provider: 'Aqua Care', end: '2027-04-10' }),
  };
}

beforeEach(async () => {
  fixture = await createReminderFixture();
  ({ deps, houseId } = fixture);
});

it('schedules every kind of home record, and resolves each notification to its route', async () => {
  await addHomeRecords();
  await syncReminders(deps);
  const actualRows = [];
  for (const notification of await deps.notifications.listScheduled()) {
    const [{ route }] = await listNotificationReminders(deps, notification);
    actualRows.push([formatFireTime(notification), notification.title, notification.body, route.name]);
  }
  expect(actualRows).toEqual([
    ['2027-01-17 09:00', 'Electricity bill', '₹1,840 · Due 20 Jan 2027 · Plot 27', 'UtilityBillForm'],
    ['2027-02-07 09:00', 'Electricity bill', 'Expected 10 Feb 2027 · Plot 27', 'ConnectionDetail'],
    ['2027-03-03 09:00', 'Tank cleaning', 'Due 10 Mar 2027 · Plot 27', 'MaintenanceForm'],
    ['2027-04-03 09:00', 'Aqua Care AMC', 'Ends 10 Apr 2027 · Plot 27', 'AmcForm'],
    ['2027-05-11 09:00', 'Geyser warranty', 'Ends 10 Jun 2027 · Plot 27', 'ApplianceDetail'],
  ]);
});

it('cancels the reminders of paid, skipped and dismissed records', async () => {
  const { bill, connection, entry, amc } = await addHomeRecords();
  await syncReminders(deps);
  await markBillPaid(deps, bill.id);
  await setBillSkipped(deps, { connectionId: connection.id, expectedDate: '2027-02-10', isSkipped: true });
  await dismissNextService(deps, entry.id);
  await dismissAmcRenewal(deps, amc.id);
  expect(await fixture.syncFireTimes()).toEqual(['2027-05-11 09:00']);
});

it('silences only the home reminders of a reopened house, until it is completed again', async () => {
  await fixture.addContract('2027-01-15');
  await addHomeRecords();
  const expectedTimes = await fixture.syncFireTimes();
  expect(expectedTimes).toHaveLength(6);
  await updateHouse(deps, houseId, { status: 'UnderConstruction' });
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-12 09:00']);
  await completeHouse(deps, { houseId });
  expect(await fixture.syncFireTimes()).toEqual(expectedTimes);
});

it('sends nothing for overdue records, which do not displace future ones', async () => {
  await addHomeRecords();
  await runTransaction(deps, async (deps) => {
    for (let index = 0; index < 65; index += 1) {
      await createUtilityBill(deps, { houseId, amountPaise: 100, dueDate: '2027-01-06' });
      await createAmc(deps, { houseId, provider: 'Provider', start: '2026-01-01', end: '2026-12-31' });
    }
  });
  expect(await fixture.syncFireTimes()).toHaveLength(5);
  expect(fixture.listDelivered()).toEqual([]);
});

it('resolves a summary to its own reminders, also when overdue, and to none after their deletion', async () => {
  const schedule = await fixture.addContract('2027-01-08', '2027-01-10');
  await syncReminders(deps);
  const [summary] = fixture.listDelivered();
  await fixture.addContract('2027-01-09');
  fixture.setTime('2027-01-15T10:00');
  expect(await listNotificationReminders(deps, summary)).toMatchObject([
    { dueDate: '2027-01-08' },
    { dueDate: '2027-01-10' },
  ]);
  await deleteSchedule(deps, schedule.id);
  expect(await listNotificationReminders(deps, summary)).toEqual([]);
});
