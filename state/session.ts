import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccountRead } from '@/lib/api/generated';
import type { TokenStorage } from '@/lib/services/tokenStorage';

interface SessionState {
  account: AccountRead | null;
  token: string | null;
}

const SIGNED_OUT: SessionState = { account: null, token: null };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The token is persisted only in TokenStorage.
    partialize: ({ account }) => ({ account }),
    skipHydration: true,
  }),
);

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await tokenStorage.readToken();
  // The iOS keychain outlives a reinstall and AsyncStorage does not, so a lone token is discarded.
  if (token === null || useSessionStore.getState().account === null) {
    await endSession(tokenStorage);
  } else {
    useSessionStore.setState({ token });
  }
}

export async function startSession(
  tokenStorage: TokenStorage,
  token: string,
  account: AccountRead,
): Promise<void> {
  await tokenStorage.writeToken(token);
  await useSessionStore.setState({ token, account });
}

/** Forgets the token. The account's stored data and outbox stay for its next sign-in. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.setState(SIGNED_OUT);
  await tokenStorage.deleteToken();
}
