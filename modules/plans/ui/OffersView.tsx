import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Note } from '@/components/Note';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import type { SubscriptionPlan } from '@/lib/api/generated';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';
import { useLocale } from '@/state/preferences';

import { NoticeBanner } from './NoticeBanner';
import { OfferCard, OfferSkeletons } from './OfferCard';
import { PlansLayout } from './PlansLayout';
import { useStorePlansQuery } from '../data/queries';
import type { PlanNotice } from '../logic/notices';
import { buildOffers, formatPrice, type Offer } from '../logic/offers';

interface OfferListProps {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  onSelect: (plan: SubscriptionPlan) => void;
}

function OfferList({ offers, selectedOffer, onSelect }: OfferListProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  if (offers.length === 0) {
    return (
      <EmptyState
        illustration={isCompact ? undefined : 'steps'}
        title={t('plans.unavailable.title')}
        message={t('plans.unavailable.message')}
      />
    );
  }

  const bestSavingPercent = Math.max(...offers.map((offer) => offer.savingPercent));
  return (
    <>
      <OfflineBanner message={t('plans.offline')} />
      <View role="radiogroup" aria-label={t('plans.choosePlan')} className="gap-2">
        {offers.map((offer) => (
          <OfferCard
            key={offer.plan}
            offer={offer}
            hasBestSaving={offer.savingPercent === bestSavingPercent}
            isSelected={offer === selectedOffer}
            onPress={() => onSelect(offer.plan)}
          />
        ))}
      </View>
      <Note>
        <Text weight="bold" color="text">
          {t('plans.noFreeTrial')}
        </Text>{' '}
        {t('plans.purchaseTerms')}
      </Note>
    </>
  );
}

interface OffersViewProps {
  notice: PlanNotice | undefined;
  restoreRow: ReactNode;
  isBuying: boolean;
  canBuy: boolean;
  onBuy: (plan: SubscriptionPlan) => void;
}

export function OffersView({ notice, restoreRow, isBuying, canBuy, onBuy }: OffersViewProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const plansQuery = useStorePlansQuery();
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>();
  const offers = buildOffers(plansQuery.data ?? []);
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  // An outcome is beside its button, because the top of the list may be scrolled out of view.
  const footer = (
    <Footer className="pb-1">
      {notice && notice !== 'expired' && <NoticeBanner notice={notice} />}
      {offer && (
        <Button
          label={t(`plans.periods.${offer.plan}.buy`, {
            price: formatPrice(offer.price, offer.currencyCode, locale),
          })}
          isLoading={isBuying}
          isDisabled={!canBuy || !isOnline}
          onPress={() => onBuy(offer.plan)}
        />
      )}
      {restoreRow}
    </Footer>
  );

  return (
    <PlansLayout hasBenefits footer={footer}>
      {notice === 'expired' && <NoticeBanner notice={notice} />}
      {plansQuery.data === undefined ? (
        <QueryFallback query={plansQuery}>
          <OfferSkeletons />
        </QueryFallback>
      ) : (
        <OfferList offers={offers} selectedOffer={offer} onSelect={setSelectedPlan} />
      )}
    </PlansLayout>
  );
}
