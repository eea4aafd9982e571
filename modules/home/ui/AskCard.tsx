import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { HeroArtwork } from '@/components/Illustration';
import { Text } from '@/components/Text';
import type { UsageRead } from '@/lib/api/generated';
import { mergeClasses } from '@/lib/theme/classNames';
import { useHasLargeText } from '@/lib/useHasLargeText';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';
import { getRemainingCount } from '@/modules/usage/logic/quota';

const COUNTER_ICONS = { scans: 'scan', tutorMessages: 'chatbubble-ellipses-outline' } as const;
const LAYOUTS = {
  compact: { artworkWidth: 84, buttonSize: 'medium' },
  regular: { artworkWidth: 124, buttonSize: 'large' },
} as const;

interface AskCardProps {
  usage: UsageRead | undefined;
  onScan: () => void;
  onType: () => void;
}

function UsageCounter({ usage, quota }: { usage: UsageRead; quota: keyof typeof COUNTER_ICONS }) {
  const { t } = useTranslation();
  const { used, limit } = usage[quota];
  return (
    <View accessible className="shrink grow flex-row items-center gap-2">
      <Icon name={COUNTER_ICONS[quota]} size={19} color="mint" />
      <View className="shrink">
        <Text variant="footnote" weight="semibold">
          {t(`home.${quota}.left`, { count: getRemainingCount(usage, quota) })}
        </Text>
        <Text variant="caption" color="mint">
          {t(`home.${quota}.used`, { used, limit })}
        </Text>
      </View>
    </View>
  );
}

export function AskCard({ usage, onScan, onType }: AskCardProps) {
  const { t } = useTranslation();
  const { artworkWidth, buttonSize } = LAYOUTS[useIsCompactWidth() ? 'compact' : 'regular'];
  const hasLargeText = useHasLargeText();

  return (
    <HeroCard className="p-0">
      <HeroArtwork width={artworkWidth} />
      <View className="gap-1 pl-5 pt-5" style={{ paddingRight: artworkWidth }}>
        <Text role="heading" variant="title1">
          {t('home.heroTitle')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('home.heroMessage')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2 p-4 pt-5">
        <Button
          size={buttonSize}
          icon="camera"
          label={t('home.scan')}
          onPress={onScan}
          className="grow-[8] px-3"
        />
        <Button
          variant="soft"
          size={buttonSize}
          icon="text"
          label={t('home.type')}
          onPress={onType}
          className="grow-[3] px-2"
        />
      </View>
      {usage && (
        <View
          className={mergeClasses('gap-2 bg-surfaceMuted px-4 py-2', !hasLargeText && 'flex-row')}
        >
          <UsageCounter usage={usage} quota="scans" />
          <UsageCounter usage={usage} quota="tutorMessages" />
        </View>
      )}
    </HeroCard>
  );
}
