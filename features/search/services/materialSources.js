// Search sources for materials and stock moves, whose own lists have no text filter.
import sql, { join } from 'sql-template-tag';
import { buildSearchCondition, joinConditions } from '../../../services/database/queries';
import { splitSearchWords } from '../../../utils/text';
import { getMaterial } from '../../materials/services/materialQueries';
import { mergeDatedRows, slicePage } from './searchPages';

/** Stock is summed only for the materials of the page. */
export async function searchMaterials(deps, request) {
  const { houseId, query } = request;
  const matches = await deps.database.getAll(sql`
    SELECT id FROM materials WHERE ${joinConditions([houseId && sql`houseId = ${houseId}`, buildSearchCondition(query)])}
    ORDER BY isArchived, searchText, id`);
  const { rows, nextCursor } = slicePage(matches, request);
  return { rows: await Promise.all(rows.map(({ id }) => getMaterial(deps, id))), nextCursor };
}

/** At least one word matches the note; the others may match the material's name. */
export async function searchStockMoves(deps, request) {
  const { houseId, query, cursor, limit } = request;
  const buildNoteCondition = (word) => sql`instr(moves.searchText, ${word})`;
  const rows = await deps.database.getAll(sql`
    SELECT moves.id, moves.houseId, kind, date, quantityThousandths, note, name AS materialName, unit
    FROM stockMoves AS moves NOT INDEXED CROSS JOIN materials ON materials.id = materialId
    WHERE ${joinConditions([
      join(splitSearchWords(query).map(buildNoteCondition), ' OR '),
      houseId && sql`moves.houseId = ${houseId}`,
      cursor && sql`(date, moves.id) < (${cursor.date}, ${cursor.id})`,
      buildSearchCondition(query, (word) => sql`${buildNoteCondition(word)} OR instr(materials.searchText, ${word})`),
    ])}
    ORDER BY date DESC, moves.id DESC LIMIT ${limit}`);
  return mergeDatedRows([rows], request);
}
