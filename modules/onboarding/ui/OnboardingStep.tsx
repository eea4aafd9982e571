import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { Text } from '@/components/Text';

const STEP_COUNT = 4;

type OnboardingStepProps = PropsWithChildren<{
  stepNumber: number;
  artwork: ReactNode;
  title: string;
  message: ReactNode;
  footer?: ReactNode;
}>;

export function OnboardingStep({
  stepNumber,
  artwork,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps) {
  const { t } = useTranslation();
  const header = (
    <Header onNavigate={() => router.back()}>
      <SegmentedProgress
        segmentCount={STEP_COUNT}
        filledCount={stepNumber}
        label={t('onboarding.progress', { stepNumber, stepCount: STEP_COUNT })}
        className="h-1.5 w-[120px]"
      />
    </Header>
  );

  return (
    <Screen background="surface" header={header} footer={footer} contentClassName="px-5">
      <View className="items-center gap-2 pb-2">
        {artwork}
        <Text role="heading" variant="display" className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="w-full text-center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
