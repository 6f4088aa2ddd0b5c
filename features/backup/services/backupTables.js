// Finds what a backup holds by reading the schema, so that a new table cannot be left out.
import sql, { empty, join } from 'sql-template-tag';
import { buildValueList } from '../../../services/database/queries';
import { quoteIdentifier } from '../../../services/database/records';
import { DEVICE_TABLES } from '../../../services/database/schema';
import { readSnapshot } from '../../../services/database/transactions';

/** Returns the conditions under which a row of table belongs, through cascading foreign keys, to a device table. */
function listExclusions(tables, table, visitedNames = []) {
  return table.owners.flatMap(({ columnName, ownerName, ownerColumnName }) => {
    const column = quoteIdentifier(columnName);
    if (DEVICE_TABLES.includes(ownerName)) return sql`${column} IS NOT NULL`;
    const owner = tables.find(({ name }) => name === ownerName);
    if (!owner || visitedNames.includes(ownerName)) return [];
    return listExclusions(tables, owner, [...visitedNames, ownerName]).map(
      (exclusion) =>
        sql`${column} IN (SELECT ${quoteIdentifier(ownerColumnName)} FROM ${quoteIdentifier(ownerName)} WHERE ${exclusion})`,
    );
  });
}

function listKeyNames({ isWithoutRowid, columns }) {
  if (!isWithoutRowid) return ['rowid'];
  return columns
    .filter((column) => column.keyPosition > 0)
    .sort((left, right) => left.keyPosition - right.keyPosition)
    .map((column) => column.name);
}

/**
 * Resolves to `{ name, columns, keyNames, condition }` for each table of a backup. columns omits generated ones,
 * keyNames gives the storage order, and condition, unless null, selects the rows that are backed up.
 */
export async function listBackupTables(deps) {
  const tables = await deps.database.getJson(sql`
    SELECT json_group_array(json_object(
      'name', tables.name,
      'isWithoutRowid', tables.wr,
      'columns', json((
        SELECT json_group_array(json_object('name', name, 'type', type, 'keyPosition', pk))
        FROM pragma_table_info(tables.name))),
      'owners', json((
        SELECT json_group_array(json_object('columnName', "from", 'ownerName', "table", 'ownerColumnName', ifnull("to", 'id')))
        FROM pragma_foreign_key_list(tables.name) WHERE on_delete = 'CASCADE'))))
    FROM pragma_table_list AS tables
    WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT IN ${buildValueList(DEVICE_TABLES)}`);

  return tables
    .sort((left, right) => (left.name < right.name ? -1 : 1))
    .map((table) => {
      const exclusions = listExclusions(tables, table);
      const condition = exclusions.length > 0 ? sql`(${join(exclusions, ' OR ')}) IS NOT TRUE` : null;
      return { name: table.name, columns: table.columns, keyNames: listKeyNames(table), condition };
    });
}

function buildRowSource({ name, condition }) {
  return sql`${quoteIdentifier(name)} ${condition ? sql`WHERE ${condition}` : empty}`;
}

/** Resolves to the number of backed-up rows by table name. */
export function countTableRows(deps, tables) {
  const rows = tables.map((table) => sql`(${table.name}, (SELECT count(*) FROM ${buildRowSource(table)}))`);
  return deps.database.getJson(sql`SELECT json_group_object(column1, column2) FROM (VALUES ${join(rows)})`);
}

/** Resolves to the `counts` that the manifest of a backup would have now. */
export function getRecordCounts(deps) {
  return readSnapshot(deps, async (deps) => countTableRows(deps, await listBackupTables(deps)));
}

/** Resolves to `{ path, thumbnailPath, fileName }` of each backed-up attachment. */
export function listBackupAttachments(deps, tables) {
  return deps.database.getJson(sql`
    SELECT json_group_array(json_object('path', path, 'thumbnailPath', thumbnailPath, 'fileName', fileName))
    FROM ${buildRowSource(tables.find((table) => table.name === 'attachments'))}`);
}

/** Returns the distinct media paths of attachments. */
export function listMediaPaths(attachments) {
  return [...new Set(attachments.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath ?? path]))];
}
