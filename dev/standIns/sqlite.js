// The browser build of expo-sqlite, which keeps the database in the origin private file system.
import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from '../../adapters/sqliteConnection';
import { AppError } from '../../utils/errors';
import { joinUri } from '../../utils/paths';
import { assertDiskNotFull } from './deviceStore';
import { files } from './files';

const DATABASE_NAME = 'plinthbook.db';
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

export const sqlite = {
  async openConnection() {
    await acquireTabLock();
    const connection = await openSqliteConnection(DATABASE_NAME);
    return {
      ...connection,
      async run(source, parameters) {
        assertDiskNotFull();
        return connection.run(source, parameters);
      },
    };
  },

  async listDatabaseFiles() {
    const uri = joinUri(files.cacheDirectoryUri, DATABASE_NAME);
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    try {
      await files.writeBytes(uri, await database.serializeAsync());
    } finally {
      await database.closeAsync();
    }
    return [uri];
  },
};
