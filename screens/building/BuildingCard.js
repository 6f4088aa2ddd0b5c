// A house on the Building tab, with its spending against its budget.
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Column from '../../components/common/Column';
import Footnote from '../../components/common/Footnote';
import ProgressBar from '../../components/common/ProgressBar';
import Row from '../../components/common/Row';
import { BUDGET_LEVEL_STYLES } from '../../features/budget/constants';
import { describeBudgetLevel, describeRemainder, getBudgetLevel } from '../../features/budget/services/budgetUsage';
import HouseCard from '../../features/houses/components/HouseCard';
import { describeStockWarnings } from '../../features/materials/services/materialText';
import { useSummaryFormatter } from '../../hooks/usePreferences';
import { formatCount } from '../../utils/numbers';

export default function BuildingCard({ house, coverPath, budget, overdueCount, stockWarnings, onPress }) {
  const formatSummary = useSummaryFormatter();
  const { spentPaise, percentUsed } = budget;
  const { color, tone } = BUDGET_LEVEL_STYLES[getBudgetLevel(spentPaise, house.budgetPaise)];
  const warning = describeBudgetLevel(spentPaise, house.budgetPaise);
  const alerts = [
    overdueCount > 0 && {
      icon: 'alert-circle-outline',
      tone: 'danger',
      text: `${formatCount(overdueCount, 'payment')} overdue`,
    },
    stockWarnings.length > 0 && { icon: 'cube-outline', tone: 'secondary', text: describeStockWarnings(stockWarnings) },
    warning && { icon: 'warning-outline', tone, text: warning },
  ].filter(Boolean);

  return (
    <HouseCard
      house={house}
      coverPath={coverPath}
      onPress={onPress}
      footer={alerts.length > 0 && alerts.map((alert) => <Footnote key={alert.text} {...alert} />)}
    >
      <Row isSpread isWrapping>
        <Column>
          <AppText variant="caption" tone="muted">
            Spent
          </AppText>
          <AppText variant="title">{formatSummary(spentPaise)}</AppText>
        </Column>
        <Column gap="xs" style={styles.budget}>
          <AppText variant="caption" tone="muted">
            Budget
          </AppText>
          <AppText tone="secondary">{percentUsed === null ? 'Not set' : formatSummary(house.budgetPaise)}</AppText>
        </Column>
      </Row>
      {percentUsed !== null && (
        <>
          <ProgressBar segments={[{ value: spentPaise, color }]} total={house.budgetPaise} />
          <Row isSpread isWrapping>
            <AppText variant="label" tone={warning ? tone : 'default'}>
              {percentUsed}% used
            </AppText>
            <AppText variant="small" tone="muted">
              {describeRemainder(house.budgetPaise - spentPaise, formatSummary)}
            </AppText>
          </Row>
        </>
      )}
    </HouseCard>
  );
}

const styles = StyleSheet.create({
  budget: { flexGrow: 1, alignItems: 'flex-end' },
});
