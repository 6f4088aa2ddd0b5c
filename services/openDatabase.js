// Builds deps on one database file.
import { createMediaState, purgeDeletedFiles } from './attachments/mediaFiles';
import { createDatabase } from './database/database';
import { MIGRATIONS, migrateDatabase } from './database/migrations';
import { getDeviceState } from './settings';

/** Opens and migrates databaseName. On failure the connection is closed and the file is left as it was. */
export async function openDatabase(adapters, databaseName, migrations = MIGRATIONS) {
  const database = createDatabase(await adapters.sqlite.openConnection(databaseName));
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
