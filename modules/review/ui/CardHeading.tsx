import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';

export function CardHeading({
  caption,
  isOnGradient = false,
}: {
  caption: string;
  isOnGradient?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Badge
        icon="layers"
        label={t('review.title')}
        tone={isOnGradient ? 'primary' : 'review'}
        isSolid={isOnGradient}
      />
      <Text variant="caption" color="textMuted" className="shrink text-right">
        {caption}
      </Text>
    </View>
  );
}
