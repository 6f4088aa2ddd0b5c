import createNodeFiles from '../dev/node/nodeFiles';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { EXPECTED_FILES_CONTRACT, runFilesContract } from '../tests/support/filesContract';
import { createTemporaryDirectory } from '../tests/support/testDeps';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));

it.each([
  ['device adapter', createDeviceFiles],
  ['Node stand-in', () => createNodeFiles(createTemporaryDirectory())],
])('the %s meets the files contract', async (_, createFiles) => {
  expect(await runFilesContract(createFiles())).toEqual(EXPECTED_FILES_CONTRACT);
});
