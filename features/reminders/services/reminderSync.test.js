import { PASSCODE } from '../../../tests/support/lockDevice';
import { INSTALLMENT_PAISE, createReminderFixture } from '../../../tests/support/reminderFixtures';
import { createExpense, deleteExpense } from '../../expenses/services/expenseService';
import { deleteHouse } from '../../houses/services/houseService';
import { enableLock } from '../../lock/services/lockSettings';
import { setInstallmentDueDate } from '../../payments/services/installmentService';
import { recordPayment } from '../../payments/services/paymentService';
import { listDeliveredReminders, replaceDeliveredReminders } from './deliveredReminders';
import { getReminderPermission } from './reminderPermission';
import { setReminderLeadDays, setRemindersEnabled } from './reminderSettings';
import { syncReminders } from './reminderSync';

let fixture;
let deps;

const paySchedule = ({ id }, amountPaise = INSTALLMENT_PAISE) => recordPayment(deps, { scheduleId: id, amountPaise });

async function addSyncedContract(...dueDates) {
  const schedule = await fixture.addContract(...dueDates);
  await syncReminders(deps);
  return schedule;
}

beforeEach(async () => {
  fixture = await createReminderFixture();
  ({ deps } = fixture);
});

it('sends one notification in all across three launches, the payment and another launch', async () => {
  const schedule = await addSyncedContract('2027-01-09');
  for (let launchCount = 0; launchCount < 3; launchCount += 1) await fixture.reopenApp();
  await paySchedule(schedule);
  await fixture.reopenApp();
  expect(await fixture.syncFireTimes()).toEqual([]);
  expect(fixture.listDelivered()).toMatchObject([
    { title: 'Pay Vaigai Traders', body: '₹1,50,000 · Due 9 Jan 2027 · Installment 1 · Plot 27', isPresented: false },
  ]);
});

it('does not repeat a reminder that fired while the app was closed, and prunes its row when overdue', async () => {
  await addSyncedContract('2027-01-20');
  fixture.setTime('2027-01-18T10:00');
  await fixture.reopenApp();
  expect(fixture.listDelivered()).toMatchObject([{ isPresented: true }]);
  fixture.setTime('2027-01-21T10:00');
  await fixture.reopenApp();
  expect(fixture.listDelivered()).toHaveLength(1);
  expect(await listDeliveredReminders(deps)).toEqual([]);
});

it('shows a notification that is still scheduled after its time, once', async () => {
  await addSyncedContract('2027-01-20');
  const [notification] = await deps.notifications.listScheduled();
  await deps.notifications.cancel(notification.identifier);
  jest.spyOn(deps.notifications, 'listScheduled').mockResolvedValueOnce([notification]);
  fixture.setTime('2027-01-18T10:00');
  await syncReminders(deps);
  await fixture.reopenApp();
  expect(fixture.listDelivered()).toMatchObject([{ identifier: notification.identifier }]);
});

it('sends one summary for concurrent calls', async () => {
  await fixture.addContract('2027-01-06', '2027-01-08', '2027-01-09');
  await Promise.all([syncReminders(deps), syncReminders(deps), syncReminders(deps)]);
  expect(fixture.listDelivered()).toMatchObject([{ title: '2 things are coming up', isPresented: true }]);
});

