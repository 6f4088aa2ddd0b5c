// Reads materials with their stock, days left, warning and last supplier.
import sql from 'sql-template-tag';
import { addCalendarDays, countDaysBetween, getToday } from '../../../utils/dates';
import { RecordNotFoundError } from '../../../utils/errors';
import { fromThousandths } from '../../../utils/quantities';
import { USE_WINDOW_DAY_COUNT, WARNING_DAY_COUNT } from '../constants';
import { SUPPLIER_ID } from './deliveryFragments';

/** Returns stock ÷ mean daily use, to the nearest day, or null if the window has no use. */
function calculateDaysLeft({ stockThousandths, usedThousandths, firstUseDate }, today) {
  if (usedThousandths === null) return null;
  const dayCount = Math.min(USE_WINDOW_DAY_COUNT, countDaysBetween(firstUseDate, today) + 1);
  return Math.round((stockThousandths * dayCount) / usedThousandths);
}

function toMaterial(row, today) {
  const { id, houseId, name, unit, category, isArchived, isMonitored, supplierId } = row;
  const daysLeft = isMonitored ? calculateDaysLeft(row, today) : null;
  const isLowStock = isMonitored && row.stockThousandths <= row.reorderThousandths;
  return {
    id,
    houseId,
    name,
    unit,
    category,
    isArchived,
    isMonitored,
    stock: fromThousandths(row.stockThousandths),
    reorderLevel: fromThousandths(row.reorderThousandths),
    daysLeft,
    isLowStock,
    hasWarning: isLowStock || (daysLeft !== null && daysLeft <= WARNING_DAY_COUNT),
    supplier: supplierId && {
      id: supplierId,
      name: row.supplierName,
      phone: row.supplierPhone,
      isArchived: row.isSupplierArchived,
    },
  };
}

async function selectMaterials(deps, condition) {
  const today = getToday(deps);
  const ownMoves = sql`FROM stockMoves WHERE materialId = materials.id`;
  const rows = await deps.database.getAll(sql`
    SELECT materials.*, NOT materials.isArchived AND houses.status <> 'Completed' AS isMonitored,
      (SELECT coalesce(sum(quantityThousandths), 0) ${ownMoves}) AS stockThousandths,
      (SELECT min(date) ${ownMoves} AND kind = 'Use') AS firstUseDate,
      (SELECT -sum(quantityThousandths) ${ownMoves} AND kind = 'Use'
        AND date BETWEEN ${addCalendarDays(today, 1 - USE_WINDOW_DAY_COUNT)} AND ${today}) AS usedThousandths,
      contacts.id AS supplierId, contacts.name AS supplierName, contacts.phone AS supplierPhone,
      contacts.isArchived AS isSupplierArchived
    FROM materials JOIN houses ON houses.id = materials.houseId
    LEFT JOIN contacts ON contacts.id = (
      SELECT ${SUPPLIER_ID} ${ownMoves} AND kind = 'Receipt' AND ${SUPPLIER_ID} IS NOT NULL
      ORDER BY date DESC, id DESC LIMIT 1)
    WHERE ${condition} ORDER BY materials.searchText, materials.id`);
  return rows.map((row) => toMaterial(row, today));
}

/** Resolves to the result of getMaterial, or to null if there is no such material. */
export async function findMaterial(deps, id) {
  return (await selectMaterials(deps, sql`materials.id = ${id}`))[0] ?? null;
}

/**
 * Resolves to the material with `stock` and `reorderLevel` as decimals, `daysLeft`, `isLowStock`, `hasWarning` and its
 * last `supplier`. An archived material, or one of a Completed house, is not monitored and has no warning.
 */
export async function getMaterial(deps, id) {
  const material = await findMaterial(deps, id);
  if (!material) throw new RecordNotFoundError('materials', id);
  return material;
}

/** Lists the materials of the house by name, including archived ones. */
export function listMaterials(deps, houseId) {
  return selectMaterials(deps, sql`materials.houseId = ${houseId}`);
}

/** Returns the materials that have a warning, the soonest to run out first. */
export function filterStockWarnings(materials) {
  const getSortKey = ({ stock, daysLeft }) => (stock === 0 ? -1 : (daysLeft ?? Number.MAX_SAFE_INTEGER));
  return materials.filter(({ hasWarning }) => hasWarning).sort((left, right) => getSortKey(left) - getSortKey(right));
}

export async function listStockWarnings(deps, houseId) {
  return filterStockWarnings(await listMaterials(deps, houseId));
}
