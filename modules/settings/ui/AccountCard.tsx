import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useEntitlementQuery } from '@/modules/plans/data/queries';
import { NoticeBanner } from '@/modules/plans/ui/NoticeBanner';

import { useAccount } from '../data/account';

export function AccountCard() {
  const { t } = useTranslation();
  const email = useAccount()?.email;
  const { data: entitlement } = useEntitlementQuery();
  const tier = entitlement?.tier ?? 'unknown';

  return (
    <>
      <HeroCard className="flex-row flex-wrap items-center gap-3 p-4">
        <View aria-hidden className="h-12 w-12 items-center justify-center rounded-control bg-mint">
          {email ? (
            <Text variant="title2" color="onMint" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {email.charAt(0).toUpperCase()}
            </Text>
          ) : (
            <Icon name="person" color="onMint" />
          )}
        </View>
        <View className="min-w-[140px] flex-1 grow-[99]">
          <Text variant="headline">{t(`settings.tiers.${tier}.title`)}</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
        <Button
          size="medium"
          label={t(`settings.tiers.${tier}.action`)}
          onPress={() => router.navigate('/plans')}
          className="grow"
        />
      </HeroCard>
      {entitlement?.state === 'grace' && <NoticeBanner notice="grace" />}
    </>
  );
}
