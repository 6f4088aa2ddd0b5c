import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import createNodeFiles from '../dev/node/nodeFiles';
import { createDeviceFiles } from '../tests/support/deviceFiles';
import { EXPECTED_FILES_CONTRACT, runFilesContract } from '../tests/support/filesContract';
import { createTemporaryDirectory } from '../tests/support/testDeps';
import { joinUri } from '../utils/paths';

jest.mock('expo-file-system', () => require('../tests/support/expoFileSystemMock'));

it.each([
  ['device adapter', createDeviceFiles],
  ['Node stand-in', () => createNodeFiles(createTemporaryDirectory())],
])('the %s meets the files contract', async (_, createFiles) => {
  expect(await runFilesContract(createFiles())).toEqual(EXPECTED_FILES_CONTRACT);
});

it.each(['பட்டா நகல்.pdf', 'GST 18% (A&B), #2?.csv', 'a%20b [1].jpg'])('keeps the file name %s', async (fileName) => {
  const files = createDeviceFiles();
  const [sourceUri, targetUri] = ['source', 'target'].map((name) =>
    joinUri(files.cacheDirectoryUri, `${name}/${fileName}`),
  );
  await files.writeBytes(sourceUri, Uint8Array.of(1));
  await files.move(sourceUri, targetUri);
  expect([...fs.readdirSync(`${fileURLToPath(files.cacheDirectoryUri)}/target`)]).toEqual([fileName]);
  // Android parses each URI with java.net.URI, which throws for other ASCII characters.
  expect(targetUri).toMatch(/^[\w\-.!~*'()%/:]+$/);
});
