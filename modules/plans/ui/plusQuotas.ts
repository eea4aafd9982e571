export const PLUS_QUOTAS = [
  { quota: 'scans', icon: 'scan', tone: 'primary' },
  { quota: 'tutorMessages', icon: 'chatbubble-ellipses', tone: 'practice' },
  { quota: 'papers', icon: 'document-text', tone: 'paper' },
] as const;
