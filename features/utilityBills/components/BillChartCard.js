// The amounts or the units of bills, by the month in which their period ends.
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import BarChart from '../../../components/common/BarChart';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { findOption } from '../../../utils/collections';
import { formatMonth, formatMonthName } from '../../../utils/dates';
import { formatChartAmount, formatRupees } from '../../../utils/money';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { UTILITY_TYPES } from '../constants';

const MEASURES = [
  { key: 'amountPaise', label: 'Amount', formatValue: formatRupees, formatLabel: formatChartAmount },
  {
    key: 'units',
    label: 'Units',
    formatValue: (units) => formatCount(units, 'unit'),
    formatLabel: (units) => formatNumber(units, 1),
  },
];

/** @param props The result of getBillChart. */
export default function BillChartCard({ periods, unitsType }) {
  const [measureKey, setMeasureKey] = useState('amountPaise');
  const { key, formatValue, formatLabel } = unitsType ? findOption(MEASURES, measureKey) : MEASURES[0];
  const title = key === 'units' ? `${findOption(UTILITY_TYPES, unitsType).label} used` : 'Billed';
  const bars = periods
    .filter((period) => period[key] !== null)
    .map(({ month, [key]: value }, index, measuredPeriods) => ({
      key: month,
      label: `${formatMonthName(month)}\n${month.slice(0, 4)}`,
      value,
      valueLabel: formatLabel(value),
      description: `${formatMonth(month)}: ${formatValue(value)}`,
      isHighlighted: index === measuredPeriods.length - 1,
    }));

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            By end of period
          </AppText>
        </Column>
        {unitsType && <SegmentedControl label="Chart" options={MEASURES} value={key} onChange={setMeasureKey} />}
      </Row>
      <BarChart label={`${title} by period`} bars={bars} />
    </Card>
  );
}
