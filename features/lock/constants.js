// Limits of the app lock.

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;

export const LOCK_TIMEOUT_MS = 60_000;

// The failed attempt that reaches MAX_FAILED_ATTEMPT_COUNT, and each later one, blocks entry for RETRY_DELAY_MS.
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const RETRY_DELAY_MS = 30_000;
