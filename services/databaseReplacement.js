// Replaces a database that cannot be opened. The old file is renamed and kept, and its media directory is not touched.
import { DATABASE_NAME } from '../constants/storage';
import { joinUri } from '../utils/paths';
import { RESTORED_MEDIA_PREFIX } from './attachments/mediaFiles';
import { openDatabase } from './openDatabase';

// Renaming the staging database to REPLACEMENT_NAME is the commit point.
const STAGING_NAME = 'plinthbook-staging.db';
const REPLACEMENT_NAME = 'plinthbook-replacement.db';

async function findUnusedRetainedName(sqlite) {
  for (let index = 1; ; index += 1) {
    const databaseName = `plinthbook-retained-${index}.db`;
    if (!(await sqlite.hasDatabase(databaseName))) return databaseName;
  }
}

async function deleteStagingMedia(adapters) {
  const { database, files, media } = await openDatabase(adapters, STAGING_NAME);
  await database.close();
  // Until its restore commits, the staging database names the initial media directory, which it does not own.
  if (media.directoryName.startsWith(RESTORED_MEDIA_PREFIX)) {
    await files.remove(joinUri(files.documentDirectoryUri, media.directoryName));
  }
}

/** Never rejects, because a leftover must neither block the launch nor hide the error that left it. */
async function discardStagingDatabase(adapters) {
  try {
    if (!(await adapters.sqlite.hasDatabase(STAGING_NAME))) return;
    await deleteStagingMedia(adapters);
    await adapters.sqlite.deleteDatabase(STAGING_NAME);
  } catch (error) {
    console.warn('discardStagingDatabase failed and will run again on the next launch', error);
  }
}

/** Moves a committed replacement into place and discards an uncommitted one. It can resume after any of its steps. */
export async function finishDatabaseReplacement(adapters) {
  const { sqlite } = adapters;
  if (await sqlite.hasDatabase(REPLACEMENT_NAME)) {
    if (await sqlite.hasDatabase(DATABASE_NAME)) {
      await sqlite.renameDatabase(DATABASE_NAME, await findUnusedRetainedName(sqlite));
    }
    await sqlite.renameDatabase(REPLACEMENT_NAME, DATABASE_NAME);
  }
  await discardStagingDatabase(adapters);
}

/**
 * Runs populateDatabase(deps) on a new database, which the next openDeps call uses instead of the current one.
 * If it rejects, nothing changes. The current database must be closed.
 * @returns The result of populateDatabase.
 */
export async function replaceDatabase(adapters, populateDatabase) {
  const { sqlite } = adapters;
  await finishDatabaseReplacement(adapters);
  for (const databaseName of [STAGING_NAME, REPLACEMENT_NAME]) await sqlite.deleteDatabase(databaseName);
  try {
    const deps = await openDatabase(adapters, STAGING_NAME);
    const result = await populateDatabase(deps).finally(deps.database.close);
    await sqlite.renameDatabase(STAGING_NAME, REPLACEMENT_NAME);
    return result;
  } catch (error) {
    await discardStagingDatabase(adapters);
    throw error;
  }
}
