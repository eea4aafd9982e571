import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ProgressRing } from '@/components/ProgressRing';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { QuestRead } from '@/lib/api/generated';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { ACTIVITIES, QUEST_ACTIVITIES, type ActivityName } from '@/modules/home/ui/activities';

import { countQuests } from '../logic/quests';

interface QuestsCardProps {
  quests: QuestRead[];
  onOpenActivity: (activity: ActivityName) => void;
}

function QuestProgress({ quest, onPress }: { quest: QuestRead; onPress: () => void }) {
  const { t } = useTranslation();
  const { kind, progress, target, completed } = quest;
  const { icon, tone, ringColor } = ACTIVITIES[QUEST_ACTIVITIES[kind]];
  const description = t(`quests.descriptions.${kind}`, { count: target });

  return (
    <PressableScale
      aria-label={t('quests.progressLabel', { description, progress, target })}
      onPress={onPress}
      className="flex-1 items-center"
    >
      <ProgressRing
        value={progress / target}
        size={48}
        strokeWidth={4}
        color={completed ? 'accent' : ringColor}
      >
        {completed ? (
          <View className="h-10 w-10 items-center justify-center rounded-full bg-primarySoft">
            <Icon name="checkmark" size={24} color="primary" />
          </View>
        ) : (
          <Icon name={icon} size={19} color={tone} />
        )}
      </ProgressRing>
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="mt-1.5 text-center"
      >
        {t(`quests.names.${kind}`, { count: target })}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {`${progress}/${target}`}
      </Text>
    </PressableScale>
  );
}

export function QuestsCard({ quests, onOpenActivity }: QuestsCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 px-2 pb-3.5 pt-2.5">
      <SectionHeading
        title={t('quests.title')}
        trailing={<Badge label={t('quests.doneCount', countQuests(quests))} />}
        className="px-2"
      />
      <View className="flex-row">
        {quests.map((quest) => (
          <QuestProgress
            key={quest.kind}
            quest={quest}
            onPress={() => onOpenActivity(QUEST_ACTIVITIES[quest.kind])}
          />
        ))}
      </View>
    </Card>
  );
}
