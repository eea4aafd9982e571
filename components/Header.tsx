import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { SegmentedProgress, type SegmentedProgressProps } from './SegmentedProgress';
import { Text } from './Text';

const MAX_HEADER_FONT_SCALE = 1.4;

/** Goes back, or to Home when a link opened the screen with nothing below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface NavigationProps {
  navigation?: 'back' | 'close' | 'none';
  /** Replaces `navigateBack`. */
  onNavigate?: () => void;
}

function NavigationButton({ navigation = 'back', onNavigate = navigateBack }: NavigationProps) {
  const { t } = useTranslation();
  if (navigation === 'none') return null;
  return (
    <IconButton
      icon={navigation === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${navigation}`)}
      onPress={() => onNavigate()}
    />
  );
}

interface HeaderProps extends NavigationProps, PropsWithChildren {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** `children` are centred below the title, or in place of it. */
export function Header({ title, subtitle, actions, children, ...navigationProps }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-10 flex-1 items-start">
        <NavigationButton {...navigationProps} />
      </View>
      <View className={actions ? 'max-w-[48%] items-center' : 'shrink items-center'}>
        {!!title && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View className="min-w-10 flex-1 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  leading?: ReactNode;
  /** Shown before the Settings button. */
  actions?: ReactNode;
}

export function TabHeader({ title, caption, leading, actions }: TabHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-2">
      {leading}
      <View className="flex-1 pl-1">
        {!!caption && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
        <Text
          role="heading"
          variant={caption ? 'title2' : 'title1'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {actions}
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

/** A close button, one segment per question or card, and `label` ("3 of 5"). */
export function ProgressHeader({
  onClose,
  ...progressProps
}: SegmentedProgressProps & { onClose?: () => void }) {
  return (
    <View className="min-h-14 flex-row items-center gap-3.5 px-4 py-2">
      <NavigationButton navigation="close" onNavigate={onClose} />
      <SegmentedProgress {...progressProps} className="flex-1" />
      <Text
        variant="footnote"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {progressProps.label}
      </Text>
    </View>
  );
}
