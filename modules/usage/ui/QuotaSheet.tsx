import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';

import { QuotaNotice } from './QuotaNotice';
import { useUsageQuery } from '../data/queries';
import type { QuotaName } from '../logic/quota';

interface QuotaSheetProps {
  quota: QuotaName;
  isVisible: boolean;
  onClose: () => void;
}

export function QuotaSheet({ quota, isVisible, onClose }: QuotaSheetProps) {
  const { t } = useTranslation();
  const query = useUsageQuery();
  const isFreeTier = query.data?.tier === 'free';

  function openPlans() {
    onClose();
    router.navigate('/plans');
  }

  function openPractice() {
    onClose();
    // From above the tabs, `navigate` would push a second copy of them.
    if (router.canDismiss()) router.dismissTo('/practice');
    else router.navigate('/practice');
  }

  const alternative =
    quota === 'aiSets'
      ? { label: t('usage.gotIt'), onPress: () => onClose() }
      : { label: t('usage.practiseInstead'), onPress: openPractice };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          {isFreeTier && <Button label={t('usage.seePlans')} onPress={openPlans} />}
          <Button variant={isFreeTier ? 'text' : 'primary'} {...alternative} />
        </>
      }
    >
      {query.data ? (
        <QuotaNotice quota={quota} usage={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </BottomSheet>
  );
}
