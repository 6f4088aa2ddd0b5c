// The style sheet of a report's PDF.
import { COLORS } from '../../../../constants/theme';
import { html } from '../../../../utils/html';

// For some Tamil text, the system fallback in Chromium on Linux picks a font that lacks its glyphs.
export const FONT_FAMILIES = 'sans-serif, Noto Sans Tamil, Noto Sans Devanagari';

export const REPORT_STYLE = html`<style>
  * {
    margin: 0;
    box-sizing: border-box;
  }
  body {
    font: 8.5pt/1.4 ${FONT_FAMILIES};
    font-variant-numeric: tabular-nums;
    color: ${COLORS.text};
  }
  header {
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid ${COLORS.navy};
  }
  h1 {
    font-size: 18pt;
  }
  h2 {
    font-size: 10pt;
    margin-bottom: 5pt;
  }
  dt,
  figcaption,
  .notes,
  .legend {
    font-size: 7.5pt;
    color: ${COLORS.textSecondary};
  }
  small {
    display: block;
    font-size: 7pt;
    font-weight: normal;
    white-space: nowrap;
  }
  .muted {
    color: ${COLORS.textMuted};
  }
  .spread {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
  }
  .brand {
    font-size: 11pt;
    font-weight: bold;
    color: ${COLORS.accent};
  }

  .facts {
    display: flex;
    margin: 8pt 0;
    font-size: 10pt;
  }
  .facts div {
    flex: auto;
    padding-right: 16pt;
    word-break: break-word;
  }
  .facts div:nth-last-child(-n + 2) {
    flex: none;
  }
  .facts div:last-child {
    padding: 0 0 0 8pt;
    text-align: right;
  }
  .figures {
    display: flex;
    flex-wrap: wrap;
    border: 0.75pt solid ${COLORS.border};
    border-radius: 4pt;
    background: ${COLORS.background};
  }
  .figures div {
    flex: 1;
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 7pt 9pt;
  }
  .figures dd {
    font-size: 11.5pt;
    font-weight: bold;
    white-space: nowrap;
  }
  .notes,
  .part {
    margin: 6pt 0 8pt;
  }

  table {
    width: 100%;
    border-spacing: 0;
  }
  thead {
    display: table-header-group;
  }
  tbody,
  tr,
  .chart {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2.25pt 5pt;
    text-align: left;
    vertical-align: baseline;
  }
  th {
    padding-block: 5pt;
    font-size: 8pt;
    vertical-align: bottom;
    color: ${COLORS.onNavy};
    background: ${COLORS.navy};
  }
  tr:last-child td {
    border-bottom: 0.75pt solid ${COLORS.border};
  }
  .money,
  .number,
  .percent {
    text-align: right;
  }
  td.money,
  td.number,
  td.date,
  td.status {
    white-space: nowrap;
  }
  td.text {
    min-width: 52pt;
    white-space: pre-line;
  }
  td.text,
  .details {
    word-break: break-word;
  }
  [data-status='Paid'] {
    color: ${COLORS.success};
  }
  [data-status='Overdue'] {
    font-weight: bold;
    color: ${COLORS.dangerText};
  }
  .totals {
    break-before: avoid;
  }
  .totals tr td {
    padding-block: 5pt;
    border-block: 0.75pt solid ${COLORS.navy};
    font-weight: bold;
    background: ${COLORS.surfaceMuted};
  }
  figure {
    display: inline-block;
    width: 112pt;
    margin-right: 6pt;
    vertical-align: top;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 84pt;
    border-radius: 3pt;
  }

  .chart {
    margin-top: 14pt;
  }
  .bar {
    display: flex;
    align-items: center;
    font-size: 7.5pt;
  }
  .barLabel {
    width: 100pt;
  }
  .barValue {
    width: 72pt;
    text-align: right;
  }
  .track {
    position: relative;
    display: flex;
    flex: 1;
    height: 6pt;
  }
  .spent {
    background: ${COLORS.accent};
  }
  .owed {
    background: ${COLORS.accentBorder};
  }
  .legend i {
    display: inline-block;
    width: 6pt;
    height: 6pt;
    margin: 0 3pt 0 10pt;
  }
  .chart .planned {
    width: 1.5pt;
    background: ${COLORS.navy};
  }
  .track .planned {
    position: absolute;
    top: -1.5pt;
    bottom: -1.5pt;
  }
</style>`;
