// One expo-sqlite connection. It also works in a browser.
import { openDatabaseAsync } from 'expo-sqlite';
import { retainDuring } from './nativeObjects';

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

async function executeStatement(database, source, parameters, readResult) {
  const statement = await prepareStatement(database, source);
  return retainDuring([statement], async () => {
    try {
      return await readResult(await statement.executeAsync(parameters));
    } finally {
      // finalizeAsync only repeats the error of a failed step, with less detail.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  });
}

export async function openSqliteConnection(databaseName) {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return {
    executeScript: (script) => database.execAsync(script),
    run: (source, parameters) => executeStatement(database, source, parameters, ({ changes }) => ({ changes })),
    getAll: (source, parameters) => executeStatement(database, source, parameters, (result) => result.getAllAsync()),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
