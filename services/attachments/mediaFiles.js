// Locates media files and deletes the ones whose rows are gone.
import sql from 'sql-template-tag';
import { createTaskQueue, yieldToEventLoop } from '../../utils/async';
import { joinUri } from '../../utils/paths';
import { buildValueList } from '../database/queries';

const DELETION_BATCH_SIZE = 100;

// Each restore extracts into a new directory whose name has this prefix.
export const RESTORED_MEDIA_PREFIX = 'media-';

/** Returns the `media` member of deps. A restore assigns directoryName after its commit. */
export function createMediaState(directoryName) {
  return {
    directoryName,
    deletionPauseCount: 0,
    enqueueDeletion: createTaskQueue(),
    enqueueBackupTask: createTaskQueue(),
  };
}

/** Returns the URI of mediaPath, the `path` or `thumbnailPath` of an attachment. */
export function getMediaUri(deps, mediaPath) {
  return joinUri(deps.files.documentDirectoryUri, `${deps.media.directoryName}/${mediaPath}`);
}

async function deleteFileBatch(deps, paths) {
  const results = await Promise.allSettled(
    paths.map((path) => deps.files.remove(joinUri(deps.files.documentDirectoryUri, path))),
  );
  const deletedPaths = paths.filter((_, index) => results[index].status === 'fulfilled');
  await deps.database.runExclusive((handle) =>
    handle.run(sql`DELETE FROM pendingFileDeletions WHERE path IN ${buildValueList(deletedPaths)}`),
  );
}

/**
 * Deletes the files in pendingFileDeletions. It runs after a commit and so never rejects: a path that fails stays
 * queued for the next call.
 */
export function purgeDeletedFiles(deps) {
  return deps.media.enqueueDeletion(async () => {
    try {
      const paths = await deps.database.getJson(sql`SELECT json_group_array(path) FROM pendingFileDeletions`);
      while (paths.length > 0 && deps.media.deletionPauseCount === 0) {
        await deleteFileBatch(deps, paths.splice(0, DELETION_BATCH_SIZE));
        if (paths.length > 0) await yieldToEventLoop();
      }
    } catch (error) {
      console.warn('purgeDeletedFiles failed and will run again after the next commit', error);
    }
  });
}

/** Runs callback while no media file is deleted, then deletes the files that were queued meanwhile. */
export async function runWithFileDeletionPaused(deps, callback) {
  deps.media.deletionPauseCount += 1;
  try {
    await deps.media.enqueueDeletion(yieldToEventLoop);
    return await callback();
  } finally {
    deps.media.deletionPauseCount -= 1;
    await purgeDeletedFiles(deps);
  }
}
