import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import type { PracticeTopic } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

import { MasteryRing } from './MasteryRing';
import { useSavedTopicIds } from '../data/savedItems';
import { useUnfinishedSets } from '../data/sets';
import { getMasteryLevel } from '../logic/topicOrder';

export function TopicRow({ topic, onPress }: { topic: PracticeTopic; onPress: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isSaved = useSavedTopicIds().includes(topic.id);
  const hasUnfinishedSet = useUnfinishedSets(topic.id).length > 0;

  return (
    <ListItem
      leading={<MasteryRing mastery={topic.mastery} />}
      title={topic.name[locale]}
      subtitle={t(
        hasUnfinishedSet
          ? 'practice.inProgress'
          : `practice.levels.${getMasteryLevel(topic.mastery)}`,
      )}
      trailing={
        isSaved && <Badge tone="neutral" icon="arrow-down-circle" label={t('practice.saved')} />
      }
      onPress={onPress}
    />
  );
}
