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

// One JSON array per column is the fastest way to read this many rows, and a join on contacts would add a quarter.
async function listRows({ database }, scope) {
  const contactNames = new Map(
    await database.getJson(sql`SELECT json_group_array(json_array(id, name)) FROM contacts`),
  );
  const jsonArrays = await database.getFirst(sql`
    SELECT json_group_array(date), json_group_array(category), json_group_array(contactId), json_group_array(note),
      json_group_array(mode), json_group_array(gstRate), json_group_array(gstPaise), json_group_array(amountPaise)
    FROM (
      SELECT date, category, contactId, note, mode, gstRate, gstPaise, amountPaise
      FROM expenses WHERE ${buildExpenseCondition(scope)} ORDER BY date, groupId, category)`);
  const [dates, categories, contactIds, notes, modes, gstRates, gstAmountsPaise, amountsPaise] = Object.values(
    jsonArrays,
  ).map((json) => JSON.parse(json));
  return dates.map((date, index) => ({
    date,
    category: CATEGORY_LABELS[categories[index]],
    vendorName: contactNames.get(contactIds[index]) ?? null,
    note: notes[index],
    mode: MODE_LABELS[modes[index]],
    pricePaise: amountsPaise[index] - gstAmountsPaise[index],
    gstRate: gstRates[index],
    gstPaise: gstAmountsPaise[index],
    amountPaise: amountsPaise[index],
  }));
}

export async function buildExpenseReport(deps, scope) {
  const rows = await listRows(deps, scope);
  const { hasSplitBill } = await deps.database.getFirst(sql`
    SELECT EXISTS (
      SELECT 1 FROM expenses INDEXED BY expenses_laterParts WHERE id <> groupId AND ${buildExpenseCondition(scope)}
    ) AS hasSplitBill`);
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
      hasSplitBill && 'A bill that is split has one row for each category.',
      rows.some((row) => row.amountPaise < 0) && 'A negative amount is a refund.',
    ],
    emptyText: 'No expenses',
  };
}
