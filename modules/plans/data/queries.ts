import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountScope } from '@/lib/account/accountScope';
import type { EntitlementRead, SubscriptionPlan } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services';
import { saveStoredData, type StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';
import { useInvalidateUsage } from '@/modules/usage/data/queries';

import type { StoreOutcome } from '../logic/notices';

const billingQueryKey = ['billing'] as const;

const entitlementQuery: StoredQuery<EntitlementRead> = {
  queryKey: [...billingQueryKey, 'entitlement'],
  fetchData: (api, { signal }) => api.getEntitlement({ signal }),
  meta: { refetchOnEvents: ['entitlementChanged'] },
};

type OutcomeListener = (outcome: StoreOutcome | undefined) => void;

export function useEntitlementQuery() {
  return useStoredQuery(entitlementQuery);
}

export function useStorePlansQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: [...billingQueryKey, 'plans'], queryFn: () => billing.getPlans() });
}

/** Refetches whatever depends on the store when the store reports a change. */
export function useBillingEvents(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const invalidateUsage = useInvalidateUsage();

  useEffect(
    () =>
      billing.onEntitlementChange(() => {
        void queryClient.invalidateQueries({ queryKey: billingQueryKey });
        invalidateUsage();
      }),
    [billing, invalidateUsage, queryClient],
  );
}

export function usePurchaseMutation(onOutcome: OutcomeListener) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (plan: SubscriptionPlan): Promise<StoreOutcome> => {
      if ((await billing.purchase(plan)) === 'cancelled') return 'purchaseCancelled';
      // Invalidation never rejects, so a failed refetch is not shown as a failed payment.
      await queryClient.invalidateQueries({ queryKey: entitlementQuery.queryKey });
      return 'purchased';
    },
    onMutate: () => onOutcome(undefined),
    onSuccess: (outcome) => onOutcome(outcome),
    onError: () => onOutcome('purchaseFailed'),
    onSettled: useInvalidateUsage(),
  });
}

export function useRestoreMutation(onOutcome: OutcomeListener) {
  const { api, billing } = useServices();
  const scope = useAccountScope();
  return useMutation({
    mutationFn: async (): Promise<StoreOutcome> => {
      const storeResult = await billing.restore();
      const entitlement = await api.getEntitlement();
      await saveStoredData(scope, entitlementQuery, entitlement);
      if (entitlement.tier === 'plus') return 'restored';
      return storeResult === 'completed' ? 'nothingToRestore' : storeResult;
    },
    onMutate: () => onOutcome(undefined),
    onSuccess: (outcome) => onOutcome(outcome),
    onError: () => onOutcome('restoreFailed'),
    onSettled: useInvalidateUsage(),
  });
}
