import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { DEFAULT_TIMEOUT_MS } from './createApi';

const OFFLINE_POLL_INTERVAL_MS = 3_000;
const ONLINE_POLL_INTERVAL_MS = 60_000;

/** Holds only the health check, which belongs to no account. */
const healthClient = new QueryClient();

async function isServerReachable(apiUrl: string): Promise<boolean> {
  try {
    const signal = AbortSignal.timeout(DEFAULT_TIMEOUT_MS);
    return (await fetch(`${apiUrl}/health`, { signal })).ok;
  } catch {
    return false;
  }
}

/** Joins the running health check, or starts one. */
export function checkConnection(): Promise<void> {
  return healthClient.refetchQueries({}, { cancelRefetch: false });
}

/** A check from before a network change or a suspension would only time out. */
async function restartCheck(): Promise<void> {
  await healthClient.cancelQueries();
  await checkConnection();
}

/**
 * Defines "online" as "our server answers", and "focused" as "the app is in the foreground".
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(apiUrl: string): () => void {
  // On Android, `isInternetReachable` alternates between NetInfo's own check and the system's.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromHealth = new QueryObserver(healthClient, {
    queryKey: ['health'],
    queryFn: () => isServerReachable(apiUrl),
    networkMode: 'always',
    refetchInterval: ({ state }) =>
      state.data ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS,
  }).subscribe(({ data: isReachable = true }) => onlineManager.setOnline(isReachable));
  const unsubscribeFromNetwork = NetInfo.addEventListener(() => void restartCheck());
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void restartCheck();
  });

  return () => {
    unsubscribeFromHealth();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    healthClient.clear();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
