import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';

import { useUsageQuery } from '../data/queries';
import { getRemainingCount, type QuotaName } from '../logic/quota';

const ICONS: Record<QuotaName, IconName> = {
  scans: 'scan',
  tutorMessages: 'chatbubble-ellipses',
  papers: 'document-text',
  aiSets: 'sparkles',
};

/** "3 left", for a Header's actions. */
export function QuotaBadge({ quota }: { quota: QuotaName }) {
  const { t } = useTranslation();
  const { data: usage } = useUsageQuery();
  if (usage === undefined) return null;

  const count = getRemainingCount(usage, quota);
  return (
    <Badge
      icon={ICONS[quota]}
      tone={count === 0 ? 'warning' : 'primary'}
      label={t('usage.left', { count })}
      aria-label={t(`usage.${quota}.leftToday`, { count })}
    />
  );
}
