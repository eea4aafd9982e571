// tailwind.config.js loads this file in Node, so it must not import React Native.

const sharedColors = {
  accent: '#10B981',
  dangerAccent: '#EF4444',
  practiceAccent: '#3B82F6',
  reviewAccent: '#8B5CF6',
  warningAccent: '#F59E0B',
  mint: '#A7F3D0',
  onMint: '#064E3B',
  reward: '#FBBF24',
  onReward: '#451A03',
  streak: '#F97316',
  scrim: '#0B1220',
  white: '#FFFFFF',
};

const light = {
  ...sharedColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#868E9C',
  track: '#E5E7EB',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#646C7A',
  primary: '#047857',
  primarySoft: '#DDF9EC',
  onPrimary: '#FFFFFF',
  practice: '#1D4ED8',
  practiceSoft: '#DBEAFE',
  review: '#6D28D9',
  reviewSoft: '#EDE9FE',
  paper: '#B93C0B',
  paperSoft: '#FFEDD5',
  essay: '#BE185D',
  essaySoft: '#FCE7F3',
  warning: '#92400E',
  warningSoft: '#FEF3C7',
  danger: '#B91C1C',
  dangerSoft: '#FEE9E9',
  highlight: '#713F12',
  highlightSoft: '#FDE68A',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...sharedColors,
  background: '#0B1220',
  surface: '#151E2E',
  surfaceMuted: '#1F2937',
  border: '#2B3648',
  borderStrong: '#6B7280',
  track: '#2B3648',
  text: '#F9FAFB',
  textSecondary: '#D1D5DB',
  textMuted: '#9CA3AF',
  primary: '#34D399',
  primarySoft: '#10382F',
  onPrimary: '#022C22',
  practice: '#93C5FD',
  practiceSoft: '#172F57',
  review: '#C4B5FD',
  reviewSoft: '#2E2557',
  paper: '#FDBA74',
  paperSoft: '#43281A',
  essay: '#F9A8D4',
  essaySoft: '#451D38',
  warning: '#FCD34D',
  warningSoft: '#3A2E12',
  danger: '#FCA5A5',
  dangerSoft: '#451C22',
  highlight: '#FDE68A',
  highlightSoft: '#54420F',
};

function buildGradientPalette(
  shades: Record<'deep' | 'base' | 'raised' | 'pale', string>,
): Palette {
  return {
    ...light,
    background: shades.base,
    surface: shades.raised,
    surfaceMuted: shades.deep,
    border: shades.raised,
    track: shades.deep,
    text: light.white,
    textSecondary: shades.pale,
    textMuted: shades.pale,
    primary: light.white,
    primarySoft: shades.deep,
    onPrimary: shades.base,
  };
}

/** `hero` and `review` recolour the components that sit on the gradient of the same name. */
export const PALETTES = {
  light,
  dark,
  hero: buildGradientPalette({
    deep: '#05503B',
    base: '#065F46',
    raised: '#278064',
    pale: '#ECFDF5',
  }),
  review: buildGradientPalette({
    deep: '#4C1D95',
    base: '#5B21B6',
    raised: '#7F47DD',
    pale: '#F5F3FF',
  }),
};

export type PaletteName = keyof typeof PALETTES;

/** Colour stops from bottom left to top right. */
export const GRADIENTS = {
  hero: ['#065F46', '#04805B'],
  review: ['#5B21B6', '#7C3AED'],
  brand: ['#047857', '#10B981'],
  streak: ['#EA580C', '#FBBF24'],
} as const;

export const RADII = { tile: 12, control: 16, card: 20, hero: 24, sheet: 28 };

/** Styles, not classes: NativeWind remounts a view whose shadow class changes after mount. */
export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.04)' },
  button: { boxShadow: '0 6px 14px rgba(4, 120, 87, 0.24)' },
  raised: { boxShadow: '0 12px 28px rgba(17, 24, 39, 0.14)' },
  panel: { boxShadow: '0 -8px 24px rgba(17, 24, 39, 0.1)' },
};
