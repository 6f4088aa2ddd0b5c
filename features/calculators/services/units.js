// The units in which inputs are typed. A unit converts between text and the canonical value that a formula takes:
// `parse` reads text, `format` writes it back, `describe` adds the unit's name, and `step` is the precision of a limit.
import { formatAmount, formatRupees, parseRupeesToPaise } from '../../../utils/money';
import { formatCount, formatNumber, normalizeNumberText, parseDecimal } from '../../../utils/numbers';
import { CFT_PER_UNIT, M2_PER_SQFT, M3_PER_CFT, MM_PER_M, MONTHS_PER_YEAR, M_PER_FOOT, M_PER_INCH } from '../constants';
import { formatFeetAndInches, parseLengthM } from './lengths';

const MAX_MAGNITUDE = 1e15;

/** Returns value × factor without floating-point error, or null if value is null or too large to format. */
function scaleValue(value, factor) {
  return value === null || Math.abs(value) > MAX_MAGNITUDE ? null : Number((value * factor).toPrecision(14));
}

/** Removes label, or the start of it, from the end of text, ignoring case, spaces and dots: `1,200 sq.ft` and `8.5%`. */
function removeUnitLabel(text, label) {
  const simplifyLabel = (labelText) => normalizeNumberText(labelText).toLowerCase().replace(/[\s.]/g, '');
  const [, numberText, labelText] = /^([-\d.,]*)([^]*)$/.exec(normalizeNumberText(text));
  return simplifyLabel(label).startsWith(simplifyLabel(labelText)) ? numberText : text;
}

/** @param options.factor The canonical value of one of this unit. */
export function defineUnit(label, { key = label, factor = 1, decimalCount = 3 } = {}) {
  const format = (value) => formatNumber(value / factor, decimalCount);
  return {
    key,
    label,
    step: factor / 10 ** decimalCount,
    parse: (text) => scaleValue(parseDecimal(removeUnitLabel(text, label)), factor),
    format,
    syntaxMessage: 'Enter a number, like 12 or 12.5',
    describe: (value) => `${format(value)}${/^(%|$)/.test(label) ? '' : ' '}${label}`,
  };
}

/** @param valuesPerMetre 1 for a canonical value in metres, and MM_PER_M for one in millimetres. */
function defineLengthUnit(label, metresPerUnit, valuesPerMetre, decimalCount) {
  return {
    ...defineUnit(label, { factor: metresPerUnit * valuesPerMetre, decimalCount }),
    parse: (text) => scaleValue(parseLengthM(text, metresPerUnit), valuesPerMetre),
  };
}

export function defineMoneyUnit(label = '') {
  const describe = (paise) => `${formatRupees(paise)} ${label}`.trim();
  return {
    label,
    step: 1,
    parse: parseRupeesToPaise,
    format: formatAmount,
    describe,
    syntaxMessage: 'Enter an amount, like 1,250 or 12.50',
    isMoney: true,
  };
}

/** Returns inches and millimetres by key of UNIT_SYSTEMS. */
export function defineThicknessUnits(valuesPerMetre) {
  return {
    Feet: defineLengthUnit('in', M_PER_INCH, valuesPerMetre, 2),
    Metres: defineLengthUnit('mm', 1 / MM_PER_M, valuesPerMetre, 1),
  };
}

export const MILLIMETRES = defineThicknessUnits(MM_PER_M).Metres;

/** Spells a length that has inches, which shows that `10.6` was read as 10 ft 7.2 in. */
function spellFeetAndInches(lengthM) {
  const text = formatFeetAndInches(lengthM, 2);
  return text.endsWith('"') ? text.replace("'", ' ft ').replace('"', ' in') : undefined;
}

export const LENGTH_UNITS = {
  Feet: {
    ...defineLengthUnit('ft', M_PER_FOOT, 1),
    step: M_PER_INCH,
    format: (lengthM) => formatFeetAndInches(lengthM, 2).replace(/'$/, ''),
    describe: (lengthM) => formatFeetAndInches(lengthM, 1),
    syntaxMessage: `Enter a length, like 10'6" or 10.5`,
    getHint: spellFeetAndInches,
    hasPunctuation: true,
  },
  Metres: defineLengthUnit('m', 1, 1, 3),
};

export const AREA_UNITS = [
  defineUnit('sq ft', { key: 'Sqft', decimalCount: 2 }),
  defineUnit('m²', { key: 'M2', factor: 1 / M2_PER_SQFT, decimalCount: 2 }),
  defineUnit('sq yd', { key: 'Sqyd', factor: 9, decimalCount: 2 }),
];

export const VOLUME_UNITS = [
  defineUnit('m³', { key: 'M3' }),
  defineUnit('cft', { key: 'Cft', factor: M3_PER_CFT, decimalCount: 2 }),
  defineUnit('units', { key: 'Unit', factor: CFT_PER_UNIT * M3_PER_CFT }),
];

export const TENURE_UNITS = [
  { ...defineUnit('years', { key: 'Years', factor: MONTHS_PER_YEAR }), step: 1, describe: formatDuration },
  { ...defineUnit('months', { key: 'Months' }), step: 1, describe: formatDuration },
];

export const INTEREST_RATE_UNITS = [
  defineUnit('% a year', { key: 'YearlyPercent' }),
  {
    ...defineUnit('₹ a month', { key: 'MonthlyRupees', factor: MONTHS_PER_YEAR }),
    describe: (percent) => `₹${formatNumber(percent / MONTHS_PER_YEAR)} per ₹100 a month`,
  },
];

/** Formats monthCount as `20 years`, `1 year 6 months` or `9 months`. */
export function formatDuration(monthCount) {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const monthText = formatCount(monthCount % MONTHS_PER_YEAR, 'month');
  if (yearCount === 0) return monthText;
  return `${formatCount(yearCount, 'year')}${monthCount % MONTHS_PER_YEAR ? ` ${monthText}` : ''}`;
}
