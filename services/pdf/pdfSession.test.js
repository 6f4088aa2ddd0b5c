import { randomBytes } from 'node:crypto';
import { createTestDeps, writeCacheFile } from '../../tests/support/testDeps';
import { createRpcChannel } from '../../utils/rpcChannel';
import { createPdfSession } from './pdfSession';

let deps;
let page;
let session;

beforeEach(async () => {
  deps = await createTestDeps();
  session = createPdfSession(deps, (message) => page.receiveMessage(message));
  page = createRpcChannel(session.receiveMessage, {
    openDocument: () => ({ pageCount: 1 }),
    readPageText: () => new Promise(() => undefined),
    showPage: () => Promise.reject(new RangeError('Invalid page')),
  });
});

afterEach(() => jest.useRealTimers());

it('sends a file in chunks of at most 512 KiB', async () => {
  const expectedBytes = randomBytes(500_000);
  await page.callMethod('reportReady');
  await session.openDocument(await writeCacheFile(deps, expectedBytes));
  const firstChunk = await page.callMethod('readChunk', 0, 500_000);
  const secondChunk = await page.callMethod('readChunk', 384 * 1024, 500_000);
  expect(firstChunk).toHaveLength(512 * 1024);
  expect(Buffer.from(firstChunk + secondChunk, 'base64').equals(expectedBytes)).toBe(true);
});

it('distinguishes a missing file from an error of the page', async () => {
  await page.callMethod('reportReady');
  await expect(session.openDocument(`${deps.files.cacheDirectoryUri}/absent`)).rejects.toMatchObject({
    reason: 'missing',
  });
  await expect(session.showPage(9)).rejects.toMatchObject({
    reason: 'unreadable',
    message: 'showPage failed with RangeError: Invalid page',
  });
});

it('rejects pending and later calls when the process terminates', async () => {
  await page.callMethod('reportReady');
  const pendingCall = session.readPageText(1);
  setTimeout(() => session.reportTermination('terminated'));
  await expect(pendingCall).rejects.toMatchObject({ reason: 'stopped' });
  await expect(session.readPageText(1)).rejects.toMatchObject({ reason: 'stopped' });
});

it('times out after 15 s if the page never starts', async () => {
  jest.useFakeTimers();
  const [result] = await Promise.allSettled([session.readPageText(1), jest.advanceTimersByTimeAsync(15_000)]);
  expect(result.reason).toMatchObject({ reason: 'unsupported' });
});
