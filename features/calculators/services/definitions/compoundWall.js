// The compound wall calculator.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { joinDetails } from '../../../../utils/text';
import { COMPOUND_WALL_RULES, calculateCompoundWall, isClosedWall } from '../formulas/compoundWall';
import { toSqft } from '../formulas/materials';
import { roundHalfUp } from '../formulas/rounding';
import { defineLengthField, defineMillimetreField, defineModeField, defineRateField } from './fields';
import {
  buildCostStep,
  describeAmount,
  describeArea,
  describeCementAndSand,
  formatM3,
  formatMm,
  formatSqft,
  formatWholeRupees,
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

const SQFT_PER_LAND_UNIT = { cent: 435.6, guntha: 1089, ground: 2400, acre: 43_560 };

function describePlot({ plotLengthM, plotWidthM }) {
  const areaSqft = toSqft(plotLengthM * plotWidthM);
  const landAreas = Object.entries(SQFT_PER_LAND_UNIT).map(([noun, sqft]) =>
    formatCount(roundHalfUp(areaSqft / sqft, 2), noun),
  );
  return { label: 'Plot', value: formatSqft(areaSqft), caption: joinDetails(...landAreas) };
}

function describeResult(inputs, outputs, formatLength) {
  const isPlot = inputs.mode === 'Plot';
  const lengthText = formatLength(outputs.wallLengthM);
  const heightText = formatLength(inputs.heightM);
  const masonryText = formatLength(outputs.masonryLengthM);
  return {
    headline: describeAmount(
      'Cost of the wall',
      outputs.totalCostPaise,
      `${formatWholeRupees(outputs.totalPaisePerRunningFoot)} per running foot`,
    ),
    figures: [
      { label: 'Wall length', value: lengthText },
      describeArea('Wall face', outputs.wallAreaSqft),
      { label: 'Pillars', value: formatNumber(outputs.pillarCount) },
      isPlot && describePlot(inputs),
    ],
    details: {
      title: 'Masonry between the pillars',
      figures: [describeBricks(inputs, outputs), ...describeCementAndSand(outputs)],
    },
    steps: [
      isPlot && [
        'Boundary',
        `2 × (${formatLength(inputs.plotLengthM)} + ${formatLength(inputs.plotWidthM)})`,
        formatLength(outputs.boundaryLengthM),
      ],
      ['Wall length', `${formatLength(outputs.boundaryLengthM)} − ${formatLength(inputs.gateWidthM)} gate`, lengthText],
      ['Wall face', `${lengthText} × ${heightText}`, formatSqft(outputs.wallAreaSqft)],
      buildCostStep('Cost', [[outputs.wallAreaSqft, inputs.ratePaisePerSqft]], outputs.totalCostPaise),
      [
        'Pillars',
        `${lengthText} ÷ ${formatLength(inputs.pillarSpacingM)}, rounded up${isClosedWall(inputs) ? '' : ', + 1'}`,
        formatNumber(outputs.pillarCount),
      ],
      [
        'Masonry',
        `${lengthText} − ${formatNumber(outputs.pillarCount)} × ${formatMm(inputs.pillarWidthMm)}`,
        masonryText,
      ],
      [
        'Volume',
        `${masonryText} × ${heightText} × ${formatMm(inputs.wallThicknessMm)}`,
        formatM3(outputs.wallVolumeM3),
      ],
      ...buildBrickSteps(inputs, outputs),
    ],
  };
}

export const COMPOUND_WALL_CALCULATOR = {
  key: 'CompoundWall',
  label: 'Compound wall',
  detail: 'Length to cost',
  icon: 'stop-outline',
  rules: COMPOUND_WALL_RULES,
  calculate: calculateCompoundWall,
  fields: [
    defineModeField('Work from', { Plot: 'Whole plot', Length: 'By length' }),
    [defineLengthField('plotLengthM', 'Plot length'), defineLengthField('plotWidthM', 'Plot width')],
    defineLengthField('boundaryLengthM', 'Boundary length', {
      hint: 'With the gate. For an uneven plot, or only some sides.',
    }),
    [defineLengthField('heightM', 'Wall height'), defineLengthField('gateWidthM', 'Gate width')],
    BRICK_TYPE_FIELD,
    defineRateField('ratePaisePerSqft', 'Rate', 'sq ft', {
      hint: 'With foundation, pillars and plaster, but not the gate.',
    }),
  ],
  advancedSummary: 'Pillars, thickness, mortar, wastage',
  advancedFields: [
    [defineLengthField('pillarSpacingM', 'Pillar spacing'), defineMillimetreField('pillarWidthMm', 'Pillar width')],
    WALL_PRESET_FIELD,
    WALL_THICKNESS_FIELD,
    ...MASONRY_FIELDS,
  ],
  messages: {
    ...MASONRY_MESSAGES,
    OpeningsTooLarge: 'The gate and pillars leave no wall to build',
    HeightNeedsApprovalCheck: 'A wall above 5 ft may need permission. Ask your local body for its limit.',
    PillarSpacingWide: 'Pillars more than 12 ft apart can let the wall crack or lean. Ask your engineer.',
  },
  note: 'The height is above the plinth. The masonry quantities leave out the foundation, pillars and plaster.',
  describeResult,
};
