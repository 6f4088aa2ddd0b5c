// Reads stock moves: a material's history, its rates, and totals for a date range.
import sql from 'sql-template-tag';
import { MAX_DATE, MIN_DATE, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { calculateRatePaise, fromThousandths } from '../../../utils/quantities';
import { BILL_JOINS, COST_PAISE, HAS_BILL, SUPPLIER_ID } from './deliveryFragments';
import { filterStockWarnings, getMaterial, listMaterials } from './materialQueries';

const EXPANDED_WARNING_COUNT = 3;
const RECENT_MOVE_COUNT = 3;

/** Resolves to a page of moves, newest first. A row has `qty`, the `balance` after it, `costPaise` and `ratePaise`. */
export function listStockMoves(deps, { materialId, cursor, limit = PAGE_SIZE }) {
  const condition = joinConditions([
    sql`materialId = ${materialId}`,
    cursor && sql`(stockMoves.date, stockMoves.id) < (${cursor.date}, ${cursor.id})`,
  ]);
  return readSnapshot(deps, async (deps) => {
    const storedRows = await deps.database.getAll(sql`
      SELECT stockMoves.id, kind, stockMoves.date, quantityThousandths, stockMoves.note, ${COST_PAISE} AS costPaise,
        (SELECT name FROM contacts WHERE id = ${SUPPLIER_ID}) AS supplierName
      FROM stockMoves JOIN materials ON materials.id = materialId ${BILL_JOINS}
      WHERE ${condition} ORDER BY stockMoves.date DESC, stockMoves.id DESC ${buildLimitClause(limit)}`);
    let balanceThousandths = await deps.database.getValue(sql`
      SELECT sum(quantityThousandths) FROM stockMoves WHERE ${condition}`);
    const rows = storedRows.map(({ quantityThousandths, ...row }) => {
      const qty = fromThousandths(quantityThousandths);
      const balance = fromThousandths(balanceThousandths);
      balanceThousandths -= quantityThousandths;
      return { ...row, qty, balance, ratePaise: row.costPaise && calculateRatePaise(qty, row.costPaise) };
    });
    return buildPage(rows, limit, ({ date, id }) => ({ date, id }));
  });
}

/**
 * Lists `{ id, name, unit, isArchived, opening, received, used, adjusted, closing, costPaise, averageRatePaise }` for
 * each material of the house, by name. closing = opening + received − used + adjusted, where adjusted is the net of
 * stock counts, and opening includes an opening stock dated inside the range. The average rate leaves out deliveries
 * without a bill, and is null if none has one.
 * @param filter `{ houseId, startDate, endDate, materialId }`. The dates are inclusive; all but houseId may be null.
 */
export async function listMaterialTotals(deps, { houseId, materialId, ...range }) {
  const [startDate, endDate] = [range.startDate ?? MIN_DATE, range.endDate ?? MAX_DATE];
  const condition = joinConditions([
    sql`materials.houseId = ${houseId}`,
    materialId && sql`materials.id = ${materialId}`,
  ]);
  const matchKind = (kind) => sql`kind = ${kind} AND stockMoves.date BETWEEN ${startDate} AND ${endDate}`;
  const sumMoves = (moveCondition) => sql`
    (SELECT coalesce(sum(quantityThousandths), 0) FROM stockMoves WHERE materialId = materials.id AND ${moveCondition})`;
  // materials_houseId yields rowid order, so grouping by rowid needs no sort of the receipts.
  const rows = await deps.database.getAll(sql`
    SELECT materials.id, name, unit, isArchived, coalesce(sum(${COST_PAISE}), 0) AS costPaise,
      sum(quantityThousandths) FILTER (WHERE ${HAS_BILL}) AS billed, coalesce(sum(quantityThousandths), 0) AS received,
      -${sumMoves(matchKind('Use'))} AS used, ${sumMoves(matchKind('Count'))} AS adjusted,
      ${sumMoves(sql`date < ${startDate}`)} + ${sumMoves(matchKind('Opening'))} AS opening
    FROM materials LEFT JOIN stockMoves ON materialId = materials.id AND ${matchKind('Receipt')} ${BILL_JOINS}
    WHERE ${condition} GROUP BY materials.rowid ORDER BY materials.searchText, materials.id`);
  return rows.map(({ billed, opening, received, used, adjusted, ...row }) => ({
    ...row,
    opening: fromThousandths(opening),
    received: fromThousandths(received),
    used: fromThousandths(used),
    adjusted: fromThousandths(adjusted),
    closing: fromThousandths(opening + received - used + adjusted),
    averageRatePaise: calculateRatePaise(fromThousandths(billed), row.costPaise),
  }));
}

/** Resolves to the rate, with GST, of the latest delivery that has a bill, or to null. */
export async function getLastRatePaise(deps, materialId) {
  const row = await deps.database.getFirst(sql`
    SELECT quantityThousandths, ${COST_PAISE} AS costPaise
    FROM stockMoves JOIN materials ON materials.id = materialId ${BILL_JOINS}
    WHERE materialId = ${materialId} AND kind = 'Receipt' AND ${HAS_BILL}
    ORDER BY stockMoves.date DESC, stockMoves.id DESC LIMIT 1`);
  return row && calculateRatePaise(fromThousandths(row.quantityThousandths), row.costPaise);
}

/** Resolves to the result of getMaterial with its all-time row of listMaterialTotals and `lastRatePaise`. */
export function getMaterialOverview(deps, materialId) {
  return readSnapshot(deps, async (deps) => {
    const material = await getMaterial(deps, materialId);
    const [totals] = await listMaterialTotals(deps, { houseId: material.houseId, materialId });
    return { ...totals, ...material, lastRatePaise: await getLastRatePaise(deps, materialId) };
  });
}

/** Lists materials with a warning first and archived ones last. The most urgent have `recentMoves`. */
export function listMaterialsByUrgency(deps, houseId) {
  return readSnapshot(deps, async (deps) => {
    const materials = await listMaterials(deps, houseId);
    const warnings = filterStockWarnings(materials);
    for (const material of warnings.slice(0, EXPANDED_WARNING_COUNT)) {
      material.recentMoves = (await listStockMoves(deps, { materialId: material.id, limit: RECENT_MOVE_COUNT })).rows;
    }
    return [
      ...warnings,
      ...materials.filter(({ hasWarning, isArchived }) => !hasWarning && !isArchived),
      ...materials.filter(({ isArchived }) => isArchived),
    ];
  });
}
