// Fragments for filtered, searched and paginated queries.
import sql, { join } from 'sql-template-tag';
import { splitSearchWords } from '../../utils/text';

/** Joins conditions with AND. Falsy entries are skipped. */
export function joinConditions(conditions) {
  return join([sql`1`, ...conditions.filter(Boolean).map((condition) => sql`(${condition})`)], ' AND ');
}

/** Returns a subquery over values for `IN`, bound as one parameter. */
export function buildValueList(values) {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Returns a condition that holds when every word of query matches.
 * @param buildWordCondition Returns the condition for one normalized word; by default a match in `searchText`.
 */
export function buildSearchCondition(query, buildWordCondition = (word) => sql`instr(searchText, ${word})`) {
  return joinConditions(splitSearchWords(query).map(buildWordCondition));
}

/** SQLite prepares a statement again on each run if its LIMIT is a bare parameter; the cast prevents that. */
export function buildLimitClause(limit) {
  return sql`LIMIT CAST(${limit} AS INTEGER)`;
}

/**
 * Returns `{ rows, nextCursor }` for keyset pagination.
 * @param rows The result of a query with `LIMIT limit`.
 * @param getCursor Returns the sort key of a row.
 */
export function buildPage(rows, limit, getCursor) {
  return { rows, nextCursor: rows.length === limit ? getCursor(rows.at(-1)) : null };
}
