// The parking calculator.
import { findOption } from '../../../../utils/collections';
import { formatCount } from '../../../../utils/numbers';
import { BAY_TYPES, PARKING_TYPES } from '../../constants';
import { PARKING_RULES, TWO_WHEELER_AREA_M2, calculateParking } from '../formulas/parking';
import { defineChoiceField, defineLengthField, defineNumberField } from './fields';
import { describeArea, formatM2 } from './figures';

function describeResult(inputs, outputs, formatLength) {
  const { grossM2PerCar } = findOption(PARKING_TYPES, inputs.parkingType);
  const twoWheelerText = `${inputs.twoWheelerCount} × ${formatM2(TWO_WHEELER_AREA_M2)}`;
  const capacityText = outputs.carCapacityCount !== null && formatCount(outputs.carCapacityCount, 'car');
  const describeRatio = (availableM, bayM) => `(${formatLength(availableM)} ÷ ${formatLength(bayM)})`;
  return {
    headline: describeArea('Space to park', outputs.parkingAreaSqft),
    figures: [
      { label: 'One car bay', value: `${formatLength(outputs.bayWidthM)} × ${formatLength(outputs.bayLengthM)}` },
      describeArea('With room to turn', outputs.grossAreaSqft),
      capacityText && { label: 'Your space fits', value: capacityText, caption: 'Also one behind another' },
    ],
    steps: [
      [
        'To park',
        `${inputs.carCount} × ${outputs.bayWidthM} m × ${outputs.bayLengthM} m + ${twoWheelerText}`,
        formatM2(outputs.parkingAreaM2),
      ],
      ['To turn', `${inputs.carCount} × ${formatM2(grossM2PerCar)} + ${twoWheelerText}`, formatM2(outputs.grossAreaM2)],
      capacityText && [
        'Cars that fit',
        `${describeRatio(inputs.availableWidthM, outputs.bayWidthM)} × ${describeRatio(inputs.availableLengthM, outputs.bayLengthM)}, each rounded down`,
        capacityText,
      ],
    ],
  };
}

export const PARKING_CALCULATOR = {
  key: 'Parking',
  label: 'Parking',
  detail: 'Space needed',
  icon: 'car-outline',
  rules: PARKING_RULES,
  calculate: calculateParking,
  fields: [
    [defineNumberField('carCount', 'Cars'), defineNumberField('twoWheelerCount', 'Two-wheelers')],
    defineChoiceField('bayType', 'Bay', BAY_TYPES),
    defineChoiceField('parkingType', 'Kind of parking', PARKING_TYPES),
    [
      defineLengthField('availableLengthM', 'Length you have', { hint: 'The way the car drives in.' }),
      defineLengthField('availableWidthM', 'Width you have', { hint: 'Both can stay empty.' }),
    ],
  ],
  advancedFields: [],
  messages: {
    NoVehicles: 'Enter at least one car or two-wheeler',
    SpaceBelowNbcMinimum:
      'Your space is smaller than the National Building Code suggests for these vehicles. Measure your own car with its doors open.',
  },
  note: 'Your local body decides how many spaces a house must have.',
  describeResult,
};
