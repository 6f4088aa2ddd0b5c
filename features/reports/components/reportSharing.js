// Makes a report and opens the share sheet.
import { pickOption, showMessage } from '../../../components/overlays/dialogs';
import { runLongTask } from '../../../contexts/longTask';
import { listPdfParts } from '../services/pdf/pdfParts';
import { writeReportCsv, writeReportPdf } from '../services/reportFiles';
import { buildReport, EmptyReportError } from '../services/reportService';

const REPORT_TASK = { title: 'Making the report' };

async function writeAndShareFile(deps, writeFile) {
  const { uri, mimeType } = await runLongTask(REPORT_TASK, writeFile);
  await deps.sharing.shareFile(uri, { mimeType });
}

/** The share sheet takes one file, so the parts are offered until the owner closes their list. */
async function sharePdfParts(deps, report) {
  const parts = listPdfParts(report);
  const sharePart = (part) => writeAndShareFile(deps, () => writeReportPdf(deps, report, part));
  if (parts.length === 1) return sharePart(parts[0]);

  const title = `This long report comes as ${parts.length} PDFs`;
  const options = parts.map(({ label, detail }, index) => ({ key: index, label, detail, icon: 'document-outline' }));
  let partIndex = await pickOption({ title, options });
  while (partIndex !== undefined) {
    await sharePart(parts[partIndex]);
    partIndex = await pickOption({ title, options, selectedKey: partIndex });
  }
}

/** @param request The request of buildReport, with format, a key of REPORT_FORMATS. */
export async function shareReport(deps, request) {
  try {
    const report = await runLongTask(REPORT_TASK, () => buildReport(deps, request));
    if (request.format === 'Pdf') await sharePdfParts(deps, report);
    else await writeAndShareFile(deps, () => writeReportCsv(deps, report));
  } catch (error) {
    if (!(error instanceof EmptyReportError)) throw error;
    await showMessage({ title: 'Nothing to report', message: error.userMessage });
  }
}
