import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/lib/theme/classNames';
import { SHADOWS } from '@/lib/theme/tokens';

import { Text } from './Text';

const VARIANT_CLASSES = {
  plain: 'pt-2',
  bar: 'border-t border-border bg-surface pt-3',
  panel: 'rounded-t-sheet bg-surface pt-5',
};

/** True when the content scrolls beneath the footer, which then needs an edge. */
export const ContentCutOffContext = createContext(false);

type FooterProps = PropsWithChildren<{
  variant?: keyof typeof VARIANT_CLASSES;
  /** A line of small text above the actions. */
  caption?: string;
  /** A full-width row between the actions and the keyboard, such as MathKeyRow. */
  accessory?: ReactNode;
  className?: string;
}>;

/** The pinned actions of a Screen, clear of the home bar. */
export function Footer({
  variant = 'plain',
  caption,
  accessory,
  className,
  children,
}: FooterProps) {
  const insets = useSafeAreaInsets();
  const hasDivider = use(ContentCutOffContext) && variant === 'plain';
  return (
    <View
      className={VARIANT_CLASSES[variant]}
      style={[{ paddingBottom: insets.bottom }, variant === 'panel' && SHADOWS.panel]}
    >
      {hasDivider && <View className="absolute inset-x-0 top-0 h-px bg-border" />}
      {!!caption && (
        <Text variant="caption" color="textMuted" className="px-4 pb-2 text-center">
          {caption}
        </Text>
      )}
      <View className={mergeClasses('gap-2 px-4 pb-3', className)}>{children}</View>
      {accessory}
    </View>
  );
}
