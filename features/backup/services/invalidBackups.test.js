import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import JSZip from 'jszip';
import { createRandom } from '../../../dev/demoData/random';
import {
  createDemoBackup,
  createDemoInstallation,
  editArchive,
  readContent,
} from '../../../tests/support/backupFixtures';
import { writeCacheFile } from '../../../tests/support/testDeps';
import { InvalidBackupError } from './backupErrors';
import { restoreBackup } from './restoreBackup';

const MUTATION_COUNT = 1000;
const HOUSES_PATH = 'tables/houses.jsonl';

const editZip = (edit) => (bytes) => editArchive(bytes, edit);
const editText = (path, edit) => editZip(async (zip) => zip.file(path, edit(await zip.file(path).async('string'))));
const editManifest = (getChanges) =>
  editText('manifest.json', (text) => JSON.stringify({ ...JSON.parse(text), ...getChanges(JSON.parse(text)) }));
const editFirstRow = (path, changes) =>
  editText(path, (text) => text.replace(/.+/, (line) => JSON.stringify({ ...JSON.parse(line), ...changes })));
const createZip = (path, text) => () => new JSZip().file(path, text).generateAsync({ type: 'nodebuffer' });
const getLastMediaEntry = (zip) => zip.file(/^media\//).at(-1);

function flipBit(bytes, byteIndex, bitIndex = 0) {
  const alteredBytes = Buffer.from(bytes);
  alteredBytes[byteIndex] ^= 1 << bitIndex;
  return alteredBytes;
}

async function alterLastMediaFile(bytes) {
  return flipBit(bytes, bytes.lastIndexOf(await getLastMediaEntry(await JSZip.loadAsync(bytes)).async('nodebuffer')));
}

async function createEncryptedZip() {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', zipCrypto: true, level: 0 });
  await writer.add('manifest.json', new TextReader('{}'));
  return writer.close();
}

const INVALID_FILES = [
  ['an empty file', 'notZip', () => ''],
  ['a PDF', 'notZip', () => '%PDF-1.7 '.repeat(20)],
  ['a zip without a manifest', 'foreignZip', createZip('photo.jpg', 'bytes')],
  ['the manifest of another app', 'foreignZip', createZip('manifest.json', '{"version":99}')],
  ['a manifest that is not JSON', 'corrupt', editText('manifest.json', (text) => text.slice(0, -1))],
  ['two backups', 'multipleBackups', editZip((zip) => zip.file('older/manifest.json', '{}'))],
  ['a password', 'encrypted', createEncryptedZip],
  ['half of a backup', 'truncated', (bytes) => bytes.subarray(0, bytes.length >> 1)],
  ['a changed byte in the last photo', 'corrupt', alterLastMediaFile],
  ['a changed byte in a column name', 'corrupt', (bytes) => flipBit(bytes, bytes.indexOf('budgetPaise'))],
  ['a newer version', 'newerVersion', editManifest(({ version }) => ({ version: version + 1, counts: [] }))],
  ['version 0', 'corrupt', editManifest(() => ({ version: 0 }))],
  ['an invalid date', 'corrupt', editManifest(() => ({ createdAt: 'yesterday' }))],
  ['a wrong count', 'countMismatch', editManifest(({ counts }) => ({ counts: { ...counts, houses: 99 } }))],
  ['a missing table', 'countMismatch', editZip((zip) => zip.remove(HOUSES_PATH))],
  ['a missing media file', 'countMismatch', editZip((zip) => zip.remove(getLastMediaEntry(zip).name))],
  [
    'a renamed media file',
    'countMismatch',
    editZip((zip) => zip.remove(getLastMediaEntry(zip).name).file('media/a', 'b')),
  ],
  ['an unknown table', 'unknownTable', editZip((zip) => zip.file('tables/pets.jsonl', ''))],
  ['a device table', 'unknownTable', editZip((zip) => zip.file('tables/pendingFileDeletions.jsonl', '{"path":"a"}'))],
  ['an unknown column', 'unknownColumn', editFirstRow(HOUSES_PATH, { 'name"); --': 1 })],
  ['a missing column', 'corrupt', editFirstRow(HOUSES_PATH, { handoverDate: undefined })],
  ['a value of the wrong type', 'corrupt', editFirstRow(HOUSES_PATH, { budgetPaise: 'many' })],
  ['a row without its parent', 'corrupt', editFirstRow(HOUSES_PATH, { id: 'other' })],
  ['a line that is not JSON', 'corrupt', editText(HOUSES_PATH, (text) => `{${text}`)],
  ['an entry outside the media directory', 'unsafePath', editZip((zip) => zip.file('media/../escaped', 'bytes'))],
  ['an entry that escapes by backslash', 'unsafePath', editZip((zip) => zip.file('media\\..\\escaped', 'bytes'))],
  ['a row outside the media directory', 'unsafePath', editFirstRow('tables/attachments.jsonl', { path: '../escaped' })],
];

let source;
let target;

beforeEach(async () => {
  source = await createDemoBackup({ isSample: true });
  target = await createDemoInstallation({ seed: 2, isSample: true });
});

/** Resolves to the error of restoring bytes, or to undefined if they restore. */
async function tryRestore(bytes) {
  const uri = await writeCacheFile(target.deps, bytes);
  const [{ reason: error }] = await Promise.allSettled([restoreBackup(target.deps, { uri })]);
  await target.deps.files.remove(uri);
  return error;
}

it('refuses each invalid file for its own reason and changes nothing', async () => {
  for (const [description, expectedReason, createBytes] of INVALID_FILES) {
    const error = await tryRestore(await createBytes(source.bytes));
    expect({ description, reason: error?.reason ?? error }).toEqual({ description, reason: expectedReason });
    expect(await readContent(target.deps)).toEqual(target.content);
  }
});

it('refuses a backup that does not fit and changes nothing', async () => {
  jest.spyOn(target.deps.files, 'getFreeByteCount').mockResolvedValue(1024);
  expect((await tryRestore(source.bytes)).userMessage).toMatch(/needs \d+ KB of free space, and the phone has 1 KB/);
  expect(await readContent(target.deps)).toEqual(target.content);
});

it('never restores wrong content from 1,000 seeded truncations and bit flips', async () => {
  const random = createRandom(20270107);
  let expectedJson = JSON.stringify(target.content);
  let refusalCount = 0;
  for (let mutationIndex = 0; mutationIndex < MUTATION_COUNT; mutationIndex += 1) {
    const byteIndex = random.getInteger(0, source.bytes.length - 1);
    const error = await tryRestore(
      mutationIndex % 2
        ? source.bytes.subarray(0, byteIndex)
        : flipBit(source.bytes, byteIndex, random.getInteger(0, 7)),
    );
    if (error) {
      expect(error).toBeInstanceOf(InvalidBackupError);
      refusalCount += 1;
    } else {
      // The bit was in a field that holds no content, such as a modification time.
      expectedJson = JSON.stringify(source.content);
    }
    expect(JSON.stringify(await readContent(target.deps))).toBe(expectedJson);
  }
  expect(refusalCount).toBeGreaterThan(MUTATION_COUNT * 0.8);
});
