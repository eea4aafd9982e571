import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Header } from '@/components/Header';
import { HeroArtwork } from '@/components/Illustration';
import { HeroScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useUsageQuery } from '@/modules/usage/data/queries';

import { PLUS_QUOTAS } from './plusQuotas';

/** Three tiles fit side by side from this width, at the default font size. */
const MIN_TILE_ROW_WIDTH = 380;

interface BenefitProps {
  plusLimit: number;
  unit: string;
  freeLabel: string;
}

function BenefitTile({ plusLimit, unit, freeLabel }: BenefitProps) {
  return (
    <View
      accessible
      aria-label={`${plusLimit} ${unit}. ${freeLabel}`}
      className="grow rounded-control bg-primarySoft p-2.5"
    >
      <View className="flex-row items-baseline justify-between gap-1.5">
        <Text variant="title2" weight="extrabold">
          {plusLimit}
        </Text>
        <Text variant="caption" color="mint">
          {freeLabel}
        </Text>
      </View>
      <Text variant="caption" weight="semibold">
        {unit}
      </Text>
    </View>
  );
}

function BenefitRow({ plusLimit, unit, freeLabel }: BenefitProps) {
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <Text variant="headline" className="min-w-9">
        {plusLimit}
      </Text>
      <Text variant="footnote" weight="semibold" className="flex-1">
        {unit}
      </Text>
      <Text variant="caption" color="mint">
        {freeLabel}
      </Text>
    </View>
  );
}

function Benefits() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { data: usage, isFetching } = useUsageQuery();
  if (usage === undefined) return isFetching && <Skeleton className="h-16" />;

  const isNarrow = width / fontScale < MIN_TILE_ROW_WIDTH;
  const Benefit = isNarrow ? BenefitRow : BenefitTile;
  return (
    <View className={isNarrow ? 'rounded-control bg-primarySoft px-3 py-2' : 'flex-row gap-2'}>
      {PLUS_QUOTAS.map(({ quota }) => (
        <Benefit
          key={quota}
          plusLimit={usage[quota].plusLimit}
          unit={t(`plans.quotas.${quota}.perDay`)}
          freeLabel={t('plans.freeLimit', { limit: usage[quota].freeLimit })}
        />
      ))}
    </View>
  );
}

type PlansLayoutProps = PropsWithChildren<{
  tagline?: string;
  hasBenefits?: boolean;
  footer?: ReactNode;
}>;

export function PlansLayout({ tagline, hasBenefits = false, footer, children }: PlansLayoutProps) {
  const { t } = useTranslation();
  const hero = (
    <View className="gap-3 px-4 pb-4">
      <HeroArtwork width={100} />
      <View className="min-h-[84px] justify-center gap-1 pl-1 pr-16">
        <View accessible role="heading" className="flex-row flex-wrap items-center gap-2">
          <Text variant="display">{t('common.appName')}</Text>
          <View className="rounded-[10px] bg-reward px-2.5 py-0.5">
            <Text variant="headline" color="onReward">
              {t('plans.plus')}
            </Text>
          </View>
        </View>
        <Text color="textSecondary">{tagline ?? t('plans.tagline')}</Text>
      </View>
      {hasBenefits && <Benefits />}
    </View>
  );

  return (
    <HeroScreen header={<Header navigation="close" />} hero={hero} footer={footer}>
      {children}
    </HeroScreen>
  );
}
