// The steps, floor space and concrete of a staircase.
import { MM_PER_M } from '../../constants';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { removeFloatError, roundUp } from './rounding';

export const STAIRCASE_RULES = {
  mode: defineOption(['DogLegged', 'Straight']),
  floorHeightM: defineNumber(3.048, 0.5, 6),
  maxRiserMm: defineNumber(175, 100, 250),
  treadMm: defineNumber(254, 150, 400),
  widthM: defineNumber(1.0668, 0.6, 3),
  ...restrictToMode('DogLegged', { landingDepthM: defineNumber(({ widthM }) => widthM, 0.6, 4) }),
  waistThicknessMm: defineNumber(150, 75, 300),
};

function computeStaircase({ mode, floorHeightM, maxRiserMm, treadMm, widthM, landingDepthM = 0, waistThicknessMm }) {
  const flightCount = mode === 'DogLegged' ? 2 : 1;
  const flightRiseM = floorHeightM / flightCount;
  const flightRiserCount = roundUp((flightRiseM * MM_PER_M) / maxRiserMm);
  const flightTreadCount = flightRiserCount - 1;
  const riserM = flightRiseM / flightRiserCount;
  const riserMm = riserM * MM_PER_M;
  const treadM = treadMm / MM_PER_M;
  const flightRunM = flightTreadCount * treadM;
  const totalWidthM = widthM * flightCount;
  const waistLengthM = Math.hypot(flightRunM, flightRiseM);
  const slabSectionM2 = ((waistLengthM + landingDepthM) * waistThicknessMm) / MM_PER_M;
  const strideMm = removeFloatError(2 * riserMm + treadMm);
  return {
    flightCount,
    flightRiserCount,
    riserCount: flightRiserCount * flightCount,
    riserMm,
    flightTreadCount,
    pitchDegrees: (Math.atan(riserM / treadM) * 180) / Math.PI,
    flightRunM,
    totalLengthM: flightRunM + landingDepthM,
    totalWidthM,
    waistLengthM,
    concreteVolumeM3: totalWidthM * (slabSectionM2 + (flightTreadCount * riserM * treadM) / 2),
    checks: {
      RiserAboveNbcLimit: removeFloatError(riserMm) > 190,
      TreadBelowNbcLimit: treadMm < 250,
      WidthBelowNbcLimit: widthM < 1,
      FlightAboveNbcLimit: flightRiserCount > 12,
      LandingTooShallow: mode === 'DogLegged' && removeFloatError(landingDepthM - widthM) < 0,
      StrideUncomfortable: strideMm < 550 || strideMm > 700,
    },
  };
}

export function calculateStaircase(inputs) {
  return runFormula(STAIRCASE_RULES, inputs, computeStaircase);
}
