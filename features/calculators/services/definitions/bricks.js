// The bricks and blocks calculator.
import { BRICK_RULES, calculateBricks } from '../formulas/bricks';
import { OPENING_AREA_FIELD, defineLengthField, defineRateField } from './fields';
import {
  buildCostStep,
  buildMortarSteps,
  describeAmount,
  describeCementAndSand,
  describeVolumeM3,
  formatM3,
  formatMm,
  formatSqft,
} from './figures';
import {
  BRICK_TYPE_FIELD,
  MASONRY_FIELDS,
  MASONRY_MESSAGES,
  WALL_PRESET_FIELD,
  WALL_THICKNESS_FIELD,
  buildBrickSteps,
  describeBricks,
} from './masonry';

function describeResult(inputs, outputs, formatLength) {
  return {
    headline: describeBricks(inputs, outputs),
    figures: [
      ...describeCementAndSand(outputs),
      describeVolumeM3('Wall', outputs.wallVolumeM3),
      describeAmount('Cost', outputs.brickCostPaise, 'Without mortar and labour'),
    ],
    steps: [
      [
        'Wall area',
        `${formatLength(inputs.lengthM)} × ${formatLength(inputs.heightM)} − ${formatSqft(inputs.openingAreaSqft)}`,
        formatSqft(outputs.netAreaSqft),
      ],
      [
        'Wall volume',
        `${formatSqft(outputs.netAreaSqft)} × ${formatMm(inputs.wallThicknessMm)}`,
        formatM3(outputs.wallVolumeM3),
      ],
      ...buildBrickSteps(inputs, outputs),
      [
        'Wet mortar',
        `${formatM3(outputs.wallVolumeM3)} − ${formatM3(outputs.wallVolumeM3 - outputs.wetMortarM3)} of brick or block`,
        formatM3(outputs.wetMortarM3),
      ],
      ...buildMortarSteps(inputs, outputs),
      buildCostStep('Cost', [[outputs.purchaseBrickCount, inputs.ratePaisePerBrick]], outputs.brickCostPaise),
    ],
  };
}

export const BRICKS_CALCULATOR = {
  key: 'Bricks',
  label: 'Bricks and blocks',
  detail: 'Count and mortar',
  icon: 'apps-outline',
  rules: BRICK_RULES,
  calculate: calculateBricks,
  fields: [
    [defineLengthField('lengthM', 'Wall length'), defineLengthField('heightM', 'Wall height')],
    BRICK_TYPE_FIELD,
    WALL_PRESET_FIELD,
    [WALL_THICKNESS_FIELD, OPENING_AREA_FIELD],
  ],
  advancedSummary: 'Brick size, mortar, wastage, rate',
  advancedFields: [...MASONRY_FIELDS, defineRateField('ratePaisePerBrick', 'Rate', 'piece')],
  messages: {
    ...MASONRY_MESSAGES,
    OpeningsTooLarge: 'The doors and windows must be smaller than the wall',
    ThinJointNeedsAdhesive: 'Joints thinner than 6 mm are laid with block adhesive, in place of this cement and sand.',
  },
  note: 'Plaster is not included.',
  describeResult,
};
