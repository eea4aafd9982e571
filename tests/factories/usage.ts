import { startOfTomorrow } from 'date-fns';

import type { Tier, UsageRead } from '@/lib/api/generated';
import type { QuotaName } from '@/modules/usage/logic/quota';

type UsageOptions = Partial<Record<QuotaName, number> & { tier: Tier; resetAt: string }>;

/** Each quota option is the count used today. */
export function buildUsage({
  tier = 'free',
  resetAt = startOfTomorrow().toISOString(),
  ...usedCounts
}: UsageOptions = {}): UsageRead {
  function buildQuota(quota: QuotaName, freeLimit: number, plusLimit: number) {
    const limit = tier === 'plus' ? plusLimit : freeLimit;
    return { used: usedCounts[quota] ?? 0, limit, freeLimit, plusLimit };
  }

  return {
    tier,
    resetAt,
    scans: buildQuota('scans', 3, 100),
    tutorMessages: buildQuota('tutorMessages', 5, 200),
    papers: buildQuota('papers', 1, 10),
    aiSets: buildQuota('aiSets', 3, 30),
  };
}
