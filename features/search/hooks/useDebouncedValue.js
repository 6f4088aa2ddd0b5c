// Delays a changing value, so that typing queues one database search and not one per key.
import { useEffect, useState } from 'react';

/** Returns value once it has not changed for delayMs. */
export default function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
