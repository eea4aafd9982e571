import { createContext, use } from 'react';

import { PALETTES, type Palette } from './tokens';

export interface Theme {
  colors: Palette;
  /** Inside a gradient, this is still the scheme of the surrounding screen. */
  scheme: 'light' | 'dark';
}

export const ThemeContext = createContext<Theme>({ colors: PALETTES.light, scheme: 'light' });

export function useTheme(): Theme {
  return use(ThemeContext);
}
