import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import JSZip from 'jszip';
import sql from 'sql-template-tag';
import { importFile } from '../../../services/attachments/mediaImport';
import { MIGRATIONS } from '../../../services/database/migrations';
import { insertRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { listDraftRoutes } from '../../../services/drafts';
import { getDeviceState, setDeviceState } from '../../../services/settings';
import { createDemoBackup, createDemoInstallation, readContent } from '../../../tests/support/backupFixtures';
import { PROPERTY_OPTIONS } from '../../../tests/support/properties';
import { createDraftImage, createTestDeps, listStoredFiles, writeCacheFile } from '../../../tests/support/testDeps';
import { CancelledError } from '../../../utils/errors';
import { deleteHouse } from '../../houses/services/houseService';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

const SELECT_SCHEMA = sql`SELECT type, name, sql FROM sqlite_schema ORDER BY name`;

const SAMPLE_MIGRATION = `
  CREATE TABLE samples (id TEXT PRIMARY KEY, real REAL, integer INTEGER, text TEXT, blob BLOB,
    textLength INTEGER AS (length(text)), attachmentId TEXT REFERENCES attachments (id) ON DELETE CASCADE) STRICT;
  CREATE TABLE sampleLog (position INTEGER, sampleId TEXT, PRIMARY KEY (sampleId, position)) STRICT, WITHOUT ROWID;
  INSERT INTO sampleLog VALUES (0, 'seed');
  CREATE TRIGGER samples_log AFTER INSERT ON samples BEGIN INSERT INTO sampleLog VALUES (1, new.id), (2, new.id); END;
  CREATE VIEW sampleIds AS SELECT id FROM samples;`;

/** Inserts the rows of createRows(deps) into samples, and restores the backup in a new installation. */
async function roundTripSamples(createRows) {
  const migrations = [...MIGRATIONS, SAMPLE_MIGRATION];
  const [source, target] = [await createTestDeps({ migrations }), await createTestDeps({ migrations })];
  const rows = await createRows(source);
  await runTransaction(source, async (deps) => {
    for (const row of rows) await insertRecord(deps, 'samples', row);
  });
  await restoreBackup(target, await exportBackup(source));
  return { source, target };
}

it('replaces every row and file with those of the backup, also after reopening', async () => {
  const source = await createDemoBackup();
  const { deps, dataDirectory } = await createDemoInstallation({ seed: 2 });
  const listener = jest.fn();
  deps.database.subscribe(listener);

  const { counts } = await restoreBackup(deps, { uri: source.uri });
  expect(counts).toEqual(source.manifest.counts);
  expect(listener.mock.calls).toEqual([[{ isCommit: true, isRestore: true }]]);
  expect(await readContent(deps)).toEqual(source.content);
  expect(await deps.database.getAll(SELECT_SCHEMA)).toEqual(await source.deps.database.getAll(SELECT_SCHEMA));

  await deps.database.close();
  expect(await readContent(await createTestDeps({ dataDirectory }))).toEqual(source.content);
});

it('restores a bill photo, a PDF, a voice note and an empty file byte for byte in another data directory', async () => {
  const { deps, content } = await createDemoInstallation({ isSample: true });
  const expenseId = content.tables.expenses[0].id;
  for (const [extension, byteCount] of Object.entries({ jpg: 262_144, pdf: 1_300_001, m4a: 70_000, bin: 0 })) {
    const uri = await writeCacheFile(deps, randomBytes(byteCount));
    await importFile(deps, { uri, extension, mimeType: 'application/octet-stream', expenseId }, (columns) =>
      runTransaction(deps, (deps) => insertRecord(deps, 'attachments', columns)),
    );
  }
  const target = await createTestDeps();
  await restoreBackup(target, await exportBackup(deps));
  expect(await readContent(target)).toEqual(await readContent(deps));
});

it('keeps doubles, large integers, any text, blobs and the row order, and fires no trigger', async () => {
  const rowArbitrary = fc.record({
    id: fc.uuid(),
    real: fc.option(fc.double({ noNaN: true, noDefaultInfinity: true })),
    integer: fc.option(fc.maxSafeInteger()),
    text: fc.option(fc.oneof(fc.string({ unit: 'binary' }), fc.json())),
    blob: fc.option(fc.uint8Array({ minLength: 1 })),
  });
  const { source, target } = await roundTripSamples(() => [
    ...fc.sample(rowArbitrary, PROPERTY_OPTIONS),
    { real: 0.1 + 0.2, text: 'அண்ணா நகர்\r\n"\\\u2028🏠'.repeat(30_000) },
  ]);
  const selectIds = sql`SELECT id FROM samples ORDER BY rowid`;
  expect(await readContent(target)).toEqual(await readContent(source));
  expect(await target.database.getAll(selectIds)).toEqual(await source.database.getAll(selectIds));
});

it('leaves out the rows that belong to the attachment of a draft', async () => {
  const { target } = await roundTripSamples(async (deps) => [
    { id: 'saved' },
    { id: 'draft', attachmentId: (await createDraftImage(deps)).id },
  ]);
  expect(await target.database.getAll(sql`SELECT id FROM sampleIds`)).toEqual([{ id: 'saved' }]);
});

it('keeps the device state, drops the drafts, and leaves cascades and file deletion working', async () => {
  const source = await createDemoBackup({ isSample: true });
  const deps = await createTestDeps();
  await setDeviceState(deps, 'example', 7);
  await createDraftImage(deps);

  await restoreBackup(deps, { uri: source.uri });
  expect(await getDeviceState(deps, 'example')).toBe(7);
  expect(await listDraftRoutes(deps)).toEqual([]);
  for (const house of source.content.tables.houses) await deleteHouse(deps, house.id);
  expect(listStoredFiles(deps)).toEqual([]);
});

it.each([
  ['inside a directory', (path) => `என் வீடு/${path}`],
  ['with Windows separators', (path) => `backup/${path}`.replaceAll('/', '\\')],
  ['without a directory', (path) => path],
])('restores a backup that was compressed again %s', async (_, mapPath) => {
  const source = await createDemoBackup({ isSample: true });
  const zip = new JSZip();
  for (const entry of Object.values((await JSZip.loadAsync(source.bytes)).files).reverse()) {
    zip.file(mapPath(entry.name), await entry.async('nodebuffer'));
    zip.file(`__MACOSX/${entry.name.replace(/[^/]+$/, '._$&')}`, 'resource fork');
  }
  for (const path of ['.DS_Store', 'media/.DS_Store', 'media/Thumbs.db']) zip.file(mapPath(path), 'metadata');

  const deps = await createTestDeps();
  const uri = await writeCacheFile(deps, await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }));
  await restoreBackup(deps, { uri });
  expect(await readContent(deps)).toEqual(source.content);
});

