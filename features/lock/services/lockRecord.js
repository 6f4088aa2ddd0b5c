// The stored lock: one secure store item, which counts only while a marker file exists. The iOS Keychain outlives an
// installation and the marker does not, so a reinstalled app has no lock.
import { z } from 'zod';
import { joinUri } from '../../../utils/paths';

const RECORD_KEY = 'plinthbook.lock';
const MARKER_FILE_NAME = 'lock-marker';

// The schema is built here, so that a launch without a lock does not evaluate zod.
function parseLockRecord(record) {
  const schema = z.object({
    passcodeHash: z.object({ salt: z.string(), iterationCount: z.int(), digest: z.string(), digitCount: z.int() }),
    isBiometricsEnabled: z.boolean(),
    failedAttemptCount: z.int(),
    // The monotonic time at which the retry delay ends. The wall clock could be set past it.
    retryTimeMs: z.number().nullable(),
  });
  return schema.parse(record);
}

function getMarkerUri(deps) {
  return joinUri(deps.files.documentDirectoryUri, MARKER_FILE_NAME);
}

// Without the marker the item is never read, so a failure must not keep the owner out. The next launch tries again.
function deleteOrphanedItem(deps) {
  return deps.secureStore.deleteItem(RECORD_KEY).catch((error) => console.warn(`Deleting ${RECORD_KEY} failed`, error));
}

/** Resolves to null if this installation has no lock. Rejects if the record is unreadable or malformed. */
export async function readLockRecord(deps) {
  if ((await deps.files.getSize(getMarkerUri(deps))) === null) {
    await deleteOrphanedItem(deps);
    return null;
  }
  const recordJson = await deps.secureStore.getItem(RECORD_KEY);
  return recordJson === null ? null : parseLockRecord(JSON.parse(recordJson));
}

export function writeLockRecord(deps, record) {
  return deps.secureStore.setItem(RECORD_KEY, JSON.stringify(parseLockRecord(record)));
}

/** The marker is written last, so an interruption cannot activate the record of an earlier installation. */
export async function createLockRecord(deps, record) {
  await writeLockRecord(deps, record);
  try {
    await deps.files.writeBytes(getMarkerUri(deps), Uint8Array.of(1));
  } catch (error) {
    // A full disk can leave an empty marker, which would activate a lock that was reported as not set.
    await deps.secureStore.deleteItem(RECORD_KEY);
    throw error;
  }
}

export async function deleteLockRecord(deps) {
  await deps.files.remove(getMarkerUri(deps));
  await deleteOrphanedItem(deps);
}
