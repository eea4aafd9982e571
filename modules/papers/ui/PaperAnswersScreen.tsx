import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import type { PaperRead } from '@/lib/api/generated';
import { AnsweredItemList } from '@/modules/practice/ui/AnsweredItemList';

import { usePaperQuery } from '../data/queries';
import { getOutcome, OUTCOMES, type Outcome } from '../logic/score';

function AnswerSection({ paper, outcome }: { paper: PaperRead; outcome: Outcome }) {
  const { t } = useTranslation();
  const answeredItems = paper.items
    .map((item, index) => ({ item, ...paper.answers[index]! }))
    .filter((answeredItem) => getOutcome(answeredItem) === outcome);
  if (answeredItems.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t(`papers.answers.${outcome}`)}
        detail={t('papers.answers.questionCount', { count: answeredItems.length })}
      />
      <AnsweredItemList answeredItems={answeredItems} />
    </>
  );
}

export function PaperAnswersScreen({ paperId }: { paperId: string }) {
  const { t } = useTranslation();
  const query = usePaperQuery(paperId);
  const paper = query.data;

  if (paper && paper.state !== 'submitted') return <Redirect href={`/papers/${paperId}`} />;
  return (
    <Screen header={<Header title={t('papers.answers.title')} />}>
      {paper ? (
        OUTCOMES.map((outcome) => <AnswerSection key={outcome} paper={paper} outcome={outcome} />)
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
