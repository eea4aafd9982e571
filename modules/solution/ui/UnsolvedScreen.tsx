import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/lib/api/connectivity';
import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';
import { useUsageQuery } from '@/modules/usage/data/queries';
import { getRemainingCount } from '@/modules/usage/logic/quota';
import { QuotaCard } from '@/modules/usage/ui/QuotaCard';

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
  const isCompact = useIsCompactHeight();
  const isLimited = requestError instanceof ApiError && requestError.status === TOO_MANY_REQUESTS;
  const cause = reason === 'unconfirmed' && !isOnline ? 'offline' : reason;
  const noticeName = isLimited ? 'limited' : cause;
  const { illustration, charge } = NOTICES[noticeName];

  return (
    <EmptyState
      illustration={isCompact ? undefined : illustration}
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
  const { data: usage } = useUsageQuery();
  const isQuotaRefused =
    hasErrorCode(requestError, 'quota_exceeded') &&
    usage &&
    getRemainingCount(usage, 'scans') === 0;

  if (isQuotaRefused) {
    return (
      <Screen header={header}>
        {children}
        <QuotaCard quota="scans" />
        <Note icon="time-outline">{t('solution.savedInHistory')}</Note>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Footer className="gap-1 pb-1">
          <Button icon="refresh" label={t('common.retry')} onPress={() => solve.mutate(question)} />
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
    </Screen>
  );
}
