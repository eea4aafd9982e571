import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { getErrorMessage } from '@/lib/api/errors';
import type { AccountUpdate } from '@/lib/api/generated';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

/** Returns a function that queues an account update, and shows a toast if it cannot be stored. */
export function useSaveAccount(): (update: AccountUpdate) => void {
  const { t } = useTranslation();
  const enqueue = useEnqueueMutation();
  return (update) =>
    enqueue.mutate(
      { kind: 'account.update', ...update },
      { onError: (error) => showToast({ message: getErrorMessage(error, t), isError: true }) },
    );
}
