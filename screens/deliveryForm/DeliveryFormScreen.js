// Adds, edits or shows a delivery: its stock receipt and its bill.
import RecordForm from '../../components/forms/RecordForm';
import { confirmAction, confirmDeletion } from '../../components/overlays/dialogs';
import { showToast } from '../../contexts/overlays';
import useHouse from '../../features/houses/hooks/useHouse';
import { buildDeliveryDeletion } from '../../features/materials/components/deliveryDeletion';
import { resolveEarlyDelivery } from '../../features/materials/components/openingStockDialogs';
import {
  findDelivery,
  getDeliveryDefaults,
  getDeliveryFormValues,
} from '../../features/materials/services/deliveryQueries';
import { createDelivery, updateDelivery } from '../../features/materials/services/deliveryService';
import { getMaterial } from '../../features/materials/services/materialQueries';
import { deliverySchema } from '../../features/materials/services/materialSchemas';
import { formatStockQuantity } from '../../features/materials/services/materialText';
import { deleteStockMove } from '../../features/materials/services/stockMoveService';
import { formatRupees } from '../../utils/money';
import { resolveDuplicate } from '../expenseForm/balanceDialogs';
import DeliveryFields from './DeliveryFields';

function showStockToast({ name, stock, unit }) {
  showToast(`${name}: ${formatStockQuantity(stock, unit)} in stock`);
}

/** Resolves to true if delivery keeps its stored bill, or the owner agrees to replace it. */
async function confirmPaymentChange(deps, delivery, moveId) {
  const { payment, billPaise } = await findDelivery(deps, { moveId });
  if (payment === delivery.payment) return true;
  if (payment === 'None') return Boolean(await resolveDuplicate(deps, delivery));
  return confirmAction({
    title: 'Change how it is paid?',
    message:
      payment === 'Now'
        ? `Its ${formatRupees(billPaise)} expense comes off what you have spent.`
        : `Its ${formatRupees(billPaise)} purchase comes off the supplier’s account. Payments that you recorded for it stay there, and still count as spent.`,
    confirmLabel: 'Change it',
    cancelLabel: 'Go back',
  });
}

export default function DeliveryFormScreen({ navigation, route }) {
  const { houseId, materialId, moveId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);

  const addProps = {
    title: 'Add delivery',
    loadValues: (deps) => getDeliveryDefaults(deps, { houseId, materialId }),
    confirmSave: async (deps, delivery) =>
      (delivery.payment === 'None' || (await resolveDuplicate(deps, delivery))) && resolveEarlyDelivery(deps, delivery),
    onSave: async (deps, delivery) => getMaterial(deps, (await createDelivery(deps, delivery)).materialId),
    onSaved(material) {
      showStockToast(material);
      navigation.goBack();
    },
    async getNextValues(deps, { date, contactId, payment, isPaymentChosen, dueDate }, material) {
      showStockToast(material);
      const defaults = await getDeliveryDefaults(deps, { houseId, contactId });
      return { ...defaults, date, payment, isPaymentChosen, dueDate };
    },
  };
  const editProps = {
    title: isCompleted ? 'Delivery' : 'Edit delivery',
    loadValues: (deps) => getDeliveryFormValues(deps, moveId),
    confirmSave: async (deps, delivery) => (await confirmPaymentChange(deps, delivery, moveId)) && delivery,
    onSave: (deps, delivery) => updateDelivery(deps, moveId, delivery),
    deletion: buildDeliveryDeletion(
      { moveId },
      {
        label: 'Delete delivery',
        confirm: () =>
          confirmDeletion({
            title: 'Delete this delivery?',
            message: 'Its quantity comes off the stock, and its photos go with it.',
          }),
        run: (deps) => deleteStockMove(deps, moveId),
      },
    ),
  };

  return (
    <RecordForm
      {...(moveId ? editProps : addProps)}
      subtitle={houseName}
      schema={deliverySchema}
      isReadOnly={isCompleted}
    >
      <DeliveryFields houseId={houseId} isNew={!moveId} />
    </RecordForm>
  );
}
