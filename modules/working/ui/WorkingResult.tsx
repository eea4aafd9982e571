import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Header, navigateBack } from '@/components/Header';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import type { WorkingCheck } from '@/lib/api/generated';
import { useSolveAction } from '@/modules/ask/ui/useSolveAction';

import { CheckedLines } from './CheckedLines';
import { MistakeHelp } from './MistakeHelp';
import { ResultSummary } from './ResultSummary';
import { SourceCard } from './SourceCard';
import { needsScan, type WorkingSource } from '../logic/draft';

/** Opens the question's solution, or returns to the practice item. */
function ExitButton({ source, variant }: { source: WorkingSource } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const openSolution = (questionId: string) => router.dismissTo(`/solutions/${questionId}`);
  const { solveQuestion, isSubmitting, quotaSheet } = useSolveAction(openSolution);

  function leaveWorking() {
    if (source.kind === 'item') navigateBack();
    else if (source.stage === 'solved') openSolution(source.questionId);
    else solveQuestion(source);
  }

  return (
    <>
      <Button
        variant={variant}
        label={t(`working.result.exit.${source.kind}`)}
        isLoading={isSubmitting}
        onPress={leaveWorking}
        className="grow"
      />
      {quotaSheet}
    </>
  );
}

interface WorkingResultProps {
  source: WorkingSource;
  check: WorkingCheck;
  onEdit: () => void;
}

export function WorkingResult({ source, check, onEdit }: WorkingResultProps) {
  const { t } = useTranslation();
  const isOutOfRange = check.status === 'unsupported' && check.unsupportedIndex === null;
  const isEditingNext = !isOutOfRange && !check.isFinished;
  const header = <Header title={t('working.title')} />;
  const footer = (
    <Footer
      variant="bar"
      caption={
        check.status === 'unsupported' && needsScan(source)
          ? t('working.result.solutionCost')
          : undefined
      }
      className="flex-row flex-wrap"
    >
      <Button
        variant={isEditingNext ? 'primary' : 'outline'}
        label={t('working.result.edit')}
        onPress={onEdit}
        className="grow"
      />
      <ExitButton source={source} variant={isEditingNext ? 'outline' : 'primary'} />
    </Footer>
  );

  if (isOutOfRange) {
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration="steps"
          title={t('working.outOfRange.title')}
          message={t('working.outOfRange.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <ResultSummary check={check} />
      <SourceCard source={source} />
      <CheckedLines check={check}>
        <MistakeHelp
          hint={check.hint ?? t('working.result.rewriteHint')}
          correctedLine={check.correctedLine}
        />
      </CheckedLines>
      <Note icon="shield-checkmark-outline">{t('working.result.method')}</Note>
    </Screen>
  );
}
