// Writes and verifies a backup.
import dayjs from 'dayjs';
import sql from 'sql-template-tag';
import { MAX_BACKUP_ENTRY_COUNT } from '../../../constants/limits';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { readSnapshot } from '../../../services/database/transactions';
import { createExportUri } from '../../../services/exportFiles';
import { sumBy } from '../../../utils/collections';
import { AppError } from '../../../utils/errors';
import { assertFreeSpace } from '../../../utils/freeSpace';
import { formatNumber } from '../../../utils/numbers';
import { BACKUP_FORMAT, MANIFEST_PATH, MEDIA_PATH_PREFIX, TABLE_PATH_PREFIX, TABLE_PATH_SUFFIX } from '../constants';
import { verifyEntry } from './backupArchive';
import { InvalidBackupError, assertCountMatches } from './backupErrors';
import { countTableRows, listBackupAttachments, listBackupTables, listMediaPaths } from './backupTables';
import { runBackupTask } from './backupTask';
import { sumCounts } from './manifest';
import { createTableReader } from './tableDump';
import { removeTemporaryFile } from './temporaryFiles';
import { readZipFile, writeZipFile } from './zipFiles';

/** Resolves to `{ mediaFiles, missingAttachments }`; a media file is `{ path, byteCount }`. */
async function findMediaFiles(deps, tables, progress) {
  const attachments = await listBackupAttachments(deps, tables);
  const paths = listMediaPaths(attachments);
  const mediaFiles = [];
  progress.startPhase('Finding pictures and files', paths.length);
  for (const path of paths) {
    const byteCount = await deps.files.getSize(getMediaUri(deps, path));
    if (byteCount !== null) mediaFiles.push({ path, byteCount });
    await progress.advancePhase(1);
  }
  const foundPaths = new Set(mediaFiles.map((file) => file.path));
  return { mediaFiles, missingAttachments: attachments.filter(({ path }) => !foundPaths.has(path)) };
}

function countEntries({ counts, mediaFileCount }) {
  return 1 + Object.keys(counts).length + mediaFileCount;
}

async function assertArchiveFits(deps, manifest, mediaFiles) {
  const entryCount = countEntries(manifest);
  if (entryCount > MAX_BACKUP_ENTRY_COUNT) {
    throw new AppError(`entryCount must be at most ${MAX_BACKUP_ENTRY_COUNT}, received ${entryCount}`, {
      userMessage: `A backup can hold at most ${formatNumber(MAX_BACKUP_ENTRY_COUNT)} files. Delete some photos first.`,
    });
  }
  // The database with its indexes approximates the size of its rows as JSON.
  const databaseByteCount = await deps.database.getValue(sql`
    SELECT (page_count - freelist_count) * page_size FROM pragma_page_count, pragma_freelist_count, pragma_page_size`);
  assertFreeSpace(await deps.files.getFreeByteCount(), databaseByteCount + sumBy(mediaFiles, 'byteCount'));
}

/** Writes the manifest and the tables. Needs the deps of a snapshot. */
async function writeRecords(deps, zip, progress) {
  const tables = await listBackupTables(deps);
  const { mediaFiles, missingAttachments } = await findMediaFiles(deps, tables, progress);
  const manifest = {
    format: BACKUP_FORMAT,
    version: deps.migrations.length,
    createdAt: deps.clock.getCurrentTime().toISOString(),
    counts: await countTableRows(deps, tables),
    mediaFileCount: mediaFiles.length,
    missingAttachmentCount: missingAttachments.length,
  };
  await assertArchiveFits(deps, manifest, mediaFiles);

  const manifestChunks = [new TextEncoder().encode(JSON.stringify(manifest, null, 2))];
  await zip.addChunks(MANIFEST_PATH, () => manifestChunks.shift());

  progress.startPhase('Saving records', sumCounts(manifest.counts));
  for (const table of tables) {
    const path = TABLE_PATH_PREFIX + table.name + TABLE_PATH_SUFFIX;
    await zip.addChunks(path, createTableReader(deps, table, progress.advancePhase));
  }
  return { manifest, mediaFiles, missingAttachments };
}

function writeArchive(deps, uri, progress) {
  const { getCommitCount } = deps.database;
  return writeZipFile(deps, uri, async (zip) => {
    const { mediaFiles, ...summary } = await readSnapshot(deps, async (deps) => ({
      ...(await writeRecords(deps, zip, progress)),
      commitCount: getCommitCount(),
    }));
    progress.startPhase('Saving pictures and files', sumBy(mediaFiles, 'byteCount'));
    for (const { path } of mediaFiles) {
      await zip.addFile(MEDIA_PATH_PREFIX + path, getMediaUri(deps, path), progress.advancePhase);
    }
    return summary;
  });
}

/** Reads every entry back in one pass. The reader checks each entry's name against its header, and its CRC-32. */
async function verifyArchive(deps, { uri, byteCount, manifest }, progress) {
  progress.startPhase('Checking the backup', byteCount);
  let entryCount = 0;
  async function visitEntry(entry) {
    await verifyEntry(entry, progress);
    entryCount += 1;
  }
  try {
    await readZipFile(deps, uri, (visitEntries) => visitEntries(visitEntry));
    assertCountMatches('entryCount', entryCount, countEntries(manifest));
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error;
    throw new AppError(`Verification of ${uri} failed: ${error.message}`, {
      userMessage: 'The backup did not pass its check, so it was not kept. Your records are safe. Please try again.',
      cause: error,
    });
  }
}

/**
 * Writes a verified backup to the cache directory, where it stays until the next launch at most.
 * @param options `{ reportProgress, signal }` of runLongTask.
 * @returns `{ uri, byteCount, manifest, missingAttachments, commitCount }`. missingAttachments lists the attachments
 * whose file is not on the phone; their rows are backed up.
 */
export function exportBackup(deps, options = {}) {
  return runBackupTask(deps, { ...options, phaseCount: 4 }, async (progress) => {
    const timestamp = dayjs(deps.clock.getCurrentTime()).format('YYYY-MM-DD-HHmmss');
    const uri = createExportUri(deps, `Plinthbook-backup-${timestamp}.zip`);
    try {
      const summary = await writeArchive(deps, uri, progress);
      const backup = { uri, byteCount: await deps.files.getSize(uri), ...summary };
      await verifyArchive(deps, backup, progress);
      return backup;
    } catch (error) {
      await removeTemporaryFile(deps, uri);
      throw error;
    }
  });
}
