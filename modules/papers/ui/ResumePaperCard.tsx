import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { Countdown } from './Countdown';
import type { PaperRun } from '../data/PaperRun';
import { useActiveRun } from '../data/activeRun';
import { countAnswered } from '../logic/score';

function RunCard({ run }: { run: PaperRun }) {
  const { t } = useTranslation();
  const answeredCount = useStore(run.store, ({ progress }) => countAnswered(progress.answers));
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => router.navigate(`/papers/${run.paper.id}`)}
    >
      <Countdown run={run} />
      <View className="flex-1">
        <Text weight="semibold">{t('papers.resume')}</Text>
        <Text variant="footnote" color="textMuted">
          {t('papers.answeredOfTotal', { answeredCount, total: run.paper.questionCount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

/** Renders nothing unless a paper is running on this phone. */
export function ResumePaperCard() {
  const run = useActiveRun();
  return run ? <RunCard run={run} /> : null;
}
