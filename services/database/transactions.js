// Transactions and consistent reads. A callback never awaits a dialog, a picker or a notification.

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
  if (deps.isInTransaction) return callback(deps);
  if (deps.database.isExclusive) throw new Error('A transaction cannot start inside readSnapshot');
  const result = await deps.database.runExclusive((database) =>
    runAtomically(database, () => callback({ ...deps, database, isInTransaction: true })),
  );
  onCommit?.();
  await deps.database.runCommitHooks();
  return result;
}

/**
 * Runs callback(deps) in one transaction and notifies subscribers after the commit.
 * A service that is called with the deps passed to callback joins the transaction.
 */
export function runTransaction(deps, callback) {
  return commitTransaction(deps, callback, () => deps.database.notifySubscribers({ isCommit: true }));
}

/** Like runTransaction, for writes to device tables, which notify no subscriber. */
export function runDeviceTransaction(deps, callback) {
  return commitTransaction(deps, callback);
}
