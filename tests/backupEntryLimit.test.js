import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import { MAX_BACKUP_ENTRY_COUNT } from '../constants/limits';
import { exportBackup } from '../features/backup/services/exportBackup';
import { restoreBackup } from '../features/backup/services/restoreBackup';
import { createHouse } from '../features/houses/services/houseService';
import { createTestDeps, listStoredFiles, writeCacheFile } from './support/testDeps';
import { importFakePdf } from './support/testDocuments';

// Writing 500,000 media files would take minutes.
jest.mock('../constants/limits', () => ({ ...jest.requireActual('../constants/limits'), MAX_BACKUP_ENTRY_COUNT: 60 }));

const loadZip = ({ uri }) => JSZip.loadAsync(fs.readFileSync(fileURLToPath(uri)));
const countEntries = async (backup) => Object.keys((await loadZip(backup)).files).length;

let deps;
let houseId;
let backup;

const addDocument = () => importFakePdf(deps, { houseId, pageTexts: [''] });

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
  const documentCount = MAX_BACKUP_ENTRY_COUNT - (await countEntries(await exportBackup(deps)));
  for (let index = 0; index < documentCount; index += 1) await addDocument();
  backup = await exportBackup(deps);
});

it('exports MAX_BACKUP_ENTRY_COUNT entries, and refuses one more before it reads a media file', async () => {
  expect(await countEntries(backup)).toBe(MAX_BACKUP_ENTRY_COUNT);
  await addDocument();
  const openReader = jest.spyOn(deps.files, 'openReader');
  await expect(exportBackup(deps)).rejects.toMatchObject({ userMessage: expect.stringContaining('at most 60 files') });
  expect(openReader).not.toHaveBeenCalled();
});

it('restores MAX_BACKUP_ENTRY_COUNT entries, and refuses one more before it writes a file', async () => {
  const targetDeps = await createTestDeps();
  const zip = (await loadZip(backup)).file('extra.txt', '');
  const uri = await writeCacheFile(targetDeps, await zip.generateAsync({ type: 'nodebuffer' }));
  const openWriter = jest.spyOn(targetDeps.files, 'openWriter');
  await expect(restoreBackup(targetDeps, { uri })).rejects.toMatchObject({
    reason: 'tooManyEntries',
    userMessage: expect.stringContaining('at most 60 files'),
  });
  expect(openWriter).not.toHaveBeenCalled();

  await restoreBackup(targetDeps, { uri: backup.uri });
  expect(listStoredFiles(targetDeps).length).toBe(listStoredFiles(deps).length);
});
