// The construction cost calculator.
import { formatRupees } from '../../../../utils/money';
import { formatNumber } from '../../../../utils/numbers';
import { FINISH_QUALITIES } from '../../constants';
import { CONSTRUCTION_COST_RULES, MATERIALS_PER_SQFT, calculateConstructionCost } from '../formulas/constructionCost';
import { BUILT_UP_AREA_FIELD, defineChoiceField, defineMoneyField, defineNumberField, defineRateField } from './fields';
import {
  buildCostStep,
  describeAmount,
  describeCementAndSand,
  describeSteel,
  describeVolume,
  formatBags,
  formatCft,
  formatKg,
  formatPercent,
  formatWholeRupees,
} from './figures';

function describeResult(inputs, outputs) {
  const subtotalText = [outputs.baseCostPaise, inputs.extraCostPaise]
    .filter(Boolean)
    .map(formatWholeRupees)
    .join(' + ');
  const buildMaterialStep = (label, outputName, formatQuantity) => [
    label,
    `${formatNumber(inputs.builtUpSqft)} × ${MATERIALS_PER_SQFT[outputName]}`,
    formatQuantity(outputs[outputName]),
  ];
  return {
    headline: describeAmount(
      'Total cost',
      outputs.totalCostPaise,
      `${formatWholeRupees(outputs.totalPaisePerSqft)} per sq ft`,
    ),
    figures: [
      describeAmount('Building', outputs.baseCostPaise),
      inputs.extraCostPaise > 0 && describeAmount('Extra works', inputs.extraCostPaise),
      describeAmount(
        'Contingency',
        outputs.contingencyPaise,
        `${formatPercent(inputs.contingencyPercent)} for changes and price rises`,
      ),
    ],
    details: {
      title: 'Main materials',
      figures: [
        ...describeCementAndSand(outputs),
        describeVolume('Aggregate', outputs.aggregateCft),
        describeSteel(outputs.steelKg),
      ],
    },
    links: [{ label: 'Count the bricks for your walls', calculator: 'Bricks' }],
    steps: [
      buildCostStep('Building', [[inputs.builtUpSqft, inputs.ratePaisePerSqft]], outputs.baseCostPaise),
      [
        'Contingency',
        `${formatPercent(inputs.contingencyPercent)} of ${formatRupees(outputs.baseCostPaise + inputs.extraCostPaise)}`,
        formatWholeRupees(outputs.contingencyPaise),
      ],
      [
        'Total',
        `${subtotalText} + ${formatWholeRupees(outputs.contingencyPaise)}`,
        formatWholeRupees(outputs.totalCostPaise),
      ],
      buildMaterialStep('Cement', 'cementBagCount', formatBags),
      buildMaterialStep('Sand', 'sandCft', formatCft),
      buildMaterialStep('Aggregate', 'aggregateCft', formatCft),
      buildMaterialStep('Steel', 'steelKg', formatKg),
    ],
  };
}

export const CONSTRUCTION_COST_CALCULATOR = {
  key: 'ConstructionCost',
  label: 'Construction cost',
  detail: 'A first estimate from area and finish',
  icon: 'home-outline',
  rules: CONSTRUCTION_COST_RULES,
  calculate: calculateConstructionCost,
  houseColumns: { builtUpSqft: 'builtUpSqft' },
  fields: [
    BUILT_UP_AREA_FIELD,
    defineChoiceField('quality', 'Finish', FINISH_QUALITIES, { resetsDerivedInputs: true }),
    defineRateField('ratePaisePerSqft', 'Rate', 'sq ft', {
      hint: 'Materials and labour. Use your builder’s rate if you have one.',
    }),
  ],
  advancedSummary: 'Extra works, contingency',
  advancedFields: [
    defineMoneyField('extraCostPaise', 'Extra works', {
      hint: 'What the rate leaves out: compound wall, sump, approvals.',
    }),
    defineNumberField('contingencyPercent', 'Contingency', '%'),
  ],
  messages: {
    RateUnusuallyLow:
      'A rate below ₹1,200 per sq ft usually covers only labour or only the structure. Check what it includes.',
  },
  describeResult,
};
