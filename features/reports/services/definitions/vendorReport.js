// Agreed, paid and pending for each vendor.
import sql from 'sql-template-tag';
import { sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { toContactOption } from '../../../contacts/services/contactOptions';
import { listVendorSummaries } from '../../../payments/services/vendorQueries';
import { buildLabelColumn, buildMoneyColumn, buildTextColumn } from '../columns';
import { buildExpenseCondition } from '../reportScope';

/** Returns the figures of summaries, which are rows of listVendorSummaries. */
export function listAccountFigures({ asOfText }, summaries) {
  const buildFigure = (key, label) => ({ label, asOfText, value: formatRupees(sumBy(summaries, key)) });
  return [
    buildFigure('agreedPaise', 'Agreed'),
    buildFigure('paidPaise', 'Paid'),
    buildFigure('owedPaise', 'Pending'),
    sumBy(summaries, 'excessPaise') > 0 && buildFigure('excessPaise', 'Advance with vendor'),
  ];
}

export async function buildVendorReport(deps, scope) {
  const { hasRange, asOfText } = scope;
  const periodTotals = await deps.database.getAll(sql`
    SELECT contactId, sum(amountPaise) AS paidPaise FROM expenses
    WHERE ${buildExpenseCondition(scope)} GROUP BY contactId`);
  const periodPaiseByContact = new Map(periodTotals.map((row) => [row.contactId, row.paidPaise]));
  const vendorlessPaise = periodPaiseByContact.get(null);
  const rows = (await listVendorSummaries(deps, scope.houseId)).map((vendor) => ({
    ...vendor,
    kindLabel: toContactOption(vendor).detail,
    periodPaise: periodPaiseByContact.get(vendor.id) ?? 0,
  }));

  return {
    columns: [
      buildTextColumn('name', 'Vendor'),
      buildLabelColumn('kindLabel', 'Trade'),
      hasRange && buildMoneyColumn('periodPaise', 'Paid in period'),
      buildMoneyColumn('agreedPaise', 'Agreed', { asOfText }),
      buildMoneyColumn('paidPaise', 'Paid', { asOfText }),
      buildMoneyColumn('owedPaise', 'Pending', { asOfText }),
      sumBy(rows, 'excessPaise') > 0 && buildMoneyColumn('excessPaise', 'Advance with vendor', { asOfText }),
    ],
    rows,
    figures: [
      hasRange && { label: 'Paid in period', value: formatRupees(sumBy(rows, 'periodPaise')) },
      ...listAccountFigures(scope, rows),
    ],
    notes: [
      'Agreed covers contracts, purchases on credit and bills paid on the spot.',
      vendorlessPaise &&
        `Expenses of ${formatRupees(vendorlessPaise)}${hasRange ? ' in the period' : ''} name no vendor and are not included.`,
    ],
    isEmpty: hasRange && !rows.some((row) => periodPaiseByContact.has(row.id)),
    emptyText: 'No payments to vendors',
  };
}
