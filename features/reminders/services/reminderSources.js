// The records that need a reminder. A reminder is `{ identifier, kind, dueDate, title, amountPaise, detail, houseName,
// route }`, where kind is a key of REMINDER_KINDS and amountPaise and detail are optional.
import { MAX_DATE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { mergeUpcomingItems } from '../../houses/services/homeScope';
import { listHouses } from '../../houses/services/houseService';
import { listUpcomingAmcs } from '../../maintenance/services/amcService';
import { listUpcomingServices } from '../../maintenance/services/maintenanceQueries';
import { listOpenInstallments } from '../../payments/services/dueQueries';
import { listExpectedBills } from '../../utilityBills/services/expectedBills';
import { listUnpaidBills } from '../../utilityBills/services/utilityBillQueries';
import { listUpcomingWarranties } from '../../warranties/services/warrantyQueries';

async function listUpcomingInstallments(deps, { endDate }) {
  const installments = await listOpenInstallments(deps, { maxDueDate: endDate });
  const houseNames = new Map((await listHouses(deps)).map((house) => [house.id, house.name]));
  return installments.map(({ id, houseId, scheduleId, ...installment }) => ({
    kind: 'Installment',
    id,
    houseName: houseNames.get(houseId),
    date: installment.dueDate,
    title: `Pay ${installment.vendorName}`,
    detail: installment.title,
    amountPaise: installment.outstandingPaise,
    route: { name: ROUTES.scheduleDetail, params: { houseId, scheduleId } },
  }));
}

// Queries of upcoming items, as homeScope.js describes them.
const REMINDER_SOURCES = [
  listUpcomingInstallments,
  listUnpaidBills,
  listExpectedBills,
  listUpcomingServices,
  listUpcomingAmcs,
  listUpcomingWarranties,
];

function toReminder({ kind, id, date, title, amountPaise, detail, houseName, route }) {
  return { identifier: `${kind}:${id}:${date}`, kind, dueDate: date, title, amountPaise, detail, houseName, route };
}

/**
 * Lists the reminders of all houses that are due from startDate to endDate, earliest first. The sources get no limit,
 * which overdue items would use up, and share no snapshot, so that a save waits for one query at most.
 */
export async function listReminders(deps, { startDate, endDate = MAX_DATE }) {
  const itemLists = [];
  for (const listItems of REMINDER_SOURCES) {
    itemLists.push((await listItems(deps, { endDate })).filter((item) => item.date >= startDate));
  }
  return mergeUpcomingItems(itemLists).map(toReminder);
}

/** Lists the reminders of notification whose records are still open, also if they have become overdue. */
export async function listNotificationReminders(deps, notification) {
  const { identifiers, startDate, endDate } = notification.data;
  const reminders = await listReminders(deps, { startDate, endDate });
  return reminders.filter((reminder) => identifiers.includes(reminder.identifier));
}
