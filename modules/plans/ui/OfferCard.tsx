import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RadioCard } from '@/components/RadioCard';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { zSubscriptionPlan } from '@/lib/api/generated/zod.gen';
import { useLocale } from '@/state/preferences';

import { formatPrice, type Offer } from '../logic/offers';

interface OfferCardProps {
  offer: Offer;
  hasBestSaving: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, hasBestSaving, ...radioProps }: OfferCardProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { plan, price, weeklyCost, savingPercent, currencyCode } = offer;

  return (
    <RadioCard {...radioProps} indicatorPosition="start" className="py-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline">{t(`plans.periods.${plan}.name`)}</Text>
          {plan === 'week' && <Badge tone="neutral" label={t('plans.basePrice')} />}
          {savingPercent > 0 && (
            <Badge
              tone={hasBestSaving ? 'reward' : 'primary'}
              label={t('plans.saving', { percent: savingPercent })}
            />
          )}
        </View>
        <Text variant="headline">{formatPrice(price, currencyCode, locale)}</Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="footnote" color="textMuted">
          {t('plans.weeklyCost', { price: formatPrice(weeklyCost, currencyCode, locale) })}
        </Text>
        <Text variant="footnote" color="textMuted">
          {t(`plans.periods.${plan}.interval`)}
        </Text>
      </View>
    </RadioCard>
  );
}

export function OfferSkeletons() {
  return zSubscriptionPlan.options.map((plan) => (
    <Skeleton key={plan} className="h-[72px] rounded-card" />
  ));
}
