import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { API_URL, mockEndpoint } from '@/tests/mockServer';

import { checkConnection, monitorConnectivity } from './connectivity';

let stopMonitoring: () => void;

async function startMonitoring() {
  stopMonitoring = monitorConnectivity(API_URL);
  await checkConnection();
}

function emitNetworkChange(isInternetReachable: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true, isInternetReachable } as NetInfoState);
}

afterEach(() => stopMonitoring());

test('a working network is offline while the server is unreachable', async () => {
  await startMonitoring();

  emitNetworkChange(true);

  expect(onlineManager.isOnline()).toBe(false);
});

test('a network that the system has not validated is online if the server answers', async () => {
  await startMonitoring();
  mockEndpoint('get', '/health', null);

  emitNetworkChange(false);

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test('checkConnection resolves once its result is known', async () => {
  await startMonitoring();
  mockEndpoint('get', '/health', null);

  await checkConnection();

  expect(onlineManager.isOnline()).toBe(true);
});
