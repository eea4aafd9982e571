import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';

import { useLocale, usePreferencesStore } from '@/state/preferences';
import { restoreSession } from '@/state/session';

import { monitorConnectivity } from './api/connectivity';
import { i18n } from './i18n/i18n';
import { useServices } from './services/services';
import { useAppFonts } from './theme/fonts';

void preventAutoHideAsync();

/** Holds the splash screen until the fonts, preferences and session are loaded, then returns true. */
export function useStartup(): boolean {
  const { apiUrl, localFiles, reportError, tokenStorage } = useServices();
  const locale = useLocale();
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);

  // No screen refers to a photo from an earlier launch, and each one takes several megabytes.
  useEffect(() => {
    localFiles.deleteCachedPhotos().catch(reportError);
  }, [localFiles, reportError]);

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

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
