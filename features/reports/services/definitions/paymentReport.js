// The advances and installments of each schedule. Every paid or owed rupee is in exactly one row.
import { sortByKey, sumBy } from '../../../../utils/collections';
import { formatDate } from '../../../../utils/dates';
import { formatRupees } from '../../../../utils/money';
import { normalizeSearchText } from '../../../../utils/text';
import { describeInstallment, describePayment } from '../../../payments/services/paymentText';
import { listSchedules } from '../../../payments/services/scheduleQueries';
import { buildDateColumn, buildMoneyColumn, buildStatusColumn, buildTextColumn } from '../columns';
import { isDateInScope } from '../reportScope';

/** @param fields.dates The dates of which any one puts the row in a date range. */
function buildRow(
  schedule,
  { item, dueDate, status, paidDate, amountPaise, paidPaise = null, owedPaise = null, dates },
) {
  const { vendorName, title } = schedule;
  return { vendorName, title, item, dueDate, status, paidDate, amountPaise, paidPaise, owedPaise, dates };
}

function buildPaidRow(schedule, item, { date, amountPaise }, paidPaise = amountPaise) {
  return buildRow(schedule, { item, status: 'Paid', paidDate: date, amountPaise, paidPaise, dates: [date] });
}

function listInstallmentRows(schedule) {
  const paymentDates = new Map(schedule.payments.map(({ id, date }) => [id, date]));
  return schedule.installments.map((installment, index) => {
    const { dueDate, status, paidDate, amountPaise, paidPaise, purchaseDate } = installment;
    const item = describeInstallment(installment, index) + (purchaseDate ? `, bought ${formatDate(purchaseDate)}` : '');
    const dates = [dueDate, paidDate, purchaseDate, ...installment.expenseIds.map((id) => paymentDates.get(id))];
    const owedPaise = installment.outstandingPaise;
    return buildRow(schedule, { item, dueDate, status, paidDate, amountPaise, paidPaise, owedPaise, dates });
  });
}

function listScheduleRows(schedule) {
  const { installments, unscheduledPaise } = schedule;
  const payments = sortByKey(schedule.payments, (payment) => payment.date);
  const appliedIds = new Set(installments.flatMap((installment) => installment.expenseIds));
  const isApplied = (payment) => appliedIds.has(payment.id);
  const appliedPayments = payments.filter(isApplied);
  const surplusPaise = sumBy(appliedPayments, 'amountPaise') - sumBy(installments, 'paidPaise');
  const toPaymentRow = (payment) =>
    isApplied(payment)
      ? buildPaidRow(schedule, 'Advance, counted in the rows below', payment, null)
      : buildPaidRow(schedule, describePayment(payment), payment);

  return [
    ...payments.filter((payment) => payment.isAdvance).map(toPaymentRow),
    ...listInstallmentRows(schedule),
    surplusPaise > 0 &&
      buildPaidRow(schedule, 'Paid beyond the rows above', {
        date: appliedPayments.at(-1).date,
        amountPaise: surplusPaise,
      }),
    ...payments.filter((payment) => !payment.isAdvance && !isApplied(payment)).map(toPaymentRow),
    unscheduledPaise > 0 &&
      buildRow(schedule, {
        item: 'Not scheduled yet',
        amountPaise: unscheduledPaise,
        owedPaise: unscheduledPaise,
        dates: [],
      }),
  ].filter(Boolean);
}

export async function buildPaymentReport(deps, scope) {
  const { houseId, hasRange, asOfText } = scope;
  const schedules = await listSchedules(deps, { houseId });
  const allRows = sortByKey(schedules, (schedule) => normalizeSearchText(schedule.vendorName)).flatMap(
    listScheduleRows,
  );
  const rows = hasRange ? allRows.filter((row) => row.dates.some((date) => isDateInScope(scope, date))) : allRows;
  const overdueRows = rows.filter((row) => row.status === 'Overdue');
  const buildFigure = (label, paise) => ({
    label: hasRange ? `${label} on these rows` : label,
    value: formatRupees(paise),
  });
  const isReduced = ({ amountPaise, paidPaise, owedPaise }) =>
    owedPaise !== null && paidPaise + owedPaise < amountPaise;

  return {
    columns: [
      buildTextColumn('vendorName', 'Vendor'),
      buildTextColumn('title', 'Schedule'),
      buildTextColumn('item', 'Item'),
      buildDateColumn('dueDate', 'Due date'),
      buildStatusColumn('status', 'Status'),
      buildDateColumn('paidDate', 'Paid date'),
      buildMoneyColumn('amountPaise', 'Amount', { isSummed: false }),
      buildMoneyColumn('paidPaise', 'Paid', { asOfText }),
      buildMoneyColumn('owedPaise', 'Still owed', { asOfText }),
    ],
    rows,
    isLandscape: true,
    figures: [
      buildFigure('Paid', sumBy(rows, 'paidPaise')),
      buildFigure('Still owed', sumBy(rows, 'owedPaise')),
      buildFigure('Overdue', sumBy(overdueRows, 'owedPaise')),
    ],
    notes: [
      hasRange && `Lists what was bought, due or paid in the period. Status and amounts are ${asOfText}.`,
      hasRange && `Still owed over all dates: ${formatRupees(sumBy(allRows, 'owedPaise'))}.`,
      'Bills paid on the spot are in the Expenses report.',
      rows.some(isReduced) &&
        'Where paid and owed come to less than the amount, a deduction or an advance settled the rest.',
    ],
    emptyText: 'No advances or installments',
  };
}
