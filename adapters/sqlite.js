// The database files on the phone.
import { DATABASE_NAME } from '../constants/storage';
import { joinUri } from '../utils/paths';
import { createDatabaseFileMethods } from './databaseFiles';
import createFilesAdapter from './files';
import { openSqliteConnection } from './sqliteConnection';

export default function createSqliteAdapter() {
  const files = createFilesAdapter();
  return {
    openConnection: (databaseName = DATABASE_NAME) => openSqliteConnection(databaseName),
    ...createDatabaseFileMethods(files, joinUri(files.documentDirectoryUri, 'SQLite')),
  };
}
