// Re-encodes images as upright JPEG files without metadata.
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { JPEG_QUALITY } from '../constants/limits';
import { createTaskQueue } from '../utils/async';
import { retainDuring } from './nativeObjects';

function renderJpeg(sourceUri, { maxEdgePx, rotationDegrees = 0, isOversized = false }) {
  // Android's manipulator decodes at full size, 200 MB for 50 MP, whereas expo-image downsamples while it decodes.
  const isDownsampled = isOversized && Platform.OS === 'android';
  const nativeObjects = [];
  function retainObject(nativeObject) {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  return retainDuring(nativeObjects, async () => {
    try {
      const source = isDownsampled
        ? retainObject(await Image.loadAsync({ uri: sourceUri }, { maxWidth: maxEdgePx, maxHeight: maxEdgePx }))
        : sourceUri;
      const context = retainObject(ImageManipulator.manipulate(source));
      // The first render reports the size after the EXIF orientation is applied.
      const { width, height } = retainObject(await context.renderAsync());
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
      }
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      const image = retainObject(await context.renderAsync());
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
      // loadAsync has no cache policy, and a cached copy would outlive a deleted bill.
      if (isDownsampled) await Image.clearDiskCache().catch((error) => console.warn('clearDiskCache failed', error));
    }
  });
}

export default function createImageProcessorAdapter() {
  // A decoded photo takes tens of megabytes or more, so images are processed one at a time.
  const enqueue = createTaskQueue();
  return {
    /** Resolves to `{ uri, width, height }` of a temporary file whose longer edge is at most options.maxEdgePx. */
    renderJpeg: (sourceUri, options) => enqueue(() => renderJpeg(sourceUri, options)),
  };
}
