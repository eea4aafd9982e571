import type { CardRead } from '@/lib/api/generated';
import { createCollectionCopy, fetchCollection, type Collection } from '@/lib/sync/collection';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery, type StoredQueryResult } from '@/lib/sync/useStoredQuery';
import { useNow } from '@/lib/useNow';

import { applyCardEntry } from '../logic/cardChanges';
import { isCardDue } from '../logic/dueCards';

export const DUE_CHECK_INTERVAL_MS = 30_000;

const cardsQuery: StoredQuery<Collection<CardRead>> = {
  queryKey: ['cards'],
  fetchData: (api, { signal, previousData }) =>
    fetchCollection(previousData, (cursor) => api.listCardChanges({ query: { cursor }, signal })),
  applyEntry: (cards, entry) => ({ ...cards, records: applyCardEntry(cards.records, entry) }),
  localCopy: createCollectionCopy(),
  meta: { refetchAfterSync: true },
};

export function useCardsQuery(): StoredQueryResult<CardRead[]> {
  const query = useStoredQuery(cardsQuery);
  return { ...query, data: query.data?.records };
}

/** Returns undefined until the cards have been downloaded once. */
export function useDueCardCount(): number | undefined {
  const { data: cards } = useCardsQuery();
  const now = useNow(DUE_CHECK_INTERVAL_MS);
  return cards?.filter((card) => isCardDue(card, now)).length;
}
