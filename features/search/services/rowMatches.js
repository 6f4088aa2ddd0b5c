// Matches the rows of small tables in JavaScript.
import { matchesCode } from '../../../services/textMatches';
import { buildSearchText, splitSearchWords } from '../../../utils/text';
import { parseSearchAmount } from './searchTerms';

/**
 * Returns the rows that match every word of at least one of queries.
 * @param getFields Returns `{ texts, synonyms, code, amountPaise }` of a row; only texts is required. A word matches any
 *   part of a text or of code, the start of a word of a synonym, or the exact amount.
 */
export function filterRows(rows, queries, getFields) {
  const termLists = queries.map((query) =>
    splitSearchWords(query).map((word) => ({ word, wordPaise: parseSearchAmount(word) })),
  );
  return rows.filter((row) => {
    const { texts, synonyms = [], code, amountPaise } = getFields(row);
    const searchText = buildSearchText(...texts);
    const synonymText = ` ${synonyms.join(' ')}`;
    const codeText = buildSearchText(code);
    const matchesTerm = ({ word, wordPaise }) =>
      searchText.includes(word) ||
      synonymText.includes(` ${word}`) ||
      matchesCode(codeText, word) ||
      (wordPaise > 0 && wordPaise === amountPaise);
    return termLists.some((terms) => terms.every(matchesTerm));
  });
}
