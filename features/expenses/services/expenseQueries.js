// Lists and totals of expenses. A filter is `{ houseId, category, startDate, endDate, contactId, query }`.
import sql, { join } from 'sql-template-tag';
import { MAX_DATE, MIN_DATE, PAGE_SIZE } from '../../../constants/limits';
import { buildLimitClause, buildPage, buildValueList, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy, sumBy } from '../../../utils/collections';
import { parseRupeesToPaise } from '../../../utils/money';
import { filterOptions, splitSearchWords } from '../../../utils/text';
import { EXPENSE_CATEGORIES } from '../constants';

const RECENT_ROW_COUNT = 1000;

/** A word matches the note, the vendor's name, the category, or the amount of a part or of the whole bill. */
async function buildWordCondition(deps, word) {
  const categoryKeys = filterOptions(EXPENSE_CATEGORIES, word).map((category) => category.key);
  const contactIds = await deps.database.getJson(sql`
    SELECT json_group_array(id) FROM contacts WHERE instr(searchText, ${word})`);
  const amountPaise = Math.abs(parseRupeesToPaise(word));
  const conditions = [
    sql`instr(searchText, ${word})`,
    categoryKeys.length > 0 && sql`category IN ${buildValueList(categoryKeys)}`,
    contactIds.length > 0 && sql`contactId IN ${buildValueList(contactIds)}`,
    amountPaise > 0 &&
      sql`abs(amountPaise) = ${amountPaise} OR groupId IN (
        SELECT groupId FROM expenses AS laterParts WHERE id <> groupId GROUP BY groupId
        HAVING abs(sum(amountPaise) + (SELECT amountPaise FROM expenses WHERE id = laterParts.groupId)) = ${amountPaise})`,
  ];
  return join(conditions.filter(Boolean), ' OR ');
}

/** Returns the FROM and WHERE clauses for filter. A text search scans the table unless the date range is narrow. */
async function buildSource(deps, { houseId, category, startDate, endDate, contactId, query = '', isRangeNarrow }) {
  const wordConditions = [];
  for (const word of splitSearchWords(query)) wordConditions.push(await buildWordCondition(deps, word));

  let indexClause = sql`INDEXED BY expenses_date`;
  if (contactId) indexClause = sql`INDEXED BY expenses_contactId`;
  else if (wordConditions.length > 0 && !isRangeNarrow) indexClause = sql`NOT INDEXED`;

  return sql`FROM expenses ${indexClause} WHERE ${joinConditions([
    ...wordConditions,
    sql`houseId = ${houseId}`,
    category && sql`category = ${category}`,
    startDate && sql`date >= ${startDate}`,
    endDate && sql`date <= ${endDate}`,
    contactId && sql`contactId = ${contactId}`,
  ])}`;
}

function toBill([id, date, amountPaise, categories, mode, note, vendorName, attachmentCount, partCount]) {
  return {
    id,
    date,
    amountPaise,
    categories: categories.split(','),
    mode,
    note,
    vendorName,
    attachmentCount,
    partCount,
  };
}

async function selectBills(deps, { cursor, limit, ...filter }) {
  const tuples = await deps.database.getJson(sql`
    SELECT json_group_array(json_array(
      bills.id, bills.date, bills.amountPaise, bills.categories, expenses.mode, expenses.note,
      (SELECT name FROM contacts WHERE id = expenses.contactId),
      (SELECT count(*) FROM attachments WHERE expenseId = bills.id),
      (SELECT 1 + count(*) FROM expenses WHERE groupId = bills.id AND id <> groupId)))
    FROM (
      SELECT groupId AS id, rowid AS partRowid, date, sum(amountPaise) AS amountPaise,
        group_concat(category) AS categories
      ${await buildSource(deps, filter)}
        AND ${joinConditions([cursor && sql`(date, groupId) < (${cursor.date}, ${cursor.id})`])}
      GROUP BY date, groupId ORDER BY date DESC, groupId DESC ${buildLimitClause(limit)}
    ) AS bills
    CROSS JOIN expenses ON expenses.rowid = bills.partRowid`);
  return tuples.map(toBill);
}

