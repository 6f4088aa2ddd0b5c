// Turns the lists of other features into pages, `{ rows, nextCursor }`.
import { buildPage } from '../../../services/database/queries';
import { sortByKey } from '../../../utils/collections';

const getSortKey = ({ date, id }) => date + id;

export function removeDuplicateRows(rows) {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Returns one page of a complete list. The cursor is the index of the page's first row. */
export function slicePage(rows, { cursor, limit }) {
  const startIndex = cursor ?? 0;
  const endIndex = startIndex + limit;
  return { rows: rows.slice(startIndex, endIndex), nextCursor: endIndex < rows.length ? endIndex : null };
}

/**
 * Returns the page after cursor, a `{ date, id }`, of the union of rowLists, newest first.
 * @param rowLists Each has at least the first limit rows after cursor of its own list, or all of them.
 */
export function mergeDatedRows(rowLists, { cursor, limit }) {
  const rows = removeDuplicateRows(rowLists.flat()).filter((row) => !cursor || getSortKey(row) < getSortKey(cursor));
  return buildPage(sortByKey(rows, getSortKey).reverse().slice(0, limit), limit, ({ date, id }) => ({ date, id }));
}
