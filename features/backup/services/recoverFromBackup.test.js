import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { openDeps } from '../../../services/deps';
import {
  copyInstallation,
  createDemoBackup,
  createDemoInstallation,
  editArchive,
  readContent,
} from '../../../tests/support/backupFixtures';
import { runWithFailingCall } from '../../../tests/support/callInterceptor';
import { writeCacheFile } from '../../../tests/support/testDeps';
import { recoverFromBackup } from './restoreBackup';

let source;
let template;

function hashFiles(directory) {
  const filePaths = [...fs.readdirSync(directory, { recursive: true })].filter((filePath) =>
    fs.statSync(path.join(directory, filePath)).isFile(),
  );
  const hashFile = (filePath) =>
    createHash('sha256')
      .update(fs.readFileSync(path.join(directory, filePath)))
      .digest('hex');
  return Object.fromEntries(filePaths.map((filePath) => [filePath, hashFile(filePath)]));
}

beforeEach(async () => {
  source = await createDemoBackup({ isSample: true });
  template = await createDemoInstallation({ seed: 2, isSample: true });
  await template.deps.database.close();
  const databasePath = path.join(template.dataDirectory, 'plinthbook.db');
  fs.writeFileSync(databasePath, fs.readFileSync(databasePath).fill(7, 0, 64));
  template.hashes = hashFiles(template.dataDirectory);
});

afterEach(() => jest.restoreAllMocks());

async function expectRecovered(deps, dataDirectory) {
  const oldMedia = Object.entries(template.content.files).map(([mediaPath, hash]) => [`media/${mediaPath}`, hash]);
  expect(await readContent(deps).finally(deps.database.close)).toEqual({
    tables: source.content.tables,
    files: { ...source.content.files, ...Object.fromEntries(oldMedia) },
  });
  expect(hashFiles(dataDirectory)['plinthbook-retained-1.db']).toBe(template.hashes['plinthbook.db']);
}

it('keeps each unreadable database with its write-ahead log and its media', async () => {
  const { adapters, dataDirectory } = copyInstallation(template.dataDirectory);
  fs.writeFileSync(path.join(dataDirectory, 'plinthbook.db-wal'), 'log');
  await recoverFromBackup(adapters, { uri: source.uri });
  await expectRecovered(await openDeps(adapters), dataDirectory);
  expect(fs.readFileSync(path.join(dataDirectory, 'plinthbook-retained-1.db-wal'), 'utf8')).toBe('log');

  const { 'plinthbook.db': secondHash, ...otherHashes } = hashFiles(dataDirectory);
  await recoverFromBackup(adapters, { uri: source.uri });
  await (await openDeps(adapters)).database.close();
  expect(hashFiles(dataDirectory)).toMatchObject({ ...otherHashes, 'plinthbook-retained-2.db': secondHash });
});

it('leaves every file as it was when the backup is refused', async () => {
  const { adapters, dataDirectory } = copyInstallation(template.dataDirectory);
  for (const bytes of ['text', await editArchive(source.bytes, (zip) => zip.file('tables/houses.jsonl', ''))]) {
    const uri = await writeCacheFile(source.deps, bytes);
    await expect(recoverFromBackup(adapters, { uri })).rejects.toMatchObject({ name: 'InvalidBackupError' });
    expect(hashFiles(dataDirectory)).toEqual(template.hashes);
    await expect(openDeps(adapters)).rejects.toThrow('not a database');
  }
});

it.each([
  ['one call fails', false],
  ['the process ends', true],
])('is wholly done or not at all when %s around a commit or a rename', async (_, isPermanent) => {
  jest.spyOn(console, 'warn').mockImplementation();
  async function recoverAndOpen(adapters) {
    await recoverFromBackup(adapters, { uri: source.uri });
    await (await openDeps(adapters)).database.close();
  }
  const calls = [];
  const recording = copyInstallation(template.dataDirectory);
  recording.interceptor.onCall = (call) => calls.push(call);
  await recoverAndOpen(recording.adapters);
  const failingIndexes = calls.flatMap(({ methodName, parameters }, index) =>
    methodName === 'renameDatabase' || parameters[0] === 'COMMIT' ? [index, index + 1] : [],
  );

  const statuses = new Set();
  for (const failingIndex of new Set(failingIndexes)) {
    const { adapters, dataDirectory, interceptor } = copyInstallation(template.dataDirectory);
    await runWithFailingCall(interceptor, { failingIndex, isPermanent }, () => recoverAndOpen(adapters));
    const [{ status, value: deps }] = await Promise.allSettled([openDeps(adapters)]);
    if (deps) await expectRecovered(deps, dataDirectory);
    else expect(hashFiles(dataDirectory)).toEqual(template.hashes);
    statuses.add(status);
  }
  expect([...statuses].sort()).toEqual(['fulfilled', 'rejected']);
});
