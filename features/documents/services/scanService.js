// Joins the pictures of a scan into one PDF. The pictures stay in the draft until the document is committed.
import { MAX_SCAN_PAGE_COUNT } from '../../../constants/limits';
import { saveAttachments } from '../../../services/attachments/attachments';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { importPdf } from '../../../services/attachments/mediaImport';
import { runTransaction } from '../../../services/database/transactions';
import { addDraftAttachment } from '../../../services/drafts';
import { PdfReadError } from '../../../services/pdf/pdfSession';
import { AppError, assertNotCancelled } from '../../../utils/errors';
import { buildHtmlDocument, html } from '../../../utils/html';
import { getPaperSize } from '../../../utils/paper';
import { buildFileName } from '../../../utils/paths';
import { attachmentsSchema } from '../../../utils/validation';
import { SCAN_PAGE_MAX_EDGE_PX } from '../constants';
import { documentSchema, insertDocument } from './documentService';

// A box of the sheet's full height can overflow by a rounding error, which prints a blank page.
const SHEET_FILL_PERCENT = 99;

const SCAN_LIMIT_MESSAGE = `A scan can have at most ${MAX_SCAN_PAGE_COUNT} pages.`;

export const scanSchema = documentSchema.extend({
  pages: attachmentsSchema.min(1, 'Add at least one page').max(MAX_SCAN_PAGE_COUNT, SCAN_LIMIT_MESSAGE),
});

/** @throws {AppError} If one more page would exceed MAX_SCAN_PAGE_COUNT. */
export function assertBelowPageLimit(pages) {
  if (pages.length < MAX_SCAN_PAGE_COUNT) return;
  throw new AppError(`pages.length must be below ${MAX_SCAN_PAGE_COUNT}, received ${pages.length}`, {
    userMessage: `${SCAN_LIMIT_MESSAGE} Save this one, and scan the rest as a second document.`,
  });
}

/** Each box takes its height from the page width, because viewport units do not follow the sheet when iOS prints. */
function buildScanHtml(title, base64Images, isLandscape) {
  const { width, height } = getPaperSize(isLandscape);
  const boxStyle = `padding-top: ${(SHEET_FILL_PERCENT * height) / width}%`;
  return buildHtmlDocument({
    title,
    head: html`<style>
      div {
        position: relative;
        overflow: hidden;
        break-inside: avoid;
      }
      div + div {
        break-before: page;
      }
      img {
        position: absolute;
        top: 0;
        left: 0;
        width: 100%;
        height: 100%;
        object-fit: contain;
      }
    </style>`,
    body: base64Images.map(
      (base64) => html`<div style="${boxStyle}"><img src="data:image/jpeg;base64,${base64}" /></div>`,
    ),
  });
}

async function readScaledImage(deps, page, pageNumber) {
  const image = await deps.imageProcessor
    .renderJpeg(getMediaUri(deps, page.path), { maxEdgePx: SCAN_PAGE_MAX_EDGE_PX })
    .catch((cause) => {
      throw new AppError(`renderJpeg failed for ${page.path}`, {
        userMessage: `Page ${pageNumber} could not be read. Retake or remove it.`,
        cause,
      });
    });
  try {
    return await deps.files.readBase64(image.uri);
  } finally {
    await deps.files.remove(image.uri);
  }
}

async function assertPageCount(session, uri, expectedPageCount) {
  const userMessage = 'The PDF did not come out right. Your pages are still here, so please try again.';
  try {
    const { pageCount } = await session.openDocument(uri);
    if (pageCount === expectedPageCount) return;
    throw new AppError(`${uri} has ${pageCount} pages, expected ${expectedPageCount}`, { userMessage });
  } catch (error) {
    if (!(error instanceof PdfReadError)) throw error;
    // A phone whose WebView is too old to run pdf.js can still print, and must be able to keep its scans.
    if (error.reason !== 'unsupported') throw new AppError(error.message, { userMessage, cause: error });
  }
}

/**
 * Prints one page per picture, and resolves to the PDF as an attachment of the draft of route.
 * @param session A result of createPdfSession, which confirms the page count.
 * @param task `{ reportProgress, signal }` of runLongTask.
 */
export async function printScan(deps, session, { route, title, pages }, { reportProgress, signal } = {}) {
  const totalCount = pages.length + 1;
  const base64Images = [];
  for (const [index, page] of pages.entries()) {
    reportProgress?.({ completedCount: index, totalCount, label: `Page ${index + 1} of ${pages.length}` });
    base64Images.push(await readScaledImage(deps, page, index + 1));
    assertNotCancelled(signal);
  }
  reportProgress?.({ completedCount: pages.length, totalCount, label: 'Joining the pages' });

  const isLandscape = pages.filter((page) => page.width > page.height).length > pages.length / 2;
  const uri = await deps.printer.printToFile({ html: buildScanHtml(title, base64Images, isLandscape), isLandscape });
  try {
    await assertPageCount(session, uri, pages.length);
    assertNotCancelled(signal);
    return await importPdf(deps, { uri, fileName: buildFileName(title, 'pdf') }, (attachment) =>
      addDraftAttachment(deps, route, 'printedFiles', attachment),
    );
  } finally {
    await deps.files.remove(uri);
  }
}

/** Inserts the document of a scan. fields holds the values of scanSchema and file, a result of printScan. */
export function createScannedDocument(deps, { file, pages, ...fields }) {
  return runTransaction(deps, async (deps) => {
    const row = await insertDocument(deps, fields, { pageCount: pages.length, textStatus: 'Empty' });
    await saveAttachments(deps, { documentId: row.id }, [file]);
    return row;
  });
}
