import { useState } from 'react';

import { hasErrorCode } from '@/lib/api/errors';

import { QuotaSheet } from './QuotaSheet';
import { useFetchUsage, useInvalidateUsage, useUsageQuery } from '../data/queries';
import { isQuotaSpent, type QuotaName } from '../logic/quota';

/** Blocks an action whose quota is spent. The caller renders the returned `quotaSheet`. */
export function useQuotaGuard(quota: QuotaName) {
  const { data: usage, isFetching } = useUsageQuery();
  const fetchUsage = useFetchUsage();
  const invalidateUsage = useInvalidateUsage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isChecking, setIsChecking] = useState(false);

  /** Runs `action`, or opens the sheet. With unknown usage it runs, and the server decides. */
  function guardAction(action: () => void): void {
    function runOrBlock(currentUsage: typeof usage) {
      setIsChecking(false);
      if (currentUsage && isQuotaSpent(currentUsage, quota, new Date())) setIsSheetVisible(true);
      else action();
    }

    if (isChecking) return;
    if (usage !== undefined || !isFetching) return runOrBlock(usage);
    setIsChecking(true);
    void fetchUsage().then(runOrBlock);
  }

  /** Opens the sheet and returns true if `error` is the server's quota refusal. */
  function handleQuotaError(error: unknown): boolean {
    if (!hasErrorCode(error, 'quota_exceeded')) return false;
    invalidateUsage();
    setIsSheetVisible(true);
    return true;
  }

  const quotaSheet = (
    <QuotaSheet quota={quota} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
  );
  return { guardAction, handleQuotaError, quotaSheet };
}
