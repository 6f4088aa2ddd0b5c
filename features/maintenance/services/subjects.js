// The subject of a maintenance entry or an AMC: its category and, optionally, an appliance.
import sql from 'sql-template-tag';
import { getRecord, updateRecord } from '../../../services/database/records';
import { deduplicateBy, findOption } from '../../../utils/collections';
import { buildSearchText, normalizeSearchText } from '../../../utils/text';
import { getReferencedRecord } from '../../houses/services/houseRecords';
import { MAINTENANCE_CATEGORIES } from '../constants';

const RECENT_ENTRY_COUNT = 10;

// In order of precedence: an inverter AC is an air conditioner, and an inverter fridge is not an inverter.
const APPLIANCE_CATEGORY_KEYS = [
  'AirConditioner',
  'ApplianceRepair',
  'WaterPurifier',
  'MotorAndBorewell',
  'CctvAndSecurity',
  'InverterAndSolar',
  'Electrical',
];

export const APPLIANCE_NAME = sql`coalesce((SELECT name FROM appliances WHERE id = applianceId), deletedApplianceName)`;

export function getCategory(categoryKey) {
  return findOption(MAINTENANCE_CATEGORIES, categoryKey);
}

/** Returns the name of the appliance or, without one, the label of the category. */
export function describeSubject({ applianceName, category }) {
  return applianceName ?? getCategory(category).label;
}

/** Returns true if text has the label or a synonym of category as whole words. */
export function mentionsCategory(text, { key, label, synonyms }) {
  const padWords = (words) => ` ${normalizeSearchText(words.replace(/[-,.()]/g, ' '))} `;
  const paddedText = padWords(text);
  return key !== 'Other' && [label, ...synonyms].some((term) => paddedText.includes(padWords(term)));
}

/** Resolves to the category of the appliance's latest entry or, without one, to the category that its name suggests. */
export async function suggestCategory(deps, applianceId) {
  const { name } = await getRecord(deps, 'appliances', applianceId);
  const latestKey = await deps.database.getValue(sql`
    SELECT category FROM maintenanceEntries WHERE applianceId = ${applianceId} ORDER BY date DESC, id DESC LIMIT 1`);
  return (
    latestKey ?? APPLIANCE_CATEGORY_KEYS.find((key) => mentionsCategory(name, getCategory(key))) ?? 'ApplianceRepair'
  );
}

/** Resolves to the fields of a new entry or AMC for the appliance. */
export async function getApplianceSubject(deps, applianceId) {
  return { applianceId, category: await suggestCategory(deps, applianceId) };
}

/** Resolves to the categories of the house's latest entries, newest first. */
export function listRecentCategoryKeys(deps, houseId) {
  return deps.database.getJson(sql`
    SELECT json_group_array(category) FROM (
      SELECT category FROM maintenanceEntries WHERE houseId = ${houseId}
      ORDER BY date DESC, id DESC LIMIT ${RECENT_ENTRY_COUNT})`);
}

/** Lists `{ contactId, name, category }` for the vendors of the house's latest entries, each with its last category. */
export async function listRecentServiceVendors(deps, houseId) {
  const entries = await deps.database.getAll(sql`
    SELECT contactId, name, category FROM maintenanceEntries AS entries CROSS JOIN contacts ON contacts.id = contactId
    WHERE entries.houseId = ${houseId} AND NOT isArchived
    ORDER BY date DESC, entries.id DESC LIMIT ${RECENT_ENTRY_COUNT}`);
  return deduplicateBy(entries, (entry) => entry.contactId);
}

export function buildSubjectSearchText({ category, provider, note }) {
  return buildSearchText(getCategory(category).label, provider, note);
}

/** Resolves to the columns that entries and AMCs derive alike from their values. */
export async function buildSubjectColumns(deps, { predecessorId: _, ...values }) {
  const appliance = await getReferencedRecord(deps, 'appliances', values, 'applianceId');
  return {
    ...values,
    ...(appliance && { deletedApplianceName: null }),
    searchText: buildSubjectSearchText(values),
  };
}

/** Makes row the successor of values.predecessorId, if that is set. Deleting row opens the predecessor again. */
export async function linkPredecessor(deps, table, row, values) {
  const predecessor = await getReferencedRecord(deps, table, values, 'predecessorId');
  if (predecessor) await updateRecord(deps, table, predecessor.id, { successorId: row.id });
}
