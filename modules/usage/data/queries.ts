import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAccountScope } from '@/lib/account/accountScope';
import type { UsageRead } from '@/lib/api/generated';
import { buildRefreshOptions, type StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery, type StoredQueryResult } from '@/lib/sync/useStoredQuery';

import { applyDailyReset } from '../logic/quota';

/** Allows for a phone clock that is slightly ahead of the server's. */
const RESET_MARGIN_MS = 2_000;
/** setTimeout fires at once for a delay that overflows 32 bits. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const usageQuery: StoredQuery<UsageRead> = {
  queryKey: ['usage'],
  fetchData: (api, { signal }) => api.getUsage({ signal }),
  meta: { refetchOnEvents: ['usageChanged', 'entitlementChanged'] },
};

/** Returns a function for the `onSettled` of a mutation that spends a quota or changes the tier. */
export function useInvalidateUsage(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: usageQuery.queryKey }),
    [queryClient],
  );
}

/** Returns a function that joins the running request, and resolves to undefined if it fails. */
export function useFetchUsage(): () => Promise<UsageRead | undefined> {
  const scope = useAccountScope();
  return () =>
    scope.queryClient.fetchQuery(buildRefreshOptions(scope, usageQuery)).catch(() => undefined);
}

export function useUsageQuery(): StoredQueryResult<UsageRead> {
  const query = useStoredQuery(usageQuery);
  const invalidateUsage = useInvalidateUsage();
  const [checkedAt, setCheckedAt] = useState(() => new Date());
  const storedUsage = query.data;
  const resetAt = storedUsage?.resetAt;

  useEffect(() => {
    if (resetAt === undefined) return;
    const delayMs = Math.max(0, Date.parse(resetAt) - Date.now()) + RESET_MARGIN_MS;
    const timeoutId = setTimeout(
      () => {
        setCheckedAt(new Date());
        invalidateUsage();
      },
      Math.min(delayMs, MAX_TIMEOUT_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [invalidateUsage, resetAt]);

  const data = useMemo(
    () => storedUsage && applyDailyReset(storedUsage, checkedAt),
    [checkedAt, storedUsage],
  );
  return { ...query, data };
}
