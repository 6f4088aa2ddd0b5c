// Row-level reads and writes for tables whose primary key is `id`. Writes need the deps of a transaction.
import sql, { join, raw } from 'sql-template-tag';
import { v7 as createUuid } from 'uuid';
import { RecordNotFoundError } from '../../utils/errors';
import { toBindValue } from './database';

const INSERT_BATCH_SIZE = 5000;

/** Returns a time-ordered UUID, so that ordering by id is ordering by creation. */
export function createId() {
  return createUuid();
}

export function quoteIdentifier(identifier) {
  return raw(`"${identifier.replaceAll('"', '""')}"`);
}

export function findRecord(deps, table, id) {
  return deps.database.getFirst(sql`SELECT * FROM ${quoteIdentifier(table)} WHERE id = ${id}`);
}

/** @throws {RecordNotFoundError} If table has no row with this id. */
export async function getRecord(deps, table, id) {
  const record = await findRecord(deps, table, id);
  if (!record) throw new RecordNotFoundError(table, id);
  return record;
}

/** Inserts a row and returns it with its id, which is generated unless columns has one. */
export async function insertRecord(deps, table, columns) {
  const record = { ...columns, id: columns.id ?? createId() };
  await deps.database.run(sql`
    INSERT INTO ${quoteIdentifier(table)} (${join(Object.keys(record).map(quoteIdentifier))})
    VALUES (${join(Object.values(record))})`);
  return record;
}

/** Inserts rows in batches. Every row has the keys of the first one, including its primary key. */
export async function insertRecords(deps, table, rows) {
  const columnNames = Object.keys(rows[0] ?? {});
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    const tuples = rows
      .slice(startIndex, startIndex + INSERT_BATCH_SIZE)
      .map((row) => columnNames.map((columnName) => toBindValue(row[columnName])));
    await deps.database.run(sql`
      INSERT INTO ${quoteIdentifier(table)} (${join(columnNames.map(quoteIdentifier))})
      SELECT ${join(columnNames.map((_, index) => raw(`value ->> ${index}`)))} FROM json_each(${JSON.stringify(tuples)})`);
  }
}

/**
 * Updates the given columns and returns the whole row.
 * @throws {RecordNotFoundError} If table has no row with this id.
 */
export async function updateRecord(deps, table, id, columns) {
  const assignments = Object.entries(columns).map(([column, value]) => sql`${quoteIdentifier(column)} = ${value}`);
  await deps.database.run(sql`UPDATE ${quoteIdentifier(table)} SET ${join(assignments)} WHERE id = ${id}`);
  return getRecord(deps, table, id);
}

/** @throws {RecordNotFoundError} If table has no row with this id. */
export async function deleteRecord(deps, table, id) {
  const { changes } = await deps.database.run(sql`DELETE FROM ${quoteIdentifier(table)} WHERE id = ${id}`);
  if (changes === 0) throw new RecordNotFoundError(table, id);
}
