// The water tank calculator.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { joinDetails } from '../../../../utils/text';
import { LITRES_PER_M3 } from '../../constants';
import { toCft } from '../formulas/materials';
import { WATER_TANK_RULES, calculateWaterTank, getWaterDepthM } from '../formulas/waterTank';
import {
  defineChoiceField,
  defineLengthField,
  defineModeField,
  defineNumberField,
  defineThicknessField,
} from './fields';
import { describeQuantity, formatCft, formatLitres, formatM3, formatMm } from './figures';

function describeBase({ shape, diameterM, lengthM, widthM }, formatLength) {
  return shape === 'Circular'
    ? `π × (${formatLength(diameterM)})² ÷ 4`
    : `${formatLength(lengthM)} × ${formatLength(widthM)}`;
}

function describeResult(inputs, outputs, formatLength) {
  const isMeasured = inputs.mode === 'Dimensions';
  const capacityM3 = outputs.capacityLitres / LITRES_PER_M3;
  const capacityText = formatLitres(outputs.capacityLitres);
  const demandText = formatLitres(outputs.dailyDemandLitres);
  const depthText = formatLength(getWaterDepthM(inputs));
  const supplyText = formatCount(outputs.supplyDays, 'day');
  const sideText = !isMeasured && formatLength(outputs.squareSideM);
  return {
    headline: {
      label: isMeasured ? 'The tank holds' : 'Storage needed',
      value: capacityText,
      purchase: !isMeasured && `Buy ${formatNumber(outputs.purchaseTankLitres)} L`,
      caption: joinDetails(formatM3(capacityM3), formatCft(toCft(capacityM3))),
    },
    figures: [
      describeQuantity('Used each day', formatLitres, outputs.dailyDemandLitres),
      { label: 'Lasts', value: supplyText },
      !isMeasured && {
        label: 'As a square sump',
        value: `${sideText} × ${sideText}`,
        caption: `Inside, ${formatLength(inputs.depthM)} deep`,
      },
    ],
    steps: [
      ['Each day', `${inputs.personCount} × ${formatLitres(inputs.litresPerPersonPerDay)}`, demandText],
      !isMeasured && ['Storage', `${demandText} × ${supplyText}`, capacityText],
      ['Water depth', `${formatLength(inputs.depthM)} − ${formatMm(inputs.freeboardMm)}`, depthText],
      !isMeasured && ['Sump side', `√(${formatM3(capacityM3)} ÷ ${depthText})`, sideText],
      isMeasured && ['Capacity', `${describeBase(inputs, formatLength)} × ${depthText}`, capacityText],
      isMeasured && ['Lasts', `${capacityText} ÷ ${demandText}`, supplyText],
    ],
  };
}

export const WATER_TANK_CALCULATOR = {
  key: 'WaterTank',
  label: 'Water tank',
  detail: 'Size in litres',
  subtitle: 'Overhead tank or sump',
  icon: 'water-outline',
  rules: WATER_TANK_RULES,
  calculate: calculateWaterTank,
  fields: [
    defineModeField('Work from', { Persons: 'By people', Dimensions: 'By size' }),
    [defineNumberField('personCount', 'People'), defineNumberField('storageDays', 'Store water for', 'days')],
    defineChoiceField('shape', 'Shape', { Rectangular: 'Rectangular', Circular: 'Round' }),
    [defineLengthField('lengthM', 'Inside length'), defineLengthField('widthM', 'Inside width')],
    [defineLengthField('diameterM', 'Inside diameter'), defineLengthField('depthM', 'Inside depth')],
  ],
  advancedSummary: 'Daily use, gap above the water',
  advancedFields: [
    [
      defineNumberField('litresPerPersonPerDay', 'Daily use per person', 'litres'),
      defineThicknessField('freeboardMm', 'Gap above the water'),
    ],
  ],
  messages: {
    FreeboardTooLarge: 'The gap must be less than the depth of the tank',
    SupplyBelowOneDay: 'This holds less than a day’s water, so it will need filling more than once a day.',
  },
  describeResult,
};
