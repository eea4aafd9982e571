import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import type { LegalDocument } from '@/lib/api/generated';
import { useOpenLegalPage } from '@/modules/onboarding/data/useOpenLegalPage';
import { HonestyRules } from '@/modules/onboarding/ui/HonestyRules';

export function HonestyRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListItem icon="school" title={t('settings.honesty')} onPress={() => setIsOpen(true)} />
      <BottomSheet
        title={t('onboarding.honesty.title')}
        footer={<Button label={t('onboarding.honesty.accept')} onPress={closeSheet} />}
        isVisible={isOpen}
        onClose={closeSheet}
      >
        <Text color="textSecondary">{t('onboarding.honesty.message')}</Text>
        <HonestyRules />
      </BottomSheet>
    </>
  );
}

export function LegalRow({ document, icon }: { document: LegalDocument; icon: IconName }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <ListItem
      role="link"
      icon={icon}
      tone="neutral"
      title={t(`onboarding.legal.${document}.full`)}
      trailingIcon="open-outline"
      onPress={() => openLegalPage(document)}
    />
  );
}
