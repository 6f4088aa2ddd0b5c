// Builders of the fields in a calculator definition. A number field has one `unit`, `unitsBySystem` that follow the
// Feet or Metres choice, or its own `unitOptions`.
import { MM_PER_M } from '../../constants';
import {
  AREA_UNITS,
  LENGTH_UNITS,
  MILLIMETRES,
  TENURE_UNITS,
  defineMoneyUnit,
  defineThicknessUnits,
  defineUnit,
} from '../units';

export function defineNumberField(name, label, unitLabel = '', properties) {
  return { kind: 'number', name, label, unit: defineUnit(unitLabel), ...properties };
}

export function defineRateField(name, label, unitLabel, properties) {
  return { kind: 'number', name, label, unit: defineMoneyUnit(`/ ${unitLabel}`), ...properties };
}

export function defineMoneyField(name, label, properties) {
  return { kind: 'money', name, label, unit: defineMoneyUnit(), ...properties };
}

export function defineLengthField(name, label, properties) {
  return { kind: 'number', name, label, unitsBySystem: LENGTH_UNITS, ...properties };
}

export function defineThicknessField(name, label, properties) {
  const unitsBySystem = defineThicknessUnits(name.endsWith('Mm') ? MM_PER_M : 1);
  return { kind: 'number', name, label, unitsBySystem, ...properties };
}

export function defineMillimetreField(name, label) {
  return { kind: 'number', name, label, unit: MILLIMETRES };
}

export function defineMultiUnitField(name, label, unitOptions, properties) {
  return { kind: 'number', name, label, unitOptions, ...properties };
}

/**
 * @param options A list of `{ key, label }`, or labels by key.
 * @param properties.resetsDerivedInputs A new choice also resets derived inputs that the owner has edited.
 */
export function defineChoiceField(name, label, options, properties) {
  const optionList = Array.isArray(options)
    ? options
    : Object.entries(options).map(([key, text]) => ({ key, label: text }));
  return { kind: 'choice', name, label, options: optionList, ...properties };
}

export function defineModeField(label, labelsByKey) {
  return defineChoiceField('mode', label, labelsByKey, { kind: 'mode' });
}

export function defineSwitchField(name, label) {
  return defineChoiceField(
    name,
    label,
    [
      { key: true, label: 'Yes' },
      { key: false, label: 'No' },
    ],
    { kind: 'switch' },
  );
}

/** @param getPresets Takes the inputs and returns, by label, the input values that each chip sets. */
export function definePresetField(label, getPresets) {
  return { kind: 'preset', label, getPresets };
}

export const WASTAGE_FIELD = defineNumberField('wastagePercent', 'Wastage', '%');
export const MORTAR_MIX_FIELD = defineNumberField('mortarSandParts', 'Sand to 1 cement', 'parts');
export const BUILT_UP_AREA_FIELD = defineMultiUnitField('builtUpSqft', 'Built-up area', AREA_UNITS, {
  hint: 'All floors together.',
});
export const OPENING_AREA_FIELD = {
  kind: 'number',
  name: 'openingAreaSqft',
  label: 'Doors and windows',
  unitsBySystem: { Feet: AREA_UNITS[0], Metres: AREA_UNITS[1] },
};

export const ROOM_FIELDS = [defineLengthField('lengthM', 'Room length'), defineLengthField('widthM', 'Room width')];
export const CEMENT_AND_SAND_RATE_FIELDS = [
  defineRateField('cementRatePaisePerBag', 'Cement rate', 'bag'),
  defineRateField('sandRatePaisePerCft', 'Sand rate', 'cft'),
];

export const LOAN_RATE_FIELD = defineNumberField('annualRatePercent', 'Yearly rate', '%');
export const TENURE_FIELD = defineMultiUnitField('tenureMonths', 'Tenure', TENURE_UNITS, {
  integerMessage: 'This must come to a whole number of months',
});
