// The device files adapter on temporary directories. The test file must mock expo-file-system with expoFileSystemMock.
import { pathToFileURL } from 'node:url';
import { Directory, Paths } from 'expo-file-system';
import createFilesAdapter from '../../adapters/files';
import { createTemporaryDirectory } from './testDeps';

export function createDeviceFiles() {
  Paths.document = new Directory(pathToFileURL(createTemporaryDirectory()).href);
  Paths.cache = new Directory(pathToFileURL(createTemporaryDirectory()).href);
  return createFilesAdapter();
}
