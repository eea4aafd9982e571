import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { PracticeTopic } from '@/lib/api/generated';
import { sortWeakestFirst } from '@/modules/practice/logic/topicOrder';
import { TopicPicker } from '@/modules/studyPlan/ui/TopicPicker';

import { SettingCard } from './SettingCard';
import type { PaperSettings } from '../logic/settings';

const SUGGESTED_TOPIC_COUNT = 6;

interface TopicsFieldProps {
  control: Control<PaperSettings>;
  topics: PracticeTopic[];
}

/** Shows the selected and suggested topics; a sheet has all of them. */
export function TopicsField({ control, topics }: TopicsFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'topicIds' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Fixed at mount, so that a chip stays in place when it is deselected.
  const [suggestedIds] = useState(() => {
    const candidateIds = new Set([...value, ...sortWeakestFirst(topics).map(({ id }) => id)]);
    return [...candidateIds].slice(0, Math.max(value.length, SUGGESTED_TOPIC_COUNT));
  });
  const visibleTopics = [...new Set([...suggestedIds, ...value])].flatMap((topicId) =>
    topics.filter(({ id }) => id === topicId),
  );
  const closeSheet = () => setIsSheetVisible(false);
  const summary = (
    <Text variant="footnote" weight="medium" color="textMuted">
      {t('papers.setup.selectedCount', { count: value.length })}
    </Text>
  );

  return (
    <SettingCard icon="shapes" title={t('papers.setup.topics')} summary={summary}>
      <TopicPicker topics={visibleTopics} value={value} onChange={onChange} />
      {visibleTopics.length < topics.length && (
        <Button
          variant="text"
          size="medium"
          trailingIcon="chevron-forward"
          label={t('papers.setup.allTopics', { count: topics.length })}
          className="-mb-2.5 -ml-1 self-start"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('papers.setup.topics')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TopicPicker topics={topics} value={value} onChange={onChange} />
      </BottomSheet>
    </SettingCard>
  );
}
