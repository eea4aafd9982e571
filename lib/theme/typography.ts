import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold' | 'extrabold';
export type Typeface = 'inter' | 'notoSansTc' | 'system';

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, weight: 'extrabold', letterSpacing: -0.9 },
  title1: { fontSize: 24, lineHeight: 29, weight: 'extrabold', letterSpacing: -0.6 },
  title2: { fontSize: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'bold', letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 22, weight: 'semibold', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 17, lineHeight: 25, weight: 'regular', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', letterSpacing: 0 },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium', letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, weight: 'bold', letterSpacing: 0.6 },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as a ring or the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

const FONT_FACES = {
  regular: { inter: 'Inter_400Regular', notoSansTc: 'NotoSansTC_400Regular', system: '400' },
  medium: { inter: 'Inter_500Medium', notoSansTc: 'NotoSansTC_400Regular', system: '500' },
  semibold: { inter: 'Inter_600SemiBold', notoSansTc: 'NotoSansTC_700Bold', system: '600' },
  bold: { inter: 'Inter_700Bold', notoSansTc: 'NotoSansTC_700Bold', system: '700' },
  extrabold: { inter: 'Inter_800ExtraBold', notoSansTc: 'NotoSansTC_700Bold', system: '800' },
} as const;

/** KaTeX's fonts have no Unicode superscripts or subscripts, so `script` is another serif. */
export const MATH_FONTS = {
  upright: 'MathUpright',
  italic: 'MathItalic',
  script: 'MathScript',
} as const;

export function getFontStyle(typeface: Typeface, weight: FontWeight): TextStyle {
  const faces = FONT_FACES[weight];
  // An asset font is one family per weight; a fontWeight on top of it would embolden it twice.
  const face: TextStyle =
    typeface === 'system'
      ? { fontFamily: 'System', fontWeight: faces.system }
      : { fontFamily: faces[typeface], fontWeight: 'normal' };
  return { ...face, includeFontPadding: false };
}
