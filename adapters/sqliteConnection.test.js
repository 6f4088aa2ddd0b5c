import path from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import nodeSqlite from 'node-sqlite3-wasm';
import createNodeSqlite from '../dev/node/nodeSqlite';
import { createTemporaryDirectory } from '../tests/support/testDeps';
import { openSqliteConnection } from './sqliteConnection';
import { MAX_STATEMENT_COUNT } from './statementCache';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** As in expo-sqlite, foreign keys start off and finalizeAsync rejects after a failed step. */
function mockExpoDatabase() {
  const database = new nodeSqlite.Database();
  database.exec('PRAGMA foreign_keys = OFF');
  const openStatements = new Set();
  const expoDatabase = {
    execAsync: async (script) => database.exec(script),
    isInTransactionAsync: async () => database.inTransaction,
    openStatements,
    async closeAsync() {
      if (openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
      database.close();
    },
    prepareAsync: jest.fn(async (source) => {
      let rows;
      const statement = {
        async executeAsync(parameters) {
          rows = null;
          rows = database.all(source, parameters);
          return database.get('SELECT changes() AS changes');
        },
        async executeForRawResultAsync(parameters) {
          await statement.executeAsync(parameters);
          return { getAllAsync: async () => rows.map(Object.values) };
        },
        getColumnNamesAsync: async () => Object.keys(rows[0]),
        async finalizeAsync() {
          openStatements.delete(statement);
          if (!rows) throw new Error('Error finalizing statement');
        },
      };
      openStatements.add(statement);
      return statement;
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

  it('repeats a query with new parameters and new rows', async () => {
    const listIds = (minId) => connection.getAll('SELECT id FROM parents WHERE id >= ?', [minId]);
    expect(await listIds(1)).toEqual([]);
    await connection.run('INSERT INTO parents (id) VALUES (1), (2)', []);
    expect(await Promise.all([listIds(1), listIds(2)])).toEqual([[{ id: 1 }, { id: 2 }], [{ id: 2 }]]);
  });

  it('repeats a query after it has failed', async () => {
    const parseJson = (text) => connection.getAll('SELECT json(?) AS value', [text]);
    expect(await parseJson('1')).toEqual([{ value: '1' }]);
    await expect(parseJson('{')).rejects.toThrow('malformed JSON');
    expect(await parseJson('2')).toEqual([{ value: '2' }]);
  });

  it('reads the current columns after a schema change and after its rollback', async () => {
    const listParents = () => connection.getAll('SELECT * FROM parents', []);
    await connection.executeScript("INSERT INTO parents VALUES (1, 'Sand'); BEGIN IMMEDIATE");
    expect(await listParents()).toEqual([{ id: 1, name: 'Sand' }]);
    await connection.run('ALTER TABLE parents RENAME COLUMN name TO title', []);
    expect(await listParents()).toEqual([{ id: 1, title: 'Sand' }]);
    await connection.executeScript('ROLLBACK');
    expect(await listParents()).toEqual([{ id: 1, name: 'Sand' }]);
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

it('keeps only the most recently used statements prepared', async () => {
  const { prepareAsync, openStatements } = mockExpoDatabase();
  const connection = await openSqliteConnection('test.db');
  for (let index = 1; index <= 2 * MAX_STATEMENT_COUNT; index += 1) {
    await connection.getAll('SELECT 0', []);
    await connection.getAll(`SELECT ${index}`, []);
  }
  expect(prepareAsync).toHaveBeenCalledTimes(2 * MAX_STATEMENT_COUNT + 1);
  expect(openStatements.size).toBe(MAX_STATEMENT_COUNT);
  await connection.close();
});
