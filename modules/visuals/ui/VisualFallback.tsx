import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function VisualFallback() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="flex-row items-center gap-2.5 rounded-tile border border-dashed border-borderStrong/60 px-3 py-2.5"
    >
      <Icon name="image-outline" size={24} color="textMuted" />
      <View className="flex-1">
        <Text variant="footnote" weight="semibold" color="textSecondary">
          {t('visuals.unavailable.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('visuals.unavailable.message')}
        </Text>
      </View>
    </View>
  );
}
