// The concrete calculator.
import { findOption } from '../../../../utils/collections';
import { formatNumber } from '../../../../utils/numbers';
import { CEMENT_BAG_M3, CONCRETE_GRADES } from '../../constants';
import { CONCRETE_RULES, DRY_CONCRETE_FACTOR, calculateConcrete } from '../formulas/concrete';
import { VOLUME_UNITS } from '../units';
import {
  CEMENT_AND_SAND_RATE_FIELDS,
  WASTAGE_FIELD,
  defineChoiceField,
  defineLengthField,
  defineModeField,
  defineMultiUnitField,
  defineNumberField,
  defineRateField,
  defineThicknessField,
} from './fields';
import {
  buildCostStep,
  buildPurchaseStep,
  describeAmount,
  describeVolume,
  describeVolumeM3,
  formatBags,
  formatM3,
} from './figures';

function describeMix({ grade }) {
  const { sandParts, aggregateParts } = findOption(CONCRETE_GRADES, grade);
  return `Mix 1 : ${sandParts} : ${aggregateParts}`;
}

function describeResult(inputs, outputs, formatLength) {
  const { sandParts, aggregateParts } = findOption(CONCRETE_GRADES, inputs.grade);
  const hasDimensions = inputs.mode === 'Dimensions';
  const cementText = formatNumber(outputs.cementM3, 3);
  const costTerms = [
    [outputs.purchaseCementBagCount, inputs.cementRatePaisePerBag],
    [outputs.purchaseSandCft, inputs.sandRatePaisePerCft],
    [outputs.purchaseAggregateCft, inputs.aggregateRatePaisePerCft],
  ];
  return {
    headline: {
      label: 'Cement, 50 kg bags',
      value: formatBags(outputs.cementBagCount),
      purchase: `Buy ${formatNumber(outputs.purchaseCementBagCount)}`,
    },
    figures: [
      describeVolume('Sand', outputs.sandCft, outputs.purchaseSandCft, outputs.sandM3),
      describeVolume('Aggregate', outputs.aggregateCft, outputs.purchaseAggregateCft, outputs.aggregateM3),
      hasDimensions && describeVolumeM3('Concrete', outputs.wetVolumeM3),
      describeAmount('Cost of materials', outputs.totalCostPaise),
    ],
    steps: [
      hasDimensions && [
        'Wet volume',
        `${[inputs.lengthM, inputs.widthM, inputs.depthM].map(formatLength).join(' × ')} × ${inputs.memberCount}`,
        formatM3(outputs.wetVolumeM3),
      ],
      ['Dry volume', `${formatNumber(outputs.wetVolumeM3, 3)} × ${DRY_CONCRETE_FACTOR}`, formatM3(outputs.dryVolumeM3)],
      [
        'Cement',
        `${formatNumber(outputs.dryVolumeM3, 3)} ÷ (1 + ${sandParts} + ${aggregateParts})`,
        formatM3(outputs.cementM3),
      ],
      ['Bags', `${cementText} ÷ ${CEMENT_BAG_M3}`, formatBags(outputs.cementBagCount)],
      ['Sand', `${cementText} × ${sandParts}`, formatM3(outputs.sandM3)],
      ['Aggregate', `${cementText} × ${aggregateParts}`, formatM3(outputs.aggregateM3)],
      buildPurchaseStep('Bags to buy', outputs.cementBagCount, inputs, formatBags(outputs.purchaseCementBagCount)),
      buildCostStep('Cost', costTerms, outputs.totalCostPaise),
    ],
  };
}

export const CONCRETE_CALCULATOR = {
  key: 'Concrete',
  label: 'Concrete',
  detail: 'M7.5 to M25',
  subtitle: 'Cement, sand and aggregate',
  icon: 'cube-outline',
  rules: CONCRETE_RULES,
  calculate: calculateConcrete,
  fields: [
    defineModeField('Work from', { Volume: 'By volume', Dimensions: 'By size' }),
    defineChoiceField('grade', 'Grade', CONCRETE_GRADES, { getDetail: describeMix }),
    defineMultiUnitField('wetVolumeM3', 'Wet volume', VOLUME_UNITS),
    [defineLengthField('lengthM', 'Length'), defineLengthField('widthM', 'Width')],
    [defineThicknessField('depthM', 'Depth'), defineNumberField('memberCount', 'How many')],
  ],
  advancedSummary: 'Wastage, rates',
  advancedFields: [
    CEMENT_AND_SAND_RATE_FIELDS,
    [defineRateField('aggregateRatePaisePerCft', 'Aggregate rate', 'cft'), WASTAGE_FIELD],
  ],
  messages: {
    GradeBelowRccMinimum:
      'Grades below M20 suit plain concrete only. Slabs, beams and columns with steel need M20 or higher.',
    DesignMixRequired: 'M25 should be a mix that your engineer designs. 1 : 1 : 2 is only a rough guide to it.',
  },
  note: 'One unit, or brass, is 100 cft.',
  describeResult,
};
