import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { ListGroup } from '@/components/ListGroup';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { PracticeItem } from '@/lib/api/generated';
import { ReportButton } from '@/modules/reports/ui/ReportButton';
import { StepList } from '@/modules/steps/ui/StepList';

import { ItemCardButton } from './ItemCardButton';
import { ItemPrompt } from './ItemPrompt';
import { MarkIcon } from './MarkIcon';
import { getChoiceLetter } from '../logic/answers/choiceAnswer';
import type { MarkedAnswer } from '../logic/practiceSet';

/** An item with the student's answer, which is "" for a blank. */
export interface AnsweredItem extends MarkedAnswer {
  item: PracticeItem;
}

interface ItemExplanationSheetProps {
  /** The sheet is closed while this is undefined. */
  answeredItem: AnsweredItem | undefined;
  onClose: () => void;
}

function AnswerRow({
  label,
  isCorrect,
  children,
}: {
  label: string;
  isCorrect: boolean;
  children: ReactNode;
}) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <MarkIcon isCorrect={isCorrect} />
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {children}
      </View>
    </View>
  );
}

function ItemExplanation({ item, answer, correct }: AnsweredItem) {
  const { t } = useTranslation();
  const choice = item.choices?.find((_, index) => getChoiceLetter(index) === answer);
  return (
    <>
      <ItemPrompt
        prompt={item.prompt}
        caption={t('practice.explanation.question')}
        origin={item.origin}
      />
      <StepList steps={item.solutionSteps} />
      <ListGroup>
        {!correct && (
          <AnswerRow isCorrect label={t('practice.explanation.correctAnswer')}>
            <InlineRichText text={item.displayAnswer} variant="bodyLarge" />
          </AnswerRow>
        )}
        <AnswerRow isCorrect={correct} label={t('practice.yourAnswer')}>
          {choice === undefined ? (
            <Text variant="bodyLarge">{answer || t('practice.explanation.blank')}</Text>
          ) : (
            <InlineRichText text={choice} variant="bodyLarge" />
          )}
        </AnswerRow>
      </ListGroup>
      <Note>{t(`practice.explanation.verification.${item.verificationMethod ?? 'none'}`)}</Note>
      <ReportButton targetKind="practiceItem" targetId={item.id} className="self-center" />
    </>
  );
}

export function ItemExplanationSheet({ answeredItem, onClose }: ItemExplanationSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={answeredItem !== undefined}
      title={t('practice.explanation.title')}
      footer={answeredItem?.correct === false && <ItemCardButton item={answeredItem.item} />}
      onClose={onClose}
    >
      {answeredItem && <ItemExplanation {...answeredItem} />}
    </BottomSheet>
  );
}
