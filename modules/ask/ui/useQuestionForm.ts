import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useMathInput } from '@/components/useMathInput';
import { useIsOnline } from '@/lib/api/connectivity';
import type { Subject } from '@/lib/api/generated';
import { useOpenWorking, useQuestionSource } from '@/modules/working/data/draft';
import type { QuestionSource } from '@/modules/working/logic/draft';

import { useSolveAction } from './useSolveAction';
import {
  MAX_QUESTION_LENGTH,
  MIN_QUESTION_LENGTH,
  questionFormSchema,
  type QuestionValues,
} from '../logic/questionForm';

interface QuestionFormOptions {
  defaultValues: QuestionValues;
  scanId: string | null;
  onChange?: (values: QuestionValues) => void;
  onSubmitted: (questionId: string) => void;
}

/** The form behind Type and the text check, as props for its controls. Render `quotaSheet`. */
export function useQuestionForm({
  defaultValues,
  scanId,
  onChange,
  onSubmitted,
}: QuestionFormOptions) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { solveQuestion, isSubmitting, quotaSheet } = useSolveAction(onSubmitted);
  const openWorking = useOpenWorking();
  const getSource = useQuestionSource();
  const { control, getValues, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(questionFormSchema),
  });
  const { field: textField, fieldState } = useController({ control, name: 'finalText' });
  const { field: subjectField } = useController({ control, name: 'subject' });
  const { inputProps, insertKey } = useMathInput(textField.value, (text) => {
    textField.onChange(text);
    onChange?.(getValues());
  });

  function changeSubject(subject: Subject) {
    subjectField.onChange(subject);
    onChange?.(getValues());
  }

  function submitForm(action: (question: QuestionSource) => void) {
    function submitValues(values: QuestionValues) {
      Keyboard.dismiss();
      action(getSource({ ...values, scanId }));
    }
    void handleSubmit(submitValues, () => inputProps.ref.current?.focus())();
  }

  const lengthMessage =
    fieldState.error?.type === 'too_big'
      ? t('ask.tooLong', { limit: MAX_QUESTION_LENGTH.toLocaleString('en') })
      : t('ask.tooShort', { limit: MIN_QUESTION_LENGTH });

  return {
    textFieldProps: {
      ...inputProps,
      multiline: true,
      characterLimit: MAX_QUESTION_LENGTH,
      error: fieldState.error && lengthMessage,
    },
    subjectPickerProps: { value: subjectField.value, onChange: changeSubject },
    solveButtonProps: {
      label: t('ask.solve'),
      isDisabled: !isOnline,
      isLoading: isSubmitting,
      onPress: () => submitForm(solveQuestion),
    },
    /** Undefined for subjects other than maths. */
    onCheckWorking: subjectField.value === 'math' ? () => submitForm(openWorking) : undefined,
    insertKey,
    quotaSheet,
  };
}
