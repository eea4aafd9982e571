import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import type { SimilarItem } from '@/lib/api/generated';
import { FeedbackPanel } from '@/modules/practice/ui/FeedbackPanel';
import { ItemPrompt } from '@/modules/practice/ui/ItemPrompt';
import { MakeCardButton } from '@/modules/review/ui/MakeCardButton';

import { useMarkedAnswer } from './useMarkedAnswer';

interface SimilarItemScreenProps {
  header: ReactNode;
  item: SimilarItem;
  caption: string;
  onNext: () => void;
}

export function SimilarItemScreen({ header, item, caption, onNext }: SimilarItemScreenProps) {
  const { t } = useTranslation();
  const { answerInput, mathKeyRow, result, checkButtonProps } = useMarkedAnswer(item);
  const isMarked = result === 'correct' || result === 'incorrect';

  const footer = isMarked ? (
    <Footer variant="bar">
      <Button label={t('working.similar.next')} onPress={onNext} />
    </Footer>
  ) : (
    <Footer accessory={mathKeyRow}>
      <Button {...checkButtonProps} />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <ItemPrompt prompt={item.prompt} caption={caption} />
      {answerInput}
      {isMarked && (
        <View className="-mx-4 -mb-4 mt-auto pt-2">
          <FeedbackPanel item={item} isCorrect={result === 'correct'}>
            {result === 'incorrect' && (
              <MakeCardButton
                variant="soft"
                source={{ itemId: item.id }}
                front={item.prompt}
                back={item.displayAnswer}
                steps={item.solutionSteps}
                size="medium"
                className="grow"
              />
            )}
          </FeedbackPanel>
        </View>
      )}
    </Screen>
  );
}
