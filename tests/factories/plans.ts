import type { EntitlementRead } from '@/lib/api/generated';
import { unavailableBilling, type Billing, type StorePlan } from '@/lib/services/billing';

export const FREE_ENTITLEMENT: EntitlementRead = {
  tier: 'free',
  state: 'none',
  plan: null,
  expiresAt: null,
  storeOrderId: null,
  isCancelled: false,
};

export const PLUS_ENTITLEMENT: EntitlementRead = {
  tier: 'plus',
  state: 'active',
  plan: 'year',
  expiresAt: '2027-09-02T12:00:00Z',
  storeOrderId: 'order-1',
  isCancelled: false,
};

export const STORE_PLANS: StorePlan[] = [
  { plan: 'week', price: 3.99, currencyCode: 'USD' },
  { plan: 'month', price: 9.99, currencyCode: 'USD' },
  { plan: 'quarter', price: 24.99, currencyCode: 'USD' },
  { plan: 'year', price: 69.99, currencyCode: 'USD' },
];

export function buildBilling(overrides: Partial<Billing> = {}): Billing {
  return { ...unavailableBilling, getPlans: async () => STORE_PLANS, ...overrides };
}
