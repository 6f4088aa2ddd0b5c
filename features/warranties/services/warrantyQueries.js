// Lists warranties with their status.
import sql from 'sql-template-tag';
import { NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { buildPage, buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { loadColumnMatcher } from '../../../services/textMatches';
import { addCalendarDays, formatDaySpan, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { buildHomeSource } from '../../houses/services/homeScope';
import { EXPIRING_SOON_DAY_COUNT } from '../constants';

const RECENT_EXPIRED_COUNT = 2;

/** A warranty is good through its end date, on which remainingDayCount is 0. */
export function getWarrantyStatus(remainingDayCount) {
  if (remainingDayCount < 0) return 'Expired';
  return remainingDayCount <= EXPIRING_SOON_DAY_COUNT ? 'ExpiringSoon' : 'Ok';
}

/** Returns `20 days left`, `Ends today` or `50 days ago`. */
export function describeRemainingDays(remainingDayCount) {
  if (remainingDayCount === 0) return 'Ends today';
  return `${formatDaySpan(Math.abs(remainingDayCount))} ${remainingDayCount < 0 ? 'ago' : 'left'}`;
}

/** A main warranty is edited with its appliance. */
export function getWarrantyRoute({ id, houseId, applianceId, isMain }) {
  return isMain
    ? { name: ROUTES.applianceDetail, params: { houseId, applianceId } }
    : { name: ROUTES.warrantyForm, params: { houseId, recordId: id } };
}

/** A word matches the item, the note or the name of the appliance; the word `warranty` matches all. */
async function buildQueryCondition(deps, query) {
  const matchApplianceName = await loadColumnMatcher(deps, 'appliances', 'name');
  return buildSearchCondition(
    query,
    (word) => word !== 'warranty' && sql`instr(warranties.searchText, ${word}) OR ${matchApplianceName(word)}`,
  );
}

/**
 * Lists warranties by end date. item includes the name of the appliance, and start defaults to its purchase date.
 * @param filter.startDate With filter.endDate, bounds the end date.
 */
export async function listWarranties(deps, filter) {
  const { houseId, applianceId, startDate, endDate, query, cursor, offset = 0, limit = NO_LIMIT } = filter ?? {};
  const warranties = await deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', id, 'houseId', houseId, 'houseName', houseName, 'applianceId', applianceId, 'applianceName', applianceName,
      'isMain', isMain, 'coveredPart', item, 'start', start, 'end', "end", 'note', note,
      'remainingDayCount', CAST(julianday("end") - julianday(${getToday(deps)}) AS INTEGER)))
    FROM (
      SELECT warranties.id, warranties.houseId, houses.name AS houseName, applianceId,
        appliances.name AS applianceName, isMain, item, coalesce(start, purchaseDate) AS start, "end", warranties.note
      FROM ${buildHomeSource('warranties', houseId)} LEFT JOIN appliances ON appliances.id = applianceId
      WHERE ${joinConditions([
        applianceId && sql`applianceId = ${applianceId}`,
        startDate && sql`"end" >= ${startDate}`,
        endDate && sql`"end" <= ${endDate}`,
        query && (await buildQueryCondition(deps, query)),
        cursor && sql`("end", warranties.id) > (${cursor.end}, ${cursor.id})`,
      ])}
      ORDER BY "end", warranties.id LIMIT ${limit} OFFSET ${offset})`);
  return warranties.map((warranty) =>
    Object.assign(warranty, {
      isMain: Boolean(warranty.isMain),
      item: joinDetails(warranty.applianceName, warranty.coveredPart),
      status: getWarrantyStatus(warranty.remainingDayCount),
    }),
  );
}

/** Returns the startDate and endDate of listWarranties that select status. Without status it returns neither. */
function getStatusRange(status, today) {
  const lastSoonDate = addCalendarDays(today, EXPIRING_SOON_DAY_COUNT);
  if (status === 'Expired') return { endDate: addCalendarDays(today, -1) };
  if (status === 'ExpiringSoon') return { startDate: today, endDate: lastSoonDate };
  return status === 'Ok' ? { startDate: addCalendarDays(lastSoonDate, 1) } : {};
}

/** Counts the older expired warranties that the timeline hides to keep today in view; 0 with a status or a query. */
export async function countHiddenWarranties(deps, { houseId, status, query }) {
  if (status || query) return 0;
  const expiredCount = await deps.database.getValue(sql`
    SELECT count(*) FROM ${buildHomeSource('warranties', houseId)} WHERE "end" < ${getToday(deps)}`);
  return Math.max(0, expiredCount - RECENT_EXPIRED_COUNT);
}

/** Resolves to a page of the timeline for a filter `{ houseId, status, query }`. */
export function listWarrantyPage(deps, { cursor, limit = PAGE_SIZE, ...filter }) {
  return readSnapshot(deps, async (deps) => {
    const offset = cursor ? 0 : await countHiddenWarranties(deps, filter);
    const range = getStatusRange(filter.status, getToday(deps));
    const warranties = await listWarranties(deps, { ...filter, ...range, cursor, offset, limit });
    return buildPage(warranties, limit, ({ end, id }) => ({ end, id }));
  });
}

/** Lists the warranties that have not expired, as upcoming items of the kind `Warranty`. */
export async function listUpcomingWarranties(deps, filter) {
  const warranties = await listWarranties(deps, { ...filter, startDate: getToday(deps) });
  return warranties.map((warranty) => ({
    kind: 'Warranty',
    id: warranty.id,
    houseId: warranty.houseId,
    houseName: warranty.houseName,
    date: warranty.end,
    title: /\b(warranty|guarantee)$/i.test(warranty.item) ? warranty.item : `${warranty.item} warranty`,
    icon: 'shield-checkmark-outline',
    route: getWarrantyRoute(warranty),
  }));
}
