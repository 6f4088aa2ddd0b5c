// Turns a budget plan into the category budgets of the chosen house.
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { confirmAction } from '../../../components/overlays/dialogs';
import { SIZES } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import PlanGapNotice from '../../budget/components/PlanGapNotice';
import { getCategoryBudgets } from '../../budget/services/categoryBudgetService';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { applyBudgetPlan } from '../services/planService';
import AmountTable from './AmountTable';
import CompletedHouseNotice from './CompletedHouseNotice';

const HEADERS = ['Category', 'Now', 'New'];

// The table scrolls by itself, so that the dialog's buttons stay in view.
function PlanComparison({ house, totalPaise, categoryRows, currentPaiseByCategory }) {
  const rows = categoryRows.map(({ category, amountPaise }) => {
    const { label, shortLabel = label } = findOption(EXPENSE_CATEGORIES, category);
    return [
      shortLabel,
      ...[currentPaiseByCategory[category], amountPaise].map((paise) => (paise ? formatRupees(paise) : 'None')),
    ];
  });
  return (
    <>
      <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={styles.table}>
        <AmountTable label="Category budgets" headers={HEADERS} rows={rows} labelFlex={1} />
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
  table: { maxHeight: 2 * SIZES.chart },
});
