// Search in columns that have no `searchText`. SQLite cannot normalize text, so their values are matched in JavaScript.
import sql from 'sql-template-tag';
import { normalizeSearchText } from '../utils/text';
import { buildValueList } from './database/queries';
import { quoteIdentifier } from './database/records';

const removeSeparators = (text) => text.replace(/[ ./-]/g, '');

/** Returns true if a serial, consumer or vehicle number has word, ignoring separators. Both are normalized. */
export function matchesCode(code, word) {
  const compactWord = removeSeparators(word);
  return code.includes(word) || (/\d/.test(compactWord) && removeSeparators(code).includes(compactWord));
}

/**
 * Reads the distinct values of column, and resolves to a function that returns the SQL condition for one search word.
 * @param matchesWord Takes a normalized value and the word.
 */
export async function loadColumnMatcher(deps, table, column, matchesWord = (text, word) => text.includes(word)) {
  const columnName = sql`${quoteIdentifier(table)}.${quoteIdentifier(column)}`;
  const values = await deps.database.getJson(sql`
    SELECT json_group_array(DISTINCT ${columnName}) FROM ${quoteIdentifier(table)} WHERE ${columnName} <> ''`);
  const searchTexts = values.map(normalizeSearchText);
  return (word) => {
    const matches = values.filter((_, index) => matchesWord(searchTexts[index], word));
    // SQLite reads no row for a condition that is constantly false.
    return matches.length > 0 ? sql`${columnName} IN ${buildValueList(matches)}` : sql`0`;
  };
}
