// The values of the form that edits one or several photos.
import { runTransaction } from '../../../services/database/transactions';
import { getPhotos } from './photoQueries';
import { photoSchema, updatePhotos } from './photoService';

// The value of a field on which the photos differ.
const MIXED_VALUES = { date: null, stage: null, caption: '', room: null, isConcealed: false };

const { date, stage, room } = photoSchema.shape;

export const photoFormSchema = photoSchema.extend({
  date: date.nullable(),
  stage: stage.nullable(),
  room: room.nullable(),
});

export async function getPhotoFormValues(deps, photoIds) {
  const photos = await getPhotos(deps, photoIds);
  return Object.fromEntries(
    Object.entries(MIXED_VALUES).map(([fieldName, mixedValue]) => {
      const value = photos[0][fieldName];
      return [fieldName, photos.every((photo) => photo[fieldName] === value) ? value : mixedValue];
    }),
  );
}

/** Applies only the values that differ from those of getPhotoFormValues, so an untouched mixed field is kept. */
export function savePhotoFormValues(deps, photoIds, values) {
  return runTransaction(deps, async (deps) => {
    const storedValues = await getPhotoFormValues(deps, photoIds);
    const changedEntries = Object.entries(values).filter(([fieldName, value]) => value !== storedValues[fieldName]);
    await updatePhotos(deps, photoIds, Object.fromEntries(changedEntries));
  });
}
