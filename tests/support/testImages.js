// JPEG files for browser tests.

/** Returns an APP1 segment with Orientation, DateTimeOriginal and a GPS directory that holds a latitude. */
function buildExifSegment(orientation, exifTime) {
  const [timeOffset, gpsOffset, latitudeOffset] = [50, 70, 88];
  const tiff = Buffer.alloc(112);
  tiff.write('MM\0*\0\0\0\x08\0\x03', 'latin1');
  tiff.set([0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation], 10);
  tiff.set([0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, gpsOffset], 22);
  tiff.set([0x90, 0x03, 0, 2, 0, 0, 0, 20, 0, 0, 0, timeOffset], 34);
  tiff.write(exifTime, timeOffset, 'latin1');
  tiff.set([0, 1, 0, 2, 0, 5, 0, 0, 0, 3, 0, 0, 0, latitudeOffset], gpsOffset);
  tiff.set(
    [9, 55, 30].flatMap((numerator) => [0, 0, 0, numerator, 0, 0, 0, 1]),
    latitudeOffset,
  );
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, tiff.length + 8]), Buffer.from('Exif\0\0'), tiff]);
}

/** Resolves to a file for `app.chooseFiles`: a JPEG whose left half is color and whose right half is white. */
exports.createJpegFile = async function createJpegFile(page, options = {}) {
  const { name = 'photo.jpg', width = 800, height = 600, color = '#B45309', orientation = 1, exifTime = '' } = options;
  const dataUrl = await page.evaluate(
    ({ color, ...size }) => {
      const context = Object.assign(document.createElement('canvas'), size).getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = color;
      context.fillRect(0, 0, size.width / 2, size.height);
      return context.canvas.toDataURL('image/jpeg');
    },
    { width, height, color },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), buildExifSegment(orientation, exifTime), jpeg.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
};
