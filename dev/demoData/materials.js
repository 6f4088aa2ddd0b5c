// Demo materials and stock moves. Deliveries take their bills from the demo expenses and purchases, so totals stay.
import sql from 'sql-template-tag';
import {
  createMaterial,
  setMaterialArchived,
  suggestMaterialFields,
} from '../../features/materials/services/materialService';
import { createId, insertRecords } from '../../services/database/records';
import { groupBy } from '../../utils/collections';
import { toThousandths } from '../../utils/quantities';
import { buildSearchText } from '../../utils/text';
import { createRandom } from './random';

const USUAL_MOVE_COUNT = 1000;
const RECENT_DAY_COUNT = 14;
const USE_NOTES = ['Hall and kitchen', 'Staircase wall', 'Hall ceiling', 'First floor', 'சுற்றுச்சுவர்', 'Parapet', ''];

// Name, reorder level, closing stock, usual rate in paise, use on each recent day from the last one backwards.
const MATERIAL_PROFILES = [
  ['Cement', 25, 18, 39_000, [6, 7, 5, 6, 6, 8, 4]],
  ['M-sand', 150, 420, 5_500, [35, 40, 30, 35, 35, 45, 25]],
  ['Red bricks', 1000, 2400, 950, [200, 100]],
  ['Steel, 12 mm', 100, 310, 6_800, [0]],
  ['Aggregate, 20 mm', 60, 180, 4_200, [0]],
];

function listBills(deps, { houseId, category }) {
  return deps.database.getAll(sql`
    SELECT id AS expenseId, NULL AS purchaseId, date, amountPaise FROM expenses
    WHERE houseId = ${houseId} AND category = ${category} AND id = groupId AND scheduleId IS NULL AND amountPaise > 0
    UNION ALL
    SELECT NULL, id, purchaseDate, amountPaise FROM paymentInstallments
    WHERE houseId = ${houseId} AND parts ->> '$[0].category' = ${category}`);
}

/** Returns about moveCount moves that end at the profile's closing stock and leave no day negative. */
function planMoves({ dates, vendors }, random, [, , closingStock, ratePaise, recentUses], bills, moveCount) {
  const billsByDate = groupBy(bills, (bill) => bill.date);
  const days = dates.map((date, index) => {
    const moves = (billsByDate.get(date) ?? []).map(({ expenseId, purchaseId, amountPaise }) => {
      const qty = Math.max(1, Math.round(amountPaise / (ratePaise * (0.96 + 0.08 * random.getFraction()))));
      return { kind: 'Receipt', date, qty, expenseId, purchaseId };
    });
    const daysAgo = dates.length - 1 - index;
    const usedQty = daysAgo < RECENT_DAY_COUNT ? recentUses[daysAgo % recentUses.length] : 0;
    return [...moves, { kind: 'Use', date, qty: -usedQty, note: USE_NOTES[daysAgo % USE_NOTES.length] }];
  });

  // Going back from the closing stock, a recent delivery is kept only if the stock before it is positive.
  let requiredStock = closingStock;
  const recentMoves = [];
  for (const move of days.splice(-RECENT_DAY_COUNT).flat().reverse()) {
    if (move.qty >= requiredStock) continue;
    requiredStock -= move.qty;
    recentMoves.unshift(move);
  }

  const useCount = Math.max(RECENT_DAY_COUNT, moveCount - bills.length);
  const moves = [{ kind: 'Opening', date: dates[0], qty: useCount }];
  let spareStock = 0;
  let useIndex = 0;
  for (const [dayIndex, dayMoves] of days.entries()) {
    moves.push(...dayMoves);
    for (const { qty } of dayMoves) spareStock += qty;
    for (; useIndex < Math.floor(((dayIndex + 1) * useCount) / days.length); useIndex += 1) {
      const extraQty = useIndex === useCount - 1 ? spareStock : Math.floor(spareStock / 3);
      spareStock -= extraQty;
      moves.push({ kind: 'Use', date: dates[dayIndex], qty: -1 - extraQty, note: random.pickItem(USE_NOTES) });
    }
  }
  const date = dates[days.length - 1];
  const contactId = vendors.find(({ kind }) => kind === 'Contractor').id;
  moves.push(
    { kind: 'Receipt', date: dates[0], qty: requiredStock + 2, contactId },
    { kind: 'Count', date, qty: -2, note: 'Lost in the rain' },
  );
  return [...moves, ...recentMoves].filter(({ qty }) => qty !== 0);
}

export async function generateMaterials(deps, site) {
  const houseId = site.house.id;
  const random = createRandom(site.dates.length);
  const moveCount = Math.ceil((USUAL_MOVE_COUNT * site.scale) / MATERIAL_PROFILES.length);
  for (const profile of MATERIAL_PROFILES) {
    const [name, reorderLevel] = profile;
    const material = await createMaterial(deps, { houseId, name, reorderLevel, ...suggestMaterialFields(name) });
    const moves = planMoves(site, random, profile, await listBills(deps, material), moveCount);
    const rows = moves.map(({ qty, note = '', ...columns }) => ({
      id: createId(),
      houseId,
      materialId: material.id,
      quantityThousandths: toThousandths(qty),
      expenseId: null,
      purchaseId: null,
      contactId: null,
      note,
      searchText: buildSearchText(note),
      ...columns,
    }));
    await insertRecords(deps, 'stockMoves', rows);
  }
  await deps.database.run(sql`
    UPDATE expenses SET isLinkable = 0 WHERE id IN (SELECT expenseId FROM stockMoves WHERE houseId = ${houseId})`);
  const wire = await createMaterial(deps, {
    houseId,
    name: 'Binding wire',
    unit: 'kg',
    stock: 2.5,
    reorderLevel: 5,
    date: site.dates[0],
  });
  await setMaterialArchived(deps, wire.id, true);
}
