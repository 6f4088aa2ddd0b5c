import JSZip from 'jszip';
import { MAX_CSV_BYTES } from '../../../constants/limits';
import { createTestDeps, writeCacheFile } from '../../../tests/support/testDeps';
import { readSheetFile } from './sheetFile';

let deps;
let uri;

async function readContent(content) {
  uri = await writeCacheFile(deps, content);
  return readSheetFile(deps, { uri, fileName: 'accounts' });
}

beforeEach(async () => {
  deps = await createTestDeps();
});

it('decodes UTF-8 and removes the temporary file', async () => {
  expect(await readContent('\uFEFFமணல் रेत ₹')).toBe('மணல் रेत ₹');
  expect(await deps.files.getSize(uri)).toBeNull();
});

it.each([
  ['UTF-16', () => Buffer.from('\uFEFFDate,Amount', 'utf16le')],
  ['Latin-1', () => Buffer.from('½ inch pipe', 'latin1')],
  [
    'a workbook',
    () => new JSZip().file('workbook.xml', '<workbook/>').generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  ],
])('asks for CSV UTF-8 instead of %s', async (_, createContent) => {
  await expect(readContent(await createContent())).rejects.toMatchObject({
    userMessage: expect.stringContaining('save it as “CSV UTF-8”'),
  });
  expect(await deps.files.getSize(uri)).toBeNull();
});

it('reads 20 MB, and refuses one more byte without reading it', async () => {
  expect((await readContent(Buffer.alloc(MAX_CSV_BYTES, 'x'))).length).toBe(MAX_CSV_BYTES);
  const readBytes = jest.spyOn(deps.files, 'readBytes');
  await expect(readContent(Buffer.alloc(MAX_CSV_BYTES + 1, 'x'))).rejects.toMatchObject({
    userMessage: expect.stringContaining('20 MB'),
  });
  expect(readBytes).not.toHaveBeenCalled();
});
