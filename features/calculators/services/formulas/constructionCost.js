// The cost and main materials of a house, from its built-up area.
import { findOption } from '../../../../utils/collections';
import { scalePaise } from '../../../../utils/money';
import { CRORE, FINISH_QUALITIES, RUPEE } from '../../constants';
import { defineNumber, defineOption, runFormula } from './formula';
import { BUILT_UP_AREA_RULE } from './materials';
import { roundHalfUp, toBasisPoints } from './rounding';

export const MIN_USUAL_PAISE_PER_SQFT = 1200 * RUPEE;
export const MATERIALS_PER_SQFT = { cementBagCount: 0.4, sandCft: 1.8, aggregateCft: 1.35, steelKg: 4 };

export const CONSTRUCTION_COST_RULES = {
  builtUpSqft: BUILT_UP_AREA_RULE,
  quality: defineOption(FINISH_QUALITIES, 'Standard'),
  ratePaisePerSqft: defineNumber(
    ({ quality }) => findOption(FINISH_QUALITIES, quality).ratePaisePerSqft,
    100 * RUPEE,
    20_000 * RUPEE,
  ),
  extraCostPaise: defineNumber(0, 0, 100 * CRORE),
  contingencyPercent: defineNumber(10, 0, 50),
};

function computeConstructionCost({ builtUpSqft, ratePaisePerSqft, extraCostPaise, contingencyPercent }) {
  const baseCostPaise = roundHalfUp(builtUpSqft * ratePaisePerSqft);
  const contingencyPaise = scalePaise(baseCostPaise + extraCostPaise, toBasisPoints(contingencyPercent), 10_000);
  const totalCostPaise = baseCostPaise + extraCostPaise + contingencyPaise;
  return {
    baseCostPaise,
    contingencyPaise,
    totalCostPaise,
    totalPaisePerSqft: totalCostPaise / builtUpSqft,
    ...Object.fromEntries(Object.entries(MATERIALS_PER_SQFT).map(([key, factor]) => [key, builtUpSqft * factor])),
    checks: { RateUnusuallyLow: ratePaisePerSqft < MIN_USUAL_PAISE_PER_SQFT },
  };
}

export function calculateConstructionCost(inputs) {
  return runFormula(CONSTRUCTION_COST_RULES, inputs, computeConstructionCost);
}
