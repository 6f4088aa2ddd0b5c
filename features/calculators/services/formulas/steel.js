// Reinforcement steel, by thumb rule or by the weight of cut bars.
import { RUPEE } from '../../constants';
import { MATERIALS_PER_SQFT } from './constructionCost';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { BUILT_UP_AREA_RULE, defineWastage } from './materials';
import { roundDown, roundUp, toPurchaseQuantity } from './rounding';

export const STOCK_BAR_LENGTH_M = 12;
export const UNIT_WEIGHT_DIVISOR = 162;
export const BINDING_WIRE_FACTOR = 0.01;

export const STEEL_RULES = {
  mode: defineOption(['ThumbRule', 'BarWeight']),
  wastagePercent: defineWastage(5),
  ratePaisePerKg: defineNumber(65 * RUPEE, 0, 500 * RUPEE),
  ...restrictToMode('ThumbRule', {
    builtUpSqft: BUILT_UP_AREA_RULE,
    steelKgPerSqft: defineNumber(MATERIALS_PER_SQFT.steelKg, 1, 10),
  }),
  ...restrictToMode('BarWeight', {
    barDiameterMm: defineNumber(12, 4, 40),
    barLengthM: defineNumber(STOCK_BAR_LENGTH_M, 0.1, STOCK_BAR_LENGTH_M),
    barCount: defineNumber(10, 1, 100_000),
  }),
};

export function countCutsPerStockBar(barLengthM) {
  return roundDown(STOCK_BAR_LENGTH_M / barLengthM);
}

function computeThumbRuleWeight({ builtUpSqft, steelKgPerSqft, wastagePercent }) {
  const steelKg = builtUpSqft * steelKgPerSqft;
  const purchaseSteelKg = toPurchaseQuantity(steelKg, wastagePercent);
  return { unitWeightKgPerM: null, totalLengthM: null, steelKg, purchaseStockBarCount: null, purchaseSteelKg };
}

function computeBarWeight({ barDiameterMm, barLengthM, barCount, wastagePercent }) {
  const unitWeightKgPerM = barDiameterMm ** 2 / UNIT_WEIGHT_DIVISOR;
  const totalLengthM = barLengthM * barCount;
  const purchaseStockBarCount = Math.max(
    roundUp(barCount / countCutsPerStockBar(barLengthM)),
    toPurchaseQuantity(totalLengthM / STOCK_BAR_LENGTH_M, wastagePercent),
  );
  return {
    unitWeightKgPerM,
    totalLengthM,
    steelKg: unitWeightKgPerM * totalLengthM,
    purchaseStockBarCount,
    purchaseSteelKg: roundUp(purchaseStockBarCount * STOCK_BAR_LENGTH_M * unitWeightKgPerM),
  };
}

function computeSteel(inputs) {
  const isThumbRule = inputs.mode === 'ThumbRule';
  const weights = isThumbRule ? computeThumbRuleWeight(inputs) : computeBarWeight(inputs);
  return {
    ...weights,
    bindingWireKg: weights.steelKg * BINDING_WIRE_FACTOR,
    steelCostPaise: weights.purchaseSteelKg * inputs.ratePaisePerKg,
    checks: { SteelFactorUnusual: isThumbRule && (inputs.steelKgPerSqft < 3.5 || inputs.steelKgPerSqft > 5.5) },
  };
}

export function calculateSteel(inputs) {
  return runFormula(STEEL_RULES, inputs, computeSteel);
}
