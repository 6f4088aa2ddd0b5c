import { createBarrier, yieldToEventLoop } from './async';

it('settles each promise with its own outcome, once the overlapping promises have settled', async () => {
  const settleTogether = createBarrier();
  const expectedError = new Error('The slow query failed');
  let rejectSlowPromise;
  const onFastResult = jest.fn();
  settleTogether(Promise.resolve('fast')).then(onFastResult);
  const slowResult = settleTogether(new Promise((_, reject) => (rejectSlowPromise = reject)));

  await yieldToEventLoop();
  expect(onFastResult).not.toHaveBeenCalled();

  // A promise that starts after the fast one has resolved does not delay it.
  settleTogether(new Promise((resolve) => onFastResult.mockImplementation(resolve)));
  rejectSlowPromise(expectedError);
  await expect(slowResult).rejects.toBe(expectedError);
  expect(onFastResult).toHaveBeenCalledWith('fast');
});
