// Imports, edits and deletes documents. They stay editable whatever the status of their house.
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PDF_PAGE_COUNT } from '../../../constants/limits';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { importPdf } from '../../../services/attachments/mediaImport';
import { insertRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { PdfReadError } from '../../../services/pdf/pdfSession';
import { AppError } from '../../../utils/errors';
import { formatCount } from '../../../utils/numbers';
import { buildSearchText } from '../../../utils/text';
import { buildNameSchema, buildOptionSchema, idSchema, parseFields } from '../../../utils/validation';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { getHouse } from '../../houses/services/houseService';
import { DOCUMENT_TYPES } from '../constants';

export const documentSchema = z.object({
  houseId: idSchema,
  type: buildOptionSchema(DOCUMENT_TYPES, 'Choose what kind of paper this is'),
  title: buildNameSchema('Enter a title, like Sale deed, Plot 27'),
});

export const documentRecord = defineHouseRecord({
  table: 'documents',
  schema: documentSchema,
  assertWritable: getHouse,
  searchFields: ['title'],
});

export const deleteDocument = documentRecord.remove;

/**
 * Inserts the row of a new document. Needs the deps of the transaction that also attaches its file.
 * @param textState `{ pageCount, textStatus }`.
 */
export async function insertDocument(deps, fields, textState) {
  const values = parseFields(documentSchema, fields);
  await getHouse(deps, values.houseId);
  return insertRecord(deps, 'documents', {
    ...values,
    ...textState,
    searchText: buildSearchText(values.title),
    addedAt: deps.clock.getCurrentTime().toISOString(),
  });
}

/** Returns the `{ title, type }` that fileName suggests. */
export function describeFileName(fileName) {
  const baseName = fileName.replace(/\.pdf$/i, '').trim();
  const title = baseName.slice(0, MAX_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '') || 'Document';
  const words = ` ${buildSearchText(title.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[^\p{L}\p{M}]+/gu, ' '))} `;
  const type = DOCUMENT_TYPES.find(({ synonyms }) => synonyms.some((synonym) => words.includes(` ${synonym} `)));
  return { title, type: type?.key ?? 'Other' };
}

async function readTextState(session, uri) {
  try {
    const { isLocked, pageCount = null } = await session.openDocument(uri);
    return { pageCount, textStatus: isLocked ? 'Locked' : 'Pending' };
  } catch (error) {
    if (!(error instanceof PdfReadError)) throw error;
    // The file is kept. Extraction tries it in a new session and records the outcome.
    return { pageCount: null, textStatus: 'Pending' };
  }
}

/**
 * Stores a picked PDF as a document whose text is still to be extracted, and resolves to its row.
 * @param session A result of createPdfSession, which counts the pages.
 * @param source `{ houseId, uri, fileName, type }`. Without type, fileName decides it.
 * @throws {AppError} If the file is not a PDF, or exceeds MAX_PDF_BYTES or MAX_PDF_PAGE_COUNT.
 */
export function importDocument(deps, session, { houseId, uri, fileName, type }) {
  return importPdf(deps, { uri, fileName }, async (attachment) => {
    const textState = await readTextState(session, getMediaUri(deps, attachment.path));
    if (textState.pageCount > MAX_PDF_PAGE_COUNT) {
      throw new AppError(`pageCount must be at most ${MAX_PDF_PAGE_COUNT}, received ${textState.pageCount}`, {
        userMessage: `“${fileName}” is too long. A PDF can have at most ${formatCount(MAX_PDF_PAGE_COUNT, 'page')}.`,
      });
    }
    const suggestion = describeFileName(fileName);
    return runTransaction(deps, async (deps) => {
      const row = await insertDocument(deps, { ...suggestion, houseId, type: type ?? suggestion.type }, textState);
      await insertRecord(deps, 'attachments', { ...attachment, documentId: row.id });
      return row;
    });
  });
}
