import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { writeCacheFile } from '../tests/support/testDeps';
import createDocumentPickerAdapter from './documentPicker';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickDocument(platform, content, size, files = createDeviceFiles()) {
  jest.replaceProperty(Platform, 'OS', platform);
  const fileUri = await writeCacheFile({ files }, content);
  const uri = platform === 'android' ? fileUri.replace('file://', 'content://provider') : fileUri;
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'deed.pdf', size }] });
  const [document] = await createDocumentPickerAdapter(files).pickDocuments();
  const reader = await files.openReader(document.uri);
  await reader.close();
  return { fileName: document.fileName, isCopy: document.uri !== uri, byteCount: reader.byteCount };
}

it.each([
  ['ios', false],
  ['android', true],
])('returns a readable file on %s', async (platform, isCopy) => {
  expect(await pickDocument(platform, 'abc', 3)).toEqual({ fileName: 'deed.pdf', isCopy, byteCount: 3 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', multiple: false, copyToCacheDirectory: !isCopy });
});

it.each([
  ['', null],
  ['ab', 3],
])('rejects the incomplete copy %j of a file of size %s', async (content, size) => {
  await expect(pickDocument('android', content, size)).rejects.toMatchObject({
    userMessage: expect.stringMatching('could not be read'),
  });
  expect(new Directory(Paths.cache, 'DocumentPicker').list()).toHaveLength(0);
});

it('returns no document on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createDocumentPickerAdapter(createDeviceFiles()).pickDocuments()).toEqual([]);
});

it('refuses a file that exceeds the free space', async () => {
  const files = { ...createDeviceFiles(), getFreeByteCount: async () => 2 };
  await expect(pickDocument('android', 'abc', 3, files)).rejects.toMatchObject({
    userMessage: expect.stringMatching('space'),
  });
});

it('rejects with the error of a failed picker', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'));
  await expect(createDocumentPickerAdapter(createDeviceFiles()).pickDocuments()).rejects.toThrow('Failed to read');
});
