import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import type { PracticeItem } from '@/lib/api/generated';

import { ProgressBadges } from './ProgressBadges';
import type { PaperRun } from '../data/PaperRun';
import { useSubmitRunMutation } from '../data/activeRun';
import { isBlank, isUnreadable } from '../logic/score';

function UnreadableAnswersBanner({ items, answers }: { items: PracticeItem[]; answers: string[] }) {
  const { t } = useTranslation();
  const questionNumbers = items.flatMap((item, index) =>
    isUnreadable(item, answers[index] ?? '') ? [index + 1] : [],
  );
  if (questionNumbers.length === 0) return null;
  return (
    <Banner
      message={t('papers.submit.unreadable', {
        count: questionNumbers.length,
        numbers: questionNumbers.join(t('papers.submit.numberSeparator')),
      })}
    />
  );
}

interface SubmitDialogProps {
  run: PaperRun;
  isVisible: boolean;
  onClose: () => void;
}

export function SubmitDialog({ run, isVisible, onClose }: SubmitDialogProps) {
  const { t } = useTranslation();
  const progress = useStore(run.store, (state) => state.progress);
  const { mutate: submitRun, isPending, error } = useSubmitRunMutation(run);
  const blankCount = progress.answers.filter(isBlank).length;

  return (
    <Dialog
      isVisible={isVisible}
      icon="document-text"
      title={t('papers.submit.title')}
      message={
        blankCount > 0
          ? t('papers.submit.blanks', { count: blankCount })
          : t('papers.submit.noBlanks')
      }
      confirmLabel={t('papers.submit.confirm')}
      cancelLabel={t('papers.keepWorking')}
      isLoading={isPending}
      error={error}
      onConfirm={submitRun}
      onClose={onClose}
    >
      <ProgressBadges progress={progress} className="justify-center pb-2" />
      <UnreadableAnswersBanner items={run.paper.items} answers={progress.answers} />
    </Dialog>
  );
}
