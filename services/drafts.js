// Unfinished forms. A draft is identified by its route, `{ name, params }`, whose params name the house and record.
import sql from 'sql-template-tag';
import { isDiskFullError } from '../utils/errors';
import { ATTACHMENT_COLUMNS } from './attachments/attachments';
import { findRecord, insertRecord } from './database/records';
import { readSnapshot, runDeviceTransaction, runTransaction } from './database/transactions';
import { getDeviceState, setDeviceState } from './settings';

const PENDING_CAPTURE_KEY = 'pendingCapture';

// By database, the ids of the drafts that were discarded while the disk was too full to delete them.
const discardedIdsByDatabase = new WeakMap();

function getDiscardedIds({ database }) {
  if (!discardedIdsByDatabase.has(database)) discardedIdsByDatabase.set(database, new Set());
  return discardedIdsByDatabase.get(database);
}

export function getDraftId({ name, params = {} }) {
  const sortedEntries = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
  return JSON.stringify([name, ...sortedEntries]);
}

function insertDraft(deps, route, formValues, conflictAction) {
  return deps.database.run(sql`
    INSERT INTO drafts (id, houseId, routeName, routeParams, formValues)
    VALUES (${getDraftId(route)}, ${route.params?.houseId}, ${route.name}, ${JSON.stringify(route.params ?? {})},
      ${JSON.stringify(formValues)})
    ON CONFLICT (id) DO ${conflictAction}`);
}

/** Runs write(deps) in a transaction that first deletes the draft of route if it was discarded. */
async function writeDraft(deps, route, write) {
  const discardedIds = getDiscardedIds(deps);
  let wasDiscarded = false;
  try {
    return await runDeviceTransaction(deps, async (deps) => {
      wasDiscarded = discardedIds.delete(getDraftId(route));
      if (wasDiscarded) await deleteDraft(deps, route);
      return write?.(deps);
    });
  } catch (error) {
    if (wasDiscarded) discardedIds.add(getDraftId(route));
    throw error;
  }
}

/** @param baseValues The stored values of the record when its editing began. Undefined for a new record. */
export async function saveDraft(deps, route, formValues, baseValues) {
  await writeDraft(deps, route, (deps) =>
    insertDraft(deps, route, { ...formValues, baseValues }, sql`UPDATE SET formValues = excluded.formValues`),
  );
}

/**
 * Resolves to the form values of the draft, with `baseValues` if saveDraft received them, or null if there is no draft.
 * An attachment that was stored after the last saveDraft is appended to its field.
 */
export function getDraftValues(deps, route) {
  const discardedIds = getDiscardedIds(deps);
  return readSnapshot(deps, async (deps) => {
    const draft = await findRecord(deps, 'drafts', getDraftId(route));
    if (!draft || discardedIds.has(draft.id)) return null;
    const formValues = JSON.parse(draft.formValues);
    const unlistedAttachments = await deps.database.getAll(sql`
      SELECT role, ${ATTACHMENT_COLUMNS} FROM attachments
      WHERE draftId = ${draft.id} AND instr(${draft.formValues}, id) = 0 ORDER BY id`);
    for (const { role: fieldName, ...attachment } of unlistedAttachments) {
      formValues[fieldName] = [...(formValues[fieldName] ?? []), attachment];
    }
    return formValues;
  });
}

/** Resolves to the routes of all drafts, oldest first. */
export async function listDraftRoutes(deps) {
  const drafts = await deps.database.getAll(sql`SELECT routeName, routeParams FROM drafts ORDER BY rowid`);
  return drafts.map((draft) => ({ name: draft.routeName, params: JSON.parse(draft.routeParams) }));
}

/** Deletes the draft with its attachments and its pending capture. */
export async function deleteDraft(deps, route) {
  const draftId = getDraftId(route);
  await runDeviceTransaction(deps, async (deps) => {
    await deps.database.run(sql`DELETE FROM drafts WHERE id = ${draftId}`);
    await deps.database.run(sql`
      DELETE FROM deviceState WHERE key = ${PENDING_CAPTURE_KEY} AND value ->> 'draftId' = ${draftId}`);
  });
}

/** Like deleteDraft. On a full disk it hides the draft, and retries after each commit and return to the foreground. */
export async function discardDraft(deps, route) {
  try {
    await deleteDraft(deps, route);
  } catch (error) {
    if (!isDiskFullError(error)) throw error;
    getDiscardedIds(deps).add(getDraftId(route));
    const unsubscribe = deps.database.subscribe(() =>
      writeDraft(deps, route).then(unsubscribe, (error) => console.warn('Deleting a discarded draft failed', error)),
    );
  }
}

/** Runs write(deps) and deletes the draft in one transaction. Resolves to the result of write. */
export function commitDraft(deps, route, write) {
  return runTransaction(deps, async (deps) => {
    const result = await write(deps);
    await deleteDraft(deps, route);
    return result;
  });
}

/** Commits an imported file as an attachment of the draft's field fieldName, and resolves to the attachment. */
export function addDraftAttachment(deps, route, fieldName, attachment) {
  return writeDraft(deps, route, async (deps) => {
    await insertDraft(deps, route, {}, sql`NOTHING`);
    await insertRecord(deps, 'attachments', { ...attachment, draftId: getDraftId(route), role: fieldName });
    return attachment;
  });
}

/** Deletes the attachment if a draft owns it. One that a record owns stays until that record is saved without it. */
export async function removeDraftAttachment(deps, attachmentId) {
  await runDeviceTransaction(deps, (deps) =>
    deps.database.run(sql`DELETE FROM attachments WHERE id = ${attachmentId} AND draftId IS NOT NULL`),
  );
}

/**
 * Opens the camera or gallery for the draft's field fieldName. Android can kill the app while the picker is open or
 * while its images are imported, so the launch and then its result are recorded for recoverDraftImages.
 * @param source `camera` or `gallery`.
 */
export async function pickDraftImages(deps, route, fieldName, source) {
  const capture = { draftId: getDraftId(route), fieldName, launchTimeMs: deps.clock.getCurrentTime().getTime() };
  await setDeviceState(deps, PENDING_CAPTURE_KEY, capture);
  let images = [];
  try {
    images = await deps.imagePicker.pickImages(source);
    return images;
  } finally {
    await setDeviceState(deps, PENDING_CAPTURE_KEY, images.length > 0 ? { ...capture, images } : null);
  }
}

/** Resolves, once, to the images picked for this field that were not imported before the process ended. */
export async function recoverDraftImages(deps, route, fieldName) {
  const capture = await getDeviceState(deps, PENDING_CAPTURE_KEY);
  if (capture?.draftId !== getDraftId(route) || capture.fieldName !== fieldName) return [];
  await setDeviceState(deps, PENDING_CAPTURE_KEY, null);
  if (!capture.images) return deps.imagePicker.recoverImages(capture.launchTimeMs);

  // importPickedFiles removes each temporary file after its import.
  const byteCounts = await Promise.all(capture.images.map((image) => deps.files.getSize(image.uri)));
  return capture.images.filter((_, index) => byteCounts[index] !== null);
}
