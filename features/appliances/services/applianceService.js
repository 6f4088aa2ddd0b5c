// Reads and writes appliances. warrantyEnd is stored as the appliance's main warranty.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage, buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { loadColumnMatcher, matchesCode } from '../../../services/textMatches';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import { getToday } from '../../../utils/dates';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNameSchema,
  dateSchema,
  idSchema,
  noteSchema,
  shortTextSchema,
} from '../../../utils/validation';
import { buildHomeSource } from '../../houses/services/homeScope';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { getMainWarrantyEnd, saveMainWarranty } from '../../warranties/services/warrantyService';

/** Removing an appliance deletes its warranties and keeps its maintenance entries and AMCs. */
export const applianceRecord = defineHouseRecord({
  table: 'appliances',
  schema: z
    .object({
      houseId: idSchema,
      name: buildNameSchema('Give the appliance a name'),
      brand: shortTextSchema,
      model: shortTextSchema,
      serial: shortTextSchema,
      purchaseDate: dateSchema.nullable(),
      pricePaise: buildMoneySchema({ isZeroAllowed: true }).nullable(),
      warrantyEnd: dateSchema.nullable(),
      note: noteSchema,
      invoices: attachmentsSchema,
      serialPlatePhotos: attachmentsSchema,
    })
    .superRefine(buildDateOrderCheck('purchaseDate', 'warrantyEnd', 'The warranty cannot end before the purchase')),
  getDefaults: (deps) => ({
    name: '',
    brand: '',
    model: '',
    serial: '',
    purchaseDate: getToday(deps),
    pricePaise: null,
    warrantyEnd: null,
    note: '',
    invoices: [],
    serialPlatePhotos: [],
  }),
  assertWritable: assertHouseCompleted,
  searchFields: ['name', 'brand', 'model', 'serial', 'note'],
  attachments: { ownerColumn: 'applianceId', roles: { invoices: 'invoice', serialPlatePhotos: 'serialPlate' } },
  toColumns: (deps, { warrantyEnd: _, ...appliance }) => ({ ...appliance, pricePaise: appliance.pricePaise ?? 0 }),
  toFormValues: async (deps, { id, pricePaise }) => ({
    pricePaise: pricePaise || null,
    warrantyEnd: await getMainWarrantyEnd(deps, id),
  }),
  writeRelatedRows: (deps, appliance, { warrantyEnd }) => saveMainWarranty(deps, appliance, warrantyEnd),
});

/** An omitted purchaseDate is today, unless fields.warrantyEnd is in the past; the purchase date is then unknown. */
export async function createAppliance(deps, fields) {
  const { warrantyEnd = null } = fields;
  const isExpired = warrantyEnd !== null && warrantyEnd < getToday(deps);
  const appliance = await applianceRecord.create(deps, { ...(isExpired && { purchaseDate: null }), ...fields });
  return { ...appliance, warrantyEnd };
}

async function buildQueryCondition(deps, query) {
  const matchSerial = await loadColumnMatcher(deps, 'appliances', 'serial', matchesCode);
  return buildSearchCondition(query, (word) => sql`instr(appliances.searchText, ${word}) OR ${matchSerial(word)}`);
}

/** Lists appliances by name, each with warrantyEnd. Without houseId it lists those of every Completed house. */
export async function listAppliances(deps, { houseId, query, cursor, limit = NO_LIMIT }) {
  return deps.database.getAll(sql`
    SELECT appliances.id, houseId, appliances.name, brand, model, serial, purchaseDate, pricePaise, appliances.note,
      (SELECT "end" FROM warranties WHERE applianceId = appliances.id AND isMain) AS warrantyEnd,
      EXISTS (SELECT 1 FROM warranties WHERE applianceId = appliances.id AND NOT isMain AND "end" >= ${getToday(deps)})
        AS hasFurtherWarranty
    FROM ${buildHomeSource('appliances', houseId)}
    WHERE ${joinConditions([
      query && (await buildQueryCondition(deps, query)),
      cursor && sql`(appliances.name COLLATE NOCASE, appliances.id) > (${cursor.name}, ${cursor.id})`,
    ])}
    ORDER BY appliances.name COLLATE NOCASE, appliances.id ${buildLimitClause(limit)}`);
}

/** Resolves to a page of listAppliances. */
export async function listAppliancePage(deps, { limit = PAGE_SIZE, ...filter }) {
  return buildPage(await listAppliances(deps, { ...filter, limit }), limit, ({ name, id }) => ({ name, id }));
}
