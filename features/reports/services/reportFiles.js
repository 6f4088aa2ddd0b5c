// Writes a result of buildReport to a temporary file for the share sheet.
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { createExportUri } from '../../../services/exportFiles';
import { formatCsv } from '../../../utils/csv';
import { buildFileName } from '../../../utils/paths';
import { buildReportHtml } from './pdf/reportHtml';

const PAISE_PER_RUPEE = 100;
const PAGE_MARGIN_PT = 36;

/** The owner's names come last, because buildFileName truncates the end of a long name. */
function createReportUri(deps, { title, subject, scope }, extension, partLabel) {
  const rangeText = scope.hasRange ? `${scope.startDate} to ${scope.endDate}` : 'All dates';
  const baseName = [title, rangeText, partLabel, scope.house.name, subject].filter(Boolean).join(' - ');
  return createExportUri(deps, buildFileName(baseName, extension));
}

/** A generator, so that the cells of all rows are never in memory together. */
function* generateCsvRows({ columns, rows, totals }) {
  const toCells = (row) =>
    columns.map(({ key, type }) => (type === 'money' && row[key] ? row[key] / PAISE_PER_RUPEE : row[key]));
  yield columns.map(({ label, asOfText }) => (asOfText ? `${label} ${asOfText}` : label));
  for (const row of rows) yield toCells(row);
  yield ['Total', ...toCells(totals).slice(1)];
}

/** Resolves to `{ uri, mimeType }`. */
export async function writeReportCsv(deps, report) {
  const uri = createReportUri(deps, report, 'csv');
  await deps.files.writeBytes(uri, new TextEncoder().encode(formatCsv(generateCsvRows(report))));
  return { uri, mimeType: 'text/csv' };
}

/** Resolves to a Map from photo id to `data:` URI. A photo whose file is missing is counted but not pictured. */
async function readThumbnails(deps, rows) {
  const dataUris = new Map();
  for (const photo of rows.flatMap((row) => row.photos ?? [])) {
    const uri = getMediaUri(deps, photo.thumbnailPath);
    if ((await deps.files.getSize(uri)) === null) continue;
    dataUris.set(photo.id, `data:image/jpeg;base64,${await deps.files.readBase64(uri)}`);
  }
  return dataUris;
}

/**
 * Resolves to `{ uri, mimeType }`.
 * @param part An entry of listPdfParts(report).
 */
export async function writeReportPdf(deps, report, part) {
  const html = buildReportHtml(report, part, await readThumbnails(deps, part.rows));
  const printedUri = await deps.printer.printToFile({
    html,
    isLandscape: report.isLandscape,
    marginPt: PAGE_MARGIN_PT,
  });
  const uri = createReportUri(deps, report, 'pdf', part.label);
  await deps.files.move(printedUri, uri);
  return { uri, mimeType: 'application/pdf' };
}
