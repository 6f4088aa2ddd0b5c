import { createTestDeps } from '../tests/support/testDeps';
import { joinUri } from '../utils/paths';
import { createExportUri, deleteExportFiles, deletePickedFiles } from './exportFiles';

it("deletes the modules' leftover files, except a photo that a draft may recover", async () => {
  const deps = await createTestDeps();
  const directoryNames = ['DocumentPicker', 'ImageManipulator', 'Print', 'Audio', 'ExpoAudio', 'ImagePicker'];
  const uris = directoryNames.map((directoryName) => joinUri(deps.files.cacheDirectoryUri, `${directoryName}/file`));
  for (const uri of uris) await deps.files.writeBytes(uri, Uint8Array.of(1));
  await deletePickedFiles(deps);
  expect(await Promise.all(uris.map(deps.files.getSize))).toEqual([null, null, null, null, null, 1]);
});

it('keeps a shared file when the app mounts again in the same process', async () => {
  const deps = await createTestDeps();
  const uris = ['earlier.zip', 'current.zip'].map((fileName) => createExportUri(deps, fileName));
  for (const uri of uris) {
    await deps.files.writeBytes(uri, Uint8Array.of(1));
    await deleteExportFiles(deps);
  }
  expect(await Promise.all(uris.map(deps.files.getSize))).toEqual([null, 1]);
});
