// Changes of status to and from Completed, and what reopening a house hides.
import sql, { join } from 'sql-template-tag';
import { quoteIdentifier } from '../../../services/database/records';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';

const NOUNS_BY_HOME_TABLE = {
  maintenanceEntries: ['maintenance entry', 'maintenance entries'],
  amcs: ['AMC'],
  appliances: ['appliance'],
  warranties: ['warranty', 'warranties'],
  utilityConnections: ['utility connection'],
  utilityBills: ['utility bill'],
  parkingSlots: ['parking slot'],
};

/** Returns `{ isCompleting, isReopening }`. Both are false for a new house, which has no storedStatus. */
export function getStatusTransition(storedStatus, newStatus) {
  const isChanged = Boolean(storedStatus) && storedStatus !== newStatus;
  return {
    isCompleting: isChanged && newStatus === 'Completed',
    isReopening: isChanged && storedStatus === 'Completed',
  };
}

/** Resolves to the row count of the house in each table of home records, by table name. */
export function countHomeRecords(deps, houseId) {
  const columns = Object.keys(NOUNS_BY_HOME_TABLE)
    .map((table) => quoteIdentifier(table))
    .map((table) => sql`(SELECT count(*) FROM ${table} WHERE houseId = ${houseId}) AS ${table}`);
  return deps.database.getFirst(sql`SELECT ${join(columns)}`);
}

/** Returns the owner's text for reopening house. countsByTable is the result of countHomeRecords. */
export function describeReopening(house, countsByTable) {
  const hiddenRecords = Object.entries(NOUNS_BY_HOME_TABLE)
    .filter(([table]) => countsByTable[table] > 0)
    .map(([table, nouns]) => formatCount(countsByTable[table], ...nouns));
  const sentences = [
    'It moves back to the Building tab, where its construction record can be changed.',
    house.handoverDate &&
      `The handover date, ${formatDate(house.handoverDate)}, is kept for when you complete it again.`,
    'No record is deleted.',
    hiddenRecords.length > 0 && 'These are hidden, and their reminders stop, until you mark it Completed again:',
  ];
  return [sentences.filter(Boolean).join(' '), ...hiddenRecords].join('\n• ');
}
