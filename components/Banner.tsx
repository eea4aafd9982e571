import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import { TONES } from '@/lib/theme/tones';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useLiveAnnouncement } from './useLiveAnnouncement';

const DEFAULT_ICONS = {
  primary: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
  practice: 'information-circle',
  review: 'sparkles',
} as const;

const ACTION_HIT_SLOP = 13;

type BannerProps = PropsWithChildren<{
  tone?: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  isLoading?: boolean;
  action?: { label: string; onPress: () => void };
  className?: string;
}>;

export function Banner({
  tone = 'warning',
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  isLoading = false,
  action,
  className,
  children,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useLiveAnnouncement([title, message].filter(Boolean).join('\n'));

  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      className={mergeClasses('flex-row gap-2.5 rounded-control px-3.5 py-3', className)}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="h-[22px] justify-center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon name={icon} color={foreground} />
        )}
      </View>
      <View className="flex-1 justify-center gap-0.5">
        {!!title && (
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="footnote" color={foreground}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <PressableScale
            hitSlop={ACTION_HIT_SLOP}
            onPress={() => action.onPress()}
            className="self-start"
          >
            <Text variant="footnote" weight="bold" color={foreground} className="underline">
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}
