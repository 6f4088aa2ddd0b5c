// Writes materials.
import sql from 'sql-template-tag';
import { getRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { fromThousandths, toThousandths } from '../../../utils/quantities';
import { buildSearchText, normalizeSearchText } from '../../../utils/text';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { DEFAULT_UNIT, USUAL_MATERIALS } from '../constants';
import { getMaterial } from './materialQueries';
import { materialSchema } from './materialSchemas';
import { saveStockEntry } from './stockMoveService';

/** Returns the likely `{ unit, category }` of a material called name. */
export function suggestMaterialFields(name) {
  const isInName = (term) => ` ${normalizeSearchText(name)}`.includes(` ${normalizeSearchText(term)}`);
  const usualMaterial = USUAL_MATERIALS.find((material) => isInName(material.name));
  const category =
    usualMaterial?.category ??
    EXPENSE_CATEGORIES.find(({ label, synonyms }) => [label, ...synonyms].some(isInName))?.key ??
    'Other';
  const similarMaterial = usualMaterial ?? USUAL_MATERIALS.find((material) => material.category === category);
  return { unit: similarMaterial?.unit ?? DEFAULT_UNIT, category };
}

export const materialRecord = defineHouseRecord({
  table: 'materials',
  schema: materialSchema,
  searchFields: ['name'],
  assertWritable: assertConstructionEditable,
  getDefaults: (deps) => ({
    name: '',
    unit: DEFAULT_UNIT,
    category: null,
    reorderLevel: null,
    stock: null,
    date: getToday(deps),
  }),
  toColumns: (deps, { houseId, name, unit, category, reorderLevel }) => ({
    houseId,
    name,
    unit,
    category: category ?? suggestMaterialFields(name).category,
    reorderThousandths: toThousandths(reorderLevel ?? 0),
  }),
  toFormValues: (deps, row) => ({ reorderLevel: fromThousandths(row.reorderThousandths) }),
  async writeRelatedRows(deps, row, { stock, date }) {
    if (stock > 0) await saveStockEntry(deps, { materialId: row.id, kind: 'Opening', qty: stock, date });
  },
});

/**
 * Adds a material, with fields.stock as its opening move, and resolves to the result of getMaterial.
 * @param fields Values matching materialSchema.
 */
export function createMaterial(deps, fields) {
  return runTransaction(deps, async (deps) => getMaterial(deps, (await materialRecord.create(deps, fields)).id));
}

export function setMaterialArchived(deps, id, isArchived) {
  return runTransaction(deps, async (deps) => {
    await assertConstructionEditable(deps, (await getRecord(deps, 'materials', id)).houseId);
    await updateRecord(deps, 'materials', id, { isArchived });
  });
}

/** Resolves to true if a material of the house other than excludedId has this name. */
export async function hasDuplicateMaterial(deps, { houseId, name }, excludedId) {
  const duplicate = await deps.database.getFirst(sql`
    SELECT id FROM materials WHERE houseId = ${houseId} AND searchText = ${buildSearchText(name)} AND id IS NOT ${excludedId}`);
  return duplicate !== null;
}
