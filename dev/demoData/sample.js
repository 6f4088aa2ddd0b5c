// Shrinks generated data to a few rows per table.
import sql, { raw } from 'sql-template-tag';
import { listBackupTables } from '../../features/backup/services/backupTables';
import { buildValueList } from '../../services/database/queries';
import { runTransaction } from '../../services/database/transactions';

/** Returns the statement that deletes the rows of table that are neither among its first ones nor referred to. */
function buildSampleDeletion({ name, keyNames }, foreignKeys, rowCount) {
  const conditions = foreignKeys
    .filter((key) => key.parent === name)
    .map(({ child, from, to }) => `("${to}" IN (SELECT "${from}" FROM "${child}")) IS NOT TRUE`);
  conditions.push(`(${keyNames}) NOT IN (SELECT ${keyNames} FROM "${name}" ORDER BY ${keyNames} LIMIT ${rowCount})`);
  return raw(`DELETE FROM "${name}" WHERE ${conditions.join(' AND ')}`);
}

/**
 * Reduces every table to its first rowCount rows and the rows that others refer to.
 * @param options.partTableNames Tables whose rows are deleted only by a cascade from their owner.
 */
export async function reduceToSample(deps, { rowCount = 1, partTableNames = [] } = {}) {
  const tables = (await listBackupTables(deps)).filter(({ name }) => !partTableNames.includes(name));
  const foreignKeys = await deps.database.getAll(sql`
    SELECT name AS child, "table" AS parent, "from", "to" FROM sqlite_schema, pragma_foreign_key_list(name)
    WHERE name NOT IN ${buildValueList(partTableNames)} OR on_delete <> 'CASCADE'`);
  await runTransaction(deps, async ({ database }) => {
    let deletedRowCount;
    do {
      deletedRowCount = 0;
      for (const table of tables)
        deletedRowCount += (await database.run(buildSampleDeletion(table, foreignKeys, rowCount))).changes;
    } while (deletedRowCount > 0);
  });
}
