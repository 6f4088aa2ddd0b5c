// The steel calculator.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import {
  BINDING_WIRE_FACTOR,
  STEEL_RULES,
  STOCK_BAR_LENGTH_M,
  UNIT_WEIGHT_DIVISOR,
  calculateSteel,
  countCutsPerStockBar,
} from '../formulas/steel';
import {
  BUILT_UP_AREA_FIELD,
  WASTAGE_FIELD,
  defineLengthField,
  defineMillimetreField,
  defineModeField,
  defineNumberField,
  defineRateField,
} from './fields';
import {
  buildCostStep,
  buildPurchaseStep,
  describeAmount,
  describeSteel,
  formatKg,
  formatPercent,
  formatSqft,
} from './figures';

function buildThumbRuleSteps(inputs, outputs) {
  return [
    ['Steel', `${formatSqft(inputs.builtUpSqft)} × ${formatKg(inputs.steelKgPerSqft)}`, formatKg(outputs.steelKg)],
    buildPurchaseStep('To buy', outputs.steelKg, inputs, formatKg(outputs.purchaseSteelKg)),
  ];
}

function buildBarSteps(inputs, outputs, formatLength) {
  const unitWeightText = `${formatNumber(outputs.unitWeightKgPerM, 3)} kg`;
  const lengthText = `${formatNumber(outputs.totalLengthM, 3)} m`;
  const cutText = formatCount(countCutsPerStockBar(inputs.barLengthM), 'bar');
  return [
    ['One metre', `${formatNumber(inputs.barDiameterMm)}² ÷ ${UNIT_WEIGHT_DIVISOR}`, unitWeightText],
    ['Total length', `${formatLength(inputs.barLengthM)} × ${formatNumber(inputs.barCount)}`, lengthText],
    ['Steel', `${lengthText} × ${unitWeightText}`, formatKg(outputs.steelKg)],
    [
      'Rods',
      `${cutText} from each rod, or the length + ${formatPercent(inputs.wastagePercent)} if that needs more`,
      formatCount(outputs.purchaseStockBarCount, 'rod'),
    ],
    [
      'To buy',
      `${formatNumber(outputs.purchaseStockBarCount)} × ${STOCK_BAR_LENGTH_M} m × ${unitWeightText}, rounded up`,
      formatKg(outputs.purchaseSteelKg),
    ],
  ];
}

function describeResult(inputs, outputs, formatLength) {
  const hasBars = inputs.mode === 'BarWeight';
  return {
    headline: describeSteel(outputs.steelKg, outputs.purchaseSteelKg),
    figures: [
      hasBars && {
        label: 'Rods to buy',
        value: formatNumber(outputs.purchaseStockBarCount),
        caption: `${STOCK_BAR_LENGTH_M} m each`,
      },
      { label: 'Binding wire', value: formatKg(outputs.bindingWireKg) },
      describeAmount('Cost of steel', outputs.steelCostPaise),
    ],
    steps: [
      ...(hasBars ? buildBarSteps(inputs, outputs, formatLength) : buildThumbRuleSteps(inputs, outputs)),
      ['Binding wire', `${formatNumber(outputs.steelKg)} × ${BINDING_WIRE_FACTOR}`, formatKg(outputs.bindingWireKg)],
      buildCostStep('Cost', [[outputs.purchaseSteelKg, inputs.ratePaisePerKg]], outputs.steelCostPaise),
    ],
  };
}

export const STEEL_CALCULATOR = {
  key: 'Steel',
  label: 'Steel',
  detail: 'Weight of bars',
  icon: 'reorder-four-outline',
  rules: STEEL_RULES,
  calculate: calculateSteel,
  houseColumns: { builtUpSqft: 'builtUpSqft' },
  fields: [
    defineModeField('Work from', { ThumbRule: 'Whole house', BarWeight: 'By bars' }),
    BUILT_UP_AREA_FIELD,
    defineNumberField('steelKgPerSqft', 'Steel per sq ft', 'kg', {
      hint: 'One floor takes 3.5 to 4, G+1 takes 4 to 4.5, and G+2 takes 4.5 to 5.5.',
    }),
    [defineMillimetreField('barDiameterMm', 'Bar diameter'), defineLengthField('barLengthM', 'Cut length')],
    defineNumberField('barCount', 'Number of bars'),
  ],
  advancedSummary: 'Wastage, rate',
  advancedFields: [[WASTAGE_FIELD, defineRateField('ratePaisePerKg', 'Steel rate', 'kg')]],
  messages: {
    SteelFactorUnusual: 'Most houses take 3.5 to 5.5 kg per sq ft. Check this against the structural drawing.',
  },
  describeResult,
};
