// Adds, repeats, edits or shows a bill.
import RecordForm from '../../components/forms/RecordForm';
import { confirmAction, confirmDeletion } from '../../components/overlays/dialogs';
import { ROUTES } from '../../constants/routes';
import { showToast } from '../../contexts/overlays';
import { expenseSchema } from '../../features/expenses/services/expenseSchema';
import {
  createExpense,
  deleteExpense,
  getExpenseDefaults,
  getExpenseFormValues,
  getRepeatedExpenseValues,
  updateExpense,
} from '../../features/expenses/services/expenseService';
import { hasDuplicateExpense } from '../../features/expenses/services/expenseSuggestions';
import useHouse from '../../features/houses/hooks/useHouse';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import ExpenseFields from './ExpenseFields';

export default function ExpenseFormScreen({ navigation, route }) {
  const { houseId, expenseId, repeatedExpenseId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);

  function loadValues(deps) {
    if (expenseId) return getExpenseFormValues(deps, expenseId);
    return repeatedExpenseId ? getRepeatedExpenseValues(deps, repeatedExpenseId) : getExpenseDefaults(deps, houseId);
  }

  async function confirmSave(deps, bill) {
    if (!(await hasDuplicateExpense(deps, bill, expenseId))) return bill;
    const message = `${formatDate(bill.date)} already has an expense with the same amount and ${bill.contactId ? 'vendor' : 'no vendor'}.`;
    return (
      (await confirmAction({
        title: 'Already entered?',
        message,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Go back',
      })) && bill
    );
  }

  async function getNextValues(deps, { date }, expense) {
    showToast(`${formatRupees(expense.amountPaise)} saved`);
    return { ...(await getExpenseDefaults(deps, houseId)), date };
  }

  const editProps = {
    title: isCompleted ? 'Expense' : 'Edit expense',
    onSave: (deps, bill) => updateExpense(deps, expenseId, bill),
    actions: [
      {
        icon: 'repeat-outline',
        label: 'Repeat',
        onPress: () => navigation.replace(ROUTES.expenseForm, { houseId, repeatedExpenseId: expenseId }),
      },
    ],
    deletion: {
      label: 'Delete expense',
      confirm: () =>
        confirmDeletion({
          title: 'Delete this expense?',
          message: 'Its bill photos, and every part of a split bill, go with it.',
        }),
      run: (deps) => deleteExpense(deps, expenseId),
    },
  };
  const addProps = { title: 'Add expense', onSave: createExpense, getNextValues };

  return (
    <RecordForm
      {...(expenseId ? editProps : addProps)}
      subtitle={houseName}
      schema={expenseSchema}
      loadValues={loadValues}
      confirmSave={confirmSave}
      isReadOnly={isCompleted}
    >
      <ExpenseFields houseId={houseId} isNew={!expenseId} />
    </RecordForm>
  );
}
