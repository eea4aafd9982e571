import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { MathKeyRow } from '@/components/MathKeyRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import type { RecognizedText } from '@/lib/api/generated';
import { useBackOverride } from '@/lib/useBackOverride';
import { EMPTY_QUESTION } from '@/modules/ask/logic/questionForm';
import { QuestionActions } from '@/modules/ask/ui/QuestionActions';
import { QuestionPreview } from '@/modules/ask/ui/QuestionPreview';
import { SubjectPicker } from '@/modules/ask/ui/SubjectPicker';
import { useQuestionForm } from '@/modules/ask/ui/useQuestionForm';

import { ConfidenceBanner } from './ConfidenceBanner';
import { CropPreview } from './CropPreview';
import type { ReadingProps } from './PhotoReader';
import { useFieldVisibility } from './useFieldVisibility';
import { hasLowConfidence } from '../logic/confidence';

/** Asks before an action that would discard edits. The caller renders `discardDialog`. */
function useDiscardGuard(hasEdits: boolean) {
  const { t } = useTranslation();
  const [pendingAction, setPendingAction] = useState<() => void>();
  const guardAction = (action: () => void) =>
    hasEdits ? setPendingAction(() => action) : action();
  const discardDialog = (
    <Dialog
      isVisible={pendingAction !== undefined}
      isDestructive
      icon="create"
      title={t('scan.check.discard.title')}
      message={t('scan.check.discard.message')}
      confirmLabel={t('scan.check.discard.confirm')}
      cancelLabel={t('scan.check.discard.cancel')}
      onConfirm={() => pendingAction?.()}
      onClose={() => setPendingAction(undefined)}
    />
  );
  return { guardAction, discardDialog };
}

interface TextCheckScreenProps extends ReadingProps {
  reading: RecognizedText;
  onBack: () => void;
  onSubmitted: (questionId: string) => void;
}

export function TextCheckScreen({
  scan,
  image,
  reading,
  onBack,
  onRecrop,
  onSubmitted,
}: TextCheckScreenProps) {
  const { t } = useTranslation();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const { hasBeenSeen, onFieldLayout, scrollViewProps } = useFieldVisibility();
  const form = useQuestionForm({
    defaultValues: { ...EMPTY_QUESTION, finalText: reading.ocrText },
    scanId: scan.id,
    onSubmitted,
  });
  const { guardAction, discardDialog } = useDiscardGuard(
    form.textFieldProps.value !== reading.ocrText,
  );
  const mustViewField = hasLowConfidence(reading) && !hasBeenSeen && !hasBeenFocused;
  useBackOverride(() => guardAction(onBack));

  return (
    <Screen
      header={<Header title={t('scan.check.title')} onNavigate={() => guardAction(onBack)} />}
      scrollViewProps={scrollViewProps}
      footer={
        <Footer
          caption={t(mustViewField ? 'scan.check.viewFirst' : 'scan.check.cost')}
          accessory={hasBeenFocused && <MathKeyRow onKeyPress={form.insertKey} />}
        >
          <QuestionActions form={form} isDisabled={mustViewField} />
        </Footer>
      }
    >
      <OfflineBanner message={t('scan.check.offline')} />
      <CropPreview image={image} onRecrop={() => guardAction(onRecrop)} />
      <ConfidenceBanner reading={reading} />
      <View onLayout={onFieldLayout}>
        <TextField
          {...form.textFieldProps}
          label={t('scan.check.label')}
          onFocus={() => setHasBeenFocused(true)}
          inputClassName="max-h-[264px]"
        />
      </View>
      <QuestionPreview text={form.textFieldProps.value} />
      <SubjectPicker {...form.subjectPickerProps} />
      {form.quotaSheet}
      {discardDialog}
    </Screen>
  );
}
