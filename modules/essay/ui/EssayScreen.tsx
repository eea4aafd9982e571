import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useLocalValue } from '@/lib/storage/localValue';

import { EssayForm } from './EssayForm';
import { EssayHeader } from './EssayHeader';
import { EssayResult } from './EssayResult';
import { Refusal } from './Refusal';
import { useEssayHelper, type EssayHelper } from './useEssayHelper';
import { essayFormValue, essaySessionValue } from '../data/essay';
import type { EssayValues } from '../logic/essayForm';
import type { EssaySession } from '../logic/essaySession';

function PendingResult() {
  const { t } = useTranslation();
  return (
    <Screen header={<EssayHeader />}>
      <Banner
        isLoading
        tone="primary"
        title={t('essay.pending.title')}
        message={t('essay.pending.message')}
      />
      <SkeletonGroup>
        <Skeleton className="h-7 w-3/5" />
        <Skeleton className="h-36 rounded-card" />
        <Skeleton className="h-36 rounded-card" />
        <Skeleton className="h-36 rounded-card" />
      </SkeletonGroup>
    </Screen>
  );
}

function CurrentView({ helper }: { helper: EssayHelper }) {
  const { result } = helper.session;
  if (helper.isPending) return <PendingResult />;
  if (!helper.isResultVisible || result === undefined) return <EssayForm helper={helper} />;
  if (result.refused) return <Refusal helper={helper} prompt={result.prompt} />;
  return <EssayResult result={result} onBack={helper.showForm} />;
}

function EssayFlow({ values, session }: { values: EssayValues; session: EssaySession }) {
  const helper = useEssayHelper(values, session);
  return (
    <>
      <CurrentView helper={helper} />
      {helper.quotaSheet}
    </>
  );
}

export function EssayScreen() {
  const { value: values } = useLocalValue(essayFormValue);
  const { value: session } = useLocalValue(essaySessionValue);
  if (values === undefined || session === undefined) return <Screen header={<EssayHeader />} />;
  return <EssayFlow values={values} session={session} />;
}
