import fc from 'fast-check';
import { MAX_AMOUNT_PAISE } from '../constants/limits';
import { PROPERTY_OPTIONS } from '../tests/support/properties';
import { formatAmountInWords } from './amountInWords';
import {
  dividePaise,
  formatChartAmount,
  formatRupees,
  formatShortRupees,
  parseRupeesToPaise,
  scalePaise,
} from './money';

const paiseArbitrary = fc.bigInt(-BigInt(MAX_AMOUNT_PAISE), BigInt(MAX_AMOUNT_PAISE)).map(Number);

describe('parseRupeesToPaise', () => {
  it.each(
    Object.entries({
      118000: 11800000,
      '1,18,000': 11800000,
      '118,000': 11800000,
      '₹ 1,18,000.50': 11800050,
      'Rs. 500/-': 50000,
      'INR 500': 50000,
      '12k': 1200000,
      '1.5L': 15000000,
      '1.5 lakh': 15000000,
      '2 cr': 2000000000,
      '-500': -50000,
      '(500)': -50000,
      '1,024.35': 102435,
      19.99: 1999,
      '1.15L': 11500000,
      '12,50,000': 125000000,
      'Rs.750/-': 75000,
      'Rs. 4,250.50': 425050,
      '-₹500': -50000,
      '₹-500': -50000,
      '(₹ 500)': -50000,
      '₹ (500)': -50000,
      '\u2212500': -50000,
      '500 rupees only': 50000,
      '₹\u00a0500\u200b': 50000,
      '५००': 50000,
      '.5': 50,
      '500.': 50000,
      '2,14,74,836.48': 2147483648,
      '-0': 0,
      'Rs. -500.00': -50000,
      'Rs: 500/': 50000,
      '500 रुपये': 50000,
      '1.5 करोड़': 1500000000,
      'ரூபாய் 2 லட்சம்': 20000000,
    }),
  )('parses %j as %i', (text, expectedPaise) => {
    expect(parseRupeesToPaise(text)).toBe(expectedPaise);
  });

  it.each([
    '',
    ' ',
    '12,50',
    '1.234',
    '1.234,56',
    '1,2,3',
    '0,500',
    '12 50',
    'abc',
    '1e5',
    '--5',
    '(5',
    '5-',
    'Rs-500/-',
    'Rs. - 500',
    'Rs:-500',
    '1/2',
    'k',
    '₹',
    '9'.repeat(30),
  ])('returns null for %j', (text) => {
    expect(parseRupeesToPaise(text)).toBeNull();
  });

  it('returns null or a safe integer for arbitrary text', () => {
    const tokenArbitrary = fc.constantFrom(...'0159,.-+()/ ₹५\u00a0\ud800', '000', 'Rs', 'k', 'lakh', 'cr', 'only');
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: tokenArbitrary }),
      tokenArbitrary.map((token) => token.repeat(5000)),
    );
    const isValidResult = (paise) => paise === null || (Number.isSafeInteger(paise) && !Object.is(paise, -0));
    fc.assert(
      fc.property(textArbitrary, (text) => isValidResult(parseRupeesToPaise(text))),
      PROPERTY_OPTIONS,
    );
  });

  it('inverts formatRupees', () => {
    fc.assert(
      fc.property(paiseArbitrary, (paise) => parseRupeesToPaise(formatRupees(paise)) === paise),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatting', () => {
  it('groups digits as the en-IN locale does', () => {
    const hasLocaleGrouping = (paise) =>
      formatRupees(paise) ===
      (paise / 100).toLocaleString('en-IN', { style: 'currency', currency: 'INR' }).replace(/\.00$/, '');
    fc.assert(fc.property(paiseArbitrary, hasLocaleGrouping), PROPERTY_OPTIONS);
  });

  it.each([
    [123456700, '₹12,34,567', '₹12.35L', '12.35L'],
    [1250, '₹12.50', '₹12.50', '13'],
    [-50000, '-₹500', '-₹500', '-500'],
    [4250000, '₹42,500', '₹42,500', '42.5k'],
    [999999900, '₹99,99,999', '₹1.00Cr', '1.00Cr'],
  ])('formats %i as %s, %s and %s', (paise, ...expectedTexts) => {
    expect([formatRupees(paise), formatShortRupees(paise), formatChartAmount(paise)]).toEqual(expectedTexts);
  });

  it.each([
    [2360000, 'Twenty-three thousand six hundred rupees'],
    [11800050, 'One lakh eighteen thousand rupees and fifty paise'],
    [MAX_AMOUNT_PAISE, 'One hundred crore rupees'],
    [-100, 'Minus one rupee'],
  ])('spells %i as %s', (paise, expectedText) => {
    expect(formatAmountInWords(paise)).toBe(expectedText);
  });
});

describe('arithmetic', () => {
  it('rounds halves away from zero', () => {
    expect([scalePaise(5, 1, 2), scalePaise(-5, 1, 2), scalePaise(-1, 1, 3)]).toEqual([3, -3, 0]);
  });

  it('is exact when the product exceeds 2^53', () => {
    expect(scalePaise(99_999_999_999, 99_999_999_997, 99_999_999_999)).toBe(99_999_999_997);
  });

  it('divides an amount into shares that add up to it', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1 });
    const hasExactSum = (paise, weights) => dividePaise(paise, weights).reduce((sum, share) => sum + share) === paise;
    fc.assert(fc.property(paiseArbitrary, weightsArbitrary, hasExactSum), PROPERTY_OPTIONS);
  });
});
