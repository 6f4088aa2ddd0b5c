import { formatFireTime } from '../../../tests/support/reminderFixtures';
import { addCalendarDays } from '../../../utils/dates';
import { REMINDER_KINDS } from '../constants';
import { planReminders } from './reminderPlan';

function buildReminder(dueDate, kind = 'Installment', id = 'id') {
  const text = { title: 'Pay Vaigai Traders', amountPaise: 15_000_000, detail: 'Roof slab', houseName: 'Plot 27' };
  return { identifier: `${kind}:${id}:${dueDate}`, kind, dueDate, ...text };
}

function createPlan(reminders, { localTime = '2027-01-07T11:00', leadDayCount = 3, isLockEnabled = false } = {}) {
  return planReminders({
    reminders,
    isLockEnabled,
    settings: { isEnabled: true, leadDayCount },
    currentTime: new Date(localTime),
    deliveries: [],
    scheduledNotifications: [],
    presentedNotifications: [],
  });
}

it.each([
  ['Installment', '2027-02-24 09:00'],
  ['Bill', '2027-02-24 09:00'],
  ['ExpectedBill', '2027-02-24 09:00'],
  ['Service', '2027-02-22 09:00'],
  ['Amc', '2027-02-22 09:00'],
  ['Warranty', '2027-01-30 09:00'],
])('with 5 lead days, schedules the kind %s due on 1 March for %s', (kind, expectedTime) => {
  const plan = createPlan([buildReminder('2027-03-01', kind)], { leadDayCount: 5 });
  expect(plan.scheduledNotifications.map(formatFireTime)).toEqual([expectedTime]);
});

it.each([
  ['Asia/Kolkata', '2027-03-14T03:30:00Z'],
  ['America/New_York', '2027-03-14T13:00:00Z'],
])('fires at 9:00 local time in %s, also on a day when clocks change', (timeZone, expectedTime) => {
  setTimeZone(timeZone);
  expect(createPlan([buildReminder('2027-03-17')]).scheduledNotifications[0].fireTimeMs).toBe(Date.parse(expectedTime));
});

it.each([
  ['2027-01-07T08:59:00', 1, false],
  ['2027-01-07T08:59:57', 0, true],
  ['2027-01-07T09:00:00', 0, true],
  ['2027-01-10T23:59:00', 0, true],
  ['2027-01-11T00:00:00', 0, false],
])('at %s, plans %i scheduled and immediate %s for 10 January', (localTime, expectedCount, isImmediate) => {
  const plan = createPlan([buildReminder('2027-01-10')], { localTime });
  expect(plan.scheduledNotifications).toHaveLength(expectedCount);
  expect(plan.immediateNotification !== null).toBe(isImmediate);
});

it('combines the reminders whose time has passed into one summary', () => {
  const plan = createPlan(['06', '07', '08', '09', '10'].map((day) => buildReminder(`2027-01-${day}`)));
  expect(plan.immediateNotification.title).toBe('4 things are coming up');
  expect(plan.immediateNotification.body).toMatch(/^Pay Vaigai Traders · Due 7 Jan 2027\n.+\n.+\nand 1 more$/);
  expect(plan.immediateDeliveries).toHaveLength(4);
});

it('schedules the 60 nearest by fire time, not by due date', () => {
  const installments = Array.from({ length: 70 }, (_, index) => buildReminder(addCalendarDays('2027-02-01', index)));
  const warranty = buildReminder('2027-04-20', 'Warranty');
  const identifiers = createPlan([...installments, warranty]).scheduledNotifications.map((entry) => entry.identifier);
  expect(identifiers.sort()).toEqual([...installments.slice(0, 59), warranty].map((entry) => entry.identifier));
});

it('schedules the same 60 of equal fire times in any input order', () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder('2027-02-01', 'Bill', index));
  expect(createPlan([...reminders].reverse())).toEqual(createPlan(reminders));
});

it.each(Object.keys(REMINDER_KINDS))('leaves names and amounts out of the kind %s while the lock is on', (kind) => {
  for (const dueDates of [['2027-06-01'], ['2027-01-08'], ['2027-01-08', '2027-01-09']]) {
    const reminders = dueDates.map((dueDate) => buildReminder(dueDate, kind));
    expect(JSON.stringify(createPlan(reminders))).toContain('Vaigai');
    const planJson = JSON.stringify(createPlan(reminders, { isLockEnabled: true }));
    expect(planJson).toContain('Unlock Plinthbook');
    expect(planJson).not.toMatch(/Vaigai|Roof|Plot|₹|15000000/);
  }
});
