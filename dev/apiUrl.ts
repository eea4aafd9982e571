import Constants from 'expo-constants';

import { API_URL_KEY } from './browser/storageKeys';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the computer that serves the bundle, so the phone reuses that host name. */
export function getPhoneApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

export function getBrowserApiUrl(): string {
  return localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${API_PORT}`;
}
