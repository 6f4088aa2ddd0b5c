// One category's spending against its planned amount.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { SPACING } from '../../../constants/theme';
import { formatRupees } from '../../../utils/money';
import { BUDGET_LEVEL_STYLES } from '../constants';
import { describeRemainder, getBudgetLevel } from '../services/budgetUsage';

/** @param props.row An entry of the `categories` of getCategoryBreakdown. */
export default function CategoryBudgetRow({ row: { label, spentPaise, plannedPaise, percentUsed }, onPress }) {
  const { color, tone } = BUDGET_LEVEL_STYLES[getBudgetLevel(spentPaise, plannedPaise)];
  const isPlanned = plannedPaise > 0;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <AppText variant="strong" isFlexible>
          {label}
        </AppText>
        <AppText variant="strong" isNumeric>
          {formatRupees(spentPaise)}
        </AppText>
      </Row>
      {isPlanned && <ProgressBar segments={[{ value: spentPaise, color }]} total={plannedPaise} />}
      <Row isSpread isWrapping>
        <AppText variant="caption" tone={tone}>
          {isPlanned ? `${percentUsed}% of ${formatRupees(plannedPaise)} planned` : 'Nothing planned'}
        </AppText>
        {isPlanned && (
          <AppText variant="caption" tone={tone}>
            {describeRemainder(plannedPaise - spentPaise)}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
