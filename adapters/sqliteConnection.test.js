import path from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import nodeSqlite from 'node-sqlite3-wasm';
import createNodeSqlite from '../dev/node/nodeSqlite';
import { createTemporaryDirectory } from '../tests/support/testDeps';
import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** As in expo-sqlite, foreign keys start off and finalizeAsync rejects after a failed step. */
function mockExpoDatabase() {
  const database = new nodeSqlite.Database();
  database.exec('PRAGMA foreign_keys = OFF');
  const expoDatabase = {
    execAsync: async (script) => database.exec(script),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => database.close(),
    prepareAsync: jest.fn(async (source) => {
      let rows;
      return {
        async executeAsync(parameters) {
          rows = database.all(source, parameters);
          return { ...database.get('SELECT changes() AS changes'), getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (!rows) throw new Error('Error finalizing statement');
        },
      };
    }),
  };
  openDatabaseAsync.mockResolvedValue(expoDatabase);
  return expoDatabase;
}

describe.each([
  ['device adapter', () => mockExpoDatabase() && openSqliteConnection('test.db')],
  ['Node stand-in', () => createNodeSqlite(path.join(createTemporaryDirectory(), 'test.db')).openConnection()],
])('the connection of the %s', (_, openConnection) => {
  let connection;

  beforeEach(async () => {
    connection = await openConnection();
    await connection.executeScript(
      'CREATE TABLE parents (id INTEGER PRIMARY KEY, name TEXT) STRICT; CREATE TABLE children (parentId INTEGER REFERENCES parents)',
    );
  });

  afterEach(() => connection.close());

  it('round-trips large integers and Tamil text', async () => {
    expect(await connection.run('INSERT INTO parents VALUES (?, ?)', [2 ** 40, 'மணல்'])).toEqual({ changes: 1 });
    expect(await connection.getAll('SELECT * FROM parents', [])).toEqual([{ id: 2 ** 40, name: 'மணல்' }]);
  });

  it('enforces foreign keys and reports the original error', async () => {
    await expect(connection.run('INSERT INTO children VALUES (?)', [1])).rejects.toThrow('FOREIGN KEY');
  });

  it('reports whether a transaction is open', async () => {
    await connection.executeScript('BEGIN IMMEDIATE');
    expect(await connection.isInTransaction()).toBe(true);
    await connection.executeScript('ROLLBACK');
    expect(await connection.isInTransaction()).toBe(false);
  });
});

it('opens its own connection and prepares again after a released object', async () => {
  mockExpoDatabase().prepareAsync.mockRejectedValueOnce(new Error('shared object that was already released'));
  const connection = await openSqliteConnection('test.db');
  expect(await connection.getAll('SELECT 1 AS value', [])).toEqual([{ value: 1 }]);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('test.db', { useNewConnection: true });
  await connection.close();
});
