import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Header, navigateBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { PaperRead } from '@/lib/api/generated';

import { useActiveRun } from '../data/activeRun';
import { useContinuePaperMutation, usePendingPaperId } from '../data/start';
import { createClock, hasDeadlinePassed } from '../logic/deadline';

function getStatus(paper: PaperRead, pendingPaperId: string | null) {
  if (paper.id === pendingPaperId) return 'notDownloaded';
  return hasDeadlinePassed(paper, createClock(paper, new Date())) ? 'overdue' : 'open';
}

/** A paper that has no result and is not running on this phone. */
export function UnsubmittedPaper({ paper }: { paper: PaperRead }) {
  const { t } = useTranslation();
  const isOtherPaperRunning = Boolean(useActiveRun());
  const status = getStatus(paper, usePendingPaperId());
  const { mutate: continuePaper, isPending, error } = useContinuePaperMutation(paper.id);
  const canContinue = status !== 'overdue';
  const isBlocked = canContinue && isOtherPaperRunning;

  return (
    <Screen header={<Header navigation="close" />}>
      <EmptyState
        illustration="paper"
        title={t(`papers.unsubmitted.${status}.title`)}
        message={t(`papers.unsubmitted.${status}.message`)}
        action={{
          label: t(`papers.unsubmitted.${status}.action`),
          isLoading: isPending,
          isDisabled: isBlocked,
          onPress: () => (canContinue ? continuePaper() : navigateBack()),
        }}
      >
        {isBlocked && <Banner message={t('papers.alreadyRunning')} />}
        <ErrorBanner error={error} />
      </EmptyState>
    </Screen>
  );
}
