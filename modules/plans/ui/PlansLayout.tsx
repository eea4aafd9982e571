import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/Header';
import { HeroArtwork } from '@/components/Illustration';
import { HeroScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useUsageQuery } from '@/modules/usage/data/queries';

import { PLUS_QUOTAS } from './plusQuotas';

function BenefitTiles() {
  const { t } = useTranslation();
  const { data: usage, isFetching } = useUsageQuery();
  if (usage === undefined) return isFetching && <Skeleton className="h-16" />;

  return (
    <View className="flex-row flex-wrap gap-2">
      {PLUS_QUOTAS.map(({ quota }) => (
        <View key={quota} accessible className="grow rounded-control bg-primarySoft px-2.5 py-2.5">
          <View className="justify-between gap-x-1.5 min-[380px]:flex-row min-[380px]:items-baseline">
            <Text variant="title2" weight="extrabold">
              {usage[quota].plusLimit}
            </Text>
            <Text variant="caption" color="mint">
              {t('plans.freeLimit', { limit: usage[quota].freeLimit })}
            </Text>
          </View>
          <Text variant="caption" weight="semibold">
            {t(`plans.quotas.${quota}.perDay`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type PlansLayoutProps = PropsWithChildren<{ isPlus: boolean; footer?: ReactNode }>;

export function PlansLayout({ isPlus, footer, children }: PlansLayoutProps) {
  const { t } = useTranslation();
  const hero = (
    <View className="gap-3 px-4 pb-4">
      <HeroArtwork width={100} className="absolute -top-2 right-0" />
      <View className="min-h-[84px] justify-center gap-1 pl-1 pr-16">
        <View accessible role="heading" className="flex-row flex-wrap items-center gap-2">
          <Text variant="display">{t('common.appName')}</Text>
          <View className="rounded-[10px] bg-reward px-2.5 py-0.5">
            <Text variant="headline" color="onReward">
              {t('plans.plus')}
            </Text>
          </View>
        </View>
        <Text color="textSecondary">{t(isPlus ? 'plans.activeTagline' : 'plans.tagline')}</Text>
      </View>
      {!isPlus && <BenefitTiles />}
    </View>
  );

  return (
    <HeroScreen header={<Header navigation="close" />} hero={hero} footer={footer}>
      {children}
    </HeroScreen>
  );
}
