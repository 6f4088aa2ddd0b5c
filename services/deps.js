// Builds `deps`, the first argument of every service, from the adapters.
import { DATABASE_NAME } from '../constants/storage';
import { finishDatabaseReplacement } from './databaseReplacement';
import { openDatabase } from './openDatabase';

const depsPromises = new WeakMap();

/** Opens and migrates the database. On failure the connection is closed and the file is left as it was. */
export async function openDeps(adapters, migrations) {
  await finishDatabaseReplacement(adapters);
  return openDatabase(adapters, DATABASE_NAME, migrations);
}

/** Resolves to the one deps object of adapters. After a failure, the next call opens the database again. */
export async function getSharedDeps(adapters) {
  if (!depsPromises.has(adapters)) depsPromises.set(adapters, openDeps(adapters));
  try {
    return await depsPromises.get(adapters);
  } catch (error) {
    depsPromises.delete(adapters);
    throw error;
  }
}
