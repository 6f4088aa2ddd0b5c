// The dated statement of one vendor. It may go to that vendor, so the owner's notes on bills stay out of it.
import { sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { describeEntry } from '../../../payments/services/statementText';
import { getVendorStatement } from '../../../payments/services/vendorQueries';
import { buildDateColumn, buildMoneyColumn, buildTextColumn } from '../columns';
import { isDateInScope } from '../reportScope';
import { listAccountFigures } from './vendorReport';

const COLUMNS = [
  buildDateColumn('date', 'Date'),
  buildTextColumn('title', 'Particulars'),
  buildTextColumn('detail', 'Details'),
  buildMoneyColumn('chargePaise', 'Agreed or billed'),
  buildMoneyColumn('paidPaise', 'Paid'),
  buildMoneyColumn('balancePaise', 'Balance', { isSummed: false }),
];

function toRow(entry) {
  return {
    date: entry.date,
    title: entry.title,
    detail: entry.type === 'Adjustment' ? entry.note : describeEntry(entry),
    chargePaise: entry.chargePaise || null,
    paidPaise: entry.paidPaise || null,
    balancePaise: entry.balancePaise,
  };
}

export async function buildStatementReport(deps, scope) {
  const { hasRange, startDate, asOfText } = scope;
  const { contact, summary, entries } = await getVendorStatement(deps, scope);
  const rows = entries.filter((entry) => isDateInScope(scope, entry.date)).map(toRow);
  const openingPaise = entries.findLast((entry) => entry.date < startDate)?.balancePaise ?? 0;
  const closingPaise = rows.at(-1)?.balancePaise ?? openingPaise;
  const openingRow = { date: startDate, title: 'Balance brought forward', balancePaise: openingPaise };
  const periodFigures = [
    { label: 'Opening balance', value: formatRupees(openingPaise) },
    { label: 'Agreed or billed in period', value: formatRupees(sumBy(rows, 'chargePaise')) },
    { label: 'Paid in period', value: formatRupees(sumBy(rows, 'paidPaise')) },
    { label: 'Closing balance', value: formatRupees(closingPaise) },
  ];

  return {
    title: 'Vendor statement',
    subject: contact.name,
    columns: COLUMNS,
    rows: hasRange ? [openingRow, ...rows] : rows,
    totals: { balancePaise: closingPaise },
    figures: hasRange ? periodFigures : listAccountFigures(scope, [summary]),
    notes: [
      hasRange && `Pending ${asOfText}: ${formatRupees(summary.owedPaise)}.`,
      summary.upcomingPaise > 0 && `${formatRupees(summary.upcomingPaise)} of what is pending is for work to come.`,
      [openingRow, ...rows].some((row) => row.balancePaise < 0) && 'A negative balance is an advance with the vendor.',
    ],
    isEmpty: rows.length === 0,
    emptyText: `No bills or payments for ${contact.name}`,
  };
}
