// The fields of the expense form.
import { useFormContext, useWatch } from 'react-hook-form';
import DateField from '../../components/forms/DateField';
import MoreSection from '../../components/forms/MoreSection';
import SwitchField from '../../components/forms/SwitchField';
import SplitSwitch from '../../features/expenses/components/SplitSwitch';
import PurchaseBills from '../../features/payments/components/PurchaseBills';
import { listCoveredPurchaseIds } from '../../features/payments/services/paymentService';
import useLiveQuery from '../../hooks/useLiveQuery';
import BalanceField from './BalanceField';
import BillFields from './BillFields';
import { setFormValues } from './setFormValues';

const UNANSWERED_LINK = { scheduleId: null, installmentId: null, answeredContactId: null };

function CoveredBills({ scheduleId, expenseId }) {
  return <PurchaseBills purchaseIds={useLiveQuery(listCoveredPurchaseIds, { scheduleId, expenseId }).data ?? []} />;
}

/** @param props.isCorrection Fixes the vendor and the schedule, for a payment on a Completed house. */
export default function ExpenseFields({ houseId, expenseId, isCorrection }) {
  const form = useFormContext();
  const [isRefund, isPayLater, isAdvance, scheduleId] = useWatch({
    name: ['isRefund', 'isPayLater', 'isAdvance', 'scheduleId'],
  });
  const isSplit = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  const isNew = !expenseId;
  // The expense of a delivery is not linkable, and cannot become an advance or a refund.
  const isKindFixed = isCorrection || !form.getValues('isLinkable');
  const vendorProps = isCorrection ? { isDisabled: true } : { onChange: () => setFormValues(form, UNANSWERED_LINK) };

  // Pay later, Advance and Refund exclude each other. Only a change of Advance keeps the link to a schedule.
  function changeKind(fieldName, isOn) {
    const isLinkKept = fieldName === 'isAdvance' && scheduleId && !isRefund;
    const kinds = { isRefund: false, isPayLater: false, isAdvance: false, [fieldName]: isOn };
    setFormValues(form, { ...(!isLinkKept && UNANSWERED_LINK), ...kinds });
  }
  const getSwitchProps = (name) => ({ name, onChange: (isOn) => changeKind(name, isOn) });

  return (
    <>
      <BillFields houseId={houseId} isNew={isNew} isPayLater={isPayLater} vendorProps={vendorProps}>
        <BalanceField expenseId={expenseId} isLocked={isCorrection} />
      </BillFields>
      {!isNew && scheduleId !== null && <CoveredBills scheduleId={scheduleId} expenseId={expenseId} />}
      {isKindFixed ? (
        <SplitSwitch />
      ) : (
        <MoreSection
          summary={isNew ? 'Pay later, advance, split, refund' : 'Advance, split, refund'}
          isInUse={isSplit || isRefund || isPayLater || isAdvance}
        >
          {isNew && (
            <SwitchField
              {...getSwitchProps('isPayLater')}
              label="Pay later"
              hint="Bought on credit. It is owed, and not spent until you pay."
            />
          )}
          {isPayLater && <DateField name="dueDate" label="Due date" isOptional />}
          <SwitchField
            {...getSwitchProps('isAdvance')}
            label="Advance"
            hint="Paid ahead. Later purchases or work use it up."
          />
          <SplitSwitch />
          <SwitchField
            {...getSwitchProps('isRefund')}
            label="This is a refund"
            hint="Money that came back. It lowers what you have spent."
          />
        </MoreSection>
      )}
    </>
  );
}
