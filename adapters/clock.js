// The wall clock.

export default function createClockAdapter() {
  return { getCurrentTime: () => new Date() };
}
