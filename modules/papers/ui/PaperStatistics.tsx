import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { convertToPercent } from '@/components/progress';
import type { PaperSummary } from '@/lib/api/generated';
import type { ColorToken } from '@/lib/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { computeStatistics } from '../logic/score';

function Statistic({ value, label, color }: { value: string; label: string; color?: ColorToken }) {
  return (
    <Card accessible className="flex-1 items-center px-1 py-3">
      <Text variant="title2" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}

export function PaperStatistics({ papers }: { papers: PaperSummary[] }) {
  const { t } = useTranslation();
  const { paperCount, averageScore, bestScore } = computeStatistics(papers);
  if (paperCount === 0) return null;
  return (
    <View className="flex-row gap-2">
      <Statistic value={String(paperCount)} label={t('papers.list.taken', { count: paperCount })} />
      <Statistic value={`${convertToPercent(averageScore)}%`} label={t('papers.list.average')} />
      <Statistic
        value={`${convertToPercent(bestScore)}%`}
        label={t('papers.list.best')}
        color="primary"
      />
    </View>
  );
}
