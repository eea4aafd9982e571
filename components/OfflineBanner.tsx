import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/api/connectivity';
import { useUnsentCount } from '@/lib/sync/useUnsentCount';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Says what being offline means on this screen. */
  message?: string;
  className?: string;
}

/** Renders nothing while online. */
export function OfflineBanner({ message, className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  if (isOnline) return null;

  const unsentMessage = unsentCount > 0 && t('components.offline.unsent', { count: unsentCount });
  return (
    <Banner
      icon="cloud-offline"
      title={t('components.offline.title')}
      message={[message, unsentMessage].filter(Boolean).join('\n')}
      className={className}
    />
  );
}
