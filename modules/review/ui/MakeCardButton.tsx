import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { showErrorToast } from '@/components/Toast';
import type { Step } from '@/lib/api/generated';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';
import { playHaptic } from '@/lib/theme/haptics';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';

import { useCardsQuery } from '../data/queries';
import { buildCardBack, buildCardFront } from '../logic/cardFaces';
import { createSchedule } from '../logic/schedule';

interface MakeCardButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  source: { questionId: string } | { itemId: string };
  /** The question, as rich text. */
  front: string;
  /** The answer, as rich text. */
  back: string;
  steps: readonly Step[];
}

export function MakeCardButton({
  source,
  front,
  back,
  steps,
  ...buttonProps
}: MakeCardButtonProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const { data: cards } = useCardsQuery();
  const { mutate: enqueueAction, isPending, isSuccess } = useEnqueueMutation();

  const isFromQuestion = 'questionId' in source;
  const cardId = isFromQuestion ? source.questionId : source.itemId;
  const isSaved = cards?.some((card) => card.id === cardId) ?? isSuccess;
  const icon = isSaved ? 'checkmark-circle' : 'layers';

  function makeCard() {
    enqueueAction(
      {
        kind: 'card.create',
        cardId,
        front: buildCardFront(front),
        back: buildCardBack(back, steps),
        sourceQuestionId: isFromQuestion ? cardId : null,
        schedule: createSchedule(new Date()),
      },
      {
        onSuccess: () => playHaptic('success'),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Button
      {...buttonProps}
      icon={isCompact ? undefined : icon}
      label={t(isSaved ? 'review.cardSaved' : 'review.makeCard')}
      isDisabled={isSaved}
      isLoading={isPending}
      onPress={makeCard}
    />
  );
}
