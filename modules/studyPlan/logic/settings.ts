import type { PracticeTopic, StudyPlanSettings } from '@/lib/api/generated';
import { zStudyPlanSettings } from '@/lib/api/generated/zod.gen';

const DEFAULT_DAILY_MINUTES = 20;
const { minValue, maxValue } = zStudyPlanSettings.shape.dailyMinutes;

export const DAILY_MINUTES_RANGE = { min: minValue ?? 0, max: maxValue ?? 0, step: 5 };

/** Preselects the topics that the student has practised. */
export function buildDefaultSettings(topics: PracticeTopic[]): StudyPlanSettings {
  return {
    topicIds: topics.filter(({ mastery }) => mastery !== null).map(({ id }) => id),
    dailyMinutes: DEFAULT_DAILY_MINUTES,
  };
}
