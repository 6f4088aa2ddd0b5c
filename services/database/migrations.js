// Numbered migrations, tracked in `user_version`.
import sql from 'sql-template-tag';
import { AppError } from '../../utils/errors';
import { INITIAL_SCHEMA } from './schema';
import { runAtomically } from './transactions';

// The SQL script at index n migrates the schema from version n to version n + 1.
export const MIGRATIONS = [INITIAL_SCHEMA];

function getSchemaVersion(database) {
  return database.getValue(sql`PRAGMA user_version`);
}

/** Applies the migrations from fromVersion to toVersion. Call it inside runSchemaTransaction. */
export async function applyMigrations(handle, migrations, fromVersion, toVersion = migrations.length) {
  for (const script of migrations.slice(fromVersion, toVersion)) await handle.executeScript(script);
  await handle.executeScript(`PRAGMA user_version = ${toVersion}`);
}

/**
 * Runs callback in a transaction with foreign keys off, and checks them before the commit.
 * With foreign keys on, rebuilding a table would delete all of its child rows.
 * @param onCommit Runs directly after the commit, before any other statement can fail.
 */
export async function runSchemaTransaction(handle, callback, onCommit) {
  await handle.executeScript('PRAGMA foreign_keys = OFF');
  try {
    const committedResult = await runAtomically(handle, async () => {
      const result = await callback();
      const violation = await handle.getFirst(sql`SELECT * FROM pragma_foreign_key_check LIMIT 1`);
      if (violation) {
        throw new Error(`foreign_key_check failed: a row of ${violation.table} has no parent in ${violation.parent}`);
      }
      return result;
    });
    onCommit?.();
    return committedResult;
  } finally {
    // A connection without foreign keys would skip every later cascade, so a failure is retried.
    const enableForeignKeys = () => handle.executeScript('PRAGMA foreign_keys = ON');
    await enableForeignKeys().catch(enableForeignKeys);
  }
}

/** @throws {AppError} If the schema version is above migrations.length. The database is then unchanged. */
export function migrateDatabase(database, migrations) {
  return database.runExclusive(async (handle) => {
    const version = await getSchemaVersion(handle);
    if (version > migrations.length) {
      throw new AppError(`user_version ${version} is above the supported version ${migrations.length}`, {
        userMessage: 'These records were saved by a newer Plinthbook. Update the app to open them.',
      });
    }
    if (version < migrations.length) {
      await runSchemaTransaction(handle, () => applyMigrations(handle, migrations, version));
    }
  });
}
