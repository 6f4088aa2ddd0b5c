import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import createPrinterAdapter from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const html = '<head></head><body></body>';

beforeEach(() => printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 9 }));
afterEach(() => jest.useRealTimers());

it('passes A4 margins as an option on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await createPrinterAdapter().printToFile({ html, marginPt: 36 })).toBe('file:///a.pdf');
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html, width: 595, height: 842, margins });
});

it('passes margins as CSS on Android, and swaps the edges for landscape', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createPrinterAdapter().printToFile({ html, marginPt: 36, isLandscape: true });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('@page { margin: 36pt }'),
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

it('runs one job at a time, and continues after one that never settles or that fails', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined)).mockRejectedValueOnce(new Error('write failed'));
  const printer = createPrinterAdapter();
  const results = Promise.allSettled([1, 2, 3].map(() => printer.printToFile({ html })));
  await jest.advanceTimersByTimeAsync(59_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await results).toMatchObject([
    { reason: { message: 'printToFileAsync timed out after 60000 ms' } },
    { reason: { message: 'write failed' } },
    { value: 'file:///a.pdf' },
  ]);
});
