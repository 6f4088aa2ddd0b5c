// Turns a bill into two parts, or back into one.
import { useFormContext } from 'react-hook-form';
import Card from '../../../components/common/Card';
import SwitchRow from '../../../components/common/SwitchRow';
import useFormField from '../../../components/forms/useFormField';

export default function SplitSwitch() {
  const form = useFormContext();
  const { value: parts, isReadOnly } = useFormField('parts');

  function setIsSplit(isSplit) {
    const { category, gstRate } = form.getValues();
    const emptyPart = { category: null, amountPaise: null, gstRate, gstPaise: null };
    form.setValue('gstPaise', null);
    form.setValue('parts', isSplit ? [{ ...emptyPart, category }, emptyPart] : []);
  }

  return (
    <Card isList>
      <SwitchRow
        title="Split over categories"
        subtitle="One bill for several kinds of goods or work"
        value={parts.length > 0}
        isDisabled={isReadOnly}
        onChange={setIsSplit}
      />
    </Card>
  );
}
