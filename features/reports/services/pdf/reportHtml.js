// The one PDF template of all reports.
import { formatDateBounds } from '../../../../utils/dateRanges';
import { formatDate } from '../../../../utils/dates';
import { buildHtmlDocument, html } from '../../../../utils/html';
import { joinDetails } from '../../../../utils/text';
import { renderChart } from './chartHtml';
import { REPORT_STYLE } from './reportStyle';
import { renderTable } from './tableHtml';

function renderDefinitions(className, entries) {
  const renderEntry = ({ label, value }) =>
    html`<div>
      <dt>${label}</dt>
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
  const facts = [
    { label: 'House', value: joinDetails(scope.house.name, scope.house.city) },
    subject && { label: 'Vendor', value: subject },
    { label: 'Period', value: scope.hasRange ? formatDateBounds(scope) : 'All dates' },
    { label: 'Prepared on', value: formatDate(scope.today) },
  ];
  return buildHtmlDocument({
    title: joinDetails(title, subject, scope.house.name, part.label),
    head: REPORT_STYLE,
    body: [
      html`<header class="spread">
        <h1>${title}</h1>
        <p class="brand">Plinthbook</p>
      </header>`,
      renderDefinitions('facts', facts),
      renderDefinitions('figures', figures),
      html`<p class="notes">${['Amounts are in Indian rupees (₹).', ...notes].join(' ')}</p>`,
      part.label && renderPartNotice(part),
      renderTable(report, part, thumbnails),
      chart && renderChart(chart),
    ],
  });
}
