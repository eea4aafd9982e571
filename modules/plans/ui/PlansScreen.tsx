import { useState } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { playHaptic } from '@/lib/theme/haptics';

import { ActivePlanView } from './ActivePlanView';
import { OfferSkeletons } from './OfferCard';
import { OffersView } from './OffersView';
import { PlansLayout } from './PlansLayout';
import { RestoreRow } from './RestoreRow';
import { useEntitlementQuery, usePurchaseMutation, useRestoreMutation } from '../data/queries';
import { selectNotice, type StoreOutcome } from '../logic/notices';

export function PlansScreen() {
  const entitlementQuery = useEntitlementQuery();
  const entitlement = entitlementQuery.data;
  const [outcome, setOutcome] = useState<StoreOutcome>();
  const purchase = usePurchaseMutation(showOutcome);
  const restore = useRestoreMutation(showOutcome);

  // When Plus ends, an earlier purchase must not look like one that awaits activation.
  const [previousTier, setPreviousTier] = useState(entitlement?.tier);
  if (entitlement?.tier !== previousTier) {
    setPreviousTier(entitlement?.tier);
    if (previousTier === 'plus') setOutcome(undefined);
  }

  function showOutcome(nextOutcome: StoreOutcome | undefined) {
    if (nextOutcome === 'purchased' || nextOutcome === 'restored') playHaptic('success');
    setOutcome(nextOutcome);
  }

  if (entitlement === undefined) {
    return (
      <PlansLayout hasBenefits>
        <QueryFallback query={entitlementQuery}>
          <OfferSkeletons />
        </QueryFallback>
      </PlansLayout>
    );
  }

  const notice = selectNotice(entitlement, outcome);
  const restoreRow = (
    <RestoreRow
      isLoading={restore.isPending}
      isDisabled={purchase.isPending}
      onPress={() => restore.mutate()}
    />
  );

  if (entitlement.tier === 'plus') {
    return <ActivePlanView entitlement={entitlement} notice={notice} restoreRow={restoreRow} />;
  }
  return (
    <OffersView
      notice={notice}
      restoreRow={restoreRow}
      isBuying={purchase.isPending}
      canBuy={!restore.isPending && notice !== 'activating'}
      onBuy={purchase.mutate}
    />
  );
}
