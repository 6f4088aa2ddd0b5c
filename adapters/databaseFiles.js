// File operations on closed databases, as methods of the sqlite adapter. They also work under Node.
import { DATABASE_NAME } from '../constants/storage';
import { joinUri } from '../utils/paths';

// The main file is last, so that an interrupted operation can be repeated while hasDatabase is true.
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];

export function createDatabaseFileMethods(files, directoryUri) {
  const getUri = (databaseName, suffix = '') => joinUri(directoryUri, databaseName + suffix);
  const hasFile = async (uri) => (await files.getSize(uri)) !== null;

  return {
    hasDatabase: (databaseName) => hasFile(getUri(databaseName)),

    async renameDatabase(sourceName, targetName) {
      for (const suffix of FILE_SUFFIXES) {
        const sourceUri = getUri(sourceName, suffix);
        if (await hasFile(sourceUri)) await files.move(sourceUri, getUri(targetName, suffix));
      }
    },

    async deleteDatabase(databaseName) {
      for (const suffix of FILE_SUFFIXES) await files.remove(getUri(databaseName, suffix));
    },

    /** Resolves to the URIs of the app's database and, if it has one, its write-ahead log. */
    async listDatabaseFiles() {
      const uris = [getUri(DATABASE_NAME), getUri(DATABASE_NAME, '-wal')];
      const existenceFlags = await Promise.all(uris.map(hasFile));
      return uris.filter((_, index) => existenceFlags[index]);
    },
  };
}
