import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { PALETTES, type Palette, type PaletteName } from './tokens';
import { ThemeContext, useTheme } from './useTheme';

function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function buildVariables(colors: Palette) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [`--${token}`, formatRgbChannels(color)]),
    ),
  );
}

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  palette: PaletteName;
}

/** A view whose descendants take `palette`, in both token classes and `useTheme`. */
export function ThemeScope({ palette, className = 'flex-1', ...viewProps }: ThemeScopeProps) {
  const parentScheme = useTheme().scheme;
  const scheme = palette === 'light' || palette === 'dark' ? palette : parentScheme;
  const colors = PALETTES[palette];
  const theme = useMemo(() => ({ colors, scheme }), [colors, scheme]);
  const variables = useMemo(() => buildVariables(colors), [colors]);

  return (
    <ThemeContext value={theme}>
      <View {...viewProps} className={className} style={variables} />
    </ThemeContext>
  );
}
