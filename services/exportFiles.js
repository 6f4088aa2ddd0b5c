// Temporary files for the share sheet. The receiving app may read one later, so they are deleted on the next launch.
import { PICKED_FILE_DIRECTORY } from '../constants/storage';
import { AppError } from '../utils/errors';
import { buildFileName, joinUri } from '../utils/paths';
import { getMediaUri } from './attachments/mediaFiles';
import { createId } from './database/records';

const EXPORT_DIRECTORY = 'exports';
// Where the Expo modules write. ImagePicker is absent, because a draft may still recover a photo from it.
const MODULE_DIRECTORIES = [PICKED_FILE_DIRECTORY, 'ImageManipulator', 'Print', 'Audio', 'ExpoAudio'];

const clearedDirectoriesByFiles = new WeakMap();

/** Returns an unused URI whose last segment is fileName. */
export function createExportUri(deps, fileName) {
  return joinUri(deps.files.cacheDirectoryUri, `${EXPORT_DIRECTORY}/${createId()}/${fileName}`);
}

/** Opens the share sheet with a copy of the attachment's file, named after title. */
export async function shareAttachment(deps, { path, mimeType }, title) {
  const sourceUri = getMediaUri(deps, path);
  if ((await deps.files.getSize(sourceUri)) === null) {
    throw new AppError(`${sourceUri} does not exist`, { userMessage: 'This file is no longer on the phone.' });
  }
  const exportUri = createExportUri(deps, buildFileName(title, path.split('.').at(-1)));
  await deps.files.copy(sourceUri, exportUri);
  await deps.sharing.shareFile(exportUri, { mimeType });
}

/** Android mounts the app again when it recreates the activity, while this process's files may still be in use. */
async function deleteOncePerProcess({ files }, directoryName) {
  const clearedDirectories = clearedDirectoriesByFiles.get(files) ?? new Set();
  if (clearedDirectories.has(directoryName)) return;
  clearedDirectoriesByFiles.set(files, clearedDirectories.add(directoryName));
  await files.remove(joinUri(files.cacheDirectoryUri, directoryName));
}

export function deleteExportFiles(deps) {
  return deleteOncePerProcess(deps, EXPORT_DIRECTORY);
}

/** Deletes the picked, rendered, printed and recorded files that remain if the process ends during an import. */
export function deletePickedFiles(deps) {
  return Promise.all(MODULE_DIRECTORIES.map((directoryName) => deleteOncePerProcess(deps, directoryName)));
}
