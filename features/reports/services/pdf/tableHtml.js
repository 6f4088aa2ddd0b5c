// The table of a report's PDF.
import { formatDate } from '../../../../utils/dates';
import { html } from '../../../../utils/html';
import { formatAmount } from '../../../../utils/money';
import { formatNumber } from '../../../../utils/numbers';
import { formatQuantityNumber } from '../../../materials/services/materialText';
import { getPhotoTitle } from '../../../photos/services/photoText';

// Longer text goes below its row at full width, because in a narrow cell it could be taller than a page.
const MAX_CELL_CHARACTER_COUNT = 400;
const MAX_CELL_LINE_COUNT = 20;

const VALUE_FORMATTERS = {
  date: formatDate,
  money: (paise) => `${formatAmount(paise)}${paise % 100 === 0 ? '.00' : ''}`,
  number: formatQuantityNumber,
  percent: (rate) => `${formatNumber(rate)}%`,
};

function isLongText(value) {
  if (typeof value !== 'string') return false;
  if (value.length > MAX_CELL_CHARACTER_COUNT) return true;
  return value.includes('\n') && value.split('\n').length > MAX_CELL_LINE_COUNT;
}

function renderCell({ key, type }, row) {
  const value = row[key] ?? null;
  if (value === null) return html`<td></td>`;
  if (type === 'status') return html`<td class="status" data-status="${value}">${value}</td>`;
  if (type === 'text' && isLongText(value)) return html`<td class="muted">See below</td>`;
  return html`<td class="${type}">${VALUE_FORMATTERS[type]?.(value) ?? value}</td>`;
}

/** Returns renderCell for column, with a cache by value, because most columns repeat a few values. */
function createCellRenderer(column) {
  const cellsByValue = new Map();
  return (row) => {
    const value = row[column.key];
    if (!cellsByValue.has(value)) cellsByValue.set(value, renderCell(column, row));
    return cellsByValue.get(value);
  };
}

function renderPhoto(photo, dataUri) {
  return html`<figure>
    <img src="${dataUri}" alt="" />
    <figcaption>${getPhotoTitle(photo)}</figcaption>
  </figure>`;
}

/** Each row has its own tbody, which keeps it on one page with its long text and photos. */
function renderRow(row, { columns, cellRenderers, thumbnails }) {
  const details = [
    ...columns
      .filter(({ key, type }) => type === 'text' && isLongText(row[key]))
      .map(({ key, label }) => html`<p><span class="muted">${label}:</span> ${row[key].replace(/\n+/g, ' / ')}</p>`),
    ...(row.photos ?? [])
      .filter(({ id }) => thumbnails.has(id))
      .map((photo) => renderPhoto(photo, thumbnails.get(photo.id))),
  ];
  const detailRow =
    details.length > 0 &&
    html`<tr>
      <td></td>
      <td class="details" colspan="${columns.length - 1}">${details}</td>
    </tr>`;
  return html`<tbody>
    <tr>
      ${cellRenderers.map((renderRowCell) => renderRowCell(row))}
    </tr>
    ${detailRow}
  </tbody>`;
}

/** A tfoot would repeat on every page. */
function renderTotals(columns, label, totals) {
  const labelSpan = columns.findIndex(({ key }) => key in totals);
  const cells = columns.slice(labelSpan).map((column) => renderCell(column, totals));
  return html`<tbody class="totals">
    <tr>
      <td colspan="${labelSpan}">${label}</td>
      ${cells}
    </tr>
  </tbody>`;
}

export function renderTable({ columns, totals }, { rows, openingTotals, closingTotals }, thumbnails) {
  const rowOptions = { columns, cellRenderers: columns.map(createCellRenderer), thumbnails };
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ type, label, asOfText }) => html`<th class="${type}">${label}<small>${asOfText}</small></th>`)}
      </tr>
    </thead>
    ${openingTotals && renderTotals(columns, 'Brought forward', openingTotals)}
    ${rows.map((row) => renderRow(row, rowOptions))}
    ${closingTotals ? renderTotals(columns, 'Carried forward', closingTotals) : renderTotals(columns, 'Total', totals)}
  </table>`;
}
