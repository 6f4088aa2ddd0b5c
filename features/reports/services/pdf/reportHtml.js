// The one PDF template of all reports.
import { COLORS } from '../../../../constants/theme';
import { formatDateBounds } from '../../../../utils/dateRanges';
import { formatDate } from '../../../../utils/dates';
import { buildHtmlDocument, html } from '../../../../utils/html';
import { joinDetails } from '../../../../utils/text';
import { renderChart } from './chartHtml';
import { FONT_FAMILIES, REPORT_STYLE } from './reportStyle';
import { renderTable } from './tableHtml';

/** Returns the style that puts text and the page number on each page, in a renderer that has page margin boxes. */
function renderFooterStyle(text) {
  const escapedText = [...text].map((character) => `\\${character.codePointAt(0).toString(16)}`).join('');
  return html`<style>
    @page {
      font: 7.5pt ${FONT_FAMILIES};
      color: ${COLORS.textMuted};
      @bottom-left {
        content: '${escapedText}';
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        padding-left: 12pt;
        white-space: nowrap;
      }
    }
  </style>`;
}

function renderDefinitions(className, entries) {
  const renderEntry = ({ label, asOfText, value }) =>
    html`<div>
      <dt>${label}<small>${asOfText}</small></dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="${className}">${entries.filter(Boolean).map(renderEntry)}</dl>`;
}

function renderPartNotice({ label, detail }) {
  return html`<p class="part"><b>${label}.</b> ${detail}. The figures above cover all parts.</p>`;
}

/**
 * Returns the document for `printer.printToFile`.
 * @param report A result of buildReport; part is an entry of listPdfParts(report).
 * @param thumbnails A Map from photo id to `data:` URI.
 */
export function buildReportHtml(report, part, thumbnails) {
  const { title, subject, scope, figures, notes, chart } = report;
  const periodText = scope.hasRange ? formatDateBounds(scope) : 'All dates';
  const documentTitle = joinDetails(title, subject, scope.house.name, periodText, part.label);
  const facts = [
    { label: 'House', value: joinDetails(scope.house.name, scope.house.city) },
    subject && { label: 'Vendor', value: subject },
    { label: 'Period', value: periodText },
    { label: 'Prepared on', value: formatDate(scope.today) },
  ];
  return buildHtmlDocument({
    title: documentTitle,
    head: [REPORT_STYLE, renderFooterStyle(documentTitle)],
    body: [
      html`<header class="spread">
        <h1>${title}</h1>
        <p class="brand">Plinthbook</p>
      </header>`,
      renderDefinitions('facts', facts),
      renderDefinitions('figures', figures),
      html`<p class="notes">${['From the owner’s records, in Indian rupees (₹).', ...notes].join(' ')}</p>`,
      part.label && renderPartNotice(part),
      renderTable(report, part, thumbnails),
      chart && renderChart(chart),
    ],
  });
}
