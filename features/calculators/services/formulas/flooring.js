// The laid cost of a floor that is bought by area.
import { CEMENT_BAG_KG, MM_PER_M, RUPEE } from '../../constants';
import { defineNumber, runFormula } from './formula';
import { CEMENT_AND_SAND_RATE_RULES, computeMortar, defineWastage } from './materials';
import { roundHalfUp, toPurchaseQuantity } from './rounding';
import { ROOM_RULES, SKIRTING_RULES, computeSurface } from './tiles';

export const FLOORING_RULES = {
  ...ROOM_RULES,
  ...SKIRTING_RULES,
  materialRatePaisePerSqft: defineNumber(120 * RUPEE, 0, 5000 * RUPEE),
  labourRatePaisePerSqft: defineNumber(45 * RUPEE, 0, 1000 * RUPEE),
  wastagePercent: defineWastage(10),
  bedThicknessMm: defineNumber(40, 0, 100),
  mortarSandParts: defineNumber(4, 2, 8),
  slurryKgPerM2: defineNumber(4.4, 0, 10),
  ...CEMENT_AND_SAND_RATE_RULES,
};

function computeFlooring(inputs) {
  const surface = computeSurface(inputs);
  const floorAreaM2 = inputs.lengthM * inputs.widthM;
  const wetMortarM3 = (floorAreaM2 * inputs.bedThicknessMm) / MM_PER_M;
  const { cementBagCount: mortarBagCount, sandCft } = computeMortar(wetMortarM3, inputs.mortarSandParts);
  const cementBagCount = mortarBagCount + (floorAreaM2 * inputs.slurryKgPerM2) / CEMENT_BAG_KG;

  const purchaseAreaSqft = toPurchaseQuantity(surface.totalAreaSqft, inputs.wastagePercent);
  const purchaseCementBagCount = toPurchaseQuantity(cementBagCount, inputs.wastagePercent);
  const purchaseSandCft = toPurchaseQuantity(sandCft, inputs.wastagePercent);

  const materialCostPaise = purchaseAreaSqft * inputs.materialRatePaisePerSqft;
  const mortarCostPaise =
    purchaseCementBagCount * inputs.cementRatePaisePerBag + purchaseSandCft * inputs.sandRatePaisePerCft;
  const labourCostPaise = roundHalfUp(surface.totalAreaSqft * inputs.labourRatePaisePerSqft);
  const totalCostPaise = materialCostPaise + mortarCostPaise + labourCostPaise;
  return {
    ...surface,
    wetMortarM3,
    cementBagCount,
    sandCft,
    purchaseAreaSqft,
    purchaseCementBagCount,
    purchaseSandCft,
    materialCostPaise,
    mortarCostPaise,
    labourCostPaise,
    totalCostPaise,
    totalPaisePerSqft: totalCostPaise / surface.surfaceAreaSqft,
  };
}

export function calculateFlooring(inputs) {
  return runFormula(FLOORING_RULES, inputs, computeFlooring);
}
