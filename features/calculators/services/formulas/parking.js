// The area that cars and two-wheelers need.
import { findOption } from '../../../../utils/collections';
import { BAY_TYPES, PARKING_TYPES } from '../../constants';
import { defineNumber, defineOption, runFormula } from './formula';
import { toSqft } from './materials';
import { removeFloatError, roundDown } from './rounding';

export const TWO_WHEELER_AREA_M2 = 1.25;

export const PARKING_RULES = {
  carCount: defineNumber(1, 0, 50),
  twoWheelerCount: defineNumber(2, 0, 100),
  bayType: defineOption(BAY_TYPES),
  parkingType: defineOption(PARKING_TYPES),
  availableLengthM: defineNumber(0, 0, 100),
  availableWidthM: defineNumber(0, 0, 100),
};

function computeParking({ carCount, twoWheelerCount, bayType, parkingType, availableLengthM, availableWidthM }) {
  const { widthM: bayWidthM, lengthM: bayLengthM } = findOption(BAY_TYPES, bayType);
  const twoWheelerAreaM2 = twoWheelerCount * TWO_WHEELER_AREA_M2;
  const parkingAreaM2 = carCount * bayWidthM * bayLengthM + twoWheelerAreaM2;
  const grossAreaM2 = carCount * findOption(PARKING_TYPES, parkingType).grossM2PerCar + twoWheelerAreaM2;
  const isMeasured = availableLengthM > 0 && availableWidthM > 0;
  const carCapacityCount = roundDown(availableWidthM / bayWidthM) * roundDown(availableLengthM / bayLengthM);
  const isTooSmall =
    carCapacityCount < carCount || removeFloatError(availableLengthM * availableWidthM) < parkingAreaM2;
  return {
    bayWidthM,
    bayLengthM,
    parkingAreaM2,
    grossAreaM2,
    parkingAreaSqft: toSqft(parkingAreaM2),
    grossAreaSqft: toSqft(grossAreaM2),
    carCapacityCount: isMeasured ? carCapacityCount : null,
    errors: [carCount + twoWheelerCount === 0 && { field: 'carCount', code: 'NoVehicles' }],
    checks: { SpaceBelowNbcMinimum: isMeasured && isTooSmall },
  };
}

export function calculateParking(inputs) {
  return runFormula(PARKING_RULES, inputs, computeParking);
}
