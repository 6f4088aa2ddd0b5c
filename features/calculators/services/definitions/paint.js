// The paint calculator.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { PAINT_RULES, calculatePaint } from '../formulas/paint';
import { getPerimeterM } from '../formulas/tiles';
import { AREA_UNITS } from '../units';
import {
  OPENING_AREA_FIELD,
  ROOM_FIELDS,
  WASTAGE_FIELD,
  defineLengthField,
  defineModeField,
  defineMultiUnitField,
  defineNumberField,
  definePresetField,
  defineRateField,
  defineSwitchField,
} from './fields';
import {
  buildCostStep,
  buildPurchaseStep,
  describeAmount,
  describeArea,
  describeQuantity,
  formatKg,
  formatLitres,
  formatSqft,
} from './figures';

const COVERAGE_PRESETS = { Interior: { paintCoverageSqftPerLitre: 160 }, Exterior: { paintCoverageSqftPerLitre: 80 } };

function describeRoomArea(inputs, formatLength) {
  const wallText = `${formatLength(getPerimeterM(inputs))} around × ${formatLength(inputs.heightM)}`;
  const ceilingText = inputs.includeCeiling
    ? ` + ${formatLength(inputs.lengthM)} × ${formatLength(inputs.widthM)}`
    : '';
  return `${wallText}${ceilingText} − ${formatSqft(inputs.openingAreaSqft)}`;
}

function describeResult(inputs, outputs, formatLength) {
  const areaText = formatNumber(outputs.paintAreaSqft);
  const describeCoats = (coatCount, coverage) =>
    `${areaText} × ${formatCount(coatCount, 'coat')} ÷ ${formatNumber(coverage)}`;
  const packTexts = outputs.paintPackRows
    .filter((row) => row.packCount > 0)
    .map((row) => `${formatNumber(row.packCount)} × ${row.sizeLitres} L`);
  const costTerms = [
    [outputs.purchasePaintLitres, inputs.paintRatePaisePerLitre],
    [outputs.purchasePrimerLitres, inputs.primerRatePaisePerLitre],
    [outputs.purchasePuttyKg, inputs.puttyRatePaisePerKg],
  ];
  const hasPrimer = inputs.primerCoatCount > 0;
  return {
    headline: {
      ...describeQuantity('Paint', formatLitres, outputs.paintLitres, outputs.purchasePaintLitres),
      caption: `Tins: ${packTexts.join(' + ')}`,
    },
    figures: [
      hasPrimer && describeQuantity('Primer', formatLitres, outputs.primerLitres, outputs.purchasePrimerLitres),
      inputs.includePutty && describeQuantity('Putty', formatKg, outputs.puttyKg, outputs.purchasePuttyKg),
      describeArea('Area', outputs.paintAreaSqft),
      describeAmount('Cost of materials', outputs.materialCostPaise),
    ],
    steps: [
      inputs.mode === 'Room' && ['Area', describeRoomArea(inputs, formatLength), formatSqft(outputs.paintAreaSqft)],
      [
        'Paint',
        describeCoats(inputs.paintCoatCount, inputs.paintCoverageSqftPerLitre),
        formatLitres(outputs.paintLitres),
      ],
      hasPrimer && [
        'Primer',
        describeCoats(inputs.primerCoatCount, inputs.primerCoverageSqftPerLitre),
        formatLitres(outputs.primerLitres),
      ],
      inputs.includePutty && [
        'Putty',
        `${areaText} ÷ ${formatNumber(inputs.puttyCoverageSqftPerKg)}`,
        formatKg(outputs.puttyKg),
      ],
      buildPurchaseStep('Paint to buy', outputs.paintLitres, inputs, formatLitres(outputs.purchasePaintLitres)),
      buildCostStep('Cost', costTerms, outputs.materialCostPaise),
    ],
  };
}

export const PAINT_CALCULATOR = {
  key: 'Paint',
  label: 'Paint',
  detail: 'Litres by coat',
  subtitle: 'Paint, primer and putty',
  icon: 'color-fill-outline',
  rules: PAINT_RULES,
  calculate: calculatePaint,
  fields: [
    defineModeField('Work from', { Room: 'One room', Area: 'By area' }),
    ROOM_FIELDS,
    [defineLengthField('heightM', 'Wall height'), OPENING_AREA_FIELD],
    defineMultiUnitField('surfaceAreaSqft', 'Area to paint', AREA_UNITS, { hint: 'Without doors and windows.' }),
    definePresetField('Walls', () => COVERAGE_PRESETS),
    [defineNumberField('paintCoatCount', 'Coats of paint'), defineNumberField('primerCoatCount', 'Coats of primer')],
  ],
  advancedSummary: 'Ceiling, putty, coverage, rates',
  advancedFields: [
    defineSwitchField('includeCeiling', 'Paint the ceiling'),
    defineSwitchField('includePutty', 'Apply putty'),
    defineNumberField('paintCoverageSqftPerLitre', 'A litre of paint covers', 'sq ft', {
      hint: 'For one coat. If the tin gives a figure for two coats, double it.',
    }),
    defineNumberField('primerCoverageSqftPerLitre', 'A litre of primer covers', 'sq ft', { hint: 'For one coat.' }),
    defineNumberField('puttyCoverageSqftPerKg', 'A kg of putty covers', 'sq ft', { hint: 'For both coats together.' }),
    [
      defineRateField('paintRatePaisePerLitre', 'Paint rate', 'litre'),
      defineRateField('primerRatePaisePerLitre', 'Primer rate', 'litre'),
    ],
    [defineRateField('puttyRatePaisePerKg', 'Putty rate', 'kg'), WASTAGE_FIELD],
  ],
  messages: {
    OpeningsTooLarge: 'The doors and windows leave nothing to paint',
    PuttyWithoutPrimer: 'Bare putty soaks up paint. Painters usually give it a coat of primer first.',
  },
  describeResult,
};
