// Checks the calculators against the worked examples in ../shared/fixtures.
import fs from 'node:fs';
import path from 'node:path';
import { CALCULATORS } from '../../features/calculators/services/definitions';

const CASES = JSON.parse(
  fs.readFileSync(path.join(__dirname, '../../../shared/fixtures/calculator_cases.json'), 'utf8'),
);
const FUNCTIONS_BY_NAME = Object.fromEntries(CALCULATORS.map(({ calculate }) => [calculate.name, calculate]));

it('has a case for every calculator', () => {
  expect(new Set(CASES.map((testCase) => testCase.functionName))).toEqual(new Set(Object.keys(FUNCTIONS_BY_NAME)));
});

describe.each(CASES)('$functionName: $description', ({ functionName, inputs, expected, tolerancePercent }) => {
  it.each(Object.entries(expected))('gives %s = %p', (outputPath, expectedValue) => {
    const actualValue = outputPath
      .split('.')
      .reduce((parent, key) => parent[key], FUNCTIONS_BY_NAME[functionName](inputs));
    expect(actualValue).toEqual(expect.any(Number));
    expect(Math.abs(actualValue - expectedValue)).toBeLessThanOrEqual(
      (Math.abs(expectedValue) * tolerancePercent) / 100,
    );
  });
});
