// Reads stock moves: a material's history, its rates, and totals for a date range.
import sql from 'sql-template-tag';
import { MAX_DATE, MIN_DATE, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { calculateRatePaise, fromThousandths } from '../../../utils/quantities';
import { COST_PAISE, SUPPLIER_ID } from './deliveryFragments';
import { filterStockWarnings, getMaterial, listMaterials } from './materialQueries';

const EXPANDED_WARNING_COUNT = 3;
const RECENT_MOVE_COUNT = 3;

/** Resolves to a page of moves, newest first. A row has `qty`, the `balance` after it, `costPaise` and `ratePaise`. */
export function listStockMoves(deps, { materialId, cursor, limit = PAGE_SIZE }) {
  const condition = joinConditions([
    sql`materialId = ${materialId}`,
    cursor && sql`(date, stockMoves.id) < (${cursor.date}, ${cursor.id})`,
  ]);
  return readSnapshot(deps, async (deps) => {
    const storedRows = await deps.database.getAll(sql`
      SELECT stockMoves.id, kind, date, quantityThousandths, note, ${COST_PAISE} AS costPaise,
        (SELECT name FROM contacts WHERE id = ${SUPPLIER_ID}) AS supplierName
      FROM stockMoves JOIN materials ON materials.id = materialId
      WHERE ${condition} ORDER BY date DESC, stockMoves.id DESC ${buildLimitClause(limit)}`);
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
  const matchKind = (kind) => sql`kind = ${kind} AND date BETWEEN ${startDate} AND ${endDate}`;
  const sumMoves = (moveCondition) => sql`
    (SELECT coalesce(sum(quantityThousandths), 0) FROM stockMoves WHERE materialId = materials.id AND ${moveCondition})`;
  const rows = await deps.database.getAll(sql`
    WITH receipts AS MATERIALIZED (
      SELECT materialId, quantityThousandths, ${COST_PAISE} AS costPaise
      FROM materials JOIN stockMoves ON materialId = materials.id WHERE ${condition} AND ${matchKind('Receipt')}),
    costs AS (
      SELECT materialId, sum(costPaise) AS costPaise, sum(quantityThousandths) AS billed
      FROM receipts WHERE costPaise IS NOT NULL GROUP BY materialId)
    SELECT id, name, unit, isArchived, coalesce(costPaise, 0) AS costPaise, billed,
      ${sumMoves(matchKind('Receipt'))} AS received, -${sumMoves(matchKind('Use'))} AS used,
      ${sumMoves(matchKind('Count'))} AS adjusted, ${sumMoves(sql`date <= ${endDate}`)} AS closing
    FROM materials LEFT JOIN costs ON costs.materialId = materials.id WHERE ${condition} ORDER BY searchText, id`);
  return rows.map(({ billed, received, used, adjusted, closing, ...row }) => ({
    ...row,
    opening: fromThousandths(closing - received + used - adjusted),
    received: fromThousandths(received),
    used: fromThousandths(used),
    adjusted: fromThousandths(adjusted),
    closing: fromThousandths(closing),
    averageRatePaise: calculateRatePaise(fromThousandths(billed), row.costPaise),
  }));
}

/** Resolves to the rate, with GST, of the latest delivery that has a bill, or to null. */
export async function getLastRatePaise(deps, materialId) {
  const row = await deps.database.getFirst(sql`
    SELECT quantityThousandths, ${COST_PAISE} AS costPaise FROM stockMoves JOIN materials ON materials.id = materialId
    WHERE materialId = ${materialId} AND kind = 'Receipt' AND costPaise IS NOT NULL
    ORDER BY date DESC, stockMoves.id DESC LIMIT 1`);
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
