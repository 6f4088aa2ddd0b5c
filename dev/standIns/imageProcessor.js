// The interface of adapters/imageProcessor.js on a canvas. The browser applies the EXIF orientation when it decodes.
import { JPEG_QUALITY } from '../../constants/limits';
import { readBlob, writeTemporaryBlob } from './files';

async function decodeImage(uri) {
  const image = new Image();
  image.src = URL.createObjectURL(await readBlob(uri));
  try {
    await image.decode();
    return image;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

export const imageProcessor = {
  async renderJpeg(sourceUri, { maxEdgePx, rotationDegrees = 0 }) {
    const image = await decodeImage(sourceUri);
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const [scaledWidth, scaledHeight] = [image.width, image.height].map((edge) =>
      Math.max(1, Math.round(edge * scale)),
    );
    const [width, height] = rotationDegrees % 180 === 0 ? [scaledWidth, scaledHeight] : [scaledHeight, scaledWidth];

    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.translate(width / 2, height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(image, -scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight);
    // toBlob encodes in idle periods, which can take seconds while an animation runs.
    const bytes = Uint8Array.fromBase64(canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]);
    return { uri: await writeTemporaryBlob(new Blob([bytes], { type: 'image/jpeg' })), width, height };
  },
};
