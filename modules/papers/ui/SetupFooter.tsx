import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { showToast } from '@/components/Toast';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import type { PracticeTopic } from '@/lib/api/generated';
import { splitSeconds } from '@/lib/i18n/dates';

import { usePaperQuotaGuard } from './usePaperQuotaGuard';
import { useActiveRun } from '../data/activeRun';
import { useStartPaperMutation } from '../data/start';
import { countAvailableItems, type PaperSettings } from '../logic/settings';

function formatPace(durationMin: number, questionCount: number, t: TFunction): string {
  const { minutes, seconds } = splitSeconds(Math.round((durationMin * 60) / questionCount));
  const parts = [
    minutes > 0 && t('papers.setup.minutes', { count: minutes }),
    seconds > 0 && t('papers.setup.seconds', { count: seconds }),
  ];
  return t('papers.setup.pace', { time: parts.filter(Boolean).join(' ') });
}

function StartErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'quota_exceeded')) return null;
  const message = hasErrorCode(error, 'too_few_items')
    ? t('papers.setup.tooFewItems')
    : `${getErrorMessage(error, t)}\n${t('papers.setup.retryIsFree')}`;
  return <Banner tone="danger" title={t('papers.setup.failed')} message={message} />;
}

function ResumeFooter({ paperId }: { paperId: string }) {
  const { t } = useTranslation();
  return (
    <Footer variant="bar">
      <Banner message={t('papers.alreadyRunning')} />
      <Button label={t('papers.resume')} onPress={() => router.replace(`/papers/${paperId}`)} />
    </Footer>
  );
}

interface SetupFooterProps {
  form: UseFormReturn<PaperSettings>;
  topics: PracticeTopic[];
}

export function SetupFooter({ form: { control, handleSubmit }, topics }: SetupFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const run = useActiveRun();
  const { guardAction, handleQuotaError, quotaSheet } = usePaperQuotaGuard();
  const { mutate, isPending, isSuccess, error } = useStartPaperMutation();
  const { errors } = useFormState({ control });
  const [topicIds, questionCount, durationMin] = useWatch({
    control,
    name: ['topicIds', 'questionCount', 'durationMin'],
  });
  const hasTooFewItems =
    topicIds.length > 0 && countAvailableItems(topics, topicIds) < questionCount;

  function startPaper(settings: PaperSettings) {
    mutate(settings, {
      onSuccess: ({ paper, isRecovered }) => {
        if (isRecovered) showToast({ message: t('papers.setup.recovered') });
        router.replace(`/papers/${paper.id}`);
      },
      onError: handleQuotaError,
    });
  }
  const submitForm = handleSubmit((settings) => guardAction(() => startPaper(settings)));

  if (run && !isPending && !isSuccess) return <ResumeFooter paperId={run.paper.id} />;
  return (
    <Footer variant="bar" caption={formatPace(durationMin, questionCount, t)}>
      {errors.topicIds && <Banner message={t('papers.setup.noTopics')} />}
      {hasTooFewItems && <Banner message={t('papers.setup.tooFewItems')} />}
      {topicIds.length > questionCount && (
        <Banner tone="neutral" message={t('papers.setup.tooManyTopics', { questionCount })} />
      )}
      {error && <StartErrorBanner error={error} />}
      <Button
        label={t('papers.setup.start')}
        isLoading={isPending}
        isDisabled={!isOnline || hasTooFewItems}
        onPress={() => void submitForm()}
      />
      {quotaSheet}
    </Footer>
  );
}
