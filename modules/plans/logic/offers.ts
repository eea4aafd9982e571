import type { Locale, SubscriptionPlan } from '@/lib/api/generated';
import type { StorePlan } from '@/lib/services/billing';

const WEEKS_PER_PERIOD: Record<SubscriptionPlan, number> = {
  week: 1,
  month: 4.345,
  quarter: 13.04,
  year: 52.14,
};

export interface Offer extends StorePlan {
  weeklyCost: number;
  /** Compared with the weekly plan; 0 when the store has none. */
  savingPercent: number;
}

/** Returns the store's plans with their savings, longest period first. */
export function buildOffers(storePlans: StorePlan[]): Offer[] {
  const weeklyPrice = storePlans.find(({ plan }) => plan === 'week')?.price;
  return storePlans
    .map((storePlan) => {
      const weekCount = WEEKS_PER_PERIOD[storePlan.plan];
      const savingPercent = weeklyPrice
        ? Math.round((1 - storePlan.price / (weeklyPrice * weekCount)) * 100)
        : 0;
      return { ...storePlan, weeklyCost: storePlan.price / weekCount, savingPercent };
    })
    .sort((left, right) => WEEKS_PER_PERIOD[right.plan] - WEEKS_PER_PERIOD[left.plan]);
}

export function formatPrice(amount: number, currencyCode: string, locale: Locale): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    // Stores write NT$120, not NT$120.00.
    minimumFractionDigits: Number.isInteger(amount) ? 0 : undefined,
  }).format(amount);
}
