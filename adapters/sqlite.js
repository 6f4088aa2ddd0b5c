// The database file on the phone.
import { File, Paths } from 'expo-file-system';
import { openSqliteConnection } from './sqliteConnection';

const DATABASE_NAME = 'plinthbook.db';

export default function createSqliteAdapter() {
  return {
    openConnection: () => openSqliteConnection(DATABASE_NAME),

    /** Resolves to the URIs of the closed database and, if it has one, its write-ahead log. */
    listDatabaseFiles: async () =>
      [DATABASE_NAME, `${DATABASE_NAME}-wal`]
        .map((fileName) => new File(Paths.document, 'SQLite', fileName))
        .filter((file) => file.exists)
        .map((file) => file.uri),
  };
}
