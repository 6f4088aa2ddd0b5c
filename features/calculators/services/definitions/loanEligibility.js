// The loan eligibility calculator.
import { formatRupees, roundToRupee } from '../../../../utils/money';
import { LOAN_ADVICE } from '../../constants';
import { LOAN_ELIGIBILITY_RULES, calculateLoanEligibility } from '../formulas/loanEligibility';
import { describeLoanTerms } from './emi';
import { LOAN_RATE_FIELD, TENURE_FIELD, defineMoneyField, defineNumberField } from './fields';
import { describeAmount, formatPercent, formatWholeRupees } from './figures';

function describeResult(inputs, outputs) {
  const { annualRatePercent, tenureMonths, propertyValuePaise } = inputs;
  const { rateText, growthText, gainText, steps } = describeLoanTerms(inputs);
  const factorText = annualRatePercent > 0 ? `${gainText} ÷ (${rateText} × ${growthText})` : tenureMonths;
  const emiText = formatRupees(outputs.maxEmiPaise);
  const hasProperty = propertyValuePaise > 0;
  const emiInputs = { principalPaise: roundToRupee(outputs.eligibleLoanPaise), annualRatePercent, tenureMonths };
  return {
    headline: describeAmount('You could borrow', outputs.eligibleLoanPaise),
    figures: [
      describeAmount('Largest new EMI', outputs.maxEmiPaise),
      hasProperty && describeAmount('Limit from income', outputs.incomeLimitPaise),
      hasProperty && describeAmount('Limit from property', outputs.propertyLimitPaise),
      hasProperty && describeAmount('Your own money', outputs.ownContributionPaise),
    ],
    links:
      outputs.eligibleLoanPaise > 0
        ? [{ label: 'See this loan year by year', calculator: 'Emi', inputs: emiInputs }]
        : [],
    steps: [
      [
        'Largest EMI',
        `${formatPercent(inputs.foirPercent)} of ${formatRupees(inputs.monthlyIncomePaise)} − ${formatRupees(inputs.existingEmiPaise)}`,
        emiText,
      ],
      ...steps,
      ['By income', `${emiText} × ${factorText}`, formatWholeRupees(outputs.incomeLimitPaise)],
      hasProperty && [
        'By property',
        `${formatPercent((100 * outputs.propertyLimitPaise) / propertyValuePaise)} of ${formatRupees(propertyValuePaise)}, the most for a loan of this size`,
        formatWholeRupees(outputs.propertyLimitPaise),
      ],
    ],
  };
}

export const LOAN_ELIGIBILITY_CALCULATOR = {
  key: 'LoanEligibility',
  label: 'Loan eligibility',
  detail: 'From your income',
  icon: 'business-outline',
  rules: LOAN_ELIGIBILITY_RULES,
  calculate: calculateLoanEligibility,
  fields: [
    defineMoneyField('monthlyIncomePaise', 'Monthly income', { getDetail: () => 'Take-home, all applicants' }),
    [defineMoneyField('existingEmiPaise', 'EMIs you pay now'), LOAN_RATE_FIELD],
    TENURE_FIELD,
  ],
  advancedSummary: 'Property value, share of income',
  advancedFields: [
    defineMoneyField('propertyValuePaise', 'Property value', { hint: 'You can leave this empty.' }),
    defineNumberField('foirPercent', 'Share of income for all EMIs', '%', { hint: 'Banks call this FOIR.' }),
  ],
  warningFields: { NoRepaymentCapacity: 'existingEmiPaise' },
  messages: {
    NoRepaymentCapacity: ({ foirPercent }) =>
      `Your EMIs already take ${formatPercent(foirPercent)} or more of the income, which leaves nothing for a new loan`,
    LimitedByPropertyValue: 'Your income allows more, but banks lend only 75% to 90% of a property’s value.',
    FoirAboveHalf: 'Most lenders keep all EMIs within half of the take-home pay.',
  },
  advice: LOAN_ADVICE,
  describeResult,
};
