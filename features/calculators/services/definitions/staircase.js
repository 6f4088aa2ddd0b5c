// The staircase calculator.
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { MM_PER_M, M_PER_INCH } from '../../constants';
import { STAIRCASE_RULES, calculateStaircase } from '../formulas/staircase';
import { defineLengthField, defineModeField, defineThicknessField } from './fields';
import { describeVolumeM3, formatM3, formatMm } from './figures';

function describeResult(inputs, outputs, formatLength) {
  const riseText = formatLength(inputs.floorHeightM / outputs.flightCount);
  const runText = formatLength(outputs.flightRunM);
  const riserText = formatMm(outputs.riserMm);
  const treadText = formatMm(inputs.treadMm);
  const waistText = formatLength(outputs.waistLengthM);
  const landingText = inputs.mode === 'DogLegged' && formatLength(inputs.landingDepthM);
  const slabText = `${landingText ? `(${waistText} + ${landingText})` : waistText} × ${formatMm(inputs.waistThicknessMm)}`;
  const stepsText = `${outputs.flightTreadCount} × ${riserText} × ${treadText} ÷ 2`;
  return {
    headline: {
      label: 'Steps to climb',
      value: formatCount(outputs.riserCount, 'riser'),
      caption: `${formatCount(outputs.flightCount, 'flight')} of ${formatCount(outputs.flightRiserCount, 'riser')} and ${formatCount(outputs.flightTreadCount, 'tread')}`,
    },
    figures: [
      { label: 'Each riser', value: riserText, caption: `${formatNumber(outputs.riserMm / MM_PER_M / M_PER_INCH)} in` },
      { label: 'Floor space', value: `${formatLength(outputs.totalLengthM)} × ${formatLength(outputs.totalWidthM)}` },
      { label: 'Slope', value: `${formatNumber(outputs.pitchDegrees, 1)}°` },
      describeVolumeM3('Concrete', outputs.concreteVolumeM3),
    ],
    links: [
      {
        label: 'Work out the cement for it',
        calculator: 'Concrete',
        inputs: { wetVolumeM3: outputs.concreteVolumeM3 },
      },
    ],
    steps: [
      [
        'One flight',
        `${riseText} ÷ ${formatMm(inputs.maxRiserMm)}, rounded up`,
        formatCount(outputs.flightRiserCount, 'riser'),
      ],
      ['Each riser', `${formatLength(inputs.floorHeightM)} ÷ ${outputs.riserCount}`, riserText],
      ['Run', `${formatCount(outputs.flightTreadCount, 'tread')} × ${treadText}`, runText],
      landingText && ['Length', `${runText} + ${landingText} landing`, formatLength(outputs.totalLengthM)],
      ['Waist slab', `√((${runText})² + (${riseText})²)`, waistText],
      [
        'Concrete',
        `${formatLength(outputs.totalWidthM)} × (${slabText} + ${stepsText})`,
        formatM3(outputs.concreteVolumeM3),
      ],
    ],
  };
}

export const STAIRCASE_CALCULATOR = {
  key: 'Staircase',
  label: 'Staircase',
  detail: 'Risers and treads',
  icon: 'cellular-outline',
  rules: STAIRCASE_RULES,
  calculate: calculateStaircase,
  fields: [
    defineModeField('Layout', { DogLegged: 'Dog-legged', Straight: 'Straight' }),
    [defineLengthField('floorHeightM', 'Floor to floor'), defineLengthField('widthM', 'Width of a flight')],
    [defineThicknessField('maxRiserMm', 'Tallest riser'), defineThicknessField('treadMm', 'Tread')],
  ],
  advancedSummary: 'Landing, waist slab',
  advancedFields: [
    [defineLengthField('landingDepthM', 'Landing depth'), defineThicknessField('waistThicknessMm', 'Waist slab')],
  ],
  messages: {
    RiserAboveNbcLimit: 'The risers are taller than the 190 mm (7½ in) that the National Building Code suggests.',
    TreadBelowNbcLimit: 'The treads are shorter than the 250 mm (10 in) that the National Building Code suggests.',
    WidthBelowNbcLimit: 'A flight narrower than 1 m (3 ft 3 in) is below the usual guidance, and tight for furniture.',
    FlightAboveNbcLimit: 'The National Building Code suggests at most 12 risers in a flight. Consider a landing.',
    LandingTooShallow: 'A landing should be at least as deep as the flight is wide.',
    StrideUncomfortable:
      'These steps may feel awkward. Two risers and one tread should come to between 550 and 700 mm.',
  },
  note: 'Keep 2.2 m (7 ft 3 in) of headroom above every step. Your state’s rules may be stricter.',
  describeResult,
};
