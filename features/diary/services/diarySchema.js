// Validation of a diary entry, for its form and its service.
import { z } from 'zod';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNumberSchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { MAX_WORKER_COUNT, TRADES, WEATHER_OPTIONS } from '../constants';

const workerCountSchema = buildNumberSchema({ max: MAX_WORKER_COUNT, isZeroAllowed: true }).refine(
  (count) => Number.isInteger(count * 2),
  'Count whole or half days, like 4 or 4.5',
);

const crewSchema = z
  .object({
    id: idSchema.nullish(),
    trade: buildOptionSchema(TRADES, 'Choose a trade'),
    workers: workerCountSchema,
    ratePaise: buildMoneySchema().nullish(),
    contactId: idSchema.nullish(),
  })
  .refine((crew) => !crew.ratePaise || crew.contactId, { path: ['contactId'], error: 'Choose who gets these wages' })
  .refine((crew) => !crew.contactId || crew.ratePaise, { path: ['ratePaise'], error: 'Enter the wage for one day' });

/** Returns the number of workers of an entry's values. A count that is still invalid text adds nothing. */
export function countWorkers({ workers, crews }) {
  const counts = crews.length > 0 ? crews.map((crew) => crew.workers) : [workers];
  return counts.filter(Number.isFinite).reduce((sum, count) => sum + count, 0);
}

function hasContent(entry) {
  const { weather, workDone, visitors, issues, photos, voiceNotes } = entry;
  const hasText = (workDone + visitors + issues).trim() !== '';
  return hasText || weather !== null || countWorkers(entry) + photos.length + voiceNotes.length > 0;
}

/** With crews, `workers` is ignored. */
export const diaryEntrySchema = z
  .object({
    houseId: idSchema,
    date: dateSchema,
    weather: buildOptionSchema(WEATHER_OPTIONS, 'Choose the weather').nullable(),
    workDone: noteSchema,
    workers: workerCountSchema.nullable(),
    crews: z.array(crewSchema),
    visitors: noteSchema,
    issues: noteSchema,
    photos: attachmentsSchema,
    voiceNotes: attachmentsSchema,
  })
  .refine(hasContent, { path: ['workDone'], error: 'Write what was done, or add workers, a photo or a voice note' });
