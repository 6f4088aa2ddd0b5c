// Bricks or blocks, and mortar, for a wall.
import { findOption } from '../../../../utils/collections';
import { BRICK_TYPES, M2_PER_SQFT, MM_PER_M, RUPEE } from '../../constants';
import { defineNumber, defineOption, runFormula } from './formula';
import { checkOpenings, computeMortar, defineWastage, toSqft } from './materials';
import { removeFloatError, toPurchaseQuantity } from './rounding';

const MAX_BRICK_WIDTH_MM = 300;
const MM3_PER_M3 = MM_PER_M ** 3;

export function getBrickType({ brickType }) {
  return findOption(BRICK_TYPES, brickType);
}

function getDefaultBrickWidthMm(inputs) {
  return getBrickType(inputs).widthMm ?? Math.min(inputs.wallThicknessMm, MAX_BRICK_WIDTH_MM);
}

export function defineMasonryRules(defaultBrickType) {
  return {
    brickType: defineOption(BRICK_TYPES, defaultBrickType),
    wallThicknessMm: defineNumber((inputs) => getBrickType(inputs).wallMm, 75, 1000),
    brickLengthMm: defineNumber((inputs) => getBrickType(inputs).lengthMm, 100, 700),
    brickWidthMm: defineNumber(getDefaultBrickWidthMm, 50, MAX_BRICK_WIDTH_MM),
    brickHeightMm: defineNumber((inputs) => getBrickType(inputs).heightMm, 30, 300),
    jointMm: defineNumber(10, 2, 20),
    mortarSandParts: defineNumber(6, 2, 8),
    wastagePercent: defineWastage(5),
  };
}

export const BRICK_RULES = {
  lengthM: defineNumber(3.048, 0.1, 5000),
  heightM: defineNumber(3.048, 0.1, 20),
  openingAreaSqft: defineNumber(0, 0, 50_000),
  ...defineMasonryRules('TraditionalBrick'),
  ratePaisePerBrick: defineNumber((inputs) => getBrickType(inputs).ratePaise, 0, 1000 * RUPEE),
};

/** Returns the length, height and width of a brick with its joints. A wall one brick thick has no joint across it. */
export function getLaidSizeMm({ brickLengthMm, brickHeightMm, brickWidthMm, jointMm, wallThicknessMm }) {
  return [brickLengthMm + jointMm, brickHeightMm + jointMm, Math.min(brickWidthMm + jointMm, wallThicknessMm)];
}

export function checkWallThickness({ wallThicknessMm, brickWidthMm }) {
  return (
    removeFloatError(wallThicknessMm - brickWidthMm) < 0 && { field: 'wallThicknessMm', code: 'WallThinnerThanBrick' }
  );
}

/** Returns the quantities for a wall face of areaM2. inputs follow defineMasonryRules. */
export function computeMasonry(areaM2, inputs) {
  const wallVolumeM3 = (areaM2 * inputs.wallThicknessMm) / MM_PER_M;
  const laidVolumeM3 = getLaidSizeMm(inputs).reduce((product, sizeMm) => product * sizeMm) / MM3_PER_M3;
  const brickVolumeM3 = (inputs.brickLengthMm * inputs.brickWidthMm * inputs.brickHeightMm) / MM3_PER_M3;
  const brickCount = wallVolumeM3 / laidVolumeM3;
  const wetMortarM3 = wallVolumeM3 - brickCount * brickVolumeM3;
  const { cementBagCount, sandCft } = computeMortar(wetMortarM3, inputs.mortarSandParts);
  return {
    wallVolumeM3,
    brickCount,
    wetMortarM3,
    cementBagCount,
    sandCft,
    purchaseBrickCount: toPurchaseQuantity(brickCount, inputs.wastagePercent),
    purchaseCementBagCount: toPurchaseQuantity(cementBagCount, inputs.wastagePercent),
    purchaseSandCft: toPurchaseQuantity(sandCft, inputs.wastagePercent),
  };
}

function computeBricks(inputs) {
  const netAreaSqft = toSqft(inputs.lengthM * inputs.heightM) - inputs.openingAreaSqft;
  const masonry = computeMasonry(netAreaSqft * M2_PER_SQFT, inputs);
  return {
    netAreaSqft,
    ...masonry,
    brickCostPaise: masonry.purchaseBrickCount * inputs.ratePaisePerBrick,
    errors: [checkOpenings('openingAreaSqft', netAreaSqft), checkWallThickness(inputs)],
    checks: { ThinJointNeedsAdhesive: inputs.jointMm < 6 },
  };
}

export function calculateBricks(inputs) {
  return runFormula(BRICK_RULES, inputs, computeBricks);
}
