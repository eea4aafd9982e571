import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Note } from '@/components/Note';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import type { PracticeTopic } from '@/lib/api/generated';
import { useTopicsQuery } from '@/modules/practice/data/topics';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

import { SetupFooter } from './SetupFooter';
import { SliderField } from './SliderField';
import { TopicsField } from './TopicsField';
import { buildDefaultSettings, paperSettingsSchema, type SetupParams } from '../logic/settings';

function SetupHeader() {
  const { t } = useTranslation();
  return (
    <Header
      navigation="close"
      title={t('papers.setup.title')}
      actions={<QuotaBadge quota="papers" />}
    />
  );
}

function SetupForm({ topics, params }: { topics: PracticeTopic[]; params: SetupParams }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(paperSettingsSchema),
    defaultValues: buildDefaultSettings(topics, params),
  });

  return (
    <Screen header={<SetupHeader />} footer={<SetupFooter form={form} topics={topics} />}>
      <OfflineBanner message={t('papers.offline')} />
      <TopicsField control={form.control} topics={topics} />
      <SliderField
        control={form.control}
        name="questionCount"
        icon="list"
        label={t('papers.setup.questions')}
      />
      <SliderField
        control={form.control}
        name="durationMin"
        icon="time"
        label={t('papers.setup.duration')}
        unit={t('papers.setup.minuteUnit')}
      />
      <Note>{t('papers.setup.rules')}</Note>
    </Screen>
  );
}

export function PaperSetupScreen({ params }: { params: SetupParams }) {
  const query = useTopicsQuery();
  const topics = query.data?.filter(({ itemCount }) => itemCount > 0);

  if (topics) return <SetupForm topics={topics} params={params} />;
  return (
    <Screen header={<SetupHeader />}>
      <QueryFallback query={query}>
        <Skeleton className="h-52 rounded-card" />
        <Skeleton className="h-32 rounded-card" />
        <Skeleton className="h-32 rounded-card" />
      </QueryFallback>
    </Screen>
  );
}
