import '../support/phoneGlobals';
import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { generateDemoData } from '../../dev/demoData';
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { exportBackup } from '../../features/backup/services/exportBackup';
import { restoreBackup } from '../../features/backup/services/restoreBackup';
import { readZipEntryText, readZipFile, writeZipFile } from '../../features/backup/services/zipFiles';
import { openDeps } from '../../services/deps';
import { CancelledError } from '../../utils/errors';
import { joinUri } from '../../utils/paths';
import { readContent } from '../support/backupFixtures';
import { createDeviceFiles } from '../support/deviceFiles';
import { createTemporaryDirectory, writeCacheFile } from '../support/testDeps';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));

const openDeviceDeps = () =>
  openDeps({ ...createNodeAdapters({ dataDirectory: createTemporaryDirectory() }), files: createDeviceFiles() });

async function readZipText(deps, uri) {
  const chunks = [];
  await readZipFile(deps, uri, (visitEntries) =>
    visitEntries((entry) => readZipEntryText(entry, (text) => chunks.push(text))),
  );
  return chunks.join('');
}

it('runs on the polyfills', () => {
  expect(new AbortController().signal.throwIfAborted).toBeUndefined();
  expect(new ReadableStream()).toHaveProperty('_readableStreamController');
  expect(() => new TextDecoder('utf-16le')).toThrow(RangeError);
});

it('restores a backup, also after another tool has compressed it, and cancels an export', async () => {
  const [source, target] = [await openDeviceDeps(), await openDeviceDeps()];
  await generateDemoData(source);
  const expectedContent = await readContent(source);
  const backup = await exportBackup(source);
  const zip = await JSZip.loadAsync(await source.files.readBase64(backup.uri), { base64: true });
  const compressedBytes = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });

  for (const uri of [backup.uri, await writeCacheFile(target, compressedBytes)]) {
    await restoreBackup(target, { uri });
    expect(await readContent(target)).toEqual(expectedContent);
  }

  const controller = new AbortController();
  const task = { signal: controller.signal, reportProgress: () => controller.abort() };
  await expect(exportBackup(source, task)).rejects.toThrow(CancelledError);
  await Promise.all([source.database.close(), target.database.close()]);
});

it('decodes a Tamil character that spans two chunks', async () => {
  const deps = { files: createDeviceFiles(), clock: { getCurrentTime: () => new Date() } };
  const text = 'வீடு'.repeat(100_000);
  const sourceUri = await writeCacheFile(deps, text);
  const uri = joinUri(deps.files.cacheDirectoryUri, 'text.zip');
  await writeZipFile(deps, uri, ({ addFile }) => addFile('text', sourceUri, jest.fn()));
  expect((await readZipText(deps, uri)) === text).toBe(true);
});

it('rejects an entry whose CRC-32 does not match', async () => {
  const deps = { files: createDeviceFiles() };
  const text = randomBytes(64).toString('hex');
  const bytes = await new JSZip().file('text', text).generateAsync({ type: 'nodebuffer' });
  bytes.write('x', bytes.indexOf(text));
  await expect(readZipText(deps, await writeCacheFile(deps, bytes))).rejects.toMatchObject({ reason: 'corrupt' });
});
