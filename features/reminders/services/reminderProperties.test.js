import { checkPaymentSequences, listExpectedInstallments } from '../../../tests/support/paymentModel';
import { formatFireTime } from '../../../tests/support/reminderFixtures';
import { createTestDeps } from '../../../tests/support/testDeps';
import { addCalendarDays, getToday } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { planReminders } from './reminderPlan';
import { readReminderState, syncReminders } from './reminderSync';

const indexByIdentifier = (entries) => Object.fromEntries(entries.map((entry) => [entry.identifier, entry]));

it('keeps the scheduled notifications equal to the plan after every create, pay, edit and delete', async () => {
  const deps = await createTestDeps();
  const today = getToday(deps);
  const scheduleSpy = jest.spyOn(deps.notifications, 'schedule');

  async function assertInvariants(model) {
    await syncReminders(deps);
    const state = await readReminderState(deps);
    const plan = planReminders(state);
    expect(indexByIdentifier(state.scheduledNotifications)).toEqual(indexByIdentifier(plan.scheduledNotifications));
    expect(plan).toMatchObject({ immediateNotification: null, dismissedIdentifiers: [] });

    const expectedReminders = model.schedules
      .flatMap((schedule) => listExpectedInstallments(model, schedule))
      .filter(({ dueDate, outstandingPaise }) => dueDate && dueDate >= today && outstandingPaise > 0)
      .map(({ id, dueDate, outstandingPaise }) => ({
        identifier: `Installment:${id}:${dueDate}`,
        fireTime: `${addCalendarDays(dueDate, -3)} 09:00`,
        amountText: formatRupees(outstandingPaise),
      }));
    const isFuture = ({ fireTime }) => fireTime > `${today} 11:00`;
    const actualReminders = state.scheduledNotifications.map((notification) => ({
      identifier: notification.identifier,
      fireTime: formatFireTime(notification),
      amountText: notification.body.split(' ')[0],
    }));
    expect(indexByIdentifier(actualReminders)).toEqual(indexByIdentifier(expectedReminders.filter(isFuture)));

    const deliveredIdentifiers = scheduleSpy.mock.calls.flatMap(([notification]) =>
      isFuture({ fireTime: formatFireTime(notification) }) ? [] : notification.data.identifiers,
    );
    for (const reminder of expectedReminders) {
      const deliveryCount = deliveredIdentifiers.filter((identifier) => identifier === reminder.identifier).length;
      expect(deliveryCount).toBe(isFuture(reminder) ? 0 : 1);
    }
  }

  await checkPaymentSequences(deps, assertInvariants, { numRuns: 15 });
  expect(scheduleSpy).toHaveBeenCalled();
});
