import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';
import { useUsageQuery } from '@/modules/usage/data/queries';
import { getRemainingCount } from '@/modules/usage/logic/quota';

import { usePaperQuotaGuard } from './usePaperQuotaGuard';
import { useActiveRun } from '../data/activeRun';

const ILLUSTRATION_WIDTHS = { compact: 96, regular: 146 };

export function PapersHero() {
  const { t } = useTranslation();
  const illustrationWidth = ILLUSTRATION_WIDTHS[useIsCompactWidth() ? 'compact' : 'regular'];
  const run = useActiveRun();
  const { data: usage } = useUsageQuery();
  const { guardAction, quotaSheet } = usePaperQuotaGuard();

  return (
    <>
      <HeroCard className="gap-4">
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1 items-start gap-1.5">
            <Text role="heading" variant="title1">
              {t('papers.list.heroTitle')}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {t('papers.list.heroMessage')}
            </Text>
            {usage && (
              <Badge
                label={t('usage.papers.leftToday', { count: getRemainingCount(usage, 'papers') })}
                className="mt-1.5"
              />
            )}
          </View>
          <Illustration name="paper" width={illustrationWidth} />
        </View>
        {!run && (
          <Button
            icon="play"
            label={t('papers.list.start')}
            onPress={() => guardAction(() => router.navigate('/papers/new'))}
          />
        )}
      </HeroCard>
      {quotaSheet}
    </>
  );
}
