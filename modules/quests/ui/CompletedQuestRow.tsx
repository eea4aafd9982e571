import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import type { QuestRead } from '@/lib/api/generated';
import { ACTIVITIES, QUEST_ACTIVITIES } from '@/modules/home/ui/activities';

export function CompletedQuestRow({ quest }: { quest: QuestRead }) {
  const { t } = useTranslation();
  const { icon, tone } = ACTIVITIES[QUEST_ACTIVITIES[quest.kind]];
  return (
    <ListItem
      accessible
      icon={icon}
      tone={tone}
      title={t('quests.complete')}
      subtitle={t(`quests.descriptions.${quest.kind}`, { count: quest.target })}
      trailing={<Icon name="checkmark-circle" size={24} color="primary" />}
    />
  );
}
