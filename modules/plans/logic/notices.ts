import type { EntitlementRead } from '@/lib/api/generated';

export type StoreOutcome =
  | 'purchased'
  | 'purchaseCancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'ownedByAnotherAccount'
  | 'restoreFailed';

export type PlanNotice = StoreOutcome | 'activating' | 'cancelled' | 'grace' | 'expired';

/** Chooses the banner for an entitlement and the outcome of the latest Buy or Restore. */
export function selectNotice(
  { tier, state, isCancelled }: EntitlementRead,
  outcome: StoreOutcome | undefined,
): PlanNotice | undefined {
  if (outcome === 'restoreFailed') return outcome;
  if (state === 'grace') return 'grace';
  if (tier === 'plus') {
    if (isCancelled) return 'cancelled';
    return outcome === 'purchased' || outcome === 'restored' ? outcome : undefined;
  }
  // The store's server can report an order some time after the phone has paid for it.
  if (outcome === 'purchased') return 'activating';
  if (outcome !== undefined && outcome !== 'restored') return outcome;
  return state === 'expired' ? 'expired' : undefined;
}
