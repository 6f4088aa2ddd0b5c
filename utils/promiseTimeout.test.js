import { awaitWithTimeout } from './promiseTimeout';

it('does not count the time for which the thread is suspended', async () => {
  let resolveCall;
  const call = new Promise((resolve) => {
    resolveCall = resolve;
  });
  const result = awaitWithTimeout(call, 2000, () => new Error('Timed out'));
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2100);
  setTimeout(() => resolveCall('page text'), 10);
  expect(await result).toBe('page text');
});
