import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { MathKeyRow } from '@/components/MathKeyRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { useHistoryQuery } from '@/modules/history/data/queries';
import type { HistoryItem } from '@/modules/history/logic/history';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

import { QuestionActions } from './QuestionActions';
import { QuestionPreview } from './QuestionPreview';
import { SubjectPicker } from './SubjectPicker';
import { useQuestionForm } from './useQuestionForm';
import { useQuestionDraft } from '../data/draft';
import { EMPTY_QUESTION } from '../logic/questionForm';

interface TypeFormProps {
  header: ReactNode;
  original: HistoryItem | undefined;
  draftState: ReturnType<typeof useQuestionDraft>;
}

function TypeForm({
  header,
  original,
  draftState: { value: draft, saveValue: saveDraft, saveError },
}: TypeFormProps) {
  const { t } = useTranslation();
  const { finalText, subject } = draft ?? original ?? EMPTY_QUESTION;
  const form = useQuestionForm({
    defaultValues: { finalText, subject },
    // The server purges a scan that none of its questions refers to.
    scanId: original && original.status !== 'unconfirmed' ? original.scanId : null,
    onChange: saveDraft,
    onSubmitted: (questionId) => {
      saveDraft(null);
      router.replace(`/solutions/${questionId}`);
    },
  });

  return (
    <Screen
      header={header}
      footer={
        <Footer accessory={<MathKeyRow onKeyPress={form.insertKey} />}>
          <QuestionActions form={form} />
        </Footer>
      }
    >
      <OfflineBanner message={t('ask.offline')} />
      <ErrorBanner error={saveError} />
      <SubjectPicker {...form.subjectPickerProps} />
      <TextField
        {...form.textFieldProps}
        autoFocus
        isLabelHidden
        label={t('ask.questionLabel')}
        placeholder={t('ask.placeholder')}
        inputClassName="min-h-[152px] max-h-[264px]"
      />
      <QuestionPreview text={form.textFieldProps.value} />
      {form.quotaSheet}
    </Screen>
  );
}

/** With `questionId`, the form starts from that question and submits a new one. */
export function TypeScreen({ questionId }: { questionId?: string }) {
  const { t } = useTranslation();
  const draftState = useQuestionDraft(questionId);
  const historyQuery = useHistoryQuery();
  const header = (
    <Header
      navigation="close"
      title={t(questionId ? 'ask.editTitle' : 'ask.title')}
      actions={<QuotaBadge quota="scans" />}
    />
  );

  if (draftState.value === undefined) return <Screen header={header} />;
  if (questionId && historyQuery.data === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={historyQuery}>
          <Skeleton className="h-56 rounded-control" />
        </QueryFallback>
      </Screen>
    );
  }
  const original = historyQuery.data?.find(({ id }) => id === questionId);
  return <TypeForm header={header} original={original} draftState={draftState} />;
}
