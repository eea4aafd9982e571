import { hasErrorCode, parseErrorResponse } from '@/lib/api/errors';
import type { BillingEvent, OrderStatus, SubscriptionPlan } from '@/lib/api/generated';
import { zSubscriptionPlan } from '@/lib/api/generated/zod.gen';
import type { Billing, PurchaseOutcome, RestoreOutcome, StorePlan } from '@/lib/services/billing';
import { useSessionStore } from '@/state/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { add, type Duration } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const CURRENCY_CODES = ['USD', 'TWD', 'JPY'] as const;
export const PURCHASE_RESULTS = ['success', 'cancel', 'failure', 'unavailable'] as const;

const PRICES = {
  USD: { week: 3.99, month: 9.99, quarter: 24.99, year: 69.99 },
  TWD: { week: 120, month: 320, quarter: 790, year: 2190 },
  JPY: { week: 600, month: 1500, quarter: 3800, year: 10800 },
};
const PERIODS: Record<SubscriptionPlan, Duration> = {
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { years: 1 },
};
const GRACE_PERIOD: Duration = { days: 16 };

type FakeOrder = Omit<BillingEvent, 'accountId' | 'occurredAt'>;

interface FakeStoreState {
  currencyCode: (typeof CURRENCY_CODES)[number];
  purchaseResult: (typeof PURCHASE_RESULTS)[number];
  order: FakeOrder | null;
}

/** The device's store account. Like a real one, it outlives a Stepwell account. */
export const useFakeStore = create<FakeStoreState>()(
  persist((): FakeStoreState => ({ currencyCode: 'USD', purchaseResult: 'success', order: null }), {
    name: 'dev/fake-store',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function computeExpiry(duration: Duration): string {
  return add(new Date(), duration).toISOString();
}

export class FakeBilling implements Billing {
  constructor(private readonly apiUrl: string) {}

  async getPlans(): Promise<StorePlan[]> {
    const { currencyCode, purchaseResult } = useFakeStore.getState();
    if (purchaseResult === 'unavailable') return [];
    return zSubscriptionPlan.options.map((plan) => ({
      plan,
      price: PRICES[currencyCode][plan],
      currencyCode,
    }));
  }

  async purchase(plan: SubscriptionPlan): Promise<PurchaseOutcome> {
    const { purchaseResult } = useFakeStore.getState();
    if (purchaseResult === 'cancel') return 'cancelled';
    if (purchaseResult === 'failure') throw new Error('The fake store declined the payment');

    const expiresAt = computeExpiry(PERIODS[plan]);
    await this.reportOrder({ orderId: randomUUID(), status: 'active', plan, expiresAt });
    return 'purchased';
  }

  async restore(): Promise<RestoreOutcome> {
    const { order } = useFakeStore.getState();
    try {
      if (order) await this.reportOrder(order);
      return 'completed';
    } catch (error) {
      if (hasErrorCode(error, 'order_conflict')) return 'ownedByAnotherAccount';
      throw error;
    }
  }

  onEntitlementChange(listener: () => void): () => void {
    return useFakeStore.subscribe(listener);
  }

  async changeOrderStatus(order: FakeOrder, status: OrderStatus): Promise<void> {
    const expiryByStatus: Record<OrderStatus, string> = {
      active: computeExpiry(PERIODS[order.plan]),
      grace: computeExpiry(GRACE_PERIOD),
      cancelled: order.expiresAt,
      expired: new Date().toISOString(),
      refunded: order.expiresAt,
    };
    await this.reportOrder({ ...order, status, expiresAt: expiryByStatus[status] });
  }

  private async reportOrder(order: FakeOrder): Promise<void> {
    const response = await fetch(`${this.apiUrl}/dev/billing/orders`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${useSessionStore.getState().token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(order),
    });
    if (!response.ok) throw parseErrorResponse(await response.json(), response.status);
    useFakeStore.setState({ order });
  }
}
