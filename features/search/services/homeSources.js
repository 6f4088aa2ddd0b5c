// Search sources for the records of a completed house.
import sql, { join } from 'sql-template-tag';
import {
  buildLimitClause,
  buildSearchCondition,
  buildValueList,
  joinConditions,
} from '../../../services/database/queries';
import { loadColumnMatcher } from '../../../services/textMatches';
import { findOption } from '../../../utils/collections';
import { buildHomeSource } from '../../houses/services/homeScope';
import { describeAmc, listAmcs } from '../../maintenance/services/amcService';
import { listMaintenanceEntries } from '../../maintenance/services/maintenanceQueries';
import { buildSubjectSearchText, getCategory } from '../../maintenance/services/subjects';
import { VEHICLE_TYPES } from '../../parking/constants';
import { listParkingSlots } from '../../parking/services/parkingService';
import { UTILITY_TYPES } from '../../utilityBills/constants';
import { listUtilityConnections } from '../../utilityBills/services/connectionService';
import { listWarranties } from '../../warranties/services/warrantyQueries';
import { filterRows } from './rowMatches';
import { mergeDatedRows, slicePage } from './searchPages';
import { parseSearchAmount } from './searchTerms';

export async function searchWarranties(deps, { houseId, query, ...request }) {
  return slicePage((await listWarranties(deps, { houseId, query })).reverse(), request);
}

export async function searchMaintenanceEntries(deps, request) {
  const { houseId, queryVariants, cursor, limit } = request;
  async function listRows(query) {
    const { rows } = await listMaintenanceEntries(deps, { houseId, query, cursor, limit });
    return rows.map((entry) => ({ ...entry, amountPaise: entry.costPaise }));
  }
  return mergeDatedRows(await Promise.all(queryVariants.map(listRows)), request);
}

export async function searchAmcs(deps, { houseId, queryVariants, ...request }) {
  const matches = filterRows(await listAmcs(deps, { houseId }), queryVariants, (amc) => ({
    texts: [describeAmc(amc), buildSubjectSearchText(amc)],
    synonyms: getCategory(amc.category).synonyms,
    amountPaise: amc.amountPaise,
  }));
  return slicePage(matches, request);
}

export async function searchConnections(deps, { houseId, query, ...request }) {
  const connections = await listUtilityConnections(deps, houseId);
  const matches = filterRows(connections, [query], ({ type, label, consumerNumber }) => {
    const { label: typeLabel, synonyms } = findOption(UTILITY_TYPES, type);
    return { texts: [typeLabel, label], synonyms: [...synonyms, 'connection'], code: consumerNumber };
  });
  return slicePage(matches, request);
}

/** A word matches the type, the note, the amount, or the label or consumer number of the connection. */
export async function searchUtilityBills(deps, request) {
  const { houseId, queryVariants, cursor, limit } = request;
  const connections = await listUtilityConnections(deps, houseId);
  const matchNote = await loadColumnMatcher(deps, 'utilityBills', 'note');
  const getTypeFields = ({ billLabel, synonyms }) => ({ texts: [billLabel], synonyms: [...synonyms, 'bill'] });
  const getConnectionFields = ({ label, consumerNumber }) => ({ texts: [label], code: consumerNumber });

  function buildWordCondition(word) {
    const typeKeys = filterRows(UTILITY_TYPES, [word], getTypeFields).map(({ key }) => key);
    const connectionIds = filterRows(connections, [word], getConnectionFields).map(({ id }) => id);
    const amountPaise = parseSearchAmount(word);
    const alternatives = [
      typeKeys.length > 0 && sql`type IN ${buildValueList(typeKeys)}`,
      connectionIds.length > 0 && sql`connectionId IN ${buildValueList(connectionIds)}`,
      amountPaise > 0 && sql`amountPaise = ${amountPaise}`,
      matchNote(word),
    ];
    return join(alternatives.filter(Boolean), ' OR ');
  }

  const variantConditions = queryVariants.map((query) => buildSearchCondition(query, buildWordCondition));
  const cursorCondition = cursor && sql`(dueDate, utilityBills.id) < (${cursor.date}, ${cursor.id})`;
  const bills = await deps.database.getAll(sql`
    SELECT utilityBills.id, houseId, connectionId, type, periodStart, periodEnd, amountPaise, dueDate AS date, note
    FROM ${buildHomeSource('utilityBills', houseId)}
    WHERE ${joinConditions([cursorCondition, join(variantConditions, ' OR ')])}
    ORDER BY dueDate DESC, utilityBills.id DESC ${buildLimitClause(limit)}`);
  const rows = bills.map((bill) => {
    const { label, consumerNumber } = connections.find(({ id }) => id === bill.connectionId) ?? {};
    return { ...bill, label, consumerNumber };
  });
  return mergeDatedRows([rows], request);
}

export async function searchParkingSlots(deps, { houseId, query, ...request }) {
  const matches = filterRows(await listParkingSlots(deps, houseId), [query], (slot) => ({
    texts: [slot.label, findOption(VEHICLE_TYPES, slot.vehicleType).label],
    synonyms: ['parking slot'],
    code: slot.vehicleNo,
  }));
  return slicePage(matches, request);
}
