// Field schemas shared by forms and services. Their messages are what the owner reads. No schema transforms a value.
import { z } from 'zod';
import { MAX_AMOUNT_PAISE, MAX_DATE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_DATE } from '../constants/limits';
import { isCalendarDate } from './dates';
import { AppError } from './errors';
import { formatNumber } from './numbers';

const AMBIGUOUS_NUMBER_PATTERN = /^[^\d]*\d[\d.,]*[.,]\d+[^\d]*$/;

/** A field holds its raw text when that text does not parse, so a string input is text that was refused. */
function describeInvalidNumber(input, fallbackMessage) {
  return typeof input === 'string' && input.length <= MAX_NAME_LENGTH && AMBIGUOUS_NUMBER_PATTERN.test(input)
    ? `“${input.trim()}” can be read in two ways. Write it like 1,250 or 12.50`
    : fallbackMessage;
}

/** Returns the schema of an amount in integer paise, which is positive unless an option allows otherwise. */
export function buildMoneySchema({ isZeroAllowed = false, isNegativeAllowed = false } = {}) {
  return z
    .int({ error: ({ input }) => describeInvalidNumber(input, 'Enter an amount, like 12,500') })
    .refine((paise) => isZeroAllowed || paise !== 0, 'Enter an amount above zero')
    .refine((paise) => isNegativeAllowed || paise >= 0, 'This amount cannot be negative')
    .refine((paise) => Math.abs(paise) <= MAX_AMOUNT_PAISE, 'One amount can be at most ₹100 crore');
}

/** Returns the schema of a number from zero to max with at most decimalCount decimals. */
export function buildNumberSchema({ max, isZeroAllowed = false, decimalCount = 3 }) {
  return z
    .number({ error: ({ input }) => describeInvalidNumber(input, 'Enter a number') })
    .min(0, 'This cannot be negative')
    .max(max, `This can be at most ${formatNumber(max)}`)
    .refine((value) => isZeroAllowed || value !== 0, 'Enter a number above zero')
    .refine(
      (value) => Number(value.toFixed(decimalCount)) === value,
      decimalCount === 0 ? 'Enter a whole number' : `Use at most ${decimalCount} decimal places`,
    );
}

/** Returns the schema of a key of options, a list of `{ key, label }`. */
export function buildOptionSchema(options, requiredMessage) {
  return z.literal(
    options.map((option) => option.key),
    requiredMessage,
  );
}

function buildTextSchema(maxLength, requiredMessage) {
  return z.string(requiredMessage).max(maxLength, `Keep this to ${formatNumber(maxLength)} characters or fewer`);
}

/** Returns the schema of a required name or title. */
export function buildNameSchema(requiredMessage) {
  return buildTextSchema(MAX_NAME_LENGTH, requiredMessage).refine((text) => text.trim() !== '', requiredMessage);
}

export const shortTextSchema = buildTextSchema(MAX_NAME_LENGTH);
export const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);
export const idSchema = z.string().min(1);
export const attachmentsSchema = z.array(z.looseObject({ id: idSchema }));

export const dateSchema = z
  .string('Choose a date')
  .refine(isCalendarDate, { error: 'That is not a real date. Write it like 25/12/2026', abort: true })
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'Choose a date from 1900 to 2100');

/**
 * Validates the fields that a service received. An undefined field takes its value from baseValues, which holds the
 * form's defaults or the stored record. Strings are trimmed and unknown keys are dropped.
 * @throws {AppError} For the first invalid field, with its name in `field`.
 */
export function parseFields(schema, fields, baseValues = {}) {
  const values = { ...baseValues };
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value !== undefined) values[fieldName] = typeof value === 'string' ? value.trim() : value;
  }
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [{ path, code, message }] = result.error.issues;
  const field = path.join('.');
  const receivedValue = path.reduce((parent, key) => parent?.[key], values);
  throw new AppError(`${field} is invalid (${code}), received ${JSON.stringify(receivedValue)?.slice(0, 80)}`, {
    field,
    userMessage: message,
  });
}
