// One search source per key of RECORD_TYPES. A source resolves to `{ rows, nextCursor }`. It takes deps and a request,
// `{ query, queryVariants, houseId, houseIds, cursor, limit }`; houseIds is `[houseId]` or, without houseId, every id.
import { findOption, sortByKey } from '../../../utils/collections';
import { addCalendarDays } from '../../../utils/dates';
import { listAppliancePage } from '../../appliances/services/applianceService';
import { FUND_SOURCES } from '../../budget/constants';
import { listFundReceipts } from '../../budget/services/fundReceiptService';
import { listEstimates } from '../../calculators/services/estimateService';
import { filterContacts } from '../../contacts/services/contactOptions';
import { listContacts } from '../../contacts/services/contactService';
import { listDiaryEntries } from '../../diary/services/diaryQueries';
import { searchDocuments } from '../../documents/services/documentQueries';
import { listExpenses } from '../../expenses/services/expenseQueries';
import { listPhotos } from '../../photos/services/photoQueries';
import {
  searchAmcs,
  searchConnections,
  searchMaintenanceEntries,
  searchParkingSlots,
  searchUtilityBills,
  searchWarranties,
} from './homeSources';
import { searchMaterials, searchStockMoves } from './materialSources';
import { searchContracts, searchPurchases } from './paymentSources';
import { filterRows } from './rowMatches';
import { mergeDatedRows, removeDuplicateRows, slicePage } from './searchPages';

/** Returns a source for listPage, a paged query that covers every house when it has no houseId. */
function createPagedSource(listPage) {
  return (deps, { houseId, query, cursor, limit }) => listPage(deps, { houseId, query, cursor, limit });
}

/** Returns a source that merges the pages of listPage for each house and each of listFilters(request). */
function createMergedSource(listPage, listFilters) {
  return async (deps, request) => {
    async function listRows(filter) {
      return (await listPage(deps, filter)).rows.map((row) => ({ ...row, houseId: filter.houseId }));
    }
    const filters = listFilters(request).flatMap((filter) =>
      request.houseIds.map((houseId) => ({ ...filter, houseId })),
    );
    return mergeDatedRows(await Promise.all(filters.map(listRows)), request);
  };
}

async function searchContacts(deps, request) {
  const { houseIds, query } = request;
  const contactLists = await Promise.all(houseIds.map((id) => listContacts(deps, id, { isArchivedIncluded: true })));
  const matches = filterContacts(removeDuplicateRows(contactLists.flat()), query);
  const getSortKey = ({ isArchived, searchText, id }) => `${Number(isArchived)}${searchText}\n${id}`;
  const { rows, nextCursor } = slicePage(sortByKey(matches, getSortKey), request);
  const isPhoneMatch = (contact) => filterContacts([{ ...contact, phone: '' }], query).length === 0;
  return { rows: rows.map((contact) => ({ ...contact, isPhoneMatch: isPhoneMatch(contact) })), nextCursor };
}

async function searchFundReceipts(deps, request) {
  const matches = filterRows(await listFundReceipts(deps, request.houseId), request.queryVariants, (receipt) => ({
    texts: [findOption(FUND_SOURCES, receipt.source).label, receipt.note],
    synonyms: ['money received'],
    amountPaise: receipt.amountPaise,
  }));
  return mergeDatedRows([matches], request);
}

export const SEARCH_SOURCES = {
  Contact: searchContacts,
  Document: createPagedSource(searchDocuments),
  Material: searchMaterials,
  Appliance: createPagedSource(listAppliancePage),
  Expense: createMergedSource(listExpenses, ({ queryVariants, cursor, limit }) =>
    queryVariants.map((query) => ({ query, cursor, limit })),
  ),
  Contract: searchContracts,
  Purchase: searchPurchases,
  FundReceipt: searchFundReceipts,
  // The diary's cursor is a date. Another house can have an entry on cursor.date, so that date is read again.
  DiaryEntry: createMergedSource(listDiaryEntries, ({ query, cursor, limit }) => [
    { query, cursor: cursor && addCalendarDays(cursor.date, 1), limit: limit + 1 },
  ]),
  Photo: createMergedSource(listPhotos, ({ query, cursor, limit }) => [
    { query, cursor: cursor && [cursor.date, cursor.id], limit },
  ]),
  StockMove: searchStockMoves,
  Warranty: searchWarranties,
  MaintenanceEntry: searchMaintenanceEntries,
  Amc: searchAmcs,
  UtilityConnection: searchConnections,
  UtilityBill: searchUtilityBills,
  ParkingSlot: searchParkingSlots,
  Estimate: createPagedSource(listEstimates),
};
