import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { ItemOrigin, Locale, PracticeItem, PracticeTopic, TopicId } from '@/lib/api/generated';
import { useInvalidateUsage } from '@/modules/usage/data/queries';
import { useLocale } from '@/state/preferences';

import { takeBankItems } from './savedItems';
import { isSetFinished, type MarkedAnswer, type PracticeSet } from '../logic/practiceSet';

const SET_PREFIX = 'practice-sets/';
const REQUESTED_SET_PREFIX = 'requested-sets/';

function buildSetsOptions({ storage }: AccountScope) {
  return queryOptions({
    queryKey: ['practice-sets'],
    queryFn: async () => (await storage.readEntries<PracticeSet>(SET_PREFIX)).map(([, set]) => set),
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Returns the sets on this phone: the unfinished ones, and any finished since the last start. */
export function useSetsQuery() {
  return useQuery(buildSetsOptions(useAccountScope()));
}

export function useUnfinishedSets(topicId: TopicId | undefined): PracticeSet[] {
  const { data: sets = [] } = useSetsQuery();
  return sets.filter((set) => set.topic.id === topicId && !isSetFinished(set));
}

export function useCreateSetMutation() {
  const scope = useAccountScope();
  const locale = useLocale();
  const invalidateUsage = useInvalidateUsage();
  return useMutation({
    mutationFn: ({ topic, origin }: Pick<PracticeSet, 'topic' | 'origin'>) =>
      createSet(scope, topic, origin, locale),
    onSuccess: ({ origin }) => {
      if (origin === 'ai') invalidateUsage();
    },
  });
}

export function useAnswerMutation(set: PracticeSet, item: PracticeItem) {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: async (markedAnswer: MarkedAnswer) => {
      await scope.outbox.enqueueAction({
        kind: 'attempt.create',
        setId: set.id,
        itemId: item.id,
        ...markedAnswer,
      });
      await saveSet(scope, { ...set, answers: [...set.answers, markedAnswer] });
    },
  });
}

async function createSet(
  scope: AccountScope,
  topic: PracticeTopic,
  origin: ItemOrigin,
  locale: Locale,
): Promise<PracticeSet> {
  const { api, storage, queryClient } = scope;
  // The ID is reused until a set arrives, so that a lost response is not charged a second time.
  const requestKey = `${REQUESTED_SET_PREFIX}${origin}/${topic.id}`;
  const id = (await storage.readValue<string>(requestKey)) ?? randomUUID();
  await storage.writeValue(requestKey, id);

  const items =
    origin === 'ai'
      ? (await api.createAiSet({ body: { id, topicId: topic.id, locale } })).items
      : await takeBankItems(scope, topic.id, locale);
  if (items.length === 0) throw new Error(`No verified items: topicId=${topic.id}`);

  const earlierSets = await queryClient.ensureQueryData(buildSetsOptions(scope));
  const finishedSetKeys = earlierSets.filter(isSetFinished).map((set) => SET_PREFIX + set.id);
  const set = { id, topic, origin, items, answers: [] };
  await saveSet(scope, set);
  await storage.deleteValues([requestKey, ...finishedSetKeys]);
  return set;
}

async function saveSet(scope: AccountScope, set: PracticeSet): Promise<void> {
  await scope.storage.writeValue(SET_PREFIX + set.id, set);
  scope.queryClient.setQueryData(buildSetsOptions(scope).queryKey, (sets = []) => [
    ...sets.filter(({ id }) => id !== set.id),
    set,
  ]);
}
