// Conversions, mortar and input rules that several material formulas share.
import { CEMENT_BAG_M3, M2_PER_SQFT, M3_PER_CFT, RUPEE } from '../../constants';
import { defineNumber } from './formula';
import { removeFloatError } from './rounding';

export const DRY_MORTAR_FACTOR = 1.33;

export const BUILT_UP_AREA_RULE = defineNumber(1000, 50, 50_000);

export const CEMENT_AND_SAND_RATE_RULES = {
  cementRatePaisePerBag: defineNumber(400 * RUPEE, 0, 2000 * RUPEE),
  sandRatePaisePerCft: defineNumber(60 * RUPEE, 0, 500 * RUPEE),
};

export function defineWastage(defaultPercent) {
  return defineNumber(defaultPercent, 0, 25);
}

export function toSqft(areaM2) {
  return areaM2 / M2_PER_SQFT;
}

export function toCft(volumeM3) {
  return volumeM3 / M3_PER_CFT;
}

/** Returns `{ cementBagCount, sandCft }` for mortar of 1 : mortarSandParts. */
export function computeMortar(wetMortarM3, mortarSandParts) {
  const cementM3 = (wetMortarM3 * DRY_MORTAR_FACTOR) / (1 + mortarSandParts);
  return { cementBagCount: cementM3 / CEMENT_BAG_M3, sandCft: toCft(cementM3 * mortarSandParts) };
}

/** Returns the error for field if remainder, the area or length that the openings leave, is not positive. */
export function checkOpenings(field, remainder) {
  return removeFloatError(remainder) <= 0 && { field, code: 'OpeningsTooLarge' };
}
