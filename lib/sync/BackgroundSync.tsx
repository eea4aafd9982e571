import { useDeviceSettingsSync } from './useDeviceSettingsSync';
import { useLiveEvents } from './useLiveEvents';
import { useOutboxFlush } from './useOutboxFlush';

/** A separate component, so that sync activity does not re-render the navigator. */
export function BackgroundSync() {
  useOutboxFlush();
  useLiveEvents();
  useDeviceSettingsSync();
  return null;
}
