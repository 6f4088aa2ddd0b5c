import { createDeviceFiles } from '../tests/support/deviceFiles';
import { listStoredFiles } from '../tests/support/testDeps';
import { getFileName, joinUri } from '../utils/paths';
import createSqliteAdapter from './sqlite';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));
jest.mock('expo-sqlite', () => ({}));

it('lists, renames and deletes a database together with its write-ahead log', async () => {
  const files = createDeviceFiles();
  const sqlite = createSqliteAdapter();
  const fileNames = ['plinthbook.db', 'plinthbook.db-wal'];
  for (const fileName of fileNames) {
    await files.writeBytes(joinUri(files.documentDirectoryUri, `SQLite/${fileName}`), Uint8Array.of(1));
  }
  expect((await sqlite.listDatabaseFiles()).map(getFileName)).toEqual(fileNames);

  await sqlite.renameDatabase('plinthbook.db', 'old.db');
  expect(listStoredFiles({ files })).toEqual(['SQLite/old.db', 'SQLite/old.db-wal']);
  expect([await sqlite.hasDatabase('plinthbook.db'), await sqlite.hasDatabase('old.db')]).toEqual([false, true]);

  await sqlite.deleteDatabase('old.db');
  expect(listStoredFiles({ files })).toEqual([]);
});
