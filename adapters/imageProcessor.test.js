import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import createImageProcessorAdapter from './imageProcessor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(async () => true) } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockContext(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: 'file:///output.jpg' })) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, image };
}

beforeEach(() => jest.clearAllMocks());

const renderJpeg = (options) =>
  createImageProcessorAdapter().renderJpeg('file:///input.heic', { maxEdgePx: 2560, ...options });

it.each([
  [4000, 3000, [[{ width: 2560 }]]],
  [3000, 4000, [[{ height: 2560 }]]],
  [2560, 600, []],
])('limits only the longer edge of a %i × %i image', async (width, height, expectedCalls) => {
  const { context, image } = mockContext(width, height);
  await renderJpeg();
  expect(context.resize.mock.calls).toEqual(expectedCalls);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(image.release).toHaveBeenCalled();
});

it('releases the context when decoding fails', async () => {
  const { context } = mockContext(1, 1);
  context.renderAsync.mockRejectedValueOnce(new Error('decode failure'));
  await expect(renderJpeg()).rejects.toThrow('decode failure');
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('downsamples an oversized image while Android decodes it, and clears the disk cache', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const decodedImage = { release: jest.fn() };
  Image.loadAsync.mockResolvedValueOnce(decodedImage);
  mockContext(2560, 1920);
  expect(await renderJpeg({ isOversized: true })).toEqual({ uri: 'file:///output.jpg' });
  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: 'file:///input.heic' }, { maxWidth: 2560, maxHeight: 2560 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decodedImage);
  expect(decodedImage.release).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', false],
  ['ios', true],
])('passes the URI to the manipulator on %s if isOversized is %s', async (platform, isOversized) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockContext(4000, 3000);
  await renderJpeg({ isOversized });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///input.heic');
});
