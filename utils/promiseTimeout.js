// A time limit for a call that may never settle.

const TICK_MS = 1000;

/**
 * Settles as promise does, or rejects with the result of createError() after the app has run for timeoutMs.
 * Time is counted in ticks, because a single timer would expire while the phone suspends both the app and the call.
 */
export function awaitWithTimeout(promise, timeoutMs, createError) {
  let intervalId;
  let remainingMs = timeoutMs;
  const timeout = new Promise((_, reject) => {
    intervalId = setInterval(() => {
      remainingMs -= TICK_MS;
      if (remainingMs <= 0) reject(createError());
    }, TICK_MS);
  });
  return Promise.race([promise, timeout]).finally(() => clearInterval(intervalId));
}
