import type { TopicId } from '@/lib/api/generated';
import { useTopicsQuery } from '@/modules/practice/data/topics';
import { useLocale } from '@/state/preferences';

/** Returns a function that gives a topic's name, or "" until the topics have loaded. */
export function useTopicNames(): (topicId: TopicId) => string {
  const { data: topics } = useTopicsQuery();
  const locale = useLocale();
  return (topicId) => topics?.find(({ id }) => id === topicId)?.name[locale] ?? '';
}
