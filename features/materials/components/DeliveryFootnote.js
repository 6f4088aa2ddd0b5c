// Names the delivery of a bill, if it has one. It takes expenseId or purchaseId.
import Footnote from '../../../components/common/Footnote';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findDelivery } from '../services/deliveryQueries';
import { formatStockQuantity } from '../services/materialText';

export default function DeliveryFootnote({ expenseId, purchaseId }) {
  const delivery = useLiveQuery(findDelivery, { expenseId, purchaseId }).data;
  if (!delivery) return null;
  const text = `For a delivery of ${delivery.name}, ${formatStockQuantity(delivery.qty, delivery.unit)}. Its rate follows this bill.`;
  return <Footnote icon="cube-outline" text={text} />;
}
