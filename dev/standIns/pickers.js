// Stand-ins for the camera, gallery and file picker, on the browser's file chooser.
import { parseExifDate } from '../../utils/exif';
import { assertPermissionGranted } from './deviceStore';
import { writeTemporaryBlob } from './files';

const EXIF_SEGMENT_MAX_BYTES = 65536;

/** Resolves to describeFile(file) of each chosen file, with the URI of a temporary copy. */
async function chooseFiles({ accept, multiple }, describeFile) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    [...input.files].map(async (file) => ({
      uri: await writeTemporaryBlob(new Blob([await file.arrayBuffer()], { type: file.type })),
      ...(await describeFile(file)),
    })),
  );
}

export const imagePicker = {
  async pickImages(source) {
    const isGallery = source === 'gallery';
    assertPermissionGranted(isGallery ? 'photos' : 'camera');
    return chooseFiles({ accept: 'image/*', multiple: isGallery }, async (file) => ({
      capturedDate: isGallery ? parseExifDate(await file.slice(0, EXIF_SEGMENT_MAX_BYTES).text()) : null,
    }));
  },

  // A browser discards an open file chooser on reload, so there is never a pending result.
  recoverImages: async () => [],
};

export const documentPicker = {
  pickDocuments: ({ mimeType = '*/*', isMultiple = false } = {}) =>
    chooseFiles({ accept: mimeType, multiple: isMultiple }, (file) => ({ fileName: file.name })),
};
