import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { ProgressHeader } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import type { PracticeItem } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

import { ItemFeedback } from './ItemFeedback';
import { ItemPrompt } from './ItemPrompt';
import { signalResult } from './signalResult';
import { useAnswerInput } from './useAnswerInput';
import { useAnswerMutation, useDraftAnswer } from '../data/sets';
import { markAnswer } from '../logic/marking';
import type { PracticeSet } from '../logic/practiceSet';

/** The part of the window that still shows the marked answer above the feedback panel. */
const ANSWER_HEIGHT_FRACTION = 0.55;

interface SetQuestionProps {
  set: PracticeSet;
  item: PracticeItem;
  itemIndex: number;
  onNext: () => void;
}

export function SetQuestion({ set, item, itemIndex, onNext }: SetQuestionProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { mutate: saveAnswer, isPending, error } = useAnswerMutation(set, item);
  const [answer, setAnswer] = useDraftAnswer(set, itemIndex);
  const [unreadableAnswer, setUnreadableAnswer] = useState<string>();

  const markedAnswer = set.answers[itemIndex];
  const mark = markedAnswer && (markedAnswer.correct ? 'correct' : 'incorrect');
  const { answerInput, mathKeyRow } = useAnswerInput({
    item,
    value: markedAnswer?.answer ?? answer,
    result: answer === unreadableAnswer ? 'invalid' : mark,
    onChange: setAnswer,
    onSubmit: checkAnswer,
  });

  function checkAnswer() {
    if (isPending || markedAnswer) return;
    const result = markAnswer(item, answer);
    signalResult(result, t);
    if (result === 'invalid') setUnreadableAnswer(answer);
    else saveAnswer({ answer, correct: result === 'correct' });
  }

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent) {
    const y = Math.max(0, nativeEvent.layout.y - windowHeight * ANSWER_HEIGHT_FRACTION);
    scrollViewRef.current?.scrollTo({ y });
  }

  const header = (
    <ProgressHeader
      segmentCount={set.items.length}
      filledCount={set.answers.length}
      segmentColors={set.answers.map(({ correct }) => (correct ? 'accent' : 'dangerAccent'))}
      label={t('practice.progress', { number: itemIndex + 1, total: set.items.length })}
    />
  );
  const isLastItem = itemIndex === set.items.length - 1;
  const footer = markedAnswer ? (
    <Footer variant="bar">
      <Button
        label={t(isLastItem ? 'practice.seeResults' : 'practice.nextQuestion')}
        onPress={onNext}
      />
    </Footer>
  ) : (
    <Footer accessory={mathKeyRow}>
      <ErrorBanner error={error} />
      <Button
        label={t('practice.checkAnswer')}
        isDisabled={answer.trim() === ''}
        isLoading={isPending}
        onPress={checkAnswer}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer} scrollViewProps={{ ref: scrollViewRef }}>
      <OfflineBanner />
      <ItemPrompt prompt={item.prompt} caption={set.topic.name[locale]} origin={item.origin} />
      {answerInput}
      {markedAnswer && (
        <View className="-mx-4 -mb-4 mt-auto pt-2" onLayout={scrollToFeedback}>
          <ItemFeedback item={item} {...markedAnswer} />
        </View>
      )}
    </Screen>
  );
}
