// The wall clock and the monotonic clock.

export default function createClockAdapter() {
  return {
    getCurrentTime: () => new Date(),

    /** Ignores changes to the phone's time, but may stop while the phone sleeps. Compare within one process only. */
    getMonotonicTimeMs: () => performance.now(),
  };
}
