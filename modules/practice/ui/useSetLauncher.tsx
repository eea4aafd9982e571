import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import type { ItemOrigin, PracticeTopic } from '@/lib/api/generated';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { useCreateSetMutation } from '../data/sets';

/** Starts a new set. The caller renders the returned `statusView` above its start button. */
export function useSetLauncher(onCreated: (setId: string) => void) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error, variables, reset } = useCreateSetMutation();
  const { guardAction, handleQuotaError, quotaSheet } = useQuotaGuard('aiSets');

  function startSet(topic: PracticeTopic, origin: ItemOrigin) {
    const createSet = () =>
      mutate(
        { topic, origin },
        { onSuccess: ({ id }) => onCreated(id), onError: handleQuotaError },
      );
    if (origin === 'bank') createSet();
    else if (isOnline) guardAction(createSet);
    else router.navigate('/ai-offline');
  }

  const statusView = (
    <>
      {isPending && variables.origin === 'ai' && (
        <Banner isLoading tone="review" message={t('practice.source.generating')} />
      )}
      {error && !hasErrorCode(error, 'quota_exceeded') && (
        <Banner
          tone="danger"
          title={t('practice.source.failed')}
          message={getErrorMessage(error, t)}
        />
      )}
      {quotaSheet}
    </>
  );
  return { startSet, isStarting: isPending, statusView, resetLauncher: reset };
}
