import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { useUnsentCount } from '@/lib/sync/useUnsentCount';

import { MasteryRing } from './MasteryRing';
import { useTopicsQuery } from '../data/topics';
import type { PracticeSet } from '../logic/practiceSet';
import { convertMasteryToPercent } from '../logic/topicOrder';

function useMasteryStatus(set: PracticeSet, percentChange: number) {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const { isFetching, isPaused, error } = useTopicsQuery();

  if (set.origin === 'ai') return 'notCounted';
  // The server computes mastery, so it is out of date until the attempts have made a round trip.
  if (unsentCount > 0 || isFetching || isPaused || error) return isOnline ? 'updating' : 'offline';
  if (percentChange === 0) return 'unchanged';
  return percentChange > 0 ? 'up' : 'down';
}

export function MasteryChange({ set, mastery }: { set: PracticeSet; mastery: number | null }) {
  const { t } = useTranslation();
  const from = convertMasteryToPercent(set.topic.mastery);
  const to = convertMasteryToPercent(mastery);
  const status = useMasteryStatus(set, to - from);

  return (
    <Card className="flex-row items-center gap-3.5">
      <MasteryRing mastery={mastery} size={60} />
      <View className="flex-1">
        <Text variant="headline">{t(`practice.masteryChange.${status}.title`)}</Text>
        <Text variant="footnote" color="textMuted">
          {t(`practice.masteryChange.${status}.message`, { from, to })}
        </Text>
      </View>
      {status === 'up' && <Badge icon="trending-up" label={`+${to - from}`} />}
      {status === 'down' && <Badge tone="warning" icon="trending-down" label={`−${from - to}`} />}
    </Card>
  );
}
