import type { ColorToken } from './tokens';

/** Pairs of a text colour and the tint on which it reaches 4.5:1. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  practice: { foreground: 'practice', background: 'practiceSoft' },
  review: { foreground: 'review', background: 'reviewSoft' },
  paper: { foreground: 'paper', background: 'paperSoft' },
  essay: { foreground: 'essay', background: 'essaySoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  highlight: { foreground: 'highlight', background: 'highlightSoft' },
  reward: { foreground: 'onReward', background: 'reward' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;

export const MEDIUM_SCORE = 0.5;
export const HIGH_SCORE = 0.75;

/** Returns the colour of a ring or bar for a `score` from 0 to 1. */
export function getScoreColor(score: number): ColorToken {
  if (score < MEDIUM_SCORE) return 'warningAccent';
  return score < HIGH_SCORE ? 'practiceAccent' : 'accent';
}
