// Writes of site photos. Each function joins the caller's transaction, and rejects for a Completed house.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { saveAttachments } from '../../../services/attachments/attachments';
import { importImage } from '../../../services/attachments/mediaImport';
import { buildValueList } from '../../../services/database/queries';
import { insertRecord, updateRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { getToday } from '../../../utils/dates';
import { buildSearchText } from '../../../utils/text';
import { buildOptionSchema, dateSchema, noteSchema, parseFields, shortTextSchema } from '../../../utils/validation';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { getHouse } from '../../houses/services/houseService';
import { PHOTO_STAGES, SUGGESTED_ROOMS } from '../constants';
import { getPhotos, listPhotoRooms } from './photoQueries';
import { findRoomName } from './photoText';

export const photoSchema = z.object({
  date: dateSchema,
  stage: buildOptionSchema(PHOTO_STAGES, 'Choose Before, During or After'),
  caption: noteSchema,
  room: shortTextSchema,
  isConcealed: z.boolean(),
});

/** Resolves to the rooms that the house's photos use, followed by the other suggested rooms. */
export async function listRoomSuggestions(deps, houseId) {
  return [...new Set([...(await listPhotoRooms(deps, houseId)), ...SUGGESTED_ROOMS])];
}

/** Resolves to validated columns. A room takes the spelling that is already in use, so that its photos group. */
async function buildColumns(deps, houseId, fields, baseValues) {
  await assertConstructionEditable(deps, houseId);
  const values = parseFields(photoSchema, fields, baseValues);
  if (fields.room) values.room = findRoomName(await listRoomSuggestions(deps, houseId), values.room) ?? values.room;
  return { ...values, houseId, searchText: buildSearchText(values.caption, values.room) };
}

async function insertPhoto(deps, { houseId, ...fields }) {
  const stage = (await getHouse(deps, houseId)).status === 'Planning' ? 'Before' : 'During';
  const defaults = { date: getToday(deps), stage, caption: '', room: '', isConcealed: false };
  return insertRecord(deps, 'photos', await buildColumns(deps, houseId, fields, defaults));
}

/**
 * Stores a picked image as a photo and resolves to its row. The date is source.capturedDate, or today if that is
 * missing, invalid or in the future.
 * @param source As for importImage.
 * @param fields houseId and any fields of photoSchema.
 */
export function importPhoto(deps, source, fields) {
  return importImage(deps, source, (attachment) =>
    runTransaction(deps, async (deps) => {
      const { capturedDate } = attachment;
      const today = getToday(deps);
      const photo = await insertPhoto(deps, {
        date: capturedDate && capturedDate < today ? capturedDate : today,
        ...fields,
      });
      await insertRecord(deps, 'attachments', { ...attachment, photoId: photo.id });
      return photo;
    }),
  );
}

/**
 * Moves each of a draft's image attachments to a new photo, and resolves to the rows of the photos.
 * The other members are houseId and any fields of photoSchema.
 */
export function createPhotos(deps, { attachments, ...fields }) {
  return runTransaction(deps, async (deps) => {
    const photos = [];
    for (const attachment of attachments) {
      const photo = await insertPhoto(deps, fields);
      await saveAttachments(deps, { photoId: photo.id }, [attachment]);
      photos.push(photo);
    }
    return photos;
  });
}

/** Sets the given fields of photoSchema on every photo of photoIds, and keeps their other fields. */
export function updatePhotos(deps, photoIds, fields) {
  return runTransaction(deps, async (deps) => {
    for (const photo of await getPhotos(deps, photoIds)) {
      await updateRecord(deps, 'photos', photo.id, await buildColumns(deps, photo.houseId, fields, photo));
    }
  });
}

/** Deletes the photos with their files. */
export function deletePhotos(deps, photoIds) {
  return runTransaction(deps, async (deps) => {
    const houseIds = new Set((await getPhotos(deps, photoIds)).map((photo) => photo.houseId));
    for (const houseId of houseIds) await assertConstructionEditable(deps, houseId);
    await deps.database.run(sql`DELETE FROM photos WHERE id IN ${buildValueList(photoIds)}`);
  });
}
