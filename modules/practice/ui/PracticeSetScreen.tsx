import { useState } from 'react';

import { Header } from '@/components/Header';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

import { SetQuestion } from './SetQuestion';
import { SetSummary } from './SetSummary';
import { useSetsQuery } from '../data/sets';
import type { PracticeSet } from '../logic/practiceSet';

/** Starts at the first unanswered question. */
function SetRunner({ set }: { set: PracticeSet }) {
  const [itemIndex, setItemIndex] = useState(set.answers.length);
  const item = set.items[itemIndex];

  if (item === undefined) return <SetSummary set={set} />;
  return (
    <SetQuestion
      key={item.id}
      set={set}
      item={item}
      itemIndex={itemIndex}
      onNext={() => setItemIndex(itemIndex + 1)}
    />
  );
}

export function PracticeSetScreen({ setId }: { setId: string }) {
  const query = useSetsQuery();

  if (query.data === undefined) {
    return (
      <Screen header={<Header navigation="close" />}>
        <QueryFallback query={query}>
          <Skeleton className="h-44 rounded-card" />
          <Skeleton className="h-14 rounded-control" />
        </QueryFallback>
      </Screen>
    );
  }
  const set = query.data.find(({ id }) => id === setId);
  return set ? <SetRunner key={set.id} set={set} /> : <NotFoundScreen />;
}
