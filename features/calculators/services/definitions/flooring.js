// The flooring calculator.
import { RUPEE } from '../../constants';
import { FLOORING_RULES, calculateFlooring } from '../formulas/flooring';
import {
  CEMENT_AND_SAND_RATE_FIELDS,
  MORTAR_MIX_FIELD,
  ROOM_FIELDS,
  WASTAGE_FIELD,
  defineNumberField,
  definePresetField,
  defineRateField,
  defineThicknessField,
} from './fields';
import {
  buildCostStep,
  buildMortarSteps,
  buildPurchaseStep,
  describeAmount,
  describeArea,
  describeCementAndSand,
  formatKg,
  formatM3,
  formatMm,
  formatSqft,
  formatWholeRupees,
} from './figures';
import { SKIRTING_FIELDS, SURFACE_MESSAGES, buildFloorSteps } from './tiles';

const MATERIAL_PRESETS = {
  Kota: { materialRatePaisePerSqft: 30 * RUPEE },
  Vitrified: { materialRatePaisePerSqft: 60 * RUPEE },
  Granite: { materialRatePaisePerSqft: 120 * RUPEE },
  Marble: { materialRatePaisePerSqft: 140 * RUPEE },
};

function describeResult(inputs, outputs, formatLength) {
  const slurryKg = inputs.lengthM * inputs.widthM * inputs.slurryKgPerM2;
  const mortarTerms = [
    [outputs.purchaseCementBagCount, inputs.cementRatePaisePerBag],
    [outputs.purchaseSandCft, inputs.sandRatePaisePerCft],
  ];
  return {
    headline: describeAmount(
      'Cost of the floor',
      outputs.totalCostPaise,
      `${formatWholeRupees(outputs.totalPaisePerSqft)} per sq ft, laid`,
    ),
    figures: [
      describeAmount('Stone or tile', outputs.materialCostPaise),
      describeAmount('Mortar', outputs.mortarCostPaise),
      describeAmount('Labour', outputs.labourCostPaise),
    ],
    details: {
      title: 'Materials',
      figures: [
        describeArea('Floor and skirting', outputs.totalAreaSqft, outputs.purchaseAreaSqft),
        ...describeCementAndSand(outputs),
      ],
    },
    steps: [
      ...buildFloorSteps(inputs, outputs, formatLength),
      buildPurchaseStep('To buy', outputs.totalAreaSqft, inputs, formatSqft(outputs.purchaseAreaSqft)),
      [
        'Mortar bed',
        `${formatSqft(outputs.surfaceAreaSqft)} × ${formatMm(inputs.bedThicknessMm)}`,
        formatM3(outputs.wetMortarM3),
      ],
      ...buildMortarSteps(inputs, outputs, ` + ${formatKg(slurryKg)} of slurry`),
      buildCostStep(
        'Stone or tile',
        [[outputs.purchaseAreaSqft, inputs.materialRatePaisePerSqft]],
        outputs.materialCostPaise,
      ),
      buildCostStep('Mortar', mortarTerms, outputs.mortarCostPaise),
      buildCostStep('Labour', [[outputs.totalAreaSqft, inputs.labourRatePaisePerSqft]], outputs.labourCostPaise),
    ],
  };
}

export const FLOORING_CALCULATOR = {
  key: 'Flooring',
  label: 'Flooring',
  detail: 'Area and cost',
  icon: 'layers-outline',
  rules: FLOORING_RULES,
  calculate: calculateFlooring,
  fields: [
    ROOM_FIELDS,
    definePresetField('Material', () => MATERIAL_PRESETS),
    [
      defineRateField('materialRatePaisePerSqft', 'Material rate', 'sq ft'),
      defineRateField('labourRatePaisePerSqft', 'Labour rate', 'sq ft'),
    ],
  ],
  advancedSummary: 'Skirting, mortar, wastage, rates',
  advancedFields: [
    SKIRTING_FIELDS,
    [defineThicknessField('bedThicknessMm', 'Mortar bed'), MORTAR_MIX_FIELD],
    [defineNumberField('slurryKgPerM2', 'Cement slurry', 'kg / m²'), WASTAGE_FIELD],
    CEMENT_AND_SAND_RATE_FIELDS,
  ],
  messages: SURFACE_MESSAGES,
  describeResult,
};
