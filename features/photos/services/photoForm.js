// The values of the form that edits one or several photos.
import { runTransaction } from '../../../services/database/transactions';
import { getPhotos } from './photoQueries';
import { photoSchema, updatePhotos } from './photoService';

// The value of a field on which the photos differ.
const MIXED_VALUES = { date: null, stage: null, caption: '', room: null, isConcealed: false };
const FIELD_NAMES = Object.keys(MIXED_VALUES);

const { date, stage, room } = photoSchema.shape;

export const photoFormSchema = photoSchema.extend({
  date: date.nullable(),
  stage: stage.nullable(),
  room: room.nullable(),
});

/** Resolves to the fields of photoFormSchema, and to mixedFieldNames, the fields on which the photos differ. */
export async function getPhotoFormValues(deps, photoIds) {
  const [firstPhoto, ...otherPhotos] = await getPhotos(deps, photoIds);
  const isMixed = (name) => otherPhotos.some((photo) => photo[name] !== firstPhoto[name]);
  return {
    ...Object.fromEntries(FIELD_NAMES.map((name) => [name, isMixed(name) ? MIXED_VALUES[name] : firstPhoto[name]])),
    mixedFieldNames: FIELD_NAMES.filter(isMixed),
  };
}

/**
 * Applies only the fields that differ from the result of getPhotoFormValues or were removed from its mixedFieldNames,
 * so an untouched mixed field is kept.
 */
export function savePhotoFormValues(deps, photoIds, values) {
  return runTransaction(deps, async (deps) => {
    const storedValues = await getPhotoFormValues(deps, photoIds);
    const { mixedFieldNames = storedValues.mixedFieldNames } = values;
    const isChanged = (name) =>
      values[name] !== storedValues[name] ||
      (storedValues.mixedFieldNames.includes(name) && !mixedFieldNames.includes(name));
    const changedEntries = FIELD_NAMES.filter(isChanged).map((name) => [name, values[name]]);
    await updatePhotos(deps, photoIds, Object.fromEntries(changedEntries));
  });
}
