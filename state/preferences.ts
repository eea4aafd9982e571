import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/lib/api/generated';
import { resolveLocale } from '@/lib/i18n/locale';

type AppearancePreference = 'system' | 'light' | 'dark';

interface Preferences {
  locale: Locale;
  appearance: AppearancePreference;
  isTryFirstEnabled: boolean;
}

/** Device-level choices. They hold no personal data, so they outlive sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      locale: resolveLocale(getLocales()[0].languageTag),
      appearance: 'system',
      isTryFirstEnabled: false,
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function useLocale(): Locale {
  return usePreferencesStore((preferences) => preferences.locale);
}
