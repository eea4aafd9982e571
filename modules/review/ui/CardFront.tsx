import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { RichText } from '@/components/math/RichText';
import type { CardRead } from '@/lib/api/generated';
import { convertToPlainText } from '@/lib/math/richText';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';

import { CardHeading } from './CardHeading';

const FORMULA_SIZE = 34;
const MAX_CENTRED_LENGTH = 160;

function StepsPattern() {
  return (
    <View className="absolute bottom-14 right-0 items-end gap-1">
      <View className="flex-row items-end gap-1">
        <View className="h-7 w-7 rounded-full bg-white/10" />
        <View className="h-8 w-14 rounded-l-tile bg-white/10" />
      </View>
      <View className="h-8 w-28 rounded-l-tile bg-white/10" />
      <View className="h-8 w-40 rounded-l-tile bg-white/10" />
    </View>
  );
}

export function CardFront({ card, onPress }: { card: CardRead; onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const isLong = convertToPlainText(card.front).length > MAX_CENTRED_LENGTH;
  return (
    <PressableScale onPress={onPress} className="grow">
      <HeroCard gradient="review" className="grow justify-between gap-5">
        {!isCompact && !isLong && <StepsPattern />}
        <CardHeading
          isOnGradient
          caption={t(card.lastReviewedAt === null ? 'review.newCard' : 'review.dueNow')}
        />
        <RichText
          text={card.front}
          variant={isLong ? 'headline' : 'title2'}
          weight="semibold"
          align={isLong ? 'left' : 'center'}
          formulaSize={FORMULA_SIZE}
        />
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="sync" size={16} />
          <Text variant="footnote" className="shrink">
            {t('review.tapToTurn')}
          </Text>
        </View>
      </HeroCard>
    </PressableScale>
  );
}
