// Turns a budget plan into the category budgets of the chosen house.
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { confirmAction } from '../../../components/overlays/dialogs';
import { SIZES, SPACING } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import PlanGapNotice from '../../budget/components/PlanGapNotice';
import { getCategoryBudgets } from '../../budget/services/categoryBudgetService';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { applyBudgetPlan } from '../services/planService';
import CompletedHouseNotice from './CompletedHouseNotice';
import FigureRow from './FigureRow';

// The list scrolls by itself, so that the dialog's buttons stay in view.
function PlanComparison({ house, totalPaise, categoryRows, currentPaiseByCategory }) {
  const figures = categoryRows.map(({ category, amountPaise }) => ({
    label: findOption(EXPENSE_CATEGORIES, category).label,
    value: formatRupees(amountPaise),
    caption: currentPaiseByCategory[category] && `Replaces ${formatRupees(currentPaiseByCategory[category])}`,
  }));
  return (
    <>
      <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={styles.list}>
        {figures.map((figure) => (
          <FigureRow key={figure.label} figure={figure} />
        ))}
      </ScrollView>
      {house.budgetPaise === 0 && (
        <Notice message={`The house has no budget yet, so it gets ${formatRupees(totalPaise)}.`} />
      )}
      <PlanGapNotice plannedPaise={totalPaise} budgetPaise={house.budgetPaise} />
    </>
  );
}

export default function CategoryBudgetActions({ house, inputs, outputs: { categoryRows } }) {
  const deps = useDeps();

  async function applyPlan() {
    const currentPaiseByCategory = await getCategoryBudgets(deps, house.id);
    const hasPlan = Object.values(currentPaiseByCategory).some(Boolean);
    const isConfirmed = await confirmAction({
      title: `${hasPlan ? 'Replace' : 'Set'} the category budgets of ${house.name}?`,
      content: (
        <PlanComparison
          house={house}
          totalPaise={inputs.totalBudgetPaise}
          categoryRows={categoryRows}
          currentPaiseByCategory={currentPaiseByCategory}
        />
      ),
      confirmLabel: hasPlan ? 'Replace' : 'Set budgets',
    });
    if (!isConfirmed) return;
    await applyBudgetPlan(deps, house.id, categoryRows);
    showToast('Category budgets saved');
  }

  if (!house) return <Notice message="Once you add or choose a house, this split can become its category budgets." />;
  if (house.status === 'Completed') return <CompletedHouseNotice house={house} />;
  return <Button icon="pie-chart-outline" label="Use as category budgets" onPress={applyPlan} />;
}

const styles = StyleSheet.create({
  list: { maxHeight: 2 * SIZES.chart, marginHorizontal: -SPACING.lg },
});
