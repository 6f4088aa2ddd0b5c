// Installations and archives for the backup tests.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import { generateDemoData } from '../../dev/demoData';
import { reduceToSample } from '../../dev/demoData/sample';
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { exportBackup } from '../../features/backup/services/exportBackup';
import { DEVICE_TABLES } from '../../services/database/schema';
import { joinUri } from '../../utils/paths';
import { interceptAdapters } from './callInterceptor';
import { createTemporaryDirectory, createTestDeps, dumpTables, listStoredFiles } from './testDeps';

// Each kind of installation is generated once per test file, and then copied.
const templateRoot = fs.mkdtempSync(`${os.tmpdir()}/plinthbook-templates-`);

afterAll(() => fs.rmSync(templateRoot, { recursive: true }));

/** Resolves to `{ tables, files }`: all rows except the device's, and a hash of every stored file by its path. */
export async function readContent(deps) {
  const tables = await dumpTables(deps);
  for (const tableName of DEVICE_TABLES) delete tables[tableName];
  const files = listStoredFiles(deps).map((path) => {
    const bytes = fs.readFileSync(fileURLToPath(joinUri(deps.files.documentDirectoryUri, path)));
    return [path.replace(`${deps.media.directoryName}/`, ''), createHash('sha256').update(bytes).digest('hex')];
  });
  return { tables, files: Object.fromEntries(files) };
}

async function getTemplateDirectory(seed, isSample) {
  const dataDirectory = `${templateRoot}/${seed}-${isSample}`;
  if (!fs.existsSync(dataDirectory)) {
    const deps = await createTestDeps({ dataDirectory });
    await generateDemoData(deps, { seed });
    if (isSample) await reduceToSample(deps);
    await deps.database.close();
  }
  return dataDirectory;
}

/** Resolves to `{ deps, dataDirectory, content }` with demo data. options.isSample keeps a few rows per table. */
export async function createDemoInstallation({ seed = 1, isSample = false } = {}) {
  const dataDirectory = createTemporaryDirectory();
  fs.cpSync(await getTemplateDirectory(seed, isSample), dataDirectory, { recursive: true });
  const deps = await createTestDeps({ dataDirectory });
  const content = await readContent(deps);
  expect(Object.keys(content.files).length).toBeGreaterThan(0);
  return { deps, dataDirectory, content };
}

/** Like createDemoInstallation, with the result of exportBackup and the bytes of its file. */
export async function createDemoBackup(options) {
  const installation = await createDemoInstallation(options);
  const backup = await exportBackup(installation.deps);
  return { ...installation, ...backup, bytes: fs.readFileSync(fileURLToPath(backup.uri)) };
}

/** Resolves to the bytes of a copy of the zip after editZip(zip), with valid checksums. */
export async function editArchive(bytes, editZip) {
  const zip = await JSZip.loadAsync(bytes);
  await editZip(zip);
  return zip.generateAsync({ type: 'nodebuffer' });
}

/** Copies the closed installation in templateDirectory, and returns `{ adapters, dataDirectory, interceptor }`. */
export function copyInstallation(templateDirectory) {
  const dataDirectory = createTemporaryDirectory();
  fs.cpSync(templateDirectory, dataDirectory, { recursive: true });
  const interceptor = {};
  return {
    adapters: interceptAdapters(createNodeAdapters({ dataDirectory }), interceptor),
    dataDirectory,
    interceptor,
  };
}
