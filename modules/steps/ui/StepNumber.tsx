import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { mergeClasses } from '@/lib/theme/classNames';

interface StepNumberProps {
  /** From 1. */
  number: number;
  size?: number;
  isMuted?: boolean;
}

export function StepNumber({ number, size = 28, isMuted = false }: StepNumberProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('math.steps.number', { number })}
      className={mergeClasses(
        'items-center justify-center rounded-full',
        isMuted ? 'bg-track' : 'bg-primary',
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant="footnote"
        weight="bold"
        color={isMuted ? 'textSecondary' : 'onPrimary'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}
