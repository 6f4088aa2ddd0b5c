// Finds and moves the rows that refer to a record. The referring tables are read from the schema.
import sql, { join } from 'sql-template-tag';
import { quoteIdentifier } from './records';

export function listForeignKeys(deps) {
  return deps.database.getAll(sql`
    SELECT tables.name AS childTable, keys."from" AS childColumn, keys."table" AS parentTable,
      coalesce(keys."to", 'id') AS parentColumn, keys.on_delete = 'CASCADE' AS isCascading
    FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys WHERE tables.type = 'table'`);
}

const qualifyColumn = (table, column) => sql`${quoteIdentifier(table)}.${quoteIdentifier(column)}`;

/** Returns an expression for the house id of a row of table: its own column, or that of the row that owns it. */
function buildHouseIdExpression(foreignKeys, table, visitedTables) {
  const ownKeys = foreignKeys.filter((key) => key.childTable === table);
  const houseKey = ownKeys.find((key) => key.parentTable === 'houses');
  if (houseKey) return qualifyColumn(table, houseKey.childColumn);

  const path = [...visitedTables, table];
  const ownerExpressions = ownKeys
    .filter((key) => key.isCascading && !path.includes(key.parentTable))
    .map(
      ({ childColumn, parentTable, parentColumn }) => sql`(
        SELECT ${buildHouseIdExpression(foreignKeys, parentTable, path)} FROM ${quoteIdentifier(parentTable)}
        WHERE ${qualifyColumn(parentTable, parentColumn)} = ${qualifyColumn(table, childColumn)})`,
    );
  return sql`coalesce(${join([...ownerExpressions, null, null])})`;
}

/** Resolves to the distinct house ids of the rows that refer to the record; null stands for rows without a house. */
export async function listReferringHouseIds(deps, table, id) {
  const foreignKeys = await listForeignKeys(deps);
  const selects = foreignKeys
    .filter((key) => key.parentTable === table)
    .map(
      ({ childTable, childColumn }) => sql`
        SELECT DISTINCT ${buildHouseIdExpression(foreignKeys, childTable, [table])} AS houseId
        FROM ${quoteIdentifier(childTable)} WHERE ${quoteIdentifier(childColumn)} = ${id}`,
    );
  return (await deps.database.getAll(join(selects, ' UNION '))).map((row) => row.houseId);
}

/** Points every foreign key that names sourceId of table at targetId. Needs the deps of a transaction. */
export async function reassignReferences(deps, table, sourceId, targetId) {
  const foreignKeys = (await listForeignKeys(deps)).filter((key) => key.parentTable === table);
  for (const { childTable, childColumn } of foreignKeys) {
    const column = quoteIdentifier(childColumn);
    await deps.database.run(sql`
      UPDATE ${quoteIdentifier(childTable)} SET ${column} = ${targetId} WHERE ${column} = ${sourceId}`);
  }
}
