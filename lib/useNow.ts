import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const intervalId = setInterval(refreshNow, intervalMs);
    const unsubscribeFromFocus = focusManager.subscribe(refreshNow);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return now;
}
