import fc from 'fast-check';
import { createMaterialFixture } from '../../../tests/support/materialFixtures';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { sumBy } from '../../../utils/collections';
import { getMaterial } from './materialQueries';
import { createMaterial } from './materialService';
import { deleteStockMove, saveStockEntry } from './stockMoveService';
import { listStockMoves } from './stockQueries';

const TIMEOUT_MS = 120_000;
const SEQUENCE_COUNT = 400;
const DATES = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
const MATERIAL_INDEXES = [0, 1];

const operationArbitrary = fc.record({
  type: fc.constantFrom('add', 'add', 'edit', 'delete'),
  targetIndex: fc.nat(),
  materialIndex: fc.constantFrom(0, 0, 1),
  date: fc.constantFrom(...DATES),
  thousandths: fc.constantFrom(100, 200, 300, 1001, -100, -200, -300),
});

const sumStock = (moves, materialIndex, date) =>
  sumBy(
    moves.filter((move) => move.materialIndex === materialIndex && move.date <= date),
    'thousandths',
  );
const hasNegativeDay = (moves) =>
  MATERIAL_INDEXES.some((index) => DATES.some((date) => sumStock(moves, index, date) < 0));

/** Runs operation on the database and resolves to the model's moves after it. */
async function applyOperation(deps, materialIds, moves, { type, targetIndex, ...move }) {
  const target = type === 'add' ? undefined : moves[targetIndex % moves.length];
  const isDeletion = type === 'delete' && target !== undefined;
  const nextMoves = [...moves.filter((otherMove) => otherMove !== target), ...(isDeletion ? [] : [move])];
  const entry = {
    materialId: materialIds[move.materialIndex],
    date: move.date,
    kind: move.thousandths < 0 ? 'Use' : 'Receipt',
    qty: Math.abs(move.thousandths) / 1000,
  };
  const result = isDeletion ? deleteStockMove(deps, target.id) : saveStockEntry(deps, entry, target?.id);
  if (hasNegativeDay(nextMoves)) {
    await expect(result).rejects.toMatchObject({ field: 'qty' });
    return moves;
  }
  move.id = (await result)?.id;
  return nextMoves;
}

it(
  'rejects exactly the additions, edits and deletions that would make a day negative',
  async () => {
    const { deps, houseId } = await createMaterialFixture();
    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 4, maxLength: 14 }),
      async (operations) => {
        const materialIds = [];
        for (const name of ['Sand', 'Steel']) materialIds.push((await createMaterial(deps, { houseId, name })).id);
        let moves = [];
        for (const operation of operations) moves = await applyOperation(deps, materialIds, moves, operation);

        for (const [materialIndex, materialId] of materialIds.entries()) {
          const { rows } = await listStockMoves(deps, { materialId });
          const actualBalances = DATES.map((date) => rows.find((row) => row.date <= date)?.balance ?? 0);
          expect(actualBalances).toEqual(DATES.map((date) => sumStock(moves, materialIndex, date) / 1000));
          expect(Math.min(...actualBalances)).toBeGreaterThanOrEqual(0);
          expect((await getMaterial(deps, materialId)).stock).toBe(actualBalances.at(-1));
        }
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);
