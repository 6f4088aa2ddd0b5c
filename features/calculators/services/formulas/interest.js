// Simple or compound interest, with months of 30 days.
import bigInt from 'big-integer';
import { findOption } from '../../../../utils/collections';
import { scalePaise } from '../../../../utils/money';
import { COMPOUNDING_PERIODS, CRORE, LAKH, MONTHS_PER_YEAR, RUPEE } from '../../constants';
import { MONTHLY_RATE_DIVISOR } from './emi';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { roundQuotientHalfUp, toBasisPoints } from './rounding';

export const DAYS_PER_MONTH = 30;
const DAILY_RATE_DIVISOR = MONTHLY_RATE_DIVISOR * DAYS_PER_MONTH;
const MAX_TOTAL_PAISE = 1000 * CRORE;

export const INTEREST_RULES = {
  mode: defineOption(['Simple', 'Compound']),
  principalPaise: defineNumber(LAKH, RUPEE, 100 * CRORE),
  annualRatePercent: defineNumber(12, 0, 120),
  tenureMonths: defineNumber(12, 0, 360),
  extraDays: defineNumber(0, 0, DAYS_PER_MONTH - 1),
  ...restrictToMode('Compound', { compounding: defineOption(COMPOUNDING_PERIODS) }),
};

/** Splits the duration into whole compounding periods and the days after them, which earn simple interest. */
export function splitDuration({ mode, compounding, tenureMonths, extraDays }) {
  const periodMonthCount = mode === 'Compound' ? findOption(COMPOUNDING_PERIODS, compounding).monthCount : 0;
  const periodCount = mode === 'Compound' ? Math.floor(tenureMonths / periodMonthCount) : 0;
  const simpleDayCount = (tenureMonths - periodCount * periodMonthCount) * DAYS_PER_MONTH + extraDays;
  return { periodMonthCount, periodCount, simpleDayCount };
}

function computeInterest(inputs) {
  const { principalPaise, annualRatePercent } = inputs;
  const rateBasisPoints = toBasisPoints(annualRatePercent);
  const { periodMonthCount, periodCount, simpleDayCount } = splitDuration(inputs);
  const totalAmountPaise = roundQuotientHalfUp(
    bigInt(MONTHLY_RATE_DIVISOR + rateBasisPoints * periodMonthCount)
      .pow(periodCount)
      .multiply(DAILY_RATE_DIVISOR + rateBasisPoints * simpleDayCount)
      .multiply(principalPaise),
    bigInt(MONTHLY_RATE_DIVISOR).pow(periodCount).multiply(DAILY_RATE_DIVISOR),
  );
  return {
    interestPaise: totalAmountPaise - principalPaise,
    totalAmountPaise,
    monthlyInterestPaise: scalePaise(principalPaise, rateBasisPoints, MONTHLY_RATE_DIVISOR),
    monthlyRatePercent: annualRatePercent / MONTHS_PER_YEAR,
    errors: [
      inputs.tenureMonths + inputs.extraDays === 0 && { field: 'tenureMonths', code: 'NotPositive' },
      totalAmountPaise > MAX_TOTAL_PAISE && { field: 'tenureMonths', code: 'ResultTooLarge' },
    ],
    checks: { RateHigh: annualRatePercent >= 24 },
  };
}

export function calculateInterest(inputs) {
  return runFormula(INTEREST_RULES, inputs, computeInterest);
}
