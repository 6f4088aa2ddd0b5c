// Replaces all records and media with those of a backup, or changes nothing.
import sql from 'sql-template-tag';
import { RESTORED_MEDIA_PREFIX } from '../../../services/attachments/mediaFiles';
import { MIGRATIONS, runSchemaTransaction } from '../../../services/database/migrations';
import { createId } from '../../../services/database/records';
import { runDeviceTransaction } from '../../../services/database/transactions';
import { replaceDatabase } from '../../../services/databaseReplacement';
import { assertFreeSpace } from '../../../utils/freeSpace';
import { joinUri } from '../../../utils/paths';
import { openBackupArchive, verifyEntry } from './backupArchive';
import { InvalidBackupError } from './backupErrors';
import { recordBackup } from './backupStatus';
import { runBackupTask } from './backupTask';
import { rebuildDatabase } from './rebuildDatabase';
import { extractZipEntry } from './zipFiles';

// The rows and their indexes are written twice: to the write-ahead log, and then to the database file.
const DATABASE_BYTES_PER_TABLE_BYTE = 3;
const CONSTRAINT_ERROR_PATTERN = /constraint failed|cannot store|datatype mismatch|foreign_key_check failed/;
const PATH_CONSTRAINT_PATTERN = /CHECK constraint failed: (path|thumbnailPath) /;

function translateConstraintError(error) {
  if (!CONSTRAINT_ERROR_PATTERN.test(error.message)) return error;
  const reason = PATH_CONSTRAINT_PATTERN.test(error.message) ? 'unsafePath' : 'corrupt';
  return new InvalidBackupError(reason, `A row of the backup violates the schema: ${error.message}`, error);
}

async function assertArchiveFits(deps, { mediaByteCount, tableByteCount }) {
  const requiredByteCount = mediaByteCount + tableByteCount * DATABASE_BYTES_PER_TABLE_BYTE;
  assertFreeSpace(await deps.files.getFreeByteCount(), requiredByteCount);
}

function queueDirectoryDeletion(deps, directoryName) {
  return runDeviceTransaction(deps, (deps) =>
    deps.database.run(sql`INSERT INTO pendingFileDeletions (path) VALUES (${directoryName})`),
  );
}

function extractMedia(deps, archive, directoryName, progress) {
  progress.startPhase('Restoring pictures and files', archive.mediaByteCount);
  const directoryUri = joinUri(deps.files.documentDirectoryUri, directoryName);
  return archive.visitMediaEntries((entry, mediaPath) =>
    extractZipEntry(deps, entry, joinUri(directoryUri, mediaPath), progress.advancePhase),
  );
}

/** One commit switches the rows, the media directory, and which of the two directories is queued for deletion. */
function commitArchive(deps, archive, directoryName, progress) {
  async function writeChanges(deps) {
    await deps.database.run(sql`DELETE FROM pendingFileDeletions WHERE path = ${directoryName}`);
    if (deps.media.directoryName !== null) await queueDirectoryDeletion(deps, deps.media.directoryName);
    const counts = await rebuildDatabase(deps, archive, directoryName, progress);
    await recordBackup(deps, archive.manifest, { hasLaterChanges: false });
    return counts;
  }

  function publishCommit() {
    deps.media.directoryName = directoryName;
    deps.database.notifySubscribers({ isCommit: true, isRestore: true });
  }

  return deps.database
    .runExclusive((database) =>
      runSchemaTransaction(database, () => writeChanges({ ...deps, database, isInTransaction: true }), publishCommit),
    )
    .catch((error) => Promise.reject(translateConstraintError(error)));
}

/**
 * Resolves to the manifest of the backup at uri, without reading its rows or media. deps needs no open database.
 * @throws {AppError} If the file is not a backup that this app can restore, or the phone has no room for it.
 */
export function inspectBackup(deps, { uri }) {
  return openBackupArchive({ migrations: MIGRATIONS, ...deps }, uri, async (archive) => {
    await assertArchiveFits(deps, archive);
    return archive.manifest;
  });
}

/**
 * Restores the backup at options.uri and leaves that file in place.
 * @param options `{ uri, reportProgress, signal }`.
 * @returns `{ manifest, counts }`, where counts holds the number of restored rows by table name.
 * @throws {InvalidBackupError} If the file is not an intact backup that this app can restore.
 */
export function restoreBackup(deps, { uri, ...options }) {
  return runBackupTask(deps, { ...options, phaseCount: 3 }, (progress) =>
    openBackupArchive(deps, uri, async (archive) => {
      await assertArchiveFits(deps, archive);
      progress.startPhase('Checking the backup', archive.tableByteCount);
      for (const entry of archive.tableEntries.values()) await verifyEntry(entry, progress);

      const directoryName = RESTORED_MEDIA_PREFIX + createId();
      await queueDirectoryDeletion(deps, directoryName);
      await extractMedia(deps, archive, directoryName, progress);
      return { manifest: archive.manifest, counts: await commitArchive(deps, archive, directoryName, progress) };
    }),
  );
}

/** Like restoreBackup, when the database cannot be opened. Its files and its media are kept. */
export function recoverFromBackup(adapters, options) {
  return replaceDatabase(adapters, (deps) => {
    // A new database names the initial media directory, which here belongs to the old one.
    deps.media.directoryName = null;
    return restoreBackup(deps, options);
  });
}
