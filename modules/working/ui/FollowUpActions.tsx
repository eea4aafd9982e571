import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import type { QuestionDetail } from '@/lib/api/generated';

import { useOpenWorking } from '../data/draft';
import { isCheckableTopic } from '../logic/topics';

/** What a student can do next with a question that the solver has answered. */
export function FollowUpActions({ question }: { question: QuestionDetail }) {
  const { t } = useTranslation();
  const openWorking = useOpenWorking();
  const { id: questionId, finalText, subject, scanId } = question;
  if (question.solution.modelVersion !== 'solver') return null;

  return (
    <ListGroup>
      <ListItem
        icon="shuffle"
        tone="practice"
        title={t('working.similar.action')}
        subtitle={t('working.similar.description')}
        onPress={() => router.navigate(`/similar/${questionId}`)}
      />
      {isCheckableTopic(question.topicId) && (
        <ListItem
          icon="search"
          title={t('working.title')}
          subtitle={t('working.description')}
          onPress={() =>
            openWorking({
              kind: 'question',
              stage: 'solved',
              questionId,
              finalText,
              subject,
              scanId,
            })
          }
        />
      )}
    </ListGroup>
  );
}
