// What a house still owes for its construction, at and after the handover.
import { ROUTES } from '../../../constants/routes';
import { mergeUpcomingItems } from '../../houses/services/homeScope';
import { listHouses } from '../../houses/services/houseService';
import { listOpenInstallments } from './dueQueries';
import { listSchedules } from './scheduleQueries';

function buildUpcomingItem(house, scheduleId, fields) {
  return {
    houseId: house.id,
    houseName: house.name,
    scheduleId,
    icon: 'wallet-outline',
    route: { name: ROUTES.scheduleDetail, params: { houseId: house.id, scheduleId } },
    ...fields,
  };
}

/** Lists the schedules of the house on which something is owed, largest pendingPaise first. */
export async function listPendingSchedules(deps, houseId) {
  const schedules = await listSchedules(deps, { houseId, isPending: true, isHistoryOmitted: true });
  return schedules.sort((left, right) => right.pendingPaise - left.pendingPaise);
}

/** Lists the open, dated installments and purchases of Completed houses as upcoming items of kind Installment. */
export async function listUpcomingInstallments(deps, { houseId, endDate, limit } = {}) {
  const houses = (await listHouses(deps, { isCompleted: true })).filter(({ id }) => !houseId || id === houseId);
  const itemLists = [];
  for (const house of houses) {
    const installments = await listOpenInstallments(deps, { houseId: house.id, maxDueDate: endDate });
    itemLists.push(
      installments.map((installment) =>
        buildUpcomingItem(house, installment.scheduleId, {
          kind: 'Installment',
          id: installment.id,
          date: installment.dueDate,
          title: installment.vendorName,
          detail: installment.title,
          amountPaise: installment.outstandingPaise,
        }),
      ),
    );
  }
  return mergeUpcomingItems(itemLists, limit);
}

/** Lists listPendingSchedules as upcoming items of kind Balance. date is the next due date, or null if there is none. */
export async function listBalanceItems(deps, house) {
  return (await listPendingSchedules(deps, house.id)).map((schedule) =>
    buildUpcomingItem(house, schedule.id, {
      kind: 'Balance',
      id: schedule.id,
      date: schedule.nextDueDate ?? null,
      title: schedule.vendorName,
      detail: schedule.title,
      amountPaise: schedule.pendingPaise,
    }),
  );
}
