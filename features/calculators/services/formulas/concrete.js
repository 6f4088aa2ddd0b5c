// Cement, sand and aggregate for a nominal concrete mix.
import { findOption } from '../../../../utils/collections';
import { CEMENT_BAG_M3, CONCRETE_GRADES, RUPEE } from '../../constants';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { CEMENT_AND_SAND_RATE_RULES, defineWastage, toCft } from './materials';
import { toPurchaseQuantity } from './rounding';

export const DRY_CONCRETE_FACTOR = 1.54;
const MIN_RCC_STRENGTH_MPA = 20;
const MAX_NOMINAL_MIX_STRENGTH_MPA = 20;

export const CONCRETE_RULES = {
  mode: defineOption(['Volume', 'Dimensions']),
  grade: defineOption(CONCRETE_GRADES, 'M20'),
  ...restrictToMode('Volume', { wetVolumeM3: defineNumber(1, 0.001, 1000) }),
  ...restrictToMode('Dimensions', {
    lengthM: defineNumber(3.048, 0.05, 100),
    widthM: defineNumber(3.048, 0.05, 100),
    depthM: defineNumber(0.127, 0.01, 20),
    memberCount: defineNumber(1, 1, 500),
  }),
  wastagePercent: defineWastage(0),
  ...CEMENT_AND_SAND_RATE_RULES,
  aggregateRatePaisePerCft: defineNumber(45 * RUPEE, 0, 500 * RUPEE),
};

function computeConcrete(inputs) {
  const { strengthMpa, sandParts, aggregateParts } = findOption(CONCRETE_GRADES, inputs.grade);
  const wetVolumeM3 = inputs.wetVolumeM3 ?? inputs.lengthM * inputs.widthM * inputs.depthM * inputs.memberCount;
  const dryVolumeM3 = wetVolumeM3 * DRY_CONCRETE_FACTOR;
  const cementM3 = dryVolumeM3 / (1 + sandParts + aggregateParts);
  const sandM3 = cementM3 * sandParts;
  const aggregateM3 = cementM3 * aggregateParts;
  const cementBagCount = cementM3 / CEMENT_BAG_M3;
  const purchaseCementBagCount = toPurchaseQuantity(cementBagCount, inputs.wastagePercent);
  const purchaseSandCft = toPurchaseQuantity(toCft(sandM3), inputs.wastagePercent);
  const purchaseAggregateCft = toPurchaseQuantity(toCft(aggregateM3), inputs.wastagePercent);
  return {
    wetVolumeM3,
    dryVolumeM3,
    cementM3,
    sandM3,
    aggregateM3,
    cementBagCount,
    sandCft: toCft(sandM3),
    aggregateCft: toCft(aggregateM3),
    purchaseCementBagCount,
    purchaseSandCft,
    purchaseAggregateCft,
    totalCostPaise:
      purchaseCementBagCount * inputs.cementRatePaisePerBag +
      purchaseSandCft * inputs.sandRatePaisePerCft +
      purchaseAggregateCft * inputs.aggregateRatePaisePerCft,
    checks: {
      GradeBelowRccMinimum: strengthMpa < MIN_RCC_STRENGTH_MPA,
      DesignMixRequired: strengthMpa > MAX_NOMINAL_MIX_STRENGTH_MPA,
    },
  };
}

export function calculateConcrete(inputs) {
  return runFormula(CONCRETE_RULES, inputs, computeConcrete);
}
