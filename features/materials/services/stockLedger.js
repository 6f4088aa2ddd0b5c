// The only writer of stockMoves rows. It keeps the stock at the end of every day at zero or above.
// Every function needs the deps of a transaction, which a rejection rolls back.
import sql from 'sql-template-tag';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../../services/database/records';
import { formatDate } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { fromThousandths } from '../../../utils/quantities';
import { buildSearchText } from '../../../utils/text';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getReferencedRecord } from '../../houses/services/houseRecords';
import { formatStockQuantity } from './materialText';

function findFirstNegativeDay(deps, materialId, startDate) {
  return deps.database.getFirst(sql`
    SELECT * FROM (
      SELECT date, sum(sum(quantityThousandths)) OVER (ORDER BY date) + (
        SELECT coalesce(sum(quantityThousandths), 0) FROM stockMoves
        WHERE materialId = ${materialId} AND date < ${startDate}) AS balanceThousandths
      FROM stockMoves WHERE materialId = ${materialId} AND date >= ${startDate} GROUP BY date)
    WHERE balanceThousandths < 0 ORDER BY date LIMIT 1`);
}

/** Runs after newMove has replaced oldMove in the table. Either may be null. */
async function assertNoNegativeDay(deps, oldMove, newMove) {
  const moves = [oldMove, newMove].filter(Boolean);
  const [startDate] = moves.map((move) => move.date).sort();
  for (const materialId of new Set(moves.map((move) => move.materialId))) {
    const negativeDay = await findFirstNegativeDay(deps, materialId, startDate);
    if (!negativeDay) continue;

    const { date, balanceThousandths } = negativeDay;
    const { name, unit } = await getRecord(deps, 'materials', materialId);
    const getEffect = (move) => (move?.materialId === materialId && move.date <= date ? move.quantityThousandths : 0);
    const formatStock = (thousandths) => formatStockQuantity(fromThousandths(thousandths), unit);
    const stockText = formatStock(balanceThousandths - getEffect(newMove) + getEffect(oldMove));
    const advice =
      newMove?.kind === 'Use' ? 'Check the quantity and date, or add the delivery first.' : 'Correct the use first.';
    throw new AppError(`Stock of material ${materialId} would be ${fromThousandths(balanceThousandths)} on ${date}`, {
      field: 'qty',
      userMessage: `${name} stock on ${formatDate(date)} is ${stockText}, so this would leave it ${formatStock(-balanceThousandths)} short. ${advice}`,
    });
  }
}

/**
 * Inserts a move, or updates storedMove, and resolves to the row.
 * @throws {AppError} If the house is Completed or a day would end with negative stock.
 */
export async function writeStockMove(deps, columns, storedMove = null) {
  await assertConstructionEditable(deps, columns.houseId);
  await getReferencedRecord(deps, 'materials', columns, 'materialId');
  const row = { ...columns, searchText: buildSearchText(columns.note) };
  const move = await (storedMove
    ? updateRecord(deps, 'stockMoves', storedMove.id, row)
    : insertRecord(deps, 'stockMoves', row));
  await assertNoNegativeDay(deps, storedMove, move);
  return move;
}

/** Deletes storedMove, and rejects like writeStockMove. */
export async function removeStockMove(deps, storedMove) {
  await assertConstructionEditable(deps, storedMove.houseId);
  await deleteRecord(deps, 'stockMoves', storedMove.id);
  await assertNoNegativeDay(deps, storedMove, null);
}
