// Tiles and boxes for the floor or the walls of a room.
import { MM_PER_M, RUPEE } from '../../constants';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { checkOpenings, defineWastage, toSqft } from './materials';
import { removeFloatError, roundUp, toPurchaseQuantity } from './rounding';

export const ROOM_RULES = { lengthM: defineNumber(3.6576, 0.3, 100), widthM: defineNumber(3.048, 0.3, 100) };
export const SKIRTING_RULES = { skirtingHeightMm: defineNumber(100, 0, 300), doorWidthM: defineNumber(0.9144, 0, 50) };

export const TILE_RULES = {
  mode: defineOption(['Floor', 'Wall']),
  ...ROOM_RULES,
  tileLengthMm: defineNumber(600, 50, 3200),
  tileWidthMm: defineNumber(600, 50, 3200),
  tilesPerBoxCount: defineNumber(4, 1, 100),
  ...restrictToMode('Floor', SKIRTING_RULES),
  ...restrictToMode('Wall', { tiledHeightM: defineNumber(2.1336, 0.1, 10), openingAreaSqft: defineNumber(0, 0, 5000) }),
  wastagePercent: defineWastage(10),
  ratePaisePerSqft: defineNumber(60 * RUPEE, 0, 5000 * RUPEE),
};

export function getPerimeterM({ lengthM, widthM }) {
  return 2 * (lengthM + widthM);
}

function computeFloorAreas(inputs) {
  const skirtingLengthM = getPerimeterM(inputs) - inputs.doorWidthM;
  return {
    surfaceAreaSqft: toSqft(inputs.lengthM * inputs.widthM),
    skirtingAreaSqft: toSqft((skirtingLengthM * inputs.skirtingHeightMm) / MM_PER_M),
    errors: [removeFloatError(skirtingLengthM) < 0 && { field: 'doorWidthM', code: 'OpeningsTooLarge' }],
  };
}

function computeWallAreas(inputs) {
  const surfaceAreaSqft = toSqft(getPerimeterM(inputs) * inputs.tiledHeightM) - inputs.openingAreaSqft;
  return { surfaceAreaSqft, skirtingAreaSqft: 0, errors: [checkOpenings('openingAreaSqft', surfaceAreaSqft)] };
}

/** Returns the areas, errors and checks of the walls if inputs.mode is `Wall`, and otherwise of the floor. */
export function computeSurface(inputs) {
  const areas = inputs.mode === 'Wall' ? computeWallAreas(inputs) : computeFloorAreas(inputs);
  return {
    ...areas,
    totalAreaSqft: areas.surfaceAreaSqft + areas.skirtingAreaSqft,
    checks: { WastageLow: inputs.wastagePercent < 5 },
  };
}

export function getTileAreaSqft({ tileLengthMm, tileWidthMm }) {
  return toSqft((tileLengthMm * tileWidthMm) / MM_PER_M ** 2);
}

function computeTiles(inputs) {
  const surface = computeSurface(inputs);
  const tileAreaSqft = getTileAreaSqft(inputs);
  const tileCount = surface.totalAreaSqft / tileAreaSqft;
  const purchaseTileCount = toPurchaseQuantity(tileCount, inputs.wastagePercent);
  const purchaseBoxCount = roundUp(purchaseTileCount / inputs.tilesPerBoxCount);
  const tileCostPaise = purchaseBoxCount * inputs.tilesPerBoxCount * tileAreaSqft * inputs.ratePaisePerSqft;
  return { ...surface, tileCount, purchaseTileCount, purchaseBoxCount, tileCostPaise };
}

export function calculateTiles(inputs) {
  return runFormula(TILE_RULES, inputs, computeTiles);
}
