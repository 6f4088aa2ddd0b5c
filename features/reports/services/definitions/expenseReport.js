// One row per expense. The expense import reads these columns back.
import sql from 'sql-template-tag';
import { sumBy } from '../../../../utils/collections';
import { formatRupees } from '../../../../utils/money';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../../expenses/constants';
import {
  buildDateColumn,
  buildLabelColumn,
  buildMoneyColumn,
  buildPercentColumn,
  buildTextColumn,
  indexLabels,
} from '../columns';
import { buildExpenseCondition } from '../reportScope';

const CATEGORY_LABELS = indexLabels(EXPENSE_CATEGORIES);
const MODE_LABELS = indexLabels(PAYMENT_MODES);

const COLUMNS = [
  buildDateColumn('date', 'Date'),
  buildLabelColumn('category', 'Category'),
  buildTextColumn('vendorName', 'Vendor'),
  buildTextColumn('note', 'Note'),
  buildLabelColumn('mode', 'Mode'),
  buildMoneyColumn('pricePaise', 'Price before tax'),
  buildPercentColumn('gstRate', 'GST rate'),
  buildMoneyColumn('gstPaise', 'GST amount'),
  buildMoneyColumn('amountPaise', 'Amount'),
];

function toRow([date, category, contactId, note, mode, gstRate, gstPaise, amountPaise, isSplit], contactNames) {
  return {
    date,
    category: CATEGORY_LABELS[category],
    vendorName: contactNames.get(contactId) ?? null,
    note,
    mode: MODE_LABELS[mode],
    pricePaise: amountPaise - gstPaise,
    gstRate,
    gstPaise,
    amountPaise,
    isSplit,
  };
}

export async function buildExpenseReport(deps, scope) {
  // A join on contacts would take a quarter of the query's time.
  const contactNames = new Map(
    await deps.database.getJson(sql`SELECT json_group_array(json_array(id, name)) FROM contacts`),
  );
  const tuples = await deps.database.getJson(sql`
    SELECT json_group_array(json_array(date, category, contactId, note, mode, gstRate, gstPaise, amountPaise, isSplit))
    FROM (
      SELECT date, category, contactId, note, mode, gstRate, gstPaise, amountPaise, id <> groupId AS isSplit
      FROM expenses WHERE ${buildExpenseCondition(scope)} ORDER BY date, groupId, category)`);
  const rows = tuples.map((tuple) => toRow(tuple, contactNames));
  return {
    columns: COLUMNS,
    rows,
    isLandscape: true,
    figures: [
      { label: 'Total spent', value: formatRupees(sumBy(rows, 'amountPaise')) },
      { label: 'Price before tax', value: formatRupees(sumBy(rows, 'pricePaise')) },
      { label: 'GST', value: formatRupees(sumBy(rows, 'gstPaise')) },
    ],
    notes: [
      rows.some((row) => row.isSplit) && 'A bill that is split has one row for each category.',
      rows.some((row) => row.amountPaise < 0) && 'A negative amount is a refund.',
    ],
    emptyText: 'No expenses',
  };
}
