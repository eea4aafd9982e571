import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionHeading } from '@/components/SectionHeading';
import type { TopicId, TopicScore } from '@/lib/api/generated';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';
import { useTopicsQuery } from '@/modules/practice/data/topics';
import { SourceSheet } from '@/modules/practice/ui/SourceSheet';

import { useTopicNames } from './useTopicNames';
import { findWeakTopics } from '../logic/score';

/** A set opens above the results, so that the student returns here for the next topic. */
export function WeakTopics({ scores }: { scores: TopicScore[] }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const getTopicName = useTopicNames();
  const [selectedTopicId, setSelectedTopicId] = useState<TopicId>();
  const selectedTopic = useTopicsQuery().data?.find(({ id }) => id === selectedTopicId);
  const weakScores = findWeakTopics(scores);
  if (weakScores.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('papers.results.workOn')} />
      <ListGroup>
        {weakScores.map(({ topicId, correct, total }) => (
          <ListItem
            key={topicId}
            title={getTopicName(topicId)}
            subtitle={t('papers.results.missed', { count: total - correct })}
            className="py-3"
            trailing={
              <Button
                variant="soft"
                size="medium"
                icon={isCompact ? undefined : 'barbell'}
                label={t('papers.results.practise')}
                aria-label={t('papers.results.practiseTopic', { topic: getTopicName(topicId) })}
                onPress={() => setSelectedTopicId(topicId)}
              />
            }
          />
        ))}
      </ListGroup>
      <SourceSheet topic={selectedTopic} onClose={() => setSelectedTopicId(undefined)} />
    </>
  );
}
