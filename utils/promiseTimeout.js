// A time limit for a call that may never settle.

/** Settles as promise does, or rejects with the result of createError() after timeoutMs. */
export function awaitWithTimeout(promise, timeoutMs, createError) {
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => reject(createError()), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
