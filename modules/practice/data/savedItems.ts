import { onlineManager, useQuery } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { Locale, PracticeItem, TopicId } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

import { rotateQueue } from '../logic/practiceSet';

const SAVED_TOPICS_QUERY_KEY = ['saved-topics'];

function getQueuePrefix(locale: Locale): string {
  return `practice-items/${locale}/`;
}

/** Returns the IDs of the topics whose next bank set can start offline. */
export function useSavedTopicIds(): string[] {
  const { storage } = useAccountScope();
  const prefix = getQueuePrefix(useLocale());
  const { data: keys = [] } = useQuery({
    queryKey: [...SAVED_TOPICS_QUERY_KEY, prefix],
    queryFn: () => storage.listKeys(prefix),
    networkMode: 'always',
  });
  return keys.map((key) => key.slice(prefix.length));
}

/** Returns the next bank set's items, and saves those of the following sets for offline use. */
export async function takeBankItems(
  scope: AccountScope,
  topicId: TopicId,
  locale: Locale,
): Promise<PracticeItem[]> {
  const { storage, queryClient } = scope;
  const key = getQueuePrefix(locale) + topicId;
  const savedQueue = await storage.readValue<PracticeItem[]>(key);

  const { items, nextQueue } = rotateQueue(await loadQueue(scope, topicId, locale, savedQueue));
  await storage.writeEvictableValue(key, nextQueue, new Date().toISOString());
  await queryClient.invalidateQueries({ queryKey: SAVED_TOPICS_QUERY_KEY });
  return items;
}

async function loadQueue(
  { api, outbox }: AccountScope,
  topicId: TopicId,
  locale: Locale,
  savedQueue: PracticeItem[] | undefined,
): Promise<PracticeItem[]> {
  if (savedQueue && !onlineManager.isOnline()) return savedQueue;
  try {
    // The server's selection depends on every attempt so far.
    await outbox.flushEntries();
    return (await api.listNextItems({ path: { topicId }, query: { locale } })).items;
  } catch (error) {
    if (savedQueue === undefined) throw error;
    return savedQueue;
  }
}
