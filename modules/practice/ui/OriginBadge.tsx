import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { ItemOrigin } from '@/lib/api/generated';

export function OriginBadge({ origin }: { origin: ItemOrigin }) {
  const { t } = useTranslation();
  return origin === 'ai' ? (
    <Badge tone="warning" icon="warning" label={t('practice.aiWarning')} />
  ) : (
    <Badge icon="shield-checkmark" label={t('practice.verified')} />
  );
}
