// Demo documents with their extracted text. A usual house has 60 documents and 1,200 pages.
import { extendWordIndex } from '../../features/documents/services/pageText';
import { getMediaUri } from '../../services/attachments/mediaFiles';
import { PDF_MIME_TYPE } from '../../services/attachments/mediaImport';
import { createId, insertRecords } from '../../services/database/records';
import { sumBy } from '../../utils/collections';
import { buildSearchText } from '../../utils/text';
import { loadPdfLib } from '../loadPdfLib';
import { KEY_DOCUMENTS, ROUTINE_DOCUMENTS, generatePageTexts } from './documentTexts';

const USUAL_DOCUMENT_COUNT = 60;
const MEAN_PAGE_COUNT = 20;
const ESTIMATED_BYTES_PER_PAGE = 40_000;
const LINE_PATTERN = /\S.{0,72}(?=\s|$)/g;
const PLOT_OUTLINE =
  'M60 60H535V780H60Z M140 220L450 200L470 600L130 610Z M200 300H400V520H200Z M60 660H535 M60 710H535';

async function buildPdf(heading, pageTexts) {
  const { PDFDocument, StandardFonts } = loadPdfLib();
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const text of pageTexts) {
    const page = pdf.addPage();
    if (text === '') {
      page.drawSvgPath(PLOT_OUTLINE, { y: page.getHeight(), borderWidth: 2 });
    } else {
      page.drawText(heading, { font, x: 64, y: 760, size: 20 });
      page.drawText(text.match(LINE_PATTERN).join('\n'), { font, x: 64, y: 710, size: 14, lineHeight: 28 });
    }
  }
  return pdf.save({ objectsPerTick: Infinity });
}

async function generateContent({ random, hasMedia }, template) {
  const pageTexts = generatePageTexts(random, template);
  const bytes = hasMedia ? await buildPdf(template.title, pageTexts) : null;
  return { ...template, pageTexts, bytes, words: extendWordIndex('', pageTexts) };
}

/** Beyond USUAL_DOCUMENT_COUNT, documents repeat the content of earlier ones under a new title. */
async function generateContents(site) {
  const documentCount = Math.round(USUAL_DOCUMENT_COUNT * site.scale);
  const routineCount = documentCount - KEY_DOCUMENTS.length;
  const pageCount = Math.ceil((documentCount * MEAN_PAGE_COUNT - sumBy(KEY_DOCUMENTS, 'pageCount')) / routineCount);
  const contents = [];
  for (let index = 0; index < routineCount; index += 1) {
    const template = { ...ROUTINE_DOCUMENTS[index % ROUTINE_DOCUMENTS.length], pageCount };
    const content = contents[index - USUAL_DOCUMENT_COUNT] ?? (await generateContent(site, template));
    contents.push({ ...content, title: `${template.title} ${index + 1}` });
  }
  // A list shows the newest document of a type first.
  for (const template of [...KEY_DOCUMENTS].reverse()) contents.push(await generateContent(site, template));
  return contents;
}

export async function generateDocuments(deps, site) {
  const rowsByTable = { documents: [], attachments: [], documentPages: [], documentWords: [] };
  const contents = await generateContents(site);
  for (const [index, { type, title, pageCount, isDrawing, pageTexts, words, bytes }] of contents.entries()) {
    const documentId = createId();
    const path = `${documentId}.pdf`;
    const addedDate = site.dates[Math.floor((index * site.dates.length) / contents.length)];
    if (bytes) await deps.files.writeBytes(getMediaUri(deps, path), bytes);
    rowsByTable.documents.push({
      id: documentId,
      houseId: site.house.id,
      type,
      title,
      searchText: buildSearchText(title),
      addedAt: new Date(`${addedDate}T10:00`).toISOString(),
      pageCount,
      extractedPageCount: pageCount,
      textStatus: isDrawing ? 'Empty' : 'Ready',
    });
    const byteCount = bytes?.length ?? pageCount * ESTIMATED_BYTES_PER_PAGE;
    rowsByTable.attachments.push({ id: createId(), documentId, mimeType: PDF_MIME_TYPE, path, byteCount });
    if (isDrawing) continue;
    rowsByTable.documentPages.push(
      ...pageTexts.map((text, pageIndex) => ({ documentId, pageNumber: pageIndex + 1, text })),
    );
    rowsByTable.documentWords.push({ documentId, words });
  }
  for (const [table, rows] of Object.entries(rowsByTable)) await insertRecords(deps, table, rows);
}
