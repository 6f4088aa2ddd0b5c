// The data of the Home tab and the Home dashboard.
import sql from 'sql-template-tag';
import { PAGE_SIZE } from '../../constants/limits';
import { getBudgetSummary } from '../../features/budget/services/budgetService';
import { COMING_UP_DAY_COUNT } from '../../features/houses/constants';
import { mergeUpcomingItems } from '../../features/houses/services/homeScope';
import { getHouse, listHouses } from '../../features/houses/services/houseService';
import { listUpcomingAmcs } from '../../features/maintenance/services/amcService';
import { listUpcomingServices } from '../../features/maintenance/services/maintenanceQueries';
import { listBalanceItems, listUpcomingInstallments } from '../../features/payments/services/constructionDues';
import { getCoverPath } from '../../features/photos/services/photoSummaries';
import { listExpectedBills } from '../../features/utilityBills/services/expectedBills';
import { listUnpaidBills } from '../../features/utilityBills/services/utilityBillQueries';
import { listUpcomingWarranties } from '../../features/warranties/services/warrantyQueries';
import { readSnapshot } from '../../services/database/transactions';
import { addCalendarDays, addCalendarMonths, countMonthsBetween, getToday } from '../../utils/dates';
import { roundToRupee, scalePaise } from '../../utils/money';

export const DASHBOARD_ITEM_COUNT = 5;
const RUNNING_COST_MONTH_COUNT = 12;

// The sources of "Coming up". homeScope.js describes their items, and ComingUpRow draws each kind.
const UPCOMING_SOURCES = [
  listUpcomingInstallments,
  listUnpaidBills,
  listExpectedBills,
  listUpcomingServices,
  listUpcomingAmcs,
  listUpcomingWarranties,
];

/** Lists the upcoming items of all sources by date, so the overdue ones are first. */
export function listComingUp(deps, filter) {
  return readSnapshot(deps, async (deps) => {
    const itemLists = [];
    for (const listItems of UPCOMING_SOURCES) itemLists.push(await listItems(deps, filter));
    return mergeUpcomingItems(itemLists, filter.limit);
  });
}

/**
 * Resolves to the cost of the 12 months that end today: services by their date, AMCs by their start and bills by the
 * day they were paid. The average is over fewer months while the first such record is less than 12 months old.
 */
export async function getRunningCost(deps, houseId) {
  const today = getToday(deps);
  const startDate = addCalendarDays(addCalendarMonths(today, -RUNNING_COST_MONTH_COUNT), 1);
  const range = sql`BETWEEN ${startDate} AND ${today}`;
  const { maintenancePaise, billPaise, firstDate } = await deps.database.getFirst(sql`
    SELECT
      (SELECT coalesce(sum(costPaise), 0) FROM maintenanceEntries WHERE houseId = ${houseId} AND date ${range})
        + (SELECT coalesce(sum(amountPaise), 0) FROM amcs WHERE houseId = ${houseId} AND start ${range})
        AS maintenancePaise,
      (SELECT coalesce(sum(amountPaise), 0) FROM utilityBills WHERE houseId = ${houseId} AND paidDate ${range})
        AS billPaise,
      (SELECT min(date) FROM (
        SELECT min(date) AS date FROM maintenanceEntries WHERE houseId = ${houseId}
        UNION ALL SELECT min(start) FROM amcs WHERE houseId = ${houseId}
        UNION ALL SELECT min(paidDate) FROM utilityBills WHERE houseId = ${houseId}
        UNION ALL SELECT ${today})) AS firstDate`);
  const totalPaise = maintenancePaise + billPaise;
  const monthCount = Math.min(RUNNING_COST_MONTH_COUNT, countMonthsBetween(firstDate, today) + 1);
  return { totalPaise, maintenancePaise, billPaise, monthlyPaise: roundToRupee(scalePaise(totalPaise, 1, monthCount)) };
}

/** Lists the items of listComingUp for one house, then the balance of each other schedule on which something is owed. */
async function listDashboardItems(deps, house, { endDate, limit }) {
  const dueItems = await listComingUp(deps, { houseId: house.id, endDate, limit });
  if (dueItems.length === limit) return dueItems;
  const isUnlisted = ({ scheduleId }) => !dueItems.some((item) => item.scheduleId === scheduleId);
  return [...dueItems, ...(await listBalanceItems(deps, house)).filter(isUnlisted)].slice(0, limit);
}

/**
 * Resolves to a page of everything that the house has due up to endDate, followed by all of its construction balances.
 * The cursor is the index of the page's first item.
 */
export function listHouseComingUp(deps, { houseId, endDate, cursor = 0, limit = PAGE_SIZE }) {
  return readSnapshot(deps, async (deps) => {
    const endIndex = cursor + limit;
    const items = await listComingUp(deps, { houseId, endDate, limit: endIndex + 1 });
    if (items.length <= endIndex) items.push(...(await listBalanceItems(deps, await getHouse(deps, houseId))));
    return { rows: items.slice(cursor, endIndex), nextCursor: items.length > endIndex ? endIndex : null };
  });
}

/** Resolves to `{ house, runningCost, comingUp }`, with at most limit items in comingUp. */
async function summarizeHome(deps, house, limit) {
  const endDate = addCalendarDays(getToday(deps), COMING_UP_DAY_COUNT);
  return {
    house,
    runningCost: await getRunningCost(deps, house.id),
    comingUp: await listDashboardItems(deps, house, { endDate, limit }),
  };
}

/** Resolves to the house's summary and its construction budget. One extra item in comingUp shows that more are due. */
export function getHomeSummary(deps, houseId) {
  return readSnapshot(deps, async (deps) => ({
    ...(await summarizeHome(deps, await getHouse(deps, houseId), DASHBOARD_ITEM_COUNT + 1)),
    budget: await getBudgetSummary(deps, houseId),
  }));
}

/** Lists the summary of each Completed house, with its first upcoming item. */
export function listHomeSummaries(deps) {
  return readSnapshot(deps, async (deps) => {
    const summaries = [];
    for (const house of await listHouses(deps, { isCompleted: true })) {
      summaries.push({ ...(await summarizeHome(deps, house, 1)), coverPath: await getCoverPath(deps, house.id) });
    }
    return summaries;
  });
}
