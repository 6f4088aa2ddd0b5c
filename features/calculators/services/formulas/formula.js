// Input rules, and the validation and rounding that surround every formula.
import { roundHalfUp, roundOutputs } from './rounding';

/** @param defaultValue A number, or a function of the inputs that are declared earlier. */
export function defineNumber(defaultValue, min, max) {
  return { defaultValue, min, max };
}

/** @param options The allowed values, or a list of `{ key }`. Without defaultKey, the first is the default. */
export function defineOption(options, defaultKey) {
  const keys = options.map((option) => option.key ?? option);
  return { defaultValue: defaultKey ?? keys[0], keys };
}

/** Returns rules that are read only while isActive holds for the inputs that are declared earlier. */
export function restrictRules(isActive, rules) {
  return Object.fromEntries(Object.entries(rules).map(([field, rule]) => [field, { ...rule, isActive }]));
}

export function restrictToMode(mode, rules) {
  return restrictRules((inputs) => inputs.mode === mode, rules);
}

export function isIntegerInput(field) {
  return /Paise|Count|Month|^extraDays$/.test(field);
}

function findErrorCode(field, { keys, min, max }, value) {
  if (keys) return keys.includes(value) ? null : 'InvalidOption';
  if (!Number.isFinite(value)) return 'NotANumber';
  if (value <= 0 && min > 0) return 'NotPositive';
  if (isIntegerInput(field) && !Number.isInteger(value)) return 'NotAnInteger';
  return value < min || value > max ? 'OutOfRange' : null;
}

export function hasDerivedDefault(rule) {
  return typeof rule.defaultValue === 'function';
}

/** Returns `{ inputs, errors }`. inputs has every active input; an absent or invalid one holds its default. */
export function resolveInputs(rules, rawInputs) {
  const inputs = {};
  const errors = [];
  for (const [field, rule] of Object.entries(rules)) {
    if (rule.isActive && !rule.isActive(inputs)) continue;
    const value = rawInputs?.[field];
    const code = value === undefined ? null : findErrorCode(field, rule, value);
    if (code) errors.push({ field, code });
    if (code || value === undefined) {
      inputs[field] = hasDerivedDefault(rule) ? rule.defaultValue(inputs) : rule.defaultValue;
    } else {
      inputs[field] = field.endsWith('Percent') ? roundHalfUp(value, 2) : value;
    }
  }
  return { inputs, errors };
}

/**
 * Returns the rounded outputs with `errors: []` and `warnings`, or only `{ errors, warnings: [] }`.
 * @param computeOutputs Takes valid inputs and returns the unrounded outputs. Its optional `errors` lists
 *   `{ field, code }` or false, and its `checks` maps each warning code to whether it applies.
 */
export function runFormula(rules, rawInputs, computeOutputs) {
  const { inputs, errors: inputErrors } = resolveInputs(rules, rawInputs);
  if (inputErrors.length > 0) return { errors: inputErrors, warnings: [] };
  const { errors = [], checks, ...outputs } = computeOutputs(inputs);
  if (errors.some(Boolean)) return { errors: errors.filter(Boolean), warnings: [] };
  return { ...roundOutputs(outputs), errors: [], warnings: Object.keys(checks).filter((code) => checks[code]) };
}
