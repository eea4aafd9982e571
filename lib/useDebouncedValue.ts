import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 400;

/** Returns the first `value` at once, and a later one when typing has paused. */
export function useDebouncedValue<T>(value: T): T {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return;
    const timeoutId = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timeoutId);
  }, [debouncedValue, value]);

  return debouncedValue;
}
