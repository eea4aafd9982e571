import type { SubscriptionPlan } from '@/lib/api/generated';

export interface StorePlan {
  plan: SubscriptionPlan;
  /** Per period, in major units of the currency. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled';
export type RestoreOutcome = 'completed' | 'ownedByAnotherAccount';

/** A store. It never grants Plus itself: its server reports orders to ours (docs/billing.md). */
export interface Billing {
  /** Resolves to no plans when buying is unavailable. */
  getPlans(): Promise<StorePlan[]>;
  /** Rejects when the payment fails. */
  purchase(plan: SubscriptionPlan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Returns the function that removes `listener`. */
  onEntitlementChange(listener: () => void): () => void;
}

/** For a build without a store adapter. Restore then only reads the account's entitlement. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.reject(new Error('This build has no store adapter')),
  restore: () => Promise.resolve('completed'),
  onEntitlementChange: () => () => {},
};
