import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/Header';
import type { RecognizedText } from '@/lib/api/generated';
import { useUsageQuery } from '@/modules/usage/data/queries';
import { getRemainingCount } from '@/modules/usage/logic/quota';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { PhotoReader, type ReadingProps } from './PhotoReader';
import { QuestionPickerScreen } from './QuestionPickerScreen';
import { TextCheckScreen } from './TextCheckScreen';

/** Each solution opens above the picker, so that one photo serves all of its questions. */
function MultipleQuestionFlow(props: ReadingProps) {
  const [selectedReading, setSelectedReading] = useState<RecognizedText>();
  const [questionIds, setQuestionIds] = useState(new Map<RecognizedText, string>());

  function selectReading(reading: RecognizedText) {
    const questionId = questionIds.get(reading);
    if (questionId === undefined) setSelectedReading(reading);
    else router.navigate(`/solutions/${questionId}`);
  }

  if (selectedReading === undefined) {
    return (
      <QuestionPickerScreen
        {...props}
        isSubmitted={(reading) => questionIds.has(reading)}
        onSelect={selectReading}
      />
    );
  }
  return (
    <TextCheckScreen
      {...props}
      reading={selectedReading}
      onBack={() => setSelectedReading(undefined)}
      onSubmitted={(questionId) => {
        setQuestionIds(new Map(questionIds).set(selectedReading, questionId));
        setSelectedReading(undefined);
        router.navigate(`/solutions/${questionId}`);
      }}
    />
  );
}

function renderReading(props: ReadingProps) {
  const [firstQuestion = props.scan, ...otherQuestions] = props.scan.questions;
  if (otherQuestions.length > 0) return <MultipleQuestionFlow {...props} />;
  return (
    <TextCheckScreen
      {...props}
      reading={firstQuestion}
      onBack={props.onRecrop}
      onSubmitted={(questionId) => router.replace(`/solutions/${questionId}`)}
    />
  );
}

export function ScanScreen() {
  const { t } = useTranslation();
  const { data: usage } = useUsageQuery();
  const { guardAction, handleQuotaError, quotaSheet } = useQuotaGuard('scans');
  return (
    <>
      <PhotoReader
        title={t('scan.title')}
        subtitle={usage && t('usage.scans.leftToday', { count: getRemainingCount(usage, 'scans') })}
        cameraHint={t('scan.camera.hint')}
        cropHint={t('scan.crop.hint')}
        guardUpload={guardAction}
        onUploadError={handleQuotaError}
        onClose={navigateBack}
        onType={() => router.replace('/type')}
        renderReading={renderReading}
      />
      {quotaSheet}
    </>
  );
}
