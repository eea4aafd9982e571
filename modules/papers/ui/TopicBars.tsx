import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { convertToPercent } from '@/components/progress';
import type { TopicScore } from '@/lib/api/generated';
import { getScoreColor } from '@/lib/theme/tones';

import { useTopicNames } from './useTopicNames';
import { computeTopicScore, sortStrongestFirst } from '../logic/score';

function TopicBar({ name, topicScore }: { name: string; topicScore: TopicScore }) {
  const score = computeTopicScore(topicScore);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row items-end gap-3">
        <Text variant="footnote" weight="semibold" className="flex-1">
          {name}
        </Text>
        <Text variant="footnote" color="textMuted">
          <Text weight="semibold" color="text">{`${topicScore.correct}/${topicScore.total}`}</Text>
          <Text>{` · ${convertToPercent(score)}%`}</Text>
        </Text>
      </View>
      <ProgressBar value={score} color={getScoreColor(score)} label={name} className="h-3" />
    </View>
  );
}

export function TopicBars({ scores }: { scores: TopicScore[] }) {
  const { t } = useTranslation();
  const getTopicName = useTopicNames();
  return (
    <Card className="gap-3">
      <SectionHeading title={t('papers.results.byTopic')} className="p-0" />
      {sortStrongestFirst(scores).map((score) => (
        <TopicBar key={score.topicId} name={getTopicName(score.topicId)} topicScore={score} />
      ))}
    </Card>
  );
}
