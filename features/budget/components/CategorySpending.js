// The largest categories of spending, with a link to the budget by category.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import { COLORS, SPACING } from '../../../constants/theme';
import { useSummaryFormatter } from '../../../hooks/usePreferences';
import { findOption } from '../../../utils/collections';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';

const TOP_CATEGORY_COUNT = 5;

/** @param props.categoryTotals The result of listCategoryTotals. */
export default function CategorySpending({ categoryTotals, onOpenBudget }) {
  const formatSummary = useSummaryFormatter();
  return (
    <Section
      title="Spending by category"
      detail={categoryTotals.length > TOP_CATEGORY_COUNT && `Top ${TOP_CATEGORY_COUNT}`}
    >
      <Card isList>
        <Column gap="md" style={styles.bars}>
          {categoryTotals.length === 0 && <AppText tone="secondary">Expenses add up here by category.</AppText>}
          {categoryTotals.slice(0, TOP_CATEGORY_COUNT).map(({ category, spentPaise }) => (
            <Column key={category} gap="xs">
              <Row>
                <AppText isFlexible>{findOption(EXPENSE_CATEGORIES, category).label}</AppText>
                <AppText variant="strong" isNumeric>
                  {formatSummary(spentPaise)}
                </AppText>
              </Row>
              <ProgressBar
                segments={[{ value: spentPaise, color: COLORS.accent }]}
                total={categoryTotals[0].spentPaise}
              />
            </Column>
          ))}
        </Column>
        <Button variant="link" label="Budget by category" onPress={onOpenBudget} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { padding: SPACING.lg },
});
