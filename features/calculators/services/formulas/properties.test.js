import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../../tests/support/properties';
import { sumBy } from '../../../../utils/collections';
import { EXPENSE_CATEGORIES } from '../../../expenses/constants';
import { evaluateValues } from '../calculatorValues';
import { CALCULATORS } from '../definitions';
import { formatEstimateText } from '../estimateSharing';
import { buildFlightOutlines } from '../staircaseSection';
import { LENGTH_UNITS } from '../units';
import { calculateBricks } from './bricks';
import { BUDGET_PLAN_RULES, calculateBudgetPlan, getPercentField } from './budgetPlan';
import { calculateConcrete } from './concrete';
import { EMI_RULES, calculateEmi } from './emi';
import { calculateFlooring } from './flooring';
import { isIntegerInput, resolveInputs } from './formula';
import { LOAN_ELIGIBILITY_RULES, calculateLoanEligibility } from './loanEligibility';
import { calculatePaint } from './paint';
import { STAIRCASE_RULES, calculateStaircase } from './staircase';
import { calculateTiles } from './tiles';

const INVALID_TEXT_PATTERN = /NaN|Infinity|undefined|null|false|\de[+-]|-₹?\d/;

function buildValueArbitrary(field, { keys, min, max }) {
  if (keys) return fc.constantFrom(...keys);
  const scale = isIntegerInput(field) ? 1 : 1000;
  const arbitrary = fc.integer({ min: Math.round(min * scale), max: max * scale }).map((value) => value / scale);
  return fc.oneof(fc.constantFrom(min, max), { arbitrary, weight: 3 });
}

function buildInputsArbitrary(rules) {
  return fc.record(
    Object.fromEntries(Object.entries(rules).map(([field, rule]) => [field, buildValueArbitrary(field, rule)])),
  );
}

const cutCount = EXPENSE_CATEGORIES.length - 1;
const budgetInputsArbitrary = fc
  .tuple(
    buildInputsArbitrary(BUDGET_PLAN_RULES),
    fc.array(fc.nat(10_000), { minLength: cutCount, maxLength: cutCount }),
  )
  .map(([inputs, cuts]) => {
    const bounds = [0, ...cuts, 10_000].sort((left, right) => left - right);
    const percents = EXPENSE_CATEGORIES.map(({ key }, index) => [
      getPercentField(key),
      (bounds[index + 1] - bounds[index]) / 100,
    ]);
    return { ...inputs, ...Object.fromEntries(percents) };
  });

function assertProperty(arbitrary, predicate, numRuns = 500) {
  fc.assert(fc.property(arbitrary, predicate), { ...PROPERTY_OPTIONS, numRuns });
}

it('repays exactly the principal and ends the EMI schedule at 0', () => {
  assertProperty(buildInputsArbitrary(EMI_RULES), (inputs) => {
    const { errors, yearlyRows, totalPaymentPaise, installmentCount } = calculateEmi(inputs);
    fc.pre(errors.length === 0);
    expect(sumBy(yearlyRows, 'principalPaise') + sumBy(yearlyRows, 'prepaymentPaise')).toBe(inputs.principalPaise);
    expect(totalPaymentPaise).toBe(inputs.principalPaise + sumBy(yearlyRows, 'interestPaise'));
    expect([inputs.principalPaise, ...yearlyRows.map((row) => row.closingBalancePaise)]).toEqual([
      ...yearlyRows.map((row) => row.openingBalancePaise),
      0,
    ]);
    expect(Math.min(...yearlyRows.flatMap(Object.values))).toBe(0);
    expect(installmentCount).toBeLessThanOrEqual(inputs.tenureMonths);
  });
});

it('inverts the EMI formula in loan eligibility', () => {
  assertProperty(buildInputsArbitrary(LOAN_ELIGIBILITY_RULES), (inputs) => {
    const { incomeLimitPaise, maxEmiPaise } = calculateLoanEligibility(inputs);
    const { errors, emiPaise } = calculateEmi({ ...inputs, principalPaise: incomeLimitPaise });
    fc.pre(errors.length === 0);
    expect([0, 1]).toContain(maxEmiPaise - emiPaise);
  });
});

it('splits a budget into parts that add up to it, each within one paisa of its share', () => {
  assertProperty(budgetInputsArbitrary, (inputs) => {
    const { categoryRows } = calculateBudgetPlan(inputs);
    const getErrorPaise = (row) => Math.abs(row.amountPaise - (inputs.totalBudgetPaise * row.sharePercent) / 100);
    expect(sumBy(categoryRows, 'amountPaise')).toBe(inputs.totalBudgetPaise);
    expect(Math.max(...categoryRows.map(getErrorPaise))).toBeLessThan(1);
  });
});

it('gives the same outputs for a length typed in feet and in metres', () => {
  const formulas = [
    calculateBricks,
    calculateTiles,
    calculateFlooring,
    calculatePaint,
    (inputs) => calculateConcrete({ ...inputs, mode: 'Dimensions' }),
  ];
  assertProperty(
    fc.tuple(fc.integer({ min: 1, max: 300 }), fc.nat(11)),
    ([feet, inches]) => {
      const imperialM = LENGTH_UNITS.Feet.parse(`${feet}'${inches}"`);
      const metricM = LENGTH_UNITS.Metres.parse(String(((feet * 12 + inches) * 254) / 10_000));
      for (const calculate of formulas) {
        expect(calculate({ lengthM: imperialM })).toEqual({ ...calculate({ lengthM: metricM }), errors: [] });
      }
    },
    200,
  );
});

it('draws a staircase that spans exactly its length and height', () => {
  assertProperty(
    buildInputsArbitrary(STAIRCASE_RULES),
    (rawInputs) => {
      const { inputs } = resolveInputs(STAIRCASE_RULES, rawInputs);
      const outputs = calculateStaircase(inputs);
      const points = buildFlightOutlines(inputs, outputs).flat();
      [outputs.totalLengthM, inputs.floorHeightM].forEach((expectedM, axisIndex) => {
        const coordinates = points.map((point) => point[axisIndex]);
        expect(Math.min(...coordinates)).toBeCloseTo(0);
        expect(Math.max(...coordinates)).toBeCloseTo(expectedM);
      });
    },
    200,
  );
});

it.each(CALCULATORS)('$key shows a message or finite, non-negative figures for any input in range', (calculator) => {
  const arbitrary = calculator.key === 'BudgetPlan' ? budgetInputsArbitrary : buildInputsArbitrary(calculator.rules);
  let resultCount = 0;
  assertProperty(
    fc.tuple(arbitrary, fc.constantFrom('Feet', 'Metres')),
    ([values, system]) => {
      const units = { system };
      const { inputs, outputs, result, messagesByField } = evaluateValues(calculator, values, units);
      const texts = result
        ? [formatEstimateText(calculator, { name: 'Estimate', inputs, outputs, units })]
        : outputs.errors.map(({ field }) => String(messagesByField[field]));
      expect(texts.join()).not.toMatch(INVALID_TEXT_PATTERN);
      if (result) resultCount += 1;
    },
    200,
  );
  expect(resultCount).toBeGreaterThan(20);
});
