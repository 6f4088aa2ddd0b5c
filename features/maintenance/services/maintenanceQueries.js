// Lists and totals of maintenance entries. A filter is `{ houseId, category, applianceId, startDate, endDate, query }`.
import sql from 'sql-template-tag';
import { MAX_DATE, NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { buildLimitClause, buildPage, buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { buildHomeSource } from '../../houses/services/homeScope';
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

/** A word matches the category, the note, the appliance or the vendor. */
function buildWordCondition(word) {
  return sql`instr(maintenanceEntries.searchText, ${word}) OR instr(lower(deletedApplianceName), ${word})
    OR applianceId IN (SELECT id FROM appliances WHERE instr(searchText, ${word}))
    OR contactId IN (SELECT id FROM contacts WHERE instr(searchText, ${word}))`;
}

function buildSource({ houseId, category, applianceId, startDate, endDate, query }) {
  return sql`FROM ${buildHomeSource('maintenanceEntries', houseId)} WHERE ${joinConditions([
    category && sql`category = ${category}`,
    applianceId && sql`applianceId = ${applianceId}`,
    startDate && sql`date >= ${startDate}`,
    endDate && sql`date <= ${endDate}`,
    query && buildSearchCondition(query, buildWordCondition),
  ])}`;
}

/** Resolves to a page of entries, newest first. */
export async function listMaintenanceEntries(deps, { cursor, limit = PAGE_SIZE, ...filter }) {
  const entries = await deps.database.getAll(sql`
    SELECT maintenanceEntries.id, houseId, category, date, costPaise, nextServiceDate, note,
      ${APPLIANCE_NAME} AS applianceName, (SELECT name FROM contacts WHERE id = contactId) AS vendorName,
      EXISTS (SELECT 1 FROM attachments WHERE maintenanceEntryId = maintenanceEntries.id) AS hasBill
    ${buildSource(filter)}
      AND ${joinConditions([cursor && sql`(date, maintenanceEntries.id) < (${cursor.date}, ${cursor.id})`])}
    ORDER BY date DESC, maintenanceEntries.id DESC ${buildLimitClause(limit)}`);
  return buildPage(entries, limit, ({ date, id }) => ({ date, id }));
}

/** Lists `{ year, costPaise, entryCount }` of the entries that match filter. */
export function listMaintenanceYearTotals(deps, filter) {
  return deps.database.getAll(sql`
    SELECT substr(date, 1, 4) AS year, sum(costPaise) AS costPaise, count(*) AS entryCount
    ${buildSource(filter)} GROUP BY year`);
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
    ${buildSource({ houseId, applianceId })} AND ${OPEN_CONDITION} AND nextServiceDate <= ${endDate}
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
