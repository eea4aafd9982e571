import { sum } from 'd3-array';
import type { z } from 'zod';

import type { PracticeTopic, TopicId } from '@/lib/api/generated';
import { zPaperCreate } from '@/lib/api/generated/zod.gen';
import { sortWeakestFirst } from '@/modules/practice/logic/topicOrder';

const DEFAULT_DURATION_MINUTES = 30;
const DEFAULT_MINUTES_PER_QUESTION = 1.5;
const DEFAULT_TOPIC_COUNT = 4;

export const paperSettingsSchema = zPaperCreate.omit({ id: true, locale: true });
export type PaperSettings = z.infer<typeof paperSettingsSchema>;

/** The query parameters of /papers/new. `topicIds` is comma-separated. */
export type SetupParams = { topicIds?: string; durationMin?: string };

function getRange(field: 'questionCount' | 'durationMin') {
  const { minValue, maxValue } = paperSettingsSchema.shape[field];
  return { min: minValue ?? 0, max: maxValue ?? 0 };
}

export const SETTING_RANGES = {
  questionCount: { ...getRange('questionCount'), step: 1 },
  durationMin: { ...getRange('durationMin'), step: 5 },
};

/** Ignores invalid `params`. Without topics in them, it selects the weakest practised ones. */
export function buildDefaultSettings(topics: PracticeTopic[], params: SetupParams): PaperSettings {
  const requestedIds = String(params.topicIds).split(',');
  const requestedTopics = topics.filter(({ id }) => requestedIds.includes(id));
  const weakestTopics = sortWeakestFirst(topics)
    .filter(({ mastery }) => mastery !== null)
    .slice(0, DEFAULT_TOPIC_COUNT);
  const durationMin = paperSettingsSchema.shape.durationMin
    .catch(DEFAULT_DURATION_MINUTES)
    .parse(Number(params.durationMin));
  const questionCount = Math.round(durationMin / DEFAULT_MINUTES_PER_QUESTION);

  return {
    topicIds: (requestedTopics.length > 0 ? requestedTopics : weakestTopics).map(({ id }) => id),
    questionCount: Math.min(questionCount, SETTING_RANGES.questionCount.max),
    durationMin,
  };
}

export function countAvailableItems(topics: PracticeTopic[], topicIds: TopicId[]): number {
  return sum(topics, ({ id, itemCount }) => (topicIds.includes(id) ? itemCount : 0));
}
