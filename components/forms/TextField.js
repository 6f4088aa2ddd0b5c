// A text field. Other props go to TextBox.
import TextBox from '../common/TextBox';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

export default function TextField({ name, label, detail, hint, onChange, ...inputProps }) {
  const { value, setValue, errorMessage, isReadOnly } = useFormField(name, onChange);
  return (
    <FieldFrame name={name} label={label} detail={detail} hint={hint} errorMessage={errorMessage}>
      <TextBox
        label={label}
        readOnly={isReadOnly}
        {...inputProps}
        isInvalid={Boolean(errorMessage)}
        value={value}
        onChangeText={setValue}
      />
    </FieldFrame>
  );
}
