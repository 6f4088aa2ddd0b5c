import { PdfReadError } from '../../../services/pdf/pdfSession';
import { createTestDeps, dumpTables } from '../../../tests/support/testDeps';
import { createFakePdfSession, importFakePdf } from '../../../tests/support/testDocuments';
import { CancelledError } from '../../../utils/errors';
import { createHouse } from '../../houses/services/houseService';
import { searchDocuments } from './documentQueries';
import { deleteDocument } from './documentService';
import { extractPendingDocuments, retryTextExtraction } from './textExtraction';

let deps;
let houseId;
let session;
let runPdfTask;

const searchRows = async (query) => (await searchDocuments(deps, { query })).rows;

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
  session = createFakePdfSession(deps);
  runPdfTask = jest.fn((work) => work(session));
});

it('starts no session when nothing is pending', async () => {
  await extractPendingDocuments(deps, runPdfTask);
  expect(runPdfTask).not.toHaveBeenCalled();
});

it('resumes after the last committed batch', async () => {
  await importFakePdf(deps, { houseId, pageTexts: Array.from({ length: 45 }, (_, index) => `clause${index + 1}.`) });
  const readPageText = (pageNumber) =>
    pageNumber === 30 ? Promise.reject(new CancelledError()) : session.readPageText(pageNumber);
  await expect(extractPendingDocuments(deps, (work) => work({ ...session, readPageText }))).rejects.toThrow(
    CancelledError,
  );
  expect(await searchRows('clause20.')).toMatchObject([{ textStatus: 'Pending', extractedPageCount: 20 }]);

  session.readPageText.mockClear();
  await extractPendingDocuments(deps, runPdfTask);
  expect(session.readPageText).toHaveBeenCalledTimes(25);
  expect(await searchRows('clause45.')).toMatchObject([{ textStatus: 'Ready', hit: { pageNumber: 45 } }]);
});

it('keeps an unreadable PDF and one without text, finds them by title, and continues', async () => {
  await importFakePdf(deps, { houseId, fileName: 'Damaged.pdf' });
  await importFakePdf(deps, { houseId, fileName: 'Photocopy.pdf', pageTexts: ['', ' \n\0'] });
  await importFakePdf(deps, { houseId, pageTexts: ['', 'boundary'] });
  await extractPendingDocuments(deps, runPdfTask);
  expect(await searchRows('damaged')).toMatchObject([{ textStatus: 'Failed', pageCount: null, hit: null }]);
  expect(await searchRows('photocopy')).toMatchObject([{ textStatus: 'Empty', pageCount: 2, hit: null }]);
  expect(await searchRows('boundary')).toMatchObject([{ textStatus: 'Ready', hit: { pageNumber: 2 } }]);
});

it('starts a new session after the WebView process terminates', async () => {
  await importFakePdf(deps, { houseId, pageTexts: ['boundary'] });
  session.readPageText.mockRejectedValueOnce(new PdfReadError('terminated', 'stopped'));
  await extractPendingDocuments(deps, runPdfTask);
  expect(runPdfTask).toHaveBeenCalledTimes(2);
  expect(await searchRows('boundary')).toHaveLength(1);
});

it('extracts a protected PDF once it has the password, which it does not store', async () => {
  const { id, textStatus } = await importFakePdf(deps, { houseId, pageTexts: ['sanction'], password: 'RAVI1980' });
  expect(textStatus).toBe('Locked');
  await retryTextExtraction(deps, id, 'RAVI1980');
  await extractPendingDocuments(deps, runPdfTask);
  expect(await searchRows('sanction')).toMatchObject([{ textStatus: 'Ready', pageCount: 1 }]);
  expect(JSON.stringify(await dumpTables(deps))).not.toContain('RAVI1980');
});

it('stores no text of a document that is deleted during extraction', async () => {
  const { id } = await importFakePdf(deps, { houseId, pageTexts: ['first', 'second'] });
  session.readPageText.mockImplementationOnce(() => deleteDocument(deps, id).then(() => 'first'));
  await extractPendingDocuments(deps, runPdfTask);
  expect(await dumpTables(deps)).toMatchObject({ documents: [], documentPages: [], documentWords: [] });
});
