// Opens a zip as a backup, and checks everything that its directory and manifest can show.
import { MAX_BACKUP_ENTRY_COUNT } from '../../../constants/limits';
import { sumBy } from '../../../utils/collections';
import { MANIFEST_PATH, MEDIA_PATH_PREFIX, TABLE_PATH_PREFIX, TABLE_PATH_SUFFIX } from '../constants';
import { InvalidBackupError, assertCountMatches } from './backupErrors';
import { readManifest } from './manifest';
import { readZipEntry, readZipFile } from './zipFiles';

// Directory entries, and what macOS and Windows add to a directory that is zipped again.
const IGNORED_PATH_PATTERN = /(^|\/)(__MACOSX\/.*|\.[^/]*|Thumbs\.db|desktop\.ini|)$/i;

/** Windows PowerShell writes backslashes as separators. */
function getEntryPath(entry) {
  return entry.filename.replaceAll('\\', '/');
}

/** Resolves to `{ path, byteCount, entry }` of each file. Only possible manifests and tables retain their entry. */
async function listFiles(visitEntries) {
  const filesByPath = new Map();
  await visitEntries((entry) => {
    const path = getEntryPath(entry);
    if (IGNORED_PATH_PATTERN.test(path)) return;
    if (filesByPath.has(path)) throw new InvalidBackupError('corrupt', `The zip has two entries named ${path}`);
    if (filesByPath.size === MAX_BACKUP_ENTRY_COUNT) {
      throw new InvalidBackupError('tooManyEntries', `The zip has more than ${MAX_BACKUP_ENTRY_COUNT} entries`);
    }
    const isRetained = path.endsWith(MANIFEST_PATH) || path.endsWith(TABLE_PATH_SUFFIX);
    filesByPath.set(path, { path, byteCount: entry.uncompressedSize, entry: isRetained ? entry : null });
  });
  return [...filesByPath.values()];
}

function findManifestFile(files) {
  const manifestFiles = files.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestFiles.length === 1) return manifestFiles[0];
  const hasBackups = manifestFiles.length > 1 && files.some(({ path }) => path.endsWith(TABLE_PATH_SUFFIX));
  throw new InvalidBackupError(
    hasBackups ? 'multipleBackups' : 'foreignZip',
    `The zip must have one ${MANIFEST_PATH}, found ${manifestFiles.length}`,
  );
}

async function readArchive(deps, visitEntries) {
  const files = await listFiles(visitEntries);
  const manifestFile = findManifestFile(files);
  const manifest = await readManifest(manifestFile.entry, deps.migrations.length);

  const rootPrefix = manifestFile.path.slice(0, -MANIFEST_PATH.length);
  const tablePrefix = rootPrefix + TABLE_PATH_PREFIX;
  const mediaPrefix = rootPrefix + MEDIA_PATH_PREFIX;
  const tableFiles = files.filter(({ path }) => path.startsWith(tablePrefix) && path.endsWith(TABLE_PATH_SUFFIX));
  const mediaFiles = files.filter(({ path }) => path.startsWith(mediaPrefix));
  assertCountMatches('mediaFileCount', mediaFiles.length, manifest.mediaFileCount);
  const mediaPaths = new Set(mediaFiles.map(({ path }) => path.slice(mediaPrefix.length)));

  return {
    manifest,
    tableEntries: new Map(
      tableFiles.map(({ path, entry }) => [path.slice(tablePrefix.length, -TABLE_PATH_SUFFIX.length), entry]),
    ),
    tableByteCount: sumBy(tableFiles, 'byteCount'),
    mediaPaths,
    mediaByteCount: sumBy(mediaFiles, 'byteCount'),

    /** Awaits visitEntry(entry, mediaPath) for each media file. */
    visitMediaEntries: (visitEntry) =>
      visitEntries(async (entry) => {
        const path = getEntryPath(entry);
        const mediaPath = path.slice(mediaPrefix.length);
        if (path.startsWith(mediaPrefix) && mediaPaths.has(mediaPath)) await visitEntry(entry, mediaPath);
      }),
  };
}

/**
 * Resolves to the result of callback(archive), and closes the file.
 * @throws {InvalidBackupError} If the file at uri is not a backup that deps.migrations can restore.
 */
export function openBackupArchive(deps, uri, callback) {
  return readZipFile(deps, uri, async (visitEntries) => callback(await readArchive(deps, visitEntries)));
}

/** @throws {InvalidBackupError} If entry does not match its CRC-32. */
export function verifyEntry(entry, progress) {
  return readZipEntry(entry, (bytes) => progress.advancePhase(bytes.length));
}
