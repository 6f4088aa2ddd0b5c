// A field whose value is chosen in a sheet. Children follow the button.
import SelectButton from '../common/SelectButton';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

/**
 * @param props.pickValue Takes the current value and resolves to the new one, or to undefined to keep it.
 * @param props.formatValue Returns the text for a value that is not null.
 */
export default function PickerField({
  name,
  label,
  inputLabel = label,
  detail,
  hint,
  placeholder = 'Choose',
  pickValue,
  formatValue,
  onChange,
  children,
  ...buttonProps
}) {
  const { value, setValue, errorMessage, isReadOnly } = useFormField(name, onChange);

  async function chooseValue() {
    const pickedValue = await pickValue(value);
    if (pickedValue !== undefined) await setValue(pickedValue);
  }

  return (
    <FieldFrame name={name} label={label} detail={detail} hint={hint} errorMessage={errorMessage}>
      <SelectButton
        label={inputLabel}
        text={value === null || value === undefined ? '' : formatValue(value)}
        placeholder={placeholder}
        isInvalid={Boolean(errorMessage)}
        isDisabled={isReadOnly}
        {...buttonProps}
        onPress={chooseValue}
      />
      {children}
    </FieldFrame>
  );
}
