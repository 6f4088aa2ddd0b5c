// Parsing, formatting and exact arithmetic of amounts in integer paise.
import bigInt from 'big-integer';
import { GROUPED_DIGITS_SOURCE, groupDigits, normalizeNumberText } from './numbers';

const PAISE_PER_LAKH = 10_000_000;
const PAISE_PER_CRORE = 1_000_000_000;
const MAX_AMOUNT_TEXT_LENGTH = 64;

const UNIT_EXPONENTS = Object.fromEntries(
  [
    [3, 'k thousand हजार ஆயிரம்'],
    [5, 'l lac lacs lakh lakhs लाख லட்சம்'],
    [7, 'cr crore crores करोड़ கோடி'],
  ].flatMap(([exponent, units]) => units.split(' ').map((unit) => [unit.normalize('NFKC'), exponent])),
);
const CURRENCY_SOURCE = String.raw`(?:₹|(?:rupees?|inr|rs|re|ரூபாய்|ரூ|रुपये|रुपए|रु|रू)(?: ?\.)?)`;
const CURRENCY_PREFIX_PATTERN = new RegExp(String.raw`^([-+(]?) ?${CURRENCY_SOURCE} ?:? ?`);
// In `Rs-500` and `Rs. - 500`, the dash could be a separator or a minus sign. A spreadsheet writes `Rs. -500`.
const AMBIGUOUS_DASH_PATTERN = new RegExp(String.raw`^(?!₹[ -])${CURRENCY_SOURCE}(?: ?: ?-|-| - )`);
const CURRENCY_SUFFIX_PATTERN = new RegExp(String.raw` ?(?:${CURRENCY_SOURCE})? ?(?:/ ?[-=]*)? ?(?:only)?(\)?)$`);
const MAGNITUDE_PATTERN = new RegExp(
  String.raw`^(${GROUPED_DIGITS_SOURCE})?(?:\.(\d*))?(?: ?(${Object.keys(UNIT_EXPONENTS).join('|')})\.?)?$`,
);

function parseMagnitudeToPaise(text) {
  const [, integerDigits = '', fractionDigits = '', unit] = MAGNITUDE_PATTERN.exec(text) ?? [];
  // Without a unit, a third decimal could be a thousands group (`1.234`).
  const decimalCount = 2 + (unit ? UNIT_EXPONENTS[unit] : 0);
  if ((!integerDigits && !fractionDigits) || fractionDigits.length > decimalCount) return null;
  const paise = Number(integerDigits.replaceAll(',', '') + fractionDigits.padEnd(decimalCount, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** Returns the integer paise that text denotes, or null if it denotes no amount or more than one. */
export function parseRupeesToPaise(text) {
  if (typeof text !== 'string') return null;
  const normalizedText = normalizeNumberText(text).toLowerCase().replace(/\s+/g, ' ');
  if (normalizedText.length > MAX_AMOUNT_TEXT_LENGTH || AMBIGUOUS_DASH_PATTERN.test(normalizedText)) return null;

  const signedText = normalizedText.replace(CURRENCY_PREFIX_PATTERN, '$1').replace(CURRENCY_SUFFIX_PATTERN, '$1');
  const negativeMatch = /^(?:-(.*)|\((.*)\))$/.exec(signedText);
  const magnitudeText = negativeMatch ? (negativeMatch[1] ?? negativeMatch[2]) : signedText.replace(/^\+/, '');
  const paise = parseMagnitudeToPaise(magnitudeText.trim());
  return negativeMatch && paise ? -paise : paise;
}

/** Formats paise without the currency sign: `12,34,567`, `12.50`, `-500`. */
export function formatAmount(paise) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const fraction = digits.endsWith('00') ? '' : `.${digits.slice(-2)}`;
  return `${paise < 0 ? '-' : ''}${groupDigits(digits.slice(0, -2))}${fraction}`;
}

function addCurrencySign(amountText) {
  return amountText.startsWith('-') ? `-₹${amountText.slice(1)}` : `₹${amountText}`;
}

/** Formats paise in full: `₹12,34,567`, `₹12.50`, `-₹500`. */
export function formatRupees(paise) {
  return addCurrencySign(formatAmount(paise));
}

/** Formats paise in lakh or crore from one lakh upwards, without the currency sign: `12.35L`, `1.20Cr`, `9,500`. */
export function formatShortAmount(paise) {
  if (Math.abs(paise) < PAISE_PER_LAKH) return formatAmount(paise);
  const lakhHundredths = scalePaise(paise, 100, PAISE_PER_LAKH);
  if (Math.abs(lakhHundredths) < 10_000) return `${(lakhHundredths / 100).toFixed(2)}L`;
  return `${(scalePaise(paise, 100, PAISE_PER_CRORE) / 100).toFixed(2)}Cr`;
}

/** Formats paise for the Short currency display: `₹12.35L`. */
export function formatShortRupees(paise) {
  return addCurrencySign(formatShortAmount(paise));
}

/** Formats paise in at most six characters for a chart label: `850`, `42.5k`, `2.10L`. */
export function formatChartAmount(paise) {
  const hundredCount = scalePaise(paise, 1, 10_000);
  if (Math.abs(paise) < 100_000) return formatAmount(roundToRupee(paise));
  return Math.abs(hundredCount) <= 1000 ? `${hundredCount / 10}k` : formatShortAmount(paise);
}

/** Returns paise × numerator ÷ denominator, with halves rounded away from zero. All three are integers. */
export function scalePaise(paise, numerator, denominator) {
  const product = bigInt(paise).multiply(numerator);
  const divisor = bigInt(denominator).abs();
  const magnitude = product.abs().multiply(2).add(divisor).divide(divisor.multiply(2)).toJSNumber();
  return product.isNegative() !== denominator < 0 ? 0 - magnitude : magnitude;
}

/** Rounds paise to whole rupees; the result is still in paise. */
export function roundToRupee(paise) {
  return scalePaise(paise, 1, 100) * 100;
}

/**
 * Divides totalPaise in proportion to weights so that the shares add up to totalPaise exactly.
 * @param weights Non-negative integers with a positive sum.
 */
export function dividePaise(totalPaise, weights) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  let allocatedPaise = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const sharePaise = scalePaise(totalPaise, cumulativeWeight, totalWeight) - allocatedPaise;
    allocatedPaise += sharePaise;
    return sharePaise;
  });
}
