import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { convertToPercent } from '@/components/progress';
import type { PaperRead } from '@/lib/api/generated';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';

import { usePapersQuery } from '../data/queries';
import { computeTimeUsed } from '../logic/deadline';
import { computePaperScore, countCorrect, getResultLevel, isBlank } from '../logic/score';

const RING_SIZES = { compact: 104, regular: 126 };

function ScoreDetail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="mint" />
      <Text variant="footnote" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ScoreHero({ paper }: { paper: PaperRead }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const { data: allPapers = [] } = usePapersQuery();
  const score = computePaperScore(paper);
  const correctCount = countCorrect(paper);
  const blankCount = paper.answers.filter(({ answer }) => isBlank(answer)).length;
  const wrongCount = paper.questionCount - correctCount - blankCount;
  const { usedMinutes, isTimedOut } = computeTimeUsed(paper);
  const timeText = isTimedOut
    ? t('papers.timedOut')
    : t('papers.results.timeUsed', { usedMinutes, durationMin: paper.durationMin });

  return (
    <View className="flex-row items-center gap-5 px-6 pb-6 pt-2">
      <ProgressRing
        value={score}
        size={RING_SIZES[isCompact ? 'compact' : 'regular']}
        color="reward"
        label={t('papers.results.score')}
      >
        <Text variant={isCompact ? 'title1' : 'display'} allowFontScaling={false}>
          {`${convertToPercent(score)}%`}
        </Text>
        <Text variant="caption" allowFontScaling={false}>
          {t('papers.results.correctOfTotal', { correctCount, total: paper.questionCount })}
        </Text>
      </ProgressRing>
      <View className="flex-1 gap-1">
        <Text role="heading" variant="title1" className="pb-0.5">
          {t(`papers.results.levels.${getResultLevel(paper, allPapers)}`)}
        </Text>
        <ScoreDetail icon="checkmark-circle" text={t('papers.results.correct', { correctCount })} />
        <ScoreDetail
          icon="close-circle"
          text={t('papers.results.incorrect', { wrongCount, blankCount })}
        />
        <ScoreDetail icon="time" text={timeText} />
      </View>
    </View>
  );
}
