import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsOnline } from '@/lib/api/connectivity';
import { getSendErrorMessage } from '@/modules/tutor/ui/errorMessages';

export function RequestBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner message={t('essay.offline')} />;
  return error && <Banner tone="danger" message={getSendErrorMessage(error, t)} />;
}
