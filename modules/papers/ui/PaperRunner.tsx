import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LeaveDialog } from '@/components/LeaveDialog';
import { Screen } from '@/components/Screen';
import { getErrorMessage } from '@/lib/api/errors';

import { PaperQuestion } from './PaperQuestion';
import { ProgressBadges } from './ProgressBadges';
import { QuestionGrid } from './QuestionGrid';
import { SubmitDialog } from './SubmitDialog';
import type { PaperRun } from '../data/PaperRun';
import { useHasDeadlinePassed, useSubmitRunMutation } from '../data/activeRun';

/** Stays on screen only if the automatic submission could not be stored. */
function DeadlineNotice({ run }: { run: PaperRun }) {
  const { t } = useTranslation();
  const { mutate: submitRun, isPending, error } = useSubmitRunMutation(run);
  return (
    <Screen header={<Header navigation="close" />}>
      <EmptyState
        illustration="paper"
        title={t('papers.timeUp.title')}
        message={error ? getErrorMessage(error, t) : undefined}
        action={{
          label: t('papers.timeUp.seeResults'),
          isLoading: isPending,
          onPress: () => submitRun(),
        }}
      />
    </Screen>
  );
}

export function PaperRunner({ run }: { run: PaperRun }) {
  const { t } = useTranslation();
  const progress = useStore(run.store, (state) => state.progress);
  const hasDeadlinePassed = useHasDeadlinePassed(run);
  const [openModal, setOpenModal] = useState<'grid' | 'submit'>();
  const closeModal = () => setOpenModal(undefined);
  const item = run.paper.items[progress.itemIndex]!;

  function selectItem(itemIndex: number) {
    closeModal();
    run.selectItem(itemIndex);
  }

  function showModal(modal: typeof openModal) {
    Keyboard.dismiss();
    setOpenModal(modal);
  }

  if (hasDeadlinePassed) return <DeadlineNotice run={run} />;
  return (
    <>
      <PaperQuestion
        key={item.id}
        run={run}
        item={item}
        itemIndex={progress.itemIndex}
        onOpenGrid={() => showModal('grid')}
        onSubmit={() => showModal('submit')}
      />
      <BottomSheet
        isVisible={openModal === 'grid'}
        title={t('papers.grid.title')}
        onClose={closeModal}
      >
        <QuestionGrid progress={progress} onSelect={selectItem} />
        <ProgressBadges progress={progress} />
      </BottomSheet>
      <SubmitDialog run={run} isVisible={openModal === 'submit'} onClose={closeModal} />
      <LeaveDialog
        icon="timer-outline"
        title={t('papers.leave.title')}
        message={t('papers.leave.message')}
        confirmLabel={t('papers.leave.confirm')}
        cancelLabel={t('papers.keepWorking')}
      />
    </>
  );
}
