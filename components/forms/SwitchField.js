// A boolean.
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

export default function SwitchField({ name, label, hint, onChange }) {
  const { value, setValue, errorMessage, isReadOnly } = useFormField(name, onChange);
  return (
    <FieldFrame name={name} errorMessage={errorMessage}>
      <Card isList>
        <SwitchRow title={label} subtitle={hint} value={value} isDisabled={isReadOnly} onChange={setValue} />
      </Card>
    </FieldFrame>
  );
}
