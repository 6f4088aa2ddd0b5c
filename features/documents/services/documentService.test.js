import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MAX_PDF_BYTES } from '../../../constants/limits';
import { commitDraft } from '../../../services/drafts';
import { PdfReadError } from '../../../services/pdf/pdfSession';
import {
  TEST_DRAFT_ROUTE,
  createDraftImage,
  createTestDeps,
  dumpTables,
  listStoredFiles,
  writeCacheFile,
} from '../../../tests/support/testDeps';
import { createFakePdfSession, importFakePdf, writeFakePdf } from '../../../tests/support/testDocuments';
import { createHouse } from '../../houses/services/houseService';
import { getDocumentSummary, searchDocuments } from './documentQueries';
import { deleteDocument, describeFileName, documentRecord, importDocument } from './documentService';
import { assertBelowPageLimit, createScannedDocument, printScan, scanSchema } from './scanService';
import { extractPendingDocuments } from './textExtraction';

let deps;
let houseId;
let session;

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House', status: 'Completed' })).id;
  session = createFakePdfSession(deps);
});

it('derives the title and type from a file name', () => {
  const expectedTypes = {
    'SaleDeed_2022.PDF': 'SaleDeed',
    'பட்டா நகல்.pdf': 'Patta',
    'EC-1990-2026.pdf': 'EC',
    'Electricity receipt.pdf': 'Other',
    'Pattabiram bill.pdf': 'Other',
  };
  for (const [fileName, type] of Object.entries(expectedTypes)) {
    expect(describeFileName(fileName)).toEqual({ title: fileName.slice(0, -4), type });
  }
  expect(describeFileName('.pdf').title).toBe('Document');
  expect(describeFileName(`${'x'.repeat(199)}🏠.pdf`).title).toBe('x'.repeat(199));
});

it('imports, edits and deletes a document of a completed house, with its file and text', async () => {
  const expectedTables = await dumpTables(deps);
  const listMissingKeys = async () => (await getDocumentSummary(deps, houseId)).missingTypes.map((type) => type.key);
  const { id } = await importFakePdf(deps, { houseId, fileName: 'Patta.pdf', pageTexts: ['first', 'second'] });
  await extractPendingDocuments(deps, (work) => work(session));
  expect(await listMissingKeys()).toEqual(['SaleDeed', 'Chitta', 'EC', 'ApprovedPlan']);

  await expect(documentRecord.update(deps, id, { title: ' ' })).rejects.toMatchObject({ field: 'title' });
  await documentRecord.update(deps, id, { title: 'Village extract', type: 'Chitta' });
  expect((await searchDocuments(deps, { query: 'village second' })).rows).toMatchObject([{ id, pageCount: 2 }]);
  expect((await searchDocuments(deps, { query: 'patta' })).rows).toEqual([]);
  expect(await listMissingKeys()).toEqual(['SaleDeed', 'Patta', 'EC', 'ApprovedPlan']);

  await deleteDocument(deps, id);
  expect(await dumpTables(deps)).toEqual(expectedTables);
  expect(listStoredFiles(deps)).toEqual([]);
});

it('refuses a file that is not a PDF or has over 2,000 pages, and stores nothing of it', async () => {
  const uri = await writeCacheFile(deps, 'plain text');
  await expect(importDocument(deps, session, { houseId, uri, fileName: 'a.pdf' })).rejects.toMatchObject({
    userMessage: '“a.pdf” is not a PDF.',
  });
  await expect(importFakePdf(deps, { houseId, pageTexts: Array(2001).fill('') })).rejects.toMatchObject({
    userMessage: expect.stringContaining('at most 2,000 pages'),
  });
  expect(listStoredFiles(deps)).toEqual([]);
  await importFakePdf(deps, { houseId, pageTexts: Array(2000).fill('') });
  expect((await searchDocuments(deps, {})).rows).toMatchObject([{ pageCount: 2000 }]);
});

it('refuses a PDF of one byte over 100 MB without reading or copying it', async () => {
  const uri = await writeCacheFile(deps, '%PDF-1.7');
  fs.truncateSync(fileURLToPath(uri), MAX_PDF_BYTES + 1);
  const reader = await deps.files.openReader(uri);
  jest.spyOn(deps.files, 'openReader').mockResolvedValueOnce(reader);
  const fileSpies = ['readBytes', 'readBase64', 'copy'].map((methodName) => jest.spyOn(deps.files, methodName));
  const spies = [...fileSpies, jest.spyOn(reader, 'read'), session.openDocument];
  await expect(importDocument(deps, session, { houseId, uri, fileName: 'a.pdf' })).rejects.toMatchObject({
    userMessage: expect.stringContaining('at most 100 MB'),
  });
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('a scan', () => {
  let scan;
  const setPrintedPageCount = (pageCount) => {
    deps.printer = { printToFile: jest.fn(() => writeFakePdf(deps, { pageTexts: Array(pageCount).fill('') })) };
  };

  beforeEach(async () => {
    const pages = [await createDraftImage(deps, 'one'), await createDraftImage(deps, 'two')];
    scan = { route: TEST_DRAFT_ROUTE, houseId, type: 'Patta', title: '<b>Patta</b>', pages };
  });

  it('replaces its pictures with the PDF when the draft is committed', async () => {
    setPrintedPageCount(2);
    const file = await printScan(deps, session, scan);
    expect(deps.printer.printToFile.mock.calls[0][0].html).toMatch(/&lt;b&gt;Patta.*base64,b25l.*base64,dHdv/s);
    await commitDraft(deps, TEST_DRAFT_ROUTE, (deps) => createScannedDocument(deps, { ...scan, file }));
    expect((await searchDocuments(deps, { query: 'patta' })).rows).toMatchObject([
      { pageCount: 2, textStatus: 'Empty' },
    ]);
    expect(listStoredFiles(deps)).toEqual([expect.stringContaining(file.path)]);
  });

  it('keeps its pictures and stores no PDF if the printer adds a page', async () => {
    const expectedFiles = listStoredFiles(deps);
    setPrintedPageCount(3);
    await expect(printScan(deps, session, scan)).rejects.toThrow('has 3 pages, expected 2');
    expect(listStoredFiles(deps)).toEqual(expectedFiles);
  });

  it('is refused if pdf.js cannot read the PDF, but not if pdf.js cannot start', async () => {
    setPrintedPageCount(2);
    session.openDocument.mockRejectedValueOnce(new PdfReadError('Invalid PDF structure', 'unreadable'));
    await expect(printScan(deps, session, scan)).rejects.toThrow('Invalid PDF structure');
    session.openDocument.mockRejectedValueOnce(new PdfReadError('reportReady timed out', 'unsupported'));
    expect(await printScan(deps, session, scan)).toMatchObject({ mimeType: 'application/pdf' });
  });

  it('takes a 50th page and no 51st', () => {
    expect(() => assertBelowPageLimit(Array(49))).not.toThrow();
    expect(() => assertBelowPageLimit(Array(50))).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining('at most 50 pages') }),
    );
  });

  it('is valid with 50 pages and not with 51', () => {
    const parsePages = (pageCount) => scanSchema.shape.pages.safeParse(Array(pageCount).fill(scan.pages[0]));
    expect(parsePages(50).success).toBe(true);
    expect(parsePages(51).error.issues).toMatchObject([{ message: 'A scan can have at most 50 pages.' }]);
  });
});
