import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { usePendingPaperId } from '../data/start';

/** Does not block a pending start: that may be what spent the quota, and recovering it is free. */
export function usePaperQuotaGuard(): ReturnType<typeof useQuotaGuard> {
  const guard = useQuotaGuard('papers');
  const hasPendingStart = usePendingPaperId() !== null;
  return hasPendingStart ? { ...guard, guardAction: (action) => action() } : guard;
}
