// One expo-sqlite connection. It also works in a browser.
import { openDatabaseAsync } from 'expo-sqlite';
import { retainDuring } from './nativeObjects';
import { addStatementCache } from './statementCache';

// synchronous = FULL makes each commit survive a power loss.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -32000;`;

async function prepareStatement(database, source) {
  try {
    return await database.prepareAsync(source);
  } catch (error) {
    if (!/already released/.test(error.message)) throw error;
    return database.prepareAsync(source);
  }
}

async function runStatement(database, source, parameters) {
  const statement = await prepareStatement(database, source);
  return retainDuring([statement], async () => {
    try {
      return { changes: (await statement.executeAsync(parameters)).changes };
    } finally {
      // finalizeAsync only repeats the error of a failed step, with less detail.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  });
}

/** A repeated read takes two native calls, because the column names are read only once. */
async function prepareQuery(database, source) {
  const statement = await prepareStatement(database, source);
  let columnNames;

  function toRow(values) {
    const row = {};
    for (let index = 0; index < values.length; index += 1) row[columnNames[index]] = values[index];
    return row;
  }

  async function readRows(parameters) {
    const tuples = await (await statement.executeForRawResultAsync(parameters)).getAllAsync();
    if (tuples.length > 0) columnNames ??= await statement.getColumnNamesAsync();
    return tuples.map(toRow);
  }

  return {
    getAll: (parameters) => retainDuring([statement], () => readRows(parameters)),
    finalize: () => retainDuring([statement], () => statement.finalizeAsync()),
  };
}

export async function openSqliteConnection(databaseName) {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const connection = {
    executeScript: (script) => database.execAsync(script),
    run: (source, parameters) => runStatement(database, source, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
  return addStatementCache(connection, (source) => prepareQuery(database, source));
}
