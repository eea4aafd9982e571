import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { playHaptic } from '@/lib/theme/haptics';

import { StreakSheet } from './StreakSheet';
import { useCelebration } from '../data/useCelebration';
import { useQuestDay } from '../data/useQuestDay';
import type { QuestDay } from '../logic/quests';

function CelebrationSheet({ questDay }: { questDay: QuestDay }) {
  const { newQuests, markCelebrated } = useCelebration(questDay.quests);
  const isVisible = useIsFocused() && newQuests.length > 0;

  useEffect(() => {
    if (isVisible) playHaptic('success');
  }, [isVisible]);

  return (
    <StreakSheet
      questDay={questDay}
      newQuests={newQuests}
      isVisible={isVisible}
      onClose={markCelebrated}
    />
  );
}

/** Celebrates each quest once. It belongs in the tab layout, which no activity leaves focused. */
export function QuestCelebration() {
  const questDay = useQuestDay();
  return questDay ? <CelebrationSheet questDay={questDay} /> : null;
}
