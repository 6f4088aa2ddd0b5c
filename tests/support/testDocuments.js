// Documents for Jest tests. pdf.js runs only in the browser tests; here a PDF is a header followed by JSON.
import { importDocument } from '../../features/documents/services/documentService';
import { PdfReadError } from '../../services/pdf/pdfSession';
import { writeCacheFile } from './testDeps';

const PDF_HEADER = '%PDF-';

/** @param content `{ pageTexts, password }`. Without pageTexts the file is unreadable. */
export function writeFakePdf(deps, content) {
  return writeCacheFile(deps, PDF_HEADER + JSON.stringify(content));
}

/** Returns the reading methods of createPdfSession, as mocks, for the files of writeFakePdf. */
export function createFakePdfSession(deps) {
  let content;
  return {
    openDocument: jest.fn(async (uri, password) => {
      content = JSON.parse(Buffer.from(await deps.files.readBytes(uri)).toString('utf8', PDF_HEADER.length));
      if (!content.pageTexts) throw new PdfReadError(`${uri} has no pages`, 'unreadable');
      return content.password === password ? { pageCount: content.pageTexts.length } : { isLocked: true };
    }),
    readPageText: jest.fn(async (pageNumber) => content.pageTexts[pageNumber - 1]),
  };
}

export async function importFakePdf(deps, { houseId, fileName = 'Deed.pdf', type, ...content }) {
  const uri = await writeFakePdf(deps, content);
  return importDocument(deps, createFakePdfSession(deps), { houseId, uri, fileName, type });
}
