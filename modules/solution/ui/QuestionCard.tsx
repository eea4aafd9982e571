import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { QuestionText } from '@/components/math/QuestionText';
import type { QuestionRead } from '@/lib/api/generated';
import { SUBJECT_STYLES } from '@/modules/ask/ui/subjects';
import { useLocale } from '@/state/preferences';

const FORMULA_SIZE = 22;

interface QuestionCardProps {
  question: Pick<QuestionRead, 'richText' | 'subject'> & Partial<Pick<QuestionRead, 'topicName'>>;
}

export function QuestionCard({ question: { richText, subject, topicName } }: QuestionCardProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { icon, tone } = SUBJECT_STYLES[subject];
  return (
    <Card className="flex-row gap-3 p-3.5">
      <View className="flex-1 gap-1">
        <Text variant="caption" weight="semibold" color="textMuted">
          {[t(`ask.subjects.${subject}`), topicName?.[locale]].filter(Boolean).join(' · ')}
        </Text>
        <QuestionText text={richText} weight="medium" align="left" formulaSize={FORMULA_SIZE} />
      </View>
      <IconTile icon={icon} tone={tone} size={36} />
    </Card>
  );
}
