// Stand-ins for the camera, gallery and file picker, on the browser's file chooser.
import { isCalendarDate } from '../../utils/dates';
import { parseExifDate } from '../../utils/exif';
import { assertPermissionGranted, useDeviceStore } from './deviceStore';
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

/** Resolves to the earliest EXIF date in file, because an edited photo lists its modification time first. */
async function readCapturedDate(file) {
  const exifValues = (await file.slice(0, EXIF_SEGMENT_MAX_BYTES).text()).split('\0');
  return exifValues.map(parseExifDate).filter(isCalendarDate).sort()[0] ?? null;
}

export const imagePicker = {
  async pickImages(source) {
    const isGallery = source === 'gallery';
    assertPermissionGranted(isGallery ? 'photos' : 'camera');
    return chooseFiles({ accept: 'image/*', multiple: isGallery }, async (file) => ({
      capturedDate: isGallery ? await readCapturedDate(file) : null,
    }));
  },

  // A browser discards an open file chooser on reload, so the simulated device's pendingImages is the pending result.
  async recoverImages() {
    const { pendingImages = [] } = useDeviceStore.getState();
    useDeviceStore.setState({ pendingImages: [] });
    return pendingImages;
  },
};

export const documentPicker = {
  pickDocuments: ({ mimeType = '*/*', isMultiple = false } = {}) =>
    chooseFiles({ accept: mimeType, multiple: isMultiple }, (file) => ({ fileName: file.name })),
};
