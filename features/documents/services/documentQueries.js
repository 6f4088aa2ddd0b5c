// Lists and searches documents. A search scans the word index, and reads page text only for the rows that it returns.
import sql, { empty, join } from 'sql-template-tag';
import { PAGE_SIZE } from '../../../constants/limits';
import { buildPage, buildSearchCondition, buildValueList, joinConditions } from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { groupBy, sumBy } from '../../../utils/collections';
import { buildMatchPattern, createSnippetBuilder, splitAtMatches } from '../../../utils/highlights';
import { splitSearchWords } from '../../../utils/text';
import { DOCUMENT_TYPES } from '../constants';

const TYPE_INDEX = sql`CASE type ${join(
  DOCUMENT_TYPES.map(({ key }, index) => sql`WHEN ${key} THEN ${index}`),
  ' ',
)} END`;

/** Resolves to `{ documentCount, missingTypes }`, where missingTypes lists the essential types with no document. */
export async function getDocumentSummary(deps, houseId) {
  const counts = await deps.database.getAll(sql`
    SELECT type, count(*) AS documentCount FROM documents WHERE houseId = ${houseId} GROUP BY type`);
  const isMissing = ({ key, isEssential }) => isEssential && !counts.some((count) => count.type === key);
  return { documentCount: sumBy(counts, 'documentCount'), missingTypes: DOCUMENT_TYPES.filter(isMissing) };
}

function listMatchingRows(deps, { houseId, type, query, cursor, limit }) {
  const condition = joinConditions([
    houseId && sql`houseId = ${houseId}`,
    type && sql`type = ${type}`,
    buildSearchCondition(query, (word) => sql`instr(searchText, ${word}) OR instr(words, ${word})`),
  ]);
  const hasWords = splitSearchWords(query).length > 0;
  return deps.database.getAll(sql`
    WITH matches AS (
      SELECT id, count(*) OVER () AS matchCount,
        ${TYPE_INDEX} + iif(${buildSearchCondition(query)}, 0, ${DOCUMENT_TYPES.length}) AS sortRank
      FROM documents ${hasWords ? sql`LEFT JOIN documentWords ON documentId = id` : empty} WHERE ${condition}
    ), page AS (
      SELECT * FROM matches
      ${cursor ? sql`WHERE (sortRank, ${cursor.id}) > (${cursor.sortRank}, id)` : empty}
      ORDER BY sortRank, id DESC LIMIT ${limit}
    )
    SELECT documents.*, matchCount, sortRank, houses.name AS houseName, path, mimeType, byteCount
    FROM page CROSS JOIN documents USING (id) CROSS JOIN houses ON houses.id = documents.houseId
      CROSS JOIN attachments ON attachments.documentId = page.id
    ORDER BY sortRank, page.id DESC`);
}

/**
 * Resolves to `{ documentId, pageNumber, text }` for each of documentIds whose text has one of words. The page is the
 * first with the whole phrase, else the first with every word, else the first with the word that appears last.
 */
function listHitPages(deps, documentIds, words) {
  const selectFirstPage = (texts) => sql`(
    SELECT pageNumber FROM documentPages WHERE documentId = hits.id AND pageNumber >= minPageNumber
      AND ${joinConditions(texts.map((text) => sql`instr(lower(text), ${text})`))} ORDER BY pageNumber LIMIT 1)`;
  const pageNumber =
    words.length > 1
      ? sql`coalesce(${selectFirstPage([words.join(' ')])}, ${selectFirstPage(words)}, minPageNumber)`
      : sql`minPageNumber`;
  return deps.database.getAll(sql`
    WITH prefixes AS MATERIALIZED (
      SELECT documentId AS id, substr(words, 1, max(0, ${join(words.map((word) => sql`instr(words, ${word})`))})) AS prefix
      FROM documentWords WHERE documentId IN ${buildValueList(documentIds)}
    ), hits AS MATERIALIZED (
      SELECT id, 1 + length(prefix) - length(replace(prefix, char(10), '')) AS minPageNumber
      FROM prefixes WHERE prefix <> ''
    )
    SELECT pages.* FROM hits
    CROSS JOIN documentPages AS pages ON pages.documentId = hits.id AND pages.pageNumber = ${pageNumber}`);
}

/** Resolves to a Map from document id to `{ pageNumber, snippet }`. */
async function findHits(deps, rows, words) {
  // The words that a title lacks are the reason for the match, so they choose the page.
  const getPageWords = (row) => words.filter((word) => !row.searchText.includes(word)).join(' ') || words.join(' ');
  const buildSnippet = createSnippetBuilder(words);
  const hits = new Map();
  for (const [pageWords, groupRows] of groupBy(rows, getPageWords)) {
    const documentIds = groupRows.map((row) => row.id);
    for (const { documentId, pageNumber, text } of await listHitPages(deps, documentIds, pageWords.split(' '))) {
      hits.set(documentId, { pageNumber, snippet: buildSnippet(text) });
    }
  }
  return hits;
}

/**
 * Resolves to `{ rows, nextCursor }` of the documents whose title or text has every word of query; an empty query
 * lists all. Title matches come first, then the order is by type and newest first.
 * A row has the columns of the document, houseName, the file's path, mimeType and byteCount, matchCount (over all
 * pages), searchWords, titleSegments, and hit, which is `{ pageNumber, snippet }` or null.
 * @param filter.houseId Without it, the documents of every house are searched. type and cursor are optional too.
 */
export function searchDocuments(deps, { query = '', limit = PAGE_SIZE, ...filter }) {
  const searchWords = splitSearchWords(query);
  const pattern = buildMatchPattern(searchWords);
  return readSnapshot(deps, async (deps) => {
    const matchingRows = await listMatchingRows(deps, { ...filter, query, limit });
    const hits = pattern ? await findHits(deps, matchingRows, searchWords) : new Map();
    const rows = matchingRows.map((row) => ({
      ...row,
      searchWords,
      titleSegments: splitAtMatches(row.title, pattern),
      hit: hits.get(row.id) ?? null,
    }));
    return buildPage(rows, limit, ({ sortRank, id }) => ({ sortRank, id }));
  });
}
