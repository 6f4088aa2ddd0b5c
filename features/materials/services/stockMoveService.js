// Writes stock moves that involve no money: use, opening stock, counts and plain receipts.
import sql from 'sql-template-tag';
import { getRecord } from '../../../services/database/records';
import { readSnapshot, runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import { parseFields } from '../../../utils/validation';
import { stockEntrySchema } from './materialSchemas';
import { removeStockMove, writeStockMove } from './stockLedger';

export function getStockEntryDefaults(deps) {
  return { materialId: null, kind: 'Use', qty: null, date: getToday(deps), note: '' };
}

/** Resolves to the stock that precedes the move moveId on date or, without moveId, to the stock at the end of date. */
export function getPrecedingThousandths(deps, { materialId, date, moveId }) {
  return deps.database.getValue(sql`
    SELECT coalesce(sum(quantityThousandths), 0) FROM stockMoves
    WHERE materialId = ${materialId} AND date <= ${date} AND id IS NOT ${moveId}
      AND (date < ${date} OR coalesce(id < ${moveId}, 1))`);
}

/** Resolves to the values of stockEntrySchema for the move. */
export function getStockEntry(deps, moveId) {
  return readSnapshot(deps, async (deps) => {
    const { materialId, kind, date, note, quantityThousandths } = await getRecord(deps, 'stockMoves', moveId);
    const thousandths =
      kind === 'Count'
        ? quantityThousandths + (await getPrecedingThousandths(deps, { materialId, date, moveId }))
        : Math.abs(quantityThousandths);
    return { materialId, kind, date, note, qty: fromThousandths(thousandths) };
  });
}

/**
 * Adds a move, or updates the move moveId, and resolves to it with a signed `qty`. A Count that matches the recorded
 * stock leaves no move and resolves to null.
 * @param fields Values matching stockEntrySchema.
 */
export function saveStockEntry(deps, fields, moveId = null) {
  return runTransaction(deps, async (deps) => {
    const storedMove = moveId && (await getRecord(deps, 'stockMoves', moveId));
    const baseValues = moveId ? await getStockEntry(deps, moveId) : getStockEntryDefaults(deps);
    const { qty, ...entry } = parseFields(stockEntrySchema, fields, baseValues);
    const { houseId } = storedMove ?? (await getRecord(deps, 'materials', entry.materialId));
    const recordedThousandths = entry.kind === 'Count' ? await getPrecedingThousandths(deps, { ...entry, moveId }) : 0;
    const quantityThousandths = toThousandths(entry.kind === 'Use' ? -qty : qty) - recordedThousandths;
    if (quantityThousandths === 0) {
      if (storedMove) await removeStockMove(deps, storedMove);
      return null;
    }
    const move = await writeStockMove(deps, { ...entry, houseId, quantityThousandths }, storedMove);
    return { ...move, qty: fromThousandths(quantityThousandths) };
  });
}

/**
 * Adds a receipt if qty is positive, or a use if it is negative.
 * @param fields `{ materialId, qty, date, note }`.
 * @throws {AppError} If any day would end with negative stock.
 */
export function createStockMove(deps, { qty, ...fields }) {
  const isUse = typeof qty === 'number' && qty < 0;
  return saveStockEntry(deps, { ...fields, kind: isUse ? 'Use' : 'Receipt', qty: isUse ? -qty : qty });
}

/** Deletes a move of any kind. The bill of a delivery stays. */
export function deleteStockMove(deps, id) {
  return runTransaction(deps, async (deps) => removeStockMove(deps, await getRecord(deps, 'stockMoves', id)));
}
