import { endOfDay, isAfter, parseISO } from 'date-fns';
import { useMemo } from 'react';

import { formatLocalDate } from '@/lib/i18n/dates';
import { useNow } from '@/lib/useNow';
import { useHomeQuery } from '@/modules/home/data/queries';
import { useCardsQuery } from '@/modules/review/data/queries';

import { projectQuestDay, type QuestDay } from '../logic/quests';

export const DATE_CHECK_INTERVAL_MS = 15_000;

/** Returns today's quests and the streak, with offline work included. */
export function useQuestDay(): QuestDay | undefined {
  const { data: home } = useHomeQuery();
  const { data: cards } = useCardsQuery();
  const today = formatLocalDate(useNow(DATE_CHECK_INTERVAL_MS));

  return useMemo(() => {
    function countDueCards(localDate: string) {
      const dayEnd = endOfDay(parseISO(localDate));
      return cards?.filter((card) => !isAfter(card.dueAt, dayEnd)).length;
    }
    return home && projectQuestDay(home, today, countDueCards);
  }, [cards, home, today]);
}
