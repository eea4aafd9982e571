import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import type { QuestRead } from '@/lib/api/generated';

import { CompletedQuestRow } from './CompletedQuestRow';
import { StreakWeek } from './StreakWeek';
import { countQuests, type QuestDay } from '../logic/quests';

const INITIAL_MEDAL_SCALE = 0.3;
const MEDAL_SPRING = { duration: 700, dampingRatio: 0.5 };

interface StreakSheetProps {
  questDay: QuestDay;
  /** The quests to celebrate. */
  newQuests?: QuestRead[];
  isVisible: boolean;
  onClose: () => void;
}

function Medal({ icon }: { icon: IconName }) {
  const scale = useSharedValue(INITIAL_MEDAL_SCALE);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, MEDAL_SPRING)), [scale]);

  return (
    <View className="rounded-full bg-reward/10 p-4">
      <Animated.View style={style}>
        <View className="h-[104px] w-[104px] items-center justify-center overflow-hidden rounded-full">
          <GradientFill gradient="streak" />
          <Icon name={icon} size={58} color="white" />
        </View>
      </Animated.View>
    </View>
  );
}

function describeStreak({ streak: { current, best } }: QuestDay, t: TFunction) {
  return {
    icon: 'flame' as const,
    title: current > 0 ? t('quests.streak.title', { count: current }) : t('quests.streak.start'),
    message: best > current ? t('quests.streak.ruleWithBest', { best }) : t('quests.streak.rule'),
  };
}

function describeQuests({ quests }: QuestDay, t: TFunction) {
  const counts = countQuests(quests);
  return {
    icon: 'trophy' as const,
    title: t(counts.done === counts.total ? 'quests.allDone' : 'quests.anotherDone'),
    message: t('quests.doneToday', counts),
  };
}

/** Shows the streak. Only a day's first quest extends it, so later ones get their own heading. */
export function StreakSheet({ questDay, newQuests = [], isVisible, onClose }: StreakSheetProps) {
  const { t } = useTranslation();
  const isLaterQuest = newQuests.length > 0 && countQuests(questDay.quests).done > newQuests.length;
  const { icon, title, message } = (isLaterQuest ? describeQuests : describeStreak)(questDay, t);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('quests.keepGoing')} onPress={() => onClose()} />}
    >
      <View className="items-center gap-1.5 pt-2">
        <Medal icon={icon} />
        <Text role="heading" variant="display" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
      <StreakWeek questDay={questDay} />
      {newQuests.length > 0 && (
        <ListGroup>
          {newQuests.map((quest) => (
            <CompletedQuestRow key={quest.kind} quest={quest} />
          ))}
        </ListGroup>
      )}
    </BottomSheet>
  );
}
