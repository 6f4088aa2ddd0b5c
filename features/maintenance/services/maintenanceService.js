// Writes maintenance entries. A next service stays open until a later entry succeeds it or the owner dismisses it.
import { z } from 'zod';
import { getRecord } from '../../../services/database/records';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getToday,
} from '../../../utils/dates';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { assertContactAvailable } from '../../contacts/services/contactService';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { MAINTENANCE_CATEGORIES, NEXT_SERVICE_MONTH_COUNTS } from '../constants';
import { buildSubjectColumns, linkPredecessor } from './subjects';

const HALF_MONTH_DAY_COUNT = 15;

/** Returns true if nextServiceDate is unchanged, or has only followed a correction of the entry's own date. */
export function isSameNextService(entry, storedEntry) {
  const hasInterval = (monthCount) =>
    [entry, storedEntry].every(({ date, nextServiceDate }) => addCalendarMonths(date, monthCount) === nextServiceDate);
  return entry.nextServiceDate === storedEntry.nextServiceDate || NEXT_SERVICE_MONTH_COUNTS.some(hasInterval);
}

export const maintenanceRecord = defineHouseRecord({
  table: 'maintenanceEntries',
  schema: z
    .object({
      houseId: idSchema,
      category: buildOptionSchema(MAINTENANCE_CATEGORIES, 'Choose a category'),
      date: dateSchema,
      costPaise: buildMoneySchema({ isZeroAllowed: true }).nullable(),
      contactId: idSchema.nullable(),
      applianceId: idSchema.nullable(),
      nextServiceDate: dateSchema.nullable(),
      isDismissed: z.boolean(),
      predecessorId: idSchema.nullable(),
      note: noteSchema,
      bills: attachmentsSchema,
    })
    .superRefine(buildDateOrderCheck('date', 'nextServiceDate', 'The next service cannot be before this one')),
  getDefaults: (deps) => ({
    category: null,
    date: getToday(deps),
    costPaise: null,
    contactId: null,
    applianceId: null,
    nextServiceDate: null,
    isDismissed: false,
    predecessorId: null,
    note: '',
    bills: [],
  }),
  assertWritable: assertHouseCompleted,
  attachments: { ownerColumn: 'maintenanceEntryId', roles: { bills: 'main' } },
  async toColumns(deps, entry, storedEntry) {
    await assertContactAvailable(deps, entry.contactId, entry.houseId);
    const { nextServiceDate } = entry;
    const isRescheduled =
      storedEntry && nextServiceDate && !isSameNextService(entry, storedEntry) && nextServiceDate >= getToday(deps);
    return {
      ...(await buildSubjectColumns(deps, entry)),
      ...(isRescheduled && { successorId: null, isDismissed: entry.isDismissed && !storedEntry.isDismissed }),
      costPaise: entry.costPaise ?? 0,
    };
  },
  toFormValues: (deps, { costPaise }) => ({ costPaise: costPaise || null, predecessorId: null }),
  writeRelatedRows: (deps, row, entry) => linkPredecessor(deps, 'maintenanceEntries', row, entry),
});

export const createMaintenanceEntry = maintenanceRecord.create;

export function dismissNextService(deps, id) {
  return maintenanceRecord.update(deps, id, { isDismissed: true });
}

/** Adds the entry's interval to startDate: in days if it is under a month, otherwise in the nearest whole months. */
function addServiceInterval(startDate, { date, nextServiceDate }) {
  if (countMonthsBetween(date, nextServiceDate) === 0) {
    return addCalendarDays(startDate, countDaysBetween(date, nextServiceDate));
  }
  return addCalendarMonths(startDate, countMonthsBetween(date, addCalendarDays(nextServiceDate, HALF_MONTH_DAY_COUNT)));
}

/** Resolves to the fields of the entry that does the next service of predecessorId today, at the same interval. */
export async function getNextServiceFields(deps, predecessorId) {
  const entry = await getRecord(deps, 'maintenanceEntries', predecessorId);
  const { houseId, category, contactId, applianceId, note } = entry;
  const hasInterval = (entry.nextServiceDate ?? entry.date) > entry.date;
  const nextServiceDate = hasInterval ? addServiceInterval(getToday(deps), entry) : null;
  const costPaise = entry.costPaise || null;
  return { houseId, category, contactId, applianceId, note, costPaise, nextServiceDate, predecessorId };
}
