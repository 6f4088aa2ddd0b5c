import { ImageManipulator } from 'expo-image-manipulator';
import createImageProcessorAdapter from './imageProcessor';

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

const renderJpeg = () => createImageProcessorAdapter().renderJpeg('file:///input.heic', { maxEdgePx: 2560 });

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
