export const MODES = [
  { mode: 'plan', icon: 'bulb', tone: 'warning' },
  { mode: 'outline', icon: 'list', tone: 'practice' },
  { mode: 'feedback', icon: 'chatbox-ellipses', tone: 'essay' },
] as const;
