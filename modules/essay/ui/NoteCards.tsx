import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { EssaySection, FeedbackComment } from '@/lib/api/generated';
import { StepNumber } from '@/modules/steps/ui/StepNumber';

const CATEGORY_TILES = {
  strength: { icon: 'thumbs-up', tone: 'primary' },
  evidence: { icon: 'search', tone: 'practice' },
  balance: { icon: 'swap-horizontal', tone: 'essay' },
  structure: { icon: 'layers', tone: 'review' },
  language: { icon: 'text', tone: 'paper' },
} as const;

export function SectionCard({ section, number }: { section: EssaySection; number: number }) {
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <StepNumber number={number} />
        <Text role="heading" variant="button" className="flex-1">
          {section.heading}
        </Text>
      </View>
      <View role="list" className="gap-1.5">
        {section.points.map((point) => (
          <View key={point} role="listitem" className="flex-row gap-2.5">
            <View className="h-[22px] w-7 items-center justify-center">
              <View className="h-1.5 w-1.5 rounded-full bg-accent" />
            </View>
            <Text className="flex-1">{point}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function CommentCard({ comment }: { comment: FeedbackComment }) {
  const { t } = useTranslation();
  const { icon, tone } = CATEGORY_TILES[comment.category];
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} size={32} />
        <Text role="heading" variant="button" className="flex-1">
          {comment.heading}
        </Text>
        <Badge tone={tone} label={t(`essay.categories.${comment.category}`)} />
      </View>
      {comment.quote !== null && (
        <View className="rounded-tile bg-surfaceMuted px-3 py-2">
          <Text variant="footnote" color="textSecondary">
            {t('essay.quotation', { text: comment.quote })}
          </Text>
        </View>
      )}
      <Text>{comment.advice}</Text>
    </Card>
  );
}
