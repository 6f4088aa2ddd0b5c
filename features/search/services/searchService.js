// The search across records. A row has the members that its source lists, and recordType, houseName (null for a record
// of no one house), query, searchWords and isAmountMatch. Without filter.houseId, every house is searched.
import { PAGE_SIZE } from '../../../constants/limits';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy } from '../../../utils/collections';
import { listHouses } from '../../houses/services/houseService';
import { PREVIEW_ROW_COUNT, RECORD_TYPES } from '../constants';
import { SEARCH_SOURCES } from './searchSources';
import { parseSearchTerms } from './searchTerms';

const RECORD_TYPE_KEYS = RECORD_TYPES.map(({ key }) => key);

/** Resolves to one page for each of recordTypes. */
async function listPages(deps, recordTypes, { houseId, cursor, limit = PAGE_SIZE, ...filter }) {
  const { query, queryVariants, searchWords, amountsPaise } = parseSearchTerms(filter.query ?? '');
  if (query === '') return recordTypes.map(() => ({ rows: [], nextCursor: null }));

  return readSnapshot(deps, async (deps) => {
    const houseNames = new Map((await listHouses(deps)).map((house) => [house.id, house.name]));
    const houseIds = houseId ? [houseId] : [...houseNames.keys()];
    const pages = [];
    for (const recordType of recordTypes) {
      const page = await SEARCH_SOURCES[recordType](deps, { query, queryVariants, houseId, houseIds, cursor, limit });
      const rows = page.rows.map((row) => ({
        ...row,
        recordType,
        houseName: houseNames.get(row.houseId) ?? null,
        query,
        searchWords,
        isAmountMatch: amountsPaise.includes(Math.abs(row.amountPaise)),
      }));
      pages.push({ ...page, rows });
    }
    return pages;
  });
}

/**
 * Resolves to the rows that match every word of filter.query, in the order of RECORD_TYPES. A blank query matches none.
 * @param filter.limit The maximum row count per record type; listSearchMatches pages through all rows of a type.
 */
export async function searchRecords(deps, filter) {
  return (await listPages(deps, RECORD_TYPE_KEYS, filter)).flatMap((page) => page.rows);
}

/** Resolves to `{ rows, nextCursor }` of the matches of one record type. */
export async function listSearchMatches(deps, { recordType, ...filter }) {
  return (await listPages(deps, [recordType], filter))[0];
}

/** Resolves to `{ query, rows }`. A type with more than PREVIEW_ROW_COUNT matches ends in a row with isOverflow. */
export async function getSearchPreview(deps, filter) {
  const matches = await searchRecords(deps, { ...filter, limit: PREVIEW_ROW_COUNT + 1 });
  const rows = [...groupBy(matches, (row) => row.recordType).values()].flatMap((groupRows) =>
    groupRows.map((row, index) => ({ ...row, isOverflow: index === PREVIEW_ROW_COUNT })),
  );
  return { query: filter.query, rows };
}