/** Like selectBills, over the days of the newest RECENT_ROW_COUNT rows. Resolves to null if older days are needed. */
async function selectRecentBills(deps, request) {
  const { houseId, cursor, startDate, endDate } = request;
  const recentDate = await deps.database.getValue(sql`
    SELECT date FROM expenses
    WHERE houseId = ${houseId} AND date BETWEEN ${startDate ?? MIN_DATE} AND ${cursor?.date ?? endDate ?? MAX_DATE}
    ORDER BY date DESC LIMIT 1 OFFSET ${RECENT_ROW_COUNT}`);
  const bills = await selectBills(deps, { ...request, startDate: recentDate ?? startDate, isRangeNarrow: true });
  return recentDate === null || bills.length === request.limit ? bills : null;
}

/** Resolves to a page of bills, newest first. A split bill is one row, with the sum of its parts that match. */
export function listExpenses(deps, { limit = PAGE_SIZE, ...filter }) {
  return readSnapshot(deps, async (deps) => {
    const request = { ...filter, limit };
    // A common word fills its page from the newest rows, where a table scan would group and sort every match.
    const bills = (filter.query && (await selectRecentBills(deps, request))) || (await selectBills(deps, request));
    return buildPage(bills, limit, ({ date, id }) => ({ date, id }));
  });
}

/** Resolves to `{ totalPaise, billCount, paiseByDate, paiseByMonth }` of the expenses that match filter. */
export function getExpenseTotals(deps, filter) {
  return readSnapshot(deps, async (deps) => {
    const days = await deps.database.getJson(sql`
      SELECT json_group_array(json_object('date', date, 'totalPaise', totalPaise, 'billCount', billCount)) FROM (
        SELECT date, sum(amountPaise) AS totalPaise, count(DISTINCT groupId) AS billCount
        ${await buildSource(deps, filter)} GROUP BY date)`);
    const daysByMonth = [...groupBy(days, (day) => day.date.slice(0, 7))];
    return {
      totalPaise: sumBy(days, 'totalPaise'),
      billCount: sumBy(days, 'billCount'),
      paiseByDate: Object.fromEntries(days.map((day) => [day.date, day.totalPaise])),
      paiseByMonth: Object.fromEntries(
        daysByMonth.map(([month, monthDays]) => [month, sumBy(monthDays, 'totalPaise')]),
      ),
    };
  });
}

/** Lists `{ category, spentPaise }` of each category that has expenses, largest first. */
export function listCategoryTotals(deps, houseId) {
  // One sum per category, where GROUP BY would read and compare the category of every row.
  return deps.database.getAll(sql`
    WITH RECURSIVE categories (name) AS (
      SELECT min(category) FROM expenses WHERE houseId = ${houseId}
      UNION ALL
      SELECT (SELECT min(category) FROM expenses WHERE houseId = ${houseId} AND category > name)
      FROM categories WHERE name IS NOT NULL)
    SELECT name AS category,
      (SELECT sum(amountPaise) FROM expenses WHERE houseId = ${houseId} AND category = name) AS spentPaise
    FROM categories WHERE name IS NOT NULL ORDER BY spentPaise DESC, category`);
}

export function getSpentPaise(deps, houseId) {
  return deps.database.getValue(sql`SELECT coalesce(sum(amountPaise), 0) FROM expenses WHERE houseId = ${houseId}`);
}

/** Lists the contacts, archived or not, that the house has an expense for. */
export function listExpenseVendors(deps, houseId) {
  return deps.database.getAll(sql`
    SELECT id, name, kind FROM contacts
    WHERE EXISTS (SELECT 1 FROM expenses WHERE contactId = contacts.id AND houseId = ${houseId})
    ORDER BY name COLLATE NOCASE`);
}
