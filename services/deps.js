// Builds `deps`, the first argument of every service, from the adapters.
import { createMediaState, purgeDeletedFiles } from './attachments/mediaFiles';
import { createDatabase } from './database/database';
import { MIGRATIONS, migrateDatabase } from './database/migrations';
import { getDeviceState } from './settings';

const depsPromises = new WeakMap();

/** Opens and migrates the database. On failure the connection is closed and the file is left as it was. */
export async function openDeps(adapters, migrations = MIGRATIONS) {
  const database = createDatabase(await adapters.sqlite.openConnection());
  try {
    await migrateDatabase(database, migrations);
    const media = createMediaState(await getDeviceState({ database }, 'mediaDirectory'));
    const deps = { ...adapters, database, migrations, media };
    database.addCommitHook(() => purgeDeletedFiles(deps));
    await purgeDeletedFiles(deps);
    return deps;
  } catch (error) {
    await database.close();
    throw error;
  }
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
