// The money half of the delivery form.
import { useWatch } from 'react-hook-form';
import Row from '../../components/common/Row';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import MoneyField from '../../components/forms/MoneyField';
import { PAYMENT_MODES } from '../../features/expenses/constants';
import { DELIVERY_PAYMENTS } from '../../features/materials/constants';
import { getLastRatePaise } from '../../features/materials/services/stockQueries';
import { getVendorTerms } from '../../features/payments/services/vendorQueries';
import useLiveQuery from '../../hooks/useLiveQuery';
import { formatRupees } from '../../utils/money';

const CONTRACT_PAYMENTS = DELIVERY_PAYMENTS.map((option) =>
  option.key === 'None' ? { ...option, label: 'In the contract' } : option,
);

function describePayment(payment, { hasContract, heldAdvancePaise }) {
  if (payment === 'Now') return 'Counts as an expense';
  if (payment === 'None') {
    return hasContract
      ? 'Their contract covers it, so no money is recorded'
      : 'No money is recorded. For a bill that you have already entered';
  }
  return heldAdvancePaise > 0
    ? `Comes off their advance, now ${formatRupees(heldAdvancePaise)}`
    : 'Owed to the supplier, and not spent until you pay';
}

/** @param props.changes The result of useDeliveryChanges. */
export default function DeliveryPaymentFields({ houseId, changes }) {
  const [payment, contactId, materialId, isGstExtra] = useWatch({
    name: ['payment', 'contactId', 'materialId', 'isGstExtra'],
  });
  const terms = useLiveQuery(getVendorTerms, { houseId, contactId }).data ?? {};
  const lastRatePaise = useLiveQuery(getLastRatePaise, materialId).data;
  return (
    <>
      <ChoiceField
        name="payment"
        label="Payment"
        options={terms.hasContract ? CONTRACT_PAYMENTS : DELIVERY_PAYMENTS}
        hint={describePayment(payment, terms)}
        onChange={changes.changePayment}
      />
      {payment !== 'None' && (
        <Row isEqualWidth>
          <MoneyField
            name="ratePaise"
            label="Rate"
            detail={isGstExtra && 'Before GST'}
            hint={lastRatePaise > 0 && `Last time ${formatRupees(lastRatePaise)}${isGstExtra ? ' with GST' : ''}`}
            onChange={changes.changeRate}
          />
          <MoneyField
            name="amountPaise"
            label="Amount"
            detail={isGstExtra && 'Before GST'}
            onChange={changes.changeAmount}
          />
        </Row>
      )}
      {payment === 'Now' && <ChoiceField name="mode" label="Paid by" options={PAYMENT_MODES} />}
      {payment === 'Later' && <DateField name="dueDate" label="Due date" isOptional />}
    </>
  );
}
