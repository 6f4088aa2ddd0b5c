// A house under construction with one vendor, on a simulated phone with a settable clock.
import dayjs from 'dayjs';
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { createContact } from '../../features/contacts/services/contactService';
import { createHouse } from '../../features/houses/services/houseService';
import { createSchedule } from '../../features/payments/services/scheduleService';
import { syncReminders } from '../../features/reminders/services/reminderSync';
import { createTemporaryDirectory, createTestDeps } from './testDeps';

export const INSTALLMENT_PAISE = 15_000_000;

export const formatFireTime = ({ fireTimeMs }) => dayjs(fireTimeMs).format('YYYY-MM-DD HH:mm');

/** The clock starts at initialTime, a local time. reopenApp replaces `deps`. */
export async function createReminderFixture(initialTime = '2027-01-07T11:00') {
  let localTime = initialTime;
  const options = { dataDirectory: createTemporaryDirectory(), getCurrentTime: () => new Date(localTime) };
  const deps = await createTestDeps(options);
  const { id: houseId } = await createHouse(deps, { name: 'Plot 27' });
  const { id: contactId } = await createContact(deps, { houseId, name: 'Vaigai Traders' });

  const fixture = {
    deps,
    houseId,

    setTime(time) {
      localTime = time;
    },

    addContract: (...dueDates) =>
      createSchedule(fixture.deps, {
        houseId,
        contactId,
        totalPaise: dueDates.length * INSTALLMENT_PAISE,
        installments: dueDates.map((dueDate) => ({ dueDate, amountPaise: INSTALLMENT_PAISE })),
      }),

    /** Syncs, and resolves to the local fire times of the scheduled notifications. */
    async syncFireTimes() {
      await syncReminders(fixture.deps);
      return (await fixture.deps.notifications.listScheduled()).map(formatFireTime);
    },

    /** Discards all in-memory state, which is keyed by the adapters and the database object, and syncs. */
    reopenApp() {
      fixture.deps = { ...deps, ...createNodeAdapters(options), database: { ...deps.database } };
      jest.spyOn(fixture.deps.notifications, 'schedule');
      return syncReminders(fixture.deps);
    },

    listDelivered: () => fixture.deps.notifications.simulator.listDelivered(),
  };
  return fixture;
}
