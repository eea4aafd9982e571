import 'react-native-gesture-handler/jestSetup';
import '@/lib/i18n/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';

import { mockServer } from './mockServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Unreferenced, so that a query cache's five-minute garbage collection cannot keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterAll(() => mockServer.close());

beforeEach(async () => {
  mockServer.resetHandlers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
