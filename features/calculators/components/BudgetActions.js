// Turns a construction cost into the budget of the chosen house, or of a new one.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import StatRow from '../../../components/common/StatRow';
import { confirmAction } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import { formatRupees, roundToRupee } from '../../../utils/money';
import { roundHalfUp } from '../services/formulas/rounding';
import { applyHouseBudget } from '../services/planService';
import CompletedHouseNotice from './CompletedHouseNotice';

export default function BudgetActions({ house, inputs, outputs }) {
  const deps = useDeps();
  const navigation = useNavigation();
  const budgetPaise = roundToRupee(outputs.totalCostPaise);

  async function applyBudget() {
    const hasBudget = house.budgetPaise > 0;
    const stats = [
      { label: 'Budget now', value: hasBudget ? formatRupees(house.budgetPaise) : 'Not set' },
      { label: 'New budget', value: formatRupees(budgetPaise), tone: 'accent' },
    ];
    const isConfirmed = await confirmAction({
      title: `${hasBudget ? 'Replace' : 'Set'} the budget of ${house.name}?`,
      message: 'Its expenses and category budgets stay as they are.',
      content: <StatRow stats={stats} />,
      confirmLabel: hasBudget ? 'Replace' : 'Set budget',
    });
    if (!isConfirmed) return;
    await applyHouseBudget(deps, house.id, budgetPaise);
    showToast(`The budget is now ${formatRupees(budgetPaise)}`);
  }

  function openHouseForm() {
    const initialValues = { status: 'Planning', builtUpSqft: roundHalfUp(inputs.builtUpSqft, 2), budgetPaise };
    navigation.navigate(ROUTES.houseForm, { initialValues });
  }

  return (
    <Column gap="sm">
      {house?.status === 'Completed' ? (
        <CompletedHouseNotice house={house} />
      ) : (
        house && <Button icon="wallet-outline" label="Use as the budget" onPress={applyBudget} />
      )}
      <Button variant="secondary" icon="add" label="Start a new house from this" onPress={openHouseForm} />
    </Column>
  );
}
