import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/lib/api/connectivity';
import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { useSolveMutation, type SolvableQuestion } from '../data/solve';
import type { UnsolvedReason } from '../logic/solutionView';

const TOO_MANY_REQUESTS = 429;

/** "free" is claimed only when the server has said that it used no scan. */
const NOTICES = {
  timeout: { illustration: 'error', charge: 'free' },
  error: { illustration: 'error', charge: 'free' },
  limited: { illustration: 'limit', charge: 'free' },
  offline: { illustration: 'offline', charge: 'atMostOne' },
  unconfirmed: { illustration: 'error', charge: 'atMostOne' },
} as const;

type UnsolvedScreenProps = PropsWithChildren<{
  header: ReactNode;
  question: SolvableQuestion;
  reason: UnsolvedReason;
  requestError: Error | null;
}>;

function UnsolvedNotice({
  reason,
  requestError,
}: Pick<UnsolvedScreenProps, 'reason' | 'requestError'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLimited = requestError instanceof ApiError && requestError.status === TOO_MANY_REQUESTS;
  const cause = reason === 'unconfirmed' && !isOnline ? 'offline' : reason;
  const noticeName = isLimited ? 'limited' : cause;
  const { illustration, charge } = NOTICES[noticeName];

  return (
    <EmptyState
      illustration={illustration}
      title={t(`solution.unsolved.${noticeName}.title`)}
      message={
        isLimited ? getErrorMessage(requestError, t) : t(`solution.unsolved.${cause}.message`)
      }
    >
      <Badge
        icon="checkmark-circle"
        label={t(`solution.charges.${charge}`)}
        className="self-center"
      />
    </EmptyState>
  );
}

export function UnsolvedScreen({
  header,
  question,
  reason,
  requestError,
  children,
}: UnsolvedScreenProps) {
  const { t } = useTranslation();
  const solve = useSolveMutation();
  const { guardAction, quotaSheet } = useQuotaGuard('scans');

  function retrySolve() {
    // After a lost response, the last scan may be this question's own, so the server decides.
    const mayBeCharged = reason === 'unconfirmed' && !hasErrorCode(requestError, 'quota_exceeded');
    if (mayBeCharged) solve.mutate(question);
    else guardAction(() => solve.mutate(question));
  }

  return (
    <Screen
      header={header}
      footer={
        <Footer className="gap-1 pb-1">
          <Button icon="refresh" label={t('common.retry')} onPress={retrySolve} />
          <Button
            variant="text"
            label={t('solution.editQuestion')}
            onPress={() => router.replace(`/type?questionId=${question.id}`)}
          />
        </Footer>
      }
    >
      {children}
      <UnsolvedNotice reason={reason} requestError={requestError} />
      {quotaSheet}
    </Screen>
  );
}
