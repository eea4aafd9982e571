import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';

import { QuotaNotice } from './QuotaNotice';
import { useUsageQuery } from '../data/queries';
import { getRemainingCount, type QuotaName } from '../logic/quota';

/** Renders nothing until `quota` is spent. */
export function QuotaCard({ quota }: { quota: QuotaName }) {
  const { t } = useTranslation();
  const { data: usage } = useUsageQuery();
  if (usage === undefined || getRemainingCount(usage, quota) > 0) return null;

  return (
    <Card className="gap-3">
      <QuotaNotice quota={quota} usage={usage} isCompact />
      {usage.tier === 'free' && (
        <Button label={t('usage.seePlans')} onPress={() => router.navigate('/plans')} />
      )}
    </Card>
  );
}
