import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import type { SyncAction } from '@/lib/api/generated';

/** Stores an action in the outbox. It succeeds offline, and fails only when storage does. */
export function useEnqueueMutation() {
  const { outbox } = useAccountScope();
  return useMutation({ mutationFn: (action: SyncAction) => outbox.enqueueAction(action) });
}
