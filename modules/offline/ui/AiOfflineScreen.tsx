import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, navigateBack } from '@/components/Header';
import { useIsOnline } from '@/lib/api/connectivity';

import { OfflineScreen } from './OfflineScreen';

/** Opens in place of an AI set, and closes itself once the connection is back. */
export function AiOfflineScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) navigateBack();
  }, [isOnline]);

  return <OfflineScreen header={<Header navigation="close" title={t('practice.origins.ai')} />} />;
}
