// Sets several fields of a react-hook-form form.

export function setFormValues(form, values) {
  for (const [fieldName, value] of Object.entries(values)) form.setValue(fieldName, value);
}
