// Reads of site photos. A filter is `{ houseId, stage, room, isConcealed, query, startDate, endDate }`, in which only
// houseId is required. A photo has the columns of its row, and `path`, `thumbnailPath`, `mimeType`, `width`, `height`.
import sql, { join, raw } from 'sql-template-tag';
import { PAGE_SIZE } from '../../../constants/limits';
import { ATTACHMENT_COLUMNS } from '../../../services/attachments/attachments';
import {
  buildLimitClause,
  buildPage,
  buildSearchCondition,
  buildValueList,
  joinConditions,
} from '../../../services/database/queries';
import { readSnapshot } from '../../../services/database/transactions';
import { RecordNotFoundError } from '../../../utils/errors';

export const PHOTO_SELECT = sql`
  SELECT photos.id, houseId, date, stage, caption, room, isConcealed, path, thumbnailPath, mimeType, width, height
  FROM photos CROSS JOIN attachments ON attachments.photoId = photos.id`;

const DATE_ORDER = { columns: ['date', 'photos.id'], direction: -1, getSortKey: ({ date, id }) => [date, id] };
const ROOM_ORDER = {
  columns: ["room = ''", 'room', 'date', 'photos.id'],
  direction: 1,
  getSortKey: ({ room, date, id }) => [room === '', room, date, id],
};

/**
 * Returns `{ orderBy, getSortKey, buildCursorCondition }` for reading the photos of filter.
 * @param step 1 for the order of the list, or -1 for its reverse.
 */
function buildTraversal(filter, step) {
  const { columns, direction, getSortKey } = filter.isConcealed ? ROOM_ORDER : DATE_ORDER;
  const [keyword, operator] = direction * step > 0 ? ['ASC', '>'] : ['DESC', '<'];
  return {
    getSortKey,
    orderBy: join(columns.map((column) => raw(`${column} ${keyword}`))),
    buildCursorCondition: (sortKey) => sql`(${raw(columns.join())}) ${raw(operator)} (${join(sortKey)})`,
  };
}

export function buildPhotoCondition({ houseId, stage, room, isConcealed, query, startDate, endDate }) {
  return joinConditions([
    sql`houseId = ${houseId}`,
    stage && sql`stage = ${stage}`,
    room && sql`room = ${room}`,
    isConcealed && sql`isConcealed`,
    query && buildSearchCondition(query),
    startDate && sql`date >= ${startDate}`,
    endDate && sql`date <= ${endDate}`,
  ]);
}

/** Resolves to `{ rows, nextCursor }`, newest first. With isConcealed, the order is by room and then oldest first. */
export async function listPhotos(deps, { cursor, limit = PAGE_SIZE, ...filter }) {
  const { orderBy, getSortKey, buildCursorCondition } = buildTraversal(filter, 1);
  const condition = joinConditions([buildPhotoCondition(filter), cursor && buildCursorCondition(cursor)]);
  const rows = await deps.database.getAll(
    sql`${PHOTO_SELECT} WHERE ${condition} ORDER BY ${orderBy} ${buildLimitClause(limit)}`,
  );
  return buildPage(rows, limit, getSortKey);
}

/**
 * Like listPhotos, with the sectionKey (date, or room of concealed work) and indexInSection of each photo. The index
 * counts from the start of the list, so a photo keeps its cell of the grid when earlier pages are dropped.
 */
export async function listGridPhotos(deps, { cursor, ...filter }) {
  const page = await listPhotos(deps, { ...filter, cursor: cursor?.sortKey });
  let position = cursor?.position;
  const rows = page.rows.map((photo) => {
    const sectionKey = filter.isConcealed ? photo.room : photo.date;
    // Rooms are ordered without regard to case.
    const isSameSection = sectionKey.toLowerCase() === position?.sectionKey.toLowerCase();
    position = isSameSection
      ? { ...position, indexInSection: position.indexInSection + 1 }
      : { sectionKey, indexInSection: 0 };
    return { ...photo, ...position };
  });
  return { rows, nextCursor: page.nextCursor && { sortKey: page.nextCursor, position } };
}

/**
 * Resolves to the photos in the order of photoIds.
 * @throws {RecordNotFoundError} If one of them does not exist.
 */
export async function getPhotos(deps, photoIds) {
  const rows = await deps.database.getAll(sql`${PHOTO_SELECT} WHERE photos.id IN ${buildValueList(photoIds)}`);
  const photosById = new Map(rows.map((photo) => [photo.id, photo]));
  return photoIds.map((photoId) => {
    if (!photosById.has(photoId)) throw new RecordNotFoundError('photos', photoId);
    return photosById.get(photoId);
  });
}

/** Resolves to `{ photo, previousId, nextId, index, photoCount }`: the position of photoId in the list of filter. */
export function getPhotoPosition(deps, photoId, filter) {
  return readSnapshot(deps, async (deps) => {
    const [photo] = await getPhotos(deps, [photoId]);
    function readAdjacentPhotos(step) {
      const { orderBy, getSortKey, buildCursorCondition } = buildTraversal(filter, step);
      const source = sql`photos WHERE ${buildPhotoCondition(filter)} AND ${buildCursorCondition(getSortKey(photo))}`;
      return deps.database.getFirst(sql`
        SELECT count(*) AS photoCount, (SELECT id FROM ${source} ORDER BY ${orderBy} LIMIT 1) AS nearestId
        FROM ${source}`);
    }
    const preceding = await readAdjacentPhotos(-1);
    const following = await readAdjacentPhotos(1);
    return {
      photo,
      previousId: preceding.nearestId,
      nextId: following.nearestId,
      index: preceding.photoCount,
      photoCount: preceding.photoCount + 1 + following.photoCount,
    };
  });
}

/** Resolves to the attachments of photoIds, each with its photoId, in the order in which the photos were added. */
export function listPhotoAttachments(deps, photoIds) {
  return deps.database.getAll(sql`
    SELECT photoId, ${ATTACHMENT_COLUMNS} FROM attachments
    WHERE photoId IN ${buildValueList(photoIds)} ORDER BY photoId`);
}

/** Resolves to the sorted names of the rooms that have a photo. */
export function listPhotoRooms(deps, houseId) {
  // One index seek per room, where DISTINCT would read an entry per photo.
  return deps.database.getJson(sql`
    WITH RECURSIVE rooms (name) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT min(room) FROM photos WHERE houseId = ${houseId} AND room > name) FROM rooms WHERE name IS NOT NULL
    )
    SELECT json_group_array(name) FROM rooms WHERE name > ''`);
}
