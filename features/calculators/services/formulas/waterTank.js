// The tank that a household needs, or the capacity of a measured tank.
import { LITRES_PER_M3, MM_PER_M } from '../../constants';
import { defineNumber, defineOption, restrictRules, restrictToMode, runFormula } from './formula';
import { removeFloatError, roundUp } from './rounding';

const STOCK_TANK_LITRES = [500, 750, 1000, 1500, 2000, 3000, 5000];
const LARGE_TANK_STEP_LITRES = 1000;

export const WATER_TANK_RULES = {
  mode: defineOption(['Persons', 'Dimensions']),
  personCount: defineNumber(5, 1, 200),
  depthM: defineNumber(1.524, 0.3, 10),
  ...restrictToMode('Persons', { storageDays: defineNumber(2, 0.5, 30) }),
  ...restrictToMode('Dimensions', { shape: defineOption(['Rectangular', 'Circular']) }),
  ...restrictRules(({ shape }) => shape === 'Rectangular', {
    lengthM: defineNumber(1.8288, 0.3, 20),
    widthM: defineNumber(1.524, 0.3, 20),
  }),
  ...restrictRules(({ shape }) => shape === 'Circular', { diameterM: defineNumber(1.2192, 0.3, 20) }),
  litresPerPersonPerDay: defineNumber(135, 20, 500),
  freeboardMm: defineNumber(150, 0, 600),
};

export function getWaterDepthM({ depthM, freeboardMm }) {
  return depthM - freeboardMm / MM_PER_M;
}

function computeRequiredTank(capacityLitres, waterDepthM) {
  const stockLitres = STOCK_TANK_LITRES.find((litres) => litres >= removeFloatError(capacityLitres));
  return {
    capacityLitres,
    purchaseTankLitres: stockLitres ?? roundUp(capacityLitres / LARGE_TANK_STEP_LITRES) * LARGE_TANK_STEP_LITRES,
    squareSideM: Math.sqrt(capacityLitres / LITRES_PER_M3 / waterDepthM),
  };
}

function computeMeasuredTank({ shape, lengthM, widthM, diameterM }, waterDepthM) {
  const baseAreaM2 = shape === 'Circular' ? (Math.PI * diameterM ** 2) / 4 : lengthM * widthM;
  return { capacityLitres: baseAreaM2 * waterDepthM * LITRES_PER_M3, purchaseTankLitres: null, squareSideM: null };
}

function computeWaterTank(inputs) {
  const dailyDemandLitres = inputs.personCount * inputs.litresPerPersonPerDay;
  const waterDepthM = getWaterDepthM(inputs);
  const tank =
    inputs.mode === 'Persons'
      ? computeRequiredTank(dailyDemandLitres * inputs.storageDays, waterDepthM)
      : computeMeasuredTank(inputs, waterDepthM);
  const supplyDays = tank.capacityLitres / dailyDemandLitres;
  return {
    dailyDemandLitres,
    ...tank,
    supplyDays,
    errors: [removeFloatError(waterDepthM) <= 0 && { field: 'freeboardMm', code: 'FreeboardTooLarge' }],
    checks: { SupplyBelowOneDay: removeFloatError(supplyDays) < 1 },
  };
}

export function calculateWaterTank(inputs) {
  return runFormula(WATER_TANK_RULES, inputs, computeWaterTank);
}
