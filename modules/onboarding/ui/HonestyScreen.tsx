import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Illustration } from '@/components/Illustration';

import { HonestyRules } from './HonestyRules';
import { OnboardingStep } from './OnboardingStep';

export function HonestyScreen() {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      stepNumber={2}
      artwork={<Illustration name="honesty" />}
      title={t('onboarding.honesty.title')}
      message={t('onboarding.honesty.message')}
      footer={
        <Footer className="px-5">
          <Button
            label={t('onboarding.honesty.accept')}
            onPress={() => router.navigate('/sign-in')}
          />
        </Footer>
      }
    >
      <HonestyRules />
    </OnboardingStep>
  );
}
