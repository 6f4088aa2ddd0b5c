// Re-encodes images as upright JPEG files without metadata.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY } from '../constants/limits';
import { createTaskQueue } from '../utils/async';
import { retainDuring } from './nativeObjects';

function renderJpeg(sourceUri, { maxEdgePx, rotationDegrees = 0 }) {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects = [context];
  const renderImage = async () => {
    nativeObjects.push(await context.renderAsync());
    return nativeObjects.at(-1);
  };

  return retainDuring(nativeObjects, async () => {
    try {
      // The first render reports the size after the EXIF orientation is applied.
      const { width, height } = await renderImage();
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
      }
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      return await (await renderImage()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  });
}

export default function createImageProcessorAdapter() {
  // A decoded 50 MP photo takes about 200 MB, so images are processed one at a time.
  const enqueue = createTaskQueue();
  return {
    /** Resolves to `{ uri, width, height }` of a temporary file whose longer edge is at most options.maxEdgePx. */
    renderJpeg: (sourceUri, options) => enqueue(() => renderJpeg(sourceUri, options)),
  };
}
