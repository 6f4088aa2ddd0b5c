// Serializes all access to the one SQLite connection and publishes commits.
import { createEmitter, createTaskQueue } from '../../utils/async';

const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

/** Converts value to a type that every platform binds alike. iOS truncates a string at U+0000. */
export function toBindValue(value) {
  if (typeof value === 'string') return value.includes('\0') ? value.replaceAll('\0', '') : value;
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function convertBooleanColumns(rows) {
  const columnNames = Object.keys(rows[0] ?? {}).filter((columnName) => BOOLEAN_COLUMN_PATTERN.test(columnName));
  for (const columnName of columnNames) {
    for (const row of rows) row[columnName] = Boolean(row[columnName]);
  }
  return rows;
}

/** Each method takes a query built with the `sql` template tag. Columns named `is…` or `has…` are read as booleans. */
function createReadMethods(connection, schedule) {
  const getAll = async (query) =>
    convertBooleanColumns(await schedule(() => connection.getAll(query.sql, query.values.map(toBindValue))));
  const getFirst = async (query) => (await getAll(query))[0] ?? null;
  const getValue = async (query) => Object.values((await getFirst(query)) ?? {})[0] ?? null;
  const getJson = async (query) => JSON.parse(await getValue(query));
  return { getAll, getFirst, getValue, getJson };
}

/**
 * Returns the `database` member of deps. It can only read; write methods exist on the handle that runExclusive passes.
 * @param connection The result of `sqlite.openConnection()`.
 */
export function createDatabase(connection) {
  const enqueue = createTaskQueue();
  const changeEmitter = createEmitter();
  const commitHooks = [];
  let commitCount = 0;

  function notifySubscribers(change) {
    if (change.isCommit) commitCount += 1;
    changeEmitter.emit(change);
  }

  /** Runs callback(handle) as one queue entry. A nested runExclusive on the handle joins that entry. */
  function runExclusive(callback) {
    return enqueue(async () => {
      let isActive = true;
      const runNow = async (task) => {
        if (!isActive) throw new Error('The database handle was used after its queue entry finished');
        return task();
      };
      const handle = {
        ...createReadMethods(connection, runNow),
        isExclusive: true,
        run: (query) => runNow(() => connection.run(query.sql, query.values.map(toBindValue))),
        executeScript: (script) => runNow(() => connection.executeScript(script)),
        isInTransaction: () => runNow(() => connection.isInTransaction()),
        runExclusive: (nestedCallback) => runNow(() => nestedCallback(handle)),
      };
      try {
        return await callback(handle);
      } finally {
        isActive = false;
      }
    });
  }

  return {
    ...createReadMethods(connection, enqueue),
    isExclusive: false,
    runExclusive,
    subscribe: changeEmitter.subscribe,
    notifySubscribers,
    /** Returns the number of commits that were published since the database was opened. */
    getCommitCount: () => commitCount,
    addCommitHook: (hook) => commitHooks.push(hook),
    runCommitHooks: () => Promise.all(commitHooks.map((hook) => hook())),
    close: () => enqueue(() => connection.close()),
  };
}
