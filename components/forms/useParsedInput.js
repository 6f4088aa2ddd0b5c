// Turns the text of a number input into a field value.
import { useState } from 'react';

/**
 * Returns the props of a TextBox for field, a result of useFormField. The value is null for empty text, and the text
 * itself if it does not parse, so that the schema refuses it and the draft keeps it. Text is formatted on blur only,
 * because regrouping `12,50` while it is typed would hide that it is ambiguous.
 */
export default function useParsedInput({ value, setValue, errorMessage, isReadOnly }, { parse, format }) {
  const [typed, setTyped] = useState(null);
  const formattedText = typeof value === 'number' ? format(value) : (value ?? '');
  return {
    inputMode: 'decimal',
    readOnly: isReadOnly,
    isInvalid: Boolean(errorMessage),
    value: typed && typed.value === value ? typed.text : formattedText,
    onBlur: () => setTyped(null),
    onChangeText(text) {
      const parsedValue = text.trim() === '' ? null : (parse(text) ?? text);
      setTyped({ text, value: parsedValue });
      setValue(parsedValue);
    },
  };
}
