// The yearly rows of a loan, as a chart and a table.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { SPACING } from '../../../constants/theme';
import { formatRupees, formatShortRupees, roundToRupee } from '../../../utils/money';
import { CRORE } from '../constants';
import AmountTable from './AmountTable';
import RepaymentChart from './RepaymentChart';

const HEADERS = ['Year', 'Principal', 'Interest', 'Balance'];
const COLLAPSED_ROW_COUNT = 10;

export default function RepaymentCard({ inputs, outputs: { yearlyRows } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const formatPaise = inputs.principalPaise >= CRORE ? formatShortRupees : formatRupees;
  const visibleRows = isExpanded ? yearlyRows : yearlyRows.slice(0, COLLAPSED_ROW_COUNT);

  function toCells({ year, principalPaise, prepaymentPaise, interestPaise, closingBalancePaise }) {
    const amountsPaise = [principalPaise + prepaymentPaise, interestPaise, closingBalancePaise];
    return [String(year), ...amountsPaise.map((paise) => formatPaise(roundToRupee(paise)))];
  }

  return (
    <Card isList>
      <RepaymentChart rows={yearlyRows} style={styles.chart} />
      <AmountTable label="Yearly breakdown" headers={HEADERS} rows={visibleRows.map(toCells)} />
      {visibleRows.length < yearlyRows.length && (
        <Button variant="link" label={`Show all ${yearlyRows.length} years`} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
