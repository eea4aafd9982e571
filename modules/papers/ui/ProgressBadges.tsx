import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { mergeClasses } from '@/lib/theme/classNames';

import type { PaperProgress } from '../data/PaperRun';
import { countAnswered } from '../logic/score';

interface ProgressBadgesProps {
  progress: PaperProgress;
  className?: string;
}

export function ProgressBadges({ progress, className }: ProgressBadgesProps) {
  const { t } = useTranslation();
  const answeredCount = countAnswered(progress.answers);
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-2', className)}>
      <Badge
        tone="practice"
        icon="square"
        label={t('papers.grid.answered', { count: answeredCount })}
      />
      <Badge
        tone="neutral"
        icon="square-outline"
        label={t('papers.grid.blank', { count: progress.answers.length - answeredCount })}
      />
      {progress.flaggedIndexes.length > 0 && (
        <Badge
          tone="warning"
          icon="flag"
          label={t('papers.grid.flagged', { count: progress.flaggedIndexes.length })}
        />
      )}
    </View>
  );
}
