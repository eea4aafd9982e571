/** How each kind of study is drawn and opened, on Home, in quests and in the plan. */
export const ACTIVITIES = {
  scan: { icon: 'scan', tone: 'primary', ringColor: 'accent', href: '/scan' },
  practice: { icon: 'barbell', tone: 'practice', ringColor: 'practiceAccent', href: '/practice' },
  review: { icon: 'layers', tone: 'review', ringColor: 'reviewAccent', href: '/review' },
  paper: { icon: 'document-text', tone: 'paper', ringColor: 'warningAccent', href: '/papers' },
  essay: { icon: 'create', tone: 'essay', href: '/essay' },
} as const;

export type ActivityName = keyof typeof ACTIVITIES;

export const QUEST_ACTIVITIES = {
  scan1: 'scan',
  practice5: 'practice',
  review10: 'review',
  paper1: 'paper',
} as const;
