import { useLiveEvents } from './useLiveEvents';
import { useOutboxFlush } from './useOutboxFlush';
import { useTimezoneSync } from './useTimezoneSync';

/** A separate component, so that sync activity does not re-render the navigator. */
export function BackgroundSync() {
  useOutboxFlush();
  useLiveEvents();
  useTimezoneSync();
  return null;
}
