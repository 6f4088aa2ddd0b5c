// Lists and totals of utility bills. A filter is `{ houseId, type, connectionId }`.
import sql from 'sql-template-tag';
import { MAX_DATE, NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { buildLimitClause, buildPage, joinConditions } from '../../../services/database/queries';
import { groupBy, sumBy } from '../../../utils/collections';
import { buildHomeSource } from '../../houses/services/homeScope';
import { UTILITY_TYPES } from '../constants';
import { describeBill } from './connectionService';

const CHART_PERIOD_COUNT = 24;

// A bill of ₹0 has nothing to pay. The index utilityBills_listOrder has the same expression.
const UNPAID_CONDITION = sql`(paidDate IS NULL AND amountPaise > 0)`;
const CONNECTION_LABEL = sql`(SELECT label FROM utilityConnections WHERE id = connectionId)`;

function buildSource({ houseId, type, connectionId }) {
  return sql`FROM ${buildHomeSource('utilityBills', houseId)}
    WHERE ${joinConditions([type && sql`type = ${type}`, connectionId && sql`connectionId = ${connectionId}`])}`;
}

/** Returns bill as an upcoming item of the kind `Bill`. */
export function toUpcomingBill(bill) {
  const route = { name: ROUTES.utilityBillForm, params: { houseId: bill.houseId, recordId: bill.id } };
  return { ...bill, ...describeBill(bill), kind: 'Bill', date: bill.dueDate, route };
}

/** Resolves to a page of bills: the unpaid ones, then the paid ones, each with the latest due date first. */
export async function listUtilityBills(deps, { cursor, limit = PAGE_SIZE, ...filter }) {
  const cursorCondition =
    cursor &&
    sql`(${UNPAID_CONDITION}, dueDate, utilityBills.id) < (${cursor.isUnpaid}, ${cursor.dueDate}, ${cursor.id})`;
  const bills = await deps.database.getAll(sql`
    SELECT utilityBills.id, houseId, type, ${CONNECTION_LABEL} AS label, periodStart, periodEnd, amountPaise,
      unitsThousandths / 1000.0 AS units, dueDate, paidDate, ${UNPAID_CONDITION} AS isUnpaid,
      EXISTS (SELECT 1 FROM attachments WHERE utilityBillId = utilityBills.id) AS hasReceipt
    ${buildSource(filter)} AND ${joinConditions([cursorCondition])}
    ORDER BY ${UNPAID_CONDITION} DESC, dueDate DESC, utilityBills.id DESC ${buildLimitClause(limit)}`);
  return buildPage(bills, limit, ({ isUnpaid, dueDate, id }) => ({ isUnpaid, dueDate, id }));
}

/** Lists the unpaid bills as upcoming items, with amountPaise. */
export async function listUnpaidBills(deps, { houseId, endDate = MAX_DATE, limit = NO_LIMIT } = {}) {
  const bills = await deps.database.getAll(sql`
    SELECT utilityBills.id, houseId, houses.name AS houseName, type, ${CONNECTION_LABEL} AS label, amountPaise, dueDate
    ${buildSource({ houseId })} AND ${UNPAID_CONDITION} AND dueDate <= ${endDate} ORDER BY dueDate ${buildLimitClause(limit)}`);
  return bills.map(toUpcomingBill);
}

/**
 * Resolves to `{ periods, unitsType }`. periods lists `{ month, amountPaise, units }` for the last 24 months in which a
 * billing period ended, oldest first. Units of different types cannot be added, so they are those of unitsType only.
 */
export async function getBillChart(deps, filter) {
  const totals = await deps.database.getAll(sql`
    SELECT substr(periodEnd, 1, 7) AS month, type, sum(amountPaise) AS amountPaise,
      sum(unitsThousandths) / 1000.0 AS units
    ${buildSource(filter)}
    GROUP BY month, type ORDER BY month DESC, type DESC LIMIT ${CHART_PERIOD_COUNT * UTILITY_TYPES.length}`);
  const months = [...groupBy(totals, (total) => total.month)].slice(0, CHART_PERIOD_COUNT).reverse();
  const meteredTotals = months.flatMap(([, monthTotals]) => monthTotals).filter((total) => total.units !== null);
  const unitsType = UTILITY_TYPES.find(({ key }) => meteredTotals.some((total) => total.type === key))?.key ?? null;
  const periods = months.map(([month, monthTotals]) => ({
    month,
    amountPaise: sumBy(monthTotals, 'amountPaise'),
    units: monthTotals.find((total) => total.type === unitsType)?.units ?? null,
  }));
  return { periods, unitsType };
}
