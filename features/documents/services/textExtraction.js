// Extracts the text of imported documents. Each batch of pages is committed, so an interrupted run resumes after it.
import sql from 'sql-template-tag';
import { MAX_PDF_PAGE_COUNT } from '../../../constants/limits';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { insertRecords } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { PdfReadError } from '../../../services/pdf/pdfSession';
import { cleanPageText, extendWordIndex } from './pageText';

const BATCH_PAGE_COUNT = 20;

// A password is held only in memory, from the viewer's prompt until its document is extracted.
const passwordsByDocumentId = new Map();

/** Resolves to `{ id, extractedPageCount, path }` of the oldest document that waits for extraction, or to null. */
export function findPendingDocument(deps) {
  return deps.database.getFirst(sql`
    SELECT documents.id, extractedPageCount, path
    FROM documents CROSS JOIN attachments ON attachments.documentId = documents.id
    WHERE textStatus = 'Pending' ORDER BY documents.id LIMIT 1`);
}

/** Queues a Locked or Failed document again, after the viewer has opened it with password. */
export async function retryTextExtraction(deps, documentId, password) {
  await runTransaction(deps, async (deps) => {
    const { changes } = await deps.database.run(sql`
      UPDATE documents SET textStatus = 'Pending' WHERE id = ${documentId} AND textStatus IN ('Locked', 'Failed')`);
    if (changes > 0) passwordsByDocumentId.set(documentId, password);
  });
}

async function finishExtraction(deps, documentId, textStatus) {
  passwordsByDocumentId.delete(documentId);
  await runTransaction(deps, (deps) =>
    deps.database.run(sql`
      UPDATE documents SET textStatus = ${textStatus} WHERE id = ${documentId} AND textStatus = 'Pending'`),
  );
}

/** Stores pageTexts as the pages after startIndex. Resolves to false if a deletion or a restore changed the row. */
function savePageTexts(deps, { documentId, pageCount, startIndex, pageTexts }) {
  return runTransaction(deps, async (deps) => {
    const { changes } = await deps.database.run(sql`
      UPDATE documents SET pageCount = ${pageCount}, extractedPageCount = ${startIndex + pageTexts.length}
      WHERE id = ${documentId} AND extractedPageCount = ${startIndex}`);
    if (changes === 0) return false;

    const pages = pageTexts.map((text, index) => ({ documentId, pageNumber: startIndex + index + 1, text }));
    await insertRecords(
      deps,
      'documentPages',
      pages.filter((page) => page.text !== ''),
    );
    const wordIndex = await deps.database.getValue(
      sql`SELECT words FROM documentWords WHERE documentId = ${documentId}`,
    );
    await deps.database.run(sql`
      INSERT INTO documentWords (documentId, words) VALUES (${documentId}, ${extendWordIndex(wordIndex ?? '', pageTexts)})
      ON CONFLICT (documentId) DO UPDATE SET words = excluded.words`);
    return true;
  });
}

async function extractDocument(deps, session, { id: documentId, extractedPageCount, path }) {
  const password = passwordsByDocumentId.get(documentId);
  const { isLocked, pageCount } = await session.openDocument(getMediaUri(deps, path), password);
  if (isLocked) return finishExtraction(deps, documentId, 'Locked');
  // The page count of a protected PDF is unknown at import.
  if (pageCount > MAX_PDF_PAGE_COUNT) return finishExtraction(deps, documentId, 'Failed');

  for (let startIndex = extractedPageCount; startIndex < pageCount; startIndex += BATCH_PAGE_COUNT) {
    const pageTexts = [];
    for (let index = startIndex; index < Math.min(pageCount, startIndex + BATCH_PAGE_COUNT); index += 1) {
      pageTexts.push(cleanPageText(await session.readPageText(index + 1)));
    }
    if (!(await savePageTexts(deps, { documentId, pageCount, startIndex, pageTexts }))) return undefined;
  }
  const hasText = await deps.database.getValue(
    sql`SELECT 1 FROM documentPages WHERE documentId = ${documentId} LIMIT 1`,
  );
  return finishExtraction(deps, documentId, hasText ? 'Ready' : 'Empty');
}

/**
 * Extracts every pending document. A failure starts a new session; a second one at the same page makes it Failed.
 * @param runPdfTask Runs its callback with a new result of createPdfSession. It is not called if nothing is pending.
 */
export async function extractPendingDocuments(deps, runPdfTask) {
  const failedPositions = new Set();
  let pendingDocument = await findPendingDocument(deps);
  while (pendingDocument) {
    try {
      await runPdfTask(async (session) => {
        while (pendingDocument) {
          await extractDocument(deps, session, pendingDocument);
          pendingDocument = await findPendingDocument(deps);
        }
      });
    } catch (error) {
      if (!(error instanceof PdfReadError)) throw error;
      const position = `${pendingDocument.id}:${pendingDocument.extractedPageCount}`;
      if (failedPositions.has(position)) await finishExtraction(deps, pendingDocument.id, 'Failed');
      failedPositions.add(position);
      pendingDocument = await findPendingDocument(deps);
    }
  }
}
