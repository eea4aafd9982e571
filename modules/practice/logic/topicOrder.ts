import type { PracticeTopic } from '@/lib/api/generated';
import { HIGH_SCORE, MEDIUM_SCORE } from '@/lib/theme/tones';

export function convertMasteryToPercent(mastery: number | null): number {
  return Math.round((mastery ?? 0) * 100);
}

export function getMasteryLevel(mastery: number | null) {
  if (mastery === null) return 'notStarted';
  const displayedMastery = convertMasteryToPercent(mastery) / 100;
  if (displayedMastery < MEDIUM_SCORE) return 'needsWork';
  return displayedMastery < HIGH_SCORE ? 'gettingThere' : 'strong';
}

/** Puts started topics first, weakest first, and leaves the others in teaching order. */
export function sortWeakestFirst(topics: PracticeTopic[]): PracticeTopic[] {
  const startedTopics = topics
    .filter(({ mastery }) => mastery !== null)
    .sort((left, right) => (left.mastery ?? 0) - (right.mastery ?? 0));
  return [...startedTopics, ...topics.filter(({ mastery }) => mastery === null)];
}

/** Returns the weakest of `sortedTopics`, or a new topic once the started ones are strong. */
export function findSuggestedTopic(sortedTopics: PracticeTopic[]): PracticeTopic | undefined {
  return (
    sortedTopics.find(({ mastery }) => getMasteryLevel(mastery) !== 'strong') ?? sortedTopics[0]
  );
}
