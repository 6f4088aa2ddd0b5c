// Parsing and formatting of lengths.
import { formatNumber, normalizeNumberText, parseDecimal } from '../../../utils/numbers';
import { M_PER_FOOT, M_PER_INCH } from '../constants';
import { roundHalfUp } from './formulas/rounding';

const INCHES_PER_FOOT = 12;

const NUMBER_SOURCE = String.raw`((?:\d+ )?\d/\d+|[\d.,]+)`;
const FOOT_SOURCE = String.raw`(?:'|ft\.?|feet|foot)`;
const INCH_SOURCE = String.raw`(?:"|in\.?|inch|inches)`;
const FEET_AND_INCHES_PATTERN = new RegExp(`^${NUMBER_SOURCE} ?${FOOT_SOURCE} ?-? ?${NUMBER_SOURCE} ?${INCH_SOURCE}?$`);

const UNIT_PATTERNS = [
  [FOOT_SOURCE, M_PER_FOOT],
  [INCH_SOURCE, M_PER_INCH],
  ['(?:m|mtrs?|metres?|meters?)', 1],
  ['cm', 0.01],
  ['mm', 0.001],
].map(([source, metresPerUnit]) => ({ pattern: new RegExp(`^${NUMBER_SOURCE} ?${source}$`), metresPerUnit }));

/** Parses a decimal or a mixed fraction such as `4 1/2`. Returns NaN for any other text. */
function parseMixedNumber(text) {
  const [, integerPart = 0, numerator, denominator] = /^(?:(\d+) )?(\d)\/(\d+)$/.exec(text) ?? [];
  if (numerator === undefined) return parseDecimal(text) ?? NaN;
  return numerator / denominator < 1 ? Number(integerPart) + numerator / denominator : NaN;
}

// NFKC would turn `4½` into `41⁄2`, and phone keyboards replace straight quotes with curly ones.
function normalizeLengthText(text) {
  return normalizeNumberText(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .toLowerCase()
    .replaceAll('⁄', '/')
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/\s+/g, ' ');
}

function parseMagnitudeM(text, defaultMetresPerUnit) {
  const [, feetText, inchesText] = FEET_AND_INCHES_PATTERN.exec(text) ?? [];
  if (feetText) {
    const inches = parseMixedNumber(inchesText);
    return inches < INCHES_PER_FOOT ? parseMixedNumber(feetText) * M_PER_FOOT + inches * M_PER_INCH : NaN;
  }
  const unit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(text));
  return unit
    ? parseMixedNumber(unit.pattern.exec(text)[1]) * unit.metresPerUnit
    : parseMixedNumber(text) * defaultMetresPerUnit;
}

/**
 * Returns the metres that text denotes (`10'6"`, `4½ in`, `3.2 m`), or null if it denotes none or is ambiguous.
 * @param defaultMetresPerUnit The unit of a number that names none.
 */
export function parseLengthM(text, defaultMetresPerUnit) {
  const [, sign, magnitudeText] = /^(-?)([^-].*)$/.exec(normalizeLengthText(text)) ?? ['', '', ''];
  const magnitudeM = parseMagnitudeM(magnitudeText, defaultMetresPerUnit);
  if (!Number.isFinite(magnitudeM)) return null;
  return sign ? -magnitudeM : magnitudeM;
}

/** Formats lengthM as `10'6"`, `10'` or `9"`, with at most decimalCount decimals in the inches. */
export function formatFeetAndInches(lengthM, decimalCount) {
  const totalInches = roundHalfUp(Math.abs(lengthM) / M_PER_INCH, decimalCount);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  const feetText = feet > 0 || inches === 0 ? `${formatNumber(feet)}'` : '';
  const inchesText = inches > 0 ? `${formatNumber(inches, decimalCount)}"` : '';
  return `${lengthM < 0 ? '-' : ''}${feetText}${inchesText}`;
}
