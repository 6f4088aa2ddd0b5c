// Photo figures for house cards, dashboards and reports. photoQueries.js describes the filter.
import sql from 'sql-template-tag';
import { readSnapshot } from '../../../services/database/transactions';
import { PHOTO_SELECT, buildPhotoCondition, listPhotos } from './photoQueries';

export async function countPhotos(deps, filter) {
  const { photoCount } = await deps.database.getFirst(sql`
    SELECT count(*) AS photoCount FROM photos WHERE ${buildPhotoCondition(filter)}`);
  return photoCount;
}

/** Resolves to the thumbnail path of the newest unconcealed photo, preferring stage After, or to null. */
export async function getCoverPath(deps, houseId) {
  const buildPathQuery = (stage) => sql`
    SELECT thumbnailPath FROM (${PHOTO_SELECT} WHERE ${buildPhotoCondition({ houseId, stage })} AND NOT isConcealed
      ORDER BY date DESC, photos.id DESC LIMIT 1)`;
  const { coverPath } = await deps.database.getFirst(sql`
    SELECT coalesce((${buildPathQuery('After')}), (${buildPathQuery(null)})) AS coverPath`);
  return coverPath;
}

/** Returns at most maxCount evenly spaced items. They include the last item and, from a maxCount of 2, the first. */
function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const interval = (items.length - 1) / Math.max(1, maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items.at(-1 - Math.round(index * interval)));
}

/**
 * Resolves to `{ date, photoCount, photos }` for each date that has photos, oldest first.
 * The photos lists hold at most maxPhotoCount photos in total, from dates that are spread over the whole range.
 */
export function listPhotoDays(deps, { maxPhotoCount = 60, maxDailyPhotoCount = 3, ...filter }) {
  return readSnapshot(deps, async (deps) => {
    const rows = await deps.database.getAll(sql`
      SELECT date, count(*) AS photoCount FROM photos WHERE ${buildPhotoCondition(filter)} GROUP BY date ORDER BY date`);
    const days = rows.map((row) => ({ ...row, photos: [] }));
    const sampledDays = sampleEvenly(days, maxPhotoCount);
    const limit = Math.min(maxDailyPhotoCount, Math.floor(maxPhotoCount / sampledDays.length));
    for (const day of sampledDays) {
      day.photos = (await listPhotos(deps, { ...filter, startDate: day.date, endDate: day.date, limit })).rows;
    }
    return days;
  });
}
