import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/lib/theme/ThemeScope';
import { mergeClasses } from '@/lib/theme/classNames';
import { useTheme } from '@/lib/theme/useTheme';

import { ContentCutOffContext } from './Footer';
import { GradientFill } from './GradientFill';

const CONTENT_MARGIN = 16;
const BACKGROUND_CLASSES = { background: 'bg-background', surface: 'bg-surface' };

type LayoutProps = PropsWithChildren<{
  header?: ReactNode;
  /** A Footer. It stays above the keyboard. */
  footer?: ReactNode;
  background?: keyof typeof BACKGROUND_CLASSES;
  contentClassName?: string;
}>;

interface ScreenProps extends LayoutProps {
  /** Pass false when the content scrolls itself; it then has no gutter, gap or bottom inset. */
  isScrollable?: boolean;
  scrollViewProps?: ComponentProps<typeof KeyboardAwareScrollView>;
}

/** Screens lower in the stack stay mounted, so only the focused one may set the status bar. */
function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function useBottomPadding(hasFooter: boolean): number {
  const insets = useSafeAreaInsets();
  return CONTENT_MARGIN + (hasFooter ? 0 : Math.max(insets.bottom, CONTENT_MARGIN));
}

function ScrollableBody({
  footer,
  background = 'background',
  contentClassName,
  scrollViewProps,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentCutOff = contentHeight > viewportHeight + CONTENT_MARGIN;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CONTENT_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.grow}
        {...scrollViewProps}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          scrollViewProps?.onLayout?.(event);
        }}
      >
        <View
          className={mergeClasses('grow gap-3 px-4 pt-1', contentClassName)}
          style={{ paddingBottom }}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className={BACKGROUND_CLASSES[background]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ContentCutOffContext value={isContentCutOff}>{footer}</ContentCutOffContext>
        </View>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, contentClassName, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.fill}
    >
      <View className={mergeClasses('flex-1', contentClassName)}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  header,
  isScrollable = true,
  background = 'background',
  ...bodyProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();
  const Body = isScrollable ? ScrollableBody : FixedBody;

  return (
    <View
      className={mergeClasses('flex-1', BACKGROUND_CLASSES[background])}
      style={{ paddingTop: insets.top }}
    >
      {scheme === 'dark' && <LightStatusBar />}
      {header}
      <Body {...bodyProps} background={background} />
    </View>
  );
}

/** A screen whose header and `hero` sit on the hero gradient, above a rounded content panel. */
export function HeroScreen({
  header,
  hero,
  footer,
  background = 'background',
  contentClassName,
  children,
}: LayoutProps & { hero: ReactNode }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(Boolean(footer));

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <GradientFill gradient="hero" />
      <ThemeScope palette="hero" className="shrink-0">
        {header}
      </ThemeScope>
      <ScrollView bounces={false} className="flex-1" contentContainerClassName="grow">
        <ThemeScope palette="hero" className="shrink-0">
          {hero}
        </ThemeScope>
        <View
          className={mergeClasses(
            'grow gap-3 rounded-t-sheet px-4 pt-5',
            BACKGROUND_CLASSES[background],
            contentClassName,
          )}
          style={{ paddingBottom }}
        >
          {children}
        </View>
      </ScrollView>
      <View className={BACKGROUND_CLASSES[background]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
