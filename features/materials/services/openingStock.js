// Reconciles the opening stock with a use or a delivery that is dated before it. The opening quantity may or may not
// reflect that move already, and only the owner knows which.
import sql from 'sql-template-tag';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { sumBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { toThousandths } from '../../../utils/quantities';
import { removeStockMove, writeStockMove } from './stockLedger';
import { saveStockEntry } from './stockMoveService';

function listOpeningMoves(deps, materialId) {
  return deps.database.getAll(sql`
    SELECT * FROM stockMoves WHERE materialId = ${materialId} AND kind = 'Opening' ORDER BY date, id`);
}

function updateOpeningMove(deps, move, changes) {
  const { houseId, materialId, note } = move;
  return writeStockMove(deps, { houseId, materialId, note, ...changes }, move);
}

/**
 * Resolves to null unless entry is a use that is dated before the latest Opening move. Otherwise it resolves to:
 * - `opening`: that move.
 * - `earlierOpening`: the Opening move that covers previously saved uses of this kind, if there is one.
 * - `shortfallThousandths`: the quantity that the days before opening.date lack for entry.
 * - `isDeductible`: true if opening can cover entry without making a day negative.
 * - `stockThousandths`: the sum of all moves with entry.
 * @param moveId The stored move that entry replaces.
 */
export function findOpeningShortfall(deps, { materialId, kind, qty, date }, moveId = null) {
  return readSnapshot(deps, async (deps) => {
    const [opening, earlierOpening] = kind === 'Use' ? (await listOpeningMoves(deps, materialId)).reverse() : [];
    if (!opening || opening.date <= date) return null;

    const { minEarlierBalance, minLaterBalance, stockThousandths } = await deps.database.getFirst(sql`
      WITH moves (date, thousandths) AS (
        SELECT iif(id = ${earlierOpening?.id}, min(date, ${date}), date), quantityThousandths
        FROM stockMoves WHERE materialId = ${materialId} AND id IS NOT ${moveId}
        UNION ALL SELECT ${date}, ${toThousandths(-qty)}
      ), days AS (
        SELECT date, sum(thousandths) AS thousandths, sum(sum(thousandths)) OVER (ORDER BY date) AS balance
        FROM moves GROUP BY date
      )
      SELECT min(balance) FILTER (WHERE date < ${opening.date}) AS minEarlierBalance,
        min(balance) FILTER (WHERE date >= ${opening.date}) AS minLaterBalance, sum(thousandths) AS stockThousandths
      FROM days`);
    const shortfallThousandths = Math.max(0, -minEarlierBalance);
    const isDeductible = shortfallThousandths <= opening.quantityThousandths && minLaterBalance >= 0;
    return { opening, earlierOpening, shortfallThousandths, isDeductible, stockThousandths };
  });
}

/** Makes addedThousandths more, and all of earlierOpening, available from date. */
async function extendEarlierOpening(deps, { opening, earlierOpening }, date, addedThousandths) {
  if (earlierOpening) {
    await updateOpeningMove(deps, earlierOpening, {
      date: date < earlierOpening.date ? date : earlierOpening.date,
      quantityThousandths: earlierOpening.quantityThousandths + addedThousandths,
    });
  } else if (addedThousandths > 0) {
    await writeStockMove(deps, {
      houseId: opening.houseId,
      materialId: opening.materialId,
      kind: 'Opening',
      date,
      quantityThousandths: addedThousandths,
      note: `Used before ${formatDate(opening.date)}`,
    });
  }
}

/**
 * Like saveStockEntry, for the valid values of a form.
 * @param entry.isInOpeningStock For a use with an opening shortfall. If true, the opening quantity is what remained
 *   after the use, so an earlier Opening move covers the shortfall. If false, the opening takes the date of the use.
 *   If undefined, the use is rejected.
 */
export function saveReconciledStockEntry(deps, { isInOpeningStock, ...entry }, moveId = null) {
  return runTransaction(deps, async (deps) => {
    const shortfall = await findOpeningShortfall(deps, entry, moveId);
    if (shortfall) {
      await extendEarlierOpening(deps, shortfall, entry.date, isInOpeningStock ? shortfall.shortfallThousandths : 0);
      if (isInOpeningStock === false) await updateOpeningMove(deps, shortfall.opening, { date: entry.date });
    }
    return saveStockEntry(deps, entry, moveId);
  });
}

/**
 * Resolves to `{ openings, overlapThousandths }`: the Opening moves that can contain the delivery, oldest first, and the
 * part of qty that they can contain. There are none unless date is before the latest Opening move.
 */
export async function getOpeningOverlap(deps, { materialId, qty, date }) {
  const allOpenings = await listOpeningMoves(deps, materialId);
  const openings = allOpenings.at(-1)?.date > date ? allOpenings.filter((opening) => opening.date >= date) : [];
  return { openings, overlapThousandths: Math.min(toThousandths(qty), sumBy(openings, 'quantityThousandths')) };
}

/** Subtracts a stored delivery from the later Opening moves that contain it. Needs the deps of a transaction. */
export async function subtractOpeningOverlap(deps, delivery) {
  const { openings, overlapThousandths } = await getOpeningOverlap(deps, delivery);
  let remainingThousandths = overlapThousandths;
  for (const opening of openings) {
    const quantityThousandths = Math.max(0, opening.quantityThousandths - remainingThousandths);
    remainingThousandths -= opening.quantityThousandths - quantityThousandths;
    await (quantityThousandths > 0
      ? updateOpeningMove(deps, opening, { quantityThousandths })
      : removeStockMove(deps, opening));
  }
}
