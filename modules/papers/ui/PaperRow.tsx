import { isThisYear } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListGroupRow, type RowPosition } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import type { PaperSummary } from '@/lib/api/generated';
import { formatDate } from '@/lib/i18n/dates';
import { useLocale } from '@/state/preferences';

import { useTopicNames } from './useTopicNames';
import { computeTimeUsed } from '../logic/deadline';
import { computePaperScore, countCorrect } from '../logic/score';

const LEADING_SIZE = 50;
const STATE_TONES = { inProgress: 'paper', expired: 'neutral' } as const;

function PaperTitle({ paper }: { paper: PaperSummary }) {
  const { t } = useTranslation();
  const getTopicName = useTopicNames();
  const { topicIds, state } = paper;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text weight="semibold" className="shrink">
        {topicIds.length === 1
          ? getTopicName(topicIds[0]!)
          : t('papers.list.topicCount', { count: topicIds.length })}
      </Text>
      {state !== 'submitted' && (
        <Badge tone={STATE_TONES[state]} label={t(`papers.list.states.${state}`)} />
      )}
      {computeTimeUsed(paper).isTimedOut && <Badge tone="neutral" label={t('papers.timedOut')} />}
    </View>
  );
}

function PaperIcon({ paper }: { paper: PaperSummary }) {
  if (paper.state !== 'submitted') {
    return (
      <IconTile icon="hourglass-outline" tone={STATE_TONES[paper.state]} size={LEADING_SIZE} />
    );
  }
  return <ProgressRing value={computePaperScore(paper)} size={LEADING_SIZE} />;
}

interface PaperRowProps extends RowPosition {
  paper: PaperSummary;
}

export function PaperRow({ paper, ...position }: PaperRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { startedAt, durationMin } = paper;
  const weekday = formatDate(startedAt, 'weekdayShort', locale);
  const date = formatDate(startedAt, isThisYear(startedAt) ? 'dayMonth' : 'dayMonthYear', locale);
  const scoreText = paper.state === 'submitted' && (
    <Text variant="footnote" weight="semibold" color="textSecondary">
      {`${countCorrect(paper)}/${paper.questionCount}`}
    </Text>
  );

  return (
    <ListGroupRow {...position}>
      <ListItem
        leading={<PaperIcon paper={paper} />}
        title={<PaperTitle paper={paper} />}
        subtitle={t('papers.list.rowDetail', { weekday, date, durationMin })}
        trailing={scoreText}
        className="py-3.5"
        onPress={() => router.navigate(`/papers/${paper.id}`)}
      />
    </ListGroupRow>
  );
}
