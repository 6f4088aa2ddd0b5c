// Reads and writes houses.
import sql, { join } from 'sql-template-tag';
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  quoteIdentifier,
  updateRecord,
} from '../../../services/database/records';
import { DEVICE_TABLES } from '../../../services/database/schema';
import { runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { parseFields } from '../../../utils/validation';
import { houseSchema } from './houseSchema';

/** A house that is added as Completed was built earlier, so it has no default start date. */
export function getHouseDefaults(deps, status = 'UnderConstruction') {
  return {
    name: '',
    city: '',
    plotAreaSqft: null,
    plotAreaUnit: 'Sqft',
    builtUpSqft: null,
    budgetPaise: null,
    startDate: status === 'Completed' ? null : getToday(deps),
    status,
    handoverDate: null,
  };
}

/** An empty area or budget is stored as 0. A reopened house keeps handoverDate unless startDate moves past it. */
function toColumns(house) {
  const { startDate, handoverDate } = house;
  return {
    ...house,
    plotAreaSqft: house.plotAreaSqft ?? 0,
    builtUpSqft: house.builtUpSqft ?? 0,
    budgetPaise: house.budgetPaise ?? 0,
    handoverDate: startDate && handoverDate && handoverDate < startDate ? null : handoverDate,
  };
}

export async function createHouse(deps, fields) {
  const house = parseFields(houseSchema, fields, getHouseDefaults(deps, fields.status));
  const handoverDate = house.status === 'Completed' ? house.handoverDate : null;
  const createdAt = deps.clock.getCurrentTime().toISOString();
  return runTransaction(deps, (deps) => insertRecord(deps, 'houses', { ...toColumns(house), handoverDate, createdAt }));
}

export function updateHouse(deps, id, fields) {
  return runTransaction(deps, async (deps) => {
    const house = parseFields(houseSchema, fields, await getHouse(deps, id));
    return updateRecord(deps, 'houses', id, toColumns(house));
  });
}

/** Resolves to the initial values of handoverSchema. A reopened house proposes its earlier handoverDate. */
export async function getHandoverDefaults(deps, id) {
  const { startDate, handoverDate } = await getHouse(deps, id);
  return { startDate, handoverDate: handoverDate ?? getToday(deps) };
}

/** Sets the status to Completed, which makes the construction record read-only. */
export function completeHouse(deps, { houseId, handoverDate }) {
  return runTransaction(deps, async (deps) => {
    const defaults = await getHandoverDefaults(deps, houseId);
    return updateHouse(deps, houseId, { status: 'Completed', handoverDate: handoverDate ?? defaults.handoverDate });
  });
}

/** Deletes the house with all of its records and their files. */
export function deleteHouse(deps, id) {
  return runTransaction(deps, (deps) => deleteRecord(deps, 'houses', id));
}

export function getHouse(deps, id) {
  return getRecord(deps, 'houses', id);
}

/** Resolves to the house, or null if there is none with this id. */
export function findHouse(deps, id) {
  return findRecord(deps, 'houses', id);
}

/** Resolves to the house with each stored 0 replaced by null, which the form shows as an empty field. */
export async function getHouseFormValues(deps, id) {
  const house = await getHouse(deps, id);
  return {
    ...house,
    plotAreaSqft: house.plotAreaSqft || null,
    builtUpSqft: house.builtUpSqft || null,
    budgetPaise: house.budgetPaise || null,
  };
}

/** Lists houses, oldest first. Without isCompleted it lists all of them. */
export function listHouses(deps, { isCompleted } = {}) {
  return deps.database.getAll(sql`
    SELECT * FROM houses WHERE coalesce((status = 'Completed') = ${isCompleted}, 1) ORDER BY id`);
}

/** Resolves to true if there is at least one house and every house is Completed. */
export async function hasOnlyCompletedHouses(deps) {
  return Boolean(await deps.database.getValue(sql`SELECT min(status = 'Completed') FROM houses`));
}

/** Counts the rows that name the house, in every table that has a houseId column. */
export async function countHouseRecords(deps, id) {
  const tables = await deps.database.getAll(sql`
    SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = 'houseId'`);
  const countQueries = tables
    .filter((table) => !DEVICE_TABLES.includes(table.name))
    .map((table) => sql`(SELECT count(*) FROM ${quoteIdentifier(table.name)} WHERE houseId = ${id})`);
  return deps.database.getValue(sql`SELECT ${join(countQueries, ' + ')}`);
}
