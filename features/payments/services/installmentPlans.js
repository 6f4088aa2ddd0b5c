// Lists of installments that add up to a given amount exactly.
import { sumBy } from '../../../utils/collections';
import { addCalendarDays, addCalendarMonths } from '../../../utils/dates';
import { dividePaise } from '../../../utils/money';
import { CONSTRUCTION_STAGES } from '../constants';

/** Gives each installment its weight's share in whole rupees, and the last the odd paise. Drops a share of zero. */
function assignShares(installments, totalPaise, weights) {
  const rupeeShares = dividePaise(Math.floor(totalPaise / 100), weights);
  return installments
    .map((installment, index) => ({
      ...installment,
      amountPaise: rupeeShares[index] * 100 + (index === weights.length - 1 ? totalPaise % 100 : 0),
    }))
    .filter((installment) => installment.amountPaise > 0);
}

/** @param plan.interval A key of SPLIT_INTERVALS. Every date is counted from plan.firstDate. */
export function splitEqually(totalPaise, { installmentCount, interval, firstDate }) {
  const installments = Array.from({ length: installmentCount }, (_, index) => ({
    label: '',
    dueDate: interval === 'Week' ? addCalendarDays(firstDate, 7 * index) : addCalendarMonths(firstDate, index),
  }));
  return assignShares(installments, totalPaise, Array(installmentCount).fill(1));
}

export function splitByStages(totalPaise) {
  const installments = CONSTRUCTION_STAGES.map(({ label }) => ({ label, dueDate: null }));
  const weights = CONSTRUCTION_STAGES.map((stage) => stage.percent);
  return assignShares(installments, totalPaise, weights);
}

/** Returns installments lowered in proportion, by reductionPaise in all. */
export function reduceInstallments(installments, reductionPaise) {
  const weights = installments.map((installment) => installment.amountPaise);
  return assignShares(installments, sumBy(installments, 'amountPaise') - reductionPaise, weights);
}
