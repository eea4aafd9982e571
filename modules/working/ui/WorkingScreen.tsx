import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { hasErrorCode } from '@/lib/api/errors';
import type { RecognizedText } from '@/lib/api/generated';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { WorkingForm } from './WorkingForm';
import { WorkingResult } from './WorkingResult';
import { WorkingScanner } from './WorkingScanner';
import { useCheckMutation } from '../data/check';
import { useWorkingDraft } from '../data/draft';
import { needsScan, type WorkingDraft } from '../logic/draft';

interface WorkingFlowProps {
  draft: WorkingDraft;
  saveError: Error | null;
  onChangeText: (text: string) => void;
}

function WorkingFlow({
  draft: { source, text: savedText },
  saveError,
  onChangeText,
}: WorkingFlowProps) {
  const [text, setText] = useState(savedText);
  const [isScanning, setIsScanning] = useState(false);
  const [reading, setReading] = useState<RecognizedText>();
  const check = useCheckMutation(source);
  const { guardAction, handleQuotaError, quotaSheet } = useQuotaGuard('scans');
  const guardCharge = (action: () => void) => (needsScan(source) ? guardAction(action) : action());

  function changeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  function addReading(newReading: RecognizedText) {
    changeText(`${text.trim()}\n${newReading.ocrText}`.trim());
    setReading(newReading);
    setIsScanning(false);
  }

  function checkLines(lines: string[]) {
    check.mutate(lines, { onSuccess: () => setReading(undefined), onError: handleQuotaError });
  }

  if (isScanning) {
    return (
      <WorkingScanner source={source} onRead={addReading} onClose={() => setIsScanning(false)} />
    );
  }
  if (check.isSuccess) {
    return <WorkingResult source={source} check={check.data} onEdit={check.reset} />;
  }
  return (
    <>
      <WorkingForm
        source={source}
        defaultText={text}
        reading={reading}
        isChecking={check.isPending}
        error={hasErrorCode(check.error, 'quota_exceeded') ? null : (check.error ?? saveError)}
        onChangeText={changeText}
        onScan={() => guardCharge(() => setIsScanning(true))}
        onSubmit={(lines) => guardCharge(() => checkLines(lines))}
      />
      {quotaSheet}
    </>
  );
}

export function WorkingScreen() {
  const { t } = useTranslation();
  const { value: draft, saveValue, saveError } = useWorkingDraft();

  if (draft) {
    return (
      <WorkingFlow
        draft={draft}
        saveError={saveError}
        onChangeText={(text) => saveValue({ ...draft, text })}
      />
    );
  }
  return (
    <Screen header={<Header title={t('working.title')} />}>
      {draft === null && (
        <EmptyState
          illustration="steps"
          title={t('working.noQuestion.title')}
          message={t('working.noQuestion.message')}
          action={{ label: t('ask.title'), onPress: () => router.replace('/type') }}
        />
      )}
    </Screen>
  );
}
