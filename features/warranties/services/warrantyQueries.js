// Lists warranties with their status.
import sql from 'sql-template-tag';
import { NO_LIMIT } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { joinConditions } from '../../../services/database/queries';
import { formatDaySpan, getToday } from '../../../utils/dates';
import { buildSearchText, joinDetails, splitSearchWords } from '../../../utils/text';
import { buildHomeSource } from '../../houses/services/homeScope';
import { EXPIRING_SOON_DAY_COUNT } from '../constants';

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

/**
 * Lists warranties by end date. item includes the name of the appliance, and start defaults to its purchase date.
 * @param filter.startDate With filter.endDate, bounds the end date.
 */
export async function listWarranties(deps, filter) {
  const { houseId, applianceId, startDate, endDate, limit = NO_LIMIT } = filter ?? {};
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
      ])}
      ORDER BY "end", warranties.id LIMIT ${limit})`);
  return warranties.map((warranty) =>
    Object.assign(warranty, {
      isMain: Boolean(warranty.isMain),
      item: joinDetails(warranty.applianceName, warranty.coveredPart),
      status: getWarrantyStatus(warranty.remainingDayCount),
    }),
  );
}

/** Returns the rows of listWarranties whose item or note has every word of query; the word `warranty` matches all. */
export function filterWarranties(warranties, query) {
  const words = splitSearchWords(query).filter((word) => word !== 'warranty');
  return warranties.filter(({ item, note }) => words.every((word) => buildSearchText(item, note).includes(word)));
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