it('changes nothing when cancelled in any phase', async () => {
  const { uri } = await createDemoBackup({ isSample: true });
  const { deps, content } = await createDemoInstallation({ seed: 2, isSample: true });
  for (const phaseLabel of ['Checking', 'Restoring pictures', 'Restoring records']) {
    const controller = new AbortController();
    const reportProgress = ({ label }) => label.startsWith(phaseLabel) && controller.abort();
    await expect(restoreBackup(deps, { uri, reportProgress, signal: controller.signal })).rejects.toThrow(
      CancelledError,
    );
    expect(await readContent(deps)).toEqual(content);
  }
});

it('runs a concurrent export and restore one after the other', async () => {
  const source = await createDemoBackup({ isSample: true });
  const { deps, content } = await createDemoInstallation({ seed: 2, isSample: true });
  const [backup] = await Promise.all([exportBackup(deps), restoreBackup(deps, { uri: source.uri })]);
  expect(await readContent(deps)).toEqual(source.content);
  await restoreBackup(deps, backup);
  expect(await readContent(deps)).toEqual(content);
});

it('opens an older backup and an older database after a migration that rebuilds a table', async () => {
  const source = await createDemoBackup();
  const [table, ...dependents] = await source.deps.database.getAll(sql`
    SELECT sql AS definition FROM sqlite_schema WHERE tbl_name = 'houses' AND sql IS NOT NULL ORDER BY rowid`);
  const rebuildMigration = `
    CREATE TABLE oldHouses AS SELECT * FROM houses;
    DROP TABLE houses;
    ${table.definition};
    ALTER TABLE houses ADD COLUMN nameLength INTEGER;
    INSERT INTO houses SELECT *, length(name) FROM oldHouses;
    DROP TABLE oldHouses;
    ${dependents.map(({ definition }) => `${definition};`).join('')}`;
  const migrations = [...MIGRATIONS, rebuildMigration];
  const houses = source.content.tables.houses.map((house) => ({ ...house, nameLength: house.name.length }));
  const expectedContent = { ...source.content, tables: { ...source.content.tables, houses } };

  const deps = await createTestDeps({ migrations });
  await restoreBackup(deps, { uri: source.uri });
  expect(await readContent(deps)).toEqual(expectedContent);
  expect(await deps.database.getValue(sql`PRAGMA user_version`)).toBe(migrations.length);

  await source.deps.database.close();
  const migratedDeps = await createTestDeps({ dataDirectory: source.dataDirectory, migrations });
  expect(await readContent(migratedDeps)).toEqual(expectedContent);
});
