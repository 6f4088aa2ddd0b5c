import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as ImagePicker from 'expo-image-picker';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import createImagePickerAdapter from './imagePicker';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const imagePicker = createImagePickerAdapter();

it('returns gallery images with their capture date and no other metadata', async () => {
  const assets = [
    { uri: 'file:///a', exif: { DateTimeOriginal: '2026:08:15 23:59:00', GPSLatitude: 9.9 } },
    { uri: 'file:///b' },
  ];
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await imagePicker.pickImages('gallery')).toEqual([
    { uri: 'file:///a', capturedDate: '2026-08-15' },
    { uri: 'file:///b', capturedDate: null },
  ]);
});

it('returns no image on cancel', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await imagePicker.pickImages('camera')).toEqual([]);
});

it('reports a denial from the request and from the launch alike', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(imagePicker.pickImages('camera')).rejects.toMatchObject({ permission: 'camera' });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('User rejected permissions'));
  await expect(imagePicker.pickImages('camera')).rejects.toMatchObject({ permission: 'camera' });
});

it('asks for a restart when the launcher is unregistered', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(
    new Error('Attempting to launch an unregistered ActivityResultLauncher'),
  );
  await expect(imagePicker.pickImages('camera')).rejects.toMatchObject({
    userMessage: expect.stringMatching('open it again'),
  });
});

it('recovers the newest non-empty file since the launch when there is no pending result', async () => {
  const files = createDeviceFiles();
  const getUri = (fileName) => `${files.cacheDirectoryUri}/ImagePicker/${fileName}`;
  for (const [fileName, byteCount, timeSec] of [
    ['old', 1, 100],
    ['captured', 1, 300],
    ['empty', 0, 400],
  ]) {
    await files.writeBytes(getUri(fileName), new Uint8Array(byteCount));
    fs.utimesSync(fileURLToPath(getUri(fileName)), timeSec, timeSec);
  }
  expect(await imagePicker.recoverImages(200_000)).toEqual([{ uri: getUri('captured'), capturedDate: null }]);
  expect(await imagePicker.recoverImages(350_000)).toEqual([]);
});
