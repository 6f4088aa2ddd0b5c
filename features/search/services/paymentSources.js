// Search sources for contracts and credit purchases, whose own lists have no text filter.
import sql, { join } from 'sql-template-tag';
import { buildSearchCondition, buildValueList, joinConditions } from '../../../services/database/queries';
import { filterOptions } from '../../../utils/text';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { mergeDatedRows } from './searchPages';
import { parseSearchAmount } from './searchTerms';

const CONTRACT_TOTAL = sql`totalPaise + (
  SELECT coalesce(sum(amountPaise), 0) FROM paymentAdjustments WHERE scheduleId = schedules.id)`;

/** @param listAlternatives Returns, for `{ word, categoryList, amountPaise }`, the matches besides the vendor's name. */
function buildMatchCondition({ houseId, queryVariants }, listAlternatives) {
  function buildWordCondition(word) {
    const categoryKeys = filterOptions(EXPENSE_CATEGORIES, word).map((category) => category.key);
    const categoryList = categoryKeys.length > 0 && buildValueList(categoryKeys);
    const alternatives = listAlternatives({ word, categoryList, amountPaise: parseSearchAmount(word) });
    return join([sql`instr(contacts.searchText, ${word})`, ...alternatives.filter(Boolean)], ' OR ');
  }
  const variantConditions = queryVariants.map((query) => buildSearchCondition(query, buildWordCondition));
  return joinConditions([houseId && sql`schedules.houseId = ${houseId}`, join(variantConditions, ' OR ')]);
}

/** A word matches the title, vendor, category, total, an installment's label or an adjustment's note. */
export async function searchContracts(deps, request) {
  const { cursor, limit } = request;
  const matchCondition = buildMatchCondition(request, ({ word, categoryList, amountPaise }) => [
    sql`instr(schedules.searchText, ${word})`,
    categoryList && sql`category IN ${categoryList}`,
    amountPaise > 0 && sql`${amountPaise} IN (totalPaise, ${CONTRACT_TOTAL})`,
    sql`EXISTS (SELECT 1 FROM paymentInstallments WHERE scheduleId = schedules.id AND instr(searchText, ${word}))`,
    sql`EXISTS (SELECT 1 FROM paymentAdjustments WHERE scheduleId = schedules.id AND instr(searchText, ${word}))`,
  ]);
  const rows = await deps.database.getAll(sql`
    SELECT schedules.id, schedules.houseId, date, title, category, contacts.name AS vendorName,
      ${CONTRACT_TOTAL} AS amountPaise,
      (SELECT json_group_array(label) FROM (
        SELECT label FROM paymentInstallments WHERE scheduleId = schedules.id
        UNION ALL SELECT note FROM paymentAdjustments WHERE scheduleId = schedules.id)) AS notes
    FROM paymentSchedules AS schedules CROSS JOIN contacts ON contacts.id = contactId
    WHERE schedules.kind = 'Contract'
      AND ${joinConditions([cursor && sql`(date, schedules.id) < (${cursor.date}, ${cursor.id})`, matchCondition])}
    ORDER BY date DESC, schedules.id DESC LIMIT ${limit}`);
  return mergeDatedRows([rows.map((row) => ({ ...row, notes: JSON.parse(row.notes) }))], request);
}

/** A word matches the note, vendor, amount or a category. */
export async function searchPurchases(deps, request) {
  const { cursor, limit } = request;
  const matchCondition = buildMatchCondition(request, ({ word, categoryList, amountPaise }) => [
    sql`instr(purchases.searchText, ${word})`,
    amountPaise > 0 && sql`amountPaise = ${amountPaise}`,
    categoryList &&
      sql`EXISTS (SELECT 1 FROM json_each(parts) WHERE json_extract(value, '$.category') IN ${categoryList})`,
  ]);
  const cursorCondition = cursor && sql`(purchaseDate, purchases.id) < (${cursor.date}, ${cursor.id})`;
  const rows = await deps.database.getAll(sql`
    SELECT purchases.id, purchases.houseId, purchaseDate AS date, amountPaise, label AS note, parts,
      contacts.name AS vendorName
    FROM paymentSchedules AS schedules CROSS JOIN contacts ON contacts.id = contactId
      CROSS JOIN paymentInstallments AS purchases ON scheduleId = schedules.id
    WHERE schedules.kind = 'Credit' AND ${joinConditions([cursorCondition, matchCondition])}
    ORDER BY purchaseDate DESC, purchases.id DESC LIMIT ${limit}`);
  return mergeDatedRows([rows.map((row) => ({ ...row, parts: JSON.parse(row.parts) }))], request);
}
