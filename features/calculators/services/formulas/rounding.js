// Rounding shared by the formulas. Every function first rounds its argument to 6 decimals.
import bigInt from 'big-integer';

const PRECISION = 1_000_000;

/** Rounds value to 6 decimals, which removes floating-point error before a comparison or a ceil. */
export function removeFloatError(value) {
  const integerPart = Math.floor(value);
  return integerPart + Math.round((value - integerPart) * PRECISION) / PRECISION;
}

export function roundHalfUp(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.floor(removeFloatError(value * scale) + 0.5) / scale;
}

export function roundUp(value) {
  return Math.ceil(removeFloatError(value));
}

export function roundDown(value) {
  return Math.floor(removeFloatError(value));
}

/** Returns quantity with wastage, rounded up. */
export function toPurchaseQuantity(quantity, wastagePercent) {
  return roundUp(quantity * (1 + wastagePercent / 100));
}

export function toBasisPoints(percent) {
  return roundHalfUp(percent * 100);
}

function divideToMillionths(numerator, denominator) {
  return bigInt(numerator)
    .multiply(2 * PRECISION)
    .add(denominator)
    .divide(bigInt(denominator).multiply(2));
}

/** roundHalfUp of a non-negative quotient whose terms are integers or big integers. */
export function roundQuotientHalfUp(numerator, denominator) {
  return divideToMillionths(numerator, denominator)
    .add(PRECISION / 2)
    .divide(PRECISION)
    .toJSNumber();
}

/** roundDown of a non-negative quotient whose terms are integers or big integers. */
export function roundQuotientDown(numerator, denominator) {
  return divideToMillionths(numerator, denominator).divide(PRECISION).toJSNumber();
}

function roundOutput(outputName, value) {
  if (Array.isArray(value)) return value.map(roundOutputs);
  if (typeof value !== 'number') return value;
  if (outputName.includes('Paise')) return roundHalfUp(value);
  return roundHalfUp(value, /M[23]?$/.test(outputName) ? 3 : 2);
}

/** Rounds each output to the precision that the unit in its name implies. */
export function roundOutputs(outputs) {
  return Object.fromEntries(Object.entries(outputs).map(([key, value]) => [key, roundOutput(key, value)]));
}
