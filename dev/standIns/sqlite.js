// The browser build of expo-sqlite, which keeps the database in the origin private file system.
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from '../../adapters/sqliteConnection';
import { DATABASE_NAME } from '../../constants/storage';
import { AppError } from '../../utils/errors';
import { joinUri } from '../../utils/paths';
import { assertDiskNotFull } from './deviceStore';
import { files } from './files';

const FILE_NAMES_KEY = 'databaseFileNames';
const TAB_LOCK_TIMEOUT_MS = 3000;

let hasTabLock = false;

/** Only one tab can hold the database file. The lock is held until the tab closes. */
async function acquireTabLock() {
  hasTabLock ||= await new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve(true));
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, holdLock)
      .catch((cause) =>
        reject(
          new AppError(`Another tab holds ${DATABASE_NAME}`, {
            userMessage: 'Plinthbook is open in another tab. Close that tab and try again.',
            cause,
          }),
        ),
      );
  });
}

/** The browser build cannot rename a file, so a map from database name to file name stands in for the directory. */
function readFileNames() {
  return JSON.parse(localStorage.getItem(FILE_NAMES_KEY)) ?? { [DATABASE_NAME]: DATABASE_NAME };
}

function updateFileNames(changes) {
  localStorage.setItem(FILE_NAMES_KEY, JSON.stringify({ ...readFileNames(), ...changes }));
}

function resolveFileName(databaseName) {
  if (!readFileNames()[databaseName]) updateFileNames({ [databaseName]: `${crypto.randomUUID()}.db` });
  return readFileNames()[databaseName];
}

export const sqlite = {
  async openConnection(databaseName = DATABASE_NAME) {
    await acquireTabLock();
    const connection = await openSqliteConnection(resolveFileName(databaseName));
    return {
      ...connection,
      async run(source, parameters) {
        assertDiskNotFull();
        return connection.run(source, parameters);
      },
    };
  },

  async hasDatabase(databaseName) {
    await acquireTabLock();
    return databaseName in readFileNames();
  },

  async renameDatabase(sourceName, targetName) {
    updateFileNames({ [targetName]: readFileNames()[sourceName], [sourceName]: undefined });
  },

  async deleteDatabase(databaseName) {
    if (await sqlite.hasDatabase(databaseName)) await deleteDatabaseAsync(resolveFileName(databaseName));
    updateFileNames({ [databaseName]: undefined });
  },

  async listDatabaseFiles() {
    const uri = joinUri(files.cacheDirectoryUri, DATABASE_NAME);
    const database = await openDatabaseAsync(resolveFileName(DATABASE_NAME), { useNewConnection: true });
    try {
      await files.writeBytes(uri, await database.serializeAsync());
    } finally {
      await database.closeAsync();
    }
    return [uri];
  },
};
