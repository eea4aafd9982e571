import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import type { PracticeItem } from '@/lib/api/generated';
import { ItemPrompt } from '@/modules/practice/ui/ItemPrompt';
import { useAnswerInput } from '@/modules/practice/ui/useAnswerInput';

import { Countdown } from './Countdown';
import { RunnerFooter } from './RunnerFooter';
import { useTopicNames } from './useTopicNames';
import type { PaperRun } from '../data/PaperRun';
import { isUnreadable } from '../logic/score';

interface PaperQuestionProps {
  run: PaperRun;
  item: PracticeItem;
  itemIndex: number;
  onOpenGrid: () => void;
  onSubmit: () => void;
}

function QuestionHeading({ run, itemIndex }: Pick<PaperQuestionProps, 'run' | 'itemIndex'>) {
  const { t } = useTranslation();
  const flaggedIndexes = useStore(run.store, ({ progress }) => progress.flaggedIndexes);
  const isFlagged = flaggedIndexes.includes(itemIndex);
  return (
    <SectionHeading
      variant="overline"
      title={t('papers.runner.position', { number: itemIndex + 1, total: run.paper.questionCount })}
      className="mb-0 pr-0 pt-0"
      trailing={
        <Chip
          role="checkbox"
          tone="warning"
          icon={isFlagged ? 'flag' : 'flag-outline'}
          label={t(isFlagged ? 'papers.runner.flagged' : 'papers.runner.flag')}
          isSelected={isFlagged}
          onPress={() => run.toggleFlag(itemIndex)}
        />
      }
    />
  );
}

export function PaperQuestion({ run, item, itemIndex, onOpenGrid, onSubmit }: PaperQuestionProps) {
  const { t } = useTranslation();
  const getTopicName = useTopicNames();
  const answer = useStore(run.store, ({ progress }) => progress.answers[itemIndex] ?? '');
  const hasSaveFailed = useStore(run.store, (state) => state.hasSaveFailed);
  const [unreadableAnswer, setUnreadableAnswer] = useState(() =>
    isUnreadable(item, answer) ? answer : undefined,
  );
  const { answerInput, mathKeyRow } = useAnswerInput({
    item,
    value: answer,
    result: answer === unreadableAnswer ? 'invalid' : undefined,
    onChange: (value) => run.setAnswer(itemIndex, value),
    onSubmit: openNextItem,
  });

  /** Stops once for an unreadable answer, so that a typing error does not cost a mark. */
  function openNextItem() {
    if (answer !== unreadableAnswer && isUnreadable(item, answer)) setUnreadableAnswer(answer);
    else if (itemIndex === run.paper.questionCount - 1) onSubmit();
    else run.selectItem(itemIndex + 1);
  }

  const submitButton = (
    <Button
      variant="text"
      size="medium"
      label={t('papers.runner.submit')}
      className="-mr-2"
      onPress={onSubmit}
    />
  );
  const header = (
    <Header navigation="close" actions={submitButton}>
      <Countdown run={run} />
    </Header>
  );
  const footer = (
    <RunnerFooter run={run} mathKeyRow={mathKeyRow} onOpenGrid={onOpenGrid} onNext={openNextItem} />
  );

  return (
    <Screen header={header} footer={footer}>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          title={t('papers.runner.saveFailed.title')}
          message={t('papers.runner.saveFailed.message')}
        />
      )}
      <QuestionHeading run={run} itemIndex={itemIndex} />
      <ItemPrompt prompt={item.prompt} caption={getTopicName(item.topicId)} />
      {answerInput}
    </Screen>
  );
}
