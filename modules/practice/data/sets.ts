import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type {
  CreateAttemptAction,
  ItemOrigin,
  Locale,
  PracticeItem,
  PracticeTopic,
  TopicId,
} from '@/lib/api/generated';
import { defineLocalRecords } from '@/lib/storage/localRecords';
import { completePlanTask } from '@/modules/studyPlan/data/completion';
import { useInvalidateUsage } from '@/modules/usage/data/queries';
import { useLocale } from '@/state/preferences';

import { takeBankItems } from './savedItems';
import { isSetFinished, type MarkedAnswer, type PracticeSet } from '../logic/practiceSet';

const REQUESTED_SET_PREFIX = 'requested-sets/';

const {
  useRecordsQuery,
  readRecords: readSets,
  saveRecord: saveSet,
  deleteRecord: deleteSet,
} = defineLocalRecords<PracticeSet>('practice-sets');

/** Returns the sets on this phone: the unfinished ones, and the last finished ones. */
export const useSetsQuery = useRecordsQuery;

/** Leaves out a bank set in another language. An AI set stays, because a new one uses quota. */
export function useUnfinishedSets(topicId: TopicId | undefined): PracticeSet[] {
  const { data: sets = [] } = useSetsQuery();
  const locale = useLocale();
  return sets
    .filter((set) => set.topic.id === topicId && !isSetFinished(set))
    .filter((set) => set.origin === 'ai' || set.locale === locale);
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

/** An item is asked again if saving its set failed, and its first attempt is the one that counts. */
async function enqueueAttempt(
  { outbox }: AccountScope,
  attempt: Omit<CreateAttemptAction, 'kind'>,
) {
  const isQueued = outbox.store
    .getState()
    .entries.some(
      ({ action }) =>
        action.kind === 'attempt.create' &&
        action.setId === attempt.setId &&
        action.itemId === attempt.itemId,
    );
  if (!isQueued) await outbox.enqueueAction({ kind: 'attempt.create', ...attempt });
}

export function useAnswerMutation(set: PracticeSet, item: PracticeItem) {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: async (markedAnswer: MarkedAnswer) => {
      await enqueueAttempt(scope, { setId: set.id, itemId: item.id, ...markedAnswer });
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
  const { api, storage } = scope;
  // The ID is reused until a set arrives, so that a lost response is not charged a second time.
  const requestKey = `${REQUESTED_SET_PREFIX}${origin}/${topic.id}`;
  const id = (await storage.readValue<string>(requestKey)) ?? randomUUID();
  await storage.writeValue(requestKey, id);

  const items =
    origin === 'ai'
      ? (await api.createAiSet({ body: { id, topicId: topic.id, locale } })).items
      : await takeBankItems(scope, topic.id, locale);
  if (items.length === 0) throw new Error(`No verified items: topicId=${topic.id}`);

  const set = await storeNewSet(scope, {
    id,
    topic,
    origin,
    locale,
    items,
    answers: [],
    draft: '',
  });
  await storage.deleteValues([requestKey]);
  return set;
}

async function storeNewSet(scope: AccountScope, set: PracticeSet): Promise<PracticeSet> {
  const earlierSets = await readSets(scope);
  // An abandoned request for the same ID may finish after the student has started its set.
  const startedSet = earlierSets.find(({ id }) => id === set.id);
  if (startedSet) return startedSet;

  // The newest finished set stays, because its summary may still be on screen.
  for (const { id } of earlierSets.filter(isSetFinished).slice(0, -1)) await deleteSet(scope, id);
  await saveSet(scope, set);
  return set;
}
