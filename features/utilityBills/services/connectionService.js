// Reads and writes utility connections.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage } from '../../../services/database/queries';
import { findOption } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import { buildOptionSchema, dateSchema, idSchema, shortTextSchema } from '../../../utils/validation';
import { buildHomeSource } from '../../houses/services/homeScope';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { REPEAT_INTERVALS, UTILITY_TYPES } from '../constants';

/** Removing a connection keeps its bills. */
export const connectionRecord = defineHouseRecord({
  table: 'utilityConnections',
  schema: z
    .object({
      houseId: idSchema,
      type: buildOptionSchema(UTILITY_TYPES, 'Choose a type'),
      label: shortTextSchema,
      consumerNumber: shortTextSchema,
      repeatMonthCount: buildOptionSchema(REPEAT_INTERVALS, 'Choose how often the bill comes'),
      firstDueDate: dateSchema.nullable(),
    })
    .refine(({ repeatMonthCount, firstDueDate }) => repeatMonthCount === null || firstDueDate !== null, {
      path: ['firstDueDate'],
      error: 'Choose when the first bill is due',
    }),
  getDefaults: () => ({
    type: 'Electricity',
    label: '',
    consumerNumber: '',
    repeatMonthCount: null,
    firstDueDate: null,
  }),
  assertWritable: assertHouseCompleted,
  toColumns: (deps, connection) => ({
    ...connection,
    firstDueDate: connection.repeatMonthCount === null ? null : connection.firstDueDate,
  }),
  writeRelatedRows: (deps, { id, type }) =>
    deps.database.run(sql`UPDATE utilityBills SET type = ${type} WHERE connectionId = ${id} AND type <> ${type}`),
});

export const createUtilityConnection = connectionRecord.create;

/** Lists the connections of houseId or, without it, of every Completed house, oldest first. */
export function listUtilityConnections(deps, houseId, { cursor, limit = NO_LIMIT } = {}) {
  return deps.database.getAll(sql`
    SELECT utilityConnections.* FROM ${buildHomeSource('utilityConnections', houseId)}
    WHERE utilityConnections.id > ${cursor ?? ''} ORDER BY utilityConnections.id ${buildLimitClause(limit)}`);
}

/** Resolves to a page of listUtilityConnections. */
export async function listConnectionPage(deps, { houseId, cursor, limit = PAGE_SIZE }) {
  return buildPage(await listUtilityConnections(deps, houseId, { cursor, limit }), limit, ({ id }) => id);
}

/** Returns connection as `{ key, label, icon, detail }`. */
export function toConnectionOption({ id, type, label, consumerNumber }) {
  const utilityType = findOption(UTILITY_TYPES, type);
  return { key: id, label: joinDetails(utilityType.label, label), icon: utilityType.icon, detail: consumerNumber };
}

/** Returns `{ title, icon }` of a bill with the given type, whose connection has the given label. */
export function describeBill({ type, label }) {
  const { billLabel, icon } = findOption(UTILITY_TYPES, type);
  return { title: joinDetails(billLabel, label), icon };
}
