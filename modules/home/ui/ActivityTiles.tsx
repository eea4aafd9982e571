import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { ACTIVITIES, type ActivityName } from './activities';

const TILE_ACTIVITIES = ['practice', 'review', 'paper', 'essay'] as const;

interface ActivityTilesProps {
  dueCardCount: number;
  onOpenActivity: (activity: ActivityName) => void;
}

export function ActivityTiles({ dueCardCount, onOpenActivity }: ActivityTilesProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {TILE_ACTIVITIES.map((activity) => (
        <Card
          key={activity}
          onPress={() => onOpenActivity(activity)}
          className="flex-1 items-center gap-1.5 px-0.5 pb-2 pt-3"
        >
          <IconTile icon={ACTIVITIES[activity].icon} tone={ACTIVITIES[activity].tone} size={42} />
          <Text
            variant="footnote"
            weight="semibold"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="text-center"
          >
            {t(`home.activities.${activity}`)}
          </Text>
          {activity === 'review' && dueCardCount > 0 && (
            <View className="absolute -left-4 -right-1 -top-1.5 items-end">
              <Badge
                isSolid
                tone="review"
                label={t('home.dueCount', { count: dueCardCount })}
                className="min-h-5 px-2"
              />
            </View>
          )}
        </Card>
      ))}
    </View>
  );
}
