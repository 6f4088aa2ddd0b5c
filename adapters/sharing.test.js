import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { yieldToEventLoop } from '../utils/async';
import createSharingAdapter from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

it('opens one share sheet at a time, also after a failure', async () => {
  const sharing = createSharingAdapter();
  shareAsync.mockImplementationOnce(async () => {
    await yieldToEventLoop();
    throw new Error(`failure after ${shareAsync.mock.calls.length} call`);
  });
  const results = await Promise.allSettled(
    ['a.csv', 'b%20c.csv'].map((fileName) => sharing.shareFile(`file:///${fileName}`, { mimeType: 'text/csv' })),
  );
  expect(results).toMatchObject([{ reason: { message: 'failure after 1 call' } }, { status: 'fulfilled' }]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///b%20c.csv', { mimeType: 'text/csv', dialogTitle: 'b c.csv' });
});

it('shares a file after a text share that never settles', async () => {
  jest.useFakeTimers();
  jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => undefined));
  const sharing = createSharingAdapter();
  const onResolved = jest.fn();
  sharing.shareText('Estimate').then(onResolved);
  sharing.shareFile('file:///backup.zip', { mimeType: 'application/zip' }).then(onResolved);
  await jest.advanceTimersByTimeAsync(1000);
  expect(Share.share).toHaveBeenLastCalledWith({ message: 'Estimate' });
  expect(onResolved).toHaveBeenCalledTimes(2);
});

it('rejects if the sheet for a text cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('Failed to open share dialog'));
  await expect(createSharingAdapter().shareText('Estimate')).rejects.toThrow('Failed to open');
});
