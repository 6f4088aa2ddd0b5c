// Deleting either half of a delivery asks about the other.
import { showDialog } from '../../../components/overlays/dialogs';
import { formatRupees } from '../../../utils/money';
import { findDelivery } from '../services/deliveryQueries';
import { deleteDelivery } from '../services/deliveryService';
import { formatStockQuantity } from '../services/materialText';

function pickDeletionScope({ payment, name, qty, unit, billPaise }, isStockHalf) {
  const noun = payment === 'Now' ? 'expense' : 'purchase';
  const paymentsText = payment === 'Later' ? ' Payments stay on the supplier’s account.' : '';
  return showDialog({
    title: isStockHalf ? `Delete its ${noun} too?` : 'Delete its delivery too?',
    message: `The ${formatRupees(billPaise)} ${noun} is for a delivery that added ${formatStockQuantity(qty, unit)} to ${name}.${paymentsText}`,
    actions: [
      { label: 'Keep both' },
      isStockHalf
        ? { key: 'Stock', label: 'Delete only the delivery' }
        : { key: 'Bill', label: `Delete only the ${noun}` },
      { key: 'Both', label: 'Delete both', variant: 'danger' },
    ],
  });
}

/**
 * Returns the `deletion` prop of RecordForm for a record that may be one half of a delivery.
 * @param source `{ moveId }`, `{ expenseId }` or `{ purchaseId }`.
 * @param deletion Applies if the record has no other half.
 */
export function buildDeliveryDeletion(source, deletion) {
  return {
    ...deletion,
    async confirm(deps) {
      const delivery = await findDelivery(deps, source);
      if (!delivery || delivery.payment === 'None') return deletion.confirm(deps);
      const scope = await pickDeletionScope(delivery, Boolean(source.moveId));
      return scope && { moveId: delivery.moveId, scope };
    },
    run: (deps, answer) =>
      answer.scope ? deleteDelivery(deps, answer.moveId, answer.scope) : deletion.run(deps, answer),
  };
}
