// Principal, interest and any prepayment of each loan year, as stacked bars.
import { G, Line, Path } from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Legend from '../../../components/common/Legend';
import Row from '../../../components/common/Row';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { sumBy } from '../../../utils/collections';
import { formatChartAmount, formatShortAmount } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { LAKH } from '../constants';
import Drawing, { DRAWING_WIDTH, DrawingText } from './Drawing';

const SERIES = [
  { key: 'principalPaise', label: 'Principal', color: COLORS.accent },
  { key: 'interestPaise', label: 'Interest', color: COLORS.accentBorder },
  { key: 'prepaymentPaise', label: 'Prepayment', color: COLORS.navy },
];

const PLOT_LEFT = 48;
const PLOT_BOTTOM = SPACING.sm + SIZES.chart;
const BAR_WIDTH_RATIO = 0.72;
const MAX_INTERVAL_COUNT = 4;
const MAX_YEAR_LABEL_COUNT = 12;

const sumSeries = (row, series) => series.reduce((sum, { key }) => sum + row[key], 0);

/** Formats paise without trailing zeros: `₹50k`, `₹1.5L`. */
function formatTick(paise) {
  const amountText = paise >= LAKH ? formatShortAmount(paise) : formatChartAmount(paise);
  return `₹${amountText.replace(/[\d.]+/, Number)}`;
}

/** Returns 0 and the multiples of a round step, up to maxPaise. */
function listTicks(maxPaise) {
  const magnitude = 10 ** Math.floor(Math.log10(maxPaise / MAX_INTERVAL_COUNT));
  const stepPaise = magnitude * ([1, 2, 5].find((factor) => factor * magnitude * MAX_INTERVAL_COUNT >= maxPaise) ?? 10);
  return Array.from({ length: Math.floor(maxPaise / stepPaise) + 1 }, (_, index) => index * stepPaise);
}

export default function RepaymentChart({ rows, style }) {
  const maxPaise = Math.max(...rows.map((row) => sumSeries(row, SERIES)));
  const columnWidth = (DRAWING_WIDTH - PLOT_LEFT - SPACING.xs) / rows.length;
  const barWidth = Math.min(SIZES.touchTarget, columnWidth * BAR_WIDTH_RATIO);
  const toX = (year) => PLOT_LEFT + (year - 0.5) * columnWidth;
  const toY = (paise) => PLOT_BOTTOM - (SIZES.chart * paise) / maxPaise;
  const labelledRows = rows.filter(({ year }) => rows.length <= MAX_YEAR_LABEL_COUNT || year === 1 || year % 5 === 0);

  // One path for each series keeps a 30-year chart to three native views.
  function buildSeriesPath({ key }, seriesIndex) {
    const buildBar = (row) => {
      const basePaise = sumSeries(row, SERIES.slice(0, seriesIndex));
      return `M${toX(row.year) - barWidth / 2} ${toY(basePaise)}V${toY(basePaise + row[key])}h${barWidth}V${toY(basePaise)}z`;
    };
    return rows.map(buildBar).join('');
  }

  return (
    <Column gap="sm" style={style}>
      <Row isSpread isWrapping>
        <AppText variant="strong">Paid each year</AppText>
        <Row isWrapping>
          {SERIES.filter(({ key }) => sumBy(rows, key) > 0).map(({ key, label, color }) => (
            <Legend key={key} label={label} color={color} />
          ))}
        </Row>
      </Row>
      <Drawing
        label={`Principal and interest over ${formatCount(rows.length, 'year')}`}
        height={PLOT_BOTTOM + SIZES.icon}
      >
        {listTicks(maxPaise).map((paise) => (
          <G key={paise}>
            <Line x1={PLOT_LEFT} x2={DRAWING_WIDTH} y1={toY(paise)} y2={toY(paise)} stroke={COLORS.border} />
            <DrawingText x={PLOT_LEFT - SPACING.xs} y={toY(paise) + SPACING.xs} textAnchor="end">
              {formatTick(paise)}
            </DrawingText>
          </G>
        ))}
        {SERIES.map((series, index) => (
          <Path key={series.key} d={buildSeriesPath(series, index)} fill={series.color} />
        ))}
        {labelledRows.map(({ year }) => (
          <DrawingText key={year} x={toX(year)} y={PLOT_BOTTOM + SPACING.lg}>
            {String(year)}
          </DrawingText>
        ))}
      </Drawing>
    </Column>
  );
}
