import { findOption } from '../../../../utils/collections';
import { CRORE, LAKH } from '../../constants';
import { CALCULATORS } from '../definitions';

const calculate = (key, inputs) => findOption(CALCULATORS, key).calculate(inputs);

it.each([
  ['Concrete', { grade: 'M30' }, 'grade', 'InvalidOption'],
  ['Paint', { includePutty: 1 }, 'includePutty', 'InvalidOption'],
  ...['1', null, NaN, Infinity].map((wetVolumeM3) => ['Concrete', { wetVolumeM3 }, 'wetVolumeM3', 'NotANumber']),
  ['Concrete', { wetVolumeM3: 0 }, 'wetVolumeM3', 'NotPositive'],
  ['Emi', { tenureMonths: -1.5 }, 'tenureMonths', 'NotPositive'],
  ['Emi', { tenureMonths: 400.5 }, 'tenureMonths', 'NotAnInteger'],
  ['Interest', { extraDays: 0.5 }, 'extraDays', 'NotAnInteger'],
  ['Emi', { tenureMonths: 361 }, 'tenureMonths', 'OutOfRange'],
  ['Concrete', { wastagePercent: -1 }, 'wastagePercent', 'OutOfRange'],
  ['Bricks', { openingAreaSqft: 500, jointMm: 1 }, 'jointMm', 'OutOfRange'],
  ['BudgetPlan', { cementPercent: 9.01 }, 'otherPercent', 'PercentSumNot100'],
  ['Bricks', { openingAreaSqft: 100 }, 'openingAreaSqft', 'OpeningsTooLarge'],
  ['Bricks', { wallThicknessMm: 100 }, 'wallThicknessMm', 'WallThinnerThanBrick'],
  ['Tiles', { mode: 'Wall', openingAreaSqft: 308 }, 'openingAreaSqft', 'OpeningsTooLarge'],
  ['Flooring', { doorWidthM: 14 }, 'doorWidthM', 'OpeningsTooLarge'],
  ['Paint', { openingAreaSqft: 560 }, 'openingAreaSqft', 'OpeningsTooLarge'],
  ['WaterTank', { depthM: 0.3, freeboardMm: 300 }, 'freeboardMm', 'FreeboardTooLarge'],
  ['CompoundWall', { mode: 'Length', boundaryLengthM: 3.5 }, 'gateWidthM', 'OpeningsTooLarge'],
  ['Parking', { carCount: 0, twoWheelerCount: 0 }, 'carCount', 'NoVehicles'],
  ['Emi', { prepaymentPaise: 1, prepaymentMonth: 240 }, 'prepaymentMonth', 'PrepaymentAfterTenure'],
  [
    'Emi',
    { prepaymentPaise: 1, tenureMonths: 12, prepaymentMode: 'ReduceEmi' },
    'prepaymentMonth',
    'PrepaymentAfterTenure',
  ],
  ['Interest', { tenureMonths: 0 }, 'tenureMonths', 'NotPositive'],
  ['Interest', { mode: 'Compound', annualRatePercent: 120, tenureMonths: 360 }, 'tenureMonths', 'ResultTooLarge'],
])('%s rejects %p on %s with %s', (key, inputs, field, code) => {
  expect(calculate(key, inputs)).toEqual({ errors: [{ field, code }], warnings: [] });
});

it.each([
  ['ConstructionCost', { ratePaisePerSqft: 119999 }, { ratePaisePerSqft: 120000 }, 'RateUnusuallyLow'],
  ['BudgetPlan', { builtUpSqft: 2084 }, { builtUpSqft: 2083 }, 'BudgetUnusuallyLow'],
  ['Concrete', { grade: 'M15' }, {}, 'GradeBelowRccMinimum'],
  ['Concrete', { grade: 'M25' }, {}, 'DesignMixRequired'],
  ['Bricks', { jointMm: 5 }, { jointMm: 6 }, 'ThinJointNeedsAdhesive'],
  ['Steel', { steelKgPerSqft: 5.6 }, { steelKgPerSqft: 3.5 }, 'SteelFactorUnusual'],
  ['Tiles', { wastagePercent: 4 }, { wastagePercent: 5 }, 'WastageLow'],
  ['Flooring', { wastagePercent: 0 }, {}, 'WastageLow'],
  ['Paint', { primerCoatCount: 0 }, { primerCoatCount: 0, includePutty: false }, 'PuttyWithoutPrimer'],
  ['WaterTank', { storageDays: 0.5 }, { storageDays: 1 }, 'SupplyBelowOneDay'],
  ['CompoundWall', { heightM: 1.53 }, { heightM: 5 * 0.3048 }, 'HeightNeedsApprovalCheck'],
  ['CompoundWall', { pillarSpacingM: 3.66 }, { pillarSpacingM: 12 * 0.3048 }, 'PillarSpacingWide'],
  ['Parking', { availableLengthM: 6, availableWidthM: 3 }, { availableLengthM: 1 }, 'SpaceBelowNbcMinimum'],
  ['Staircase', { maxRiserMm: 200 }, { maxRiserMm: 190, floorHeightM: 3.04 }, 'RiserAboveNbcLimit'],
  ['Staircase', { treadMm: 249 }, { treadMm: 250 }, 'TreadBelowNbcLimit'],
  ['Staircase', { widthM: 0.9 }, { widthM: 1 }, 'WidthBelowNbcLimit'],
  ['Staircase', { mode: 'Straight' }, { floorHeightM: 4.2 }, 'FlightAboveNbcLimit'],
  ['Staircase', { landingDepthM: 1 }, { widthM: 2 }, 'LandingTooShallow'],
  ['Staircase', { treadMm: 400 }, { treadMm: 400, floorHeightM: 3, maxRiserMm: 150 }, 'StrideUncomfortable'],
  ['Emi', {}, { tenureMonths: 120 }, 'InterestExceedsPrincipal'],
  ['Emi', { prepaymentPaise: CRORE }, { prepaymentPaise: 10 * LAKH }, 'PrepaymentExceedsBalance'],
  ['LoanEligibility', { existingEmiPaise: 3000000 }, { existingEmiPaise: 2999999 }, 'NoRepaymentCapacity'],
  ['LoanEligibility', { propertyValuePaise: LAKH }, { propertyValuePaise: CRORE }, 'LimitedByPropertyValue'],
  ['LoanEligibility', { foirPercent: 51 }, {}, 'FoirAboveHalf'],
  ['Interest', { annualRatePercent: 24 }, { annualRatePercent: 23.99 }, 'RateHigh'],
])('%s warns for %j but not for %j', (key, warnedInputs, acceptedInputs, code) => {
  expect(calculate(key, warnedInputs).warnings).toEqual([code]);
  expect(calculate(key, acceptedInputs)).toMatchObject({ errors: [], warnings: [] });
  expect(findOption(CALCULATORS, key).messages).toHaveProperty(code);
});

it.each([
  ['Concrete', { lengthM: -1, grade: undefined, unknownKey: 1 }],
  ['Flooring', { mode: 'Wall' }],
  ['WaterTank', { shape: 'Oval', diameterM: 'wide' }],
  ['Emi', { prepaymentMonth: 999, prepaymentMode: 'Never' }],
])('%s ignores %j', (key, inputs) => {
  expect(calculate(key, inputs)).toEqual(calculate(key));
});
