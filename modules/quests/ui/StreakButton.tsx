import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { StreakSheet } from './StreakSheet';
import type { QuestDay } from '../logic/quests';

const HIT_SLOP = 2;

/** The streak count. Its flame is an outline until today has a completed quest. */
export function StreakButton({ questDay }: { questDay: QuestDay }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { current, recentDates } = questDay.streak;

  return (
    <>
      <PressableScale
        aria-label={t('quests.streak.label', { count: current })}
        hitSlop={HIT_SLOP}
        onPress={() => setIsSheetVisible(true)}
        className="h-10 flex-row items-center gap-1 rounded-full bg-warningSoft pl-2.5 pr-3"
      >
        <Icon
          name={recentDates.includes(questDay.localDate) ? 'flame' : 'flame-outline'}
          color="streak"
        />
        <Text variant="headline" color="warning" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {current}
        </Text>
      </PressableScale>
      <StreakSheet
        questDay={questDay}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
