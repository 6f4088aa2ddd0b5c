// Fields and result text that the bricks and compound wall calculators share.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { BRICK_TYPES } from '../../constants';
import { getBrickType, getLaidSizeMm } from '../formulas/bricks';
import { MORTAR_MIX_FIELD, WASTAGE_FIELD, defineChoiceField, defineMillimetreField, definePresetField } from './fields';
import { buildPurchaseStep, formatM3, formatMm } from './figures';

const BRICK_WALL_PRESETS = { '4½ inch': { wallThicknessMm: 115 }, '9 inch': { wallThicknessMm: 230 } };
const MODULAR_WALL_PRESETS = { '4 inch': { wallThicknessMm: 100 }, '8 inch': { wallThicknessMm: 200 } };
const BLOCK_WALL_PRESETS = {
  '4 inch': { wallThicknessMm: 100 },
  '6 inch': { wallThicknessMm: 150 },
  '8 inch': { wallThicknessMm: 200 },
  '9 inch': { wallThicknessMm: 230 },
};
const WALL_PRESETS = { TraditionalBrick: BRICK_WALL_PRESETS, ModularBrick: MODULAR_WALL_PRESETS };

export const BRICK_TYPE_FIELD = defineChoiceField('brickType', 'Built with', BRICK_TYPES, {
  resetsDerivedInputs: true,
});
export const WALL_PRESET_FIELD = definePresetField(
  'Wall',
  ({ brickType }) => WALL_PRESETS[brickType] ?? BLOCK_WALL_PRESETS,
);
export const WALL_THICKNESS_FIELD = defineMillimetreField('wallThicknessMm', 'Wall thickness');

export const MASONRY_FIELDS = [
  [defineMillimetreField('brickLengthMm', 'Brick length'), defineMillimetreField('brickWidthMm', 'Brick width')],
  [defineMillimetreField('brickHeightMm', 'Brick height'), defineMillimetreField('jointMm', 'Mortar joint')],
  [MORTAR_MIX_FIELD, WASTAGE_FIELD],
];

export const MASONRY_MESSAGES = {
  WallThinnerThanBrick: ({ brickWidthMm }) => `The wall cannot be thinner than the brick, ${formatMm(brickWidthMm)}`,
};

function formatBricks(inputs, count) {
  return formatCount(count, getBrickType(inputs).widthMm ? 'brick' : 'block');
}

export function describeBricks(inputs, { brickCount, purchaseBrickCount }) {
  return {
    label: `${getBrickType(inputs).label}s`,
    value: formatBricks(inputs, brickCount),
    purchase: `Buy ${formatNumber(purchaseBrickCount)}`,
  };
}

export function buildBrickSteps(inputs, outputs) {
  const laidSizeText = getLaidSizeMm(inputs)
    .map((sizeMm) => formatNumber(sizeMm))
    .join(' × ');
  return [
    [
      'Count',
      `${formatM3(outputs.wallVolumeM3)} ÷ (${laidSizeText} mm with joints)`,
      formatBricks(inputs, outputs.brickCount),
    ],
    buildPurchaseStep('To buy', outputs.brickCount, inputs, formatBricks(inputs, outputs.purchaseBrickCount)),
  ];
}
