// Shows and changes whether a bill counts towards its vendor's balance. It is absent for a vendor without one.
import { useFormContext } from 'react-hook-form';
import SelectButton from '../../components/common/SelectButton';
import FieldFrame from '../../components/forms/FieldFrame';
import { useRecordForm } from '../../components/forms/RecordFormContext';
import {
  getBalanceChoiceKey,
  isBalanceChosen,
  listBalanceChoices,
} from '../../features/payments/services/balanceChoices';
import { findOption } from '../../utils/collections';
import { pickBalanceChanges } from './balanceDialogs';
import { setFormValues } from './setFormValues';
import useVendorBalances from './useVendorBalances';

const LABEL = 'Counts as';

export default function BalanceField({ expenseId, isLocked }) {
  const form = useFormContext();
  const { isReadOnly } = useRecordForm();
  const { entry, balances } = useVendorBalances(expenseId);
  const choices = listBalanceChoices(balances, entry, { isNew: !expenseId });
  const choice = isBalanceChosen(entry) ? findOption(choices, getBalanceChoiceKey(entry)) : undefined;

  if (choices.length === 0) return null;
  return (
    <FieldFrame name="scheduleId" label={LABEL} detail={choice ? choice.note : 'This vendor has a balance'}>
      <SelectButton
        label={LABEL}
        text={choice?.label}
        placeholder="Choose"
        isDisabled={isReadOnly || isLocked}
        onPress={async () => setFormValues(form, (await pickBalanceChanges(choices, choice?.key)) ?? {})}
      />
    </FieldFrame>
  );
}
