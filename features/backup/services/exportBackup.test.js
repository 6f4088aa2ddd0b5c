import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { createDemoBackup, createDemoInstallation, readContent } from '../../../tests/support/backupFixtures';
import { interceptAdapters } from '../../../tests/support/callInterceptor';
import { createDraftImage, createTestDeps, listStoredFiles } from '../../../tests/support/testDeps';
import { CancelledError, getUserMessage } from '../../../utils/errors';
import { deleteHouse } from '../../houses/services/houseService';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

const MEBIBYTE = 1024 * 1024;

function listCachedArchives(deps) {
  const directory = fileURLToPath(deps.files.cacheDirectoryUri);
  return [...fs.readdirSync(directory, { recursive: true })].filter((path) => path.endsWith('.zip'));
}

async function readRestoredContent(uri) {
  const deps = await createTestDeps();
  await restoreBackup(deps, { uri });
  return readContent(deps);
}

it('writes a zip that jszip reads, with a line for every row and every media file', async () => {
  const { bytes, content, uri, deps } = await createDemoBackup();
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const manifest = JSON.parse(await zip.file('manifest.json').async('string'));

  expect(uri).toMatch(/^file:.*\/Plinthbook-backup-2027-01-07-110000\.zip$/);
  expect(manifest).toMatchObject({ version: deps.migrations.length, createdAt: '2027-01-07T05:30:00.000Z' });
  expect(Object.keys(zip.files).sort()).toEqual(
    [
      'manifest.json',
      ...Object.keys(content.tables).map((tableName) => `tables/${tableName}.jsonl`),
      ...Object.keys(content.files).map((path) => `media/${path}`),
    ].sort(),
  );
  for (const [tableName, expectedRows] of Object.entries(content.tables)) {
    const lines = (await zip.file(`tables/${tableName}.jsonl`).async('string')).split('\n').slice(0, -1);
    expect(lines.map((line) => JSON.parse(line))).toHaveLength(expectedRows.length);
    expect(manifest.counts[tableName]).toBe(expectedRows.length);
  }
});

it.each([MEBIBYTE + 1, 2 * MEBIBYTE, 5 * MEBIBYTE + 1])(
  'restores a file of %i bytes, moving at most 1 MiB per call',
  async (byteCount) => {
    const { deps } = await createDemoInstallation({ isSample: true });
    const targetDeps = await createTestDeps();
    const [mediaPath] = Object.keys((await readContent(deps)).files);
    const expectedBytes = randomBytes(byteCount);
    await deps.files.writeBytes(getMediaUri(deps, mediaPath), expectedBytes);
    const chunkLengths = [];
    function onCall({ methodName, parameters }) {
      if (methodName === 'read') chunkLengths.push(parameters[1]);
      if (methodName === 'write') chunkLengths.push(parameters[0].length);
    }

    const { uri } = await exportBackup(interceptAdapters(deps, { onCall }));
    await restoreBackup(interceptAdapters(targetDeps, { onCall }), { uri });
    expect(expectedBytes.equals(await targetDeps.files.readBytes(getMediaUri(targetDeps, mediaPath)))).toBe(true);
    expect(Math.max(...chunkLengths)).toBe(MEBIBYTE);
  },
);

it('leaves out drafts and their attachments', async () => {
  const { deps, content } = await createDemoInstallation({ isSample: true });
  await createDraftImage(deps);
  expect(await readRestoredContent((await exportBackup(deps)).uri)).toEqual(content);
});

it('reports a missing media file, and backs up its row and everything else', async () => {
  const { deps, content } = await createDemoInstallation({ isSample: true });
  const [{ path }] = content.tables.attachments;
  await deps.files.remove(getMediaUri(deps, path));

  const { uri, manifest, missingAttachments } = await exportBackup(deps);
  expect(missingAttachments).toMatchObject([{ path }]);
  expect(manifest.missingAttachmentCount).toBe(1);
  expect(await readRestoredContent(uri)).toEqual(await readContent(deps));
});

it('keeps one snapshot when every house is deleted during the export', async () => {
  const { deps, content } = await createDemoInstallation({ isSample: true });
  let deletion;
  const { uri } = await exportBackup(deps, {
    reportProgress() {
      deletion ??= Promise.all(content.tables.houses.map((house) => deleteHouse(deps, house.id)));
    },
  });
  await deletion;
  expect(listStoredFiles(deps)).toEqual([]);
  expect(await readRestoredContent(uri)).toEqual(content);
});

it.each(['Finding', 'Saving records', 'Saving pictures', 'Checking'])(
  'leaves no file when cancelled in the phase %j',
  async (phaseLabel) => {
    const { deps, content } = await createDemoInstallation({ isSample: true });
    const controller = new AbortController();
    const reportProgress = ({ label }) => label.startsWith(phaseLabel) && controller.abort();
    await expect(exportBackup(deps, { reportProgress, signal: controller.signal })).rejects.toThrow(CancelledError);
    expect(listCachedArchives(deps)).toEqual([]);
    expect(await readContent(deps)).toEqual(content);
  },
);

it.each([
  [
    'a full disk',
    'out of space',
    () => {
      throw new Error('ENOSPC');
    },
  ],
  ['a write that stores other bytes', 'did not pass its check', (bytes) => bytes.fill(32, -1)],
])('reports %s and leaves no file', async (_, expectedText, alterWrite) => {
  const { deps } = await createDemoInstallation({ isSample: true });
  const onCall = ({ methodName, parameters: [bytes] }) => methodName === 'write' && alterWrite(bytes);
  const error = await exportBackup(interceptAdapters(deps, { onCall })).catch((rejection) => rejection);
  expect(getUserMessage(error)).toMatch(expectedText);
  expect(listCachedArchives(deps)).toEqual([]);
});

it('checks the free space first, unless the system does not report it', async () => {
  const deps = await createTestDeps();
  jest.spyOn(deps.files, 'getFreeByteCount').mockResolvedValueOnce(2048).mockResolvedValueOnce(null);
  await expect(exportBackup(deps)).rejects.toMatchObject({ userMessage: expect.stringMatching('the phone has 2 KB') });
  expect((await exportBackup(deps)).byteCount).toBeGreaterThan(0);
});
