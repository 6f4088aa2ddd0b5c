// Chooses whether the typed amount includes GST. A change discards every edited GST amount.
import { useFormContext } from 'react-hook-form';
import SegmentedControl from '../../../components/common/SegmentedControl';
import useFormField from '../../../components/forms/useFormField';

const GST_MODES = [
  { key: false, label: 'Included' },
  { key: true, label: 'Extra' },
];

export default function GstModeControl() {
  const form = useFormContext();
  const { value, setValue, isReadOnly } = useFormField('isGstExtra', () => {
    form.setValue('gstPaise', null);
    form.getValues('parts')?.forEach((_, index) => form.setValue(`parts.${index}.gstPaise`, null));
  });
  return (
    <SegmentedControl label="GST is" options={GST_MODES} value={value} isDisabled={isReadOnly} onChange={setValue} />
  );
}
