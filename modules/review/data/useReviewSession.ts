import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountScope } from '@/lib/account/accountScope';
import type { CardRead, Grade } from '@/lib/api/generated';
import { zCardProgress } from '@/lib/api/generated/zod.gen';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';
import { completePlanTask } from '@/modules/studyPlan/data/completion';

import { listDueCards } from '../logic/dueCards';
import { applyGrade } from '../logic/schedule';

interface SessionReview {
  reviewId: string;
  cardBeforeGrade: CardRead;
}

/** One pass through the due cards. Each grade is stored before the next card is shown. */
export function useReviewSession(cards: CardRead[], now: Date) {
  const { mutate: enqueueAction, isPending: isSaving, error: saveError } = useEnqueueMutation();
  const scope = useAccountScope();
  const { mutate: completeReviewTask } = useMutation({
    mutationFn: () => completePlanTask(scope, { kind: 'review' }),
  });
  const [reviews, setReviews] = useState<SessionReview[]>([]);
  const [revealedCardId, setRevealedCardId] = useState<string>();

  const dueCards = listDueCards(cards, now);
  // A revealed card stays in front even if a refetch brings one that was due earlier.
  const card = dueCards.find(({ id }) => id === revealedCardId) ?? dueCards[0];

  function gradeCard(grade: Grade) {
    if (card === undefined || isSaving) return;
    const schedule = applyGrade(card, grade, new Date());
    enqueueAction(
      { kind: 'card.grade', cardId: card.id, grade, schedule },
      {
        onSuccess: (entry) => {
          setReviews([...reviews, { reviewId: entry.id, cardBeforeGrade: card }]);
          setRevealedCardId(undefined);
          if (dueCards.length === 1) completeReviewTask();
        },
      },
    );
  }

  function undoGrade() {
    const lastReview = reviews.at(-1);
    if (lastReview === undefined || isSaving) return;
    const { reviewId, cardBeforeGrade } = lastReview;
    const previousProgress = zCardProgress.parse(cardBeforeGrade);
    enqueueAction(
      { kind: 'card.undoGrade', cardId: cardBeforeGrade.id, reviewId, previousProgress },
      {
        onSuccess: () => {
          setReviews(reviews.slice(0, -1));
          setRevealedCardId(cardBeforeGrade.id);
        },
      },
    );
  }

  return {
    card,
    isRevealed: card?.id === revealedCardId,
    gradedCount: reviews.length,
    remainingCount: dueCards.length,
    saveError,
    revealCard: () => setRevealedCardId(card?.id),
    gradeCard,
    undoGrade,
  };
}
