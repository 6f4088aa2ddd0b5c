import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as ImagePicker from 'expo-image-picker';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { joinUri } from '../utils/paths';
import createImagePickerAdapter from './imagePicker';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const imagePicker = createImagePickerAdapter();
let files;
const getUri = (fileName) => joinUri(files.cacheDirectoryUri, `ImagePicker/${fileName}`);

beforeEach(() => {
  files = createDeviceFiles();
});

it('returns gallery images with their capture date and no other metadata', async () => {
  const assets = [
    {
      uri: 'file:///a',
      width: 4000,
      height: 3000,
      exif: { DateTimeOriginal: '2026:08:15 23:59:00', GPSLatitude: 9.9 },
    },
    { uri: 'file:///b', width: 8160, height: 6120 },
  ];
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await imagePicker.pickImages('gallery')).toEqual([
    { uri: 'file:///a', capturedDate: '2026-08-15', isOversized: false },
    { uri: 'file:///b', capturedDate: null, isOversized: true },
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
  for (const [fileName, byteCount, timeSec] of [
    ['old', 1, 100],
    ['captured', 1, 300],
    ['empty', 0, 400],
  ]) {
    await files.writeBytes(getUri(fileName), new Uint8Array(byteCount));
    fs.utimesSync(fileURLToPath(getUri(fileName)), timeSec, timeSec);
  }
  expect(await imagePicker.recoverImages(200_000)).toEqual([
    { uri: getUri('captured'), capturedDate: null, isOversized: true },
  ]);
  expect(await imagePicker.recoverImages(350_000)).toEqual([]);
});

it('recovers the pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///a' }] });
  expect(await imagePicker.recoverImages(0)).toMatchObject([{ uri: 'file:///a' }]);
});

it('rejects with the error of a failed launch', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to write a file'));
  await expect(imagePicker.pickImages('gallery')).rejects.toThrow('Failed to write a file');
});

it("deletes an earlier process's files when a picker opens", async () => {
  const uris = ['stale', 'current'].map(getUri);
  for (const uri of uris) await files.writeBytes(uri, Uint8Array.of(1));
  fs.utimesSync(fileURLToPath(uris[0]), 100, 100);
  fs.utimesSync(fileURLToPath(uris[1]), 100, Date.now() / 1000 + 1);
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await imagePicker.pickImages('camera');
  expect(await Promise.all(uris.map(files.getSize))).toEqual([null, 1]);
});
