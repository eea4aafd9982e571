import { createContext, use, useMemo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Locale } from '@/lib/api/generated';
import { useTypeface } from '@/lib/theme/fonts';
import type { ColorToken } from '@/lib/theme/tokens';
import {
  getFontStyle,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

export interface TextAppearance {
  variant: TextVariant;
  color: ColorToken;
  weight: FontWeight;
}

export interface TextProps extends NativeTextProps, Partial<TextAppearance> {
  /** The language of the text, where it differs from the display language. */
  locale?: Locale;
}

const LATIN_TEXT_PATTERN = /^[\u0020-\u024F]*$/;

const AppearanceContext = createContext<TextAppearance>({
  variant: 'body',
  color: 'text',
  weight: 'regular',
});

/** Completes `overrides` from the enclosing Text, or from the defaults. */
export function useTextAppearance(overrides: Partial<TextAppearance>): TextAppearance {
  const inherited = use(AppearanceContext);
  const { variant = inherited.variant, color = inherited.color } = overrides;
  const weight =
    overrides.weight ?? (overrides.variant ? TEXT_VARIANTS[variant] : inherited).weight;
  return useMemo(() => ({ variant, color, weight }), [variant, color, weight]);
}

function isLatinText(children: ReactNode): boolean {
  return (
    typeof children === 'number' ||
    (typeof children === 'string' && LATIN_TEXT_PATTERN.test(children))
  );
}

/** Size, colour and weight are props, which a nested Text inherits; `className` is for layout. */
export function Text({ variant, color, weight, locale, style, children, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const appearance = useTextAppearance({ variant, color, weight });
  const localeTypeface = useTypeface(locale);
  const typeface = isLatinText(children) ? 'inter' : localeTypeface;
  const { fontSize, lineHeight, letterSpacing } = TEXT_VARIANTS[appearance.variant];

  return (
    <AppearanceContext value={appearance}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...textProps}
        style={[
          {
            ...getFontStyle(typeface, appearance.weight),
            color: colors[appearance.color],
            fontSize,
            lineHeight,
            letterSpacing: typeface === 'inter' ? letterSpacing : 0,
            textTransform: appearance.variant === 'overline' ? 'uppercase' : 'none',
          },
          style,
        ]}
      >
        {children}
      </NativeText>
    </AppearanceContext>
  );
}
