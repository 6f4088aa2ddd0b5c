// Reads and writes annual maintenance contracts.
import sql from 'sql-template-tag';
import { z } from 'zod';
import { MAX_DATE, NO_LIMIT, PAGE_SIZE } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { buildLimitClause, buildPage, joinConditions } from '../../../services/database/queries';
import { getRecord } from '../../../services/database/records';
import { buildDateOrderCheck } from '../../../utils/dateOrder';
import { addCalendarDays, countDaysBetween, countMonthsBetween, getPeriodEnd, getToday } from '../../../utils/dates';
import {
  attachmentsSchema,
  buildMoneySchema,
  buildNameSchema,
  buildOptionSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../../utils/validation';
import { buildHomeSource } from '../../houses/services/homeScope';
import { assertHouseCompleted } from '../../houses/services/houseGuards';
import { defineHouseRecord } from '../../houses/services/houseRecords';
import { MAINTENANCE_CATEGORIES } from '../constants';
import { APPLIANCE_NAME, buildSubjectColumns, describeSubject, getCategory, linkPredecessor } from './subjects';

// A later AMC of the same appliance is a renewal, also when it was added without Renew.
const RENEWED_CONDITION = sql`(successorId IS NOT NULL OR EXISTS (
  SELECT 1 FROM amcs AS laterAmcs WHERE laterAmcs.applianceId = amcs.applianceId AND laterAmcs."end" > amcs."end"))`;
const RENEWABLE_CONDITION = sql`NOT isDismissed AND NOT ${RENEWED_CONDITION}`;

export const amcRecord = defineHouseRecord({
  table: 'amcs',
  schema: z
    .object({
      houseId: idSchema,
      provider: buildNameSchema('Enter who provides the AMC'),
      category: buildOptionSchema(MAINTENANCE_CATEGORIES, 'Choose a category'),
      applianceId: idSchema.nullable(),
      start: dateSchema,
      end: dateSchema,
      amountPaise: buildMoneySchema({ isZeroAllowed: true }).nullable(),
      isDismissed: z.boolean(),
      predecessorId: idSchema.nullable(),
      note: noteSchema,
      documents: attachmentsSchema,
    })
    .superRefine(buildDateOrderCheck('start', 'end', 'The AMC cannot end before it starts')),
  getDefaults: (deps) => ({
    provider: '',
    category: 'Other',
    applianceId: null,
    start: getToday(deps),
    end: getPeriodEnd(getToday(deps), 12),
    amountPaise: null,
    isDismissed: false,
    predecessorId: null,
    note: '',
    documents: [],
  }),
  assertWritable: assertHouseCompleted,
  attachments: { ownerColumn: 'amcId', roles: { documents: 'main' } },
  toColumns: async (deps, amc) => ({ ...(await buildSubjectColumns(deps, amc)), amountPaise: amc.amountPaise ?? 0 }),
  toFormValues: (deps, { amountPaise }) => ({ amountPaise: amountPaise || null, predecessorId: null }),
  writeRelatedRows: (deps, row, amc) => linkPredecessor(deps, 'amcs', row, amc),
});

export const createAmc = amcRecord.create;

/** Records that the AMC will not be renewed. */
export function dismissAmcRenewal(deps, id) {
  return amcRecord.update(deps, id, { isDismissed: true });
}

/** Resolves to true if the AMC is neither renewed nor dismissed. */
export async function isAmcRenewable(deps, id) {
  return Boolean(await deps.database.getValue(sql`SELECT ${RENEWABLE_CONDITION} FROM amcs WHERE id = ${id}`));
}

/** Resolves to the fields of an AMC of the same length that starts the day after predecessorId ends. */
export async function getAmcRenewalFields(deps, predecessorId) {
  const amc = await getRecord(deps, 'amcs', predecessorId);
  const { houseId, provider, category, applianceId, note } = amc;
  const start = addCalendarDays(amc.end, 1);
  const monthCount = countMonthsBetween(amc.start, start);
  const end =
    getPeriodEnd(amc.start, monthCount) === amc.end
      ? getPeriodEnd(start, monthCount)
      : addCalendarDays(start, countDaysBetween(amc.start, amc.end));
  const amountPaise = amc.amountPaise || null;
  return { houseId, provider, category, applianceId, note, amountPaise, start, end, predecessorId };
}

/** Returns a title such as `Water purifier AMC`. */
export function describeAmc(amc) {
  return `${amc.category === 'Other' && !amc.applianceName ? amc.provider : describeSubject(amc)} AMC`;
}

/** Lists AMCs, the latest end first. startDate and endDate bound the start, the date on which the amount counts. */
export function listAmcs(deps, { houseId, applianceId, startDate, endDate, cursor, limit = NO_LIMIT }) {
  return deps.database.getAll(sql`
    SELECT amcs.id, houseId, category, provider, start, "end", amountPaise, isDismissed, note,
      ${APPLIANCE_NAME} AS applianceName, ${RENEWED_CONDITION} AS isRenewed
    FROM ${buildHomeSource('amcs', houseId)}
    WHERE ${joinConditions([
      applianceId && sql`applianceId = ${applianceId}`,
      startDate && sql`start >= ${startDate}`,
      endDate && sql`start <= ${endDate}`,
      cursor && sql`("end", amcs.id) < (${cursor.end}, ${cursor.id})`,
    ])}
    ORDER BY "end" DESC, amcs.id DESC ${buildLimitClause(limit)}`);
}

/** Resolves to a page of listAmcs. */
export async function listAmcPage(deps, { limit = PAGE_SIZE, ...filter }) {
  return buildPage(await listAmcs(deps, { ...filter, limit }), limit, ({ end, id }) => ({ end, id }));
}

/** Lists the ends of the AMCs that are neither renewed nor dismissed, as upcoming items of the kind `Amc`. */
export async function listUpcomingAmcs(deps, { houseId, endDate = MAX_DATE, limit = NO_LIMIT } = {}) {
  const amcs = await deps.database.getAll(sql`
    SELECT amcs.id, houseId, houses.name AS houseName, "end" AS date, category, provider,
      ${APPLIANCE_NAME} AS applianceName
    FROM ${buildHomeSource('amcs', houseId)}
    WHERE "end" <= ${endDate} AND ${RENEWABLE_CONDITION} ORDER BY "end" ${buildLimitClause(limit)}`);
  return amcs.map((amc) => ({
    ...amc,
    kind: 'Amc',
    title: describeAmc(amc),
    icon: getCategory(amc.category).icon,
    route: { name: ROUTES.amcForm, params: { houseId: amc.houseId, recordId: amc.id } },
  }));
}
