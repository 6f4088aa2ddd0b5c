import { findOption } from '../../../utils/collections';
import {
  evaluateValues,
  getDerivedValues,
  getHouseChanges,
  getInitialValues,
  listInputFields,
  listOverriddenFields,
} from './calculatorValues';
import { CALCULATORS } from './definitions';
import { BRICKS_CALCULATOR } from './definitions/bricks';

function evaluateChanges(key, changes, units = {}) {
  const calculator = findOption(CALCULATORS, key);
  return evaluateValues(calculator, { ...getInitialValues(calculator), ...changes }, units);
}

it.each(CALCULATORS)('$key has one field for each input and opens with the defaults of its formula', (calculator) => {
  expect(
    listInputFields(calculator)
      .map((field) => field.name)
      .sort(),
  ).toEqual(Object.keys(calculator.rules).sort());
  expect(evaluateChanges(calculator.key, {}).outputs).toEqual({ ...calculator.calculate({}), errors: [] });
});

it.each([
  ['Concrete', { wetVolumeM3: null }, {}, 'Enter a number, like 12 or 12.5'],
  ['Concrete', { wetVolumeM3: 0 }, {}, 'Enter a number above zero'],
  ['Concrete', { wetVolumeM3: 2000 }, { wetVolumeM3: 'Cft' }, 'This can be at most 35,314.66 cft'],
  ['Concrete', { wastagePercent: -1 }, {}, 'This cannot be negative'],
  ['Tiles', { lengthM: '10 6' }, {}, `Enter a length, like 10'6" or 10.5`],
  ['Tiles', { lengthM: 0.1 }, {}, `This must be at least 1'`],
  ['Tiles', { lengthM: 0.1 }, { system: 'Metres' }, 'This must be at least 0.3 m'],
  ['Emi', { principalPaise: 100 }, {}, 'This must be at least ₹1,000'],
  ['Emi', { tenureMonths: 372 }, {}, 'This can be at most 30 years'],
  ['Emi', { tenureMonths: 15.6 }, {}, 'This must come to a whole number of months'],
  ['Interest', { tenureMonths: null }, {}, 'Enter a number above zero'],
  ['BudgetPlan', { otherPercent: 6 }, {}, 'The shares add up to 103%. Take off 3% to make 100%'],
])('%s explains %j in the units %j', (key, changes, units, expectedMessage) => {
  const { result, messagesByField } = evaluateChanges(key, changes, units);
  expect(messagesByField).toEqual({ [Object.keys(changes)[0]]: expectedMessage });
  expect(result).toBeNull();
});

it('summarizes an error by its field, or by the sum of the shares', () => {
  expect(evaluateChanges('BudgetPlan', { cementPercent: 101 }).errorSummary).toBe('Check “Cement”');
  expect(evaluateChanges('BudgetPlan', { cementPercent: 12 }).errorSummary).toBe('Shares add up to 103%');
});

it('reads an empty field as 0 where 0 is allowed', () => {
  expect(evaluateChanges('Steel', { wastagePercent: null }).outputs.purchaseSteelKg).toBe(4000);
});

it('shows existing EMIs above half the income at their field, with a result of ₹0', () => {
  const { result, messagesByField } = evaluateChanges('LoanEligibility', { existingEmiPaise: 4000000 });
  expect(messagesByField.existingEmiPaise).toContain('50% or more of the income');
  expect(result).toMatchObject({ headline: { value: '₹0' }, warnings: [], links: [] });
});

it('derives the width of a block from an edited wall thickness, and keeps edited values', () => {
  const values = getInitialValues(BRICKS_CALCULATOR, {
    brickType: 'AacBlock',
    wallThicknessMm: 150,
    ratePaisePerBrick: 0,
  });
  const editedFields = listOverriddenFields(BRICKS_CALCULATOR, values);
  expect(editedFields).toEqual(['wallThicknessMm', 'ratePaisePerBrick']);
  expect(getDerivedValues(BRICKS_CALCULATOR, { ...values, wallThicknessMm: 100 }, new Set(editedFields))).toEqual({
    brickLengthMm: 600,
    brickWidthMm: 100,
    brickHeightMm: 200,
  });
});

it.each([
  ['keeps a typed area if the house has none', 1800, 0, {}],
  ['replaces a typed area with that of the house', 1800, 800, { builtUpSqft: 800 }],
  ['does not pass the area of one house to another', 1500, 0, { builtUpSqft: 1000 }],
])('a change of house %s', (_, builtUpSqft, nextHouseSqft, expectedChanges) => {
  const calculator = findOption(CALCULATORS, 'ConstructionCost');
  const houses = [{ builtUpSqft: 1500 }, { builtUpSqft: nextHouseSqft }];
  expect(getHouseChanges(calculator, { builtUpSqft }, ...houses)).toEqual(expectedChanges);
});
