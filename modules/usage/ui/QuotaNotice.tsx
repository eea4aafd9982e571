import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import type { UsageRead } from '@/lib/api/generated';
import { formatClockTime } from '@/lib/i18n/dates';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';
import { useNow } from '@/lib/useNow';

import { getTimeUntilReset, type QuotaName } from '../logic/quota';

const REFRESH_INTERVAL_MS = 30_000;

function ResetTime({ resetAt }: { resetAt: string }) {
  const { t } = useTranslation();
  const { hours, minutes } = getTimeUntilReset(resetAt, useNow(REFRESH_INTERVAL_MS));
  return (
    <View className="min-h-12 flex-row flex-wrap items-center gap-x-2 rounded-control bg-surfaceMuted px-3.5 py-3">
      <Icon name="time-outline" color="textSecondary" />
      <Text weight="semibold" className="grow">
        {t('usage.resetsAt', { time: formatClockTime(resetAt) })}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {hours > 0 ? t('usage.inHours', { hours, minutes }) : t('usage.inMinutes', { minutes })}
      </Text>
    </View>
  );
}

interface QuotaNoticeProps {
  quota: QuotaName;
  usage: UsageRead;
  isCompact?: boolean;
}

/** Says that `quota` is spent, what Plus would give, and when it resets. */
export function QuotaNotice({ quota, usage, isCompact = false }: QuotaNoticeProps) {
  const { t } = useTranslation();
  const { limit, plusLimit } = usage[quota];
  const isShortScreen = useIsCompactHeight();
  const isFreeTier = usage.tier === 'free';

  return (
    <View className="gap-4">
      <View className="items-center">
        {!(isCompact && isShortScreen) && (
          <Illustration name="limit" width={isCompact ? 130 : 176} />
        )}
        <Text
          role="heading"
          variant={isCompact ? 'title2' : 'title1'}
          className="mb-1.5 mt-3 text-center"
        >
          {t(`usage.${quota}.spent`, { count: limit })}
        </Text>
        {!(isCompact && isFreeTier) && (
          <Text color="textSecondary" className="text-center">
            {t(quota === 'aiSets' ? 'usage.bankStillOpen' : 'usage.practiceStillOpen')}
          </Text>
        )}
        {isFreeTier && (
          <Text color="textSecondary" className="text-center">
            {t(`usage.${quota}.plusOffer`, { limit: plusLimit })}
          </Text>
        )}
      </View>
      <ResetTime resetAt={usage.resetAt} />
    </View>
  );
}
