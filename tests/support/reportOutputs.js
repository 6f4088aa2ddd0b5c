// Reads the outputs of a report in Jest. Each function takes deps and the request of buildReport.
import Papa from 'papaparse';
import { listPdfParts } from '../../features/reports/services/pdf/pdfParts';
import { writeReportCsv, writeReportPdf } from '../../features/reports/services/reportFiles';
import { buildReport } from '../../features/reports/services/reportService';
import { getFileName } from '../../utils/paths';
import { writeCacheFile } from './testDeps';

async function readTextFile(deps, { uri }) {
  return { fileName: getFileName(uri), text: Buffer.from(await deps.files.readBytes(uri)).toString() };
}

/** Returns `{ rows, lastRow }`, with each row's cells by column title. rows excludes lastRow. */
function toRecords([titles, ...cellLists]) {
  const rows = cellLists.map((cells) => Object.fromEntries(titles.map((title, index) => [title, cells[index]])));
  return { rows: rows.slice(0, -1), lastRow: rows.at(-1) };
}

function parseHtmlRow([rowMarkup]) {
  return [...rowMarkup.matchAll(/<t[dh]\b([^>]*)>(.*?)<\/t[dh]>/gs)].flatMap(([, attributes, content]) => {
    const columnSpan = Number(/colspan="(\d+)"/.exec(attributes)?.[1] ?? 1);
    return [content.replace(/<[^>]*>/g, ' ').trim(), ...Array(columnSpan - 1).fill('')];
  });
}

/** Resolves to `{ fileName, text, rows, lastRow }`. */
export async function readReportCsv(deps, request) {
  const file = await readTextFile(deps, await writeReportCsv(deps, await buildReport(deps, request)));
  return {
    ...file,
    ...toRecords(Papa.parse(file.text, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data),
  };
}

/** Resolves to the same for each PDF part, from a printer that stores its HTML unchanged. */
export async function readReportPdfs(deps, request) {
  const printer = { printToFile: ({ html }) => writeCacheFile(deps, html) };
  const report = await buildReport(deps, request);
  return Promise.all(
    listPdfParts(report).map(async (part) => {
      const file = await readTextFile(deps, await writeReportPdf({ ...deps, printer }, report, part));
      return { ...file, ...toRecords([...file.text.matchAll(/<tr>.*?<\/tr>/gs)].map(parseHtmlRow)) };
    }),
  );
}
