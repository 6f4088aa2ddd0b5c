// Camera and gallery. A picked image is `{ uri, capturedDate }`, a temporary file that the caller removes.
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { MAX_GALLERY_SELECTION_COUNT } from '../constants/limits';
import { PermissionDeniedError } from '../utils/errors';
import { parseExifDate } from '../utils/exif';
import { translateLauncherError } from './launcherErrors';

const CAMERA_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const GALLERY_OPTIONS = {
  ...CAMERA_OPTIONS,
  exif: true,
  allowsMultipleSelection: true,
  selectionLimit: MAX_GALLERY_SELECTION_COUNT,
};

function toPickedImages(result) {
  return (result?.assets ?? []).map(({ uri, exif }) => ({ uri, capturedDate: parseExifDate(exif?.DateTimeOriginal) }));
}

async function launchPicker(launch, permission) {
  try {
    return toPickedImages(await launch());
  } catch (error) {
    if (/permission/i.test(`${error.code} ${error.message}`)) throw new PermissionDeniedError(permission, error);
    throw translateLauncherError(error);
  }
}

function findCapturedImages(launchTimeMs) {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File && entry.size > 0 && entry.lastModified >= launchTimeMs)
    .sort((left, right) => right.lastModified - left.lastModified)
    .slice(0, 1)
    .map(({ uri }) => ({ uri, capturedDate: null }));
}

export default function createImagePickerAdapter() {
  return {
    /**
     * Resolves to the picked images, or to an empty array on cancel.
     * @param source `camera` or `gallery`. The system gallery needs no permission.
     * @throws {PermissionDeniedError}
     */
    async pickImages(source) {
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
