// Adds, edits or shows a purchase on a vendor's Credit account. An opening balance is one too.
import { useWatch } from 'react-hook-form';
import DateField from '../../components/forms/DateField';
import MoreSection from '../../components/forms/MoreSection';
import RecordForm from '../../components/forms/RecordForm';
import { confirmDeletion } from '../../components/overlays/dialogs';
import SplitSwitch from '../../features/expenses/components/SplitSwitch';
import useHouse from '../../features/houses/hooks/useHouse';
import { buildDeliveryDeletion } from '../../features/materials/components/deliveryDeletion';
import DeliveryFootnote from '../../features/materials/components/DeliveryFootnote';
import {
  createPurchase,
  deletePurchase,
  getPurchaseDefaults,
  getPurchaseFormValues,
  purchaseSchema,
  updatePurchase,
} from '../../features/payments/services/creditService';
import { resolveDuplicate } from './balanceDialogs';
import BillFields from './BillFields';

function PurchaseFields({ houseId, isNew }) {
  const isSplit = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  return (
    <>
      <BillFields houseId={houseId} isNew={isNew} isPayLater>
        <DateField name="dueDate" label="Due date" isOptional hint="This is owed, and not spent until you pay" />
      </BillFields>
      <MoreSection summary="Split" isInUse={isSplit}>
        <SplitSwitch />
      </MoreSection>
    </>
  );
}

export default function PurchaseFormScreen({ route }) {
  const { houseId, purchaseId, contactId = null } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);

  const addProps = {
    title: 'Add purchase on credit',
    loadValues: async (deps) => ({ ...(await getPurchaseDefaults(deps, houseId)), contactId }),
    confirmSave: resolveDuplicate,
    onSave: createPurchase,
  };
  const editProps = {
    title: isCompleted ? 'Purchase' : 'Edit purchase',
    loadValues: (deps) => getPurchaseFormValues(deps, purchaseId),
    onSave: (deps, purchase) => updatePurchase(deps, purchaseId, purchase),
    deletion: buildDeliveryDeletion(
      { purchaseId },
      {
        label: 'Delete purchase',
        confirm: () =>
          confirmDeletion({
            title: 'Delete this purchase?',
            message: 'Its bill photos go with it. Payments and returns stay on the vendor’s account.',
          }),
        run: (deps) => deletePurchase(deps, purchaseId),
      },
    ),
  };

  return (
    <RecordForm
      {...(purchaseId ? editProps : addProps)}
      subtitle={houseName}
      schema={purchaseSchema}
      isReadOnly={isCompleted}
    >
      <PurchaseFields houseId={houseId} isNew={!purchaseId} />
      {Boolean(purchaseId) && <DeliveryFootnote purchaseId={purchaseId} />}
    </RecordForm>
  );
}
