// The EMI and repayment schedule of a reducing-balance loan, in integer paise.
import bigInt from 'big-integer';
import { sumBy } from '../../../../utils/collections';
import { CRORE, LAKH, MONTHS_PER_YEAR, RUPEE } from '../../constants';
import { defineNumber, defineOption, restrictRules, runFormula } from './formula';
import { roundHalfUp, roundQuotientHalfUp, toBasisPoints } from './rounding';

// The monthly rate is the annual rate in basis points divided by this number.
export const MONTHLY_RATE_DIVISOR = 120_000;

export const LOAN_TERM_RULES = { annualRatePercent: defineNumber(8.5, 0, 36), tenureMonths: defineNumber(240, 1, 360) };

export const EMI_RULES = {
  principalPaise: defineNumber(25 * LAKH, 1000 * RUPEE, 100 * CRORE),
  ...LOAN_TERM_RULES,
  prepaymentPaise: defineNumber(0, 0, 100 * CRORE),
  ...restrictRules(({ prepaymentPaise }) => prepaymentPaise > 0, {
    prepaymentMonth: defineNumber(12, 1, 359),
    prepaymentMode: defineOption(['ReduceTenure', 'ReduceEmi']),
  }),
};

/** Returns EMI ÷ principal as the exact fraction `{ numerator, denominator }` of big integers. */
export function getEmiFraction(annualRatePercent, monthCount) {
  const rateBasisPoints = toBasisPoints(annualRatePercent);
  if (rateBasisPoints === 0) return { numerator: bigInt.one, denominator: bigInt(monthCount) };
  const growth = bigInt(MONTHLY_RATE_DIVISOR + rateBasisPoints).pow(monthCount);
  return {
    numerator: growth.multiply(rateBasisPoints),
    denominator: growth.subtract(bigInt(MONTHLY_RATE_DIVISOR).pow(monthCount)).multiply(MONTHLY_RATE_DIVISOR),
  };
}

function getEmiPaise(principalPaise, annualRatePercent, monthCount) {
  const { numerator, denominator } = getEmiFraction(annualRatePercent, monthCount);
  return roundQuotientHalfUp(numerator.multiply(principalPaise), denominator);
}

function createYearlyRow(year, openingBalancePaise) {
  return { year, openingBalancePaise, principalPaise: 0, interestPaise: 0, prepaymentPaise: 0, closingBalancePaise: 0 };
}

function buildSchedule(inputs, emiPaise) {
  const { annualRatePercent, tenureMonths } = inputs;
  const rateBasisPoints = toBasisPoints(annualRatePercent);
  const yearlyRows = [];
  let balancePaise = inputs.principalPaise;
  let installmentCount = 0;
  let lastInstallmentPaise = 0;
  let revisedEmiPaise = null;

  while (balancePaise > 0) {
    if (installmentCount % MONTHS_PER_YEAR === 0) yearlyRows.push(createYearlyRow(yearlyRows.length + 1, balancePaise));
    const row = yearlyRows.at(-1);
    installmentCount += 1;
    // The product is below 2^53, so it is exact.
    const interestPaise = roundHalfUp((balancePaise * rateBasisPoints) / MONTHLY_RATE_DIVISOR);
    const duePaise = balancePaise + interestPaise;
    lastInstallmentPaise =
      installmentCount === tenureMonths ? duePaise : Math.min(revisedEmiPaise ?? emiPaise, duePaise);
    balancePaise = duePaise - lastInstallmentPaise;
    row.interestPaise += interestPaise;
    row.principalPaise += lastInstallmentPaise - interestPaise;

    if (installmentCount === inputs.prepaymentMonth) {
      row.prepaymentPaise = Math.min(inputs.prepaymentPaise, balancePaise);
      balancePaise -= row.prepaymentPaise;
      if (inputs.prepaymentMode === 'ReduceEmi') {
        revisedEmiPaise = getEmiPaise(balancePaise, annualRatePercent, tenureMonths - installmentCount);
      }
    }
    row.closingBalancePaise = balancePaise;
  }
  const totalInterestPaise = sumBy(yearlyRows, 'interestPaise');
  return { revisedEmiPaise, installmentCount, lastInstallmentPaise, totalInterestPaise, yearlyRows };
}

function computeEmi(inputs) {
  const { principalPaise, annualRatePercent, tenureMonths, prepaymentPaise } = inputs;
  if (prepaymentPaise > 0 && inputs.prepaymentMonth >= tenureMonths) {
    return { errors: [{ field: 'prepaymentMonth', code: 'PrepaymentAfterTenure' }] };
  }
  const emiPaise = getEmiPaise(principalPaise, annualRatePercent, tenureMonths);
  const schedule = buildSchedule(inputs, emiPaise);
  const baseline = prepaymentPaise > 0 ? buildSchedule({ ...inputs, prepaymentMonth: null }, emiPaise) : schedule;
  return {
    emiPaise,
    ...schedule,
    totalPaymentPaise: principalPaise + schedule.totalInterestPaise,
    savedInterestPaise: Math.max(0, baseline.totalInterestPaise - schedule.totalInterestPaise),
    savedMonthCount: Math.max(0, baseline.installmentCount - schedule.installmentCount),
    checks: {
      InterestExceedsPrincipal: schedule.totalInterestPaise > principalPaise,
      PrepaymentExceedsBalance: prepaymentPaise > sumBy(schedule.yearlyRows, 'prepaymentPaise'),
    },
  };
}

export function calculateEmi(inputs) {
  return runFormula(EMI_RULES, inputs, computeEmi);
}
