// The total of the listed expenses, with a chart by month.
import AppText from '../../../components/common/AppText';
import BarChart from '../../../components/common/BarChart';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import { addCalendarMonths, formatMonth, formatMonthName } from '../../../utils/dates';
import { formatChartAmount, formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';

const MAX_CHART_MONTH_COUNT = 36;

/** Returns one bar per month up to the last month with expenses, including the months without any. */
function buildMonthBars(paiseByMonth) {
  const months = Object.keys(paiseByMonth).sort();
  const bars = [];
  let month = months.at(-1);
  while (month >= months[0] && bars.length < MAX_CHART_MONTH_COUNT) {
    const value = paiseByMonth[month] ?? 0;
    bars.unshift({
      key: month,
      label: month.endsWith('-01') ? `Jan ’${month.slice(2, 4)}` : formatMonthName(month),
      value,
      valueLabel: formatChartAmount(value),
      description: `${formatMonth(month)}: ${formatRupees(value)}`,
      isHighlighted: bars.length === 0,
    });
    month = addCalendarMonths(`${month}-01`, -1).slice(0, 7);
  }
  return bars;
}

/** @param props.totals The result of getExpenseTotals. */
export default function ExpenseSummaryCard({ totals, onOpenCategories }) {
  const bars = buildMonthBars(totals.paiseByMonth);
  return (
    <Card role="group" aria-label="Total">
      <Row isSpread isWrapping>
        <Column>
          <AppText variant="caption" tone="muted">
            Total · {formatCount(totals.billCount, 'expense')}
          </AppText>
          <AppText variant="hero">{formatRupees(totals.totalPaise)}</AppText>
        </Column>
        <Button variant="link" isCompact label="By category" onPress={onOpenCategories} />
      </Row>
      {bars.length > 1 && <BarChart label="Spending by month" bars={bars} />}
    </Card>
  );
}
