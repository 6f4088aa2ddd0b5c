import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { createTemporaryDirectory, writeCacheFile } from '../tests/support/testDeps';
import { getFileName } from '../utils/paths';
import createDirectoryPickerAdapter from './directoryPicker';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));

const { pickDirectory } = createDirectoryPickerAdapter();

it('copies a file into the picked directory, and reports a copy that fails', async () => {
  const outputDirectory = createTemporaryDirectory();
  Directory.pickDirectoryAsync = async () => new Directory(pathToFileURL(outputDirectory).href);
  const uri = await writeCacheFile({ files: createDeviceFiles() }, 'archive');

  const directory = await pickDirectory();
  await directory.saveFile(uri);
  expect(fs.readFileSync(`${outputDirectory}/${getFileName(uri)}`, 'utf8')).toBe('archive');
  await expect(directory.saveFile(uri)).rejects.toMatchObject({ userMessage: expect.stringMatching('not be saved') });
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns null for the code %s', async (code) => {
  Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error('Cancelled'), { code }));
  expect(await pickDirectory()).toBeNull();
});

it('asks for a restart when the launcher is unregistered', async () => {
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('Launching an unregistered ActivityResultLauncher'));
  await expect(pickDirectory()).rejects.toMatchObject({ userMessage: expect.stringMatching('Close Plinthbook') });
});

it('deletes the truncated file of a failed copy on Android, but not a file that was already there', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const outputDirectory = createTemporaryDirectory();
  Directory.pickDirectoryAsync = async () => new Directory(pathToFileURL(outputDirectory).href);
  const uri = await writeCacheFile({ files: createDeviceFiles() }, 'archive');
  const outputPath = `${outputDirectory}/${getFileName(uri)}`;
  const directory = await pickDirectory();

  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
    fs.writeFileSync(outputPath, 'arc');
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  await expect(directory.saveFile(uri)).rejects.toThrow('Copying');
  expect(fs.readdirSync(outputDirectory)).toHaveLength(0);

  fs.writeFileSync(outputPath, 'old');
  await expect(directory.saveFile(uri)).rejects.toThrow('Copying');
  expect(fs.readFileSync(outputPath, 'utf8')).toBe('old');
});
