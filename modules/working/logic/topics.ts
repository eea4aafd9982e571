import type { TopicId } from '@/lib/api/generated';

const CHECKABLE_TOPIC_IDS: readonly TopicId[] = [
  'arithmetic',
  'fractions',
  'decimals',
  'exponents',
  'radicals',
  'simplifying',
  'substitution',
  'expanding',
  'factoring',
  'rational-expressions',
  'linear-equations',
  'inequalities',
  'quadratic-equations',
  'logarithms',
];

export function isCheckableTopic(topicId: TopicId | null): boolean {
  return topicId !== null && CHECKABLE_TOPIC_IDS.includes(topicId);
}