it('makes no schedule, cancel or dismiss call and no write after a commit that changes no reminder', async () => {
  await addSyncedContract('2027-01-09', '2027-01-20', '2027-02-20');
  await createExpense(deps, { houseId: fixture.houseId, category: 'Cement', amountPaise: 100 });
  const spies = ['schedule', 'cancel', 'dismiss'].map((methodName) => jest.spyOn(deps.notifications, methodName));
  spies.push(jest.spyOn(deps.database, 'runCommitHooks'));
  await syncReminders(deps);
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

it('schedules only the changed notification after a commit, and all of them after a launch', async () => {
  const schedule = await addSyncedContract('2027-01-20', '2027-02-20');
  const scheduleSpy = jest.spyOn(deps.notifications, 'schedule');
  await paySchedule(schedule, 10_000_000);
  await syncReminders(deps);
  expect(scheduleSpy.mock.calls).toMatchObject([[{ body: expect.stringMatching(/^₹50,000 /) }]]);
  await fixture.reopenApp();
  expect(fixture.deps.notifications.schedule).toHaveBeenCalledTimes(2);
});

it('reminds at once when a payment is deleted after the time of its cancelled reminder', async () => {
  const expense = await paySchedule(await addSyncedContract('2027-01-20'));
  expect(await fixture.syncFireTimes()).toEqual([]);
  fixture.setTime('2027-01-18T10:00');
  await deleteExpense(deps, expense.id);
  await syncReminders(deps);
  expect(fixture.listDelivered()).toHaveLength(1);
});

it('reminds again for a moved due date, and cancels that with the house', async () => {
  const { installments } = await addSyncedContract('2027-01-09');
  await setInstallmentDueDate(deps, installments[0].id, '2027-01-25');
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-22 09:00']);
  expect(await deps.notifications.listPresented()).toEqual([]);
  await deleteHouse(deps, fixture.houseId);
  expect(await fixture.syncFireTimes()).toEqual([]);
});

it('follows the lead days and the switch without repeating a delivered reminder', async () => {
  await addSyncedContract('2027-01-09', '2027-01-20');
  await setReminderLeadDays(deps, 0);
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-09 09:00', '2027-01-20 09:00']);
  await setReminderLeadDays(deps, 5);
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-15 09:00']);
  await setRemindersEnabled(deps, false);
  expect(await fixture.syncFireTimes()).toEqual([]);
  await setRemindersEnabled(deps, true);
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-15 09:00']);
  expect(fixture.listDelivered()).toHaveLength(1);
});

it.each([-1, 31, 1.5, '3'])('rejects the leadDayCount %p', async (leadDayCount) => {
  await expect(setReminderLeadDays(deps, leadDayCount)).rejects.toThrow();
});

it('does not repeat an immediate reminder when the clock is set back', async () => {
  await addSyncedContract('2027-01-09');
  fixture.setTime('2027-01-07T10:00');
  await syncReminders(deps);
  expect(fixture.listDelivered()).toHaveLength(1);
});

it('records the scheduled notifications again after deliveredReminders is emptied', async () => {
  await addSyncedContract('2027-01-20');
  await replaceDeliveredReminders(deps, []);
  expect(await fixture.syncFireTimes()).toEqual(['2027-01-17 09:00']);
  fixture.setTime('2027-01-18T10:00');
  await syncReminders(deps);
  expect(fixture.listDelivered()).toHaveLength(1);
});

it('retries an immediate notification that the phone rejected', async () => {
  await fixture.addContract('2027-01-09');
  jest.spyOn(deps.notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failure'));
  await expect(syncReminders(deps)).rejects.toThrow('Scheduling failure');
  await syncReminders(deps);
  expect(fixture.listDelivered()).toHaveLength(1);
});

it('removes names and amounts from scheduled and presented notifications when the lock is enabled', async () => {
  await addSyncedContract('2027-01-09', '2027-01-20');
  await enableLock(deps, { newPasscode: PASSCODE });
  await syncReminders(deps);
  expect(await deps.notifications.listPresented()).toEqual([]);
  fixture.setTime('2027-01-17T10:00');
  await fixture.reopenApp();
  expect(await fixture.deps.notifications.listPresented()).toMatchObject([
    { title: 'A payment is coming up', body: 'Due 20 Jan 2027 · Unlock Plinthbook to see the details' },
  ]);
});

describe('the permission', () => {
  it('is requested at the first reminder, not before it and not in the background', async () => {
    const requestSpy = jest.spyOn(deps.notifications, 'requestPermission');
    await addSyncedContract('2027-01-06', null);
    await fixture.addContract('2027-01-20');
    await syncReminders(deps, { canRequestPermission: false });
    expect(requestSpy).not.toHaveBeenCalled();
    expect(await syncReminders(deps)).toEqual({ isRequestDenied: false });
    await addSyncedContract('2027-01-21');
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  it('is reported as denied once, and a later grant sends what was withheld', async () => {
    jest.spyOn(deps.notifications, 'requestPermission').mockResolvedValue(false);
    await fixture.addContract('2027-01-09', '2027-01-20');
    expect(await syncReminders(deps)).toEqual({ isRequestDenied: true });
    expect(await syncReminders(deps)).toEqual({ isRequestDenied: false });
    await fixture.reopenApp();
    expect(await getReminderPermission(fixture.deps)).toBe('Denied');
    expect(await fixture.syncFireTimes()).toEqual([]);

    await fixture.deps.notifications.requestPermission();
    expect(await fixture.syncFireTimes()).toEqual(['2027-01-17 09:00']);
    expect(fixture.listDelivered()).toHaveLength(1);
  });
});
