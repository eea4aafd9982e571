import { Header } from '@/components/Header';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { hasErrorCode } from '@/lib/api/errors';

import { PaperResults } from './PaperResults';
import { PaperRunner } from './PaperRunner';
import { UnsubmittedPaper } from './UnsubmittedPaper';
import { useActiveRun } from '../data/activeRun';
import { usePaperQuery } from '../data/queries';

export function PaperScreen({ paperId }: { paperId: string }) {
  const run = useActiveRun();
  const query = usePaperQuery(paperId);
  const paper = query.data;

  if (run?.paper.id === paperId) return <PaperRunner run={run} />;
  if (paper?.state === 'submitted') return <PaperResults paper={paper} />;
  if (paper && run !== undefined) return <UnsubmittedPaper paper={paper} />;
  if (hasErrorCode(query.error, 'not_found')) return <NotFoundScreen />;
  return (
    <Screen header={<Header navigation="close" />}>
      <QueryFallback query={query}>
        <Skeleton className="h-36 rounded-hero" />
        <Skeleton className="h-56 rounded-card" />
        <ListSkeleton rowCount={2} />
      </QueryFallback>
    </Screen>
  );
}
