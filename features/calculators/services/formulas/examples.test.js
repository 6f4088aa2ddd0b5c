// Cases worked from the formulas in docs/calculators.md.
import { findOption } from '../../../../utils/collections';
import { CRORE, LAKH } from '../../constants';
import { CALCULATORS } from '../definitions';

const calculate = (key, inputs) => findOption(CALCULATORS, key).calculate(inputs);

it.each([
  [
    'ConstructionCost',
    { builtUpSqft: 1200, quality: 'Premium', extraCostPaise: 2 * LAKH },
    { baseCostPaise: 372000000, contingencyPaise: 39200000, totalCostPaise: 431200000, totalPaisePerSqft: 359333 },
  ],
  [
    'ConstructionCost',
    { builtUpSqft: 1200 },
    { cementBagCount: 480, sandCft: 2160, aggregateCft: 1620, steelKg: 4800 },
  ],
  ['BudgetPlan', {}, { budgetPaisePerSqft: null }],
  ['BudgetPlan', { builtUpSqft: 1250 }, { budgetPaisePerSqft: 200000 }],
  ['Concrete', {}, { cementBagCount: 8.07, purchaseCementBagCount: 9, sandCft: 14.83, totalCostPaise: 585000 }],
  [
    'Concrete',
    { mode: 'Dimensions', grade: 'M15', lengthM: 5, widthM: 2, depthM: 0.1, memberCount: 2 },
    { wetVolumeM3: 2, dryVolumeM3: 3.08, cementM3: 0.44, sandM3: 0.88, aggregateM3: 1.76 },
  ],
  [
    'Bricks',
    { brickType: 'ModularBrick', lengthM: 5, heightM: 1, wastagePercent: 10 },
    { brickCount: 500, purchaseBrickCount: 550, wetMortarM3: 0.231, cementBagCount: 1.26, brickCostPaise: 495000 },
  ],
  ['Bricks', { brickType: 'AacBlock', lengthM: 6.1, heightM: 2.1, wallThicknessMm: 100 }, { brickCount: 100 }],
  ['Steel', {}, { purchaseSteelKg: 4200, bindingWireKg: 40, steelCostPaise: 27300000, purchaseStockBarCount: null }],
  [
    'Steel',
    { mode: 'BarWeight', barDiameterMm: 18, barLengthM: 7 },
    { unitWeightKgPerM: 2, steelKg: 140, purchaseStockBarCount: 10, purchaseSteelKg: 240 },
  ],
  ['Steel', { mode: 'BarWeight' }, { unitWeightKgPerM: 0.889, purchaseStockBarCount: 11 }],
  ['Tiles', { lengthM: 6, widthM: 3, doorWidthM: 0 }, { tileCount: 55, purchaseTileCount: 61, purchaseBoxCount: 16 }],
  ['Tiles', { mode: 'Wall', openingAreaSqft: 8 }, { surfaceAreaSqft: 300, skirtingAreaSqft: 0 }],
  [
    'Flooring',
    { skirtingHeightMm: 0 },
    { purchaseAreaSqft: 132, cementBagCount: 4.4, mortarCostPaise: 314000, totalCostPaise: 2438000 },
  ],
  ['Paint', { includeCeiling: false, includePutty: false }, { paintAreaSqft: 403, paintLitres: 5.04, puttyKg: 0 }],
  [
    'Paint',
    { mode: 'Area', surfaceAreaSqft: 3120, wastagePercent: 0 },
    { materialCostPaise: 2353000, paintPackRows: [1, 1, 2, 1].map((packCount) => ({ packCount })) },
  ],
  ['WaterTank', { depthM: 1.5 }, { capacityLitres: 1350, purchaseTankLitres: 1500, squareSideM: 1 }],
  ['WaterTank', { personCount: 20 }, { purchaseTankLitres: 6000 }],
  [
    'WaterTank',
    { mode: 'Dimensions', shape: 'Circular', diameterM: 2, depthM: 1.15 },
    { capacityLitres: 3141.59, supplyDays: 4.65, purchaseTankLitres: null },
  ],
  ['CompoundWall', {}, { wallAreaSqft: 750, pillarCount: 16, masonryLengthM: 42.04, totalPaisePerRunningFoot: 125000 }],
  ['CompoundWall', { gateWidthM: 0 }, { pillarCount: 16 }],
  ['CompoundWall', { mode: 'Length', gateWidthM: 0 }, { pillarCount: 11, totalCostPaise: 12500000 }],
  ['Parking', {}, { parkingAreaM2: 20.5, grossAreaM2: 30.5, carCapacityCount: null }],
  ['Parking', { bayType: 'Common', availableLengthM: 10, availableWidthM: 8.25 }, { carCapacityCount: 6 }],
  ['Staircase', {}, { riserCount: 18, riserMm: 169.33, totalLengthM: 3.099, waistLengthM: 2.54, pitchDegrees: 33.69 }],
  [
    'Staircase',
    { mode: 'Straight', floorHeightM: 3, maxRiserMm: 180, treadMm: 250, widthM: 1 },
    { riserCount: 17, totalLengthM: 4, waistLengthM: 5, concreteVolumeM3: 1.103 },
  ],
  ['Emi', { principalPaise: 10 * LAKH, annualRatePercent: 9, tenureMonths: 120 }, { emiPaise: 1266758 }],
  [
    'Emi',
    { principalPaise: 201000, annualRatePercent: 12, tenureMonths: 2 },
    { emiPaise: 102010, totalInterestPaise: 3020 },
  ],
  ['Emi', { principalPaise: LAKH, annualRatePercent: 0, tenureMonths: 3 }, { lastInstallmentPaise: 3333334 }],
  [
    'Emi',
    { principalPaise: 24 * LAKH, annualRatePercent: 0, prepaymentPaise: LAKH },
    { savedMonthCount: 10, revisedEmiPaise: null },
  ],
  [
    'Emi',
    { principalPaise: 24 * LAKH, annualRatePercent: 0, prepaymentPaise: 114000000, prepaymentMode: 'ReduceEmi' },
    { savedMonthCount: 0, revisedEmiPaise: 500000 },
  ],
  ['LoanEligibility', { annualRatePercent: 0 }, { eligibleLoanPaise: 72 * LAKH, ownContributionPaise: null }],
  [
    'LoanEligibility',
    { propertyValuePaise: 20 * LAKH },
    { eligibleLoanPaise: 18 * LAKH, ownContributionPaise: 2 * LAKH },
  ],
  ['LoanEligibility', { propertyValuePaise: 35 * LAKH }, { propertyLimitPaise: 30 * LAKH }],
  ['LoanEligibility', { propertyValuePaise: 50 * LAKH }, { propertyLimitPaise: 40 * LAKH }],
  ['LoanEligibility', { propertyValuePaise: 2 * CRORE }, { propertyLimitPaise: 150 * LAKH }],
  ['Interest', { tenureMonths: 6, extraDays: 15 }, { interestPaise: 650000, monthlyInterestPaise: 100000 }],
  ['Interest', { mode: 'Compound', annualRatePercent: 10, tenureMonths: 30 }, { totalAmountPaise: 12705000 }],
  ['Interest', { annualRatePercent: 1.005 }, { interestPaise: 101000 }],
])('%s calculates %j', (key, inputs, expectedOutputs) => {
  expect(calculate(key, inputs)).toMatchObject({ ...expectedOutputs, errors: [] });
});

it('gives the paise left over to the largest remainders, the lower index first on a tie', () => {
  const { categoryRows } = calculate('BudgetPlan', { totalBudgetPaise: 100005 });
  const increasedRows = categoryRows.filter((row) => row.amountPaise > row.sharePercent * 1000);
  expect(increasedRows.map((row) => row.category)).toEqual([
    'Cement',
    'Steel',
    'BricksAndBlocks',
    'Labour',
    'Woodwork',
  ]);
});
