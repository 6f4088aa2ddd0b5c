// The transaction of a restore: replaces the schema and all rows with those of an archive.
import sql from 'sql-template-tag';
import { applyMigrations } from '../../../services/database/migrations';
import { insertRecords, quoteIdentifier } from '../../../services/database/records';
import { setDeviceState } from '../../../services/settings';
import { InvalidBackupError, assertCountMatches } from './backupErrors';
import { countTableRows, listBackupAttachments, listBackupTables, listMediaPaths } from './backupTables';
import { sumCounts } from './manifest';
import { loadTable } from './tableLoad';

// The other device tables refer to records, and start empty.
const PRESERVED_TABLES = ['deviceState', 'pendingFileDeletions'];

/** Drops the schema objects of the given type and resolves to the script that creates them again. */
async function dropSchemaObjects({ database }, type) {
  const objects = await database.getAll(sql`
    SELECT name, sql AS definition FROM sqlite_schema WHERE type = ${type} AND name NOT GLOB 'sqlite_*' ORDER BY rowid`);
  await database.executeScript(objects.map(({ name }) => `DROP ${type} ${quoteIdentifier(name).sql};`).join('\n'));
  return objects.map(({ definition }) => `${definition};`).join('\n');
}

/** Rebuilds the schema at version, and empties every table except PRESERVED_TABLES. */
async function resetSchema(deps, version) {
  const preservedRows = new Map();
  for (const tableName of PRESERVED_TABLES) {
    preservedRows.set(tableName, await deps.database.getAll(sql`SELECT * FROM ${quoteIdentifier(tableName)}`));
  }
  await dropSchemaObjects(deps, 'view');
  await dropSchemaObjects(deps, 'table');
  await applyMigrations(deps.database, deps.migrations, 0, version);
  await deleteAllRows(deps, PRESERVED_TABLES);
  for (const [tableName, rows] of preservedRows) await insertRecords(deps, tableName, rows);
}

function deleteAllRows({ database }, tableNames) {
  return database.executeScript(tableNames.map((name) => `DELETE FROM ${quoteIdentifier(name).sql};`).join('\n'));
}

function assertTablesMatch(tableNames, { manifest, tableEntries }) {
  const missingName = tableNames.find((name) => !tableEntries.has(name));
  if (missingName) throw new InvalidBackupError('countMismatch', `The archive has no entry for table ${missingName}`);
  const unknownName = [...tableEntries.keys(), ...Object.keys(manifest.counts)].find(
    (name) => !tableNames.includes(name),
  );
  if (unknownName !== undefined) {
    throw new InvalidBackupError('unknownTable', `Schema version ${manifest.version} has no table ${unknownName}`);
  }
}

async function assertMediaMatches(deps, tables, { manifest, mediaPaths }) {
  const usedPaths = listMediaPaths(await listBackupAttachments(deps, tables)).filter((path) => mediaPaths.has(path));
  assertCountMatches('The number of media files with a row', usedPaths.length, manifest.mediaFileCount);
}

/**
 * @param deps The deps of a schema transaction.
 * @param mediaDirectoryName The directory that holds the extracted media of archive.
 * @returns The number of loaded rows by table name, before any migration.
 */
export async function rebuildDatabase(deps, archive, mediaDirectoryName, progress) {
  const { manifest, tableEntries } = archive;
  await resetSchema(deps, manifest.version);
  await setDeviceState(deps, 'mediaDirectory', mediaDirectoryName);
  const tables = await listBackupTables(deps);
  const tableNames = tables.map((table) => table.name);
  assertTablesMatch(tableNames, archive);

  // The archive already holds the rows that triggers and migrations insert.
  const triggerScript = await dropSchemaObjects(deps, 'trigger');
  await deleteAllRows(deps, tableNames);
  progress.startPhase('Restoring records', sumCounts(manifest.counts));
  for (const table of tables) await loadTable(deps, table, tableEntries.get(table.name), progress.advancePhase);
  await deps.database.executeScript(triggerScript);

  const counts = await countTableRows(deps, tables);
  for (const name of tableNames) assertCountMatches(`counts.${name}`, counts[name], manifest.counts[name]);
  await assertMediaMatches(deps, tables, archive);
  await applyMigrations(deps.database, deps.migrations, manifest.version);
  return counts;
}
