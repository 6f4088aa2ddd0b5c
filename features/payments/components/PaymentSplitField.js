// The proposed split of a payment to a Credit account. It follows the amount until the owner changes it.
import { useFormContext, useWatch } from 'react-hook-form';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import SplitPartsField from '../../expenses/components/SplitPartsField';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { toGstFormValues } from '../../expenses/services/gst';
import { proposePaymentSplit } from '../services/paymentSplit';
import PurchaseBills from './PurchaseBills';

function PartRow({ category, amountPaise, gstRate, gstPaise }) {
  const { icon, label } = findOption(EXPENSE_CATEGORIES, category);
  const subtitle = gstPaise > 0 && `With ${formatRupees(gstPaise)} GST at ${gstRate}%`;
  return <ListRow icon={icon} title={label} subtitle={subtitle} value={formatRupees(amountPaise)} />;
}

/** @param props.account A result of getSchedule. */
export default function PaymentSplitField({ account }) {
  const form = useFormContext();
  const [amountPaise, date, installmentId] = useWatch({ name: ['amountPaise', 'date', 'installmentId'] });
  const isEdited = useWatch({ name: 'parts', compute: (parts) => parts.length > 0 });
  const hasAmount = typeof amountPaise === 'number' && amountPaise > 0;
  const { parts = [], purchaseIds = [] } = hasAmount
    ? proposePaymentSplit(account, { amountPaise, date, installmentId })
    : {};
  const editParts = () =>
    form.setValue(
      'parts',
      parts.map((part) => ({ ...part, ...toGstFormValues(part) })),
    );

  return (
    <>
      {isEdited && <SplitPartsField />}
      {isEdited && (
        <Button variant="secondary" label="Split it like the bills" onPress={() => form.setValue('parts', [])} />
      )}
      {!isEdited && hasAmount && (
        <Section title="Counted as">
          <Card isList role="group" aria-label="Counted as">
            {parts.map((part, index) => (
              <PartRow key={index} {...part} />
            ))}
            <Button variant="link" label="Change the split" onPress={editParts} />
          </Card>
        </Section>
      )}
      <PurchaseBills purchaseIds={purchaseIds} />
    </>
  );
}
