// The largest loan that an income and a property value support.
import { CRORE, LAKH, RUPEE } from '../../constants';
import { LOAN_TERM_RULES, getEmiFraction } from './emi';
import { defineNumber, runFormula } from './formula';
import { roundQuotientDown, toBasisPoints } from './rounding';

const LOAN_TO_VALUE_SLABS = [
  { percent: 90, maxLoanPaise: 30 * LAKH },
  { percent: 80, maxLoanPaise: 75 * LAKH },
  { percent: 75, maxLoanPaise: Infinity },
];

export const LOAN_ELIGIBILITY_RULES = {
  monthlyIncomePaise: defineNumber(60_000 * RUPEE, 1000 * RUPEE, CRORE),
  existingEmiPaise: defineNumber(0, 0, CRORE),
  ...LOAN_TERM_RULES,
  foirPercent: defineNumber(50, 10, 80),
  propertyValuePaise: defineNumber(0, 0, 100 * CRORE),
};

function getSharePaise(paise, percent) {
  return roundQuotientDown(paise * toBasisPoints(percent), 10_000);
}

function getPropertyLimitPaise(valuePaise) {
  return Math.max(
    ...LOAN_TO_VALUE_SLABS.map((slab) => Math.min(getSharePaise(valuePaise, slab.percent), slab.maxLoanPaise)),
  );
}

function computeLoanEligibility(inputs) {
  const { monthlyIncomePaise, existingEmiPaise, foirPercent, propertyValuePaise } = inputs;
  const maxEmiPaise = Math.max(0, getSharePaise(monthlyIncomePaise, foirPercent) - existingEmiPaise);
  const { numerator, denominator } = getEmiFraction(inputs.annualRatePercent, inputs.tenureMonths);
  const incomeLimitPaise = roundQuotientDown(denominator.multiply(maxEmiPaise), numerator);
  const propertyLimitPaise = propertyValuePaise > 0 ? getPropertyLimitPaise(propertyValuePaise) : null;
  const eligibleLoanPaise = Math.min(incomeLimitPaise, propertyLimitPaise ?? Infinity);
  return {
    maxEmiPaise,
    incomeLimitPaise,
    propertyLimitPaise,
    eligibleLoanPaise,
    ownContributionPaise: propertyValuePaise > 0 ? propertyValuePaise - eligibleLoanPaise : null,
    checks: {
      NoRepaymentCapacity: maxEmiPaise === 0,
      LimitedByPropertyValue: eligibleLoanPaise < incomeLimitPaise,
      FoirAboveHalf: foirPercent > 50,
    },
  };
}

export function calculateLoanEligibility(inputs) {
  return runFormula(LOAN_ELIGIBILITY_RULES, inputs, computeLoanEligibility);
}
