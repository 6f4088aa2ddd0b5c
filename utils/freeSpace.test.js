import { assertFreeSpace } from './freeSpace';

it('accepts exactly the required space, and refuses one byte less with the required size', () => {
  const requiredByteCount = 5 * 1024 * 1024;
  expect(() => assertFreeSpace(requiredByteCount, requiredByteCount)).not.toThrow();
  expect(() => assertFreeSpace(requiredByteCount - 1, requiredByteCount)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining('This needs 5 MB of free space') }),
  );
});
