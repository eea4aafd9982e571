import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/state/preferences';

import { ThemeScope } from './ThemeScope';
import { PALETTES } from './tokens';
import type { Theme } from './useTheme';

function buildNavigationTheme(scheme: Theme['scheme']) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, border, primary, surface, text } = PALETTES[scheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, border, card: surface, primary, text },
  };
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const navigationTheme = useMemo(() => buildNavigationTheme(scheme), [scheme]);

  // The keyboard and system pickers follow the native appearance, not the palette.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope palette={scheme}>{children}</ThemeScope>
    </NavigationThemeProvider>
  );
}
