import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MAX_PDF_BYTES } from '../../constants/limits';
import {
  TEST_DRAFT_ROUTE,
  createDraftImage,
  createTestDeps,
  listStoredFiles,
  writeCacheFile,
} from '../../tests/support/testDeps';
import { deleteDraft } from '../drafts';
import { purgeDeletedFiles, runWithFileDeletionPaused } from './mediaFiles';
import { importImage, importPdf, importPickedFiles } from './mediaImport';

const returnColumns = async (columns) => columns;

let deps;

beforeEach(async () => {
  deps = await createTestDeps();
});

it('removes the stored files when the commit rejects', async () => {
  const uri = await writeCacheFile(deps, 'image');
  await expect(importImage(deps, { uri }, () => Promise.reject(new Error('commit failure')))).rejects.toThrow(
    'commit failure',
  );
  expect(listStoredFiles(deps)).toEqual([]);
});

it('imports the readable images of a batch and reports the other', async () => {
  const sources = [{ uri: `${deps.files.cacheDirectoryUri}/missing` }, { uri: await writeCacheFile(deps, 'image') }];
  await expect(
    importPickedFiles(deps, sources, (source) => importImage(deps, source, returnColumns)),
  ).rejects.toMatchObject({
    userMessage: '1 of 2 files were added. A picture could not be read.',
  });
  expect(listStoredFiles(deps)).toHaveLength(2);
  expect(await deps.files.getSize(sources[1].uri)).toBeNull();
});

it('rejects a file without a PDF header', async () => {
  const source = { uri: await writeCacheFile(deps, 'text'), fileName: 'deed.pdf' };
  await expect(importPdf(deps, source, returnColumns)).rejects.toMatchObject({
    userMessage: '“deed.pdf” is not a PDF.',
  });
});

it('accepts a PDF of MAX_PDF_BYTES and rejects one more byte', async () => {
  const source = { uri: await writeCacheFile(deps, '%PDF-1.7'), fileName: 'deed.pdf' };
  fs.truncateSync(fileURLToPath(source.uri), MAX_PDF_BYTES);
  expect(await importPdf(deps, source, returnColumns)).toMatchObject({ byteCount: MAX_PDF_BYTES });
  fs.truncateSync(fileURLToPath(source.uri), MAX_PDF_BYTES + 1);
  await expect(importPdf(deps, source, returnColumns)).rejects.toMatchObject({
    userMessage: expect.stringMatching('100 MB'),
  });
});

it('keeps a file queued when its deletion fails', async () => {
  await createDraftImage(deps);
  jest.spyOn(deps.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  await deleteDraft(deps, TEST_DRAFT_ROUTE);
  expect(listStoredFiles(deps)).toHaveLength(1);
  await purgeDeletedFiles(deps);
  expect(listStoredFiles(deps)).toEqual([]);
});

it('deletes no file while deletion is paused', async () => {
  await createDraftImage(deps);
  await runWithFileDeletionPaused(deps, async () => {
    await deleteDraft(deps, TEST_DRAFT_ROUTE);
    expect(listStoredFiles(deps)).toHaveLength(2);
  });
  expect(listStoredFiles(deps)).toEqual([]);
});
