// Expected bills. They are computed from the connections and are only reminders: none is stored or counted as a cost.
import sql from 'sql-template-tag';
import { ROUTES } from '../../../constants/routes';
import { buildValueList, joinConditions } from '../../../services/database/queries';
import { getRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { addCalendarMonths, getToday } from '../../../utils/dates';
import { buildHomeSource, mergeUpcomingItems } from '../../houses/services/homeScope';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { getNearestCycleIndex, getPrecedingPeriod, listOpenCycles, shiftBillPeriod } from './billCycles';
import { describeBill } from './connectionService';

const PLANNED_MONTH_COUNT = 12;

/**
 * Lists expected bills, at most 12 months ahead, as upcoming items of the kind `ExpectedBill`. id is the connection's.
 * @param filter.hasSkipped Includes the skipped ones, with isSkipped set.
 */
export async function listExpectedBills(deps, { houseId, type, connectionId, endDate, limit, hasSkipped } = {}) {
  const today = getToday(deps);
  const plannedEndDate = addCalendarMonths(today, PLANNED_MONTH_COUNT);
  const lastDate = endDate && endDate < plannedEndDate ? endDate : plannedEndDate;
  const recentDate = sql`date(${today}, (-2 * repeatMonthCount) || ' months')`;
  const connections = await deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'id', utilityConnections.id, 'houseId', houseId, 'houseName', houses.name, 'type', type, 'label', label,
      'firstDueDate', firstDueDate, 'repeatMonthCount', repeatMonthCount,
      'billDates', json((
        SELECT json_group_array(coalesce(expectedDate, dueDate)) FROM utilityBills
        WHERE connectionId = utilityConnections.id AND dueDate >= ${recentDate})),
      'skippedDates', json((
        SELECT json_group_array(expectedDate) FROM skippedBills
        WHERE connectionId = utilityConnections.id AND expectedDate >= ${recentDate}))))
    FROM ${buildHomeSource('utilityConnections', houseId)}
    WHERE repeatMonthCount IS NOT NULL
      AND ${joinConditions([type && sql`type = ${type}`, connectionId && sql`utilityConnections.id = ${connectionId}`])}`);

  const itemLists = connections.map((connection) => {
    const { id, houseId, houseName } = connection;
    const route = { name: ROUTES.connectionDetail, params: { houseId, connectionId: id } };
    return listOpenCycles(connection, today, lastDate)
      .filter((cycle) => hasSkipped || !cycle.isSkipped)
      .map((cycle) => ({ kind: 'ExpectedBill', id, houseId, houseName, route, ...describeBill(connection), ...cycle }));
  });
  return mergeUpcomingItems(itemLists, limit);
}

/** Skips the bill of connectionId that is expected on expectedDate or, with isSkipped false, expects it again. */
export function setBillSkipped(deps, { connectionId, expectedDate, isSkipped }) {
  return runTransaction(deps, async (deps) => {
    const connection = await getRecord(deps, 'utilityConnections', connectionId);
    await assertHouseCompleted(deps, connection.houseId);
    // A date that was skipped before firstDueDate was edited differs from expectedDate, but has the same cycle.
    const cycleIndex = getNearestCycleIndex(connection, expectedDate);
    const skippedDates = await deps.database.getJson(sql`
      SELECT json_group_array(expectedDate) FROM skippedBills WHERE connectionId = ${connectionId}`);
    const cycleDates = skippedDates.filter((date) => getNearestCycleIndex(connection, date) === cycleIndex);
    await deps.database.run(sql`
      DELETE FROM skippedBills WHERE connectionId = ${connectionId} AND expectedDate IN ${buildValueList(cycleDates)}`);
    if (isSkipped) {
      await deps.database.run(sql`
        INSERT INTO skippedBills (connectionId, expectedDate) VALUES (${connectionId}, ${expectedDate})`);
    }
  });
}

/**
 * Resolves to the fields of the bill of connectionId that is expected on expectedDate. Without expectedDate it
 * proposes the date expected within a month, or today, and the saved dueDate decides which cycle the bill closes.
 */
export function getExpectedBillFields(deps, { connectionId, expectedDate = null }) {
  return readSnapshot(deps, async (deps) => {
    const { houseId, type, repeatMonthCount } = await getRecord(deps, 'utilityConnections', connectionId);
    const today = getToday(deps);
    const [nextBill] = await listExpectedBills(deps, { houseId, connectionId, endDate: addCalendarMonths(today, 1) });
    const dueDate = expectedDate ?? nextBill?.date ?? today;
    const latestBill = await deps.database.getFirst(sql`
      SELECT periodStart, periodEnd, coalesce(expectedDate, dueDate) AS dueDate FROM utilityBills
      WHERE connectionId = ${connectionId} ORDER BY utilityBills.dueDate DESC LIMIT 1`);
    const period = latestBill
      ? shiftBillPeriod(latestBill, dueDate)
      : getPrecedingPeriod(dueDate, repeatMonthCount ?? 1);
    return { houseId, connectionId, type, dueDate, expectedDate, ...period };
  });
}

/** Resolves to `{ connection, expectedBills }`, with the skipped bills included. */
export function getConnectionSummary(deps, connectionId) {
  return readSnapshot(deps, async (deps) => ({
    connection: await getRecord(deps, 'utilityConnections', connectionId),
    expectedBills: await listExpectedBills(deps, { connectionId, hasSkipped: true }),
  }));
}
