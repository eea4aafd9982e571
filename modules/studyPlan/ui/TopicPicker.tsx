import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SectionHeading } from '@/components/SectionHeading';
import type { Topic, TopicId } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

interface TopicPickerProps {
  topics: Topic[];
  value: TopicId[];
  onChange: (topicIds: TopicId[]) => void;
}

/** One chip per topic, grouped by subject. */
export function TopicPicker({ topics, value, onChange }: TopicPickerProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const subjects = [...new Set(topics.map(({ subject }) => subject))];

  function renderChip({ id, name }: Topic) {
    const isSelected = value.includes(id);
    return (
      <Chip
        key={id}
        role="checkbox"
        label={name[locale]}
        icon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? value.filter((other) => other !== id) : [...value, id])
        }
      />
    );
  }

  return subjects.map((subject) => (
    <View key={subject} className="gap-3">
      <SectionHeading variant="overline" title={t(`ask.subjects.${subject}`)} />
      <View className="flex-row flex-wrap gap-2">
        {topics.filter((topic) => topic.subject === subject).map(renderChip)}
      </View>
    </View>
  ));
}
