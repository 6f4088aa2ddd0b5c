import {
  AREA_UNITS,
  INTEREST_RATE_UNITS,
  LENGTH_UNITS,
  MILLIMETRES,
  TENURE_UNITS,
  VOLUME_UNITS,
  formatDuration,
} from './units';

it.each([
  `10'6"`,
  `10' 6`,
  `10’6”`,
  `10′6″`,
  `10'6''`,
  `10'-6"`,
  '10 ft 6 in',
  '10 Feet 6 Inches',
  ' 10.5 ',
  '10½',
  '10 1/2',
  `126"`,
  '3.2004 m',
  '320.04cm',
  '3,200.4 mm',
  `௧௦'௬"`,
])('reads %s in a feet field as 3.2004 m', (text) => {
  expect(LENGTH_UNITS.Feet.parse(text)).toBe(3.2004);
});

it.each(['10 6', '10-6', '10,6', `10'13"`, '41/2', '1/0', '10x12', 'ten', `'`, '-', '--1', '1e3', '9'.repeat(400)])(
  'refuses %s as a length',
  (text) => {
    expect(LENGTH_UNITS.Feet.parse(text)).toBeNull();
  },
);

it.each([
  [3.048, '10'],
  [3.2004, `10'6"`],
  [0.2286, '9"'],
  [3.04799, '10'],
  [3, `9'10.11"`],
  [-3.048, '-10'],
  [0, '0'],
])('formats %d m as %s', (lengthM, expectedText) => {
  expect(LENGTH_UNITS.Feet.format(lengthM)).toBe(expectedText);
});

it.each([
  ['4½"', 114.3, MILLIMETRES],
  ['230', 230, MILLIMETRES],
  ['-2', -2, LENGTH_UNITS.Metres],
  ['1,200 Sq.Ft.', 1200, AREA_UNITS[0]],
  ['1,200 sq yd', null, AREA_UNITS[0]],
  ['9.290304', 100, AREA_UNITS[1]],
  ['200', 1800, AREA_UNITS[2]],
  ['100', 2.8316846592, VOLUME_UNITS[1]],
  ['1 unit', 2.8316846592, VOLUME_UNITS[2]],
  ['7.5 years', 90, TENURE_UNITS[0]],
  ['18 months', null, TENURE_UNITS[0]],
  ['8.5%', 8.5, INTEREST_RATE_UNITS[0]],
  ['8,5', null, INTEREST_RATE_UNITS[0]],
  ['1.1', 13.2, INTEREST_RATE_UNITS[1]],
])('converts %s to %p', (text, expectedValue, unit) => {
  expect(unit.parse(text)).toBe(expectedValue);
});

it('formats a duration in years and months', () => {
  expect([1, 12, 18, 240].map(formatDuration)).toEqual(['1 month', '1 year', '1 year 6 months', '20 years']);
});
