// Camera and gallery. A picked image is `{ uri, capturedDate, isOversized }`, a temporary file that the caller removes.
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { MAX_GALLERY_SELECTION_COUNT } from '../constants/limits';
import { PermissionDeniedError } from '../utils/errors';
import { parseExifDate } from '../utils/exif';
import { translateLauncherError } from './launcherErrors';

// Above this, a decoded image takes more than 80 MB.
const MAX_FULL_DECODE_PIXEL_COUNT = 20_000_000;
const CAMERA_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const GALLERY_OPTIONS = {
  ...CAMERA_OPTIONS,
  exif: true,
  allowsMultipleSelection: true,
  selectionLimit: MAX_GALLERY_SELECTION_COUNT,
};

function toPickedImages(result) {
  return (result?.assets ?? []).map(({ uri, exif, width, height }) => ({
    uri,
    capturedDate: parseExifDate(exif?.DateTimeOriginal),
    isOversized: width * height > MAX_FULL_DECODE_PIXEL_COUNT,
  }));
}

function listPickerFiles() {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** Deletes the originals, with their GPS tags, that an earlier process left. A failure does not prevent a launch. */
function deleteStaleFiles(processStartTimeMs) {
  try {
    for (const file of listPickerFiles()) if (file.lastModified < processStartTimeMs) file.delete();
  } catch (error) {
    console.warn('Deleting stale picker files failed', error);
  }
}

async function launchPicker(launch, permission) {
  try {
    return toPickedImages(await launch());
  } catch (error) {
    if (/permission/i.test(`${error.code} ${error.message}`)) throw new PermissionDeniedError(permission, error);
    throw translateLauncherError(error);
  }
}

/** The pixel count of such a file is unknown, so it counts as oversized. */
function findCapturedImages(launchTimeMs) {
  return listPickerFiles()
    .filter((file) => file.size > 0 && file.lastModified >= launchTimeMs)
    .sort((left, right) => right.lastModified - left.lastModified)
    .slice(0, 1)
    .map(({ uri }) => ({ uri, capturedDate: null, isOversized: true }));
}

export default function createImagePickerAdapter() {
  const processStartTimeMs = Date.now();
  return {
    /**
     * Resolves to the picked images, or to an empty array on cancel.
     * @param source `camera` or `gallery`. The system gallery needs no permission.
     * @throws {PermissionDeniedError}
     */
    async pickImages(source) {
      // recoverImages may need these files until a picker opens again.
      deleteStaleFiles(processStartTimeMs);
      if (source === 'gallery')
        return launchPicker(() => ImagePicker.launchImageLibraryAsync(GALLERY_OPTIONS), 'photos');
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) throw new PermissionDeniedError('camera');
      return launchPicker(() => ImagePicker.launchCameraAsync(CAMERA_OPTIONS), 'camera');
    },

    /** Resolves to the result of the launch at launchTimeMs, during which Android killed the app. */
    async recoverImages(launchTimeMs) {
      const result = await ImagePicker.getPendingResultAsync();
      return result?.assets || result?.canceled ? toPickedImages(result) : findCapturedImages(launchTimeMs);
    },
  };
}
