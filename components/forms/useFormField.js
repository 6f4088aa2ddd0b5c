// Connects a field component to its form.
import { useController } from 'react-hook-form';
import { useRecordForm } from './RecordFormContext';

/**
 * Returns `{ value, setValue, errorMessage, isReadOnly }` of the field with the given name.
 * @param onChange Called with the new value after the owner changes it.
 */
export default function useFormField(name, onChange) {
  const { field, fieldState } = useController({ name });
  const { isReadOnly } = useRecordForm();
  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    isReadOnly,
    setValue(value) {
      const isChanged = value !== field.value;
      field.onChange(value);
      return isChanged ? onChange?.(value) : undefined;
    },
  };
}
