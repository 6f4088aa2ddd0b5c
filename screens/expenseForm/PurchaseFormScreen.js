// Adds, edits or shows a purchase on a vendor's Credit account. An opening balance is one too.
import { useWatch } from 'react-hook-form';
import Notice from '../../components/common/Notice';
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
import { findSettledDays } from '../../features/payments/services/wagePurchases';
import useLiveQuery from '../../hooks/useLiveQuery';
import { formatPeriod } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { resolveDuplicate } from './balanceDialogs';
import BillFields from './BillFields';

function describeSettledDays({ dayCount, startDate, endDate }) {
  return `${formatCount(dayCount, 'day')} (${formatPeriod(startDate, endDate)})`;
}

async function confirmPurchaseDeletion(deps, purchaseId) {
  const settledDays = await findSettledDays(deps, purchaseId);
  return confirmDeletion({
    title: 'Delete this purchase?',
    message: settledDays
      ? `The wages of ${describeSettledDays(settledDays)} return to the wage sheet, unsettled. What you paid is deducted when you settle again. Its bill photos are deleted.`
      : 'Its bill photos go with it. Payments and returns stay on the vendor’s account.',
  });
}

function PurchaseFields({ houseId, purchaseId }) {
  const settledDays = useLiveQuery(findSettledDays, purchaseId).data;
  const lockedProps = settledDays && { isDisabled: true };
  const isSplit = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  return (
    <>
      <BillFields houseId={houseId} isNew={!purchaseId} isPayLater dateProps={lockedProps} vendorProps={lockedProps}>
        {settledDays && (
          <Notice
            icon="lock-closed-outline"
            message={`This settles the wages of ${describeSettledDays(settledDays)}, so its date and who is owed come from the diary.`}
          />
        )}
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
        confirm: (deps) => confirmPurchaseDeletion(deps, purchaseId),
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
      <PurchaseFields houseId={houseId} purchaseId={purchaseId} />
      {Boolean(purchaseId) && <DeliveryFootnote purchaseId={purchaseId} />}
    </RecordForm>
  );
}
