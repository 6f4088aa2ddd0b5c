// The tiles calculator, and the parts of it that the flooring calculator shares.
import { formatRupees } from '../../../../utils/money';
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { TILE_RULES, calculateTiles, getPerimeterM, getTileAreaSqft } from '../formulas/tiles';
import {
  OPENING_AREA_FIELD,
  ROOM_FIELDS,
  WASTAGE_FIELD,
  defineLengthField,
  defineMillimetreField,
  defineModeField,
  defineNumberField,
  definePresetField,
  defineRateField,
  defineThicknessField,
} from './fields';
import { buildPurchaseStep, describeAmount, describeArea, formatMm, formatSqft, formatWholeRupees } from './figures';

// Trade names, which are not exact conversions.
const TILE_PRESETS = {
  '2 × 2 ft': { tileLengthMm: 600, tileWidthMm: 600 },
  '2 × 4 ft': { tileLengthMm: 600, tileWidthMm: 1200 },
  '1 × 1 ft': { tileLengthMm: 300, tileWidthMm: 300 },
  '12 × 18 in': { tileLengthMm: 300, tileWidthMm: 450 },
};

export const SKIRTING_FIELDS = [
  defineThicknessField('skirtingHeightMm', 'Skirting height'),
  defineLengthField('doorWidthM', 'Width of all doors'),
];

export const SURFACE_MESSAGES = {
  OpeningsTooLarge: ({ mode }) =>
    mode === 'Wall'
      ? 'The doors and windows must be smaller than the walls'
      : 'The doors cannot be wider than all four walls together',
  WastageLow: 'Allow at least 5% for cutting and breakage. A later batch may not match in shade.',
};

export function buildFloorSteps(inputs, outputs, formatLength) {
  const skirtingText = `(${formatLength(getPerimeterM(inputs))} − ${formatLength(inputs.doorWidthM)}) × ${formatMm(inputs.skirtingHeightMm)}`;
  return [
    ['Floor', `${formatLength(inputs.lengthM)} × ${formatLength(inputs.widthM)}`, formatSqft(outputs.surfaceAreaSqft)],
    ['Skirting', skirtingText, formatSqft(outputs.skirtingAreaSqft)],
  ];
}

function buildWallSteps(inputs, outputs, formatLength) {
  const wallText = `${formatLength(getPerimeterM(inputs))} around × ${formatLength(inputs.tiledHeightM)}`;
  return [['Walls', `${wallText} − ${formatSqft(inputs.openingAreaSqft)}`, formatSqft(outputs.surfaceAreaSqft)]];
}

function describeResult(inputs, outputs, formatLength) {
  const tileAreaText = `${formatNumber(getTileAreaSqft(inputs), 3)} sq ft`;
  const tileText = formatCount(outputs.tileCount, 'tile');
  const boxText = formatCount(outputs.purchaseBoxCount, 'box', 'boxes');
  return {
    headline: { label: 'Tiles', value: tileText, purchase: `Buy ${formatNumber(outputs.purchaseTileCount)}` },
    figures: [
      { label: 'Boxes to buy', value: boxText, caption: `${inputs.tilesPerBoxCount} in a box` },
      describeArea(outputs.skirtingAreaSqft > 0 ? 'Area with skirting' : 'Area', outputs.totalAreaSqft),
      describeAmount('Cost of tiles', outputs.tileCostPaise),
    ],
    steps: [
      ...(inputs.mode === 'Wall' ? buildWallSteps : buildFloorSteps)(inputs, outputs, formatLength),
      ['One tile', `${formatNumber(inputs.tileLengthMm)} × ${formatMm(inputs.tileWidthMm)}`, tileAreaText],
      ['Tiles', `${formatSqft(outputs.totalAreaSqft)} ÷ ${tileAreaText}`, tileText],
      buildPurchaseStep('To buy', outputs.tileCount, inputs, formatCount(outputs.purchaseTileCount, 'tile')),
      ['Boxes', `${formatNumber(outputs.purchaseTileCount)} ÷ ${inputs.tilesPerBoxCount}, rounded up`, boxText],
      [
        'Cost',
        `${boxText} × ${inputs.tilesPerBoxCount} × ${tileAreaText} × ${formatRupees(inputs.ratePaisePerSqft)}`,
        formatWholeRupees(outputs.tileCostPaise),
      ],
    ],
  };
}

export const TILES_CALCULATOR = {
  key: 'Tiles',
  label: 'Tiles',
  detail: 'Tiles and boxes',
  icon: 'grid-outline',
  rules: TILE_RULES,
  calculate: calculateTiles,
  fields: [
    defineModeField('Surface', { Floor: 'Floor', Wall: 'Walls' }),
    ROOM_FIELDS,
    [defineLengthField('tiledHeightM', 'Tiled height'), OPENING_AREA_FIELD],
    definePresetField('Tile size', () => TILE_PRESETS),
    [defineMillimetreField('tileLengthMm', 'Tile length'), defineMillimetreField('tileWidthMm', 'Tile width')],
    defineNumberField('tilesPerBoxCount', 'Tiles in a box'),
  ],
  advancedSummary: 'Skirting, wastage, rate',
  advancedFields: [SKIRTING_FIELDS, [WASTAGE_FIELD, defineRateField('ratePaisePerSqft', 'Tile rate', 'sq ft')]],
  messages: SURFACE_MESSAGES,
  describeResult,
};
