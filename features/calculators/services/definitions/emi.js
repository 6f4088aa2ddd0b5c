// The EMI calculator.
import { formatRupees } from '../../../../utils/money';
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { LOAN_ADVICE } from '../../constants';
import { EMI_RULES, calculateEmi } from '../formulas/emi';
import { formatDuration } from '../units';
import { LOAN_RATE_FIELD, TENURE_FIELD, defineChoiceField, defineMoneyField, defineNumberField } from './fields';
import { describeAmount, formatPercent, formatWholeRupees } from './figures';

/** Returns the terms r, (1 + r)ⁿ and (1 + r)ⁿ − 1 of the EMI formula as text, and the steps that lead to them. */
export function describeLoanTerms({ annualRatePercent, tenureMonths }) {
  const monthlyRate = annualRatePercent / 1200;
  const growth = (1 + monthlyRate) ** tenureMonths;
  const [rateText, growthText, gainText] = [monthlyRate, growth, growth - 1].map((value) => formatNumber(value, 7));
  const steps = [
    ['Monthly rate', `${formatPercent(annualRatePercent)} ÷ 12`, rateText],
    ['Growth', `(1 + ${rateText}) to the power ${tenureMonths}`, growthText],
  ];
  return { rateText, growthText, gainText, steps: annualRatePercent > 0 ? steps : [] };
}

function describePrepayment(outputs) {
  return {
    title: 'With the prepayment',
    figures: [
      describeAmount('Interest saved', outputs.savedInterestPaise),
      outputs.savedMonthCount > 0 && { label: 'Ends earlier by', value: formatDuration(outputs.savedMonthCount) },
      outputs.revisedEmiPaise > 0 && describeAmount('EMI after it', outputs.revisedEmiPaise),
    ],
  };
}

function describeResult(inputs, outputs) {
  const { rateText, growthText, gainText, steps } = describeLoanTerms(inputs);
  const principalText = formatRupees(inputs.principalPaise);
  const interestText = formatWholeRupees(outputs.totalInterestPaise);
  const factorText =
    inputs.annualRatePercent > 0 ? `× ${rateText} × ${growthText} ÷ ${gainText}` : `÷ ${inputs.tenureMonths}`;
  return {
    headline: describeAmount('Monthly EMI', outputs.emiPaise),
    figures: [
      describeAmount('Total interest', outputs.totalInterestPaise),
      describeAmount('Total paid', outputs.totalPaymentPaise),
    ],
    details: inputs.prepaymentPaise > 0 && describePrepayment(outputs),
    steps: [
      ...steps,
      ['EMI', `${principalText} ${factorText}`, formatRupees(outputs.emiPaise)],
      ['Interest', `On each month’s balance, for ${formatCount(outputs.installmentCount, 'month')}`, interestText],
      ['Last EMI', 'What is left, with its interest', formatRupees(outputs.lastInstallmentPaise)],
      ['Total paid', `${principalText} + ${interestText}`, formatWholeRupees(outputs.totalPaymentPaise)],
    ],
  };
}

export const EMI_CALCULATOR = {
  key: 'Emi',
  label: 'EMI',
  detail: 'Year by year',
  subtitle: 'Home loan repayment',
  icon: 'calendar-number-outline',
  rules: EMI_RULES,
  calculate: calculateEmi,
  fields: [[defineMoneyField('principalPaise', 'Loan amount'), LOAN_RATE_FIELD], TENURE_FIELD],
  advancedSummary: 'See what a prepayment saves',
  advancedFields: [
    defineMoneyField('prepaymentPaise', 'Prepayment', { hint: 'One lump sum, paid on top of the EMIs.' }),
    defineNumberField('prepaymentMonth', 'Paid after EMI number'),
    defineChoiceField('prepaymentMode', 'Use it to', { ReduceTenure: 'Finish sooner', ReduceEmi: 'Lower the EMI' }),
  ],
  messages: {
    PrepaymentAfterTenure: ({ tenureMonths }) => `It must come before the last EMI, number ${tenureMonths}`,
    InterestExceedsPrincipal: 'The interest comes to more than the loan. A shorter tenure or a prepayment lowers it.',
    PrepaymentExceedsBalance:
      'The prepayment is more than you will owe by then. Only the balance is counted, and it closes the loan.',
  },
  note: 'Interest while a construction loan is released in stages (pre-EMI) is not included. Totals use the EMI before it is rounded to the rupee.',
  advice: LOAN_ADVICE,
  describeResult,
};
