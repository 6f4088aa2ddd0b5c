// Transactions and consistent reads. A callback never awaits a dialog, a picker or a notification.
import sql from 'sql-template-tag';

// The device state that holds the time of the oldest change that no backup contains.
export const FIRST_CHANGE_KEY = 'firstChangeAt';

/** Runs callback between BEGIN and COMMIT on handle, and rolls back if it rejects. */
export async function runAtomically(handle, callback) {
  await handle.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await handle.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; a second ROLLBACK would replace the original error.
    if (await handle.isInTransaction()) await handle.executeScript('ROLLBACK');
    throw error;
  }
}

/** Runs callback(deps) as one queue entry, so that its reads see one state of the database. It must not write. */
export function readSnapshot(deps, callback) {
  return deps.database.runExclusive((database) => callback({ ...deps, database }));
}

async function commitTransaction(deps, callback, onCommit) {
  if (deps.database.isExclusive) throw new Error('A transaction cannot start inside readSnapshot');
  const result = await deps.database.runExclusive((database) =>
    runAtomically(database, () => callback({ ...deps, database, isInTransaction: true })),
  );
  onCommit?.();
  await deps.database.runCommitHooks();
  return result;
}

async function runWithChangeTracking(deps, callback) {
  const initialChangeCount = await deps.database.getValue(sql`SELECT total_changes()`);
  const result = await callback(deps);
  await deps.database.run(sql`
    INSERT INTO deviceState (key, value) SELECT ${FIRST_CHANGE_KEY}, ${JSON.stringify(deps.clock.getCurrentTime())}
    WHERE total_changes() > ${initialChangeCount} ON CONFLICT (key) DO NOTHING`);
  return result;
}

/**
 * Runs callback(deps) in one transaction and notifies subscribers after the commit.
 * A service that is called with the deps passed to callback joins the transaction.
 */
export async function runTransaction(deps, callback) {
  if (deps.isInTransaction) return callback(deps);
  return commitTransaction(
    deps,
    (deps) => runWithChangeTracking(deps, callback),
    () => deps.database.notifySubscribers({ isCommit: true }),
  );
}

/** Like runTransaction, for writes to device tables, which notify no subscriber. */
export async function runDeviceTransaction(deps, callback) {
  return deps.isInTransaction ? callback(deps) : commitTransaction(deps, callback);
}
