import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { AppMark } from '@/components/Illustration';
import { HeroScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePreferencesStore } from '@/state/preferences';

import { LanguageOptions } from './LanguageOptions';
import { WelcomeArtwork } from './WelcomeArtwork';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <HeroScreen
      background="surface"
      header={
        <View className="flex-row items-center gap-2.5 px-6 pb-1 pt-3">
          <AppMark size={36} />
          <Text variant="title2">{t('common.appName')}</Text>
        </View>
      }
      hero={<WelcomeArtwork />}
      footer={
        <Footer className="px-5">
          <Button
            label={t('onboarding.welcome.start')}
            onPress={() => router.navigate('/honesty')}
          />
        </Footer>
      }
      contentClassName="px-5 pt-6"
    >
      <Text role="heading" variant="display">
        {t('onboarding.welcome.title')}
      </Text>
      <Text color="textSecondary">{t('onboarding.welcome.message')}</Text>
      <LanguageOptions onChange={(locale) => usePreferencesStore.setState({ locale })} />
    </HeroScreen>
  );
}
