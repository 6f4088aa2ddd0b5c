// Pays route.params.scheduleId, or one installment of it, in full, in part or in excess.
import { useFormContext, useWatch } from 'react-hook-form';
import AttachmentField from '../../../components/forms/AttachmentField';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import MoreSection from '../../../components/forms/MoreSection';
import RecordForm from '../../../components/forms/RecordForm';
import TextField from '../../../components/forms/TextField';
import { confirmAction } from '../../../components/overlays/dialogs';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import GstField from '../../expenses/components/GstField';
import { PAYMENT_MODES } from '../../expenses/constants';
import { getBillTotalPaise } from '../../expenses/services/gst';
import PaymentSplitField from '../components/PaymentSplitField';
import ResultingBalance from '../components/ResultingBalance';
import { getPaymentDefaults, paymentSchema, recordPayment } from '../services/paymentService';
import { describeInstallment } from '../services/paymentText';
import { getSchedule } from '../services/scheduleQueries';

function describeTarget({ title, installments }, installmentId) {
  const index = installments.findIndex(({ id }) => id === installmentId);
  return joinDetails(title, index >= 0 && describeInstallment(installments[index], index));
}

/** A reminder opens other screens above this form, where its installment or balance can be paid first. */
async function confirmPayment(deps, payment) {
  const schedule = await getSchedule(deps, payment.scheduleId);
  const addedPaise = schedule.paidPaise - payment.initialPaidPaise;
  if (addedPaise <= 0) return payment;
  const isConfirmed = await confirmAction({
    title: 'Already paid?',
    message: `You recorded ${formatRupees(addedPaise)} to ${schedule.vendorName} after you opened this form.`,
    confirmLabel: 'Pay this as well',
    cancelLabel: 'Go back',
  });
  return isConfirmed && payment;
}

function PaymentSummary({ schedule }) {
  const totalPaise = useWatch({ compute: getBillTotalPaise });
  return <ResultingBalance balancePaise={schedule.pendingPaise - schedule.excessPaise - totalPaise} />;
}

function PaymentFields({ schedule }) {
  const form = useFormContext();
  const gstRate = useWatch({ name: 'gstRate' });
  return (
    <>
      <MoneyField
        name="amountPaise"
        label="Amount"
        isProminent
        selectTextOnFocus
        onChange={() => form.setValue('gstPaise', null)}
      />
      <ChoiceField name="mode" label="Paid by" options={PAYMENT_MODES} />
      <DateField name="date" label="Date" />
      {schedule?.kind === 'Credit' && <PaymentSplitField account={schedule} />}
      <TextField name="note" label="Note" isGrowing />
      <AttachmentField name="attachments" label="Receipt photos" itemLabel="Receipt photo" isPdfAllowed />
      {schedule?.kind === 'Contract' && (
        <MoreSection summary="GST" isInUse={gstRate > 0}>
          <GstField />
        </MoreSection>
      )}
    </>
  );
}

export default function PaymentFormScreen({ navigation, route }) {
  const { scheduleId, installmentId } = route.params;
  const schedule = useLiveQuery(getSchedule, scheduleId).data;

  function closeForm(expense) {
    showToast(`${formatRupees(expense.amountPaise)} added to expenses`);
    navigation.goBack();
  }

  return (
    <RecordForm
      title={schedule ? `Pay ${schedule.vendorName}` : 'Pay'}
      subtitle={schedule ? describeTarget(schedule, installmentId) : ' '}
      saveLabel="Mark paid"
      schema={paymentSchema}
      loadValues={(deps) => getPaymentDefaults(deps, { scheduleId, installmentId })}
      confirmSave={confirmPayment}
      onSave={recordPayment}
      onSaved={closeForm}
      summary={schedule && <PaymentSummary schedule={schedule} />}
    >
      <PaymentFields schedule={schedule} />
    </RecordForm>
  );
}
