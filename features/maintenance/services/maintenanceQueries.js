// Lists and totals of maintenance entries. A filter is `{ houseId, category, applianceId, startDate, endDate, query }`.
import sql from 'sql-template-tag';
import { MAX_DATE, NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import {
  buildLimitClause,
  buildPage,
  buildSearchCondition,
  buildValueList,
  joinConditions,
} from '../../../services/database/queries';
import { loadColumnMatcher } from '../../../services/textMatches';
import { parseRupeesToPaise } from '../../../utils/money';
import { filterOptions } from '../../../utils/text';
import { buildHomeSource } from '../../houses/services/homeScope';
import { MAINTENANCE_CATEGORIES } from '../constants';
import { buildAmcCoverCondition } from './coverage';
import { APPLIANCE_NAME, describeSubject, getCategory } from './subjects';

// These categories name the work itself, so their title needs no `service`.
const ACTIVITY_CATEGORY_KEYS = [
  'Painting',
  'Waterproofing',
  'CivilRepair',
  'PestControl',
  'TankCleaning',
  'ApplianceRepair',
];

const OPEN_CONDITION = sql`nextServiceDate IS NOT NULL AND successorId IS NULL AND NOT isDismissed`;

/** A word matches the category or one of its synonyms, the note, the appliance, the vendor or the cost. */
async function buildQueryCondition(deps, query) {
  const matchDeletedName = await loadColumnMatcher(deps, 'maintenanceEntries', 'deletedApplianceName');
  return buildSearchCondition(query, (word) => {
    const categoryKeys = filterOptions(MAINTENANCE_CATEGORIES, word).map((category) => category.key);
    return sql`instr(maintenanceEntries.searchText, ${word}) OR ${matchDeletedName(word)}
      OR category IN ${buildValueList(categoryKeys)} OR costPaise = ${Math.abs(parseRupeesToPaise(word)) || null}
      OR applianceId IN (SELECT id FROM appliances WHERE instr(searchText, ${word}))
      OR contactId IN (SELECT id FROM contacts WHERE instr(searchText, ${word}))`;
  });
}

async function buildSource(deps, { houseId, category, applianceId, startDate, endDate, query }) {
  return sql`FROM ${buildHomeSource('maintenanceEntries', houseId)} WHERE ${joinConditions([
    category && sql`category = ${category}`,
    applianceId && sql`applianceId = ${applianceId}`,
    startDate && sql`date >= ${startDate}`,
    endDate && sql`date <= ${endDate}`,
    query && (await buildQueryCondition(deps, query)),
  ])}`;
}

/** Resolves to a page of entries, newest first. */
export async function listMaintenanceEntries(deps, { cursor, limit = PAGE_SIZE, ...filter }) {
  const entries = await deps.database.getAll(sql`
    SELECT maintenanceEntries.id, houseId, category, date, costPaise, nextServiceDate, note,
      ${APPLIANCE_NAME} AS applianceName, (SELECT name FROM contacts WHERE id = contactId) AS vendorName,
      EXISTS (SELECT 1 FROM attachments WHERE maintenanceEntryId = maintenanceEntries.id) AS hasBill
    ${await buildSource(deps, filter)}
      AND ${joinConditions([cursor && sql`(date, maintenanceEntries.id) < (${cursor.date}, ${cursor.id})`])}
    ORDER BY date DESC, maintenanceEntries.id DESC ${buildLimitClause(limit)}`);
  return buildPage(entries, limit, ({ date, id }) => ({ date, id }));
}

/** Lists `{ year, costPaise, entryCount }` of the entries that match filter. */
export async function listMaintenanceYearTotals(deps, filter) {
  return deps.database.getAll(sql`
    SELECT substr(date, 1, 4) AS year, sum(costPaise) AS costPaise, count(*) AS entryCount
    ${await buildSource(deps, filter)} GROUP BY year`);
}

function describeNextService({ applianceName, category, note }) {
  const subject = describeSubject({ applianceName, category });
  if (applianceName) return `${subject} service`;
  if (category === 'Other') return note.split('\n')[0] || 'Next service';
  return ACTIVITY_CATEGORY_KEYS.includes(category) ? subject : `${subject} service`;
}

/** Lists the open next services as upcoming items of the kind `Service`, with contactId, vendorName and isUnderAmc. */
export async function listUpcomingServices(deps, { houseId, applianceId, endDate = MAX_DATE, limit = NO_LIMIT } = {}) {
  const coverCondition = buildAmcCoverCondition({
    houseId: sql`houses.id`,
    category: sql`maintenanceEntries.category`,
    applianceId: sql`maintenanceEntries.applianceId`,
    date: sql`nextServiceDate`,
  });
  const entries = await deps.database.getAll(sql`
    SELECT maintenanceEntries.id, houseId, houses.name AS houseName, nextServiceDate AS date, category, contactId,
      substr(note, 1, 80) AS note, ${APPLIANCE_NAME} AS applianceName,
      (SELECT name FROM contacts WHERE id = contactId) AS vendorName,
      EXISTS (SELECT 1 FROM amcs WHERE ${coverCondition}) AS isUnderAmc
    ${await buildSource(deps, { houseId, applianceId })} AND ${OPEN_CONDITION} AND nextServiceDate <= ${endDate}
    ORDER BY nextServiceDate ${buildLimitClause(limit)}`);
  return entries.map((entry) => ({
    ...entry,
    kind: 'Service',
    title: describeNextService(entry),
    icon: getCategory(entry.category).icon,
    route: { name: ROUTES.maintenanceForm, params: { houseId: entry.houseId, recordId: entry.id } },
  }));
}

/** Resolves to the earlier entry with the same category and appliance whose next service is open, or to null. */
export function findOpenService(deps, { houseId, category, applianceId, date }) {
  return deps.database.getFirst(sql`
    SELECT id, date, nextServiceDate FROM maintenanceEntries
    WHERE houseId = ${houseId} AND ${OPEN_CONDITION} AND category = ${category} AND applianceId IS ${applianceId}
      AND date < ${date}
    ORDER BY nextServiceDate LIMIT 1`);
}
