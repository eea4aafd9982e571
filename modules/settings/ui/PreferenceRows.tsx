import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { RadioCard } from '@/components/RadioCard';
import type { Locale } from '@/lib/api/generated';
import { LanguageOptions } from '@/modules/onboarding/ui/LanguageOptions';
import { useLocale, usePreferencesStore } from '@/state/preferences';

import { useSaveAccount } from './useSaveAccount';

const APPEARANCE_OPTIONS = [
  { appearance: 'system', icon: 'phone-portrait' },
  { appearance: 'light', icon: 'sunny' },
  { appearance: 'dark', icon: 'moon' },
] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  const saveAccount = useSaveAccount();
  const [isOpen, setIsOpen] = useState(false);

  function changeLocale(locale: Locale) {
    usePreferencesStore.setState({ locale });
    saveAccount({ locale });
    setIsOpen(false);
  }

  return (
    <>
      <ListItem
        icon="language"
        tone="practice"
        title={t('settings.language')}
        value={t(`onboarding.languages.${currentLocale}.name`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('settings.language')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <LanguageOptions onChange={changeLocale} />
      </BottomSheet>
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const currentAppearance = usePreferencesStore((preferences) => preferences.appearance);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.appearance.title');

  return (
    <>
      <ListItem
        icon="moon"
        tone="review"
        title={title}
        value={t(`settings.appearance.${currentAppearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {APPEARANCE_OPTIONS.map(({ appearance, icon }) => (
            <RadioCard
              key={appearance}
              title={t(`settings.appearance.${appearance}`)}
              leading={<IconTile icon={icon} tone="review" size={32} />}
              isSelected={appearance === currentAppearance}
              onPress={() => {
                usePreferencesStore.setState({ appearance });
                setIsOpen(false);
              }}
              className="pl-2.5"
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
