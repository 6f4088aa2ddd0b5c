// The interest calculator.
import { formatRupees } from '../../../../utils/money';
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { COMPOUNDING_PERIODS, LOAN_ADVICE, MONTHS_PER_YEAR } from '../../constants';
import { DAYS_PER_MONTH, INTEREST_RULES, calculateInterest, splitDuration } from '../formulas/interest';
import { INTEREST_RATE_UNITS, TENURE_UNITS } from '../units';
import {
  TENURE_FIELD,
  defineChoiceField,
  defineModeField,
  defineMoneyField,
  defineMultiUnitField,
  defineNumberField,
} from './fields';
import { describeAmount, formatPercent } from './figures';

function describeResult(inputs, outputs) {
  const { periodMonthCount, periodCount, simpleDayCount } = splitDuration(inputs);
  const formatRate = (monthCount) => `${formatNumber((inputs.annualRatePercent * monthCount) / MONTHS_PER_YEAR, 4)}%`;
  const [principalText, interestText, totalText] = [
    inputs.principalPaise,
    outputs.interestPaise,
    outputs.totalAmountPaise,
  ].map(formatRupees);
  const simpleText = `${formatRate(1)} × ${formatCount(simpleDayCount / DAYS_PER_MONTH, 'month')}`;
  const compoundText = `(1 + ${formatRate(periodMonthCount)}) to the power ${periodCount}`;
  const simpleSteps = [
    ['Interest', `${principalText} × ${simpleText}`, interestText],
    ['Total', `${principalText} + ${interestText}`, totalText],
  ];
  const compoundSteps = [
    ['Total', `${principalText} × ${compoundText}${simpleDayCount > 0 ? `, × (1 + ${simpleText})` : ''}`, totalText],
    ['Interest', `${totalText} − ${principalText}`, interestText],
  ];
  return {
    headline: describeAmount('Interest', outputs.interestPaise),
    figures: [
      describeAmount('Total to repay', outputs.totalAmountPaise),
      describeAmount(inputs.mode === 'Simple' ? 'Each month' : 'First month', outputs.monthlyInterestPaise),
    ],
    steps: [
      ['Monthly rate', `${formatPercent(inputs.annualRatePercent)} ÷ 12`, formatRate(1)],
      ...(periodCount > 0 ? compoundSteps : simpleSteps),
    ],
  };
}

export const INTEREST_CALCULATOR = {
  key: 'Interest',
  label: 'Interest',
  detail: 'Cost of a loan',
  subtitle: 'Hand loans, gold loans and deposits',
  icon: 'trending-up-outline',
  rules: INTEREST_RULES,
  calculate: calculateInterest,
  fields: [
    defineModeField('Kind of interest', { Simple: 'Simple', Compound: 'Compound' }),
    defineMoneyField('principalPaise', 'Amount'),
    defineMultiUnitField('annualRatePercent', 'Rate', INTEREST_RATE_UNITS),
    { ...TENURE_FIELD, label: 'Period', unitOptions: [...TENURE_UNITS].reverse() },
    defineChoiceField('compounding', 'Interest is added', COMPOUNDING_PERIODS),
  ],
  advancedSummary: 'Extra days',
  advancedFields: [
    defineNumberField('extraDays', 'Extra days', 'days', { hint: 'On top of the period. A month counts as 30 days.' }),
  ],
  messages: {
    ResultTooLarge: 'The total passes ₹1,000 crore. Shorten the period or lower the rate',
    RateHigh: 'This is ₹2 interest or more, at least 24% a year. A bank or gold loan usually costs far less.',
  },
  advice: LOAN_ADVICE,
  describeResult,
};
