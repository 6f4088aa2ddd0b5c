import { shareAsync } from 'expo-sharing';
import { yieldToEventLoop } from '../utils/async';
import createSharingAdapter from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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
