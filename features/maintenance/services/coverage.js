// The warranties and AMCs that cover a repair.
import sql from 'sql-template-tag';
import { readSnapshot } from '../../../services/database/transactions';
import { listWarranties } from '../../warranties/services/warrantyQueries';
import { getCategory, mentionsCategory } from './subjects';

/** An AMC covers its appliance or, if it never had one, its whole category. Each member is a value or a column. */
export function buildAmcCoverCondition({ houseId, category, applianceId, date }) {
  return sql`amcs.houseId = ${houseId} AND amcs.start <= ${date} AND amcs."end" >= ${date}
    AND (amcs.applianceId = ${applianceId}
      OR (amcs.applianceId IS NULL AND amcs.deletedApplianceName IS NULL AND amcs.category = ${category}))`;
}

/**
 * Resolves to the `{ warranties, amcs }` that are in force on repair.date. A repair without an appliance is matched
 * with the house warranties whose item mentions its category.
 * @param repair `{ houseId, category, applianceId, date }`; category and applianceId may be null.
 */
export function getCoverage(deps, repair) {
  const { houseId, category, applianceId, date } = repair;
  const isRelevant = (warranty) =>
    applianceId || (!warranty.applianceId && category && mentionsCategory(warranty.item, getCategory(category)));
  return readSnapshot(deps, async (deps) => ({
    warranties: (await listWarranties(deps, { houseId, applianceId, startDate: date })).filter(
      (warranty) => (warranty.start ?? date) <= date && isRelevant(warranty),
    ),
    amcs: await deps.database.getAll(sql`
      SELECT id, provider, "end" FROM amcs WHERE ${buildAmcCoverCondition(repair)} ORDER BY "end"`),
  }));
}
