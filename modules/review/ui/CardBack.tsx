import { differenceInCalendarDays } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { AnswerText } from '@/components/math/AnswerText';
import { QuestionText } from '@/components/math/QuestionText';
import { RichText } from '@/components/math/RichText';
import type { CardRead } from '@/lib/api/generated';
import { useHistoryQuery } from '@/modules/history/data/queries';

import { CardHeading } from './CardHeading';
import { splitCardBack } from '../logic/cardFaces';

const QUESTION_FORMULA_SIZE = 23;
const ANSWER_FORMULA_SIZE = 28;
const WORKING_FORMULA_SIZE = 18;

/** Renders nothing once the question has been deleted; its card outlives it. */
function AllStepsButton({ questionId }: { questionId: string }) {
  const { t } = useTranslation();
  const isInHistory = useHistoryQuery().data?.some(({ id }) => id === questionId);
  if (!isInHistory) return null;

  return (
    <Button
      variant="text"
      size="medium"
      label={t('review.seeAllSteps')}
      trailingIcon="chevron-forward"
      className="-my-2"
      onPress={() => router.navigate(`/solutions/${questionId}`)}
    />
  );
}

export function CardBack({ card, now }: { card: CardRead; now: Date }) {
  const { t } = useTranslation();
  const { answer, working } = splitCardBack(card.back);
  const caption =
    card.lastReviewedAt === null
      ? t('review.newCard')
      : t('review.lastSeen', { count: differenceInCalendarDays(now, card.lastReviewedAt) });

  return (
    <Card className="grow gap-4 rounded-hero p-5">
      <CardHeading caption={caption} />
      <QuestionText text={card.front} align="center" formulaSize={QUESTION_FORMULA_SIZE} />
      <View className="h-px bg-border" />
      <View className="grow justify-center gap-3">
        <Text role="heading" variant="overline" color="review" className="text-center">
          {t('review.answer')}
        </Text>
        <AnswerText text={answer} fontSize={ANSWER_FORMULA_SIZE} align="center" />
        {working !== '' && (
          <RichText
            text={working}
            align="center"
            formulaSize={WORKING_FORMULA_SIZE}
            className="mt-1 rounded-control bg-surfaceMuted p-3"
          />
        )}
      </View>
      {card.sourceQuestionId !== null && <AllStepsButton questionId={card.sourceQuestionId} />}
    </Card>
  );
}
