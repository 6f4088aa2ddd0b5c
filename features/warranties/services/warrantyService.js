// Writes warranties.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { createId } from '../../../services/database/records';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import { attachmentsSchema, buildNameSchema, dateSchema, idSchema, noteSchema } from '../../../utils/validation';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord, getReferencedRecord } from '../../houses/services/houseRecords';

/** A warranty of the house, or a further warranty of an appliance. */
export const warrantyRecord = defineHouseRecord({
  table: 'warranties',
  schema: z
    .object({
      houseId: idSchema,
      applianceId: idSchema.nullable(),
      item: buildNameSchema('Say what the warranty covers'),
      start: dateSchema.nullable(),
      end: dateSchema,
      note: noteSchema,
      documents: attachmentsSchema,
    })
    .superRefine(buildDateOrderCheck('start', 'end', 'The warranty cannot end before it starts')),
  getDefaults: () => ({ applianceId: null, item: '', start: null, end: null, note: '', documents: [] }),
  assertWritable: assertHouseCompleted,
  searchFields: ['item', 'note'],
  attachments: { ownerColumn: 'warrantyId', roles: { documents: 'main' } },
  async toColumns(deps, warranty) {
    await getReferencedRecord(deps, 'appliances', warranty, 'applianceId');
    return warranty;
  },
});

export const createWarranty = warrantyRecord.create;

/** Resolves to the end date of the appliance's main warranty, or null if it has none. */
export function getMainWarrantyEnd(deps, applianceId) {
  return deps.database.getValue(sql`SELECT "end" FROM warranties WHERE applianceId = ${applianceId} AND isMain`);
}

/** Sets the main warranty of appliance to end on endDate, or deletes it for null. Needs the deps of a transaction. */
export function saveMainWarranty(deps, appliance, endDate) {
  if (endDate === null) {
    return deps.database.run(sql`DELETE FROM warranties WHERE applianceId = ${appliance.id} AND isMain`);
  }
  return deps.database.run(sql`
    INSERT INTO warranties (id, houseId, applianceId, isMain, item, "end", searchText, note)
    VALUES (${createId()}, ${appliance.houseId}, ${appliance.id}, 1, '', ${endDate}, '', '')
    ON CONFLICT (applianceId) WHERE isMain DO UPDATE SET "end" = excluded."end"`);
}
