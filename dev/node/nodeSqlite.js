// SQLite for Node, on node-sqlite3-wasm.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import nodeSqlite from 'node-sqlite3-wasm';
import { createDatabaseFileMethods } from '../../adapters/databaseFiles';
import { addStatementCache } from '../../adapters/statementCache';
import createNodeFiles from './nodeFiles';

/** The library survives a killed process only in WAL mode, which needs exclusive locking and no stale lock. */
function openDatabase(databasePath) {
  fs.rmSync(`${databasePath}.lock`, { recursive: true, force: true });
  const database = new nodeSqlite.Database(databasePath);
  try {
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    const { journal_mode: journalMode } = database.get('PRAGMA journal_mode = WAL');
    if (journalMode !== 'wal') throw new Error(`journal_mode must be wal, received ${journalMode}`);
    database.exec('PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000');
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

async function prepareQuery(database, source) {
  const statement = database.prepare(source);
  return { getAll: async (parameters) => statement.all(parameters), finalize: async () => statement.finalize() };
}

export default function createNodeSqlite(databasePath) {
  const directory = path.dirname(databasePath);
  return {
    async openConnection(databaseName = path.basename(databasePath)) {
      const database = openDatabase(path.join(directory, databaseName));
      const connection = {
        executeScript: async (script) => database.exec(script),
        run: async (source, parameters) => ({ changes: database.run(source, parameters).changes }),
        isInTransaction: async () => database.inTransaction,
        close: async () => {
          if (database.isOpen) database.close();
        },
      };
      return addStatementCache(connection, (source) => prepareQuery(database, source));
    },

    ...createDatabaseFileMethods(createNodeFiles(directory), pathToFileURL(directory).href),
  };
}
