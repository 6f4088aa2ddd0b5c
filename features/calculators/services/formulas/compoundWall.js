// Pillars, masonry and cost of a boundary wall.
import { M_PER_FOOT, MM_PER_M, RUPEE } from '../../constants';
import { checkWallThickness, computeMasonry, defineMasonryRules } from './bricks';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { checkOpenings, toSqft } from './materials';
import { removeFloatError, roundHalfUp, roundUp } from './rounding';

export const COMPOUND_WALL_RULES = {
  mode: defineOption(['Plot', 'Length']),
  heightM: defineNumber(1.524, 0.3, 4),
  gateWidthM: defineNumber(3.048, 0, 30),
  ratePaisePerSqft: defineNumber(250 * RUPEE, 0, 5000 * RUPEE),
  ...restrictToMode('Plot', { plotLengthM: defineNumber(15.24, 1, 1000), plotWidthM: defineNumber(9.144, 1, 1000) }),
  ...restrictToMode('Length', { boundaryLengthM: defineNumber(30.48, 1, 4000) }),
  pillarSpacingM: defineNumber(3.048, 1, 6),
  pillarWidthMm: defineNumber(230, 0, 600),
  ...defineMasonryRules('SolidBlock'),
};

/** A wall around a plot with no gate ends at its first pillar. */
export function isClosedWall({ mode, gateWidthM }) {
  return mode === 'Plot' && gateWidthM === 0;
}

function computeCompoundWall(inputs) {
  const boundaryLengthM = inputs.boundaryLengthM ?? 2 * (inputs.plotLengthM + inputs.plotWidthM);
  const wallLengthM = boundaryLengthM - inputs.gateWidthM;
  const wallAreaSqft = toSqft(wallLengthM * inputs.heightM);
  const pillarCount = roundUp(wallLengthM / inputs.pillarSpacingM) + (isClosedWall(inputs) ? 0 : 1);
  const masonryLengthM = wallLengthM - (pillarCount * inputs.pillarWidthMm) / MM_PER_M;
  const { wetMortarM3, ...masonry } = computeMasonry(masonryLengthM * inputs.heightM, inputs);
  const totalCostPaise = roundHalfUp(wallAreaSqft * inputs.ratePaisePerSqft);
  return {
    boundaryLengthM,
    wallLengthM,
    wallAreaSqft,
    pillarCount,
    masonryLengthM,
    ...masonry,
    totalCostPaise,
    totalPaisePerRunningFoot: totalCostPaise / (wallLengthM / M_PER_FOOT),
    errors: [checkOpenings('gateWidthM', Math.min(wallLengthM, masonryLengthM)), checkWallThickness(inputs)],
    checks: {
      HeightNeedsApprovalCheck: removeFloatError(inputs.heightM / M_PER_FOOT) > 5,
      PillarSpacingWide: removeFloatError(inputs.pillarSpacingM / M_PER_FOOT) > 12,
    },
  };
}

export function calculateCompoundWall(inputs) {
  return runFormula(COMPOUND_WALL_RULES, inputs, computeCompoundWall);
}
