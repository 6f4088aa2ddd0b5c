// Adds, repeats, edits or shows a bill. On a Completed house it edits only a payment that was recorded there.
import RecordForm from '../../components/forms/RecordForm';
import { confirmDeletion } from '../../components/overlays/dialogs';
import { ROUTES } from '../../constants/routes';
import { showToast } from '../../contexts/overlays';
import { deleteExpense, findExpense } from '../../features/expenses/services/expenseService';
import useHouse from '../../features/houses/hooks/useHouse';
import { buildDeliveryDeletion } from '../../features/materials/components/deliveryDeletion';
import DeliveryFootnote from '../../features/materials/components/DeliveryFootnote';
import ResultingBalance from '../../features/payments/components/ResultingBalance';
import { getResultingBalancePaise } from '../../features/payments/services/balanceChoices';
import {
  billEntrySchema,
  createBillEntry,
  getBillEntry,
  updateBillEntry,
} from '../../features/payments/services/billEntryService';
import useLiveQuery from '../../hooks/useLiveQuery';
import { formatRupees } from '../../utils/money';
import { resolveBalanceChoice, resolveCreditSplit, resolveDuplicate } from './balanceDialogs';
import ExpenseFields from './ExpenseFields';
import useVendorBalances from './useVendorBalances';

const DELETION_MESSAGE = 'Its bill photos, and every part of a split bill, go with it.';

function BalanceSummary({ expenseId }) {
  const { entry, balances } = useVendorBalances(expenseId);
  const balancePaise = getResultingBalancePaise(balances, entry);
  return balancePaise !== null && <ResultingBalance balancePaise={balancePaise} />;
}

/** @param record A result of createBillEntry. */
function describeSavedRecord({ amountPaise, purchaseDate }) {
  return `${formatRupees(amountPaise)} ${purchaseDate ? 'added to the vendor’s account, under Payments' : 'saved'}`;
}

export default function ExpenseFormScreen({ navigation, route }) {
  const { houseId, expenseId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);
  const storedExpense = useLiveQuery(findExpense, expenseId).data;
  const isCorrection = isCompleted && Boolean(storedExpense?.isAfterCompletion);
  const isReadOnly = isCompleted && !isCorrection;

  async function confirmSave(deps, values) {
    let entry = values;
    for (const resolveQuestion of [resolveBalanceChoice, resolveCreditSplit, resolveDuplicate]) {
      entry &&= await resolveQuestion(deps, entry, expenseId);
    }
    return entry;
  }

  async function getNextValues(deps, { date }, record) {
    showToast(describeSavedRecord(record));
    return { ...(await getBillEntry(deps, { houseId })), date };
  }

  // A purchase is not in the expense list, so a toast says where it is.
  function closeNewEntry(record) {
    if (record.purchaseDate) showToast(describeSavedRecord(record));
    navigation.goBack();
  }

  const editProps = {
    title: isReadOnly ? 'Expense' : 'Edit expense',
    onSave: (deps, entry) => updateBillEntry(deps, expenseId, entry),
    actions: [
      !isCompleted && {
        icon: 'repeat-outline',
        label: 'Repeat',
        onPress: () => navigation.replace(ROUTES.expenseForm, { houseId, repeatedExpenseId: expenseId }),
      },
    ],
    deletion: buildDeliveryDeletion(
      { expenseId },
      {
        label: 'Delete expense',
        confirm: () =>
          confirmDeletion({
            title: 'Delete this expense?',
            message: `${DELETION_MESSAGE}${storedExpense?.scheduleId ? ' It stops counting towards the vendor’s balance.' : ''}`,
          }),
        run: (deps) => deleteExpense(deps, expenseId),
      },
    ),
  };
  const addProps = { title: 'Add expense', onSave: createBillEntry, onSaved: closeNewEntry, getNextValues };

  return (
    <RecordForm
      {...(expenseId ? editProps : addProps)}
      subtitle={houseName}
      schema={billEntrySchema}
      loadValues={(deps) => getBillEntry(deps, route.params)}
      confirmSave={confirmSave}
      isReadOnly={isReadOnly}
      summary={<BalanceSummary expenseId={expenseId} />}
    >
      <ExpenseFields houseId={houseId} expenseId={expenseId} isCorrection={isCorrection} />
      {Boolean(expenseId) && <DeliveryFootnote expenseId={expenseId} />}
    </RecordForm>
  );
}
