// Settles the wages of route.params.contactId, and offers to pay the balance.
import { useFormContext, useWatch } from 'react-hook-form';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ChipGroup from '../../../components/common/ChipGroup';
import DetailRow from '../../../components/common/DetailRow';
import QueryStatus from '../../../components/common/QueryStatus';
import Row from '../../../components/common/Row';
import DateField from '../../../components/forms/DateField';
import MoneyField from '../../../components/forms/MoneyField';
import RecordForm from '../../../components/forms/RecordForm';
import { confirmAction } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatRupees } from '../../../utils/money';
import { findContact } from '../../contacts/services/contactService';
import { getVendorTerms } from '../../payments/services/vendorQueries';
import TradeTotals from '../components/TradeTotals';
import { getBalanceAfterSettlement, getWageSheet } from '../services/wageQueries';
import { NO_WAGES_MESSAGE, getSettlementDefaults, settleWages, settlementSchema } from '../services/wageService';

const ROUNDING_STEP_PAISE = 10_000;

/** Returns the exact amount between the nearest multiples of ROUNDING_STEP_PAISE, as options. */
function listRoundingOptions(paise) {
  const [lowerPaise, upperPaise] = [Math.floor, Math.ceil].map(
    (round) => round(paise / ROUNDING_STEP_PAISE) * ROUNDING_STEP_PAISE,
  );
  return [...new Set([lowerPaise, paise, upperPaise])]
    .filter(Boolean)
    .map((key) => ({ key, label: formatRupees(key) }));
}

function BalanceCard({ sheet, amountPaise }) {
  const balancePaise = getBalanceAfterSettlement(sheet, amountPaise);
  return (
    <Card role="group" aria-label="Balance">
      <DetailRow label="These wages" value={formatRupees(amountPaise)} />
      <DetailRow label="Already owed" value={sheet.creditOwedPaise > 0 && formatRupees(sheet.creditOwedPaise)} />
      <DetailRow label="Advance paid" value={sheet.heldAdvancePaise > 0 && formatRupees(-sheet.heldAdvancePaise)} />
      <Row isSpread isWrapping>
        <AppText variant="strong">{balancePaise < 0 ? 'Advance left' : 'To pay'}</AppText>
        <AppText variant="title">{formatRupees(Math.abs(balancePaise))}</AppText>
      </Row>
    </Card>
  );
}

function SettlementFields({ houseId, contactId }) {
  const deps = useDeps();
  const form = useFormContext();
  const [endDate, sheetPaise, amountPaise] = useWatch({ name: ['endDate', 'sheetPaise', 'amountPaise'] });
  const query = useLiveQuery(getWageSheet, { houseId, contactId, endDate });
  const roundingOptions = listRoundingOptions(sheetPaise);
  const setAmount = (paise) => form.setValue('amountPaise', paise, { shouldValidate: paise !== null });

  async function resetAmount(date) {
    const defaults = await getSettlementDefaults(deps, { houseId, contactId, endDate: date });
    form.setValue('sheetPaise', defaults.sheetPaise);
    setAmount(defaults.amountPaise);
  }

  return (
    <>
      <MoneyField name="amountPaise" label="Wages, before any advance" isProminent selectTextOnFocus />
      {roundingOptions.length > 1 && (
        <ChipGroup label="Round off" options={roundingOptions} value={amountPaise} onChange={setAmount} />
      )}
      <DateField
        name="endDate"
        label="Settle up to"
        hint={sheetPaise === 0 && NO_WAGES_MESSAGE}
        onChange={resetAmount}
      />
      {query.data ? (
        <>
          <TradeTotals sheet={query.data} />
          <BalanceCard sheet={query.data} amountPaise={Number.isInteger(amountPaise) ? amountPaise : 0} />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </>
  );
}

export default function WageSettlementFormScreen({ navigation, route }) {
  const deps = useDeps();
  const { houseId, contactId } = route.params;
  const payeeName = useLiveQuery(findContact, contactId).data?.name ?? ' ';

  async function offerPayment({ scheduleId }) {
    const { creditOwedPaise } = await getVendorTerms(deps, { houseId, contactId });
    if (creditOwedPaise === 0) showToast('Wages settled. The advance covers them.');
    const isPaying =
      creditOwedPaise > 0 &&
      (await confirmAction({
        title: `Pay ${formatRupees(creditOwedPaise)} now?`,
        message: `The wages are settled, and this is still owed to ${payeeName}.`,
        confirmLabel: 'Pay now',
        cancelLabel: 'Later',
      }));
    if (isPaying) navigation.replace(ROUTES.paymentForm, { houseId, scheduleId });
    else navigation.goBack();
  }

  return (
    <RecordForm
      title="Settle wages"
      subtitle={payeeName}
      saveLabel="Settle"
      schema={settlementSchema}
      loadValues={(deps) => getSettlementDefaults(deps, { houseId, contactId })}
      onSave={settleWages}
      onSaved={offerPayment}
    >
      <SettlementFields houseId={houseId} contactId={contactId} />
    </RecordForm>
  );
}
