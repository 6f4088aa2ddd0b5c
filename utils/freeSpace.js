// The check that precedes a large write.
import { AppError } from './errors';
import { formatByteCount } from './numbers';

/**
 * @param freeByteCount Null where the system does not report it; the check then passes.
 * @throws {AppError} If freeByteCount is below requiredByteCount.
 */
export function assertFreeSpace(freeByteCount, requiredByteCount) {
  if (freeByteCount === null || freeByteCount >= requiredByteCount) return;
  throw new AppError(`freeByteCount must be at least ${requiredByteCount}, received ${freeByteCount}`, {
    userMessage: `This needs ${formatByteCount(requiredByteCount)} of free space, and the phone has ${formatByteCount(freeByteCount)}. Free some space and try again.`,
  });
}
