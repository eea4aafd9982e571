import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const OFFLINE_POLL_INTERVAL_MS = 3_000;

/** Defines "online" as "our server answers", and "focused" as "the app is in the foreground". */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // null means that a check is still running.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export async function checkConnection(): Promise<void> {
  await NetInfo.refresh();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
