import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { hasErrorCode } from '@/lib/api/errors';
import { useHistoryQuery } from '@/modules/history/data/queries';
import { StepListSkeleton } from '@/modules/steps/ui/StepListSkeleton';
import { FollowUpActions } from '@/modules/working/ui/FollowUpActions';
import { useTryFirst } from '@/modules/working/ui/useTryFirst';

import { QuestionCard } from './QuestionCard';
import { SolutionFooter } from './SolutionFooter';
import { SolutionMenu } from './SolutionMenu';
import { SolutionSteps } from './SolutionSteps';
import { UnsolvedScreen } from './UnsolvedScreen';
import { useQuestionQuery, useSolutionPolling } from '../data/queries';
import { useSolveState } from '../data/solve';
import { selectSolutionView } from '../logic/solutionView';

/** A malformed ID in a link gives "invalid_request". */
const MISSING_ERROR_CODES = ['not_found', 'invalid_request'];

function SolvingProgress() {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        isLoading
        tone="primary"
        title={t('solution.solving.title')}
        message={t('solution.solving.message')}
      />
      <OfflineBanner message={t('solution.solving.offline')} />
      <StepListSkeleton />
    </>
  );
}

function MissingQuestionScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('solution.title')} />}>
      <EmptyState
        illustration="search"
        title={t('solution.missing.title')}
        message={t('solution.missing.message')}
        action={{
          label: t('solution.missing.action'),
          onPress: () => router.dismissTo('/history'),
        }}
      />
    </Screen>
  );
}

export function SolutionScreen({ questionId }: { questionId: string }) {
  const { t } = useTranslation();
  const { isSolving, error: requestError } = useSolveState(questionId);
  const query = useQuestionQuery(questionId, { enabled: !isSolving });
  const historyItem = useHistoryQuery().data?.find(({ id }) => id === questionId);
  const detail = query.data;
  const question = detail ?? historyItem;
  const view = selectSolutionView({
    detail,
    historyItem,
    isSolving,
    hasRequestError: requestError !== null,
  });
  useSolutionPolling(questionId, view.kind === 'solving' && !isSolving);
  const solvedQuestion = view.kind === 'ready' ? view.question : undefined;
  const tryFirst = useTryFirst(solvedQuestion);

  const isUnknown = hasErrorCode(query.error, ...MISSING_ERROR_CODES);
  if (isUnknown && historyItem === undefined) return <MissingQuestionScreen />;

  const header = (
    <Header
      title={t('solution.title')}
      subtitle={
        solvedQuestion && t('solution.stepCount', { count: solvedQuestion.solution.steps.length })
      }
      actions={
        question &&
        view.kind !== 'solving' && <SolutionMenu questionId={questionId} detail={detail} />
      }
    />
  );

  if (question && view.kind === 'unsolved') {
    return (
      <UnsolvedScreen
        header={header}
        question={question}
        reason={view.reason}
        requestError={requestError}
      >
        <QuestionCard question={question} />
      </UnsolvedScreen>
    );
  }
  const footer =
    solvedQuestion &&
    (tryFirst.isSolutionHidden ? tryFirst.footer : <SolutionFooter question={solvedQuestion} />);
  return (
    <Screen header={header} footer={footer}>
      {question && <QuestionCard question={question} />}
      {view.kind !== 'unloaded' && tryFirst.content}
      {solvedQuestion && !tryFirst.isSolutionHidden && (
        <>
          <SolutionSteps solution={solvedQuestion.solution} />
          <FollowUpActions question={solvedQuestion} />
        </>
      )}
      {view.kind === 'solving' && <SolvingProgress />}
      {view.kind === 'unloaded' && (
        <QueryFallback query={query}>
          {!question && <Skeleton className="h-24 rounded-card" />}
          <StepListSkeleton />
        </QueryFallback>
      )}
    </Screen>
  );
}
