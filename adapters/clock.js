// The wall clock and the monotonic clock.

export default function createClockAdapter() {
  return {
    getCurrentTime: () => new Date(),

    /**
     * Returns the time that the phone has been awake since it booted; setting the phone's time does not change it.
     * React Native reads mach_absolute_time on iOS and std::chrono::steady_clock on Android.
     */
    getMonotonicTimeMs: () => performance.now(),
  };
}
