import { showErrorToast } from '@/components/Toast';
import type { AccountUpdate } from '@/lib/api/generated';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

/** Returns a function that queues an account update, and shows a toast if it cannot be stored. */
export function useSaveAccount(): (update: AccountUpdate) => void {
  const enqueue = useEnqueueMutation();
  return (update) =>
    enqueue.mutate({ kind: 'account.update', ...update }, { onError: showErrorToast });
}
