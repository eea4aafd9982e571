import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { NotoSansTC_700Bold } from '@expo-google-fonts/noto-sans-tc/700Bold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { loadAsync, useFonts } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Locale } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

import { MATH_FONTS, type Typeface } from './typography';

const STARTUP_FONTS = {
  ...Ionicons.font,
  // Stock Inter draws "3x2" as "3×2", and React Native cannot turn that off. These copies do not.
  Inter_400Regular: require('@/assets/fonts/Inter_400Regular.ttf'),
  Inter_500Medium: require('@/assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('@/assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('@/assets/fonts/Inter_700Bold.ttf'),
  Inter_800ExtraBold: require('@/assets/fonts/Inter_800ExtraBold.ttf'),
  [MATH_FONTS.upright]: require('@/assets/fonts/KaTeX_Main-Regular.ttf'),
  [MATH_FONTS.italic]: require('@/assets/fonts/KaTeX_Math-Italic.ttf'),
  [MATH_FONTS.script]: NotoSerif_400Regular,
};

// Noto Sans TC is 14 MB, so it loads on demand; until then zh-Hant uses the system font.
const useTypefaceStore = create<Record<Locale, Typeface>>(() => ({
  en: 'inter',
  'zh-Hans': 'system',
  'zh-Hant': 'system',
}));

async function loadTraditionalChineseFonts(): Promise<void> {
  await loadAsync({ NotoSansTC_400Regular, NotoSansTC_700Bold });
  useTypefaceStore.setState({ 'zh-Hant': 'notoSansTc' });
}

/** Loads the font assets. Returns true once the first screen can be drawn. */
export function useAppFonts(): boolean {
  const locale = useLocale();
  const [isLoaded, loadError] = useFonts(STARTUP_FONTS);

  useEffect(() => {
    if (locale === 'zh-Hant') void loadTraditionalChineseFonts();
  }, [locale]);

  return isLoaded || loadError !== null;
}

/** Returns the typeface of `locale`, which defaults to the display language. */
export function useTypeface(locale?: Locale): Typeface {
  const displayLocale = useLocale();
  return useTypefaceStore((typefaces) => typefaces[locale ?? displayLocale]);
}
