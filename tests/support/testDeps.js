// Real SQLite and real files for Jest tests, in temporary directories that are removed after each test.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { createNodeDeps } from '../../dev/node/createNodeDeps';
import { importImage } from '../../services/attachments/mediaImport';
import { createId, quoteIdentifier } from '../../services/database/records';
import { addDraftAttachment } from '../../services/drafts';
import { joinUri } from '../../utils/paths';

export const TEST_DRAFT_ROUTE = { name: 'TestForm' };

const cleanupTasks = [];

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) await runCleanup();
});

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plinthbook-test-'));
  cleanupTasks.push(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Takes the options of createNodeDeps. By default the directory is new and the clock reads 7 January 2027, 11:00. */
export async function createTestDeps({ dataDirectory = createTemporaryDirectory(), ...options } = {}) {
  const deps = await createNodeDeps({ dataDirectory, getCurrentTime: () => new Date(2027, 0, 7, 11), ...options });
  cleanupTasks.push(() => deps.database.close());
  return deps;
}

/** Writes content to a new file in the cache directory and resolves to its URI. */
export async function writeCacheFile(deps, content) {
  const uri = joinUri(deps.files.cacheDirectoryUri, createId());
  await deps.files.writeBytes(uri, Buffer.from(content));
  return uri;
}

/** Resolves to an image attachment of the draft TEST_DRAFT_ROUTE, as a form holds it before Save. */
export async function createDraftImage(deps, content = 'image bytes') {
  const uri = await writeCacheFile(deps, content);
  return importImage(deps, { uri }, (columns) => addDraftAttachment(deps, TEST_DRAFT_ROUTE, 'attachments', columns));
}

/** Returns the sorted paths of all files below the document directory, relative to it. */
export function listStoredFiles(deps) {
  const directory = fileURLToPath(deps.files.documentDirectoryUri);
  if (!fs.existsSync(directory)) return [];
  return [...fs.readdirSync(directory, { recursive: true })]
    .filter((entry) => fs.statSync(path.join(directory, entry)).isFile())
    .sort();
}

/** Resolves to all rows by table name. */
export async function dumpTables(deps) {
  const rowsByTable = {};
  for (const { name } of await deps.database.getAll(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
    rowsByTable[name] = await deps.database.getAll(sql`SELECT * FROM ${quoteIdentifier(name)} ORDER BY 1`);
  }
  return rowsByTable;
}
