import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { ItemOrigin, Locale, PracticeItem, PracticeTopic, TopicId } from '@/lib/api/generated';
import { completePlanTask } from '@/modules/studyPlan/data/completion';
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
      await saveSet(scope, { ...set, answers: [...set.answers, markedAnswer], draft: '' });
      if (item.id === set.items.at(-1)?.id) {
        await completePlanTask(scope, { kind: 'practice', topicId: set.topic.id });
      }
    },
  });
}

/** The state of a question's answer, which is stored if the screen closes before it is checked. */
export function useDraftAnswer(set: PracticeSet, itemIndex: number) {
  const scope = useAccountScope();
  const [draft, setDraft] = useState(set.draft);
  const { mutate: saveDraft } = useMutation({
    mutationFn: () => saveSet(scope, { ...set, draft }),
  });
  const handleUnmount = useEffectEvent(() => {
    if (itemIndex === set.answers.length && draft !== set.draft) saveDraft();
  });
  useEffect(() => () => handleUnmount(), []);
  return [draft, setDraft] as const;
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
  await storage.deleteValues([requestKey]);

  const earlierSets = await queryClient.ensureQueryData(buildSetsOptions(scope));
  // An abandoned request for the same ID may finish after the student has started its set.
  const startedSet = earlierSets.find((set) => set.id === id);
  if (startedSet) return startedSet;

  const set = { id, topic, origin, items, answers: [], draft: '' };
  await saveSet(scope, set);
  await storage.deleteValues(earlierSets.filter(isSetFinished).map(({ id }) => SET_PREFIX + id));
  return set;
}

async function saveSet(scope: AccountScope, set: PracticeSet): Promise<void> {
  await scope.storage.writeValue(SET_PREFIX + set.id, set);
  scope.queryClient.setQueryData(buildSetsOptions(scope).queryKey, (sets = []) => [
    ...sets.filter(({ id }) => id !== set.id),
    set,
  ]);
}
