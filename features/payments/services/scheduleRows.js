// The rows of a schedule's page.
import { findOption, sortByKey, sumBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { PAYMENT_MODES } from '../../expenses/constants';
import { describeAdjustment, describeInstallment, describePayment } from './paymentText';

const sortNewestFirst = (records) => sortByKey(records, ({ date, id }) => date + id).reverse();

function buildSection(type, title, records, amountName = 'amountPaise') {
  const section = { title, detail: formatRupees(sumBy(records, amountName)) };
  return records.map((record) => ({ ...record, type, section }));
}

function describeRecord(record, title, detail) {
  return {
    ...record,
    title,
    subtitle: joinDetails(formatDate(record.date), detail),
    value: formatRupees(record.amountPaise),
  };
}

/** Returns rows of type Installment, Adjustment or Payment, each with its title and section. */
export function buildScheduleRows(schedule) {
  const installments = schedule.installments.map((row, index) => ({ ...row, title: describeInstallment(row, index) }));
  const adjustments = sortNewestFirst(schedule.adjustments).map((row) =>
    describeRecord(row, describeAdjustment(row), row.note),
  );
  const payments = sortNewestFirst(schedule.payments).map((row) =>
    describeRecord(row, describePayment(row), findOption(PAYMENT_MODES, row.mode).label),
  );
  const historyRows = [
    ...buildSection('Adjustment', 'Changes to the total', adjustments),
    ...buildSection('Payment', 'Payments made', payments),
  ];
  if (schedule.kind === 'Contract') {
    return [
      ...buildSection('Installment', formatCount(installments.length, 'installment'), installments),
      ...historyRows,
    ];
  }

  const openPurchases = installments.filter((row) => row.status !== 'Paid');
  const paidPurchases = installments.filter((row) => row.status === 'Paid').reverse();
  return [
    ...buildSection(
      'Installment',
      `${formatCount(openPurchases.length, 'purchase')} to pay`,
      openPurchases,
      'outstandingPaise',
    ),
    ...historyRows,
    ...buildSection('Installment', 'Paid purchases', paidPurchases),
  ];
}
