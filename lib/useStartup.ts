import { useEffect, useLayoutEffect, useState } from 'react';

import { useLocale, usePreferencesStore } from '@/state/preferences';
import { restoreSession } from '@/state/session';

import { monitorConnectivity } from './api/connectivity';
import { i18n } from './i18n/i18n';
import { useServices } from './services/services';

/** Restores the preferences and session. Returns true once the first screen can be chosen. */
export function useStartup(): boolean {
  const { apiUrl, tokenStorage } = useServices();
  const locale = useLocale();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    // An unreadable keychain leaves the student signed out instead of on the splash screen.
    void Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      restoreSession(tokenStorage),
    ]).then(() => setIsRestored(true));
  }, [tokenStorage]);

  return isRestored;
}
