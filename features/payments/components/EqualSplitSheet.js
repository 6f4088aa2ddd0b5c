// Asks how to divide an amount equally. It closes with the plan for splitEqually, or with undefined when dismissed.
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../../components/common/Button';
import ChoiceField from '../../../components/forms/ChoiceField';
import NumberField from '../../../components/forms/NumberField';
import OverlayFrame from '../../../components/overlays/OverlayFrame';
import { formatRupees } from '../../../utils/money';
import { buildNumberSchema, buildOptionSchema } from '../../../utils/validation';
import { MAX_SPLIT_COUNT, SPLIT_INTERVALS } from '../constants';

const planSchema = z.object({
  installmentCount: buildNumberSchema({ max: MAX_SPLIT_COUNT, decimalCount: 0 }),
  interval: buildOptionSchema(SPLIT_INTERVALS),
});

export default function EqualSplitSheet({ totalPaise, onClose }) {
  const form = useForm({
    defaultValues: { installmentCount: null, interval: 'Month' },
    resolver: zodResolver(planSchema),
  });
  return (
    <OverlayFrame title={`Split ${formatRupees(totalPaise)} equally`} isSheet onDismiss={onClose}>
      <FormProvider {...form}>
        <NumberField name="installmentCount" label="Number of installments" inputMode="numeric" autoFocus />
        <ChoiceField name="interval" label="How often" options={SPLIT_INTERVALS} />
        <Button label="Choose the first date" onPress={form.handleSubmit((plan) => onClose(plan))} />
      </FormProvider>
    </OverlayFrame>
  );
}
