// The form of a calculator, evaluated on every change.
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { evaluateValues, getDerivedValues, getInitialValues, listOverriddenFields } from '../services/calculatorValues';

/** Returns the result of evaluateValues with `form`, `setValues(valuesByField)` and `handleChange(field)`. */
export default function useCalculatorForm(calculator, initialInputs, units) {
  const [defaultValues] = useState(() => getInitialValues(calculator, initialInputs));
  const [editedFields] = useState(() => new Set(listOverriddenFields(calculator, defaultValues)));
  const form = useForm({ defaultValues });
  const values = useWatch({ control: form.control });
  const evaluation = useMemo(() => evaluateValues(calculator, values, units), [calculator, values, units]);

  const { clearErrors, setError } = form;
  const messagesJson = JSON.stringify(evaluation.messagesByField);
  useEffect(() => {
    clearErrors();
    for (const [field, message] of Object.entries(JSON.parse(messagesJson))) setError(field, { message });
  }, [clearErrors, setError, messagesJson]);

  function writeValues(valuesByField) {
    for (const [field, value] of Object.entries(valuesByField)) form.setValue(field, value);
  }

  function updateDerivedValues(changedFields) {
    for (const field of changedFields) editedFields.add(field);
    writeValues(getDerivedValues(calculator, form.getValues(), editedFields));
  }

  return {
    ...evaluation,
    form,
    setValues(valuesByField) {
      writeValues(valuesByField);
      updateDerivedValues(Object.keys(valuesByField));
    },
    handleChange(field) {
      if (field.resetsDerivedInputs) editedFields.clear();
      updateDerivedValues([field.name]);
    },
  };
}
