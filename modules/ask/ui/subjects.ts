import type { IconName } from '@/components/Icon';
import type { Subject } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme/tones';

export const SUBJECT_STYLES = {
  math: { icon: 'calculator', tone: 'primary' },
  physics: { icon: 'planet', tone: 'practice' },
  chemistry: { icon: 'flask', tone: 'review' },
  biology: { icon: 'leaf', tone: 'primary' },
  languages: { icon: 'language', tone: 'essay' },
  humanities: { icon: 'earth', tone: 'paper' },
  other: { icon: 'shapes', tone: 'neutral' },
} as const satisfies Record<Subject, { icon: IconName; tone: Tone }>;
