import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { HeroArtwork } from '@/components/Illustration';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import type { PracticeTopic } from '@/lib/api/generated';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';
import { useLocale } from '@/state/preferences';

import { useUnfinishedSets } from '../data/sets';
import { convertMasteryToPercent } from '../logic/topicOrder';

const RING_SIZE = 104;
const NARROW_RING_SIZE = 84;
/** Keeps a word as long as "Differentiation" whole beside the ring. */
const MAX_TITLE_FONT_SCALE = 1.5;

export function SuggestedTopicCard({
  topic,
  onPress,
}: {
  topic: PracticeTopic;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isNarrow = useIsCompactWidth();
  const hasUnfinishedSet = useUnfinishedSets(topic.id).length > 0;
  const { mastery } = topic;
  const ringSize = isNarrow ? NARROW_RING_SIZE : RING_SIZE;
  const titleVariant = isNarrow ? 'title2' : 'title1';

  return (
    <HeroCard className="flex-row items-center gap-2">
      <View className="flex-1 items-start gap-1">
        <Text variant="overline" color="textSecondary">
          {t(mastery === null ? 'practice.levels.notStarted' : 'practice.mostRoomToGrow')}
        </Text>
        <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {topic.name[locale]}
        </Text>
        <Button
          size="medium"
          icon="play"
          label={t(hasUnfinishedSet ? 'common.continue' : 'practice.practiseNow')}
          className="mt-2.5"
          onPress={onPress}
        />
      </View>
      {mastery === null ? (
        <HeroArtwork width={ringSize} className="-my-2 -mr-5" />
      ) : (
        <ProgressRing value={mastery} size={ringSize} color="reward">
          <Text variant={titleVariant} allowFontScaling={false}>
            {`${convertMasteryToPercent(mastery)}%`}
          </Text>
          <Text variant="caption" allowFontScaling={false}>
            {t('practice.mastery')}
          </Text>
        </ProgressRing>
      )}
    </HeroCard>
  );
}
