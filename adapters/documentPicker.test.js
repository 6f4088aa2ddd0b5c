import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { writeCacheFile } from '../tests/support/testDeps';
import createDocumentPickerAdapter from './documentPicker';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickDocument(platform, content, size) {
  jest.replaceProperty(Platform, 'OS', platform);
  const files = createDeviceFiles();
  const uri = await writeCacheFile({ files }, content);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'deed.pdf', size }] });
  const [document] = await createDocumentPickerAdapter(files).pickDocuments();
  return { fileName: document.fileName, isCopy: document.uri !== uri, byteCount: await files.getSize(document.uri) };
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
});

it('returns no document on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createDocumentPickerAdapter(createDeviceFiles()).pickDocuments()).toEqual([]);
});
