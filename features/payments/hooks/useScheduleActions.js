// The menu of a schedule's page, and the change of a due date.
import { useNavigation } from '@react-navigation/native';
import { confirmAction, confirmDeletion, pickDate } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { formatRupees } from '../../../utils/money';
import { openActionMenu } from '../components/actionMenu';
import { settleSchedule } from '../services/adjustmentService';
import { setInstallmentDueDate } from '../services/installmentService';
import { deleteSchedule } from '../services/scheduleService';

function describeSettlement({ pendingPaise, excessPaise }) {
  return pendingPaise > 0
    ? `The remaining ${formatRupees(pendingPaise)} comes off the total, so nothing more is owed. No payment is recorded.`
    : `The vendor keeps the extra ${formatRupees(excessPaise)}, which is added to the total.`;
}

/** Returns `{ openMenu, moveDueDate }` for schedule, a result of getSchedule. */
export default function useScheduleActions(schedule, isCompleted) {
  const deps = useDeps();
  const navigation = useNavigation();
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId: schedule.houseId, ...params });
  const openAdjustment = (isDeduction) => openRoute(ROUTES.adjustmentForm, { scheduleId: schedule.id, isDeduction });

  async function confirmSettlement() {
    if (
      await confirmAction({ title: 'Settle in full?', message: describeSettlement(schedule), confirmLabel: 'Settle' })
    ) {
      await settleSchedule(deps, schedule.id);
    }
  }

  async function confirmRemoval(noun) {
    const message = 'Its installments and changes to the total go with it. What you paid stays in Expenses.';
    if (!(await confirmDeletion({ title: `Delete this ${noun}?`, message }))) return;
    await deleteSchedule(deps, schedule.id);
    navigation.goBack();
  }

  function openMenu() {
    const { id: scheduleId, contactId, kind, title, installments, pendingPaise, excessPaise } = schedule;
    const isContract = kind === 'Contract';
    const noun = isContract ? 'contract' : 'account';
    const isSettleable = pendingPaise > 0 || (excessPaise > 0 && !isCompleted);
    const isDeletable = !isCompleted && (isContract || installments.length === 0);
    const editActions = [
      {
        label: isContract ? 'Add extra work' : 'Add a charge',
        icon: 'add-circle-outline',
        run: () => openAdjustment(false),
      },
      {
        label: isContract ? 'Add a deduction' : 'Add a return or discount',
        icon: 'remove-circle-outline',
        run: () => openAdjustment(true),
      },
      {
        label: 'Link expenses',
        icon: 'link-outline',
        run: () => openRoute(ROUTES.expenseLinking, { contactId, scheduleId }),
      },
    ];
    return openActionMenu(title, [
      { label: 'Vendor statement', icon: 'reader-outline', run: () => openRoute(ROUTES.contactDetail, { contactId }) },
      ...(isCompleted ? [] : editActions),
      isSettleable && { label: 'Settle in full', icon: 'checkmark-done-outline', run: confirmSettlement },
      isDeletable && {
        label: `Delete ${noun}`,
        icon: 'trash-outline',
        tone: 'danger',
        run: () => confirmRemoval(noun),
      },
    ]);
  }

  async function moveDueDate({ id, dueDate }) {
    const pickedDate = await pickDate({ title: 'Due date', date: dueDate, isOptional: true });
    if (pickedDate !== undefined) await setInstallmentDueDate(deps, id, pickedDate);
  }

  return { openMenu, moveDueDate };
}
