// The dashboard's main card: spent and owed against the budget, followed by a warning from 90%.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Legend from '../../../components/common/Legend';
import Notice from '../../../components/common/Notice';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import StatRow from '../../../components/common/StatRow';
import { COLORS } from '../../../constants/theme';
import { useSummaryFormatter } from '../../../hooks/usePreferences';
import { BUDGET_LEVEL_STYLES } from '../constants';
import { describeBudgetLevel, formatCostPerSqft, getBudgetLevel } from '../services/budgetUsage';

/** @param props.summary The result of getBudgetSummary. */
export default function BudgetHero({ budgetPaise, summary }) {
  const formatSummary = useSummaryFormatter();
  const { spentPaise, owedPaise, costPerSqftPaise, percentUsed } = summary;
  const { navyColor, navyTone, tone } = BUDGET_LEVEL_STYLES[getBudgetLevel(spentPaise, budgetPaise)];
  const warning = describeBudgetLevel(spentPaise, budgetPaise);
  const hasBudget = percentUsed !== null;
  const leftPaise = budgetPaise - spentPaise - owedPaise;
  const segments = [
    { value: spentPaise, color: navyColor },
    { value: owedPaise, color: COLORS.accentBorder },
  ];

  return (
    <>
      <Card isHero role="group" aria-label="Budget">
        <Column>
          <Row isSpread>
            <Legend label="Spent" color={hasBudget ? navyColor : undefined} isOnNavy />
            <AppText variant="caption" tone={navyTone}>
              {hasBudget ? `${percentUsed}% used` : 'No budget set'}
            </AppText>
          </Row>
          <Row isWrapping style={styles.baseline}>
            <AppText variant="hero" tone="onNavy">
              {formatSummary(spentPaise)}
            </AppText>
            {hasBudget && (
              <AppText variant="small" tone="onNavyMuted">
                of {formatSummary(budgetPaise)}
              </AppText>
            )}
          </Row>
        </Column>
        {hasBudget && <ProgressBar segments={segments} total={budgetPaise} isOnNavy />}
        <StatRow
          isOnNavy
          stats={[
            { label: 'Cost per sq ft', value: formatCostPerSqft(costPerSqftPaise) },
            {
              label: 'Still owed',
              value: formatSummary(owedPaise),
              swatchColor: hasBudget ? COLORS.accentBorder : undefined,
            },
            hasBudget && {
              label: 'Left after dues',
              value: formatSummary(leftPaise),
              tone: leftPaise < 0 ? 'onNavyDanger' : 'onNavy',
              swatchColor: COLORS.navyTrack,
            },
          ]}
        />
      </Card>
      {warning && <Notice tone={tone} message={warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
});
