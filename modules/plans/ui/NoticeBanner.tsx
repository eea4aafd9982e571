import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import type { PlanNotice } from '../logic/notices';

const NOTICE_TONES = {
  purchased: 'primary',
  activating: 'primary',
  restored: 'primary',
  purchaseCancelled: 'practice',
  nothingToRestore: 'practice',
  cancelled: 'practice',
  ownedByAnotherAccount: 'warning',
  grace: 'warning',
  expired: 'warning',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
} as const;

export function NoticeBanner({ notice }: { notice: PlanNotice }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={NOTICE_TONES[notice]}
      title={t(`plans.notices.${notice}.title`)}
      message={t(`plans.notices.${notice}.message`)}
      isLoading={notice === 'activating'}
    />
  );
}
