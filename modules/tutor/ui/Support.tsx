import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

export function SupportBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="review"
      icon="heart"
      title={t('tutor.support.title')}
      message={t('tutor.support.message')}
    />
  );
}

/** Keeps the advice on self-harm reachable while no message can be sent. */
export function SupportLink() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <SupportBanner />;
  return (
    <Button
      variant="text"
      size="small"
      icon="heart-outline"
      label={t('tutor.support.link')}
      className="self-center"
      onPress={() => setIsExpanded(true)}
    />
  );
}
