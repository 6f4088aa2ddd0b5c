// Reads and writes parking slots.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage } from '../../../services/database/queries';
import { buildNameSchema, buildOptionSchema, idSchema, shortTextSchema } from '../../../utils/validation';
import { buildHomeSource } from '../../houses/services/homeScope';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { VEHICLE_TYPES } from '../constants';

export const parkingSlotRecord = defineHouseRecord({
  table: 'parkingSlots',
  schema: z.object({
    houseId: idSchema,
    label: buildNameSchema('Give the slot a name or a number'),
    vehicleNo: shortTextSchema,
    vehicleType: buildOptionSchema(VEHICLE_TYPES, 'Choose a vehicle type'),
  }),
  getDefaults: () => ({ label: '', vehicleNo: '', vehicleType: 'Car' }),
  assertWritable: assertHouseCompleted,
  toColumns: (deps, slot) => ({ ...slot, vehicleNo: slot.vehicleNo.toUpperCase() }),
});

export const createParkingSlot = parkingSlotRecord.create;

/** Lists the slots of houseId or, without it, of every Completed house, oldest first. */
export function listParkingSlots(deps, houseId, { cursor, limit = NO_LIMIT } = {}) {
  return deps.database.getAll(sql`
    SELECT parkingSlots.* FROM ${buildHomeSource('parkingSlots', houseId)}
    WHERE parkingSlots.id > ${cursor ?? ''} ORDER BY parkingSlots.id ${buildLimitClause(limit)}`);
}

/** Resolves to a page of listParkingSlots. */
export async function listParkingSlotPage(deps, { houseId, cursor, limit = PAGE_SIZE }) {
  return buildPage(await listParkingSlots(deps, houseId, { cursor, limit }), limit, ({ id }) => id);
}
