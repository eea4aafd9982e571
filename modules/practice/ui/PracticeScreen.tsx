import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/Header';
import { ListGroup } from '@/components/ListGroup';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import type { Subject, TopicId } from '@/lib/api/generated';
import { SubjectPicker } from '@/modules/ask/ui/SubjectPicker';

import { SourceSheet } from './SourceSheet';
import { SuggestedTopicCard } from './SuggestedTopicCard';
import { TopicRow } from './TopicRow';
import { useTopicsQuery } from '../data/topics';
import { findSuggestedTopic, sortWeakestFirst } from '../logic/topicOrder';

function selectTopic(topicId: TopicId | undefined) {
  router.setParams({ topicId });
}

/** `topicId` names the topic whose source sheet is open. */
export function PracticeScreen({ topicId }: { topicId?: string }) {
  const { t } = useTranslation();
  const query = useTopicsQuery();
  const [subject, setSubject] = useState<Subject>('math');
  const topics = query.data;
  const header = <TabHeader title={t('practice.title')} />;

  if (topics === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={query}>
          <Skeleton className="h-9 w-4/5 rounded-full" />
          <Skeleton className="h-[150px] rounded-hero" />
          <ListSkeleton rowCount={5} />
        </QueryFallback>
      </Screen>
    );
  }

  const subjects = [...new Set(topics.map((topic) => topic.subject))];
  const subjectTopics = sortWeakestFirst(topics.filter((topic) => topic.subject === subject));
  const suggestedTopic = findSuggestedTopic(subjectTopics);
  const otherTopics = subjectTopics.filter((topic) => topic !== suggestedTopic);
  const isRanked = otherTopics.some(({ mastery }) => mastery !== null);

  return (
    <Screen header={header}>
      <OfflineBanner message={t('practice.offline')} />
      <SubjectPicker subjects={subjects} value={subject} onChange={setSubject} />
      {suggestedTopic && (
        <SuggestedTopicCard topic={suggestedTopic} onPress={() => selectTopic(suggestedTopic.id)} />
      )}
      <SectionHeading
        title={t('practice.moreTopics')}
        detail={isRanked ? t('practice.weakestFirst') : undefined}
      />
      <ListGroup>
        {otherTopics.map((topic) => (
          <TopicRow key={topic.id} topic={topic} onPress={() => selectTopic(topic.id)} />
        ))}
      </ListGroup>
      <SourceSheet
        topic={topics.find(({ id }) => id === topicId)}
        onClose={() => selectTopic(undefined)}
      />
    </Screen>
  );
}
