import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { LegalLinks } from '@/modules/onboarding/ui/LegalLinks';

export function RestoreRow(buttonProps: Pick<ButtonProps, 'isLoading' | 'isDisabled' | 'onPress'>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Button {...buttonProps} variant="text" icon="refresh" label={t('plans.restore')} />
      <LegalLinks labelStyle="short" color="textMuted" />
    </View>
  );
}
