// Converts between the values of a calculator's form and the inputs, errors and result of its formula.
// `units` holds the owner's unit choices: `system`, a key of UNIT_SYSTEMS, and a unit key by field name.
import { findOption } from '../../../utils/collections';
import { QUANTITY_ADVICE, UNIT_SYSTEMS } from '../constants';
import { hasDerivedDefault, resolveInputs } from './formulas/formula';
import { roundDown, roundUp } from './formulas/rounding';
import { LENGTH_UNITS } from './units';

export function getUnitSystem(units) {
  return units.system ?? UNIT_SYSTEMS[0].key;
}

export function getFieldUnit(field, units) {
  if (field.unitOptions) return findOption(field.unitOptions, units[field.name]) ?? field.unitOptions[0];
  return field.unit ?? field.unitsBySystem[getUnitSystem(units)];
}

/** Lists the fields of calculator that hold an input, main fields first. */
export function listInputFields(calculator) {
  return [...calculator.fields, ...calculator.advancedFields].flat().filter((field) => field.name);
}

/** Returns the inputs that house supplies. One that the house lacks is undefined, so it takes its default. */
export function getHouseInputs({ houseColumns = {} }, house) {
  return Object.fromEntries(
    Object.entries(houseColumns).map(([field, column]) => [field, house?.[column] || undefined]),
  );
}

/** Returns a form value for the inputs of every mode. A 0 becomes null, which shows as an empty field. */
export function getInitialValues({ rules }, inputs = {}) {
  const values = {};
  for (const [field, rule] of Object.entries(rules)) {
    const value = inputs[field] ?? (hasDerivedDefault(rule) ? rule.defaultValue(values) : rule.defaultValue);
    values[field] = value === 0 ? null : value;
  }
  return values;
}

/** Returns the values that change with the house. A typed value stays if nextHouse has none to replace it. */
export function getHouseChanges(calculator, values, previousHouse, nextHouse) {
  const nextInputs = getHouseInputs(calculator, nextHouse);
  const nextValues = getInitialValues(calculator, nextInputs);
  const previousValues = getInitialValues(calculator, getHouseInputs(calculator, previousHouse));
  return Object.fromEntries(
    Object.keys(nextInputs)
      .filter((field) => nextInputs[field] !== undefined || values[field] === previousValues[field])
      .map((field) => [field, nextValues[field]]),
  );
}

/** An empty field is 0 where 0 is allowed, and otherwise an error. */
function toRawInputs({ rules }, values) {
  const toInput = (field) => (values[field] === null && rules[field].min === 0 ? 0 : values[field]);
  return Object.fromEntries(Object.keys(rules).map((field) => [field, toInput(field)]));
}

/** Returns the current default of each active input that derives from others, except those in editedFields. */
export function getDerivedValues(calculator, values, editedFields) {
  const rawInputs = toRawInputs(calculator, values);
  const isDerived = (field) => hasDerivedDefault(calculator.rules[field]) && !editedFields.has(field);
  for (const field of Object.keys(rawInputs).filter(isDerived)) delete rawInputs[field];
  const { inputs } = resolveInputs(calculator.rules, rawInputs);
  return Object.fromEntries(Object.entries(inputs).filter(([field]) => isDerived(field)));
}

/** Lists the derived inputs whose value is not their default. values is a result of getInitialValues. */
export function listOverriddenFields({ rules }, values) {
  return Object.keys(rules).filter(
    (field) => hasDerivedDefault(rules[field]) && values[field] !== rules[field].defaultValue(values),
  );
}

/** Returns true if an advanced input differs from the default that the main inputs give it. */
export function hasAdvancedChanges({ rules, fields }, inputs) {
  const mainInputs = Object.fromEntries(fields.flat().map((field) => [field.name, inputs[field.name]]));
  const defaults = resolveInputs(rules, mainInputs).inputs;
  return Object.keys(inputs).some((field) => inputs[field] !== defaults[field]);
}

function getMessage({ messages }, code, inputs) {
  return typeof messages[code] === 'function' ? messages[code](inputs) : messages[code];
}

function summarizeError(calculator, error, inputs) {
  const { label } = listInputFields(calculator).find((field) => field.name === error.field);
  return calculator.errorSummaries?.[error.code]?.(inputs) ?? `Check “${label}”`;
}

function describeInputError(field, { min, max }, unit, code, value) {
  if (code === 'NotPositive') return `Enter ${unit.isMoney ? 'an amount' : 'a number'} above zero`;
  if (code === 'NotAnInteger') return field.integerMessage ?? 'Enter a whole number';
  if (code === 'NotANumber') return unit.syntaxMessage;
  if (value < 0) return 'This cannot be negative';
  // The limit is rounded inwards, so that typing it as shown is accepted.
  return value < min
    ? `This must be at least ${unit.describe(roundUp(min / unit.step) * unit.step)}`
    : `This can be at most ${unit.describe(roundDown(max / unit.step) * unit.step)}`;
}

/** Returns `{ headline, figures, details, links, steps, warnings, note, advice }` for valid inputs and their outputs. */
export function describeResult(calculator, { inputs, outputs, units }) {
  const formatLength = LENGTH_UNITS[getUnitSystem(units)].describe;
  const { headline, figures, details, links = [], steps } = calculator.describeResult(inputs, outputs, formatLength);
  return {
    headline,
    figures: figures.filter(Boolean),
    details: details ? { ...details, figures: details.figures.filter(Boolean) } : null,
    links,
    steps: steps.filter(Boolean),
    warnings: outputs.warnings.map((code) => ({
      message: getMessage(calculator, code, inputs),
      field: calculator.warningFields?.[code],
    })),
    note: calculator.note,
    advice: calculator.advice ?? QUANTITY_ADVICE,
  };
}

/**
 * Returns `{ inputs, outputs, result, messagesByField, errorSummary }`. If a value is invalid, result is null and
 * errorSummary names the first error. A warning that concerns one field moves from result to messagesByField.
 */
export function evaluateValues(calculator, values, units) {
  const rawInputs = toRawInputs(calculator, values);
  const { inputs } = resolveInputs(calculator.rules, rawInputs);
  const outputs = calculator.calculate(rawInputs);
  const messagesByField = {};

  for (const field of listInputFields(calculator)) {
    const code = outputs.errors.find((error) => error.field === field.name)?.code;
    if (!code) continue;
    messagesByField[field.name] =
      getMessage(calculator, code, inputs) ??
      describeInputError(field, calculator.rules[field.name], getFieldUnit(field, units), code, values[field.name]);
  }
  if (outputs.errors.length > 0) {
    const errorSummary = summarizeError(calculator, outputs.errors[0], inputs);
    return { inputs, outputs, result: null, messagesByField, errorSummary };
  }

  const result = describeResult(calculator, { inputs, outputs, units });
  for (const { field, message } of result.warnings) if (field) messagesByField[field] = message;
  return {
    inputs,
    outputs,
    result: { ...result, warnings: result.warnings.filter(({ field }) => !field) },
    messagesByField,
  };
}

/** Returns a figure for each input that the formula read. */
export function describeInputs(calculator, { inputs, units }) {
  const describeInput = (field, value) =>
    field.options ? findOption(field.options, value).label : getFieldUnit(field, units).describe(value);
  return listInputFields(calculator)
    .filter(
      (field) => field.name in inputs && !(inputs[field.name] === 0 && calculator.rules[field.name].defaultValue === 0),
    )
    .map((field) => ({ label: field.label, value: describeInput(field, inputs[field.name]) }));
}
