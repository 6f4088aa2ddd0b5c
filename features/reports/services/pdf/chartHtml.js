// The budget chart: for each category, a bar of spent and owed with a mark at the planned amount.
import { html } from '../../../../utils/html';
import { formatRupees } from '../../../../utils/money';

/** @param chart.bars A list of `{ label, plannedPaise, spentPaise, owedPaise }`; plannedPaise may be null. */
export function renderChart({ title, asOfText, bars }) {
  const maxPaise = Math.max(
    1,
    ...bars.flatMap((bar) => [bar.plannedPaise ?? 0, Math.max(0, bar.spentPaise) + bar.owedPaise]),
  );
  const toPercent = (paise) => ((Math.max(0, paise) / maxPaise) * 100).toFixed(2);
  const renderBar = ({ label, plannedPaise, spentPaise, owedPaise }) =>
    html`<div class="bar">
      <span class="barLabel">${label}</span>
      <span class="track">
        <i class="spent" style="width: ${toPercent(spentPaise)}%"></i>
        <i class="owed" style="width: ${toPercent(owedPaise)}%"></i>
        ${plannedPaise && html`<i class="planned" style="left: ${toPercent(plannedPaise)}%"></i>`}
      </span>
      <span class="barValue">${formatRupees(spentPaise)}</span>
    </div>`;

  return html`<section class="chart">
    <div class="spread">
      <h2>${title} ${asOfText}</h2>
      <p class="legend">
        <i class="spent"></i>Spent<i class="owed"></i>Still owed
        ${bars.some((bar) => bar.plannedPaise) && html`<i class="planned"></i>Planned`}
      </p>
    </div>
    ${bars.map(renderBar)}
  </section>`;
}
